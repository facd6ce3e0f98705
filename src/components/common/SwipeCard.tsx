import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radii, spacing, springConfig } from '../../theme/tokens';
import {
  getCardTransform,
  resolveSwipe,
  SWIPE_DISTANCE,
  type SwipeSide,
} from './swipeGeometry';
import { ThemedText } from './ThemedText';

interface Stamp {
  label: string;
  color: string;
}

interface SwipeStampProps extends Stamp {
  side: SwipeSide;
  dragX: SharedValue<number>;
}

function SwipeStamp({
  label,
  color,
  side,
  dragX,
}: SwipeStampProps): ReactElement {
  const direction = side === 'left' ? -1 : 1;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, direction * dragX.value) / SWIPE_DISTANCE,
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.stamp,
        side === 'left' ? styles.leftSwipeStamp : styles.rightSwipeStamp,
        { backgroundColor: color },
        fadeStyle,
      ]}
    >
      <ThemedText
        variant="heading"
        color={colors.textOnAccent}
        selectable={false}
      >
        {label}
      </ThemedText>
    </Animated.View>
  );
}

interface SwipeCardProps {
  /** Each fades in as the card is dragged towards its side. */
  stamps: Record<SwipeSide, Stamp>;
  /** `releaseX` is how far the card had been dragged, in points. */
  onSwipe: (side: SwipeSide, releaseX: number) => void;
  children: ReactNode;
}

/** A card that is dragged left or right to choose. Its screen must also offer both choices as buttons. */
export function SwipeCard({
  stamps,
  onSwipe,
  children,
}: SwipeCardProps): ReactElement {
  const dragX = useSharedValue(0);

  const pan = usePanGesture({
    onUpdate: ({ translationX }) => {
      dragX.value = translationX;
    },
    onDeactivate: ({ canceled, velocityX }) => {
      const side = canceled ? undefined : resolveSwipe(dragX.value, velocityX);
      if (side) {
        scheduleOnRN(onSwipe, side, dragX.value);
      } else {
        dragX.value = withSpring(0, springConfig);
      }
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: getCardTransform(dragX.value, 0),
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[styles.card, dragStyle]}>
        {children}
        <SwipeStamp {...stamps.left} side="left" dragX={dragX} />
        <SwipeStamp {...stamps.right} side="right" dragX={dragX} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  stamp: {
    position: 'absolute',
    top: spacing.xl,
    maxWidth: '70%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  leftSwipeStamp: { right: spacing.xl, transform: [{ rotate: '12deg' }] },
  rightSwipeStamp: { left: spacing.xl, transform: [{ rotate: '-12deg' }] },
});
