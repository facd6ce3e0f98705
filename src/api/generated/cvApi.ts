import { baseApi as api } from '../baseApi';
export const addTagTypes = ['cv'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getCv: build.query<GetCvApiResponse, GetCvApiArg>({
        query: () => ({ url: `/cv` }),
        providesTags: ['cv'],
      }),
      saveCv: build.mutation<SaveCvApiResponse, SaveCvApiArg>({
        query: queryArg => ({
          url: `/cv`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['cv'],
      }),
      suggestCvWording: build.mutation<
        SuggestCvWordingApiResponse,
        SuggestCvWordingApiArg
      >({
        query: queryArg => ({
          url: `/cv/suggest`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['cv'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as cvApi };
export type GetCvApiResponse = /** status 200 Successful Response */ CvDocument;
export type GetCvApiArg = void;
export type SaveCvApiResponse = /** status 200 Successful Response */ SavedCv;
export type SaveCvApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: DocumentSaveCvContent;
};
export type SuggestCvWordingApiResponse =
  /** status 200 Successful Response */ CvSuggestion;
export type SuggestCvWordingApiArg = {
  body: CvSuggestionRequest;
};
export type CvSectionKind =
  | 'profile'
  | 'education'
  | 'experience'
  | 'skills'
  | 'interests'
  | 'references';
export type CvEntry = {
  id: string;
  title: string;
  dates: string;
  details: string;
};
export type CvSection = {
  kind: CvSectionKind;
  text: string;
  entries: CvEntry[];
};
export type CvContent = {
  layout: 'classic' | 'modern';
  fullName: string;
  contact: string;
  sections: CvSection[];
};
export type CvLimits = {
  maxLineLength: number;
  maxTextLength: number;
  maxEntryCount: number;
};
export type CvDocument = {
  content: CvContent;
  revision: number;
  limits: CvLimits;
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
export type SavedCv = {
  reward: Reward | null;
  content: CvContent;
  revision: number;
  limits: CvLimits;
};
export type DocumentSaveCvContent = {
  content: CvContent;
  baseRevision: number;
};
export type CvSuggestion = {
  text: string | null;
  tips: string[];
};
export type CvSuggestionRequest = {
  kind: CvSectionKind;
  text: string;
};
export const { useSaveCvMutation, useSuggestCvWordingMutation } =
  injectedRtkApi;
