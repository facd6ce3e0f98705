import { AppState } from 'react-native';
import { baseApi } from '../api/baseApi';
import type { AppServices } from '../services/types';
import { networkChanged, selectIsOffline } from './connectionSlice';
import type { AppStore } from './createStore';
import { refreshProfile } from './sessionThunks';

const REACHABILITY_CHECK_INTERVAL_MS = 15_000;

/** Refetches visible data when the app returns to the foreground or the connection returns. Returns the function that stops it. */
export function startConnectionMonitor(
  store: Omit<AppStore, 'startBackgroundWork'>,
  services: AppServices,
): () => void {
  const { onFocus, onOnline } = baseApi.internalActions;
  let wasOffline = false;

  const unsubscribeStore = store.subscribe(() => {
    const isOffline = selectIsOffline(store.getState());
    const hasReconnected = wasOffline && !isOffline;
    wasOffline = isOffline;
    if (hasReconnected) {
      store.dispatch(onOnline());
    }
  });
  const unsubscribeNetwork = services.network.subscribe(isAvailable =>
    store.dispatch(networkChanged(isAvailable)),
  );
  const appStateSubscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      store.dispatch(onFocus());
      store.dispatch(refreshProfile());
    }
  });
  const reachabilityTimer = setInterval(() => {
    const { isNetworkAvailable, isServerReachable } =
      store.getState().connection;
    if (
      isNetworkAvailable &&
      !isServerReachable &&
      AppState.currentState === 'active'
    ) {
      store.dispatch(refreshProfile());
    }
  }, REACHABILITY_CHECK_INTERVAL_MS);

  return () => {
    unsubscribeStore();
    unsubscribeNetwork();
    appStateSubscription.remove();
    clearInterval(reachabilityTimer);
  };
}
