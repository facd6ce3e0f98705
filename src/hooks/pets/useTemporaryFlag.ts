import { useEffect, useState } from 'react';

/** Returns a flag that stays true for `durationMs` after it is set. */
export function useTemporaryFlag(
  durationMs: number,
): [isSet: boolean, setFlag: () => void] {
  const [isSet, setIsSet] = useState(false);
  useEffect(() => {
    if (!isSet) {
      return;
    }
    const timeout = setTimeout(() => setIsSet(false), durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs, isSet]);
  return [isSet, () => setIsSet(true)];
}
