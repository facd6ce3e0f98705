import { baseApi as api } from '../baseApi';
export const addTagTypes = ['courses'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      searchCourses: build.query<SearchCoursesApiResponse, SearchCoursesApiArg>(
        {
          query: queryArg => ({
            url: `/courses`,
            params: {
              query: queryArg.query,
              subjectCode: queryArg.subjectCode,
              careerId: queryArg.careerId,
              regionCode: queryArg.regionCode,
              providerUkprn: queryArg.providerUkprn,
              minTariff: queryArg.minTariff,
              maxTariff: queryArg.maxTariff,
              studyMode: queryArg.studyMode,
              hasPlacementYear: queryArg.hasPlacementYear,
              sort: queryArg.sort,
              limit: queryArg.limit,
              offset: queryArg.offset,
            },
          }),
          providesTags: ['courses'],
        },
      ),
      listCourseSubjects: build.query<
        ListCourseSubjectsApiResponse,
        ListCourseSubjectsApiArg
      >({
        query: () => ({ url: `/course-subjects` }),
        providesTags: ['courses'],
      }),
      getStrongestFits: build.query<
        GetStrongestFitsApiResponse,
        GetStrongestFitsApiArg
      >({
        query: () => ({ url: `/courses/strongest-fits` }),
        providesTags: ['courses'],
      }),
      recordCourseComparison: build.mutation<
        RecordCourseComparisonApiResponse,
        RecordCourseComparisonApiArg
      >({
        query: queryArg => ({
          url: `/courses/comparisons`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['courses'],
      }),
      getCourse: build.query<GetCourseApiResponse, GetCourseApiArg>({
        query: queryArg => ({
          url: `/courses/${encodeURIComponent(String(queryArg.courseId))}`,
        }),
        providesTags: ['courses'],
      }),
      exploreCourse: build.mutation<
        ExploreCourseApiResponse,
        ExploreCourseApiArg
      >({
        query: queryArg => ({
          url: `/courses/${encodeURIComponent(String(queryArg.courseId))}/exploration`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['courses'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as coursesApi };
export type SearchCoursesApiResponse =
  /** status 200 Successful Response */ CoursePage;
export type SearchCoursesApiArg = {
  query?: string;
  subjectCode?: string;
  careerId?: string;
  regionCode?: Region;
  providerUkprn?: string;
  minTariff?: number;
  maxTariff?: number;
  studyMode?: StudyMode;
  hasPlacementYear?: boolean;
  sort?: CourseSort;
  limit?: number;
  offset?: number;
};
export type ListCourseSubjectsApiResponse =
  /** status 200 Successful Response */ PageCourseSubject;
export type ListCourseSubjectsApiArg = void;
export type GetStrongestFitsApiResponse =
  /** status 200 Successful Response */ StrongestFits;
export type GetStrongestFitsApiArg = void;
export type RecordCourseComparisonApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type RecordCourseComparisonApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: ComparisonRequest;
};
export type GetCourseApiResponse =
  /** status 200 Successful Response */ CourseDetail;
export type GetCourseApiArg = {
  courseId: string;
};
export type ExploreCourseApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type ExploreCourseApiArg = {
  courseId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type Region =
  | 'north_east'
  | 'north_west'
  | 'yorkshire'
  | 'east_midlands'
  | 'west_midlands'
  | 'east_of_england'
  | 'london'
  | 'south_east'
  | 'south_west'
  | 'wales'
  | 'scotland'
  | 'northern_ireland';
export type StudyMode = 'full_time' | 'part_time';
export type Availability = 'none' | 'optional' | 'compulsory';
export type Fit =
  'safe' | 'good_fit' | 'reach' | 'add_grades' | 'no_tariff_data';
export type CourseSummary = {
  id: string;
  title: string;
  award: string;
  providerUkprn: string;
  providerName: string;
  towns: string[];
  regionCodes: Region[];
  art: string;
  studyMode: StudyMode;
  yearCount: number | null;
  placementYear: Availability;
  foundationYear: Availability;
  isDistanceOnly: boolean;
  tariff: number | null;
  isTariffEstimated: boolean;
  fit: Fit;
  rank: number | null;
  medianEarnings: number | null;
  isWithdrawn: boolean;
};
export type CoursePage = {
  items: CourseSummary[];
  totalCount: number;
  studentPoints: number | null;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type CourseSort = 'relevance' | 'best_fit' | 'rank' | 'earnings';
export type CourseSubject = {
  code: string;
  name: string;
  art: string;
  courseCount: number;
  hasLeagueTable: boolean;
};
export type PageCourseSubject = {
  items: CourseSubject[];
  totalCount: number;
};
export type FitGroup = {
  schoolSubject: string | null;
  subject: CourseSubject | null;
  courses: CourseSummary[];
};
export type StrongestFits = {
  studentPoints: number | null;
  groups: FitGroup[];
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
export type ComparisonRequest = {
  courseIds: string[];
};
export type CourseRequirement = {
  points: number;
  grades: string | null;
  requiredSubjects: string | null;
  entryYear: number;
  source: string;
};
export type PointsBand = {
  minPoints: number;
  maxPoints: number | null;
  percentage: number;
};
export type EntrantDistribution = {
  bands: PointsBand[];
  medianPoints: number;
  cohortSize: number;
  period: string;
  isCourseLevel: boolean;
};
export type CourseFigure = {
  value: number;
  cohortSize: number;
  period: string;
  isCourseLevel: boolean;
};
export type CourseRank = {
  subjectCode: string;
  subjectName: string | null;
  rank: number;
  rankedCount: number;
  publisher: string | null;
  year: number | null;
};
export type RelatedCareer = {
  id: string;
  title: string;
  art: string;
};
export type CourseDetail = {
  id: string;
  title: string;
  award: string;
  providerUkprn: string;
  providerName: string;
  towns: string[];
  regionCodes: Region[];
  art: string;
  studyMode: StudyMode;
  yearCount: number | null;
  placementYear: Availability;
  foundationYear: Availability;
  isDistanceOnly: boolean;
  tariff: number | null;
  isTariffEstimated: boolean;
  fit: Fit;
  rank: number | null;
  medianEarnings: number | null;
  isWithdrawn: boolean;
  studentPoints: number | null;
  subjectNames: string[];
  yearAbroad: Availability;
  url: string | null;
  providerWebsite: string | null;
  isSelective: boolean;
  requirement: CourseRequirement | null;
  entrants: EntrantDistribution | null;
  continuation: CourseFigure | null;
  employment: CourseFigure | null;
  skilledWork: CourseFigure | null;
  earnings: CourseFigure | null;
  ranks: CourseRank[];
  relatedCareers: RelatedCareer[];
  isExplored: boolean;
};
export const { useRecordCourseComparisonMutation, useExploreCourseMutation } =
  injectedRtkApi;
