import {
  careersApi,
  type ListCareersApiResponse,
} from '../../api/generated/careersApi';
import { ALL_CAREERS_ARGUMENT } from '../../config/careers';
import type { QueryState } from '../queryState';
import { useCachedQuery } from '../useCachedQuery';
import { useLiveQuery } from '../useLiveQuery';

/** Lists the careers that match `query`. Until the server's search answers, and offline, it matches cached titles. */
export function useCareerSearch(
  query: string,
  sectorId: string | undefined,
): QueryState<ListCareersApiResponse['items']> {
  const catalogue = useCachedQuery(
    careersApi.endpoints.listCareers,
    ALL_CAREERS_ARGUMENT,
  );
  const search = useLiveQuery(
    careersApi.endpoints.listCareers,
    { ...ALL_CAREERS_ARGUMENT, query },
    { isSkipped: query === '' },
  );

  const careers = catalogue.data?.items;
  const titleMatches = careers?.filter(career =>
    [career.title, ...career.alternativeTitles].some(title =>
      title.toLowerCase().includes(query.toLowerCase()),
    ),
  );
  const isAwaitingSearch =
    search.isFetching && !search.isOffline && titleMatches?.length === 0;
  const matches =
    search.data?.items ?? (isAwaitingSearch ? undefined : titleMatches);

  return {
    ...catalogue,
    data: matches?.filter(
      career => sectorId === undefined || career.sectorId === sectorId,
    ),
  };
}
