import type { TFunction } from 'i18next';
import type { CourseSummary } from '../../api/generated/coursesApi';

type Translate = TFunction<'courses'>;

export function formatCourseName({ title, award }: CourseSummary): string {
  return `${title} ${award}`.trim();
}

export function formatPlace(
  t: Translate,
  { towns, isDistanceOnly }: CourseSummary,
): string {
  if (isDistanceOnly) {
    return t('course.distance');
  }
  return towns.length > 1
    ? t('course.morePlaces', { town: towns[0], count: towns.length - 1 })
    : towns[0];
}

export function formatLength(
  t: Translate,
  { studyMode, yearCount }: CourseSummary,
): string {
  return studyMode === 'full_time' && yearCount
    ? t('course.years', { count: yearCount })
    : t(`course.${studyMode}`);
}

/** Returns what tells a course from its namesakes at the same provider. */
export function listCourseFeatures(
  t: Translate,
  course: CourseSummary,
): string[] {
  return [
    formatLength(t, course),
    ...(course.foundationYear === 'none'
      ? []
      : [t(`course.foundation.${course.foundationYear}`)]),
    ...(course.placementYear === 'none'
      ? []
      : [t(`course.placement.${course.placementYear}`)]),
  ];
}

/** Formats an ISO time of day, "09:30:00", as "09:30". */
export function formatTimeOfDay(isoTime: string): string {
  return isoTime.slice(0, 5);
}
