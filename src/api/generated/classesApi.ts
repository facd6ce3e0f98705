import { baseApi as api } from '../baseApi';
export const addTagTypes = ['classes'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      previewRoster: build.mutation<
        PreviewRosterApiResponse,
        PreviewRosterApiArg
      >({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/roster-preview`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['classes'],
      }),
      importRoster: build.mutation<ImportRosterApiResponse, ImportRosterApiArg>(
        {
          query: queryArg => ({
            url: `/classes/${encodeURIComponent(String(queryArg.classId))}/roster`,
            method: 'POST',
            body: queryArg.body,
          }),
          invalidatesTags: ['classes'],
        },
      ),
      replaceUnusedCards: build.mutation<
        ReplaceUnusedCardsApiResponse,
        ReplaceUnusedCardsApiArg
      >({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/sign-in-cards`,
          method: 'POST',
        }),
        invalidatesTags: ['classes'],
      }),
      getTeacherOverview: build.query<
        GetTeacherOverviewApiResponse,
        GetTeacherOverviewApiArg
      >({
        query: () => ({ url: `/classes` }),
        providesTags: ['classes'],
      }),
      createClass: build.mutation<CreateClassApiResponse, CreateClassApiArg>({
        query: queryArg => ({
          url: `/classes`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['classes'],
      }),
      getClass: build.query<GetClassApiResponse, GetClassApiArg>({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}`,
        }),
        providesTags: ['classes'],
      }),
      renameClass: build.mutation<RenameClassApiResponse, RenameClassApiArg>({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['classes'],
      }),
      deleteClass: build.mutation<DeleteClassApiResponse, DeleteClassApiArg>({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['classes'],
      }),
      replaceClassCode: build.mutation<
        ReplaceClassCodeApiResponse,
        ReplaceClassCodeApiArg
      >({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/code`,
          method: 'POST',
        }),
        invalidatesTags: ['classes'],
      }),
      exportClassRecord: build.mutation<
        ExportClassRecordApiResponse,
        ExportClassRecordApiArg
      >({
        query: queryArg => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/activity-record`,
          method: 'POST',
        }),
        invalidatesTags: ['classes'],
      }),
      getStudentRecord: build.query<
        GetStudentRecordApiResponse,
        GetStudentRecordApiArg
      >({
        query: queryArg => ({
          url: `/students/${encodeURIComponent(String(queryArg.studentId))}`,
        }),
        providesTags: ['classes'],
      }),
      removeStudent: build.mutation<
        RemoveStudentApiResponse,
        RemoveStudentApiArg
      >({
        query: queryArg => ({
          url: `/students/${encodeURIComponent(String(queryArg.studentId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['classes'],
      }),
      assignStudent: build.mutation<
        AssignStudentApiResponse,
        AssignStudentApiArg
      >({
        query: queryArg => ({
          url: `/students/${encodeURIComponent(String(queryArg.studentId))}/class`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['classes'],
      }),
      releaseStudent: build.mutation<
        ReleaseStudentApiResponse,
        ReleaseStudentApiArg
      >({
        query: queryArg => ({
          url: `/students/${encodeURIComponent(String(queryArg.studentId))}/class`,
          method: 'DELETE',
        }),
        invalidatesTags: ['classes'],
      }),
      renameStudent: build.mutation<
        RenameStudentApiResponse,
        RenameStudentApiArg
      >({
        query: queryArg => ({
          url: `/students/${encodeURIComponent(String(queryArg.studentId))}/name`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['classes'],
      }),
      resetStudentPassword: build.mutation<
        ResetStudentPasswordApiResponse,
        ResetStudentPasswordApiArg
      >({
        query: queryArg => ({
          url: `/students/${encodeURIComponent(String(queryArg.studentId))}/password-reset`,
          method: 'POST',
        }),
        invalidatesTags: ['classes'],
      }),
      exportStudentRecord: build.mutation<
        ExportStudentRecordApiResponse,
        ExportStudentRecordApiArg
      >({
        query: queryArg => ({
          url: `/students/${encodeURIComponent(String(queryArg.studentId))}/activity-record`,
          method: 'POST',
        }),
        invalidatesTags: ['classes'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as classesApi };
export type PreviewRosterApiResponse =
  /** status 200 Successful Response */ RosterPreview;
export type PreviewRosterApiArg = {
  classId: string;
  body: RosterRequest;
};
export type ImportRosterApiResponse =
  /** status 200 Successful Response */ SignInCards;
export type ImportRosterApiArg = {
  classId: string;
  body: RosterRequest;
};
export type ReplaceUnusedCardsApiResponse =
  /** status 200 Successful Response */ SignInCards;
export type ReplaceUnusedCardsApiArg = {
  classId: string;
};
export type GetTeacherOverviewApiResponse =
  /** status 200 Successful Response */ TeacherOverview;
export type GetTeacherOverviewApiArg = void;
export type CreateClassApiResponse =
  /** status 200 Successful Response */ ClassIdentity;
export type CreateClassApiArg = {
  body: ClassRequest;
};
export type GetClassApiResponse =
  /** status 200 Successful Response */ ClassDetail;
export type GetClassApiArg = {
  classId: string;
};
export type RenameClassApiResponse =
  /** status 200 Successful Response */ ClassIdentity;
export type RenameClassApiArg = {
  classId: string;
  body: ClassRequest;
};
export type DeleteClassApiResponse = unknown;
export type DeleteClassApiArg = {
  classId: string;
};
export type ReplaceClassCodeApiResponse =
  /** status 200 Successful Response */ ClassIdentity;
export type ReplaceClassCodeApiArg = {
  classId: string;
};
export type ExportClassRecordApiResponse =
  /** status 200 Successful Response */ ActivityRecordFile;
export type ExportClassRecordApiArg = {
  classId: string;
};
export type GetStudentRecordApiResponse =
  /** status 200 Successful Response */ StudentRecord;
export type GetStudentRecordApiArg = {
  studentId: string;
};
export type RemoveStudentApiResponse = unknown;
export type RemoveStudentApiArg = {
  studentId: string;
};
export type AssignStudentApiResponse = unknown;
export type AssignStudentApiArg = {
  studentId: string;
  body: ClassAssignment;
};
export type ReleaseStudentApiResponse = unknown;
export type ReleaseStudentApiArg = {
  studentId: string;
};
export type RenameStudentApiResponse = unknown;
export type RenameStudentApiArg = {
  studentId: string;
  body: StudentName;
};
export type ResetStudentPasswordApiResponse =
  /** status 200 Successful Response */ SignInCards;
export type ResetStudentPasswordApiArg = {
  studentId: string;
};
export type ExportStudentRecordApiResponse =
  /** status 200 Successful Response */ ActivityRecordFile;
export type ExportStudentRecordApiArg = {
  studentId: string;
};
export type RosterRowStatus =
  'new' | 'unassigned' | 'in_class' | 'in_other_class' | 'invalid_age';
export type RosterPreviewRow = {
  firstName: string;
  lastName: string;
  birthDate: string;
  status: RosterRowStatus;
  username: string | null;
};
export type RosterPreview = {
  rows: RosterPreviewRow[];
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type RosterRequest = {
  text: string;
};
export type SignInCard = {
  name: string;
  username: string;
  password: string;
};
export type SignInCards = {
  schoolName: string;
  schoolCode: string;
  cards: SignInCard[];
};
export type ClassSummary = {
  id: string;
  name: string;
  code: string;
  studentCount: number;
  activeStudentCount: number;
  unconfirmedStudentCount: number;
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
export type WaitingStudent = {
  id: string;
  name: string;
  signInName: string;
  avatar: Avatar | null;
  joinedOn: string;
  isConfirmed: boolean;
  isPaused: boolean;
  confirmBy: string | null;
};
export type TeacherOverview = {
  classes: ClassSummary[];
  unassignedStudents: WaitingStudent[];
};
export type ClassIdentity = {
  id: string;
  name: string;
  code: string;
};
export type ClassRequest = {
  name: string;
};
export type StudentProgress = {
  id: string;
  name: string;
  signInName: string;
  avatar: Avatar | null;
  level: number;
  xp: number;
  weekXp: number;
  activityCount: number;
  lastActiveOn: string | null;
};
export type Interest =
  | 'realistic'
  | 'investigative'
  | 'artistic'
  | 'social'
  | 'enterprising'
  | 'conventional';
export type ClassInterest = {
  interest: Interest;
  studentCount: number;
};
export type ClassDetail = {
  id: string;
  name: string;
  code: string;
  students: StudentProgress[];
  unconfirmedStudents: WaitingStudent[];
  interests: ClassInterest[];
  unusedCardCount: number;
};
export type ActivityRecordFile = {
  fileName: string;
  text: string;
};
export type Skill =
  | 'leadership'
  | 'resilience'
  | 'empathy'
  | 'communication'
  | 'creativity'
  | 'teamwork'
  | 'problem_solving';
export type StudentSkill = {
  skill: Skill;
  level: number;
  xp: number;
};
export type StudentActivity = {
  id: number;
  category: string;
  title: string;
  art: string;
  occurredOn: string;
  xp: number;
  gatsbyBenchmarks: number[];
};
export type StudentRecord = {
  id: string;
  name: string;
  signInName: string;
  avatar: Avatar | null;
  level: number;
  xp: number;
  weekXp: number;
  activityCount: number;
  lastActiveOn: string | null;
  classId: string;
  firstName: string;
  lastName: string;
  displayName: string;
  canResetPassword: boolean;
  skills: StudentSkill[];
  interests: Interest[];
  recentActivities: StudentActivity[];
};
export type ClassAssignment = {
  classId: string;
};
export type StudentName = {
  firstName: string;
  lastName: string;
};
export const {
  usePreviewRosterMutation,
  useImportRosterMutation,
  useReplaceUnusedCardsMutation,
  useCreateClassMutation,
  useRenameClassMutation,
  useDeleteClassMutation,
  useReplaceClassCodeMutation,
  useExportClassRecordMutation,
  useRemoveStudentMutation,
  useAssignStudentMutation,
  useReleaseStudentMutation,
  useRenameStudentMutation,
  useResetStudentPasswordMutation,
  useExportStudentRecordMutation,
} = injectedRtkApi;
