import type { ScreenMap } from '../screenMap';

export type TeacherRoutes = {
  TeacherDashboard: undefined;
};

export const teacherScreens: ScreenMap<TeacherRoutes> = {};
