import fc from 'fast-check';

import {
  createRandom,
  deriveSeed,
  pickInteger,
  pickItem,
  sampleItems,
  shuffleItems,
} from '../../src/games/random';

function takeValues(seed: number): number[] {
  return Array.from({ length: 20 }, createRandom(seed));
}

describe('seeded random', () => {
  it('repeats the sequence for an equal seed', () => {
    expect(takeValues(7)).toEqual(takeValues(7));
  });

  it('changes the sequence for another seed', () => {
    expect(takeValues(7)).not.toEqual(takeValues(8));
  });

  it('derives another seed for another key', () => {
    expect(deriveSeed(7, 'demand', 1)).not.toBe(deriveSeed(7, 'demand', 2));
  });

  it('picks every integer of an inclusive range and no other', () => {
    const random = createRandom(1);
    const values = Array.from({ length: 200 }, () =>
      pickInteger(random, -1, 2),
    );
    expect(new Set(values)).toEqual(new Set([-1, 0, 1, 2]));
  });

  it('keeps every item when it shuffles', () => {
    fc.assert(
      fc.property(fc.nat(), fc.array(fc.integer()), (seed, items) => {
        expect(shuffleItems(createRandom(seed), items).sort()).toEqual(
          [...items].sort(),
        );
      }),
    );
  });

  it('samples without replacement', () => {
    expect(new Set(sampleItems(createRandom(3), [1, 2, 3, 4, 5], 4)).size).toBe(
      4,
    );
  });

  it('refuses to pick from an empty array', () => {
    expect(() => pickItem(createRandom(1), [])).toThrow(RangeError);
  });
});
