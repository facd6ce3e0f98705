import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type {
  Endpoint,
  EndpointArgument,
  EndpointResult,
} from '../api/endpointTypes';
import type { QueryState } from './queryState';
import { useEndpointQuery } from './useEndpointQuery';

/**
 * Reads `endpoint` for a screen that needs a connection. Nothing is stored on the device.
 * With `keepsPreviousData`, the last result stays while a new `argument` loads.
 */
export function useLiveQuery<Target extends Endpoint>(
  endpoint: Target,
  argument: EndpointArgument<Target>,
  { isSkipped = false, keepsPreviousData = false } = {},
): QueryState<EndpointResult<Target>> {
  const navigation = useNavigation();
  const { data, previousData, error, isOffline, isFetching, refetch } =
    useEndpointQuery(endpoint, argument, isSkipped);
  useEffect(
    () => navigation.addListener('focus', refetch),
    [navigation, refetch],
  );

  const visibleData =
    keepsPreviousData && isFetching ? (data ?? previousData) : data;
  return {
    data: isOffline ? undefined : visibleData,
    error,
    isOffline,
    isFetching,
    refetch,
  };
}
