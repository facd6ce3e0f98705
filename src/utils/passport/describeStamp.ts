import i18next from 'i18next';
import type { PassportStamp } from '../../api/generated/passportApi';
import { formatDate } from '../format';

/** Returns where a stamp came from and its date, so that a simulation is never read as real work. */
export function describeStamp({
  category,
  isSimulation,
  occurredOn,
}: PassportStamp): string {
  const source = category
    ? i18next.t(`skills:passport.categories.${category}`)
    : i18next.t(
        isSimulation
          ? 'skills:passport.simulation'
          : 'skills:passport.placement',
      );
  return `${source} · ${formatDate(occurredOn)}`;
}
