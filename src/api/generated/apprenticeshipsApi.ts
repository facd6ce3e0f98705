import { baseApi as api } from '../baseApi';
export const addTagTypes = ['apprenticeships'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listApprenticeships: build.query<
        ListApprenticeshipsApiResponse,
        ListApprenticeshipsApiArg
      >({
        query: queryArg => ({
          url: `/apprenticeships`,
          params: {
            query: queryArg.query,
            careerId: queryArg.careerId,
            limit: queryArg.limit,
            offset: queryArg.offset,
          },
        }),
        providesTags: ['apprenticeships'],
      }),
      getApprenticeship: build.query<
        GetApprenticeshipApiResponse,
        GetApprenticeshipApiArg
      >({
        query: queryArg => ({
          url: `/apprenticeships/${encodeURIComponent(String(queryArg.reference))}`,
        }),
        providesTags: ['apprenticeships'],
      }),
      exploreApprenticeship: build.mutation<
        ExploreApprenticeshipApiResponse,
        ExploreApprenticeshipApiArg
      >({
        query: queryArg => ({
          url: `/apprenticeships/${encodeURIComponent(String(queryArg.reference))}/exploration`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['apprenticeships'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as apprenticeshipsApi };
export type ListApprenticeshipsApiResponse =
  /** status 200 Successful Response */ PageApprenticeshipSummary;
export type ListApprenticeshipsApiArg = {
  query?: string;
  careerId?: string;
  limit?: number;
  offset?: number;
};
export type GetApprenticeshipApiResponse =
  /** status 200 Successful Response */ ApprenticeshipDetails;
export type GetApprenticeshipApiArg = {
  reference: string;
};
export type ExploreApprenticeshipApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type ExploreApprenticeshipApiArg = {
  reference: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type ApprenticeshipSummary = {
  reference: string;
  title: string;
  sectorId: string;
  art: string;
  level: number;
  durationMonths: number;
  includesDegree: boolean;
};
export type PageApprenticeshipSummary = {
  items: ApprenticeshipSummary[];
  totalCount: number;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type ApprenticeshipSource = {
  name: string;
  checkedOn: string;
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
export type ApprenticeshipDetails = {
  reference: string;
  title: string;
  sectorId: string;
  art: string;
  level: number;
  durationMonths: number;
  includesDegree: boolean;
  summary: string;
  url: string;
  source: ApprenticeshipSource;
  careers: CareerSummary[];
  isExplored: boolean;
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
export const { useExploreApprenticeshipMutation } = injectedRtkApi;
