import type { ScreenMap } from '../screenMap';

export type GuideRoutes = {};

export const guideScreens: ScreenMap<GuideRoutes> = {};
