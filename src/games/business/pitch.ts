import { clampNumber } from '../../utils/arithmetic';
import { createRandom, deriveSeed, pickInteger, shuffleItems } from '../random';
import {
  getLastReport,
  getPosition,
  getUnitMargin,
  getValuation,
  sumReports,
} from './business';
import { IDEAS } from './ideas';
import { INVESTORS, ROUND_INVESTOR_IDS } from './investors';
import type {
  Business,
  Deal,
  InvestorId,
  InvestorResponse,
  PitchAngle,
  Priority,
} from './types';

export const SLIDE_IDS = ['opening', 'proof', 'plan'] as const;
export const PITCH_ANGLES: PitchAngle[] = [
  'profit',
  'growth',
  'customers',
  'hype',
];
export const MIN_EQUITY_PERCENT = 5;
export const MAX_EQUITY_PERCENT = 45;
export const MIN_OFFER_INTEREST = 50;
const ASK_AMOUNTS = [
  [1500, 3000, 5000],
  [4000, 8000, 12000],
];
const UNTRADED_BASE_VALUE = 8000;
const VALUE_PER_BRAND_POINT = 100;
const MATCHING_SLIDE_POINTS = 15;
const OTHER_SLIDE_POINTS = 6;
const HYPE_SLIDE_POINTS = -6;
const MAX_NUMBERS_POINTS = 35;
const ANSWER_POINTS = { correct: 20, unsure: 5, wrong: -10 };
const MAX_OVERPRICING_PENALTY = 40;

export type SlideId = (typeof SLIDE_IDS)[number];

export interface Pitch {
  angles: PitchAngle[];
  amount: number;
  equityPercent: number;
}

export interface InvestorQuestion {
  investorId: InvestorId;
  kind: 'margin' | 'breakEven' | 'reach' | 'growth' | 'returning' | 'refunds';
  /** The two figures that the question states. */
  operands: [number, number];
  options: number[];
  correctOption: number;
}

export function listAskAmounts(business: Business): number[] {
  return ASK_AMOUNTS[business.rounds.length];
}

/** Returns what investors think that the business is worth before their money goes in. */
export function estimateValue(business: Business): number {
  const brandValue =
    UNTRADED_BASE_VALUE + business.brandScore * VALUE_PER_BRAND_POINT;
  if (business.months.length === 0) {
    return brandValue;
  }
  const recentProfit = sumReports(business.months.slice(-6), 'profit');
  return Math.round(
    brandValue + getValuation(business).total + Math.max(0, recentProfit * 2),
  );
}

export function getImpliedValue({
  amount,
  equityPercent,
}: Pick<Deal, 'amount' | 'equityPercent'>): number {
  return Math.round((amount * 100) / equityPercent);
}

/** Starts from the middle amount, at the share that matches the investors' estimate. */
export function getInitialPitch(business: Business): Pitch {
  const amount = listAskAmounts(business)[1];
  const fairPercent = Math.round(
    (amount * 100) / (estimateValue(business) + amount),
  );
  return {
    angles: [],
    amount,
    equityPercent: Math.min(
      MAX_EQUITY_PERCENT,
      Math.max(MIN_EQUITY_PERCENT, fairPercent),
    ),
  };
}

function buildCalculation(
  business: Business,
  priority: Priority,
): Pick<InvestorQuestion, 'kind' | 'operands' | 'correctOption'> {
  const idea = IDEAS[business.ideaId];
  const report = getLastReport(business);
  const multiplier = pickInteger(
    createRandom(deriveSeed(business.seed, 'sum', priority)),
    2,
    6,
  );
  if (!report) {
    const calculations = {
      profit: {
        kind: 'margin',
        operands: [idea.typicalPrice, idea.unitCost],
        correctOption: getUnitMargin(business),
      },
      growth: {
        kind: 'reach',
        operands: [multiplier * 100, 5],
        correctOption: multiplier * 20,
      },
      customers: {
        kind: 'returning',
        operands: [multiplier * 20, 25],
        correctOption: multiplier * 5,
      },
    } satisfies Record<Priority, ReturnType<typeof buildCalculation>>;
    return calculations[priority];
  }
  const roundedSales = Math.max(10, Math.round(report.soldCount / 10) * 10);
  const calculations = {
    profit: {
      kind: 'breakEven',
      operands: [idea.rent, getUnitMargin(business)],
      correctOption: Math.ceil(idea.rent / getUnitMargin(business)),
    },
    growth: {
      kind: 'growth',
      operands: [roundedSales, 50],
      correctOption: roundedSales * 1.5,
    },
    customers: {
      kind: 'refunds',
      operands: [multiplier, idea.typicalPrice],
      correctOption: multiplier * idea.typicalPrice,
    },
  } satisfies Record<Priority, ReturnType<typeof buildCalculation>>;
  return calculations[priority];
}

