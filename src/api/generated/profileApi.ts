import { baseApi as api } from '../baseApi';
export const addTagTypes = ['profile'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['profile'],
      }),
      rerollDisplayName: build.mutation<
        RerollDisplayNameApiResponse,
        RerollDisplayNameApiArg
      >({
        query: () => ({ url: `/me/display-name`, method: 'POST' }),
        invalidatesTags: ['profile'],
      }),
      requestConsent: build.mutation<
        RequestConsentApiResponse,
        RequestConsentApiArg
      >({
        query: queryArg => ({
          url: `/me/consent-request`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['profile'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as profileApi };
export type GetProfileApiResponse =
  /** status 200 Successful Response */ Profile;
export type GetProfileApiArg = void;
export type RerollDisplayNameApiResponse =
  /** status 200 Successful Response */ Profile;
export type RerollDisplayNameApiArg = void;
export type RequestConsentApiResponse =
  /** status 200 Successful Response */ Profile;
export type RequestConsentApiArg = {
  body: ConsentRequest;
};
export type Role = 'student' | 'teacher' | 'moderator';
export type UserStatus = 'active' | 'pending_consent' | 'disabled';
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
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type ConsentRequest = {
  parentEmail?: string | null;
};
export const { useRerollDisplayNameMutation, useRequestConsentMutation } =
  injectedRtkApi;
