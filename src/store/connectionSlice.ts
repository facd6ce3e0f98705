import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isNetworkAvailable: true, isServerReachable: true },
  reducers: {
    networkChanged: (_, { payload }: PayloadAction<boolean>) => ({
      isNetworkAvailable: payload,
      isServerReachable: true,
    }),
    serverReachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
  },
  selectors: {
    selectIsOffline: state =>
      !state.isNetworkAvailable || !state.isServerReachable,
  },
});

export const { networkChanged, serverReachabilityChanged } =
  connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
