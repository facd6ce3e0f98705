import { useEffect, useEffectEvent, useRef } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { usePlayControls } from '../../components/arcade/PlayContext';

/**
 * Calls `onElapsed` after `durationMs` of unpaused play, and returns the elapsed fraction as a
 * shared value, so that no tick causes a render. Remount the caller to restart it.
 */
export function useCountdown(
  durationMs: number,
  onElapsed: () => void,
  isEnabled = true,
): SharedValue<number> {
  const { isPaused } = usePlayControls();
  const elapsedFraction = useSharedValue(0);
  const remainingMs = useRef(durationMs);
  const hasElapsed = useRef(false);
  const handleElapsed = useEffectEvent(() => {
    hasElapsed.current = true;
    onElapsed();
  });

  useEffect(() => {
    if (isPaused || !isEnabled || hasElapsed.current) {
      return;
    }
    const startedAt = Date.now();
    const timeout = setTimeout(() => handleElapsed(), remainingMs.current);
    elapsedFraction.value = withTiming(1, {
      duration: remainingMs.current,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
    return () => {
      clearTimeout(timeout);
      cancelAnimation(elapsedFraction);
      remainingMs.current = Math.max(
        0,
        remainingMs.current - (Date.now() - startedAt),
      );
    };
  }, [elapsedFraction, isEnabled, isPaused]);

  return elapsedFraction;
}
