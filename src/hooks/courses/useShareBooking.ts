import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenDayBooking } from '../../api/generated/openDaysApi';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../useToast';

/** Returns a function that offers a booking's calendar entry in the share sheet. */
export function useShareBooking(): (booking: OpenDayBooking) => void {
  const { t } = useTranslation('courses');
  const { share } = useServices();
  const showToast = useToast();

  return useCallback(
    booking => {
      share
        .shareTextFile({
          fileName: `open-day-${booking.day}.ics`,
          mimeType: 'text/calendar',
          text: booking.calendarEntry,
        })
        .catch(() => showToast('error', t('openDays.calendarFailed')));
    },
    [share, showToast, t],
  );
}
