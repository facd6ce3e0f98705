import type {
  MarketEvent,
  MarketStallContent,
  StallProduct,
} from '../../api/generated/arcadeApi';
import { clampNumber, sumNumbers } from '../../utils/arithmetic';
import { getItemAt } from '../collections';
import {
  createRandom,
  pickBoolean,
  pickInteger,
  pickItem,
  pickNumber,
  sampleItems,
} from '../random';

export const DAY_COUNT = 7;
export const STARTING_CASH_PENCE = 6000;
export const PITCH_FEE_PENCE = 1000;
export const PRICE_STEP_PENCE = 25;
export const STOCK_STEP = 5;
const MAX_STOCK = 150;
/** In order, so that a wrong forecast is wrong by one position. */
const WEATHER_KINDS = ['hot', 'mild', 'wet', 'cold'] as const;
const FORECAST_ACCURACY = 0.8;
/** The customers at the usual price, before the weather and the event. */
const BASE_DEMAND = 40;
const DEMAND_NOISE = 0.1;
const PENCE_PER_POUND = 100;

export type Weather = (typeof WEATHER_KINDS)[number];

export interface MarketDay {
  forecast: Weather;
  weather: Weather;
  event: MarketEvent;
  noiseFactor: number;
}

export interface StallPlan {
  pricePence: number;
  stock: number;
}

export interface DayReport extends StallPlan {
  demand: number;
  soldCount: number;
  revenuePence: number;
  costPence: number;
}

export interface StallState {
  product: StallProduct;
  days: MarketDay[];
  cashPence: number;
  reports: DayReport[];
}

export function createStallState(
  content: MarketStallContent,
  seed: number,
): StallState {
  const random = createRandom(seed);
  const days = sampleItems(random, content.events, DAY_COUNT).map(event => {
    const forecastIndex = pickInteger(random, 0, WEATHER_KINDS.length - 1);
    const error = pickBoolean(random, FORECAST_ACCURACY)
      ? 0
      : pickItem(random, [-1, 1]);
    return {
      forecast: getItemAt(WEATHER_KINDS, forecastIndex),
      weather: getItemAt(
        WEATHER_KINDS,
        clampNumber(forecastIndex + error, 0, WEATHER_KINDS.length - 1),
      ),
      event,
      noiseFactor: pickNumber(random, 1 - DEMAND_NOISE, 1 + DEMAND_NOISE),
    };
  });
  return {
    product: pickItem(random, content.products),
    days,
    cashPence: STARTING_CASH_PENCE,
    reports: [],
  };
}

export function getMaxPricePence(product: StallProduct): number {
  return product.usualPricePence * 2;
}

export function getMaxStock({ cashPence, product }: StallState): number {
  const affordableCount =
    Math.max(0, cashPence - PITCH_FEE_PENCE) / product.unitCostPence;
  return Math.min(
    MAX_STOCK,
    Math.floor(affordableCount / STOCK_STEP) * STOCK_STEP,
  );
}

/** Demand falls in a straight line with price. Weather that suits the product also raises the price limit. */
export function estimateDemand(
  product: StallProduct,
  weather: Weather,
  event: MarketEvent,
  pricePence: number,
): number {
  const appeal = product.weatherAppeal[weather];
  const priceLimit = product.usualPricePence * (1.3 + 0.5 * appeal);
  const priceFactor =
    Math.max(0, priceLimit - pricePence) /
    (priceLimit - product.usualPricePence);
  return BASE_DEMAND * appeal * event.crowdFactor * Math.min(priceFactor, 2);
}

/** Unsold stock is not carried over. `plan.stock` is limited to what the cash can buy. */
export function playDay(state: StallState, plan: StallPlan): StallState {
  const { weather, event, noiseFactor } = getItemAt(
    state.days,
    state.reports.length,
  );
  const stock = Math.min(plan.stock, getMaxStock(state));
  const demand = Math.round(
    estimateDemand(state.product, weather, event, plan.pricePence) *
      noiseFactor,
  );
  const soldCount = Math.min(stock, demand);
  const revenuePence = soldCount * plan.pricePence;
  const costPence = stock * state.product.unitCostPence + PITCH_FEE_PENCE;
  return {
    ...state,
    cashPence: state.cashPence + revenuePence - costPence,
    reports: [
      ...state.reports,
      { ...plan, stock, demand, soldCount, revenuePence, costPence },
    ],
  };
}

export function getProfitPence(report: DayReport): number {
  return report.revenuePence - report.costPence;
}

export function isStallGameOver(state: StallState): boolean {
  return state.reports.length === DAY_COUNT || getMaxStock(state) === 0;
}

/** The week's profit in whole pounds. */
export function calculateStallScore({ reports }: StallState): number {
  return Math.max(
    0,
    Math.floor(sumNumbers(reports.map(getProfitPence)) / PENCE_PER_POUND),
  );
}
