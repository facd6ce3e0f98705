import {
  apprenticeshipsApi,
  type ApprenticeshipSummary,
} from '../../api/generated/apprenticeshipsApi';
import type { QueryState } from '../queryState';
import { useCachedQuery } from '../useCachedQuery';
import { useLiveQuery } from '../useLiveQuery';

export interface ApprenticeshipFilter {
  level?: number;
  sectorId?: string;
}

const { listApprenticeships } = apprenticeshipsApi.endpoints;

/** Uses the server's ranking for `query`. Without a connection it matches the stored titles. */
export function useApprenticeshipSearch(
  query: string,
  { level, sectorId }: ApprenticeshipFilter,
): QueryState<ApprenticeshipSummary[]> {
  const catalogue = useCachedQuery(listApprenticeships, {});
  const search = useLiveQuery(
    listApprenticeships,
    { query },
    { isSkipped: query === '' },
  );

  const isServerSearch = query !== '' && !search.isOffline && !search.error;
  const items = isServerSearch
    ? search.data?.items
    : catalogue.data?.items.filter(({ title }) =>
        title.toLowerCase().includes(query.toLowerCase()),
      );
  return {
    ...catalogue,
    data: items?.filter(
      item =>
        item.level === (level ?? item.level) &&
        item.sectorId === (sectorId ?? item.sectorId),
    ),
  };
}
