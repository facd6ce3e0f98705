import { baseApi as api } from '../baseApi';
export const addTagTypes = ['activity-progress'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listActivityStates: build.query<
        ListActivityStatesApiResponse,
        ListActivityStatesApiArg
      >({
        query: () => ({ url: `/activity-states` }),
        providesTags: ['activity-progress'],
      }),
      saveActivityAnswers: build.mutation<
        SaveActivityAnswersApiResponse,
        SaveActivityAnswersApiArg
      >({
        query: queryArg => ({
          url: `/activities/${encodeURIComponent(String(queryArg.activityId))}/answers`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['activity-progress'],
      }),
      completeActivity: build.mutation<
        CompleteActivityApiResponse,
        CompleteActivityApiArg
      >({
        query: queryArg => ({
          url: `/activities/${encodeURIComponent(String(queryArg.activityId))}/completion`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['activity-progress'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as activityProgressApi };
export type ListActivityStatesApiResponse =
  /** status 200 Successful Response */ PageActivityState;
export type ListActivityStatesApiArg = void;
export type SaveActivityAnswersApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type SaveActivityAnswersApiArg = {
  activityId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: ActivityAnswers;
};
export type CompleteActivityApiResponse =
  /** status 200 Successful Response */ ActivityCompletion;
export type CompleteActivityApiArg = {
  activityId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: ActivityAnswers;
};
export type StepAnswer = {
  selection: number[];
  text: string;
};
export type ActivityState = {
  activityId: string;
  answers: StepAnswer[];
  bestScore: number | null;
  completedAt: string | null;
  nextOpensAt: string | null;
};
export type PageActivityState = {
  items: ActivityState[];
  totalCount: number;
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
export type WriteResponse = {
  reward: Reward | null;
};
export type ActivityAnswers = {
  answers: StepAnswer[];
};
export type ActivityCompletion = {
  reward: Reward | null;
  score: number;
  state: ActivityState;
};
export const { useSaveActivityAnswersMutation, useCompleteActivityMutation } =
  injectedRtkApi;
