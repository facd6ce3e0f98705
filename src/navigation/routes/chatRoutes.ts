import type { RoomId } from '../../api/generated/chatApi';
import { BlockedPlayersScreen } from '../../screens/chat/BlockedPlayersScreen';
import { ChatRoomScreen } from '../../screens/chat/ChatRoomScreen';
import { ChatRoomsScreen } from '../../screens/chat/ChatRoomsScreen';
import type { ScreenMap } from '../screenMap';

export type ChatRoutes = {
  ChatRooms: undefined;
  ChatRoom: { roomId: RoomId };
  BlockedPlayers: undefined;
};

export const chatScreens: ScreenMap<ChatRoutes> = {
  ChatRooms: () => ChatRoomsScreen,
  ChatRoom: () => ChatRoomScreen,
  BlockedPlayers: () => BlockedPlayersScreen,
};
