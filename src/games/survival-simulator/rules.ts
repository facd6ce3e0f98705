import type {
  ArcadeCareer,
  BudgetOption,
  BudgetSurprise,
  SurvivalContent,
} from '../../api/generated/arcadeApi';
import { clampNumber } from '../../utils/arithmetic';
import { type CareerWithPay, filterCareersWithPay } from '../careerPay';
import { createRandom, sampleItems } from '../random';

export const MONTH_COUNT = 6;
export const MAX_WELLBEING = 100;
export const OVERDRAFT_LIMIT = 500;
const STARTING_BALANCE = 200;
const STARTING_WELLBEING = 50;
const OVERDRAFT_MONTHLY_RATE = 0.03;
const JOB_OFFER_COUNT = 3;
/** The prices in the content are balanced for starter salaries in this range. */
const MIN_SALARY = 22000;
const MAX_SALARY = 30000;
const POINTS_PER_GOAL = 500;
const POINTS_PER_MONTH_OF_FAILED_RUN = 20;

export interface SurvivalScenario {
  jobOffers: CareerWithPay[];
  /** One for each month. */
  surprises: BudgetSurprise[];
}

export interface BankTransaction {
  kind: 'pay' | 'home' | 'bills' | 'lifestyle' | 'surprise' | 'interest';
  amount: number;
}

export interface BudgetState {
  takeHomePay: number;
  home: BudgetOption;
  balance: number;
  wellbeing: number;
  /** The transactions of each completed month. */
  statements: BankTransaction[][];
}

export interface MonthChoices {
  lifestyle: BudgetOption;
  surpriseResponse: BudgetOption;
}

export function createScenario(
  careers: readonly ArcadeCareer[],
  content: SurvivalContent,
  seed: number,
): SurvivalScenario {
  const random = createRandom(seed);
  const candidates = filterCareersWithPay(careers).filter(
    ({ pay }) => pay.starter >= MIN_SALARY && pay.starter <= MAX_SALARY,
  );
  return {
    jobOffers: sampleItems(random, candidates, JOB_OFFER_COUNT),
    surprises: sampleItems(random, content.surprises, MONTH_COUNT),
  };
}

export function createBudgetState(
  takeHomePay: number,
  home: BudgetOption,
): BudgetState {
  return {
    takeHomePay,
    home,
    balance: STARTING_BALANCE,
    wellbeing: STARTING_WELLBEING,
    statements: [],
  };
}

export function playMonth(
  state: BudgetState,
  monthlyBills: number,
  { lifestyle, surpriseResponse }: MonthChoices,
): BudgetState {
  const interest = Math.ceil(
    Math.max(0, -state.balance) * OVERDRAFT_MONTHLY_RATE,
  );
  const spending =
    state.home.cost +
    monthlyBills +
    lifestyle.cost +
    surpriseResponse.cost +
    interest;
  const transactions: BankTransaction[] = [
    { kind: 'pay', amount: state.takeHomePay },
    { kind: 'home', amount: -state.home.cost },
    { kind: 'bills', amount: -monthlyBills },
    { kind: 'lifestyle', amount: -lifestyle.cost },
    { kind: 'surprise', amount: -surpriseResponse.cost },
    { kind: 'interest', amount: -interest },
  ];
  const wellbeingChange =
    state.home.wellbeing + lifestyle.wellbeing + surpriseResponse.wellbeing;
  return {
    ...state,
    balance: state.balance + state.takeHomePay - spending,
    wellbeing: clampNumber(state.wellbeing + wellbeingChange, 0, MAX_WELLBEING),
    statements: [
      ...state.statements,
      transactions.filter(({ amount }) => amount !== 0),
    ],
  };
}

export function getFailureCause(state: BudgetState): 'debt' | 'burnout' | null {
  if (state.balance < -OVERDRAFT_LIMIT) {
    return 'debt';
  }
  return state.wellbeing === 0 ? 'burnout' : null;
}

export function isBudgetGameOver(state: BudgetState): boolean {
  return (
    getFailureCause(state) !== null || state.statements.length === MONTH_COUNT
  );
}

/** Half of the score is wellbeing, and half is progress towards saving one month's pay. */
export function calculateBudgetScore(state: BudgetState): number {
  if (getFailureCause(state)) {
    return state.statements.length * POINTS_PER_MONTH_OF_FAILED_RUN;
  }
  const savingsFraction = clampNumber(state.balance / state.takeHomePay, 0, 1);
  return Math.round(
    POINTS_PER_GOAL * (savingsFraction + state.wellbeing / MAX_WELLBEING),
  );
}
