import { CareerBrowserScreen } from '../../screens/careers/CareerBrowserScreen';
import { CareerProfileScreen } from '../../screens/careers/CareerProfileScreen';
import { GradesScreen } from '../../screens/grades/GradesScreen';
import type { ScreenMap } from '../screenMap';

export type CareersRoutes = {
  CareerBrowser: undefined;
  CareerProfile: { careerId: string };
  Grades: undefined;
};

export const careersScreens: ScreenMap<CareersRoutes> = {
  CareerBrowser: () => CareerBrowserScreen,
  CareerProfile: () => CareerProfileScreen,
  Grades: () => GradesScreen,
};
