import { type GetWorldApiResponse, worldApi } from '../api/generated/worldApi';
import type { QueryState } from './queryState';
import { useCachedQuery } from './useCachedQuery';

/** Reads the student's totals, quest counts and next activity. */
export function useWorld(): QueryState<GetWorldApiResponse> {
  return useCachedQuery(worldApi.endpoints.getWorld, undefined);
}
