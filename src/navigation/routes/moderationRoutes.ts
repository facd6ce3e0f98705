import { ModerationItemScreen } from '../../screens/moderation/ModerationItemScreen';
import { ModeratorQueueScreen } from '../../screens/moderation/ModeratorQueueScreen';
import type { ScreenMap } from '../screenMap';

export type ModerationRoutes = {
  ModeratorQueue: undefined;
  ModerationItem: { itemId: string };
};

export const moderationScreens: ScreenMap<ModerationRoutes> = {
  ModeratorQueue: () => ModeratorQueueScreen,
  ModerationItem: () => ModerationItemScreen,
};
