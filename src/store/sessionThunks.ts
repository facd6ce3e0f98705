import { authApi } from '../api/generated/authApi';
import { type Profile, profileApi } from '../api/generated/profileApi';
import type { AppThunk } from './createStore';
import {
  profileUpdated,
  restorationFinished,
  signedIn,
  signedOut,
  type Tokens,
  tokensLoaded,
} from './sessionSlice';
import { userDataLoaded } from './userData';
import {
  parseStoredValue,
  readStoredProfile,
  readUserData,
} from './userStorage';

type StoredSecret = Tokens & { userId: string };

function openProfile(profile: Profile): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const { generation } = getState().session;
    await context.storageQueue;
    const userData = await readUserData(context.services.storage, profile.id);
    if (getState().session.generation === generation) {
      dispatch(userDataLoaded(userData));
      dispatch(signedIn(profile));
    }
  };
}

/** Fetches the profile of the current tokens, if there are any. A failure changes nothing. */
export function refreshProfile(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { tokens, generation } = getState().session;
    if (!tokens) {
      return;
    }
    const { data, isSuccess } = await dispatch(
      profileApi.endpoints.getProfile.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      }),
    );
    const { session } = getState();
    if (!isSuccess || session.generation !== generation) {
      return;
    }
    if (session.profile) {
      dispatch(profileUpdated(data));
    } else {
      await dispatch(openProfile(data));
    }
  };
}

/** Resumes the session in the keystore. With a stored profile it does not wait for the network. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    try {
      const secret = parseStoredValue(await services.keystore.readSecret()) as
        StoredSecret | undefined;
      if (!secret) {
        return;
      }
      dispatch(tokensLoaded(secret));
      const profile = await readStoredProfile(services.storage, secret.userId);
      if (profile) {
        await dispatch(openProfile(profile));
        dispatch(refreshProfile());
      } else {
        await dispatch(refreshProfile());
      }
    } catch {
      // The keystore or storage is unreadable. Both are left as they are, and the user signs in again.
    } finally {
      dispatch(restorationFinished());
    }
  };
}

/** Starts the session that a sign-in or sign-up response describes. */
export function startSession(
  response: Tokens & { user: Profile },
): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(tokensLoaded(response));
    await dispatch(openProfile(response.user));
  };
}

/** Signs out at once, and revokes the refresh token if the server is reachable. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    const { tokens } = getState().session;
    dispatch(signedOut({ reason: 'requested' }));
    if (tokens) {
      dispatch(
        authApi.endpoints.signOut.initiate(
          { body: { refreshToken: tokens.refreshToken } },
          { track: false },
        ),
      );
    }
  };
}
