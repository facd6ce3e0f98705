import { clampNumber } from '../../utils/arithmetic';
import { getLastReport, getPosition, getStage } from './business';
import { getEventEffect } from './events';
import { IDEAS } from './ideas';
import { getInvestorBenefits } from './investors';
import {
  DEMAND_VARIATION,
  drawDemand,
  getExpectedDemand,
  getFairPrice,
  getNextAwareness,
} from './market';
import type { Business, MonthDecision, MonthReport } from './types';

export const MONTHLY_WAGE = 1100;
export const HIRING_COST = 400;
export const MAX_STAFF_COUNT = 5;
export const MARKETING_STEP = 100;
export const MAX_MARKETING_SPEND = 3000;
export const BULK_DISCOUNT = 0.1;
export const OVERPRICED_RATIO = 1.25;
export const OVERWORKED_RATIO = 0.95;
const BULK_ORDER_CAPACITY_MULTIPLE = 2;
const MAX_ORDER_CAPACITY_MULTIPLE = 8;

export interface MonthPlan {
  minDemandCount: number;
  maxDemandCount: number;
  capacityCount: number;
  availableCount: number;
  stockPurchaseCost: number;
  /** Stock, marketing and the event are paid before any sale. */
  upfrontCost: number;
  staffCost: number;
  /** Wages and rent are paid at the end of the month, so sales can cover them. */
  monthEndCost: number;
  isAffordable: boolean;
  /** The closing cash if demand is at the bottom of the forecast. */
  minClosingCash: number;
}

export function getDecisionLimits(business: Business) {
  const { typicalPrice, priceStep, capacityPerPerson } = IDEAS[business.ideaId];
  return {
    minPrice: Math.round(typicalPrice / 2 / priceStep) * priceStep,
    maxPrice: typicalPrice * 2,
    bulkOrderCount: capacityPerPerson * BULK_ORDER_CAPACITY_MULTIPLE,
    maxOrderCount: capacityPerPerson * MAX_ORDER_CAPACITY_MULTIPLE,
  };
}

/** Returns what the founder can know about `decision` before the month is played. */
export function planMonth(
  business: Business,
  decision: MonthDecision,
): MonthPlan {
  const idea = IDEAS[business.ideaId];
  const position = getPosition(business);
  const effect = getEventEffect(business, decision.eventChoice);
  const isBulkOrder =
    decision.orderCount >= getDecisionLimits(business).bulkOrderCount;
  const unitCost =
    idea.unitCost *
    effect.unitCostFactor *
    getInvestorBenefits(business).unitCostFactor *
    (isBulkOrder ? 1 - BULK_DISCOUNT : 1);
  const stockPurchaseCost = Math.round(decision.orderCount * unitCost);
  const upfrontCost = stockPurchaseCost + decision.marketingSpend + effect.cost;
  const hireCount = Math.max(0, decision.staffCount - position.staffCount);
  const staffCost =
    decision.staffCount * MONTHLY_WAGE + hireCount * HIRING_COST;
  const expectedDemand = getExpectedDemand(business, decision);
  const minDemandCount = Math.round(expectedDemand * (1 - DEMAND_VARIATION));
  const capacityCount = Math.round(
    idea.capacityPerPerson * (1 + decision.staffCount) * effect.capacityFactor,
  );
  const availableCount = position.stockCount + decision.orderCount;
  const minRevenue =
    Math.min(minDemandCount, capacityCount, availableCount) * decision.price;
  const monthEndCost = staffCost + idea.rent;
  return {
    minDemandCount,
    maxDemandCount: Math.round(expectedDemand * (1 + DEMAND_VARIATION)),
    capacityCount,
    availableCount,
    stockPurchaseCost,
    upfrontCost,
    staffCost,
    monthEndCost,
    isAffordable: upfrontCost <= business.cash,
    minClosingCash: business.cash - upfrontCost + minRevenue - monthEndCost,
  };
}

/** Starts from last month's decision, so that the founder changes only what needs changing. */
export function getInitialDecision(business: Business): MonthDecision {
  const idea = IDEAS[business.ideaId];
  const decision: MonthDecision = {
    price: idea.typicalPrice,
    orderCount:
      Math.round(idea.capacityPerPerson / 2 / idea.orderStep) * idea.orderStep,
    marketingSpend: MARKETING_STEP * 2,
    staffCount: 0,
    ...getLastReport(business)?.decision,
    eventChoice: 'decline',
  };
  return planMonth(business, decision).isAffordable
    ? decision
    : { ...decision, orderCount: 0, marketingSpend: 0 };
}

function getServiceReputationChange(
  business: Business,
  price: number,
  sales: Pick<MonthReport, 'demandCount' | 'soldCount' | 'capacityCount'>,
): number {
  const missedFraction = 1 - sales.soldCount / Math.max(1, sales.demandCount);
  const relativePrice = price / getFairPrice(business);
  const serviceChange = 3 - missedFraction * 16;
  const overworkChange =
    sales.soldCount >= sales.capacityCount * OVERWORKED_RATIO ? -2 : 0;
  const priceChange = relativePrice > OVERPRICED_RATIO ? -4 : 0;
  // A high reputation is harder to keep, and a low one recovers.
  const reversion = (50 - getPosition(business).reputation) * 0.06;
  return serviceChange + overworkChange + priceChange + reversion;
}

export function playMonth(
  business: Business,
  decision: MonthDecision,
): Business {
  const plan = planMonth(business, decision);
  if (getStage(business) !== 'trading') {
    throw new RangeError(`stage is ${getStage(business)}, expected trading`);
  }
  if (!plan.isAffordable) {
    throw new RangeError(
      `upfrontCost ${plan.upfrontCost} exceeds cash ${business.cash}`,
    );
  }
  const idea = IDEAS[business.ideaId];
  const position = getPosition(business);
  const effect = getEventEffect(business, decision.eventChoice);

  const demandCount = drawDemand(business, decision);
  const soldCount = Math.min(
    demandCount,
    plan.availableCount,
    plan.capacityCount,
  );
  const wastedCount = Math.round(
    (plan.availableCount - soldCount) * idea.wasteRate,
  );
  const sales = { demandCount, soldCount, capacityCount: plan.capacityCount };

  // Stock is valued at its average cost.
  const availableValue = position.stockValue + plan.stockPurchaseCost;
  const getStockValue = (count: number) =>
    Math.round((availableValue * count) / Math.max(1, plan.availableCount));
  const costOfSales = getStockValue(soldCount);
  const wasteCost = getStockValue(soldCount + wastedCount) - costOfSales;

  const revenue = soldCount * decision.price;
  const overheads = decision.marketingSpend + effect.cost + plan.monthEndCost;
  const reputation =
    position.reputation +
    effect.reputation +
    getServiceReputationChange(business, decision.price, sales);
  const report: MonthReport = {
    decision,
    ...sales,
    wastedCount,
    revenue,
    costOfSales,
    wasteCost,
    staffCost: plan.staffCost,
    rentCost: idea.rent,
    eventCost: effect.cost,
    profit: revenue - costOfSales - wasteCost - overheads,
    stockPurchaseCost: plan.stockPurchaseCost,
    openingCash: business.cash,
    closingCash: business.cash + revenue - plan.upfrontCost - plan.monthEndCost,
    stockCount: plan.availableCount - soldCount - wastedCount,
    stockValue: availableValue - costOfSales - wasteCost,
    awareness: getNextAwareness(business, decision),
    reputation: Math.round(clampNumber(reputation, 0, 100)),
  };
  return {
    ...business,
    months: [...business.months, report],
    cash: report.closingCash,
  };
}
