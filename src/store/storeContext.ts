import type { ApiError } from '../api/apiError';
import type { AppServices } from '../services/types';

/** The extra argument of every thunk: the injected services and the store's shared promises. */
export interface StoreContext {
  services: AppServices;
  tokenRefresh?: Promise<ApiError | undefined>;
  /** Settles when every storage operation requested so far has finished. */
  storageQueue: Promise<unknown>;
}
