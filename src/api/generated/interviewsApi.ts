import { baseApi as api } from '../baseApi';
export const addTagTypes = ['interviews'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listInterviewFormats: build.query<
        ListInterviewFormatsApiResponse,
        ListInterviewFormatsApiArg
      >({
        query: () => ({ url: `/interview-formats` }),
        providesTags: ['interviews'],
      }),
      listInterviewAttempts: build.query<
        ListInterviewAttemptsApiResponse,
        ListInterviewAttemptsApiArg
      >({
        query: queryArg => ({
          url: `/interview-attempts`,
          params: {
            limit: queryArg.limit,
            offset: queryArg.offset,
          },
        }),
        providesTags: ['interviews'],
      }),
      submitInterviewAnswer: build.mutation<
        SubmitInterviewAnswerApiResponse,
        SubmitInterviewAnswerApiArg
      >({
        query: queryArg => ({
          url: `/interview-attempts`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['interviews'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as interviewsApi };
export type ListInterviewFormatsApiResponse =
  /** status 200 Successful Response */ InterviewFormatList;
export type ListInterviewFormatsApiArg = void;
export type ListInterviewAttemptsApiResponse =
  /** status 200 Successful Response */ InterviewHistory;
export type ListInterviewAttemptsApiArg = {
  limit?: number;
  offset?: number;
};
export type SubmitInterviewAnswerApiResponse =
  /** status 200 Successful Response */ InterviewAnswerResult;
export type SubmitInterviewAnswerApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: InterviewAnswer;
};
export type InterviewFormatId =
  'competency' | 'strengths' | 'video' | 'group' | 'technical';
export type Interviewer = {
  name: string;
  art: string;
  role: string;
};
export type InterviewPerson = {
  name: string;
  art: string;
};
export type InterviewSector = {
  id: string;
  name: string;
  art: string;
};
export type Skill =
  | 'leadership'
  | 'resilience'
  | 'empathy'
  | 'communication'
  | 'creativity'
  | 'teamwork'
  | 'problem_solving';
export type KeyPoint = {
  label: string;
  terms: string[];
};
export type InterviewPrompt = {
  id: string;
  text: string;
  hint: string;
  skill: Skill;
  modelAnswer: string;
  topicTerms: string[];
  remarks: string[];
  sectorId: string | null;
  keyPoints: KeyPoint[];
};
export type InterviewFormat = {
  id: InterviewFormatId;
  name: string;
  summary: string;
  tip: string;
  art: string;
  interviewer: Interviewer;
  preparationSeconds: number;
  answerSeconds: number;
  candidates: InterviewPerson[];
  sectors: InterviewSector[];
  prompts: InterviewPrompt[];
};
export type InterviewFormatList = {
  items: InterviewFormat[];
  totalCount: number;
  maxAnswerLength: number;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type AnswerVerdict = 'strong' | 'developing' | 'weak' | 'unrated';
export type Rating = 'met' | 'partial' | 'missing';
export type Finding = {
  label: string;
  rating: Rating;
  quote: string | null;
  advice: string;
};
export type AnswerFeedback = {
  verdict: AnswerVerdict;
  score: number;
  summary: string;
  findings: Finding[];
};
export type InterviewAttemptDetail = {
  id: string;
  formatId: InterviewFormatId;
  promptId: string;
  text: string;
  selfRating: number;
  feedback: AnswerFeedback;
  isSupportOffered: boolean;
  answeredAt: string;
};
export type PractisedPrompt = {
  formatId: InterviewFormatId;
  promptId: string;
  bestScore: number;
};
export type InterviewHistory = {
  items: InterviewAttemptDetail[];
  totalCount: number;
  practisedPrompts: PractisedPrompt[];
};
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
export type InterviewAnswerResult = {
  reward: Reward | null;
  attempt: InterviewAttemptDetail;
};
export type InterviewAnswer = {
  id: string;
  formatId: InterviewFormatId;
  promptId: string;
  text: string;
  selfRating: number;
};
export const { useSubmitInterviewAnswerMutation } = injectedRtkApi;
