import { getItemAt } from '../../src/games/collections';
import { pickBoolean } from '../../src/games/random';
import {
  calculateOfferPoints,
  createOffers,
  getWarningIndexes,
  isScam,
} from '../../src/games/scam-spotter/rules';
import { sumNumbers } from '../../src/utils/arithmetic';
import { content } from './support/arcadeContent';
import { assertForAnySeed, describeSimulation } from './support/simulation';

const createGame = (seed: number) => createOffers(content.jobOffers, seed);

const playSensibly = (seed: number) =>
  sumNumbers(
    createGame(seed).map(offer =>
      calculateOfferPoints(offer, getWarningIndexes(offer), isScam(offer)),
    ),
  );

describe('Scam Spotter', () => {
  const scam = getItemAt(content.jobOffers.filter(isScam), 0);

  it('mixes scams with genuine offers', () => {
    assertForAnySeed(seed => {
      expect(new Set(createGame(seed).map(isScam))).toEqual(
        new Set([true, false]),
      );
    });
  });

  it('can always be solved for full points', () => {
    assertForAnySeed(seed => {
      expect(playSensibly(seed)).toBe(500);
    });
  });

  it('gives nothing for trusting a scam', () => {
    expect(calculateOfferPoints(scam, getWarningIndexes(scam), false)).toBe(0);
  });

  it('takes points for flagging every line', () => {
    expect(calculateOfferPoints(scam, [...scam.parts.keys()], true)).toBe(60);
  });
});

describeSimulation('scam-spotter', {
  createGame,
  playSensibly,
  playRandomly: (seed, random) =>
    sumNumbers(
      createGame(seed).map(offer =>
        calculateOfferPoints(
          offer,
          [...offer.parts.keys()].filter(() => pickBoolean(random)),
          pickBoolean(random),
        ),
      ),
    ),
});