export function listQuestions(business: Business): InvestorQuestion[] {
  return ROUND_INVESTOR_IDS[business.rounds.length].map(investorId => {
    const calculation = buildCalculation(
      business,
      INVESTORS[investorId].priority,
    );
    const random = createRandom(
      deriveSeed(business.seed, 'options', investorId),
    );
    const step = Math.max(1, Math.round(calculation.correctOption / 4));
    // The correct option is equally often the lowest, the middle and the highest.
    const lowestOption =
      calculation.correctOption - step * pickInteger(random, 0, 2);
    const options = shuffleItems(
      random,
      [0, 1, 2].map(index => lowestOption + step * index),
    );
    return { ...calculation, investorId, options };
  });
}

/** Returns from 0 to 1 how well the figures support the investor's `priority`. */
function rateNumbers(business: Business, priority: Priority): number {
  const idea = IDEAS[business.ideaId];
  if (business.months.length === 0) {
    const audienceDemand = business.brand
      ? idea.groupDemand[business.brand.audienceId]
      : 0;
    return {
      profit: getUnitMargin(business) / idea.typicalPrice,
      growth: audienceDemand - 0.45,
      customers: business.brandScore / 100,
    }[priority];
  }
  const recentMonths = business.months.slice(-6);
  const recentRevenue = Math.max(1, sumReports(recentMonths, 'revenue'));
  const earlierRevenue = Math.max(
    1,
    sumReports(business.months.slice(0, 6), 'revenue'),
  );
  const rating = {
    profit: (sumReports(recentMonths, 'profit') / recentRevenue) * 3,
    growth: recentRevenue / earlierRevenue - 1,
    customers: getPosition(business).reputation / 100,
  }[priority];
  return clampNumber(rating, 0, 1);
}

function scoreSlide(angle: PitchAngle, priority: Priority): number {
  if (angle === 'hype') {
    return HYPE_SLIDE_POINTS;
  }
  return angle === priority ? MATCHING_SLIDE_POINTS : OTHER_SLIDE_POINTS;
}

function scoreAnswer(
  question: InvestorQuestion,
  answer: number | null,
): number {
  if (answer === null) {
    return ANSWER_POINTS.unsure;
  }
  return answer === question.correctOption
    ? ANSWER_POINTS.correct
    : ANSWER_POINTS.wrong;
}

/** `answers` follows the order of `listQuestions`; null means that the founder admits to not knowing. */
export function evaluatePitch(
  business: Business,
  pitch: Pitch,
  answers: (number | null)[],
): InvestorResponse[] {
  const value = estimateValue(business);
  const overpricing = getImpliedValue(pitch) / (value + pitch.amount) - 1;
  const penalty = Math.min(
    MAX_OVERPRICING_PENALTY,
    Math.max(0, Math.round(overpricing * 20)),
  );

  return listQuestions(business).map((question, index) => {
    const { investorId } = question;
    const { priority } = INVESTORS[investorId];
    const points = {
      slides: pitch.angles.reduce(
        (total, angle) => total + scoreSlide(angle, priority),
        0,
      ),
      numbers: Math.round(rateNumbers(business, priority) * MAX_NUMBERS_POINTS),
      answer: scoreAnswer(question, answers[index]),
      price: 0 - penalty,
    };
    const interest = Math.max(
      0,

      points.slides + points.numbers + points.answer + points.price,
    );
    const investorValue = value * (0.3 + interest / 80);
    const requiredPercent = Math.ceil(
      (pitch.amount * 100) / (investorValue + pitch.amount),
    );
    const equityPercent = Math.min(
      MAX_EQUITY_PERCENT,
      Math.max(pitch.equityPercent, requiredPercent),
    );
    const offer =
      interest >= MIN_OFFER_INTEREST
        ? { investorId, amount: pitch.amount, equityPercent }
        : null;
    return { investorId, interest, points, offer };
  });
}

export function recordPitch(
  business: Business,
  responses: InvestorResponse[],
): Business {
  return {
    ...business,
    rounds: [...business.rounds, { responses, isClosed: false, deal: null }],
  };
}

/** Closes the open round with `deal`, or without investment when `deal` is null. */
export function closeRound(business: Business, deal: Deal | null): Business {
  return {
    ...business,
    rounds: business.rounds.map(round =>
      round.isClosed ? round : { ...round, isClosed: true, deal },
    ),
    cash: business.cash + (deal?.amount ?? 0),
  };
}
