import { baseApi as api } from '../baseApi';
export const addTagTypes = ['membership'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getMembership: build.query<GetMembershipApiResponse, GetMembershipApiArg>(
        {
          query: () => ({ url: `/membership` }),
          providesTags: ['membership'],
        },
      ),
      joinSchool: build.mutation<JoinSchoolApiResponse, JoinSchoolApiArg>({
        query: queryArg => ({
          url: `/membership`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['membership'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as membershipApi };
export type GetMembershipApiResponse =
  /** status 200 Successful Response */ Membership;
export type GetMembershipApiArg = void;
export type JoinSchoolApiResponse =
  /** status 200 Successful Response */ Profile;
export type JoinSchoolApiArg = {
  body: JoinSchoolRequest;
};
export type MemberSchool = {
  name: string;
  className: string | null;
  teacherName: string | null;
  isConfirmed: boolean;
  firstName: string;
  lastName: string;
};
export type PasswordResetNotice = {
  teacherName: string | null;
  resetAt: string;
};
export type Membership = {
  school: MemberSchool | null;
  lastPasswordReset: PasswordResetNotice | null;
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
export type JoinSchoolRequest = {
  firstName: string;
  lastName: string;
  schoolCode: string;
};
export const { useJoinSchoolMutation } = injectedRtkApi;
