import type { SampleCv } from '../../api/generated/arcadeApi';
import { createRandom, sampleItems } from '../random';

const CV_COUNT = 3;
export const MISTAKES_PER_CV = 3;
export const TIME_PER_CV_MS = 45_000;
export const MAX_WRONG_TAPS = 2;
const MISTAKE_POINTS = 50;
const WRONG_TAP_COST = 20;

export interface CvReview {
  cv: SampleCv;
  /** The lines that show their faulty version. */
  mistakeIndexes: number[];
  tappedIndexes: number[];
}

export function createReviews(
  cvs: readonly SampleCv[],
  seed: number,
): CvReview[] {
  const random = createRandom(seed);
  return sampleItems(random, cvs, CV_COUNT).map(cv => ({
    cv,
    mistakeIndexes: sampleItems(random, [...cv.lines.keys()], MISTAKES_PER_CV),
    tappedIndexes: [],
  }));
}

export function countFoundMistakes({
  mistakeIndexes,
  tappedIndexes,
}: CvReview): number {
  return tappedIndexes.filter(index => mistakeIndexes.includes(index)).length;
}

export function countWrongTaps(review: CvReview): number {
  return review.tappedIndexes.length - countFoundMistakes(review);
}

export function isReviewOver(review: CvReview): boolean {
  return (
    countFoundMistakes(review) === MISTAKES_PER_CV ||
    countWrongTaps(review) === MAX_WRONG_TAPS
  );
}

export function tapLine(review: CvReview, lineIndex: number): CvReview {
  return isReviewOver(review) || review.tappedIndexes.includes(lineIndex)
    ? review
    : { ...review, tappedIndexes: [...review.tappedIndexes, lineIndex] };
}

export function calculateReviewPoints(review: CvReview): number {
  return Math.max(
    0,
    countFoundMistakes(review) * MISTAKE_POINTS -
      countWrongTaps(review) * WRONG_TAP_COST,
  );
}
