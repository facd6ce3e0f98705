import { baseApi as api } from '../baseApi';
export const addTagTypes = ['chat-posting'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      sendChatMessage: build.mutation<
        SendChatMessageApiResponse,
        SendChatMessageApiArg
      >({
        query: queryArg => ({
          url: `/chat/rooms/${encodeURIComponent(String(queryArg.roomId))}/messages`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['chat-posting'],
      }),
      setChatReaction: build.mutation<
        SetChatReactionApiResponse,
        SetChatReactionApiArg
      >({
        query: queryArg => ({
          url: `/chat/messages/${encodeURIComponent(String(queryArg.messageId))}/reaction`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['chat-posting'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as chatPostingApi };
export type SendChatMessageApiResponse =
  /** status 201 Successful Response */ SentChatMessage;
export type SendChatMessageApiArg = {
  roomId: RoomId;
  body: NewChatMessage;
};
export type SetChatReactionApiResponse =
  /** status 200 Successful Response */ ChatMessageView;
export type SetChatReactionApiArg = {
  messageId: number;
  body: ChatReactionChoice;
};
export type RoomId = 'school' | 'school-house' | 'uk-house';
export type Avatar = {
  skinColor: string;
  top: string;
  hairColor: string;
  clothing: string;
  clothesColor: string;
  eyes: string;
  eyebrows: string;
  mouth: string;
  accessories: string | null;
  facialHair: string | null;
  hatColor: string;
  backgroundColor: string;
};
export type ChatPlayer = {
  id: string;
  displayName: string;
  avatar: Avatar;
  houseId: number | null;
};
export type MessageState = 'visible' | 'pending' | 'hidden';
export type ReactionKind =
  'like' | 'applause' | 'fire' | 'idea' | 'celebration';
export type ChatReactionCount = {
  kind: ReactionKind;
  count: number;
};
export type ChatMessageView = {
  id: number;
  roomId: RoomId;
  author: ChatPlayer;
  text: string;
  state: MessageState;
  createdAt: string;
  reactions: ChatReactionCount[];
  ownReaction: ReactionKind | null;
};
export type SentChatMessage = {
  message: ChatMessageView;
  showsHelpLines: boolean;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type NewChatMessage = {
  clientId: string;
  text?: string | null;
  phraseId?: string | null;
};
export type ChatReactionChoice = {
  kind: ReactionKind | null;
};
export const { useSendChatMessageMutation, useSetChatReactionMutation } =
  injectedRtkApi;
