import {
  applyHint,
  calculateWordPoints,
  createWordPuzzles,
  getSpelling,
  isWordSolved,
  placeTile,
  removeLastTile,
  type WordPuzzle,
} from '../../src/games/jargon-buster/rules';
import { shuffleItems } from '../../src/games/random';
import { sumNumbers } from '../../src/utils/arithmetic';
import { content } from './support/arcadeContent';
import { assertForAnySeed, describeSimulation } from './support/simulation';

const rotaPuzzle: WordPuzzle = {
  term: { word: 'rota', meaning: 'Who works when', careerId: 'chef' },
  answer: 'ROTA',
  tiles: [...'ATORX'],
  placedTileIndexes: [],
  hintCount: 0,
  wrongAttemptCount: 0,
};

const createGame = (seed: number) =>
  createWordPuzzles(content.jargonTerms, seed);

function spellAnswer(puzzle: WordPuzzle): WordPuzzle {
  return [...puzzle.answer].reduce(
    (current, letter) =>
      placeTile(
        current,
        current.tiles.findIndex(
          (tile, index) =>
            tile === letter && !current.placedTileIndexes.includes(index),
        ),
      ),
    puzzle,
  );
}

function finishWithHints(puzzle: WordPuzzle): WordPuzzle {
  return isWordSolved(puzzle) ? puzzle : finishWithHints(applyHint(puzzle));
}

describe('Jargon Buster', () => {
  it('deals tiles that spell the word', () => {
    assertForAnySeed(seed => {
      expect(createGame(seed).map(spellAnswer).every(isWordSolved)).toBe(true);
    });
  });

  it('uses a tile once', () => {
    expect(getSpelling([3, 3].reduce(placeTile, rotaPuzzle))).toBe('R');
  });

  it('takes back the last tile', () => {
    expect(
      getSpelling(removeLastTile([3, 2].reduce(placeTile, rotaPuzzle))),
    ).toBe('R');
  });

  it('counts a complete misspelling as a wrong attempt', () => {
    expect([0, 1, 2, 3].reduce(placeTile, rotaPuzzle).wrongAttemptCount).toBe(
      1,
    );
  });

  it('corrects the first wrong letter with a hint', () => {
    expect(
      getSpelling(applyHint([3, 4, 1].reduce(placeTile, rotaPuzzle))),
    ).toBe('RO');
  });

  it('gives nothing for a word that hints spelled', () => {
    expect(calculateWordPoints(finishWithHints(rotaPuzzle))).toBe(0);
  });
});

describeSimulation('jargon-buster', {
  createGame,
  playSensibly: seed =>
    sumNumbers(createGame(seed).map(spellAnswer).map(calculateWordPoints)),
  playRandomly: (seed, random) =>
    sumNumbers(
      createGame(seed).map(puzzle =>
        calculateWordPoints(
          finishWithHints(
            shuffleItems(random, [...puzzle.tiles.keys()]).reduce(
              placeTile,
              puzzle,
            ),
          ),
        ),
      ),
    ),
});
