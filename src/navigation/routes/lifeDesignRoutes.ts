import type { ScreenMap } from '../screenMap';

export type LifeDesignRoutes = {
  LifeDesign: undefined;
};

export const lifeDesignScreens: ScreenMap<LifeDesignRoutes> = {};
