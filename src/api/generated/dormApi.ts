import { baseApi as api } from '../baseApi';
export const addTagTypes = ['dorm'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getDorm: build.query<GetDormApiResponse, GetDormApiArg>({
        query: () => ({ url: `/dorm` }),
        providesTags: ['dorm'],
      }),
      assignDormSlot: build.mutation<
        AssignDormSlotApiResponse,
        AssignDormSlotApiArg
      >({
        query: queryArg => ({
          url: `/dorm/slots/${encodeURIComponent(String(queryArg.slotIndex))}`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['dorm'],
      }),
      buyDecoration: build.mutation<
        BuyDecorationApiResponse,
        BuyDecorationApiArg
      >({
        query: queryArg => ({
          url: `/dorm/purchases`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['dorm'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as dormApi };
export type GetDormApiResponse = /** status 200 Successful Response */ Dorm;
export type GetDormApiArg = void;
export type AssignDormSlotApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type AssignDormSlotApiArg = {
  slotIndex: number;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: SlotAssignment;
};
export type BuyDecorationApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type BuyDecorationApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: DecorationPurchase;
};
export type DormZone = 'wall' | 'shelf' | 'floor';
export type DormSlot = {
  index: number;
  zone: DormZone;
  decorationId: string | null;
};
export type BadgeRequirement = {
  description: string;
  progress: number;
  target: number;
};
export type Decoration = {
  id: string;
  name: string;
  art: string;
  zone: DormZone;
  isOwned: boolean;
  price: number | null;
  requirement: BadgeRequirement | null;
};
export type Dorm = {
  slots: DormSlot[];
  decorations: Decoration[];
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
export type SlotAssignment = {
  decorationId: string | null;
};
export type DecorationPurchase = {
  decorationId: string;
  slotIndex: number;
};
export const { useAssignDormSlotMutation, useBuyDecorationMutation } =
  injectedRtkApi;
