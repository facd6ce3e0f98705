import {
  type CoursePage,
  coursesApi,
  type SearchCoursesApiArg,
} from './generated/coursesApi';

const PAGE_SIZE = 20;

/** Pages through `searchCourses`; the generator writes no infinite queries. */
export const courseSearchApi = coursesApi
  .enhanceEndpoints({ addTagTypes: ['grades'] })
  .injectEndpoints({
    endpoints: build => ({
      searchCoursePages: build.infiniteQuery<
        CoursePage,
        SearchCoursesApiArg,
        number
      >({
        infiniteQueryOptions: {
          initialPageParam: 0,
          getNextPageParam: (lastPage, _pages, lastOffset) =>
            lastOffset + PAGE_SIZE < lastPage.totalCount
              ? lastOffset + PAGE_SIZE
              : undefined,
        },
        query: ({ queryArg, pageParam }) => ({
          url: '/courses',
          params: { ...queryArg, offset: pageParam, limit: PAGE_SIZE },
        }),
        // Each course's fit depends on the student's grades.
        providesTags: ['grades'],
      }),
    }),
  });
