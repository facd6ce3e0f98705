import type { JargonTerm } from '../../api/generated/arcadeApi';
import { getItemAt } from '../collections';
import { createRandom, sampleItems, shuffleItems } from '../random';

const WORD_COUNT = 6;
const TILE_COUNT = 10;
const FILLER_LETTERS = [...'AEIOURSTLNDMPC'];
const MAX_POINTS = 100;
const WRONG_ATTEMPT_COST = 10;

export interface WordPuzzle {
  term: JargonTerm;
  answer: string;
  tiles: string[];
  /** Indexes into `tiles`, in spelling order. */
  placedTileIndexes: number[];
  hintCount: number;
  wrongAttemptCount: number;
}

/** Returns the puzzles from the shortest word to the longest. */
export function createWordPuzzles(
  terms: readonly JargonTerm[],
  seed: number,
): WordPuzzle[] {
  const random = createRandom(seed);
  return sampleItems(random, terms, WORD_COUNT)
    .sort((first, second) => first.word.length - second.word.length)
    .map(term => {
      const answer = term.word.toUpperCase();
      const fillers = sampleItems(
        random,
        FILLER_LETTERS,
        TILE_COUNT - answer.length,
      );
      const tiles = shuffleItems(random, [...answer, ...fillers]);
      return {
        term,
        answer,
        tiles,
        placedTileIndexes: [],
        hintCount: 0,
        wrongAttemptCount: 0,
      };
    });
}

export function getSpelling({ tiles, placedTileIndexes }: WordPuzzle): string {
  return placedTileIndexes.map(index => getItemAt(tiles, index)).join('');
}

export function isWordFull(puzzle: WordPuzzle): boolean {
  return puzzle.placedTileIndexes.length === puzzle.answer.length;
}

export function isWordSolved(puzzle: WordPuzzle): boolean {
  return getSpelling(puzzle) === puzzle.answer;
}

export function placeTile(puzzle: WordPuzzle, tileIndex: number): WordPuzzle {
  if (isWordFull(puzzle) || puzzle.placedTileIndexes.includes(tileIndex)) {
    return puzzle;
  }
  const placed = {
    ...puzzle,
    placedTileIndexes: [...puzzle.placedTileIndexes, tileIndex],
  };
  return isWordFull(placed) && !isWordSolved(placed)
    ? { ...placed, wrongAttemptCount: puzzle.wrongAttemptCount + 1 }
    : placed;
}

export function removeLastTile(puzzle: WordPuzzle): WordPuzzle {
  return {
    ...puzzle,
    placedTileIndexes: puzzle.placedTileIndexes.slice(0, -1),
  };
}

/** Keeps the letters that are right so far, removes the others and places the next letter. */
export function applyHint(puzzle: WordPuzzle): WordPuzzle {
  const spelling = getSpelling(puzzle);
  const position = [...puzzle.answer].findIndex(
    (letter, index) => letter !== spelling[index],
  );
  if (position === -1) {
    return puzzle;
  }
  const keptIndexes = puzzle.placedTileIndexes.slice(0, position);
  const tileIndex = puzzle.tiles.findIndex(
    (letter, index) =>
      letter === puzzle.answer[position] && !keptIndexes.includes(index),
  );
  return {
    ...puzzle,
    placedTileIndexes: [...keptIndexes, tileIndex],
    hintCount: puzzle.hintCount + 1,
  };
}

export function calculateWordPoints({
  answer,
  hintCount,
  wrongAttemptCount,
}: WordPuzzle): number {
  const unaidedPoints = Math.round(
    MAX_POINTS * (1 - hintCount / answer.length),
  );
  return Math.max(0, unaidedPoints - wrongAttemptCount * WRONG_ATTEMPT_COST);
}
