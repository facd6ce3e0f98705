import type { VACANCY_URLS } from '../../config/apprenticeships';
import { useProfile } from '../useProfile';

/** Returns the nation whose apprenticeship scheme applies to the student. */
export function useNation(): keyof typeof VACANCY_URLS {
  const { regionCode } = useProfile();
  if (regionCode === 'northern_ireland') {
    return 'northernIreland';
  }
  return regionCode === 'scotland' || regionCode === 'wales'
    ? regionCode
    : 'england';
}
