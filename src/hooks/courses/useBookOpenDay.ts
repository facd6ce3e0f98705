import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CourseDetail } from '../../api/generated/coursesApi';
import type {
  OpenDayBooking,
  OpenDayEvent,
} from '../../api/generated/openDaysApi';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { bookOpenDayWrite } from '../../store/writes/coursesWrites';
import { useToast } from '../useToast';
import { useWrite } from '../useWrite';
import { useShareBooking } from './useShareBooking';

/** Returns a function that books `day`, then shares its calendar entry once that appears in `bookings`. */
export function useBookOpenDay(
  course: CourseDetail,
  bookings: readonly OpenDayBooking[],
): (day: string, event?: OpenDayEvent) => Promise<void> {
  const { t } = useTranslation('courses');
  const { ids, push } = useServices();
  const showToast = useToast();
  const queueBooking = useWrite(bookOpenDayWrite);
  const shareBooking = useShareBooking();
  const isReminderEnabled = useAppSelector(
    state => state.preferences.isOpenDayReminderEnabled,
  );
  const [unsharedId, setUnsharedId] = useState<string>();
  const confirmedBooking = bookings.find(
    booking => booking.id === unsharedId && booking.calendarEntry !== '',
  );

  useEffect(() => {
    if (confirmedBooking) {
      setUnsharedId(undefined);
      shareBooking(confirmedBooking);
    }
  }, [confirmedBooking, shareBooking]);

  return async (day, event) => {
    const id = ids.createUuid();
    queueBooking({
      body: { id, courseId: course.id, day },
      preview: {
        courseTitle: course.title,
        providerName: course.providerName,
        event: event ?? null,
        registrationUrl: event?.url ?? course.providerWebsite,
      },
    });
    const isBlocked =
      isReminderEnabled && !(await push.requestPermission().catch(() => false));
    showToast(
      'success',
      t(isBlocked ? 'openDays.noPermission' : 'openDays.saved'),
    );
    // The share sheet waits for the permission prompt: a phone shows one at a time.
    setUnsharedId(id);
  };
}
