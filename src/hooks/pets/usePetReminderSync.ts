import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { petsApi } from '../../api/generated/petsApi';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { getNextReminderTime } from '../../utils/pets/petSchedule';
import { useCachedQuery } from '../useCachedQuery';

const REMINDER_ID = 'pet';

/** Keeps the daily pet reminder scheduled while its preference is on. Mount it once, above the screens. */
export function usePetReminderSync(): void {
  const { t } = useTranslation('dorm');
  const { push } = useServices();
  const isEnabled = useAppSelector(
    state => state.preferences.isPetReminderEnabled,
  );
  const pet = useCachedQuery(petsApi.endpoints.getPetCare, undefined, {
    isSkipped: !isEnabled,
  }).data?.pet;
  const wasEnabled = useRef(isEnabled);

  useEffect(() => {
    // A call fails while notifications are blocked, which Settings reports when the switch is turned on.
    if (isEnabled && pet) {
      Promise.allSettled([
        push.schedule({
          id: REMINDER_ID,
          title: t('pet.reminderTitle', { name: pet.name }),
          body: t('pet.reminderBody'),
          timestamp: getNextReminderTime(pet, new Date()).getTime(),
          repeatsDaily: true,
        }),
      ]);
    } else if (!isEnabled && wasEnabled.current) {
      Promise.allSettled([push.cancel(REMINDER_ID)]);
    }
    wasEnabled.current = isEnabled;
  }, [isEnabled, pet, push, t]);
}
