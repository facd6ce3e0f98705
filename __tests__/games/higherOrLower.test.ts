import type { CareerWithPay } from '../../src/games/careerPay';
import { getItemAt } from '../../src/games/collections';
import {
  createCareerSequence,
  getCorrectGuess,
  MAX_STREAK,
  MIN_PAY_RATIO,
  type PayGuess,
} from '../../src/games/higher-or-lower/rules';
import { pickItem } from '../../src/games/random';
import { content } from './support/arcadeContent';
import { assertForAnySeed, describeSimulation } from './support/simulation';

const TYPICAL_EXPERIENCED_PAY = 45000;

const createGame = (seed: number) =>
  createCareerSequence(content.careers, seed);

function createPairs(seed: number) {
  const sequence = createGame(seed);
  return sequence
    .slice(1)
    .map((hidden, index) => ({ known: getItemAt(sequence, index), hidden }));
}

function playGame(
  seed: number,
  chooseGuess: (known: CareerWithPay) => PayGuess,
): number {
  const pairs = createPairs(seed);
  const missIndex = pairs.findIndex(
    ({ known, hidden }) =>
      chooseGuess(known) !== getCorrectGuess(known, hidden),
  );
  return missIndex === -1 ? pairs.length : missIndex;
}

describe('Higher or Lower', () => {
  it('never pairs near ties', () => {
    assertForAnySeed(seed => {
      for (const { known, hidden } of createPairs(seed)) {
        const salaries = [known.pay.experienced, hidden.pay.experienced];
        expect(
          Math.max(...salaries) / Math.min(...salaries),
        ).toBeGreaterThanOrEqual(MIN_PAY_RATIO);
      }
    });
  });

  it('has enough different careers for the longest streak', () => {
    assertForAnySeed(seed => {
      expect(new Set(createGame(seed)).size).toBe(MAX_STREAK + 1);
    });
  });

  it('leaves out careers that have no comparable pay', () => {
    expect(
      createCareerSequence(
        content.careers.map(career => ({ ...career, pay: null })),
        1,
      ),
    ).toEqual([]);
  });
});

describeSimulation('higher-or-lower', {
  createGame,
  playSensibly: seed =>
    playGame(seed, known =>
      known.pay.experienced < TYPICAL_EXPERIENCED_PAY ? 'higher' : 'lower',
    ),
  playRandomly: (seed, random) =>
    playGame(seed, () => pickItem(random, ['higher', 'lower'])),
});
