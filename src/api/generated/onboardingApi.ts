import { baseApi as api } from '../baseApi';
export const addTagTypes = ['onboarding'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getOnboarding: build.query<GetOnboardingApiResponse, GetOnboardingApiArg>(
        {
          query: () => ({ url: `/onboarding` }),
          providesTags: ['onboarding'],
        },
      ),
      completeOnboarding: build.mutation<
        CompleteOnboardingApiResponse,
        CompleteOnboardingApiArg
      >({
        query: queryArg => ({
          url: `/onboarding`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['onboarding'],
      }),
      assignHouse: build.mutation<AssignHouseApiResponse, AssignHouseApiArg>({
        query: queryArg => ({
          url: `/onboarding/house`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['onboarding'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as onboardingApi };
export type GetOnboardingApiResponse =
  /** status 200 Successful Response */ OnboardingChoices;
export type GetOnboardingApiArg = void;
export type CompleteOnboardingApiResponse =
  /** status 200 Successful Response */ Profile;
export type CompleteOnboardingApiArg = {
  body: OnboardingRequest;
};
export type AssignHouseApiResponse =
  /** status 200 Successful Response */ HouseResult;
export type AssignHouseApiArg = {
  body: HouseAnswers;
};
export type HouseOption = {
  id: string;
  text: string;
};
export type HouseQuestion = {
  id: string;
  art: string;
  text: string;
  options: HouseOption[];
};
export type AvatarOption = {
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
};
export type Region =
  | 'north_east'
  | 'north_west'
  | 'yorkshire'
  | 'east_midlands'
  | 'west_midlands'
  | 'east_of_england'
  | 'london'
  | 'south_east'
  | 'south_west'
  | 'wales'
  | 'scotland'
  | 'northern_ireland';
export type RegionOption = {
  code: Region;
  name: string;
};
export type OnboardingChoices = {
  questions: HouseQuestion[];
  avatarOptions: AvatarOption[];
  regions: RegionOption[];
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type Role = 'student' | 'teacher' | 'moderator';
export type UserStatus = 'active' | 'pending_consent' | 'disabled';
export type SchoolIdentity = {
  name: string;
  code: string;
  regionCode: Region;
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
export type Profile = {
  id: string;
  role: Role;
  status: UserStatus;
  displayName: string;
  email: string | null;
  username: string | null;
  parentEmail: string | null;
  houseId: number | null;
  school: SchoolIdentity | null;
  regionCode: Region | null;
  avatar: Avatar;
  isOnboarded: boolean;
  isUnder13: boolean;
  mustChangePassword: boolean;
};
export type OnboardingRequest = {
  avatar: Avatar;
  regionCode: Region;
};
export type HouseResult = {
  houseId: number;
};
export type HouseAnswers = {
  answers: string[];
};
export const { useCompleteOnboardingMutation, useAssignHouseMutation } =
  injectedRtkApi;
