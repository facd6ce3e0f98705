import type { Stage } from '../../games/business/business';

/** The screen on which each stage is played. */
export const STAGE_ROUTES = {
  brand: 'BrandStudio',
  pitch: 'Pitch',
  offers: 'InvestorOffers',
  trading: 'MonthPlan',
  completed: 'NewBusiness',
  failed: 'NewBusiness',
} as const satisfies Record<Stage, string>;
