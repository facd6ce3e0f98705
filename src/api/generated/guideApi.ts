import { baseApi as api } from '../baseApi';
export const addTagTypes = ['guide'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getGuideConversation: build.query<
        GetGuideConversationApiResponse,
        GetGuideConversationApiArg
      >({
        query: () => ({ url: `/guide/messages` }),
        providesTags: ['guide'],
      }),
      sendGuideMessage: build.mutation<
        SendGuideMessageApiResponse,
        SendGuideMessageApiArg
      >({
        query: queryArg => ({
          url: `/guide/messages`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['guide'],
      }),
      clearGuideConversation: build.mutation<
        ClearGuideConversationApiResponse,
        ClearGuideConversationApiArg
      >({
        query: () => ({ url: `/guide/messages`, method: 'DELETE' }),
        invalidatesTags: ['guide'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as guideApi };
export type GetGuideConversationApiResponse =
  /** status 200 Successful Response */ GuideConversation;
export type GetGuideConversationApiArg = void;
export type SendGuideMessageApiResponse =
  /** status 200 Successful Response */ GuideExchange;
export type SendGuideMessageApiArg = {
  body: GuideMessageRequest;
};
export type ClearGuideConversationApiResponse = unknown;
export type ClearGuideConversationApiArg = void;
export type GuideCard = {
  screen: string;
  id: string | null;
  title: string;
  subtitle: string;
  art: string;
};
export type ReplyExtras = {
  cards: GuideCard[];
  followUps: string[];
  hasHelpLines: boolean;
  hasSavedGoal: boolean;
};
export type GuideMessageItem = {
  id: number;
  role: 'user' | 'guide';
  text: string;
  extras: ReplyExtras;
  createdAt: string;
};
export type GuideConversation = {
  items: GuideMessageItem[];
  totalCount: number;
  remainingCount: number;
  usesModel: boolean;
  starterQuestions: string[];
  maxMessageLength: number;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type GuideExchange = {
  message: GuideMessageItem;
  reply: GuideMessageItem;
  remainingCount: number;
};
export type GuideMessageRequest = {
  text: string;
};
export const {
  useSendGuideMessageMutation,
  useClearGuideConversationMutation,
} = injectedRtkApi;
