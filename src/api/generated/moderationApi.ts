import { baseApi as api } from '../baseApi';
export const addTagTypes = ['moderation'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listModerationItems: build.query<
        ListModerationItemsApiResponse,
        ListModerationItemsApiArg
      >({
        query: queryArg => ({
          url: `/moderation/items`,
          params: {
            status: queryArg.status,
            limit: queryArg.limit,
            offset: queryArg.offset,
          },
        }),
        providesTags: ['moderation'],
      }),
      getModerationItem: build.query<
        GetModerationItemApiResponse,
        GetModerationItemApiArg
      >({
        query: queryArg => ({
          url: `/moderation/items/${encodeURIComponent(String(queryArg.itemId))}`,
        }),
        providesTags: ['moderation'],
      }),
      decideModerationItem: build.mutation<
        DecideModerationItemApiResponse,
        DecideModerationItemApiArg
      >({
        query: queryArg => ({
          url: `/moderation/items/${encodeURIComponent(String(queryArg.itemId))}/decisions`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['moderation'],
      }),
      muteItemAuthor: build.mutation<
        MuteItemAuthorApiResponse,
        MuteItemAuthorApiArg
      >({
        query: queryArg => ({
          url: `/moderation/items/${encodeURIComponent(String(queryArg.itemId))}/mute`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['moderation'],
      }),
      unmuteItemAuthor: build.mutation<
        UnmuteItemAuthorApiResponse,
        UnmuteItemAuthorApiArg
      >({
        query: queryArg => ({
          url: `/moderation/items/${encodeURIComponent(String(queryArg.itemId))}/mute`,
          method: 'DELETE',
        }),
        invalidatesTags: ['moderation'],
      }),
      listModerationLogEntries: build.query<
        ListModerationLogEntriesApiResponse,
        ListModerationLogEntriesApiArg
      >({
        query: queryArg => ({
          url: `/moderation/log-entries`,
          params: {
            limit: queryArg.limit,
            offset: queryArg.offset,
          },
        }),
        providesTags: ['moderation'],
      }),
      listModerationQuestions: build.query<
        ListModerationQuestionsApiResponse,
        ListModerationQuestionsApiArg
      >({
        query: () => ({ url: `/moderation/questions` }),
        providesTags: ['moderation'],
      }),
      answerModerationQuestion: build.mutation<
        AnswerModerationQuestionApiResponse,
        AnswerModerationQuestionApiArg
      >({
        query: queryArg => ({
          url: `/moderation/questions/${encodeURIComponent(String(queryArg.questionId))}/answer`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['moderation'],
      }),
      rejectModerationQuestion: build.mutation<
        RejectModerationQuestionApiResponse,
        RejectModerationQuestionApiArg
      >({
        query: queryArg => ({
          url: `/moderation/questions/${encodeURIComponent(String(queryArg.questionId))}/rejection`,
          method: 'POST',
        }),
        invalidatesTags: ['moderation'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as moderationApi };
export type ListModerationItemsApiResponse =
  /** status 200 Successful Response */ PageQueueItem;
export type ListModerationItemsApiArg = {
  status?: QueueStatus;
  limit?: number;
  offset?: number;
};
export type GetModerationItemApiResponse =
  /** status 200 Successful Response */ QueueItemDetail;
export type GetModerationItemApiArg = {
  itemId: string;
};
export type DecideModerationItemApiResponse =
  /** status 200 Successful Response */ QueueItemDetail;
export type DecideModerationItemApiArg = {
  itemId: string;
  body: QueueDecisionRequest;
};
export type MuteItemAuthorApiResponse =
  /** status 200 Successful Response */ QueueItemDetail;
export type MuteItemAuthorApiArg = {
  itemId: string;
  body: MuteRequest;
};
export type UnmuteItemAuthorApiResponse =
  /** status 200 Successful Response */ QueueItemDetail;
export type UnmuteItemAuthorApiArg = {
  itemId: string;
};
export type ListModerationLogEntriesApiResponse =
  /** status 200 Successful Response */ PageQueueLogEntry;
export type ListModerationLogEntriesApiArg = {
  limit?: number;
  offset?: number;
};
export type ListModerationQuestionsApiResponse =
  /** status 200 Successful Response */ PageQueueQuestion;
export type ListModerationQuestionsApiArg = void;
export type AnswerModerationQuestionApiResponse = unknown;
export type AnswerModerationQuestionApiArg = {
  questionId: string;
  body: QuestionAnswerRequest;
};
export type RejectModerationQuestionApiResponse = unknown;
export type RejectModerationQuestionApiArg = {
  questionId: string;
};
export type ItemSource =
  'chat' | 'guide' | 'fair_question' | 'life_design' | 'interview';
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
export type QueueAuthor = {
  displayName: string;
  realName: string | null;
  accountName: string | null;
  avatar: Avatar;
  age: number | null;
  schoolName: string | null;
  mutedUntil: string | null;
};
export type FlagReason =
  | 'distress'
  | 'grooming'
  | 'bullying'
  | 'profanity'
  | 'phone_number'
  | 'email_address'
  | 'social_handle'
  | 'postal_address'
  | 'link'
  | 'contact_details';
export type ReportReason =
  | 'unkind'
  | 'rude'
  | 'personal_details'
  | 'feels_unsafe'
  | 'worried_about_sender'
  | 'spam';
export type QueueReportCount = {
  reason: ReportReason;
  count: number;
};
export type RoomId = 'school' | 'school-house' | 'uk-house';
export type MessageState = 'visible' | 'pending' | 'hidden';
export type QueueDecision = 'approve' | 'hide' | 'restore' | 'resolve';
export type QueueItem = {
  id: string;
  source: ItemSource;
  author: QueueAuthor;
  text: string;
  reasons: FlagReason[];
  reports: QueueReportCount[];
  isUrgent: boolean;
  roomId: RoomId | null;
  messageState: MessageState | null;
  decisions: QueueDecision[];
  createdAt: string;
  resolvedAt: string | null;
};
export type PageQueueItem = {
  items: QueueItem[];
  totalCount: number;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type QueueStatus = 'open' | 'resolved';
export type QueueContextMessage = {
  id: number;
  authorName: string;
  text: string;
  state: MessageState;
  createdAt: string;
};
export type ModerationAction =
  | 'approve'
  | 'hide'
  | 'restore'
  | 'resolve'
  | 'mute'
  | 'unmute'
  | 'answer_question'
  | 'reject_question'
  | 'close_chat'
  | 'open_chat';
export type QueueLogEntry = {
  id: number;
  action: ModerationAction;
  staffName: string | null;
  studentName: string | null;
  itemId: string | null;
  mutedUntil: string | null;
  createdAt: string;
};
export type QueueItemDetail = {
  id: string;
  source: ItemSource;
  author: QueueAuthor;
  text: string;
  reasons: FlagReason[];
  reports: QueueReportCount[];
  isUrgent: boolean;
  roomId: RoomId | null;
  messageState: MessageState | null;
  decisions: QueueDecision[];
  createdAt: string;
  resolvedAt: string | null;
  earlierMessages: QueueContextMessage[];
  laterMessages: QueueContextMessage[];
  history: QueueLogEntry[];
};
export type QueueDecisionRequest = {
  decision: QueueDecision;
};
export type MutePeriod = 'hour' | 'day' | 'week' | 'month';
export type MuteRequest = {
  period: MutePeriod;
};
export type PageQueueLogEntry = {
  items: QueueLogEntry[];
  totalCount: number;
};
export type QueueQuestion = {
  id: string;
  author: QueueAuthor;
  employerName: string;
  text: string;
  reasons: FlagReason[];
  createdAt: string;
};
export type PageQueueQuestion = {
  items: QueueQuestion[];
  totalCount: number;
};
export type QuestionAnswerRequest = {
  text: string;
};
export const {
  useDecideModerationItemMutation,
  useMuteItemAuthorMutation,
  useUnmuteItemAuthorMutation,
  useAnswerModerationQuestionMutation,
  useRejectModerationQuestionMutation,
} = injectedRtkApi;
