import { ApplicationHubScreen } from '../../screens/courses/ApplicationHubScreen';
import { CourseCompareScreen } from '../../screens/courses/CourseCompareScreen';
import { CourseDetailScreen } from '../../screens/courses/CourseDetailScreen';
import { CourseSearchScreen } from '../../screens/courses/CourseSearchScreen';
import { LeagueTablesScreen } from '../../screens/courses/LeagueTablesScreen';
import { OpenDaysScreen } from '../../screens/courses/OpenDaysScreen';
import { StrongestFitsScreen } from '../../screens/courses/StrongestFitsScreen';
import type { CourseFilters } from '../../utils/courses/courseFilters';
import type { ScreenMap } from '../screenMap';

export type CoursesRoutes = {
  CourseSearch: (CourseFilters & { query?: string }) | undefined;
  CourseDetail: { courseId: string };
  CourseCompare: undefined;
  StrongestFits: undefined;
  LeagueTables: { subjectCode?: string } | undefined;
  OpenDays: undefined;
  ApplicationHub: undefined;
};

export const coursesScreens: ScreenMap<CoursesRoutes> = {
  CourseSearch: () => CourseSearchScreen,
  CourseDetail: () => CourseDetailScreen,
  CourseCompare: () => CourseCompareScreen,
  StrongestFits: () => StrongestFitsScreen,
  LeagueTables: () => LeagueTablesScreen,
  OpenDays: () => OpenDaysScreen,
  ApplicationHub: () => ApplicationHubScreen,
};
