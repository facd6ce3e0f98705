import { baseApi as api } from '../baseApi';
export const addTagTypes = ['activities'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listProgrammes: build.query<
        ListProgrammesApiResponse,
        ListProgrammesApiArg
      >({
        query: () => ({ url: `/programmes` }),
        providesTags: ['activities'],
      }),
      listTasters: build.query<ListTastersApiResponse, ListTastersApiArg>({
        query: () => ({ url: `/tasters` }),
        providesTags: ['activities'],
      }),
      listLessons: build.query<ListLessonsApiResponse, ListLessonsApiArg>({
        query: () => ({ url: `/lessons` }),
        providesTags: ['activities'],
      }),
      listCareerActivities: build.query<
        ListCareerActivitiesApiResponse,
        ListCareerActivitiesApiArg
      >({
        query: queryArg => ({
          url: `/careers/${encodeURIComponent(String(queryArg.careerId))}/activities`,
        }),
        providesTags: ['activities'],
      }),
      getActivity: build.query<GetActivityApiResponse, GetActivityApiArg>({
        query: queryArg => ({
          url: `/activities/${encodeURIComponent(String(queryArg.activityId))}`,
        }),
        providesTags: ['activities'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as activitiesApi };
export type ListProgrammesApiResponse =
  /** status 200 Successful Response */ PageProgramme;
export type ListProgrammesApiArg = void;
export type ListTastersApiResponse =
  /** status 200 Successful Response */ PageTaster;
export type ListTastersApiArg = void;
export type ListLessonsApiResponse =
  /** status 200 Successful Response */ PageLesson;
export type ListLessonsApiArg = void;
export type ListCareerActivitiesApiResponse =
  /** status 200 Successful Response */ CareerSuggestions;
export type ListCareerActivitiesApiArg = {
  careerId: string;
};
export type GetActivityApiResponse =
  /** status 200 Successful Response */ Activity;
export type GetActivityApiArg = {
  activityId: string;
};
export type Employer = {
  id: string;
  name: string;
  monogram: string;
  art: string;
  sectorId: string;
  sectorName: string;
  sectorArt: string;
  website: string;
  description: string;
  opportunities: (
    | 'work_experience'
    | 'volunteering'
    | 'entry_role'
    | 'apprenticeship'
    | 'internship'
    | 'graduate'
  )[];
};
export type ActivitySummary = {
  id: string;
  kind: 'programme' | 'taster' | 'lesson';
  sourceId: string;
  title: string;
  context: string;
  art: string;
  stepCount: number;
};
export type ActivityHost = {
  name: string;
  role: string;
  art: string;
};
export type Skill =
  | 'leadership'
  | 'resilience'
  | 'empathy'
  | 'communication'
  | 'creativity'
  | 'teamwork'
  | 'problem_solving';
export type ActivityCareer = {
  id: string;
  title: string;
  art: string;
};
export type Programme = {
  employer: Employer;
  activity: ActivitySummary;
  role: string;
  brief: string;
  host: ActivityHost;
  skills: Skill[];
  careers: ActivityCareer[];
};
export type PageProgramme = {
  items: Programme[];
  totalCount: number;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type Taster = {
  id: string;
  subject: string;
  art: string;
  brief: string;
  sectorIds: string[];
  careers: ActivityCareer[];
  days: ActivitySummary[];
};
export type PageTaster = {
  items: Taster[];
  totalCount: number;
};
export type Lesson = {
  activity: ActivitySummary;
  brief: string;
  careers: ActivityCareer[];
};
export type PageLesson = {
  items: Lesson[];
  totalCount: number;
};
export type ActivitySuggestion = {
  kind: 'programme' | 'taster' | 'lesson';
  sourceId: string;
  title: string;
  context: string;
  art: string;
  isCareerMatch: boolean;
};
export type CareerSuggestions = {
  sectorId: string;
  items: ActivitySuggestion[];
};
export type ChoiceOption = {
  text: string;
  outcome: string;
  rating: 'best' | 'fair' | 'poor';
};
export type ChoiceStep = {
  type: 'choice';
  prompt: string;
  options: ChoiceOption[];
  solution: number[];
};
export type OrderStep = {
  type: 'order';
  prompt: string;
  items: string[];
  solution: number[];
  explanation: string;
};
export type ChartPoint = {
  label: string;
  value: number;
};
export type StepChart = {
  style: 'bar' | 'line';
  title: string;
  unit: string;
  points: ChartPoint[];
};
export type StepDocument = {
  title: string;
  isCode: boolean;
  lines: string[];
};
export type QuizStep = {
  type: 'quiz';
  prompt: string;
  chart: StepChart | null;
  document: StepDocument | null;
  options: string[];
  solution: number[];
  explanation: string;
};
export type SceneStep = {
  type: 'scene';
  text: string;
};
export type SortStep = {
  type: 'sort';
  prompt: string;
  groups: string[];
  items: string[];
  solution: number[];
  explanation: string;
};
export type WriteStep = {
  type: 'write';
  prompt: string;
  modelAnswer: string;
  criteria: string[];
  maxLength: number;
};
export type Activity = {
  id: string;
  kind: 'programme' | 'taster' | 'lesson';
  sourceId: string;
  title: string;
  context: string;
  art: string;
  stepCount: number;
  host: ActivityHost;
  skills: Skill[];
  steps: (
    | ({
        type: 'choice';
      } & ChoiceStep)
    | ({
        type: 'order';
      } & OrderStep)
    | ({
        type: 'quiz';
      } & QuizStep)
    | ({
        type: 'scene';
      } & SceneStep)
    | ({
        type: 'sort';
      } & SortStep)
    | ({
        type: 'write';
      } & WriteStep)
  )[];
  ending: string;
};
export const {} = injectedRtkApi;
