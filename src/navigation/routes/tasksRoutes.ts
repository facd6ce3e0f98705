import type { ScreenMap } from '../screenMap';

export type TasksRoutes = {
  WorkExperience: undefined;
  Programme: { programmeId: string };
  Tasters: undefined;
  Taster: { tasterId: string };
  EmployerFair: undefined;
  StartupLessons: undefined;
};

export const tasksScreens: ScreenMap<TasksRoutes> = {};
