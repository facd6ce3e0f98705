import type { ApprenticeshipStage } from '../api/generated/apprenticeshipTrackerApi';
import type { ArtName } from '../theme/art.generated';
import { colors } from '../theme/tokens';

export const APPRENTICESHIP_LEVELS = [2, 3, 4, 5, 6, 7] as const;

export type ApprenticeshipLevel = (typeof APPRENTICESHIP_LEVELS)[number];

/** The stages of a successful application, in order. */
export const PROGRESS_STAGES: ApprenticeshipStage[] = [
  'interested',
  'applied',
  'interview',
  'offer',
  'accepted',
];

export const STAGE_APPEARANCE: Record<
  ApprenticeshipStage,
  { art: ArtName; color: string }
> = {
  interested: { art: 'eyes', color: colors.lilac },
  applied: { art: 'incoming_envelope', color: colors.blue },
  interview: { art: 'speech_balloon', color: colors.pink },
  offer: { art: 'party_popper', color: colors.primary },
  accepted: { art: 'handshake', color: colors.success },
  closed: { art: 'seedling', color: colors.textMuted },
};

export const VACANCY_URLS = {
  england: 'https://www.gov.uk/apply-apprenticeship',
  scotland: 'https://www.apprenticeships.scot/find-a-vacancy/',
  wales: 'https://careerswales.gov.wales/apprenticeship-search',
  northernIreland:
    'https://www.nidirect.gov.uk/services/search-apprenticeship-opportunities',
} as const;
