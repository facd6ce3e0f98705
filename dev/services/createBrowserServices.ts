import { v4 as createUuid } from 'uuid';
import { version } from '../../package.json';
import type { AppServices, NetworkService } from '../../src/services/types';
import {
  createRecordingServices,
  type ServiceCall,
} from './createRecordingServices';
import {
  createStorageServices,
  type KeyValueStore,
} from './createStorageServices';
import { CssGradient } from './CssGradient';

const localStore: KeyValueStore = {
  get: key => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
  delete: key => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
};

const network: NetworkService = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

/** Creates the preview's services, which append their effects to `calls`. */
export function createBrowserServices(calls: ServiceCall[]): AppServices {
  return {
    ...createRecordingServices(calls),
    ...createStorageServices(localStore),
    // Vite proxies this path to the API, so the server needs no CORS policy.
    apiBaseUrl: `${location.origin}/api`,
    network,
    ids: { createUuid: () => createUuid() },
    device: {
      getDetails: () => ({
        model: 'Browser preview',
        systemName: 'Web',
        systemVersion: '1',
        appVersion: version,
      }),
    },
    Gradient: CssGradient,
  };
}
