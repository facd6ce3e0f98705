import { baseApi as api } from '../baseApi';
export const addTagTypes = ['pets'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getPetCare: build.query<GetPetCareApiResponse, GetPetCareApiArg>({
        query: () => ({ url: `/pet` }),
        providesTags: ['pets'],
      }),
      adoptPet: build.mutation<AdoptPetApiResponse, AdoptPetApiArg>({
        query: queryArg => ({
          url: `/pet`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['pets'],
      }),
      renamePet: build.mutation<RenamePetApiResponse, RenamePetApiArg>({
        query: queryArg => ({
          url: `/pet/name`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['pets'],
      }),
      feedPet: build.mutation<FeedPetApiResponse, FeedPetApiArg>({
        query: queryArg => ({
          url: `/pet/meals`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['pets'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as petsApi };
export type GetPetCareApiResponse =
  /** status 200 Successful Response */ PetCare;
export type GetPetCareApiArg = void;
export type AdoptPetApiResponse =
  /** status 200 Successful Response */ SavedPet;
export type AdoptPetApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: PetAdoptionRequest;
};
export type RenamePetApiResponse =
  /** status 200 Successful Response */ SavedPet;
export type RenamePetApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: PetNameRequest;
};
export type FeedPetApiResponse = /** status 200 Successful Response */ SavedPet;
export type FeedPetApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type PetSpecies = 'dragon' | 'kitten' | 'puppy' | 'axolotl';
export type PetSummary = {
  species: PetSpecies;
  name: string;
  happiness: number;
  isHungry: boolean;
  lastFedAt: string | null;
};
export type PetCare = {
  pet: PetSummary | null;
  mealPrice: number;
  happinessPerMeal: number;
  initialHappiness: number;
  maxHappiness: number;
  maxNameLength: number;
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
export type SavedPet = {
  reward: Reward | null;
  pet: PetSummary;
};
export type PetAdoptionRequest = {
  name: string;
  species: PetSpecies;
};
export type PetNameRequest = {
  name: string;
};
export const { useAdoptPetMutation, useRenamePetMutation, useFeedPetMutation } =
  injectedRtkApi;
