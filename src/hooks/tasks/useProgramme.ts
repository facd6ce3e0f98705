import {
  activitiesApi,
  type Programme,
} from '../../api/generated/activitiesApi';
import type { ActivityState } from '../../api/generated/activityProgressApi';
import type { QueryState } from '../queryState';
import { useCachedQuery } from '../useCachedQuery';
import { useActivityStates } from './useActivityStates';

interface ProgrammeQuery {
  query: QueryState<unknown>;
  programme?: Programme;
  state?: ActivityState;
}

export function useProgramme(programmeId: string): ProgrammeQuery {
  const query = useActivityStates(
    useCachedQuery(activitiesApi.endpoints.listProgrammes, undefined),
  );
  const programme = query.data?.content.items.find(
    item => item.employer.id === programmeId,
  );
  return {
    query,
    programme,
    state: programme && query.data?.states[programme.activity.id],
  };
}
