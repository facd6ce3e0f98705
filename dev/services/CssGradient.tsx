import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../src/services/types';

export function CssGradient({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  pointerEvents,
  children,
}: GradientProps) {
  // CSS measures the angle clockwise from the upward direction.
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const gradientStyle = {
    backgroundImage: `linear-gradient(${angle}rad, ${stops.join(', ')})`,
  } as ViewStyle;

  return (
    <View style={[gradientStyle, style]} pointerEvents={pointerEvents}>
      {children}
    </View>
  );
}
