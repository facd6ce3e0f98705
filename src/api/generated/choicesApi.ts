import { baseApi as api } from '../baseApi';
export const addTagTypes = ['choices'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getApplication: build.query<
        GetApplicationApiResponse,
        GetApplicationApiArg
      >({
        query: () => ({ url: `/choices` }),
        providesTags: ['choices'],
      }),
      addChoice: build.mutation<AddChoiceApiResponse, AddChoiceApiArg>({
        query: queryArg => ({
          url: `/choices`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['choices'],
      }),
      updateChoice: build.mutation<UpdateChoiceApiResponse, UpdateChoiceApiArg>(
        {
          query: queryArg => ({
            url: `/choices/${encodeURIComponent(String(queryArg.courseId))}`,
            method: 'PUT',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
              'Occurred-At': queryArg['Occurred-At'],
              'Sent-At': queryArg['Sent-At'],
            },
          }),
          invalidatesTags: ['choices'],
        },
      ),
      removeChoice: build.mutation<RemoveChoiceApiResponse, RemoveChoiceApiArg>(
        {
          query: queryArg => ({
            url: `/choices/${encodeURIComponent(String(queryArg.courseId))}`,
            method: 'DELETE',
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
              'Occurred-At': queryArg['Occurred-At'],
              'Sent-At': queryArg['Sent-At'],
            },
          }),
          invalidatesTags: ['choices'],
        },
      ),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as choicesApi };
export type GetApplicationApiResponse =
  /** status 200 Successful Response */ CourseApplication;
export type GetApplicationApiArg = void;
export type AddChoiceApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type AddChoiceApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: ChoiceCreate;
};
export type UpdateChoiceApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type UpdateChoiceApiArg = {
  courseId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: ChoiceUpdate;
};
export type RemoveChoiceApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type RemoveChoiceApiArg = {
  courseId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type ChoiceStatus =
  | 'considering'
  | 'applied'
  | 'offer'
  | 'unconditional'
  | 'declined'
  | 'rejected';
export type OfferReply = 'firm' | 'insurance';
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
export type CourseChoice = {
  slot: number;
  status: ChoiceStatus;
  reply: OfferReply | null;
  hasEarlyDeadline: boolean;
  course: CourseSummary;
};
export type ApplicationDeadline = {
  kind: 'early' | 'main';
  date: string | null;
  time: string | null;
  approximateDate: string | null;
  daysLeft: number | null;
  hasPassed: boolean;
};
export type ApplicationCycle = {
  entryYear: number;
  isProvisional: boolean;
  deadlines: ApplicationDeadline[];
};
export type CourseApplication = {
  maxChoices: number;
  choices: CourseChoice[];
  likelyEntryYear: number | null;
  cycles: ApplicationCycle[];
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
export type ChoiceCreate = {
  courseId: string;
};
export type ChoiceUpdate = {
  status: ChoiceStatus;
  reply?: OfferReply | null;
};
export const {
  useAddChoiceMutation,
  useUpdateChoiceMutation,
  useRemoveChoiceMutation,
} = injectedRtkApi;
