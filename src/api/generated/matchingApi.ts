import { baseApi as api } from '../baseApi';
export const addTagTypes = ['matching'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getInterestQuiz: build.query<
        GetInterestQuizApiResponse,
        GetInterestQuizApiArg
      >({
        query: () => ({ url: `/interest-quiz` }),
        providesTags: ['matching'],
      }),
      saveInterestAnswers: build.mutation<
        SaveInterestAnswersApiResponse,
        SaveInterestAnswersApiArg
      >({
        query: queryArg => ({
          url: `/interest-quiz/answers`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['matching'],
      }),
      getCareerMatches: build.query<
        GetCareerMatchesApiResponse,
        GetCareerMatchesApiArg
      >({
        query: () => ({ url: `/career-matches` }),
        providesTags: ['matching'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as matchingApi };
export type GetInterestQuizApiResponse =
  /** status 200 Successful Response */ InterestQuiz;
export type GetInterestQuizApiArg = void;
export type SaveInterestAnswersApiResponse =
  /** status 200 Successful Response */ SavedInterestQuiz;
export type SaveInterestAnswersApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: InterestQuizRequest;
};
export type GetCareerMatchesApiResponse =
  /** status 200 Successful Response */ CareerMatches;
export type GetCareerMatchesApiArg = void;
export type Interest =
  | 'realistic'
  | 'investigative'
  | 'artistic'
  | 'social'
  | 'enterprising'
  | 'conventional';
export type InterestCard = {
  id: string;
  interest: Interest;
  art: string;
  text: string;
};
export type InterestQuiz = {
  cards: InterestCard[];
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
export type InterestResult = {
  interest: Interest;
  score: number;
};
export type TopInterest = {
  interest: Interest;
  likedCardTexts: string[];
};
export type MedianPay = {
  measure: 'median';
  median: number;
  source: string;
  year: number;
  occupationGroup: string | null;
};
export type PayRange = {
  measure: 'starter_to_experienced' | 'middle_half';
  low: number;
  high: number;
  source: string;
  year: number;
  occupationGroup: string | null;
};
export type VariablePay = {
  measure: 'varies';
};
export type CareerSummary = {
  id: string;
  title: string;
  alternativeTitles: string[];
  sectorId: string;
  art: string;
  pay:
    | ({
        measure: 'median';
      } & MedianPay)
    | ({
        measure: 'middle_half';
      } & PayRange)
    | ({
        measure: 'starter_to_experienced';
      } & PayRange)
    | ({
        measure: 'varies';
      } & VariablePay);
  isExplored: boolean;
};
export type MatchStrength = 'great' | 'good' | 'possible';
export type CareerMatch = {
  career: CareerSummary;
  careerSummary: string;
  strength: MatchStrength;
  sharedInterests: Interest[];
};
export type MatchResult = {
  completedAt: string;
  scores: InterestResult[];
  topInterests: TopInterest[];
  matches: CareerMatch[];
  surprises: CareerMatch[];
  interestByCareerId: {
    [key: string]: Interest;
  };
};
export type SavedInterestQuiz = {
  reward: Reward | null;
  result: MatchResult | null;
};
export type CardAnswer = 'no' | 'maybe' | 'yes';
export type InterestQuizRequest = {
  answers: {
    [key: string]: CardAnswer;
  };
};
export type CareerMatches = {
  result: MatchResult | null;
};
export const { useSaveInterestAnswersMutation } = injectedRtkApi;
