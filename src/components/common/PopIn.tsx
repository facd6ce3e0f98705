import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { springConfig } from '../../theme/tokens';

interface PopInProps {
  children: ReactNode;
  delayMs?: number;
  initialScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades and scales `children` in when it mounts. */
export function PopIn({
  children,
  delayMs = 0,
  initialScale = 0.85,
  style,
}: PopInProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withDelay(delayMs, withSpring(1, springConfig));
  }, [delayMs, progress]);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.value),
    transform: [{ scale: initialScale + (1 - initialScale) * progress.value }],
  }));
  return <Animated.View style={[style, entryStyle]}>{children}</Animated.View>;
}
