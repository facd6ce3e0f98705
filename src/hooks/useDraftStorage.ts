import { useMemo } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../store/createStore';
import { draftCleared, draftSaved } from '../store/draftsSlice';

interface DraftStorage<Value> {
  readDraft: () => Value | undefined;
  saveDraft: (value: Value) => void;
  clearDraft: () => void;
}

/** Accesses the draft under `key`. Unlike `useDraft`, a change does not render the caller. */
export function useDraftStorage<Value>(key: string): DraftStorage<Value> {
  const store = useStore<RootState>();
  return useMemo(
    () => ({
      readDraft: () => store.getState().drafts[key] as Value | undefined,
      saveDraft: value => store.dispatch(draftSaved({ key, value })),
      clearDraft: () => store.dispatch(draftCleared(key)),
    }),
    [key, store],
  );
}
