import { baseApi as api } from '../baseApi';
export const addTagTypes = ['apprenticeship-tracker'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listApprenticeshipApplications: build.query<
        ListApprenticeshipApplicationsApiResponse,
        ListApprenticeshipApplicationsApiArg
      >({
        query: () => ({ url: `/apprenticeship-applications` }),
        providesTags: ['apprenticeship-tracker'],
      }),
      saveApprenticeshipApplication: build.mutation<
        SaveApprenticeshipApplicationApiResponse,
        SaveApprenticeshipApplicationApiArg
      >({
        query: queryArg => ({
          url: `/apprenticeship-applications/${encodeURIComponent(String(queryArg.applicationId))}`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['apprenticeship-tracker'],
      }),
      deleteApprenticeshipApplication: build.mutation<
        DeleteApprenticeshipApplicationApiResponse,
        DeleteApprenticeshipApplicationApiArg
      >({
        query: queryArg => ({
          url: `/apprenticeship-applications/${encodeURIComponent(String(queryArg.applicationId))}`,
          method: 'DELETE',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['apprenticeship-tracker'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as apprenticeshipTrackerApi };
export type ListApprenticeshipApplicationsApiResponse =
  /** status 200 Successful Response */ TrackedApplicationList;
export type ListApprenticeshipApplicationsApiArg = void;
export type SaveApprenticeshipApplicationApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type SaveApprenticeshipApplicationApiArg = {
  applicationId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: ApprenticeshipApplicationRequest;
};
export type DeleteApprenticeshipApplicationApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type DeleteApprenticeshipApplicationApiArg = {
  applicationId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type ApprenticeshipStage =
  'interested' | 'applied' | 'interview' | 'offer' | 'accepted' | 'closed';
export type TrackedApplication = {
  id: string;
  reference: string | null;
  title: string;
  employer: string;
  stage: ApprenticeshipStage;
  closingDate: string | null;
  notes: string;
};
export type TrackedApplicationList = {
  items: TrackedApplication[];
  totalCount: number;
  maxNameLength: number;
  maxNotesLength: number;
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
export type ApprenticeshipApplicationRequest = {
  reference: string | null;
  title: string;
  employer: string;
  stage: ApprenticeshipStage;
  closingDate: string | null;
  notes: string;
};
export const {
  useSaveApprenticeshipApplicationMutation,
  useDeleteApprenticeshipApplicationMutation,
} = injectedRtkApi;
