import { baseApi as api } from '../baseApi';
export const addTagTypes = ['account'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: queryArg => ({
          url: `/account/password`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['account'],
      }),
      exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>(
        {
          query: () => ({ url: `/account/export` }),
          providesTags: ['account'],
        },
      ),
      requestAccountDeletion: build.mutation<
        RequestAccountDeletionApiResponse,
        RequestAccountDeletionApiArg
      >({
        query: queryArg => ({
          url: `/account/deletion`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['account'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as accountApi };
export type ChangePasswordApiResponse =
  /** status 200 Successful Response */ SignInResponse;
export type ChangePasswordApiArg = {
  body: PasswordChange;
};
export type ExportAccountApiResponse =
  /** status 200 Successful Response */ AccountExport;
export type ExportAccountApiArg = void;
export type RequestAccountDeletionApiResponse = unknown;
export type RequestAccountDeletionApiArg = {
  body: DeletionRequest;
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
export type SignInResponse = {
  accessToken: string;
  refreshToken: string;
  user: Profile;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type Device = {
  model?: string | null;
  systemName?: string | null;
  systemVersion?: string | null;
  appVersion?: string | null;
};
export type PasswordChange = {
  password: string;
  newPassword: string;
  device?: Device | null;
};
export type AccountExport = {
  exportedAt: string;
  records: {
    [key: string]: {
      [key: string]: unknown;
    }[];
  };
};
export type DeletionRequest = {
  password: string;
};
export const { useChangePasswordMutation, useRequestAccountDeletionMutation } =
  injectedRtkApi;
