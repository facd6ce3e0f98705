import { baseApi as api } from '../baseApi';
export const addTagTypes = ['careers'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listSectors: build.query<ListSectorsApiResponse, ListSectorsApiArg>({
        query: () => ({ url: `/sectors` }),
        providesTags: ['careers'],
      }),
      listCareers: build.query<ListCareersApiResponse, ListCareersApiArg>({
        query: queryArg => ({
          url: `/careers`,
          params: {
            query: queryArg.query,
            sector: queryArg.sector,
            limit: queryArg.limit,
            offset: queryArg.offset,
          },
        }),
        providesTags: ['careers'],
      }),
      getCareer: build.query<GetCareerApiResponse, GetCareerApiArg>({
        query: queryArg => ({
          url: `/careers/${encodeURIComponent(String(queryArg.careerId))}`,
        }),
        providesTags: ['careers'],
      }),
      exploreCareer: build.mutation<
        ExploreCareerApiResponse,
        ExploreCareerApiArg
      >({
        query: queryArg => ({
          url: `/careers/${encodeURIComponent(String(queryArg.careerId))}/exploration`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['careers'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as careersApi };
export type ListSectorsApiResponse =
  /** status 200 Successful Response */ PageSectorSummary;
export type ListSectorsApiArg = void;
export type ListCareersApiResponse =
  /** status 200 Successful Response */ PageCareerSummary;
export type ListCareersApiArg = {
  query?: string;
  sector?: string;
  limit?: number;
  offset?: number;
};
export type GetCareerApiResponse =
  /** status 200 Successful Response */ CareerProfile;
export type GetCareerApiArg = {
  careerId: string;
};
export type ExploreCareerApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type ExploreCareerApiArg = {
  careerId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type SectorSummary = {
  id: string;
  name: string;
  art: string;
};
export type PageSectorSummary = {
  items: SectorSummary[];
  totalCount: number;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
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
export type PageCareerSummary = {
  items: CareerSummary[];
  totalCount: number;
};
export type WorkingHours = {
  pattern: string;
  low: number | null;
  high: number | null;
  source: string | null;
  year: number | null;
};
export type DayEntry = {
  time: string;
  text: string;
};
export type Skill =
  | 'leadership'
  | 'resilience'
  | 'empathy'
  | 'communication'
  | 'creativity'
  | 'teamwork'
  | 'problem_solving';
export type EntryRoute = {
  kind: 'university' | 'apprenticeship' | 'college' | 'work' | 'training';
  detail: string;
};
export type CareerProfile = {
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
  sectorName: string;
  summary: string;
  hours: WorkingHours;
  day: DayEntry[];
  skills: Skill[];
  schoolSubjects: string[];
  routes: EntryRoute[];
  similarCareers: CareerSummary[];
  ukMedianPay: MedianPay;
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
export type WriteResponse = {
  reward: Reward | null;
};
export const { useExploreCareerMutation } = injectedRtkApi;
