import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLoopProgress } from '../../hooks/useLoopProgress';

const FLOAT_DISTANCE = 5;

interface FloatingProps {
  children: ReactNode;
  durationMs?: number;
  style?: StyleProp<ViewStyle>;
}

/** Moves decorative `children` slowly up and down. */
export function Floating({
  children,
  durationMs = 2600,
  style,
}: FloatingProps): ReactElement {
  const progress = useLoopProgress(durationMs);
  const floatStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -FLOAT_DISTANCE * progress.value }],
  }));
  return <Animated.View style={[style, floatStyle]}>{children}</Animated.View>;
}
