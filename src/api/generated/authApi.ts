import { baseApi as api } from '../baseApi';
export const addTagTypes = ['auth'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      checkAge: build.mutation<CheckAgeApiResponse, CheckAgeApiArg>({
        query: queryArg => ({
          url: `/auth/age-check`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
      lookUpSchool: build.mutation<LookUpSchoolApiResponse, LookUpSchoolApiArg>(
        {
          query: queryArg => ({
            url: `/auth/school-lookup`,
            method: 'POST',
            body: queryArg.body,
          }),
          invalidatesTags: ['auth'],
        },
      ),
      createAccount: build.mutation<
        CreateAccountApiResponse,
        CreateAccountApiArg
      >({
        query: queryArg => ({
          url: `/auth/signup`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
      signInWithEmail: build.mutation<
        SignInWithEmailApiResponse,
        SignInWithEmailApiArg
      >({
        query: queryArg => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
      signInWithSchoolCode: build.mutation<
        SignInWithSchoolCodeApiResponse,
        SignInWithSchoolCodeApiArg
      >({
        query: queryArg => ({
          url: `/auth/school-code`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
      refreshTokens: build.mutation<
        RefreshTokensApiResponse,
        RefreshTokensApiArg
      >({
        query: queryArg => ({
          url: `/auth/refresh`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: queryArg => ({
          url: `/auth/logout`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: queryArg => ({
          url: `/auth/password-reset`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as authApi };
export type CheckAgeApiResponse =
  /** status 200 Successful Response */ AgeCheck;
export type CheckAgeApiArg = {
  body: AgeCheckRequest;
};
export type LookUpSchoolApiResponse =
  /** status 200 Successful Response */ SchoolIdentity;
export type LookUpSchoolApiArg = {
  body: SchoolLookupRequest;
};
export type CreateAccountApiResponse =
  /** status 200 Successful Response */ SignInResponse;
export type CreateAccountApiArg = {
  body: SignupRequest;
};
export type SignInWithEmailApiResponse =
  /** status 200 Successful Response */ SignInResponse;
export type SignInWithEmailApiArg = {
  body: LoginRequest;
};
export type SignInWithSchoolCodeApiResponse =
  /** status 200 Successful Response */ SignInResponse;
export type SignInWithSchoolCodeApiArg = {
  body: SchoolLoginRequest;
};
export type RefreshTokensApiResponse =
  /** status 200 Successful Response */ SignInResponse;
export type RefreshTokensApiArg = {
  body: RefreshRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  body: RefreshRequest;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  body: PasswordResetRequest;
};
export type AgeBand = 'too_young' | 'child' | 'teen';
export type AgeCheck = {
  band: AgeBand;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type AgeCheckRequest = {
  birthDate: string;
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
export type SchoolIdentity = {
  name: string;
  code: string;
  regionCode: Region;
};
export type SchoolLookupRequest = {
  code: string;
};
export type Role = 'student' | 'teacher' | 'moderator';
export type UserStatus = 'active' | 'pending_consent' | 'disabled';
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
export type Device = {
  model?: string | null;
  systemName?: string | null;
  systemVersion?: string | null;
  appVersion?: string | null;
};
export type SignupRequest = {
  birthDate: string;
  password: string;
  email?: string | null;
  username?: string | null;
  schoolCode?: string | null;
  parentEmail?: string | null;
  device?: Device | null;
};
export type LoginRequest = {
  email: string;
  password: string;
  device?: Device | null;
};
export type SchoolLoginRequest = {
  schoolCode: string;
  username: string;
  password: string;
  device?: Device | null;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type PasswordResetRequest = {
  email: string;
};
export const {
  useCheckAgeMutation,
  useLookUpSchoolMutation,
  useCreateAccountMutation,
  useSignInWithEmailMutation,
  useSignInWithSchoolCodeMutation,
  useRefreshTokensMutation,
  useSignOutMutation,
  useRequestPasswordResetMutation,
} = injectedRtkApi;
