import { activitiesApi } from '../../api/generated/activitiesApi';
import {
  activityProgressApi,
  type ActivityState,
} from '../../api/generated/activityProgressApi';
import type { QueryState } from '../queryState';
import { useCachedQuery } from '../useCachedQuery';

export type ActivityStates = Partial<Record<string, ActivityState>>;

/** Joins `query` with the player's state in each activity, keyed by activity id. */
export function useActivityStates<Content>(
  query: QueryState<Content>,
): QueryState<{ content: Content; states: ActivityStates }> {
  const statesQuery = useCachedQuery(
    activityProgressApi.endpoints.listActivityStates,
    undefined,
  );
  const states =
    statesQuery.data &&
    Object.fromEntries(
      statesQuery.data.items.map(state => [state.activityId, state]),
    );

  return {
    data:
      query.data !== undefined && states
        ? { content: query.data, states }
        : undefined,
    error: query.error ?? statesQuery.error,
    isOffline: query.isOffline || statesQuery.isOffline,
    isFetching: query.isFetching || statesQuery.isFetching,
    refetch: () => {
      query.refetch();
      statesQuery.refetch();
    },
  };
}

/** Stores an activity on the device, so that it can be started offline. */
export function useActivityPrefetch(activityId: string | undefined): void {
  useCachedQuery(
    activitiesApi.endpoints.getActivity,
    { activityId: activityId ?? '' },
    { isSkipped: activityId === undefined },
  );
}
