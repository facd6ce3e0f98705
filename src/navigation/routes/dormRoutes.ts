import type { ScreenMap } from '../screenMap';

export type DormRoutes = {
  AvatarStudio: undefined;
  TrophyCabinet: undefined;
  MoodBoard: undefined;
};

export const dormScreens: ScreenMap<DormRoutes> = {};
