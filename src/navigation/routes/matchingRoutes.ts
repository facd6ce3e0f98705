import type { ScreenMap } from '../screenMap';

export type MatchingRoutes = {
  CareerMatching: undefined;
};

export const matchingScreens: ScreenMap<MatchingRoutes> = {};
