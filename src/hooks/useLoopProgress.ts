import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/**
 * Returns a value that oscillates between 0 and 1 while the screen has focus.
 * It stays at 0 under reduced motion.
 */
export function useLoopProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isFocused || isMotionReduced) {
      return;
    }
    const easing = Easing.inOut(Easing.sin);
    progress.value = 0;
    progress.value = withRepeat(
      withTiming(1, { duration: durationMs, easing }),
      -1,
      true,
    );
    return () => cancelAnimation(progress);
  }, [durationMs, isFocused, isMotionReduced, progress]);

  return progress;
}
