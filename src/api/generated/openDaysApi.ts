import { baseApi as api } from '../baseApi';
export const addTagTypes = ['open-days'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listOpenDays: build.query<ListOpenDaysApiResponse, ListOpenDaysApiArg>({
        query: queryArg => ({
          url: `/courses/${encodeURIComponent(String(queryArg.courseId))}/open-days`,
        }),
        providesTags: ['open-days'],
      }),
      listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
        query: () => ({ url: `/bookings` }),
        providesTags: ['open-days'],
      }),
      bookOpenDay: build.mutation<BookOpenDayApiResponse, BookOpenDayApiArg>({
        query: queryArg => ({
          url: `/bookings`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['open-days'],
      }),
      cancelBooking: build.mutation<
        CancelBookingApiResponse,
        CancelBookingApiArg
      >({
        query: queryArg => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}`,
          method: 'DELETE',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['open-days'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as openDaysApi };
export type ListOpenDaysApiResponse =
  /** status 200 Successful Response */ PageOpenDayEvent;
export type ListOpenDaysApiArg = {
  courseId: string;
};
export type ListBookingsApiResponse =
  /** status 200 Successful Response */ PageOpenDayBooking;
export type ListBookingsApiArg = void;
export type BookOpenDayApiResponse =
  /** status 200 Successful Response */ SavedBooking;
export type BookOpenDayApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: BookingCreate;
};
export type CancelBookingApiResponse =
  /** status 200 Successful Response */ WriteResponse;
export type CancelBookingApiArg = {
  bookingId: string;
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
};
export type OpenDayEvent = {
  day: string;
  title: string;
  startTime: string | null;
  endTime: string | null;
  url: string | null;
  isSample: boolean;
};
export type PageOpenDayEvent = {
  items: OpenDayEvent[];
  totalCount: number;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type OpenDayBooking = {
  id: string;
  courseId: string;
  courseTitle: string;
  providerName: string;
  day: string;
  event: OpenDayEvent | null;
  registrationUrl: string | null;
  remindAt: string;
  calendarEntry: string;
};
export type PageOpenDayBooking = {
  items: OpenDayBooking[];
  totalCount: number;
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
export type SavedBooking = {
  reward: Reward | null;
  booking: OpenDayBooking;
};
export type BookingCreate = {
  id: string;
  courseId: string;
  day: string;
};
export type WriteResponse = {
  reward: Reward | null;
};
export const { useBookOpenDayMutation, useCancelBookingMutation } =
  injectedRtkApi;
