import type { BudgetOption } from '../../src/api/generated/arcadeApi';
import { getItemAt } from '../../src/games/collections';
import { createRandom, pickItem } from '../../src/games/random';
import { calculatePayslip } from '../../src/games/survival-simulator/payslip';
import {
  type BudgetState,
  calculateBudgetScore,
  createBudgetState,
  createScenario,
  getFailureCause,
  isBudgetGameOver,
  playMonth,
} from '../../src/games/survival-simulator/rules';
import { sumNumbers } from '../../src/utils/arithmetic';
import { content } from './support/arcadeContent';
import {
  assertForAnySeed,
  describeSimulation,
  SEEDS,
} from './support/simulation';

const { survival } = content;
const POUNDS_PER_WELLBEING_POINT = 18;

type ChooseOption = (options: BudgetOption[]) => BudgetOption;

const createGame = (seed: number) =>
  createScenario(content.careers, survival, seed);

const chooseBestValue: ChooseOption = options => {
  const values = options.map(
    ({ cost, wellbeing }) => wellbeing * POUNDS_PER_WELLBEING_POINT - cost,
  );
  return getItemAt(options, values.indexOf(Math.max(...values)));
};

function playGame(
  seed: number,
  chooseOption: ChooseOption,
  home = chooseOption(survival.homes),
): BudgetState {
  const { jobOffers, surprises } = createGame(seed);
  const payslip = calculatePayslip(
    getItemAt(jobOffers, 0).pay.starter,
    survival.taxRates,
  );
  let state = createBudgetState(payslip.takeHome, home);
  while (!isBudgetGameOver(state)) {
    state = playMonth(state, survival.monthlyBills, {
      lifestyle: chooseOption(survival.lifestyles),
      surpriseResponse: chooseOption(
        getItemAt(surprises, state.statements.length).responses,
      ),
    });
  }
  return state;
}

describe('payslip', () => {
  it.each([
    [
      12000,
      { gross: 1000, incomeTax: 0, nationalInsurance: 0, takeHome: 1000 },
    ],
    [
      30000,
      { gross: 2500, incomeTax: 291, nationalInsurance: 116, takeHome: 2093 },
    ],
    [
      60000,
      { gross: 5000, incomeTax: 953, nationalInsurance: 268, takeHome: 3779 },
    ],
  ])('deducts tax and National Insurance from £%i', (salary, expected) => {
    expect(calculatePayslip(salary, survival.taxRates)).toEqual(expected);
  });
});

describe('Survival Simulator', () => {
  const home = getItemAt(survival.homes, 0);

  it('reconciles the balance with the bank statements', () => {
    assertForAnySeed(seed => {
      const random = createRandom(seed);
      const state = playGame(seed, options => pickItem(random, options));
      const netChange = sumNumbers(
        state.statements.flat().map(({ amount }) => amount),
      );
      expect(state.balance).toBe(
        createBudgetState(0, home).balance + netChange,
      );
    });
  });

  it('can always be survived', () => {
    assertForAnySeed(seed => {
      expect(getFailureCause(playGame(seed, chooseBestValue))).toBeNull();
    });
  });

  it('charges interest on an overdraft', () => {
    const overdrawn = { ...createBudgetState(1800, home), balance: -200 };
    const { statements } = playMonth(overdrawn, 0, {
      lifestyle: home,
      surpriseResponse: home,
    });
    expect(statements.flat()).toContainEqual({ kind: 'interest', amount: -6 });
  });

  it('has no home that is best for every salary', () => {
    const bestHomeIndexes = SEEDS.map(seed => {
      const scores = survival.homes.map(option =>
        calculateBudgetScore(playGame(seed, chooseBestValue, option)),
      );
      return scores.indexOf(Math.max(...scores));
    });
    expect(new Set(bestHomeIndexes).size).toBe(survival.homes.length);
  });
});

describeSimulation('survival-simulator', {
  createGame,
  playSensibly: seed => calculateBudgetScore(playGame(seed, chooseBestValue)),
  playRandomly: (seed, random) =>
    calculateBudgetScore(playGame(seed, options => pickItem(random, options))),
});
