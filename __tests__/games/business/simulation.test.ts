import { GROUP_IDS } from '../../../src/games/business/brand';
import { getValuation } from '../../../src/games/business/business';
import { IDEA_IDS } from '../../../src/games/business/ideas';
import { playRandomly, playSensibly, type Settings } from './strategies';

const SEEDS = Array.from({ length: 100 }, (_, index) => index);
const MAX_WIN_COUNT = 75;

function getFounderValue(seed: number, overrides?: Partial<Settings>): number {
  return getValuation(playSensibly(seed, overrides)).founderValue;
}

describe('100 seeded businesses', () => {
  it('end with more value under sensible play than under random play', () => {
    const winningSeeds = SEEDS.filter(
      seed =>
        getFounderValue(seed) > getValuation(playRandomly(seed)).founderValue,
    );

    expect(winningSeeds.length).toBeGreaterThanOrEqual(98);
  });

  it.each<[keyof Settings, unknown[]]>([
    ['ideaId', IDEA_IDS],
    ['audienceId', GROUP_IDS],
    ['priceRatio', [0.7, 0.9, 1, 1.1, 1.25, 1.4, 1.8]],
    ['marketingSpend', [0, 300, 600, 1000, 1600, 3000]],
    ['maxStaffCount', [0, 1, 2, 5]],
    ['eventChoice', ['accept', 'decline']],
    ['funding', ['none', 'profit', 'growth', 'customers']],
  ])('have no %s that nearly always wins', (setting, options) => {
    const winCounts = options.map(() => 0);
    for (const seed of SEEDS) {
      const values = options.map(option =>
        getFounderValue(seed, { [setting]: option }),
      );
      winCounts[values.indexOf(Math.max(...values))] += 1;
    }

    expect(Math.max(...winCounts)).toBeLessThanOrEqual(MAX_WIN_COUNT);
  });
});
