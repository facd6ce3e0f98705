import { baseApi as api } from '../baseApi';
export const addTagTypes = ['placements'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listPlacements: build.query<
        ListPlacementsApiResponse,
        ListPlacementsApiArg
      >({
        query: () => ({ url: `/placements` }),
        providesTags: ['placements'],
      }),
      savePlacement: build.mutation<
        SavePlacementApiResponse,
        SavePlacementApiArg
      >({
        query: queryArg => ({
          url: `/placements/${encodeURIComponent(String(queryArg.placementId))}`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['placements'],
      }),
      deletePlacement: build.mutation<
        DeletePlacementApiResponse,
        DeletePlacementApiArg
      >({
        query: queryArg => ({
          url: `/placements/${encodeURIComponent(String(queryArg.placementId))}`,
          method: 'DELETE',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['placements'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as placementsApi };
export type ListPlacementsApiResponse =
  /** status 200 Successful Response */ PlacementList;
export type ListPlacementsApiArg = void;
export type SavePlacementApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type SavePlacementApiArg = {
  placementId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: PlacementInput;
};
export type DeletePlacementApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type DeletePlacementApiArg = {
  placementId: string;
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
export type PlacementDetail = {
  id: string;
  organisation: string;
  role: string;
  startedOn: string;
  dayCount: number;
  skill: Skill;
  reflection: string;
};
export type PlacementLimits = {
  maxPlacementCount: number;
  maxNameLength: number;
  maxReflectionLength: number;
  maxDayCount: number;
};
export type PlacementList = {
  items: PlacementDetail[];
  totalCount: number;
  limits: PlacementLimits;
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
export type PlacementInput = {
  organisation: string;
  role: string;
  startedOn: string;
  dayCount: number;
  skill: Skill;
  reflection: string;
};
export const { useSavePlacementMutation, useDeletePlacementMutation } =
  injectedRtkApi;
