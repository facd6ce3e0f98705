import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useIsAppActive } from './useIsAppActive';

export const MS_PER_SECOND = 1000;

interface CountdownOptions {
  isPaused?: boolean;
  onExpire?: () => void;
}

export interface Countdown {
  remainingSeconds: number;
  totalSeconds: number;
  /** From 0 to 1. Animated on the UI thread. */
  elapsedFraction: SharedValue<number>;
  addSeconds: (seconds: number) => void;
}

/**
 * Counts down while the app is active and the screen is focused. The caller re-renders
 * every second, so call it in a leaf component. Remount the caller to restart it.
 */
export function useCountdown(
  durationMs: number,
  { isPaused = false, onExpire }: CountdownOptions = {},
): Countdown {
  const [totalMs, setTotalMs] = useState(durationMs);
  const [remainingSeconds, setRemainingSeconds] = useState(
    Math.ceil(durationMs / MS_PER_SECOND),
  );
  const elapsedMsRef = useRef(0);
  const elapsedFraction = useSharedValue(0);
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const isRunning =
    isAppActive && isFocused && !isPaused && remainingSeconds > 0;
  const reportExpiry = useEffectEvent(() => onExpire?.());

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const expiresAt = Date.now() + totalMs - elapsedMsRef.current;
    const getRemainingMs = () => Math.max(0, expiresAt - Date.now());
    let timeout: ReturnType<typeof setTimeout>;

    function updateRemainingTime(): void {
      const remainingMs = getRemainingMs();
      setRemainingSeconds(Math.ceil(remainingMs / MS_PER_SECOND));
      if (remainingMs === 0) {
        reportExpiry();
      } else {
        const nextSecondMs = remainingMs % MS_PER_SECOND || MS_PER_SECOND;
        timeout = setTimeout(updateRemainingTime, nextSecondMs);
      }
    }

    updateRemainingTime();
    elapsedFraction.value = elapsedMsRef.current / totalMs;
    elapsedFraction.value = withTiming(1, {
      duration: getRemainingMs(),
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
    return () => {
      clearTimeout(timeout);
      cancelAnimation(elapsedFraction);
      elapsedMsRef.current = totalMs - getRemainingMs();
    };
  }, [elapsedFraction, isRunning, totalMs]);

  function addSeconds(seconds: number): void {
    setTotalMs(totalMs + seconds * MS_PER_SECOND);
    setRemainingSeconds(remainingSeconds + seconds);
  }

  return {
    remainingSeconds,
    totalSeconds: totalMs / MS_PER_SECOND,
    elapsedFraction,
    addSeconds,
  };
}
