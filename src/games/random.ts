/** Returns the next pseudo-random number in [0, 1). Each call advances the sequence. */
export type Random = () => number;

const UINT32_RANGE = 2 ** 32;

/* eslint-disable no-bitwise -- Both algorithms are defined on 32-bit integers. */

/** Creates a mulberry32 generator. Equal `seed` values give equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x6d2b79f5) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / UINT32_RANGE;
  };
}

/**
 * Derives an independent seed from `seed` and `keys` (FNV-1a), so that a turn can be
 * recomputed without replaying the earlier ones: `deriveSeed(seed, 'demand', month)`.
 */
export function deriveSeed(seed: number, ...keys: (string | number)[]): number {
  let hash = 0x811c9dc5;
  for (const character of [seed, ...keys].join(':')) {
    hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  }
  return hash >>> 0;
}

/* eslint-enable no-bitwise */

/** Returns a new unpredictable seed. Rules take a seed and never call this. */
export function createSeed(): number {
  return Math.floor(Math.random() * UINT32_RANGE);
}

/** Returns an integer from `min` to `max`, both inclusive. */
export function pickInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

/** Returns a number in [`min`, `max`). */
export function pickNumber(random: Random, min: number, max: number): number {
  return min + random() * (max - min);
}

/** Returns true with the given `probability`, from 0 to 1. */
export function pickBoolean(random: Random, probability = 0.5): boolean {
  return random() < probability;
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[pickInteger(random, 0, items.length - 1)];
  if (item === undefined) {
    throw new RangeError('items must not be empty');
  }
  return item;
}

/** Returns a shuffled copy of `items`. */
export function shuffleItems<Item>(
  random: Random,
  items: readonly Item[],
): Item[] {
  return items
    .map(item => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Returns up to `count` elements of `items` without replacement, in random order. */
export function sampleItems<Item>(
  random: Random,
  items: readonly Item[],
  count: number,
): Item[] {
  return shuffleItems(random, items).slice(0, count);
}
