import { getItemAt } from '../../src/games/collections';
import {
  calculateReviewPoints,
  createReviews,
  type CvReview,
  isReviewOver,
  tapLine,
} from '../../src/games/cv-doctor/rules';
import { shuffleItems } from '../../src/games/random';
import { sumNumbers } from '../../src/utils/arithmetic';
import { content } from './support/arcadeContent';
import { assertForAnySeed, describeSimulation } from './support/simulation';

const createGame = (seed: number) => createReviews(content.sampleCvs, seed);

function playGame(
  seed: number,
  chooseLines: (review: CvReview) => number[],
): number {
  return sumNumbers(
    createGame(seed).map(review =>
      calculateReviewPoints(chooseLines(review).reduce(tapLine, review)),
    ),
  );
}

describe('CV Doctor', () => {
  const review = { ...getItemAt(createGame(1), 0), mistakeIndexes: [0, 1, 2] };

  it('can always be solved for full points', () => {
    assertForAnySeed(seed => {
      expect(playGame(seed, ({ mistakeIndexes }) => mistakeIndexes)).toBe(450);
    });
  });

  it('counts a mistake once', () => {
    expect(calculateReviewPoints([0, 0].reduce(tapLine, review))).toBe(50);
  });

  it('takes points for tapping a correct line', () => {
    expect(calculateReviewPoints([0, 5].reduce(tapLine, review))).toBe(30);
  });

  it('ends the review after two wrong taps', () => {
    expect(isReviewOver([3, 4].reduce(tapLine, review))).toBe(true);
  });
});

describeSimulation('cv-doctor', {
  createGame,
  playSensibly: seed => playGame(seed, ({ mistakeIndexes }) => mistakeIndexes),
  playRandomly: (seed, random) =>
    playGame(seed, ({ cv }) => shuffleItems(random, [...cv.lines.keys()])),
});
