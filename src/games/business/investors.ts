import type { ArtName } from '../../theme/art.generated';
import { listDeals } from './business';
import type { Business, InvestorId, Priority } from './types';

export const INVESTORS: Record<
  InvestorId,
  { art: ArtName; priority: Priority }
> = {
  amara: {
    art: 'woman_office_worker_medium_dark_skin_tone',
    priority: 'profit',
  },
  jonah: { art: 'man_technologist_light_skin_tone', priority: 'growth' },
  wen: { art: 'cook_medium_dark_skin_tone', priority: 'customers' },
  ruth: { art: 'woman_teacher_light_skin_tone', priority: 'profit' },
  kofi: { art: 'man_office_worker_dark_skin_tone', priority: 'growth' },
  isla: { art: 'woman_with_headscarf_medium_skin_tone', priority: 'customers' },
};

export const ROUND_INVESTOR_IDS: InvestorId[][] = [
  ['amara', 'jonah', 'wen'],
  ['ruth', 'kofi', 'isla'],
];

export interface InvestorBenefits {
  unitCostFactor: number;
  marketingFactor: number;
  demandFactor: number;
}

/** Besides money, each investor brings help that matches their priority. */
export function getInvestorBenefits(business: Business): InvestorBenefits {
  const countInvestors = (priority: Priority) =>
    listDeals(business).filter(
      deal => INVESTORS[deal.investorId].priority === priority,
    ).length;
  return {
    unitCostFactor: 0.9 ** countInvestors('profit'),
    marketingFactor: 1.3 ** countInvestors('growth'),
    demandFactor: 1.1 ** countInvestors('customers'),
  };
}
