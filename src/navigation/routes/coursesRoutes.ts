import type { ScreenMap } from '../screenMap';

export type CoursesRoutes = {
  CourseSearch: { query?: string; subjectCode?: string } | undefined;
  CourseDetail: { courseId: string };
  StrongestFits: undefined;
  LeagueTables: undefined;
  OpenDays: undefined;
  ApplicationHub: undefined;
};

export const coursesScreens: ScreenMap<CoursesRoutes> = {};
