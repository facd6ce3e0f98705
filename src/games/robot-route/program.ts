import { sumNumbers } from '../../utils/arithmetic';

export const COMMANDS = ['forward', 'left', 'right'] as const;
const MIN_REPEAT_COUNT = 2;
const MAX_REPEAT_COUNT = 6;

export type Command = (typeof COMMANDS)[number];

export interface LoopBlock {
  kind: 'loop';
  repeatCount: number;
  body: Command[];
}

export type Block = { kind: 'command'; command: Command } | LoopBlock;

export interface Program {
  blocks: Block[];
  /** While true, the last block is a loop and new commands go into its body. */
  isLoopOpen: boolean;
}

export const EMPTY_PROGRAM: Program = { blocks: [], isLoopOpen: false };

/** A loop counts as one block plus its body. */
export function countBlocks({ blocks }: Program): number {
  return sumNumbers(
    blocks.map(block => (block.kind === 'loop' ? 1 + block.body.length : 1)),
  );
}

function replaceLastBlock(program: Program, block: Block): Block[] {
  return [...program.blocks.slice(0, -1), block];
}

export function appendCommand(program: Program, command: Command): Program {
  const lastBlock = program.blocks[program.blocks.length - 1];
  const blocks: Block[] =
    program.isLoopOpen && lastBlock?.kind === 'loop'
      ? replaceLastBlock(program, {
          ...lastBlock,
          body: [...lastBlock.body, command],
        })
      : [...program.blocks, { kind: 'command', command }];
  return { ...program, blocks };
}

export function openLoop({ blocks }: Program): Program {
  return {
    blocks: [
      ...blocks,
      { kind: 'loop', repeatCount: MIN_REPEAT_COUNT, body: [] },
    ],
    isLoopOpen: true,
  };
}

/** Discards the loop when its body is empty. */
export function closeLoop({ blocks }: Program): Program {
  return {
    blocks: blocks.filter(
      block => block.kind === 'command' || block.body.length > 0,
    ),
    isLoopOpen: false,
  };
}

/** Increments the loop's `repeatCount`, which wraps from the maximum to the minimum. */
export function cycleRepeatCount(
  program: Program,
  blockIndex: number,
): Program {
  const blocks = program.blocks.map((block, index) =>
    index === blockIndex && block.kind === 'loop'
      ? {
          ...block,
          repeatCount:
            block.repeatCount === MAX_REPEAT_COUNT
              ? MIN_REPEAT_COUNT
              : block.repeatCount + 1,
        }
      : block,
  );
  return { ...program, blocks };
}

/** Removing a command from a loop reopens that loop. */
export function removeLastBlock(program: Program): Program {
  const lastBlock = program.blocks[program.blocks.length - 1];
  if (lastBlock?.kind === 'loop' && lastBlock.body.length > 0) {
    return {
      blocks: replaceLastBlock(program, {
        ...lastBlock,
        body: lastBlock.body.slice(0, -1),
      }),
      isLoopOpen: true,
    };
  }
  return { blocks: program.blocks.slice(0, -1), isLoopOpen: false };
}

/** Unrolls the loops. `blockIndex` is the block that each command comes from. */
export function expandProgram({
  blocks,
}: Program): { command: Command; blockIndex: number }[] {
  return blocks.flatMap((block, blockIndex) => {
    const commands =
      block.kind === 'loop'
        ? Array.from({ length: block.repeatCount }, () => block.body).flat()
        : [block.command];
    return commands.map(command => ({ command, blockIndex }));
  });
}
