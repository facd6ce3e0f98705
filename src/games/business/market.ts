import { createRandom, deriveSeed, pickNumber } from '../random';
import { getAudienceId, GROUPS } from './brand';
import { getPosition } from './business';
import { getEventEffect } from './events';
import { IDEAS, type Idea } from './ideas';
import { getInvestorBenefits } from './investors';
import type { Business, MonthDecision } from './types';

/** Actual demand differs from the expected demand by up to this fraction. */
export const DEMAND_VARIATION = 0.18;
const AWARENESS_RETENTION = 0.88;
const MAX_MARKETING_REACH = 0.35;
const MARKETING_SCALE = 2450;
const MAX_WORD_OF_MOUTH = 3;

export function getSeasonFactor(idea: Idea, month: number): number {
  const angle = ((month - 1 - idea.peakMonthIndex) / 12) * 2 * Math.PI;
  return 1 + idea.seasonAmplitude * Math.cos(angle);
}

/** Returns the price that customers think fair. It differs between towns, which the seed stands for. */
export function getFairPrice(business: Business): number {
  const townFactor = pickNumber(
    createRandom(deriveSeed(business.seed, 'town')),
    0.88,
    1.15,
  );
  const { fairPriceFactor } = GROUPS[getAudienceId(business)];
  return IDEAS[business.ideaId].typicalPrice * fairPriceFactor * townFactor;
}

/** Awareness fades each month. Marketing wins over a fraction of those who remain, so its returns diminish. */
export function getNextAwareness(
  business: Business,
  decision: MonthDecision,
): number {
  const { awareness, reputation } = getPosition(business);
  const retained = awareness * AWARENESS_RETENTION;
  const effectiveSpend =
    decision.marketingSpend * getInvestorBenefits(business).marketingFactor;
  const marketingGain =
    (100 - retained) *
    MAX_MARKETING_REACH *
    (1 - Math.exp(-effectiveSpend / MARKETING_SCALE));
  const wordOfMouth = (MAX_WORD_OF_MOUTH * (reputation - 40)) / 60;
  const eventGain = getEventEffect(business, decision.eventChoice).awareness;
  return Math.round(
    Math.min(
      100,
      Math.max(1, retained + marketingGain + wordOfMouth + eventGain),
    ),
  );
}

export function getExpectedDemand(
  business: Business,
  decision: MonthDecision,
): number {
  const idea = IDEAS[business.ideaId];
  const audienceId = getAudienceId(business);
  const relativePrice = decision.price / getFairPrice(business);
  const factors = [
    idea.groupDemand[audienceId],
    getSeasonFactor(idea, business.months.length + 1),
    getNextAwareness(business, decision) / 100,
    0.5 + (0.6 * business.brandScore) / 100,
    0.6 + (0.7 * getPosition(business).reputation) / 100,
    Math.exp(-GROUPS[audienceId].priceSensitivity * (relativePrice - 1)),
    getEventEffect(business, decision.eventChoice).demandFactor,
    getInvestorBenefits(business).demandFactor,
  ];
  return factors.reduce((demand, factor) => demand * factor, idea.marketSize);
}

export function drawDemand(
  business: Business,
  decision: MonthDecision,
): number {
  const random = createRandom(
    deriveSeed(business.seed, 'demand', business.months.length),
  );
  const variation = pickNumber(
    random,
    1 - DEMAND_VARIATION,
    1 + DEMAND_VARIATION,
  );
  return Math.round(getExpectedDemand(business, decision) * variation);
}
