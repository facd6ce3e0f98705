import { baseApi as api } from '../baseApi';
export const addTagTypes = ['statement'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getStatement: build.query<GetStatementApiResponse, GetStatementApiArg>({
        query: () => ({ url: `/statement` }),
        providesTags: ['statement'],
      }),
      saveStatement: build.mutation<
        SaveStatementApiResponse,
        SaveStatementApiArg
      >({
        query: queryArg => ({
          url: `/statement`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['statement'],
      }),
      getStatementStudio: build.query<
        GetStatementStudioApiResponse,
        GetStatementStudioApiArg
      >({
        query: () => ({ url: `/statement/studio` }),
        providesTags: ['statement'],
      }),
      tickRubricItem: build.mutation<
        TickRubricItemApiResponse,
        TickRubricItemApiArg
      >({
        query: queryArg => ({
          url: `/statement/rubric/${encodeURIComponent(String(queryArg.itemId))}`,
          method: 'PUT',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['statement'],
      }),
      untickRubricItem: build.mutation<
        UntickRubricItemApiResponse,
        UntickRubricItemApiArg
      >({
        query: queryArg => ({
          url: `/statement/rubric/${encodeURIComponent(String(queryArg.itemId))}`,
          method: 'DELETE',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['statement'],
      }),
      completeChallengeItem: build.mutation<
        CompleteChallengeItemApiResponse,
        CompleteChallengeItemApiArg
      >({
        query: queryArg => ({
          url: `/statement/challenge/${encodeURIComponent(String(queryArg.itemId))}`,
          method: 'PUT',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['statement'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as statementApi };
export type GetStatementApiResponse =
  /** status 200 Successful Response */ DocumentStatementAnswers;
export type GetStatementApiArg = void;
export type SaveStatementApiResponse =
  /** status 200 Successful Response */ SavedStatement;
export type SaveStatementApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: DocumentSaveStatementAnswers;
};
export type GetStatementStudioApiResponse =
  /** status 200 Successful Response */ StatementStudio;
export type GetStatementStudioApiArg = void;
export type TickRubricItemApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type TickRubricItemApiArg = {
  itemId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type UntickRubricItemApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type UntickRubricItemApiArg = {
  itemId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type CompleteChallengeItemApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type CompleteChallengeItemApiArg = {
  itemId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type StatementAnswers = {
  motivation: string;
  studies: string;
  experience: string;
};
export type DocumentStatementAnswers = {
  content: StatementAnswers;
  revision: number;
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
export type SavedStatement = {
  reward: Reward | null;
  content: StatementAnswers;
  revision: number;
};
export type DocumentSaveStatementAnswers = {
  content: StatementAnswers;
  baseRevision: number;
};
export type StatementQuestion = {
  id: 'motivation' | 'studies' | 'experience';
  shortTitle: string;
  title: string;
  art: string;
  purpose: string;
  prompts: string[];
  steps: string[];
  pitfalls: string[];
};
export type StatementRubricItem = {
  id: string;
  questionId: ('motivation' | 'studies' | 'experience') | null;
  skill: Skill;
  title: string;
  hint: string;
};
export type ExamplePassage = {
  text: string;
  note: string;
};
export type ExampleAnswers = {
  motivation: ExamplePassage[];
  studies: ExamplePassage[];
  experience: ExamplePassage[];
};
export type StatementExample = {
  id: string;
  subject: string;
  art: string;
  background: string;
  answers: ExampleAnswers;
};
export type StatementLimits = {
  maxCharacters: number;
  minAnswerCharacters: number;
  minRubricCharacters: number;
};
export type StatementChallenge = {
  itemIds: string[];
  doneItemIds: string[];
  endsAt: string;
};
export type StatementStudio = {
  questions: StatementQuestion[];
  rubric: StatementRubricItem[];
  examples: StatementExample[];
  limits: StatementLimits;
  tickedItemIds: string[];
  challenge: StatementChallenge;
};
export type WriteResponse = {
  reward: Reward | null;
};
export const {
  useSaveStatementMutation,
  useTickRubricItemMutation,
  useUntickRubricItemMutation,
  useCompleteChallengeItemMutation,
} = injectedRtkApi;
