import type { ToolPair } from '../../api/generated/arcadeApi';
import { deduplicateBy, getItemAt } from '../collections';
import { createRandom, shuffleItems } from '../random';

export const BOARD_COUNT = 2;
export const PAIRS_PER_BOARD = 6;
const MAX_BOARD_POINTS = 300;
const MIN_BOARD_POINTS = 60;
const MISMATCH_COST = 15;
/** Even a perfect memory needs a few mismatches to see the cards. */
const FREE_MISMATCH_COUNT = 4;

export interface MatchCard {
  face: 'job' | 'tool';
  pair: ToolPair;
}

export interface MatchBoard {
  cards: MatchCard[];
  /** The unmatched cards that are face up: none, one, or the two of a mismatch. */
  faceUpIndexes: number[];
  matchedPairs: ToolPair[];
  mismatchCount: number;
}

/** A game takes one pair from each `group`, because jobs of a group could share a tool. */
export function createBoards(
  pairs: readonly ToolPair[],
  seed: number,
): MatchBoard[] {
  const random = createRandom(seed);
  const candidates = deduplicateBy(
    shuffleItems(random, pairs),
    pair => pair.group,
  );
  return Array.from({ length: BOARD_COUNT }, (_, boardIndex) => {
    const cards = candidates
      .slice(boardIndex * PAIRS_PER_BOARD, (boardIndex + 1) * PAIRS_PER_BOARD)
      .flatMap((pair): MatchCard[] => [
        { face: 'job', pair },
        { face: 'tool', pair },
      ]);
    return {
      cards: shuffleItems(random, cards),
      faceUpIndexes: [],
      matchedPairs: [],
      mismatchCount: 0,
    };
  });
}

/** A mismatch stays face up until the next flip, so there is no limit on reading time. */
export function flipCard(board: MatchBoard, cardIndex: number): MatchBoard {
  const { pair } = getItemAt(board.cards, cardIndex);
  if (board.matchedPairs.includes(pair)) {
    return board;
  }
  if (board.faceUpIndexes.length !== 1) {
    return { ...board, faceUpIndexes: [cardIndex] };
  }
  const firstIndex = getItemAt(board.faceUpIndexes, 0);
  if (firstIndex === cardIndex) {
    return board;
  }
  return getItemAt(board.cards, firstIndex).pair === pair
    ? {
        ...board,
        faceUpIndexes: [],
        matchedPairs: [...board.matchedPairs, pair],
      }
    : {
        ...board,
        faceUpIndexes: [firstIndex, cardIndex],
        mismatchCount: board.mismatchCount + 1,
      };
}

export function isBoardComplete(board: MatchBoard): boolean {
  return board.matchedPairs.length * 2 === board.cards.length;
}

export function calculateBoardPoints({ mismatchCount }: MatchBoard): number {
  const penalty =
    Math.max(0, mismatchCount - FREE_MISMATCH_COUNT) * MISMATCH_COST;
  return Math.max(MIN_BOARD_POINTS, MAX_BOARD_POINTS - penalty);
}
