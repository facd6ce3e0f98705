import { getStage, getValuation } from './business';
import type { BusinessPortfolio, PastBusiness } from './types';

const MAX_PAST_BUSINESS_COUNT = 10;

export function getBestValue(past: PastBusiness[]): number {
  return Math.max(0, ...past.map(business => business.founderValue));
}

/** Moves the current business to the front of the past ones. The oldest is dropped, unless it is the best. */
export function archiveBusiness({
  current,
  past,
}: BusinessPortfolio): BusinessPortfolio {
  if (!current) {
    return { current, past };
  }
  const stage = getStage(current);
  const archived: PastBusiness = {
    id: current.id,
    ideaId: current.ideaId,
    name: current.name,
    outcome: stage === 'completed' || stage === 'failed' ? stage : 'closed',
    brandTestCount: current.brandTestCount,
    roundCount: current.rounds.length,
    monthCount: current.months.length,
    founderValue:
      stage === 'completed' ? getValuation(current).founderValue : 0,
  };
  const businesses = [archived, ...past];
  if (businesses.length > MAX_PAST_BUSINESS_COUNT) {
    const newerBusinesses = businesses.slice(0, -1);
    const isOldestBest =
      getBestValue(businesses) > getBestValue(newerBusinesses);
    businesses.splice(isOldestBest ? -2 : -1, 1);
  }
  return { current: null, past: businesses };
}
