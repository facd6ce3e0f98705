import { baseApi as api } from '../baseApi';
export const addTagTypes = ['settings'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getAccountSettings: build.query<
        GetAccountSettingsApiResponse,
        GetAccountSettingsApiArg
      >({
        query: () => ({ url: `/account/settings` }),
        providesTags: ['settings'],
      }),
      changeAccountSettings: build.mutation<
        ChangeAccountSettingsApiResponse,
        ChangeAccountSettingsApiArg
      >({
        query: queryArg => ({
          url: `/account/settings`,
          method: 'PATCH',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['settings'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as settingsApi };
export type GetAccountSettingsApiResponse =
  /** status 200 Successful Response */ AccountSettings;
export type GetAccountSettingsApiArg = void;
export type ChangeAccountSettingsApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type ChangeAccountSettingsApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: AccountSettingsChange;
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
export type RegionOption = {
  code: Region;
  name: string;
};
export type AccountSettings = {
  regionCode: Region | null;
  isHiddenFromLeaderboards: boolean;
  regions: RegionOption[];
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
export type AccountSettingsChange = {
  regionCode?: Region | null;
  isHiddenFromLeaderboards?: boolean | null;
};
export const { useChangeAccountSettingsMutation } = injectedRtkApi;
