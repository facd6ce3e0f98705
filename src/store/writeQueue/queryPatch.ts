import { produce } from 'immer';
import {
  type Endpoint,
  type EndpointArgument,
  type EndpointResult,
  getCacheKey,
} from '../../api/endpointTypes';
import type { AppThunk } from '../createStore';
import { responseCached } from '../readCacheSlice';

/** A change to one cached read. */
export interface QueryPatch {
  key: string;
  apply: (data: unknown) => unknown;
}

/** Describes a change to the response of `endpoint` for `argument`. `recipe` mutates its draft or returns a replacement. */
export function patchQuery<Target extends Endpoint>(
  endpoint: Target,
  argument: EndpointArgument<Target>,
  recipe: (draft: EndpointResult<Target>) => EndpointResult<Target> | void,
): QueryPatch {
  return {
    key: getCacheKey(endpoint, argument),
    apply: data => produce(data, recipe),
  };
}

/** Applies `patches` permanently to the reads that are cached, as of `requestedAt`. */
export function commitPatches(
  patches: QueryPatch[],
  requestedAt: number,
): AppThunk {
  return (dispatch, getState) => {
    for (const { key, apply } of patches) {
      const entry = getState().readCache[key];
      if (entry) {
        dispatch(
          responseCached({
            key,
            data: apply(entry.data),
            requestedAt: Math.max(requestedAt, entry.requestedAt),
            receivedAt: Date.now(),
          }),
        );
      }
    }
  };
}
