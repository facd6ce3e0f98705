import { getItemAt, getItemById } from '../../src/games/collections';
import { createRandom, pickItem } from '../../src/games/random';
import {
  appendCommand,
  type Block,
  closeLoop,
  type Command,
  COMMANDS,
  countBlocks,
  cycleRepeatCount,
  EMPTY_PROGRAM,
  openLoop,
  type Program,
  removeLastBlock,
} from '../../src/games/robot-route/program';
import {
  calculateLevelScore,
  countSolvedLevels,
  getBlockLimit,
  runProgram,
} from '../../src/games/robot-route/rules';
import { content, gameLimits } from './support/arcadeContent';
import { SEEDS } from './support/simulation';

/** F, L and R are commands. A token that starts with a digit is a loop. */
const SOLUTIONS = [
  'F F F',
  'F F R F F',
  '6F',
  '4F R 4F',
  '4FRFL',
  '3FFFR',
  '3FFLFR',
  '5F R F F R 5F',
  '4FRFL L L 4F',
  '4FFRFLFR',
  '3FLFR 3FRFL',
  '3FFFFR 2FFR',
];

function parseCommand(letter: string): Command {
  return getItemAt(COMMANDS, 'FLR'.indexOf(letter));
}

function parseProgram(source: string): Program {
  const blocks = source.split(' ').map((token): Block =>
    token.length === 1
      ? { kind: 'command', command: parseCommand(token) }
      : {
          kind: 'loop',
          repeatCount: Number(token[0]),
          body: [...token.slice(1)].map(parseCommand),
        },
  );
  return { blocks, isLoopOpen: false };
}

const levels = content.robotLevels.map((level, index) => ({
  level,
  levelNumber: index + 1,
  solution: parseProgram(getItemAt(SOLUTIONS, index)),
}));

describe('program editor', () => {
  it('puts a command into the open loop', () => {
    expect(closeLoop(appendCommand(openLoop(EMPTY_PROGRAM), 'left'))).toEqual(
      parseProgram('2L'),
    );
  });

  it('discards an empty loop when it closes', () => {
    expect(closeLoop(openLoop(EMPTY_PROGRAM))).toEqual(EMPTY_PROGRAM);
  });

  it('wraps the repeat count from six to two', () => {
    expect(cycleRepeatCount(parseProgram('6F'), 0)).toEqual(parseProgram('2F'));
  });

  it('reopens a loop when its last command is removed', () => {
    expect(removeLastBlock(parseProgram('3FL'))).toEqual({
      ...parseProgram('3F'),
      isLoopOpen: true,
    });
  });
});

describe('Robot Route', () => {
  const firstLevel = getItemAt(content.robotLevels, 0);

  it.each(levels)(
    'has a solution of the target length for level $levelNumber',
    ({ level, solution }) => {
      expect(runProgram(level, solution).outcome).toBe('completed');
      expect(countBlocks(solution)).toBe(level.targetBlockCount);
    },
  );

  it('crashes at a shelf', () => {
    expect(runProgram(firstLevel, parseProgram('L F')).outcome).toBe('crashed');
  });

  it('reports a program that ends before the last parcel', () => {
    expect(runProgram(firstLevel, parseProgram('F')).outcome).toBe(
      'incomplete',
    );
  });

  it.each(levels)(
    'reads level $levelNumber back from its score',
    ({ level, levelNumber, solution }) => {
      expect(
        countSolvedLevels(calculateLevelScore(level, levelNumber, solution)),
      ).toBe(levelNumber);
    },
  );

  it('scores the last level at the maximum that the server accepts', () => {
    const { level, levelNumber, solution } = getItemAt(levels, 11);
    expect(calculateLevelScore(level, levelNumber, solution)).toBe(
      getItemById(gameLimits, 'robot-route').maxScore,
    );
  });

  it.each(levels)(
    'is rarely solved by a random program on level $levelNumber',
    ({ level }) => {
      const solvedSeeds = SEEDS.filter(seed => {
        const random = createRandom(seed);
        const commands = Array.from({ length: getBlockLimit(level) }, () =>
          pickItem(random, COMMANDS),
        );
        return (
          runProgram(level, commands.reduce(appendCommand, EMPTY_PROGRAM))
            .outcome === 'completed'
        );
      });
      expect(solvedSeeds.length / SEEDS.length).toBeLessThan(0.15);
    },
  );
});
