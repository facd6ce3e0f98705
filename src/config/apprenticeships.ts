import type { ApprenticeshipStage } from '../api/generated/apprenticeshipTrackerApi';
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

export const STAGE_COLORS: Record<ApprenticeshipStage, string> = {
  interested: colors.lilac,
  applied: colors.blue,
  interview: colors.primary,
  offer: colors.success,
  accepted: colors.success,
  closed: colors.textMuted,
};

export const VACANCY_URLS = {
  england: 'https://www.gov.uk/apply-apprenticeship',
  scotland: 'https://www.apprenticeships.scot',
  wales: 'https://careerswales.gov.wales/apprenticeships',
  northernIreland: 'https://www.nidirect.gov.uk/campaigns/apprenticeships',
} as const;
