import type { ScreenMap } from '../screenMap';

export type BusinessRoutes = {
  Business: undefined;
};

export const businessScreens: ScreenMap<BusinessRoutes> = {};
