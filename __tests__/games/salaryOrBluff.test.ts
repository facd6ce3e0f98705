import { pickBoolean, pickItem } from '../../src/games/random';
import {
  createClaims,
  getAffordableStakes,
  type SalaryClaim,
  settleStake,
  STAKES,
  STARTING_POINTS,
} from '../../src/games/salary-or-bluff/rules';
import { content } from './support/arcadeContent';
import { assertForAnySeed, describeSimulation } from './support/simulation';

const createGame = (seed: number) => createClaims(content.careers, seed);

function playGame(
  seed: number,
  chooseStake: () => number,
  chooseCall: (claim: SalaryClaim) => boolean,
): number {
  return createGame(seed).reduce(
    (points, claim) =>
      settleStake(points, chooseStake(), chooseCall(claim) === claim.isTrue),
    STARTING_POINTS,
  );
}

function calculateRelativeError({
  career,
  stage,
  claimedSalary,
}: SalaryClaim): number {
  return Math.abs(claimedSalary / career.pay[stage] - 1);
}

describe('Salary or Bluff', () => {
  it('keeps a true claim close to the published salary', () => {
    assertForAnySeed(seed => {
      for (const claim of createGame(seed).filter(({ isTrue }) => isTrue)) {
        expect(calculateRelativeError(claim)).toBeLessThan(0.04);
      }
    });
  });

  it('keeps a bluff far from the published salary', () => {
    assertForAnySeed(seed => {
      for (const claim of createGame(seed).filter(({ isTrue }) => !isTrue)) {
        expect(calculateRelativeError(claim)).toBeGreaterThan(0.25);
      }
    });
  });

  it('offers only the stakes that the points cover', () => {
    expect(getAffordableStakes(40)).toEqual([10, 30]);
  });

  it('never takes more points than the player has', () => {
    expect(settleStake(20, 50, false)).toBe(0);
  });
});

describeSimulation('salary-or-bluff', {
  createGame,
  playSensibly: seed =>
    playGame(
      seed,
      () => 30,
      ({ stage, claimedSalary }) =>
        claimedSalary < (stage === 'starter' ? 34000 : 58000),
    ),
  playRandomly: (seed, random) =>
    playGame(
      seed,
      () => pickItem(random, STAKES),
      () => pickBoolean(random),
    ),
});
