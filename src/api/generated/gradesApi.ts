import { baseApi as api } from '../baseApi';
export const addTagTypes = ['grades'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listQualifications: build.query<
        ListQualificationsApiResponse,
        ListQualificationsApiArg
      >({
        query: () => ({ url: `/qualifications` }),
        providesTags: ['grades'],
      }),
      getGrades: build.query<GetGradesApiResponse, GetGradesApiArg>({
        query: () => ({ url: `/grades` }),
        providesTags: ['grades'],
      }),
      saveGrades: build.mutation<SaveGradesApiResponse, SaveGradesApiArg>({
        query: queryArg => ({
          url: `/grades`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['grades'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as gradesApi };
export type ListQualificationsApiResponse =
  /** status 200 Successful Response */ QualificationCatalogue;
export type ListQualificationsApiArg = void;
export type GetGradesApiResponse =
  /** status 200 Successful Response */ GradeSheet;
export type GetGradesApiArg = void;
export type SaveGradesApiResponse =
  /** status 200 Successful Response */ SavedGradeSheet;
export type SaveGradesApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: GradesRequest;
};
export type GradePoints = {
  grade: string;
  points: number;
};
export type Qualification = {
  id: string;
  name: string;
  replaces: string[];
  grades: GradePoints[];
};
export type QualificationCatalogue = {
  source: string;
  items: Qualification[];
  subjects: string[];
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type ScoredGrade = {
  subject: string;
  qualificationId: string | null;
  qualificationName: string | null;
  grade: string | null;
  points: number | null;
  isReplaced: boolean;
};
export type GradeSheet = {
  grades: ScoredGrade[];
  tariffPoints: number | null;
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
export type SavedGradeSheet = {
  reward: Reward | null;
  grades: ScoredGrade[];
  tariffPoints: number | null;
  maxCount: number;
};
export type GradeEntry = {
  subject: string;
  qualificationId?: string | null;
  grade?: string | null;
};
export type GradesRequest = {
  grades: GradeEntry[];
};
export const { useSaveGradesMutation } = injectedRtkApi;
