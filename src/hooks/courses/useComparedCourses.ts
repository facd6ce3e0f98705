import { type CourseDetail, coursesApi } from '../../api/generated/coursesApi';
import type { QueryState } from '../queryState';
import { useCachedQuery } from '../useCachedQuery';

function useOptionalCourse(
  courseId: string | undefined,
): QueryState<CourseDetail> {
  return useCachedQuery(
    coursesApi.endpoints.getCourse,
    { courseId: courseId ?? '' },
    { isSkipped: courseId === undefined },
  );
}

/** Reads up to three courses one by one, so that those opened before can be compared offline. */
export function useComparedCourses(
  courseIds: readonly string[],
): QueryState<CourseDetail[]> {
  const queries = [
    useOptionalCourse(courseIds[0]),
    useOptionalCourse(courseIds[1]),
    useOptionalCourse(courseIds[2]),
  ].slice(0, courseIds.length);
  const courses = queries.flatMap(query => query.data ?? []);

  return {
    data: courses.length === courseIds.length ? courses : undefined,
    error: queries.find(query => query.error)?.error,
    isOffline: queries.some(query => query.isOffline),
    isFetching: queries.some(query => query.isFetching),
    refetch: () => queries.forEach(query => query.refetch()),
  };
}
