import type { ExperienceCategory } from '../../api/generated/passportApi';
import type { ArtName } from '../../theme/art.generated';

export const CATEGORY_ART: Record<ExperienceCategory, ArtName> = {
  club: 'performing_arts',
  job: 'pound_banknote',
  caring: 'heart_hands',
  volunteering: 'seedling',
  sport: 'basketball',
  project: 'light_bulb',
};
