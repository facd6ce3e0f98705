import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors, spacing } from '../../theme/tokens';

const PIECE_COUNT = 28;
const BURST_DURATION_MS = 1700;
const PIECE_COLORS = [
  colors.primary,
  colors.blue,
  colors.pink,
  colors.green,
  colors.violet,
];

interface ConfettiPieceProps {
  index: number;
  progress: SharedValue<number>;
}

function ConfettiPiece({ index, progress }: ConfettiPieceProps): ReactElement {
  const angle = (index / PIECE_COUNT) * 2 * Math.PI;
  const distance = 130 + (index % 4) * 45;
  const motionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 4 * (1 - progress.value)),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.value },
      {
        translateY:
          Math.sin(angle) * distance * progress.value +
          140 * progress.value ** 3,
      },
      { rotate: `${(index % 2 ? 540 : -540) * progress.value}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[
        styles.piece,
        { backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length] },
        motionStyle,
      ]}
    />
  );
}

/** One burst over its parent, played on mount. */
export function Confetti(): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, {
      duration: BURST_DURATION_MS,
      easing: Easing.out(Easing.cubic),
    });
  }, [progress]);

  if (isMotionReduced) {
    return null;
  }
  return (
    <View aria-hidden style={styles.layer}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  piece: {
    position: 'absolute',
    top: '34%',
    left: '50%',
    width: spacing.sm,
    height: spacing.md,
    borderRadius: 2,
  },
});
