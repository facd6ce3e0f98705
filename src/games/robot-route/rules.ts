import type { RobotLevel } from '../../api/generated/arcadeApi';
import {
  type Command,
  countBlocks,
  expandProgram,
  type Program,
} from './program';

/** The characters of a level's `rows`. Any other character is floor. */
export const TILE = { start: 'S', parcel: 'P', wall: '#' } as const;
/** A program may be this many blocks longer than the level's `targetBlockCount`. */
const SPARE_BLOCK_COUNT = 2;
const POINTS_PER_LEVEL = 100;
const TARGET_BONUS = 50;

export interface Cell {
  column: number;
  row: number;
}

export interface RobotFrame extends Cell {
  /** Clockwise quarter turns from east. It is not wrapped, so that a turn animates the short way. */
  quarterTurns: number;
  parcels: Cell[];
  /** The block that produced this frame, or null for the first frame. */
  blockIndex: number | null;
}

export interface RobotRun {
  frames: RobotFrame[];
  outcome: 'completed' | 'crashed' | 'incomplete';
}

function findCells({ rows }: RobotLevel, tile: string): Cell[] {
  return rows.flatMap((text, row) =>
    [...text].flatMap((character, column) =>
      character === tile ? [{ column, row }] : [],
    ),
  );
}

/** The robot always starts facing east. */
export function createFirstFrame(level: RobotLevel): RobotFrame {
  const [start = { column: 0, row: 0 }] = findCells(level, TILE.start);
  return {
    ...start,
    quarterTurns: 0,
    parcels: findCells(level, TILE.parcel),
    blockIndex: null,
  };
}

function executeCommand(frame: RobotFrame, command: Command): RobotFrame {
  if (command !== 'forward') {
    return {
      ...frame,
      quarterTurns: frame.quarterTurns + (command === 'right' ? 1 : -1),
    };
  }
  const angle = (frame.quarterTurns * Math.PI) / 2;
  const column = frame.column + Math.round(Math.cos(angle));
  const row = frame.row + Math.round(Math.sin(angle));
  const parcels = frame.parcels.filter(
    parcel => parcel.column !== column || parcel.row !== row,
  );
  return { ...frame, column, row, parcels };
}

/** Runs until the last parcel is collected, the robot hits a wall or the program ends. */
export function runProgram(level: RobotLevel, program: Program): RobotRun {
  let frame = createFirstFrame(level);
  const frames = [frame];
  for (const { command, blockIndex } of expandProgram(program)) {
    const next = { ...executeCommand(frame, command), blockIndex };
    if ((level.rows[next.row]?.[next.column] ?? TILE.wall) === TILE.wall) {
      return {
        frames: [...frames, { ...frame, blockIndex }],
        outcome: 'crashed',
      };
    }
    frame = next;
    frames.push(frame);
    if (frame.parcels.length === 0) {
      return { frames, outcome: 'completed' };
    }
  }
  return { frames, outcome: 'incomplete' };
}

export function getBlockLimit(level: RobotLevel): number {
  return level.targetBlockCount + SPARE_BLOCK_COUNT;
}

/** `levelNumber` starts at 1. */
export function calculateLevelScore(
  level: RobotLevel,
  levelNumber: number,
  program: Program,
): number {
  return (
    levelNumber * POINTS_PER_LEVEL +
    (countBlocks(program) <= level.targetBlockCount ? TARGET_BONUS : 0)
  );
}

/** Levels unlock in order and later levels score more, so the best score records the progress. */
export function countSolvedLevels(bestScore: number): number {
  return Math.floor(bestScore / POINTS_PER_LEVEL);
}
