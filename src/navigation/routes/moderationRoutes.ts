import { lazy } from 'react';
import type { ScreenMap } from '../screenMap';

export type ModerationRoutes = {
  ModeratorQueue: undefined;
  ModerationItem: { itemId: string };
};

export const moderationScreens: ScreenMap<ModerationRoutes> = {
  ModeratorQueue: lazy(async () => ({
    default: (await import('../../screens/moderation/ModeratorQueueScreen'))
      .ModeratorQueueScreen,
  })),
  ModerationItem: lazy(async () => ({
    default: (await import('../../screens/moderation/ModerationItemScreen'))
      .ModerationItemScreen,
  })),
};
