import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Celebration {
  id: string;
  art: string;
  title: string;
  message: string;
}

export const celebrationsSlice = createSlice({
  name: 'celebrations',
  initialState: { queue: [] as Celebration[], isPaused: false },
  reducers: {
    celebrationQueued(state, { payload }: PayloadAction<Celebration>) {
      if (!state.queue.some(celebration => celebration.id === payload.id)) {
        state.queue.push(payload);
      }
    },
    celebrationDismissed(state) {
      state.queue.shift();
    },
    celebrationsPaused(state, { payload }: PayloadAction<boolean>) {
      state.isPaused = payload;
    },
  },
  selectors: {
    selectVisibleCelebration: state =>
      state.isPaused ? undefined : state.queue.at(0),
  },
});

export const { celebrationQueued, celebrationDismissed, celebrationsPaused } =
  celebrationsSlice.actions;
export const { selectVisibleCelebration } = celebrationsSlice.selectors;
