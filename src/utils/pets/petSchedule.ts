import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import type { PetSummary } from '../../api/generated/petsApi';
import { formatDate } from '../format';

/** After school, in the device's time zone, so that it never arrives at night. */
const REMINDER_TIME = { hours: 16, minutes: 30, seconds: 0, milliseconds: 0 };

/** Returns whether `pet` was last fed on the UK date of `instant`. */
export function isFedOn(
  pet: Pick<PetSummary, 'lastFedAt'>,
  instant: Date,
): boolean {
  return (
    pet.lastFedAt !== null &&
    formatDate(pet.lastFedAt) === formatDate(instant.toISOString())
  );
}

/** Returns the first reminder time after `now` on a day when `pet` has not been fed. */
export function getNextReminderTime(
  pet: Pick<PetSummary, 'lastFedAt'>,
  now: Date,
): Date {
  const timeToday = set(now, REMINDER_TIME);
  return timeToday > now && !isFedOn(pet, timeToday)
    ? timeToday
    : addDays(timeToday, 1);
}
