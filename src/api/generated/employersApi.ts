import { baseApi as api } from '../baseApi';
export const addTagTypes = ['employers'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listBooths: build.query<ListBoothsApiResponse, ListBoothsApiArg>({
        query: () => ({ url: `/employers` }),
        providesTags: ['employers'],
      }),
      visitBooth: build.mutation<VisitBoothApiResponse, VisitBoothApiArg>({
        query: queryArg => ({
          url: `/employers/${encodeURIComponent(String(queryArg.employerId))}/visit`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['employers'],
      }),
      listBoothQuestions: build.query<
        ListBoothQuestionsApiResponse,
        ListBoothQuestionsApiArg
      >({
        query: queryArg => ({
          url: `/employers/${encodeURIComponent(String(queryArg.employerId))}/questions`,
        }),
        providesTags: ['employers'],
      }),
      askBoothQuestion: build.mutation<
        AskBoothQuestionApiResponse,
        AskBoothQuestionApiArg
      >({
        query: queryArg => ({
          url: `/employers/${encodeURIComponent(String(queryArg.employerId))}/questions`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['employers'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as employersApi };
export type ListBoothsApiResponse =
  /** status 200 Successful Response */ PageBooth;
export type ListBoothsApiArg = void;
export type VisitBoothApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type VisitBoothApiArg = {
  employerId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type ListBoothQuestionsApiResponse =
  /** status 200 Successful Response */ BoothQuestionList;
export type ListBoothQuestionsApiArg = {
  employerId: string;
};
export type AskBoothQuestionApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type AskBoothQuestionApiArg = {
  employerId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: BoothQuestionInput;
};
export type Booth = {
  id: string;
  name: string;
  monogram: string;
  art: string;
  sectorId: string;
  sectorName: string;
  sectorArt: string;
  website: string;
  description: string;
  opportunities: (
    | 'work_experience'
    | 'volunteering'
    | 'entry_role'
    | 'apprenticeship'
    | 'internship'
    | 'graduate'
  )[];
  isVisited: boolean;
};
export type PageBooth = {
  items: Booth[];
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
export type QuestionState = 'pending' | 'answered' | 'rejected';
export type BoothAnswer = {
  text: string;
  moderatorName: string | null;
  isFromSchool: boolean;
  answeredAt: string;
};
export type BoothQuestion = {
  id: string;
  text: string;
  state: QuestionState;
  isOwn: boolean;
  offersHelp: boolean;
  answer: BoothAnswer | null;
};
export type BoothQuestionList = {
  items: BoothQuestion[];
  totalCount: number;
  remainingCount: number;
  maxLength: number;
};
export type BoothQuestionInput = {
  id: string;
  text: string;
};
export const { useVisitBoothMutation, useAskBoothQuestionMutation } =
  injectedRtkApi;
