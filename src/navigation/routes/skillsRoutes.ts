import type { SkillId } from '../../config/skills';
import { CareerPassportScreen } from '../../screens/skills/CareerPassportScreen';
import { PassportEntryScreen } from '../../screens/skills/PassportEntryScreen';
import { SkillScreen } from '../../screens/skills/SkillScreen';
import { SkillsGardenScreen } from '../../screens/skills/SkillsGardenScreen';
import type { ScreenMap } from '../screenMap';

export type SkillsRoutes = {
  SkillsGarden: undefined;
  Skill: { skillId: SkillId };
  CareerPassport: undefined;
  PassportEntry: { entryId?: string };
};

export const skillsScreens: ScreenMap<SkillsRoutes> = {
  SkillsGarden: () => SkillsGardenScreen,
  Skill: () => SkillScreen,
  CareerPassport: () => CareerPassportScreen,
  PassportEntry: () => PassportEntryScreen,
};
