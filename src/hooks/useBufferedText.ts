import { useEffect, useState } from 'react';
import { useIsAppActive } from './useIsAppActive';
import { useStableCallback } from './useStableCallback';

export const COMMIT_DELAY_MS = 300;

interface BufferedText {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/**
 * Returns the props of a text field whose keystrokes render only the caller. It passes the text to
 * `onCommit` after `COMMIT_DELAY_MS` without input, on blur, on unmount and when the app becomes inactive.
 */
export function useBufferedText(
  savedText: string,
  onCommit: (text: string) => void,
): BufferedText {
  const [pendingText, setPendingText] = useState<string>();
  const isAppActive = useIsAppActive();
  const commitText = useStableCallback(() => {
    if (pendingText !== undefined) {
      onCommit(pendingText);
      setPendingText(undefined);
    }
  });

  useEffect(() => {
    if (pendingText === undefined) {
      return;
    }
    if (!isAppActive) {
      commitText();
      return;
    }
    const timer = setTimeout(commitText, COMMIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [commitText, isAppActive, pendingText]);

  useEffect(() => () => commitText(), [commitText]);

  return {
    value: pendingText ?? savedText,
    onChangeText: setPendingText,
    onBlur: commitText,
  };
}
