import { baseApi as api } from '../baseApi';
export const addTagTypes = ['avatars'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getAvatarStudio: build.query<
        GetAvatarStudioApiResponse,
        GetAvatarStudioApiArg
      >({
        query: () => ({ url: `/avatar-studio` }),
        providesTags: ['avatars'],
      }),
      saveAvatar: build.mutation<SaveAvatarApiResponse, SaveAvatarApiArg>({
        query: queryArg => ({
          url: `/avatar-studio/avatar`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['avatars'],
      }),
      recordAvatarStudioVisit: build.mutation<
        RecordAvatarStudioVisitApiResponse,
        RecordAvatarStudioVisitApiArg
      >({
        query: queryArg => ({
          url: `/avatar-studio/visits`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['avatars'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as avatarsApi };
export type GetAvatarStudioApiResponse =
  /** status 200 Successful Response */ AvatarStudio;
export type GetAvatarStudioApiArg = void;
export type SaveAvatarApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type SaveAvatarApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: Avatar;
};
export type RecordAvatarStudioVisitApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type RecordAvatarStudioVisitApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type Avatar = {
  skinColor: string;
  top: string;
  hairColor: string;
  clothing: string;
  clothesColor: string;
  eyes: string;
  eyebrows: string;
  mouth: string;
  accessories: string | null;
  facialHair: string | null;
  hatColor: string;
  backgroundColor: string;
};
export type BadgeRequirement = {
  description: string;
  progress: number;
  target: number;
};
export type StudioOption = {
  category:
    | 'skinColor'
    | 'top'
    | 'hairColor'
    | 'clothing'
    | 'clothesColor'
    | 'eyes'
    | 'eyebrows'
    | 'mouth'
    | 'accessories'
    | 'facialHair'
    | 'hatColor'
    | 'backgroundColor';
  value: string;
  name: string;
  isHeadwear: boolean;
  badgeId: string | null;
  requirement: BadgeRequirement | null;
  isNew: boolean;
};
export type AvatarStudio = {
  avatar: Avatar;
  options: StudioOption[];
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
export const { useSaveAvatarMutation, useRecordAvatarStudioVisitMutation } =
  injectedRtkApi;
