import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '../../theme/tokens';

interface CountdownTrackProps {
  elapsedFraction: SharedValue<number>;
  color: string;
}

/** A bar that empties smoothly. Hidden from screen readers: the text beside it states the time. */
export function CountdownTrack({
  elapsedFraction,
  color,
}: CountdownTrackProps): ReactElement {
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: 1 - elapsedFraction.value }],
  }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View
        style={[styles.fill, { backgroundColor: color }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  fill: { flex: 1, transformOrigin: 'left' },
});
