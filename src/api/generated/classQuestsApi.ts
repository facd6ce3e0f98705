import { baseApi as api } from '../baseApi';
export const addTagTypes = ['class-quests'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getQuestOptions: build.query<
        GetQuestOptionsApiResponse,
        GetQuestOptionsApiArg
      >({
        query: () => ({ url: `/quest-options` }),
        providesTags: ['class-quests'],
      }),
      listClassQuests: build.query<
        ListClassQuestsApiResponse,
        ListClassQuestsApiArg
      >({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/quests`,
        }),
        providesTags: ['class-quests'],
      }),
      createClassQuest: build.mutation<
        CreateClassQuestApiResponse,
        CreateClassQuestApiArg
      >({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/quests`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['class-quests'],
      }),
      getClassQuest: build.query<GetClassQuestApiResponse, GetClassQuestApiArg>(
        {
          query: queryArg => ({
            url: `/classes/${encodeURIComponent(String(queryArg.classId))}/quests/${encodeURIComponent(String(queryArg.questId))}`,
          }),
          providesTags: ['class-quests'],
        },
      ),
      deleteClassQuest: build.mutation<
        DeleteClassQuestApiResponse,
        DeleteClassQuestApiArg
      >({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/quests/${encodeURIComponent(String(queryArg.questId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['class-quests'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as classQuestsApi };
export type GetQuestOptionsApiResponse =
  /** status 200 Successful Response */ QuestOptions;
export type GetQuestOptionsApiArg = void;
export type ListClassQuestsApiResponse =
  /** status 200 Successful Response */ ClassQuestList;
export type ListClassQuestsApiArg = {
  classId: string;
};
export type CreateClassQuestApiResponse =
  /** status 200 Successful Response */ ClassQuestReport;
export type CreateClassQuestApiArg = {
  classId: string;
  body: ClassQuestRequest;
};
export type GetClassQuestApiResponse =
  /** status 200 Successful Response */ ClassQuestReport;
export type GetClassQuestApiArg = {
  questId: string;
  classId: string;
};
export type DeleteClassQuestApiResponse = unknown;
export type DeleteClassQuestApiArg = {
  questId: string;
  classId: string;
};
export type LessonStep = {
  minutes: number;
  text: string;
};
export type LessonOption = {
  id: string;
  title: string;
  art: string;
  audience: string;
  aim: string;
  steps: LessonStep[];
  gatsbyBenchmarks: number[];
};
export type ActivityKind =
  | 'career_explored'
  | 'interest_quiz_completed'
  | 'apprenticeship_explored'
  | 'apprenticeship_tracked'
  | 'letter_written'
  | 'programme_completed'
  | 'taster_day_completed'
  | 'taster_completed'
  | 'employer_visited'
  | 'placement_logged'
  | 'course_explored'
  | 'courses_compared'
  | 'choice_added'
  | 'open_day_booked'
  | 'statement_rubric_item'
  | 'statement_challenge_item'
  | 'cv_section_completed'
  | 'interview_completed'
  | 'assessment_exercise_completed'
  | 'assessment_completed'
  | 'lesson_completed'
  | 'brand_tested'
  | 'pitch_completed'
  | 'business_month_played'
  | 'business_completed'
  | 'arcade_game_played'
  | 'passport_entry_added'
  | 'pet_adopted'
  | 'pet_fed'
  | 'decoration_bought'
  | 'quest_claimed'
  | 'coins_spent';
export type ActivityOption = {
  kind: ActivityKind;
  refId: string | null;
  title: string;
  category: string;
  art: string;
  descriptions: string[];
};
export type RewardSize = 'small' | 'medium' | 'large';
export type RewardOption = {
  size: RewardSize;
  xp: number;
  coins: number;
};
export type QuestOptions = {
  lessons: LessonOption[];
  activities: ActivityOption[];
  rewards: RewardOption[];
  today: string;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type ClassQuestSummary = {
  id: string;
  title: string;
  art: string;
  dueOn: string;
  isOpen: boolean;
  studentCount: number;
  startedCount: number;
  finishedCount: number;
};
export type ClassQuestList = {
  items: ClassQuestSummary[];
  totalCount: number;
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
export type StudentQuestProgress = {
  id: string;
  name: string;
  signInName: string;
  avatar: Avatar | null;
  progress: number;
};
export type ClassQuestReport = {
  id: string;
  title: string;
  art: string;
  dueOn: string;
  isOpen: boolean;
  studentCount: number;
  startedCount: number;
  finishedCount: number;
  note: string;
  xp: number;
  coins: number;
  goalDescriptions: string[];
  lessonSteps: LessonStep[];
  targetCount: number;
  students: StudentQuestProgress[];
};
export type ActivityChoice = {
  kind: ActivityKind;
  refId?: string | null;
  count?: number;
};
export type ClassQuestRequest = {
  lessonId?: string | null;
  activity?: ActivityChoice | null;
  dueOn: string;
  rewardSize: RewardSize;
  note?: string;
};
export const { useCreateClassQuestMutation, useDeleteClassQuestMutation } =
  injectedRtkApi;
