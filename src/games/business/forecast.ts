import type { MonthPlan } from './month';

export type SalesLimit = 'stock' | 'capacity' | 'surplus' | 'balanced';

/** Each quantity as a fraction of the largest of the three. */
export interface ForecastFractions {
  demand: number;
  stock: number;
  capacity: number;
}

export function getSalesLimit({
  minDemandCount,
  maxDemandCount,
  availableCount,
  capacityCount,
}: MonthPlan): SalesLimit {
  if (Math.min(availableCount, capacityCount) < minDemandCount) {
    return availableCount < capacityCount ? 'stock' : 'capacity';
  }
  return availableCount > Math.min(maxDemandCount, capacityCount)
    ? 'surplus'
    : 'balanced';
}

export function getForecastFractions({
  minDemandCount,
  maxDemandCount,
  availableCount,
  capacityCount,
}: MonthPlan): ForecastFractions {
  const scale = Math.max(maxDemandCount, availableCount, capacityCount);
  return {
    demand: (minDemandCount + maxDemandCount) / 2 / scale,
    stock: availableCount / scale,
    capacity: capacityCount / scale,
  };
}
