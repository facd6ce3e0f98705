import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  type Endpoint,
  type EndpointArgument,
  type EndpointResult,
  getCacheKey,
} from '../api/endpointTypes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { responseCached } from '../store/readCacheSlice';
import {
  applyPatches,
  selectPendingPatches,
} from '../store/writeQueue/pendingPatches';
import type { QueryState } from './queryState';
import { useEndpointQuery } from './useEndpointQuery';

/**
 * Reads `endpoint` for a screen that works offline. It returns the stored response at once, with the
 * queued writes applied, and refetches each time the screen gains focus.
 */
export function useCachedQuery<Target extends Endpoint>(
  endpoint: Target,
  argument: EndpointArgument<Target>,
  { isSkipped = false } = {},
): QueryState<EndpointResult<Target>> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const key = getCacheKey(endpoint, argument);
  const {
    data: response,
    requestedAt,
    error,
    isOffline,
    isFetching,
    refetch,
  } = useEndpointQuery(endpoint, argument, isSkipped || !isFocused);

  useEffect(() => {
    if (requestedAt !== undefined && response !== undefined) {
      dispatch(
        responseCached({
          key,
          data: response,
          requestedAt,
          receivedAt: Date.now(),
        }),
      );
    }
  }, [dispatch, key, requestedAt, response]);

  const cachedData = useAppSelector(state => state.readCache[key]?.data);
  const patches = useAppSelector(
    state => selectPendingPatches(state, key),
    shallowEqual,
  );
  const data = useMemo(
    () => applyPatches(cachedData, patches),
    [cachedData, patches],
  );

  return { data, error, isOffline, isFetching, refetch };
}
