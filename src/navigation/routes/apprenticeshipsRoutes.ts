import type { ScreenMap } from '../screenMap';

export type ApprenticeshipsRoutes = {
  ApprenticeshipBrowser: undefined;
  ApprenticeshipDetail: { reference: string };
};

export const apprenticeshipsScreens: ScreenMap<ApprenticeshipsRoutes> = {};
