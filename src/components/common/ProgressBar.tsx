import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '../../theme/tokens';
import { clampNumber } from '../../utils/arithmetic';

const FILL_DURATION_MS = 350;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessibility label. */
  label: string;
  color?: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  fraction,
  label,
  color = colors.primary,
  height = spacing.sm,
  style,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: FILL_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }, style]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: color }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
