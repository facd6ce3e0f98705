import type { ScreenMap } from '../screenMap';

export type CvRoutes = {
  CvWorkshop: undefined;
};

export const cvScreens: ScreenMap<CvRoutes> = {};
