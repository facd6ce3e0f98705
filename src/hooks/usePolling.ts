import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsAppActive } from './useIsAppActive';

const POLLING_INTERVAL_MS = 15_000;

/** Calls `refetch` periodically while the screen is focused and the app is active. */
export function usePolling(refetch: () => void): void {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (!isFocused || !isAppActive) {
      return;
    }
    const timer = setInterval(refetch, POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAppActive, isFocused, refetch]);
}
