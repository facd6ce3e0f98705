import { useTranslation } from 'react-i18next';
import { useDraft } from '../useDraft';
import { useToast } from '../useToast';

export const MIN_COMPARED_COURSES = 2;
export const MAX_COMPARED_COURSES = 3;
const NO_COURSE_IDS: string[] = [];

interface Comparison {
  courseIds: string[];
  toggleCourse: (courseId: string) => void;
  clearCourses: () => void;
}

/** The courses that the student has picked to compare, shared by every screen. */
export function useComparison(): Comparison {
  const { t } = useTranslation('courses');
  const showToast = useToast();
  const [courseIds, setCourseIds, clearCourses] = useDraft(
    'comparedCourseIds',
    NO_COURSE_IDS,
  );

  function toggleCourse(courseId: string): void {
    if (courseIds.includes(courseId)) {
      setCourseIds(courseIds.filter(id => id !== courseId));
    } else if (courseIds.length < MAX_COMPARED_COURSES) {
      setCourseIds([...courseIds, courseId]);
    } else {
      showToast('error', t('compare.full'));
    }
  }

  return { courseIds, toggleCourse, clearCourses };
}
