import type { ScreenMap } from '../screenMap';

export type ChatRoutes = {
  ChatRooms: undefined;
};

export const chatScreens: ScreenMap<ChatRoutes> = {};
