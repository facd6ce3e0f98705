import { baseApi as api } from '../baseApi';
export const addTagTypes = ['life-design'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getLifeDesignQuestions: build.query<
        GetLifeDesignQuestionsApiResponse,
        GetLifeDesignQuestionsApiArg
      >({
        query: () => ({ url: `/life-design/questions` }),
        providesTags: ['life-design'],
      }),
      listLetters: build.query<ListLettersApiResponse, ListLettersApiArg>({
        query: () => ({ url: `/letters` }),
        providesTags: ['life-design'],
      }),
      createLetter: build.mutation<CreateLetterApiResponse, CreateLetterApiArg>(
        {
          query: queryArg => ({
            url: `/letters/${encodeURIComponent(String(queryArg.letterId))}`,
            method: 'PUT',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
              'Occurred-At': queryArg['Occurred-At'],
              'Sent-At': queryArg['Sent-At'],
            },
          }),
          invalidatesTags: ['life-design'],
        },
      ),
      deleteLetter: build.mutation<DeleteLetterApiResponse, DeleteLetterApiArg>(
        {
          query: queryArg => ({
            url: `/letters/${encodeURIComponent(String(queryArg.letterId))}`,
            method: 'DELETE',
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
              'Occurred-At': queryArg['Occurred-At'],
              'Sent-At': queryArg['Sent-At'],
            },
          }),
          invalidatesTags: ['life-design'],
        },
      ),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as lifeDesignApi };
export type GetLifeDesignQuestionsApiResponse =
  /** status 200 Successful Response */ LifeDesignQuestions;
export type GetLifeDesignQuestionsApiArg = void;
export type ListLettersApiResponse =
  /** status 200 Successful Response */ LetterList;
export type ListLettersApiArg = void;
export type CreateLetterApiResponse =
  /** status 200 Successful Response */ LetterResponse;
export type CreateLetterApiArg = {
  letterId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: LetterRequest;
};
export type DeleteLetterApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type DeleteLetterApiArg = {
  letterId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type LifeDesignOption = {
  id: string;
  label: string;
  art: string;
};
export type LifeDesignQuestion = {
  id: string;
  chapter: string;
  prompt: string;
  options: LifeDesignOption[];
  maxChoiceCount: number;
  textPlaceholder: string | null;
};
export type LifeDesignQuestions = {
  questions: LifeDesignQuestion[];
  maxAnswerLength: number;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type SavedLetter = {
  id: string;
  text: string;
  createdAt: string;
};
export type LetterList = {
  items: SavedLetter[];
  totalCount: number;
  maxCount: number;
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
export type LetterResponse = {
  reward: Reward | null;
  letter: SavedLetter;
};
export type LifeDesignAnswer = {
  optionIds?: string[];
  text?: string;
};
export type LetterRequest = {
  answers: {
    [key: string]: LifeDesignAnswer;
  };
};
export type WriteResponse = {
  reward: Reward | null;
};
export const { useCreateLetterMutation, useDeleteLetterMutation } =
  injectedRtkApi;
