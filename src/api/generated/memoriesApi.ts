import { baseApi as api } from '../baseApi';
export const addTagTypes = ['memories'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listMemories: build.query<ListMemoriesApiResponse, ListMemoriesApiArg>({
        query: () => ({ url: `/guide/memories` }),
        providesTags: ['memories'],
      }),
      addGoal: build.mutation<AddGoalApiResponse, AddGoalApiArg>({
        query: queryArg => ({
          url: `/guide/memories`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['memories'],
      }),
      deleteMemory: build.mutation<DeleteMemoryApiResponse, DeleteMemoryApiArg>(
        {
          query: queryArg => ({
            url: `/guide/memories/${encodeURIComponent(String(queryArg.memoryId))}`,
            method: 'DELETE',
          }),
          invalidatesTags: ['memories'],
        },
      ),
      saveMemorySettings: build.mutation<
        SaveMemorySettingsApiResponse,
        SaveMemorySettingsApiArg
      >({
        query: queryArg => ({
          url: `/guide/memory-settings`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['memories'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as memoriesApi };
export type ListMemoriesApiResponse =
  /** status 200 Successful Response */ MemoryPanel;
export type ListMemoriesApiArg = void;
export type AddGoalApiResponse =
  /** status 200 Successful Response */ MemoryItem;
export type AddGoalApiArg = {
  body: GoalRequest;
};
export type DeleteMemoryApiResponse = unknown;
export type DeleteMemoryApiArg = {
  memoryId: string;
};
export type SaveMemorySettingsApiResponse = unknown;
export type SaveMemorySettingsApiArg = {
  body: MemorySettings;
};
export type MemoryKind = 'goal' | 'activity';
export type MemoryItem = {
  id: string;
  kind: MemoryKind;
  text: string;
  createdAt: string;
};
export type MemoryPanel = {
  items: MemoryItem[];
  totalCount: number;
  isEnabled: boolean;
  maxTextLength: number;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type GoalRequest = {
  text: string;
};
export type MemorySettings = {
  isEnabled: boolean;
};
export const {
  useAddGoalMutation,
  useDeleteMemoryMutation,
  useSaveMemorySettingsMutation,
} = injectedRtkApi;
