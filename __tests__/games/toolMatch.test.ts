import { getItemAt } from '../../src/games/collections';
import { pickInteger, type Random } from '../../src/games/random';
import {
  BOARD_COUNT,
  calculateBoardPoints,
  createBoards,
  flipCard,
  isBoardComplete,
  type MatchBoard,
  PAIRS_PER_BOARD,
} from '../../src/games/tool-match/rules';
import { sumNumbers } from '../../src/utils/arithmetic';
import { content } from './support/arcadeContent';
import { assertForAnySeed, describeSimulation } from './support/simulation';

const createGame = (seed: number) => createBoards(content.toolPairs, seed);

function findPartnerIndex({ cards }: MatchBoard, cardIndex: number): number {
  return cards.findIndex(
    (card, index) =>
      index !== cardIndex && card.pair === getItemAt(cards, cardIndex).pair,
  );
}

/** Looks at each card once, then pairs the rest from memory. */
function playFromMemory(board: MatchBoard): MatchBoard {
  const indexes = [...board.cards.keys()];
  return [
    ...indexes,
    ...indexes.flatMap(index => [index, findPartnerIndex(board, index)]),
  ].reduce(flipCard, board);
}

function playAtRandom(board: MatchBoard, random: Random): MatchBoard {
  let current = board;
  while (!isBoardComplete(current)) {
    current = flipCard(current, pickInteger(random, 0, board.cards.length - 1));
  }
  return current;
}

describe('Tool Match', () => {
  const board = getItemAt(createGame(1), 0);

  it('deals boards that can be completed', () => {
    assertForAnySeed(seed => {
      expect(createGame(seed).map(playFromMemory).every(isBoardComplete)).toBe(
        true,
      );
    });
  });

  it('fills the boards with pairs from different groups', () => {
    assertForAnySeed(seed => {
      const groups = createGame(seed).flatMap(({ cards }) =>
        cards.map(({ pair }) => pair.group),
      );
      expect(new Set(groups).size).toBe(BOARD_COUNT * PAIRS_PER_BOARD);
    });
  });

  it('does not match a card with itself', () => {
    expect([0, 0].reduce(flipCard, board).matchedPairs).toEqual([]);
  });

  it('turns a mismatch back at the next flip', () => {
    expect(
      flipCard({ ...board, faceUpIndexes: [0, 1] }, 2).faceUpIndexes,
    ).toEqual([2]);
  });
});

describeSimulation('tool-match', {
  createGame,
  playSensibly: seed =>
    sumNumbers(createGame(seed).map(playFromMemory).map(calculateBoardPoints)),
  playRandomly: (seed, random) =>
    sumNumbers(
      createGame(seed).map(board =>
        calculateBoardPoints(playAtRandom(board, random)),
      ),
    ),
});
