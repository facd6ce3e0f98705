import type { ArcadeCareer } from '../../api/generated/arcadeApi';
import { type CareerWithPay, filterCareersWithPay } from '../careerPay';
import { getItemAt } from '../collections';
import { createRandom, shuffleItems } from '../random';

export const MAX_STREAK = 50;
/** The larger salary of a pair is at least this multiple of the smaller one. */
export const MIN_PAY_RATIO = 1.12;

export type PayGuess = 'higher' | 'lower';

function isClearPayGap(first: CareerWithPay, second: CareerWithPay): boolean {
  const ratio = first.pay.experienced / second.pay.experienced;
  return Math.max(ratio, 1 / ratio) >= MIN_PAY_RATIO;
}

/** Orders careers so that no career repeats and no neighbours are near ties. */
export function createCareerSequence(
  careers: readonly ArcadeCareer[],
  seed: number,
): CareerWithPay[] {
  const candidates = shuffleItems(
    createRandom(seed),
    filterCareersWithPay(careers),
  );
  const sequence = candidates.splice(0, 1);
  while (candidates.length > 0 && sequence.length <= MAX_STREAK) {
    const previous = getItemAt(sequence, sequence.length - 1);
    const nextIndex = candidates.findIndex(career =>
      isClearPayGap(previous, career),
    );
    if (nextIndex === -1) {
      break;
    }
    sequence.push(...candidates.splice(nextIndex, 1));
  }
  return sequence;
}

export function getCorrectGuess(
  known: CareerWithPay,
  hidden: CareerWithPay,
): PayGuess {
  return hidden.pay.experienced > known.pay.experienced ? 'higher' : 'lower';
}
