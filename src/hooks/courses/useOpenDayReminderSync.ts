import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type OpenDayBooking,
  openDaysApi,
} from '../../api/generated/openDaysApi';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { useCachedQuery } from '../useCachedQuery';

function getReminderId(booking: OpenDayBooking): string {
  return `open-day-${booking.id}`;
}

/**
 * Keeps the device's reminders equal to the student's bookings, including those made or cancelled on
 * another device. Mount it once, where it outlives the screens that change bookings.
 */
export function useOpenDayReminderSync(): void {
  const { t } = useTranslation('courses');
  const { push } = useServices();
  const bookings = useCachedQuery(openDaysApi.endpoints.listBookings, undefined)
    .data?.items;
  const isEnabled = useAppSelector(
    state => state.preferences.isOpenDayReminderEnabled,
  );
  const previousBookings = useRef<OpenDayBooking[]>([]);

  useEffect(() => {
    if (!bookings) {
      return;
    }
    const dueBookings = bookings.filter(
      booking => isEnabled && Date.parse(booking.remindAt) > Date.now(),
    );
    const dueIds = dueBookings.map(getReminderId);
    const knownIds = new Set(
      [...previousBookings.current, ...bookings].map(getReminderId),
    );
    previousBookings.current = bookings;

    // A call fails while notifications are blocked, which the student was told when booking.
    Promise.allSettled([
      ...[...knownIds]
        .filter(id => !dueIds.includes(id))
        .map(id => push.cancel(id)),
      ...dueBookings.map(booking =>
        push.schedule({
          id: getReminderId(booking),
          title: t('openDays.reminderTitle'),
          body: t('openDays.reminderBody', {
            provider: booking.providerName,
            course: booking.courseTitle,
          }),
          timestamp: Date.parse(booking.remindAt),
        }),
      ),
    ]);
  }, [bookings, isEnabled, push, t]);
}
