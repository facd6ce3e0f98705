import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsAppActive } from '../useIsAppActive';

const TICK_MS = 1000;

export interface AnswerTimerState {
  remainingSeconds: number;
  totalSeconds: number;
  extend: (seconds: number) => void;
}

/** Counts down while the app and the screen are in front. Each tick re-renders the caller, so call it in a leaf. */
export function useAnswerTimer(
  durationSeconds: number,
  isPaused = false,
): AnswerTimerState {
  const [totalSeconds, setTotalSeconds] = useState(durationSeconds);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const remainingSeconds = Math.max(0, totalSeconds - elapsedSeconds);
  const isRunning =
    isAppActive && isFocused && !isPaused && remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const interval = setInterval(
      () => setElapsedSeconds(seconds => seconds + 1),
      TICK_MS,
    );
    return () => clearInterval(interval);
  }, [isRunning]);

  return {
    remainingSeconds,
    totalSeconds,
    extend: seconds =>
      setTotalSeconds(Math.max(totalSeconds, elapsedSeconds) + seconds),
  };
}

export function formatMinutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
