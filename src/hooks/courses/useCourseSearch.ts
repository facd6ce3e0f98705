import { useMemo } from 'react';
import { NO_RESPONSE_STATUS, toApiError } from '../../api/apiError';
import { courseSearchApi } from '../../api/courseSearchApi';
import type {
  CoursePage,
  SearchCoursesApiArg,
} from '../../api/generated/coursesApi';
import { useAppSelector } from '../../store/hooks';
import type { QueryState } from '../queryState';

export interface CourseSearch extends QueryState<CoursePage> {
  hasNextPage: boolean;
  fetchNextPage: () => void;
}

/** `data` joins the pages loaded so far, and keeps the previous results while a new search loads. */
export function useCourseSearch(argument: SearchCoursesApiArg): CourseSearch {
  const search =
    courseSearchApi.endpoints.searchCoursePages.useInfiniteQuery(argument);
  const isNetworkAvailable = useAppSelector(
    state => state.connection.isNetworkAvailable,
  );
  const { isFetching, hasNextPage } = search;
  const pages = (isFetching ? search.data : search.currentData)?.pages;
  const data = useMemo(
    () =>
      pages?.length
        ? { ...pages[0], items: pages.flatMap(page => page.items) }
        : undefined,
    [pages],
  );
  const error =
    search.error && !isFetching ? toApiError(search.error) : undefined;

  return {
    data,
    error,
    isOffline: !isNetworkAvailable || error?.status === NO_RESPONSE_STATUS,
    isFetching,
    hasNextPage,
    refetch: search.refetch,
    fetchNextPage: () => {
      if (hasNextPage && !isFetching) {
        search.fetchNextPage();
      }
    },
  };
}
