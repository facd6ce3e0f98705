import type { CourseSummary } from '../../api/generated/coursesApi';
import { useDraft } from '../useDraft';

const MAX_RECENT_COURSES = 3;

export type RecentCourse = Pick<
  CourseSummary,
  'id' | 'title' | 'providerName' | 'art'
>;

const NO_COURSES: RecentCourse[] = [];

export function useRecentCourses(): [
  courses: RecentCourse[],
  addCourse: (course: RecentCourse) => void,
] {
  const [courses, setCourses] = useDraft('recentCourses', NO_COURSES);

  function addCourse({ id, title, providerName, art }: RecentCourse): void {
    const otherCourses = courses.filter(course => course.id !== id);
    setCourses(
      [{ id, title, providerName, art }, ...otherCourses].slice(
        0,
        MAX_RECENT_COURSES,
      ),
    );
  }

  return [courses, addCourse];
}
