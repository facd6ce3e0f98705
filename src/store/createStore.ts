import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import type { AppServices } from '../services/types';
import { celebrationsSlice } from './celebrationsSlice';
import { connectionSlice } from './connectionSlice';
import { draftsSlice } from './draftsSlice';
import { preferencesSlice } from './preferencesSlice';
import { readCacheSlice } from './readCacheSlice';
import { sessionSlice, signedOut } from './sessionSlice';
import { startConnectionMonitor } from './startConnectionMonitor';
import { startPersistence } from './startPersistence';
import type { StoreContext } from './storeContext';
import { toastsSlice } from './toastsSlice';
import { startWriteSender } from './writeQueue/startWriteSender';
import { writeQueueSlice } from './writeQueue/writeQueueSlice';

const combinedReducer = combineSlices(
  baseApi,
  celebrationsSlice,
  connectionSlice,
  draftsSlice,
  preferencesSlice,
  readCacheSlice,
  sessionSlice,
  toastsSlice,
  writeQueueSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;
export type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  /** Starts storing, sending and monitoring. Returns the function that stops them. */
  startBackgroundWork: () => () => void;
};
export type StartAppListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreContext
>;

/** Resets every slice that holds a user's data when the user signs out. */
function reduceRootState(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && signedOut.match(action)) {
    return combinedReducer(
      { api: state.api, connection: state.connection, session: state.session },
      action,
    );
  }
  return combinedReducer(state, action);
}

export function createStore(services: AppServices): AppStore {
  const context: StoreContext = { services, storageQueue: Promise.resolve() };
  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreContext
  >({ extra: context });

  const store = configureStore({
    reducer: reduceRootState,
    middleware: getDefaultMiddleware =>
      // Both checks walk the whole read cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });

  function resetRequests(): void {
    store.dispatch(baseApi.util.resetApiState());
  }

  function startBackgroundWork(): () => void {
    startPersistence(listeners.startListening);
    startWriteSender(listeners.startListening);
    listeners.startListening({
      actionCreator: signedOut,
      effect: resetRequests,
    });
    const stopConnectionMonitor = startConnectionMonitor(store, services);
    return () => {
      stopConnectionMonitor();
      listeners.clearListeners();
      resetRequests();
    };
  }

  return { ...store, startBackgroundWork };
}
