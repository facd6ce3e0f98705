import { baseApi as api } from '../baseApi';
export const addTagTypes = ['pins'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listPins: build.query<ListPinsApiResponse, ListPinsApiArg>({
        query: () => ({ url: `/pins` }),
        providesTags: ['pins'],
      }),
      savePin: build.mutation<SavePinApiResponse, SavePinApiArg>({
        query: queryArg => ({
          url: `/pins/${encodeURIComponent(String(queryArg.pinId))}`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['pins'],
      }),
      deletePin: build.mutation<DeletePinApiResponse, DeletePinApiArg>({
        query: queryArg => ({
          url: `/pins/${encodeURIComponent(String(queryArg.pinId))}`,
          method: 'DELETE',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['pins'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as pinsApi };
export type ListPinsApiResponse =
  /** status 200 Successful Response */ PinBoard;
export type ListPinsApiArg = void;
export type SavePinApiResponse = /** status 200 Successful Response */ SavedPin;
export type SavePinApiArg = {
  pinId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: PinRequest;
};
export type DeletePinApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type DeletePinApiArg = {
  pinId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type PinKind = 'career' | 'course' | 'note';
export type PinSummary = {
  id: string;
  kind: PinKind;
  refId: string | null;
  title: string;
  subtitle: string;
  art: string;
  createdAt: string;
};
export type PinBoard = {
  items: PinSummary[];
  totalCount: number;
  maxCount: number;
  maxNoteLength: number;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type Skill =
  | 'leadership'
  | 'resilience'
  | 'empathy'
  | 'communication'
  | 'creativity'
  | 'teamwork'
  | 'problem_solving';
export type SkillGain = {
  skill: Skill;
  xp: number;
};
export type Unlock = {
  kind: 'decoration' | 'avatar_option';
  name: string;
  art: string;
};
export type BadgeSummary = {
  id: string;
  name: string;
  description: string;
  art: string;
  unlocks: Unlock[];
};
export type PlayerStats = {
  xp: number;
  level: number;
  levelStartXp: number;
  nextLevelXp: number;
  coins: number;
  streakDays: number;
};
export type Reward = {
  xp: number;
  coins: number;
  skillXp: SkillGain[];
  levelReached: number | null;
  badges: BadgeSummary[];
  stats: PlayerStats;
};
export type SavedPin = {
  reward: Reward | null;
  pin: PinSummary;
};
export type PinRequest = {
  kind: PinKind;
  refId?: string | null;
  text?: string | null;
};
export type WriteResponse = {
  reward: Reward | null;
};
export const { useSavePinMutation, useDeletePinMutation } = injectedRtkApi;
