import type { ArcadeCareer } from '../../src/api/generated/arcadeApi';
import { getItemAt } from '../../src/games/collections';
import { shuffleItems } from '../../src/games/random';
import {
  calculateMysteryPoints,
  CLUE_KINDS,
  createMysteries,
  getUsableMoments,
  guessSuspect,
  type Mystery,
  revealClue,
} from '../../src/games/who-am-i/rules';
import { sumNumbers } from '../../src/utils/arithmetic';
import { content } from './support/arcadeContent';
import { assertForAnySeed, describeSimulation } from './support/simulation';

const createGame = (seed: number) => createMysteries(content.careers, seed);

function guessInOrder(mystery: Mystery, suspects: ArcadeCareer[]): number {
  const guesses = suspects
    .slice(0, suspects.indexOf(mystery.answer) + 1)
    .map(({ id }) => id);
  return calculateMysteryPoints(guesses.reduce(guessSuspect, mystery));
}

function solveWithSecondClue(mystery: Mystery): number {
  const { schoolSubjects, workPattern } = mystery.answer;
  const fittingSuspects = mystery.suspects.filter(
    suspect =>
      suspect.workPattern === workPattern &&
      suspect.schoolSubjects.includes(getItemAt(schoolSubjects, 0)),
  );
  return guessInOrder(revealClue(mystery), fittingSuspects);
}

describe('Who Am I', () => {
  const mystery = getItemAt(createGame(1), 0);

  it('leaves exactly one suspect after the sector clue', () => {
    assertForAnySeed(seed => {
      for (const { suspects, answer } of createGame(seed)) {
        expect(
          suspects.filter(({ sectorId }) => sectorId === answer.sectorId),
        ).toEqual([answer]);
      }
    });
  });

  it('leaves out a clue that names the job', () => {
    const career = {
      ...mystery.answer,
      title: 'Train driver',
      dayMoments: ['Check the train.', 'Sign on.'],
    };
    expect(getUsableMoments(career)).toEqual(['Sign on.']);
  });

  it('gives fewer points after another clue', () => {
    expect(calculateMysteryPoints(revealClue(mystery))).toBe(80);
  });

  it('stops revealing at the last clue', () => {
    expect(
      revealClue({ ...mystery, clueCount: CLUE_KINDS.length }).clueCount,
    ).toBe(CLUE_KINDS.length);
  });
});

describeSimulation('who-am-i', {
  createGame,
  playSensibly: seed => sumNumbers(createGame(seed).map(solveWithSecondClue)),
  playRandomly: (seed, random) =>
    sumNumbers(
      createGame(seed).map(mystery =>
        guessInOrder(mystery, shuffleItems(random, mystery.suspects)),
      ),
    ),
});
