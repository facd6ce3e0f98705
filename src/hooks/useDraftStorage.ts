import { useMemo } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../store/createStore';
import { draftCleared, draftSaved } from '../store/draftsSlice';
import { useAppSelector } from '../store/hooks';

export interface DraftStorage<Value> {
  selectDraft: (state: RootState) => Value;
  readDraft: () => Value;
  saveDraft: (value: Value) => void;
  clearDraft: () => void;
}

/** Accesses the draft under `key`. Unlike `useDraft`, a change does not render the caller. */
export function useDraftStorage<Value>(
  key: string,
): DraftStorage<Value | undefined>;
export function useDraftStorage<Value>(
  key: string,
  initialValue: Value,
): DraftStorage<Value>;
export function useDraftStorage<Value>(
  key: string,
  initialValue?: Value,
): DraftStorage<Value | undefined> {
  const store = useStore<RootState>();
  return useMemo(() => {
    const selectDraft = (state: RootState) =>
      (state.drafts[key] as Value | undefined) ?? initialValue;
    return {
      selectDraft,
      readDraft: () => selectDraft(store.getState()),
      saveDraft: value => store.dispatch(draftSaved({ key, value })),
      clearDraft: () => store.dispatch(draftCleared(key)),
    };
  }, [initialValue, key, store]);
}

/** Returns the value of `draft`, and renders the caller when it changes. */
export function useDraftValue<Value>(draft: DraftStorage<Value>): Value {
  return useAppSelector(draft.selectDraft);
}

/** Renders the caller only when the result of `select` changes. */
export function useDraftSelector<Value, Result>(
  draft: DraftStorage<Value>,
  select: (value: Value) => Result,
): Result {
  return useAppSelector(state => select(draft.selectDraft(state)));
}
