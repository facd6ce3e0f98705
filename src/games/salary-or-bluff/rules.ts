import type { ArcadeCareer } from '../../api/generated/arcadeApi';
import { roundToStep } from '../../utils/arithmetic';
import { type CareerWithPay, filterCareersWithPay } from '../careerPay';
import {
  createRandom,
  pickBoolean,
  pickNumber,
  type Random,
  sampleItems,
} from '../random';

const CLAIM_COUNT = 8;
export const STARTING_POINTS = 100;
export const STAKES = [10, 30, 50] as const;
const SALARY_STEP = 1000;
/** An understated salary below this would be a bluff at first sight. */
const MIN_PLAUSIBLE_SALARY = 20000;

export interface SalaryClaim {
  career: CareerWithPay;
  stage: 'starter' | 'experienced';
  claimedSalary: number;
  isTrue: boolean;
}

function createBluffSalary(random: Random, actualSalary: number): number {
  const understated = actualSalary * pickNumber(random, 0.55, 0.7);
  const overstated = actualSalary * pickNumber(random, 1.4, 1.7);
  return understated >= MIN_PLAUSIBLE_SALARY && pickBoolean(random)
    ? understated
    : overstated;
}

export function createClaims(
  careers: readonly ArcadeCareer[],
  seed: number,
): SalaryClaim[] {
  const random = createRandom(seed);
  return sampleItems(random, filterCareersWithPay(careers), CLAIM_COUNT).map(
    career => {
      const stage = pickBoolean(random) ? 'starter' : 'experienced';
      const isTrue = pickBoolean(random);
      const salary = isTrue
        ? career.pay[stage]
        : createBluffSalary(random, career.pay[stage]);
      // True claims are rounded too, so that the digits do not reveal the answer.
      return {
        career,
        stage,
        isTrue,
        claimedSalary: roundToStep(salary, SALARY_STEP),
      };
    },
  );
}

export function getAffordableStakes(points: number): number[] {
  return STAKES.filter(stake => stake <= points);
}

/** Returns the points after a call. `stake` is limited to the available `points`. */
export function settleStake(
  points: number,
  stake: number,
  isCorrect: boolean,
): number {
  const coveredStake = Math.min(stake, points);
  return points + (isCorrect ? coveredStake : -coveredStake);
}
