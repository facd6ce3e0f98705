import { getItemAt } from '../../src/games/collections';
import {
  calculateStallScore,
  createStallState,
  estimateDemand,
  getMaxPricePence,
  getMaxStock,
  getProfitPence,
  isStallGameOver,
  playDay,
  PRICE_STEP_PENCE,
  type StallPlan,
  type StallState,
  STARTING_CASH_PENCE,
  STOCK_STEP,
} from '../../src/games/market-stall/rules';
import { createRandom, pickInteger, type Random } from '../../src/games/random';
import { roundToStep, sumNumbers } from '../../src/utils/arithmetic';
import { content } from './support/arcadeContent';
import {
  assertForAnySeed,
  calculateMeanScore,
  describeSimulation,
  SEEDS,
} from './support/simulation';

const createGame = (seed: number) =>
  createStallState(content.marketStall, seed);

function playGame(
  seed: number,
  choosePlan: (state: StallState) => StallPlan,
): StallState {
  let state = createGame(seed);
  while (!isStallGameOver(state)) {
    state = playDay(state, choosePlan(state));
  }
  return state;
}

/** Picks the price with the best expected profit under the forecast, and stocks for it. */
function planFromForecast({ product, days, reports }: StallState): StallPlan {
  const { forecast, event } = getItemAt(days, reports.length);
  const plans = Array.from(
    { length: getMaxPricePence(product) / PRICE_STEP_PENCE },
    (_, index) => {
      const pricePence = (index + 1) * PRICE_STEP_PENCE;
      return {
        pricePence,
        stock: roundToStep(
          estimateDemand(product, forecast, event, pricePence),
          STOCK_STEP,
        ),
      };
    },
  );
  const profits = plans.map(
    ({ pricePence, stock }) => (pricePence - product.unitCostPence) * stock,
  );
  return getItemAt(plans, profits.indexOf(Math.max(...profits)));
}

function planAtRandom(state: StallState, random: Random): StallPlan {
  return {
    pricePence: pickInteger(
      random,
      state.product.unitCostPence,
      getMaxPricePence(state.product),
    ),
    stock: pickInteger(random, 0, getMaxStock(state)),
  };
}

const playSensibly = (seed: number) =>
  calculateStallScore(playGame(seed, planFromForecast));

describe('Market Stall', () => {
  it('reconciles the cash with the daily reports', () => {
    assertForAnySeed(seed => {
      const random = createRandom(seed);
      const { cashPence, reports } = playGame(seed, state =>
        planAtRandom(state, random),
      );
      expect(cashPence).toBe(
        STARTING_CASH_PENCE + sumNumbers(reports.map(getProfitPence)),
      );
    });
  });

  it('never spends more than the cash', () => {
    assertForAnySeed(seed => {
      expect(
        playGame(seed, () => ({ pricePence: 10_000, stock: 1000 })).cashPence,
      ).toBeGreaterThanOrEqual(0);
    });
  });

  it('sells no more than the stock', () => {
    expect(
      playDay(createGame(1), { pricePence: 100, stock: 5 }).reports[0]
        ?.soldCount,
    ).toBe(5);
  });

  it('makes a profit in every week when the forecast is followed', () => {
    expect(SEEDS.filter(seed => playSensibly(seed) === 0)).toEqual([]);
  });

  it('scores following the forecast above every fixed plan', () => {
    const fixedPlans = [200, 250, 300, 350, 400].flatMap(pricePence =>
      [20, 30, 40, 60].map(stock => ({ pricePence, stock })),
    );
    const fixedScores = fixedPlans.map(plan =>
      calculateMeanScore(seed =>
        calculateStallScore(playGame(seed, () => plan)),
      ),
    );
    expect(calculateMeanScore(playSensibly)).toBeGreaterThan(
      Math.max(...fixedScores) * 1.25,
    );
  });
});

describeSimulation('market-stall', {
  createGame,
  playSensibly,
  playRandomly: (seed, random) =>
    calculateStallScore(playGame(seed, state => planAtRandom(state, random))),
});
