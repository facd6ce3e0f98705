import { useCallback } from 'react';
import { draftCleared, draftSaved } from '../store/draftsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** State that is stored on the device under `key` until it is cleared. */
export function useDraft<Value>(
  key: string,
  initialValue: Value,
): [value: Value, setValue: (value: Value) => void, clearValue: () => void] {
  const dispatch = useAppDispatch();
  const storedValue = useAppSelector(state => state.drafts[key]) as
    Value | undefined;
  const setValue = useCallback(
    (value: Value) => {
      dispatch(draftSaved({ key, value }));
    },
    [dispatch, key],
  );
  const clearValue = useCallback(() => {
    dispatch(draftCleared(key));
  }, [dispatch, key]);
  return [storedValue ?? initialValue, setValue, clearValue];
}
