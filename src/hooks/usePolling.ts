import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useIsAppActive } from './useIsAppActive';

const DEFAULT_INTERVAL_MS = 15_000;

/** Calls `refetch` every `intervalMs` while the screen is focused and the app is active. */
export function usePolling(
  refetch: () => void,
  { intervalMs = DEFAULT_INTERVAL_MS, isSkipped = false } = {},
): void {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isPolling = isFocused && isAppActive && !isSkipped;
  const handleInterval = useEffectEvent(refetch);

  useEffect(() => {
    if (isPolling) {
      const timer = setInterval(() => handleInterval(), intervalMs);
      return () => clearInterval(timer);
    }
  }, [intervalMs, isPolling]);
}
