import { baseApi as api } from '../baseApi';
export const addTagTypes = ['quests'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getQuestBoard: build.query<GetQuestBoardApiResponse, GetQuestBoardApiArg>(
        {
          query: () => ({ url: `/quests` }),
          providesTags: ['quests'],
        },
      ),
      claimQuest: build.mutation<ClaimQuestApiResponse, ClaimQuestApiArg>({
        query: queryArg => ({
          url: `/quests/${encodeURIComponent(String(queryArg.questId))}/claim`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['quests'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as questsApi };
export type GetQuestBoardApiResponse =
  /** status 200 Successful Response */ QuestBoard;
export type GetQuestBoardApiArg = void;
export type ClaimQuestApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type ClaimQuestApiArg = {
  questId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type QuestScope = 'daily' | 'school' | 'challenge';
export type QuestState = 'claimable' | 'active' | 'upcoming' | 'claimed';
export type District =
  'careers' | 'university' | 'startup' | 'skills' | 'arcade';
export type NavigationTarget = {
  screen: string;
  id: string | null;
};
export type GoalProgress = {
  description: string;
  progress: number;
  count: number;
  district: District | null;
  building: string;
  target: NavigationTarget;
};
export type SchoolAssignment = {
  teacherName: string;
  note: string;
  dueOn: string;
};
export type Quest = {
  id: string;
  scope: QuestScope;
  state: QuestState;
  title: string;
  art: string;
  xp: number;
  coins: number;
  goals: GoalProgress[];
  assignment: SchoolAssignment | null;
};
export type QuestBoard = {
  quests: Quest[];
  dailyQuestsEndAt: string;
  className: string | null;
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
export const { useClaimQuestMutation } = injectedRtkApi;
