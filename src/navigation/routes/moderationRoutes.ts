import type { ScreenMap } from '../screenMap';

export type ModerationRoutes = {
  ModeratorQueue: undefined;
};

export const moderationScreens: ScreenMap<ModerationRoutes> = {};
