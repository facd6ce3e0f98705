import { CertificateScreen } from '../../screens/tasks/CertificateScreen';
import { EmployerBoothScreen } from '../../screens/tasks/EmployerBoothScreen';
import { EmployerFairScreen } from '../../screens/tasks/EmployerFairScreen';
import { PlacementFormScreen } from '../../screens/tasks/PlacementFormScreen';
import { PlacementsScreen } from '../../screens/tasks/PlacementsScreen';
import { ProgrammeScreen } from '../../screens/tasks/ProgrammeScreen';
import { StartupLessonsScreen } from '../../screens/tasks/StartupLessonsScreen';
import { TaskPlayerScreen } from '../../screens/tasks/TaskPlayerScreen';
import { TasterScreen } from '../../screens/tasks/TasterScreen';
import { TastersScreen } from '../../screens/tasks/TastersScreen';
import { WorkExperienceScreen } from '../../screens/tasks/WorkExperienceScreen';
import type { ScreenMap } from '../screenMap';

export type TasksRoutes = {
  WorkExperience: undefined;
  /** A programme has the id of its employer. */
  Programme: { programmeId: string };
  Certificate: { programmeId: string };
  Placements: undefined;
  PlacementForm: { placementId: string } | undefined;
  Tasters: undefined;
  Taster: { tasterId: string };
  EmployerFair: undefined;
  EmployerBooth: { employerId: string };
  StartupLessons: undefined;
  TaskPlayer: { activityId: string };
};

export const tasksScreens: ScreenMap<TasksRoutes> = {
  WorkExperience: () => WorkExperienceScreen,
  Programme: () => ProgrammeScreen,
  Certificate: () => CertificateScreen,
  Placements: () => PlacementsScreen,
  PlacementForm: () => PlacementFormScreen,
  Tasters: () => TastersScreen,
  Taster: () => TasterScreen,
  EmployerFair: () => EmployerFairScreen,
  EmployerBooth: () => EmployerBoothScreen,
  StartupLessons: () => StartupLessonsScreen,
  TaskPlayer: () => TaskPlayerScreen,
};
