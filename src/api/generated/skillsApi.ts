import { baseApi as api } from '../baseApi';
export const addTagTypes = ['skills'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getSkillsGarden: build.query<
        GetSkillsGardenApiResponse,
        GetSkillsGardenApiArg
      >({
        query: () => ({ url: `/skills` }),
        providesTags: ['skills'],
      }),
      listSkillEvidence: build.query<
        ListSkillEvidenceApiResponse,
        ListSkillEvidenceApiArg
      >({
        query: queryArg => ({
          url: `/skills/${encodeURIComponent(String(queryArg.skill))}/evidence`,
        }),
        providesTags: ['skills'],
      }),
      saveGardenTheme: build.mutation<
        SaveGardenThemeApiResponse,
        SaveGardenThemeApiArg
      >({
        query: queryArg => ({
          url: `/skills/theme`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['skills'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as skillsApi };
export type GetSkillsGardenApiResponse =
  /** status 200 Successful Response */ SkillsGarden;
export type GetSkillsGardenApiArg = void;
export type ListSkillEvidenceApiResponse =
  /** status 200 Successful Response */ PageSkillEvidence;
export type ListSkillEvidenceApiArg = {
  skill: Skill;
};
export type SaveGardenThemeApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type SaveGardenThemeApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: GardenThemeRequest;
};
export type GardenTheme = 'garden' | 'island' | 'sanctuary';
export type Skill =
  | 'leadership'
  | 'resilience'
  | 'empathy'
  | 'communication'
  | 'creativity'
  | 'teamwork'
  | 'problem_solving';
export type SkillSuggestion = {
  screen: string;
  id: string | null;
  title: string;
  art: string;
};
export type SkillProgress = {
  id: Skill;
  description: string;
  suggestions: SkillSuggestion[];
  xp: number;
  level: number;
  levelStartXp: number;
  nextLevelXp: number | null;
};
export type SkillsGarden = {
  theme: GardenTheme;
  maxLevel: number;
  skills: SkillProgress[];
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type SkillEvidence = {
  title: string;
  xp: number;
  occurredOn: string;
};
export type PageSkillEvidence = {
  items: SkillEvidence[];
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
export type WriteResponse = {
  reward: Reward | null;
};
export type GardenThemeRequest = {
  theme: GardenTheme;
};
export const { useSaveGardenThemeMutation } = injectedRtkApi;
