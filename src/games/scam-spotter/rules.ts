import type { JobOffer } from '../../api/generated/arcadeApi';
import {
  createRandom,
  pickInteger,
  sampleItems,
  shuffleItems,
} from '../random';

const OFFER_COUNT = 5;
export const LOOKUP_COUNT = 2;
const VERDICT_POINTS = 40;
const EVIDENCE_POINTS = 60;
const FALSE_FLAG_COST = 20;

export function isScam(offer: JobOffer): boolean {
  return offer.parts.some(part => part.warning !== null);
}

/** One or two of the offers are genuine, so that the number cannot be counted on. */
export function createOffers(
  offers: readonly JobOffer[],
  seed: number,
): JobOffer[] {
  const random = createRandom(seed);
  const genuineCount = pickInteger(random, 1, 2);
  return shuffleItems(random, [
    ...sampleItems(
      random,
      offers.filter(offer => !isScam(offer)),
      genuineCount,
    ),
    ...sampleItems(random, offers.filter(isScam), OFFER_COUNT - genuineCount),
  ]);
}

export function getWarningIndexes({ parts }: JobOffer): number[] {
  return [...parts.keys()].filter(index => parts[index]?.warning);
}

/** A wrong verdict scores nothing. A right one adds points for the flags that support it. */
export function calculateOfferPoints(
  offer: JobOffer,
  flaggedIndexes: readonly number[],
  isReportedAsScam: boolean,
): number {
  if (isReportedAsScam !== isScam(offer)) {
    return 0;
  }
  const warningIndexes = getWarningIndexes(offer);
  const foundCount = flaggedIndexes.filter(index =>
    warningIndexes.includes(index),
  ).length;
  const foundFraction = isScam(offer) ? foundCount / warningIndexes.length : 1;
  const penalty = (flaggedIndexes.length - foundCount) * FALSE_FLAG_COST;
  return (
    VERDICT_POINTS +
    Math.max(0, Math.round(EVIDENCE_POINTS * foundFraction) - penalty)
  );
}
