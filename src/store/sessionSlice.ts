import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '../api/generated/profileApi';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export type SignOutReason = 'requested' | 'expired' | 'deleted';

export interface SessionState {
  isRestored: boolean;
  /** Increments at each sign-in and sign-out, so that late responses of a past session are ignored. */
  generation: number;
  tokens: Tokens | null;
  /** Set only after the user's stored data has been read. */
  profile: Profile | null;
  signOutReason: SignOutReason | null;
}

const initialState: SessionState = {
  isRestored: false,
  generation: 0,
  tokens: null,
  profile: null,
  signOutReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokensLoaded(state, { payload }: PayloadAction<Tokens>) {
      state.generation += 1;
      state.tokens = {
        accessToken: payload.accessToken,
        refreshToken: payload.refreshToken,
      };
    },
    tokensRefreshed(state, { payload }: PayloadAction<Tokens>) {
      state.tokens = {
        accessToken: payload.accessToken,
        refreshToken: payload.refreshToken,
      };
    },
    restorationFinished(state) {
      state.isRestored = true;
    },
    signedIn(state, { payload }: PayloadAction<Profile>) {
      state.profile = payload;
      state.signOutReason = null;
    },
    profileUpdated(state, { payload }: PayloadAction<Profile>) {
      if (state.profile?.id === payload.id) {
        state.profile = payload;
      }
    },
    signedOut: (
      state,
      { payload }: PayloadAction<{ reason: SignOutReason }>,
    ) => ({
      ...initialState,
      isRestored: true,
      generation: state.generation + 1,
      signOutReason: payload.reason,
    }),
  },
});

export const {
  tokensLoaded,
  tokensRefreshed,
  restorationFinished,
  signedIn,
  profileUpdated,
  signedOut,
} = sessionSlice.actions;
