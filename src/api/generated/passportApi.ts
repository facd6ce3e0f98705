import { baseApi as api } from '../baseApi';
export const addTagTypes = ['passport'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getPassport: build.query<GetPassportApiResponse, GetPassportApiArg>({
        query: () => ({ url: `/passport` }),
        providesTags: ['passport'],
      }),
      savePassportEntry: build.mutation<
        SavePassportEntryApiResponse,
        SavePassportEntryApiArg
      >({
        query: queryArg => ({
          url: `/passport/entries/${encodeURIComponent(String(queryArg.entryId))}`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['passport'],
      }),
      deletePassportEntry: build.mutation<
        DeletePassportEntryApiResponse,
        DeletePassportEntryApiArg
      >({
        query: queryArg => ({
          url: `/passport/entries/${encodeURIComponent(String(queryArg.entryId))}`,
          method: 'DELETE',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['passport'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as passportApi };
export type GetPassportApiResponse =
  /** status 200 Successful Response */ Passport;
export type GetPassportApiArg = void;
export type SavePassportEntryApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type SavePassportEntryApiArg = {
  entryId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: ExperienceInput;
};
export type DeletePassportEntryApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type DeletePassportEntryApiArg = {
  entryId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type Skill =
  | 'leadership'
  | 'resilience'
  | 'empathy'
  | 'communication'
  | 'creativity'
  | 'teamwork'
  | 'problem_solving';
export type ExperienceCategory =
  'club' | 'job' | 'caring' | 'volunteering' | 'sport' | 'project';
export type PassportStamp = {
  id: string;
  skill: Skill;
  title: string;
  note: string;
  occurredOn: string;
  category: ExperienceCategory | null;
  isSimulation: boolean;
};
export type Passport = {
  items: PassportStamp[];
  totalCount: number;
  maxExperienceCount: number;
  maxTitleLength: number;
  maxNoteLength: number;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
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
export type ExperienceInput = {
  category: ExperienceCategory;
  skill: Skill;
  title: string;
  note: string;
};
export const { useSavePassportEntryMutation, useDeletePassportEntryMutation } =
  injectedRtkApi;
