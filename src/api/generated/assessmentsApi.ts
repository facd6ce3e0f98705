import { baseApi as api } from '../baseApi';
export const addTagTypes = ['assessments'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listAssessmentScenarios: build.query<
        ListAssessmentScenariosApiResponse,
        ListAssessmentScenariosApiArg
      >({
        query: () => ({ url: `/assessment-scenarios` }),
        providesTags: ['assessments'],
      }),
      listAssessmentAttempts: build.query<
        ListAssessmentAttemptsApiResponse,
        ListAssessmentAttemptsApiArg
      >({
        query: queryArg => ({
          url: `/assessment-attempts`,
          params: {
            limit: queryArg.limit,
            offset: queryArg.offset,
          },
        }),
        providesTags: ['assessments'],
      }),
      submitAssessment: build.mutation<
        SubmitAssessmentApiResponse,
        SubmitAssessmentApiArg
      >({
        query: queryArg => ({
          url: `/assessment-attempts`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['assessments'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as assessmentsApi };
export type ListAssessmentScenariosApiResponse =
  /** status 200 Successful Response */ ScenarioList;
export type ListAssessmentScenariosApiArg = void;
export type ListAssessmentAttemptsApiResponse =
  /** status 200 Successful Response */ PageAssessmentAttemptDetail;
export type ListAssessmentAttemptsApiArg = {
  limit?: number;
  offset?: number;
};
export type SubmitAssessmentApiResponse =
  /** status 200 Successful Response */ AssessmentResult;
export type SubmitAssessmentApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: AssessmentSubmission;
};
export type ExerciseKind = 'in_tray' | 'group' | 'presentation';
export type InterviewPerson = {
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
export type ScenarioOption = {
  id: string;
  text: string;
  points: number;
  feedback: string;
  reaction: string | null;
};
export type MessageUrgency = 'now' | 'today' | 'later';
export type ScenarioStep = {
  id: string;
  speaker: InterviewPerson;
  title: string;
  text: string;
  skill: Skill;
  options: ScenarioOption[];
  urgency: MessageUrgency | null;
  urgencyReason: string;
};
export type SurveyBar = {
  label: string;
  value: number;
};
export type SurveyChart = {
  title: string;
  bars: SurveyBar[];
};
export type AssessmentScenario = {
  id: string;
  exercise: ExerciseKind;
  title: string;
  art: string;
  brief: string;
  durationSeconds: number;
  steps: ScenarioStep[];
  chart: SurveyChart | null;
  question: string;
  modelAnswer: string;
};
export type ScenarioList = {
  items: AssessmentScenario[];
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
export type SkillScore = {
  skill: Skill;
  score: number;
};
export type Rating = 'met' | 'partial' | 'missing';
export type Finding = {
  label: string;
  rating: Rating;
  quote: string | null;
  advice: string;
};
export type ExerciseReport = {
  scenarioId: string;
  exercise: ExerciseKind;
  title: string;
  score: number;
  findings: Finding[];
  reply: string;
  modelAnswer: string;
};
export type AssessmentReport = {
  score: number;
  isFullRun: boolean;
  skills: SkillScore[];
  exercises: ExerciseReport[];
  isSupportOffered: boolean;
};
export type AssessmentAttemptDetail = {
  id: string;
  report: AssessmentReport;
  completedAt: string;
};
export type PageAssessmentAttemptDetail = {
  items: AssessmentAttemptDetail[];
  totalCount: number;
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
export type AssessmentResult = {
  reward: Reward | null;
  attempt: AssessmentAttemptDetail;
};
export type StepChoice = {
  stepId: string;
  optionId: string;
  urgency: MessageUrgency | null;
};
export type ExerciseSubmission = {
  scenarioId: string;
  choices: StepChoice[];
  reply: string;
};
export type AssessmentSubmission = {
  id: string;
  exercises: ExerciseSubmission[];
};
export const { useSubmitAssessmentMutation } = injectedRtkApi;
