import { baseApi as api } from '../baseApi';
export const addTagTypes = ['chat'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listChatMessages: build.query<
        ListChatMessagesApiResponse,
        ListChatMessagesApiArg
      >({
        query: queryArg => ({
          url: `/chat/rooms/${encodeURIComponent(String(queryArg.roomId))}/messages`,
          params: {
            beforeId: queryArg.beforeId,
          },
        }),
        providesTags: ['chat'],
      }),
      getChatOverview: build.query<
        GetChatOverviewApiResponse,
        GetChatOverviewApiArg
      >({
        query: () => ({ url: `/chat/rooms` }),
        providesTags: ['chat'],
      }),
      reportChatMessage: build.mutation<
        ReportChatMessageApiResponse,
        ReportChatMessageApiArg
      >({
        query: queryArg => ({
          url: `/chat/messages/${encodeURIComponent(String(queryArg.messageId))}/reports`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['chat'],
      }),
      listBlockedPlayers: build.query<
        ListBlockedPlayersApiResponse,
        ListBlockedPlayersApiArg
      >({
        query: queryArg => ({
          url: `/chat/blocks`,
          params: {
            limit: queryArg.limit,
            offset: queryArg.offset,
          },
        }),
        providesTags: ['chat'],
      }),
      blockPlayer: build.mutation<BlockPlayerApiResponse, BlockPlayerApiArg>({
        query: queryArg => ({
          url: `/chat/blocks/${encodeURIComponent(String(queryArg.playerId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['chat'],
      }),
      unblockPlayer: build.mutation<
        UnblockPlayerApiResponse,
        UnblockPlayerApiArg
      >({
        query: queryArg => ({
          url: `/chat/blocks/${encodeURIComponent(String(queryArg.playerId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['chat'],
      }),
      getSchoolChat: build.query<GetSchoolChatApiResponse, GetSchoolChatApiArg>(
        {
          query: () => ({ url: `/chat/school` }),
          providesTags: ['chat'],
        },
      ),
      setSchoolChat: build.mutation<
        SetSchoolChatApiResponse,
        SetSchoolChatApiArg
      >({
        query: queryArg => ({
          url: `/chat/school`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['chat'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as chatApi };
export type ListChatMessagesApiResponse =
  /** status 200 Successful Response */ ChatHistory;
export type ListChatMessagesApiArg = {
  roomId: RoomId;
  beforeId?: number;
};
export type GetChatOverviewApiResponse =
  /** status 200 Successful Response */ ChatOverview;
export type GetChatOverviewApiArg = void;
export type ReportChatMessageApiResponse = unknown;
export type ReportChatMessageApiArg = {
  messageId: number;
  body: NewChatReport;
};
export type ListBlockedPlayersApiResponse =
  /** status 200 Successful Response */ PageChatPlayer;
export type ListBlockedPlayersApiArg = {
  limit?: number;
  offset?: number;
};
export type BlockPlayerApiResponse = unknown;
export type BlockPlayerApiArg = {
  playerId: string;
};
export type UnblockPlayerApiResponse = unknown;
export type UnblockPlayerApiArg = {
  playerId: string;
};
export type GetSchoolChatApiResponse =
  /** status 200 Successful Response */ SchoolChatState;
export type GetSchoolChatApiArg = void;
export type SetSchoolChatApiResponse =
  /** status 200 Successful Response */ SchoolChatState;
export type SetSchoolChatApiArg = {
  body: SchoolChatChange;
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
export type ChatHistory = {
  items: ChatMessageView[];
  hasEarlier: boolean;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type ChatRoomStatus =
  'open' | 'awaiting_confirmation' | 'no_moderator' | 'closed_by_staff';
export type ChatRoomView = {
  id: RoomId;
  status: ChatRoomStatus;
  allowsFreeText: boolean;
  latestMessage: ChatMessageView | null;
};
export type ChatPhrase = {
  id: string;
  text: string;
};
export type ChatOverview = {
  rooms: ChatRoomView[];
  schoolName: string | null;
  mutedUntil: string | null;
  maxMessageLength: number;
  phrases: ChatPhrase[];
};
export type ReportReason =
  | 'unkind'
  | 'rude'
  | 'personal_details'
  | 'feels_unsafe'
  | 'worried_about_sender'
  | 'spam';
export type NewChatReport = {
  reason: ReportReason;
};
export type PageChatPlayer = {
  items: ChatPlayer[];
  totalCount: number;
};
export type SchoolChatState = {
  isOpen: boolean;
  hasModerator: boolean;
};
export type SchoolChatChange = {
  isOpen: boolean;
};
export const {
  useReportChatMessageMutation,
  useBlockPlayerMutation,
  useUnblockPlayerMutation,
  useSetSchoolChatMutation,
} = injectedRtkApi;
