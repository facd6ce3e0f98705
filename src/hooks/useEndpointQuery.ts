import type { TypedUseQuery } from '@reduxjs/toolkit/query/react';
import { useCallback } from 'react';
import { NO_RESPONSE_STATUS, toApiError } from '../api/apiError';
import type { baseQuery } from '../api/baseQuery';
import type { Endpoint } from '../api/endpointTypes';
import { useAppSelector } from '../store/hooks';
import type { QueryState } from './queryState';

interface EndpointQueryState extends QueryState<unknown> {
  /** The latest response for any argument. */
  previousData: unknown;
  /** When the request for `data` started, once it has succeeded. */
  requestedAt: number | undefined;
}

/** The RTK Query subscription under `useCachedQuery` and `useLiveQuery`. */
export function useEndpointQuery(
  endpoint: Endpoint,
  argument: unknown,
  isSkipped: boolean,
): EndpointQueryState {
  const { useQuery } = endpoint as Endpoint & {
    useQuery: TypedUseQuery<unknown, unknown, typeof baseQuery>;
  };
  const query = useQuery(argument, { skip: isSkipped });
  const isNetworkAvailable = useAppSelector(
    state => state.connection.isNetworkAvailable,
  );
  const { isUninitialized, refetch: refetchQuery } = query;
  const error =
    query.error && !query.isFetching ? toApiError(query.error) : undefined;

  const refetch = useCallback(() => {
    if (!isUninitialized) {
      refetchQuery();
    }
  }, [isUninitialized, refetchQuery]);

  return {
    data: query.currentData,
    previousData: query.data,
    requestedAt:
      query.status === 'fulfilled' ? query.startedTimeStamp : undefined,
    error,
    isOffline: !isNetworkAvailable || error?.status === NO_RESPONSE_STATUS,
    isFetching: query.isFetching,
    refetch,
  };
}
