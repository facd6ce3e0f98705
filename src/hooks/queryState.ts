import type { ApiError } from '../api/apiError';

export interface QueryState<Data> {
  data: Data | undefined;
  /** The error of the latest request. `data` may still hold an earlier response. */
  error: ApiError | undefined;
  isOffline: boolean;
  isFetching: boolean;
  refetch: () => void;
}
