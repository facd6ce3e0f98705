import {
  choicesApi,
  type CourseApplication,
} from '../../api/generated/choicesApi';
import { coursesApi, type CourseSummary } from '../../api/generated/coursesApi';
import {
  type OpenDayBooking,
  openDaysApi,
  type SavedBooking,
} from '../../api/generated/openDaysApi';
import { findFreeSlot } from '../../utils/courses/choiceSlots';
import { patchQuery, type QueryPatch } from '../writeQueue/queryPatch';
import {
  defineWrite,
  type WriteArgument,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

function patchApplication(
  recipe: (application: CourseApplication) => void,
): QueryPatch[] {
  return [patchQuery(choicesApi.endpoints.getApplication, undefined, recipe)];
}

/** Replaces the booking with `bookingId` by `replacements`. */
function patchBookings(
  bookingId: string,
  replacements: OpenDayBooking[],
): QueryPatch[] {
  return [
    patchQuery(openDaysApi.endpoints.listBookings, undefined, page => {
      page.items = [
        ...page.items.filter(booking => booking.id !== bookingId),
        ...replacements,
      ].sort((left, right) => left.day.localeCompare(right.day));
      page.totalCount = page.items.length;
    }),
  ];
}

export const exploreCourseWrite = defineWrite(
  coursesApi.endpoints.exploreCourse,
  {
    getPatches: ({ courseId }) => [
      patchQuery(coursesApi.endpoints.getCourse, { courseId }, course => {
        course.isExplored = true;
      }),
    ],
  },
);

export const recordComparisonWrite = defineWrite(
  coursesApi.endpoints.recordCourseComparison,
);

/** `course` is not sent: it fills the slot until the server answers. */
export const addChoiceWrite: WriteDefinition<
  WriteArgument<typeof choicesApi.endpoints.addChoice> & {
    course: CourseSummary;
  }
> = {
  endpointName: choicesApi.endpoints.addChoice.name,
  getPatches: ({ course }) =>
    patchApplication(application => {
      const slot = findFreeSlot(application);
      if (
        slot !== undefined &&
        !application.choices.some(choice => choice.course.id === course.id)
      ) {
        application.choices.push({
          slot,
          course,
          status: 'considering',
          reply: null,
          hasEarlyDeadline: false,
        });
      }
    }),
};

export const updateChoiceWrite = defineWrite(
  choicesApi.endpoints.updateChoice,
  {
    getPatches: ({ courseId, body }) =>
      patchApplication(application => {
        const choice = application.choices.find(
          item => item.course.id === courseId,
        );
        if (choice) {
          choice.status = body.status;
          choice.reply = body.reply ?? null;
        }
      }),
  },
);

export const removeChoiceWrite = defineWrite(
  choicesApi.endpoints.removeChoice,
  {
    getPatches: ({ courseId }) =>
      patchApplication(application => {
        application.choices = application.choices.filter(
          choice => choice.course.id !== courseId,
        );
      }),
  },
);

type BookingPreview = Pick<
  OpenDayBooking,
  'courseTitle' | 'providerName' | 'event' | 'registrationUrl'
>;

/** `preview` is not sent. Until the server answers, the booking has no calendar entry or reminder time. */
export const bookOpenDayWrite: WriteDefinition<
  WriteArgument<typeof openDaysApi.endpoints.bookOpenDay> & {
    preview: BookingPreview;
  },
  SavedBooking
> = {
  endpointName: openDaysApi.endpoints.bookOpenDay.name,
  getPatches: ({ body, preview }, result) =>
    patchBookings(body.id, [
      result?.booking ?? {
        ...body,
        ...preview,
        calendarEntry: '',
        remindAt: '',
      },
    ]),
};

export const cancelBookingWrite = defineWrite(
  openDaysApi.endpoints.cancelBooking,
  {
    getPatches: ({ bookingId }) => patchBookings(bookingId, []),
  },
);

export const coursesWrites: WriteDefinition[] = [
  exploreCourseWrite,
  recordComparisonWrite,
  addChoiceWrite,
  updateChoiceWrite,
  removeChoiceWrite,
  bookOpenDayWrite,
  cancelBookingWrite,
];
