import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { userDataLoaded } from './userData';

const initialState: Record<string, unknown> = {};

/** Unfinished input, by key. It survives a restart and a sign-out. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(
      state,
      { payload }: PayloadAction<{ key: string; value: unknown }>,
    ) {
      state[payload.key] = payload.value;
    },
    draftCleared(state, { payload }: PayloadAction<string>) {
      delete state[payload];
    },
  },
  extraReducers: builder =>
    builder.addCase(userDataLoaded, (_, { payload }) => payload.drafts),
});

export const { draftSaved, draftCleared } = draftsSlice.actions;
