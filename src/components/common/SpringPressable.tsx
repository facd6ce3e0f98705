import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { springConfig } from '../../theme/tokens';

const PRESSED_SCALE = 0.94;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. Its role is `button` unless `role` is given. */
export function SpringPressable({
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const isPressed = useSharedValue(false);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withSpring(isPressed.value ? PRESSED_SCALE : 1, springConfig) },
    ],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[style, pressStyle]}
      onPressIn={event => {
        isPressed.value = true;
        onPressIn?.(event);
      }}
      onPressOut={event => {
        isPressed.value = false;
        onPressOut?.(event);
      }}
    />
  );
}
