import { baseApi as api } from '../baseApi';
export const addTagTypes = ['trophies'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getTrophyCabinet: build.query<
        GetTrophyCabinetApiResponse,
        GetTrophyCabinetApiArg
      >({
        query: () => ({ url: `/trophies` }),
        providesTags: ['trophies'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as trophiesApi };
export type GetTrophyCabinetApiResponse =
  /** status 200 Successful Response */ TrophyCabinet;
export type GetTrophyCabinetApiArg = void;
export type Unlock = {
  kind: 'decoration' | 'avatar_option';
  name: string;
  art: string;
};
export type District =
  'careers' | 'university' | 'startup' | 'skills' | 'arcade';
export type BadgeRequirement = {
  description: string;
  progress: number;
  target: number;
};
export type Trophy = {
  id: string;
  name: string;
  description: string;
  art: string;
  unlocks: Unlock[];
  district: District | null;
  earnedAt: string | null;
  requirement: BadgeRequirement | null;
};
export type EarnedCertificate = {
  programmeId: string;
  name: string;
  art: string;
  earnedAt: string;
};
export type TrophyCabinet = {
  badges: Trophy[];
  certificates: EarnedCertificate[];
  earnedCount: number;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export const {} = injectedRtkApi;
