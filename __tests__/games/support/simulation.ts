import fc from 'fast-check';

import { getItemById } from '../../../src/games/collections';
import type { GameId } from '../../../src/games/gameCatalogue';
import {
  createRandom,
  deriveSeed,
  type Random,
} from '../../../src/games/random';
import { sumNumbers } from '../../../src/utils/arithmetic';
import { gameLimits } from './arcadeContent';

export const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);
const MIN_SKILL_ADVANTAGE = 1.25;

/** Plays the game of `seed` and returns the score. `random` is for the player's own choices. */
export type Player = (seed: number, random: Random) => number;

function simulateScores(player: Player): number[] {
  return SEEDS.map(seed =>
    player(seed, createRandom(deriveSeed(seed, 'player'))),
  );
}

export function calculateMeanScore(player: Player): number {
  return sumNumbers(simulateScores(player)) / SEEDS.length;
}

export function assertForAnySeed(assertion: (seed: number) => void): void {
  fc.assert(fc.property(fc.nat(), assertion), { numRuns: 50 });
}

interface Simulation {
  createGame: (seed: number) => unknown;
  playSensibly: Player;
  playRandomly: Player;
}

/** Declares the tests that every seeded game must pass. */
export function describeSimulation(
  gameId: GameId,
  { createGame, playSensibly, playRandomly }: Simulation,
): void {
  describe(`${gameId} simulation`, () => {
    it('creates the same game from the same seed', () => {
      expect(createGame(7)).toEqual(createGame(7));
    });

    it('creates ten different games from ten seeds', () => {
      const games = SEEDS.slice(0, 10).map(seed =>
        JSON.stringify(createGame(seed)),
      );
      expect(new Set(games).size).toBe(10);
    });

    it('scores sensible play well above random play', () => {
      expect(calculateMeanScore(playSensibly)).toBeGreaterThan(
        calculateMeanScore(playRandomly) * MIN_SKILL_ADVANTAGE,
      );
    });

    it('produces only scores that the server accepts', () => {
      const { maxScore, scoreStep } = getItemById(gameLimits, gameId);
      const scores = [
        ...simulateScores(playSensibly),
        ...simulateScores(playRandomly),
      ];
      expect(
        scores.filter(
          score => score < 0 || score > maxScore || score % scoreStep !== 0,
        ),
      ).toEqual([]);
    });
  });
}
