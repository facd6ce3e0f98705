import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler that keeps its identity and calls the latest `callback`, for a memoised child. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
