import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/** How long a page is on screen before it counts as read. */
export const READING_TIME_MS = 3000;

/** Calls `onRead` once an unread page has kept focus for `READING_TIME_MS`. `onRead` must keep its identity. */
export function useReadingTimer(isUnread: boolean, onRead: () => void): void {
  const isReading = useIsFocused() && isUnread;

  useEffect(() => {
    const timer = isReading ? setTimeout(onRead, READING_TIME_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isReading, onRead]);
}
