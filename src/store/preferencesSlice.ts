import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { userDataLoaded } from './userData';

const initialState = {
  isSoundEnabled: true,
  isHapticsEnabled: true,
  isPetReminderEnabled: false,
  isOpenDayReminderEnabled: true,
  isRelaxedModeEnabled: false,
};

export type Preferences = typeof initialState;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...payload }),
  },
  extraReducers: builder =>
    builder.addCase(userDataLoaded, (_, { payload }) => ({
      ...initialState,
      ...payload.preferences,
    })),
});

export const { preferencesChanged } = preferencesSlice.actions;
