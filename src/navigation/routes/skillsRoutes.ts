import type { ScreenMap } from '../screenMap';

export type SkillsRoutes = {
  SkillsGarden: undefined;
  CareerPassport: undefined;
};

export const skillsScreens: ScreenMap<SkillsRoutes> = {};
