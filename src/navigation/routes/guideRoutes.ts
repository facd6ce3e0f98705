import { GuideMemoryScreen } from '../../screens/guide/GuideMemoryScreen';
import type { ScreenMap } from '../screenMap';

export type GuideRoutes = { GuideMemory: undefined };

export const guideScreens: ScreenMap<GuideRoutes> = {
  GuideMemory: () => GuideMemoryScreen,
};
