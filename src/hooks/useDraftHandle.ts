import { useStore } from 'react-redux';
import type { RootState } from '../store/createStore';
import { draftCleared, draftSaved } from '../store/draftsSlice';
import { useAppSelector } from '../store/hooks';

export interface DraftHandle<Value> {
  selectValue: (state: RootState) => Value;
  /** For event handlers. A component that draws the value calls `useDraftSelector`. */
  getValue: () => Value;
  setValue: (value: Value) => void;
  clearValue: () => void;
}

/** Gives access to the draft under `key`. Unlike `useDraft`, a change does not re-render the caller. */
export function useDraftHandle<Value>(
  key: string,
  initialValue: Value,
): DraftHandle<Value> {
  const store = useStore<RootState>();
  const selectValue = (state: RootState) =>
    (state.drafts[key] as Value | undefined) ?? initialValue;
  return {
    selectValue,
    getValue: () => selectValue(store.getState()),
    setValue: value => store.dispatch(draftSaved({ key, value })),
    clearValue: () => store.dispatch(draftCleared(key)),
  };
}

/** Re-renders the caller only when the result of `select` changes. */
export function useDraftSelector<Value, Result>(
  draft: DraftHandle<Value>,
  select: (value: Value) => Result,
): Result {
  return useAppSelector(state => select(draft.selectValue(state)));
}

export function useDraftValue<Value>(draft: DraftHandle<Value>): Value {
  return useAppSelector(draft.selectValue);
}
