import {
  evaluateBrand,
  MAX_BRAND_TEST_COUNT,
  recordBrandTest,
} from '../../../src/games/business/brand';
import { createBusiness } from '../../../src/games/business/business';
import type { Brand } from '../../../src/games/business/types';

const SEED = 7;
const PREMIUM_BRAND: Brand = {
  markId: 'crown',
  paletteId: 'royal',
  promiseId: 'quality',
  tagline: 'Only the finest',
  audienceId: 'professionals',
};

function getScore(overrides: Partial<Brand> = {}): number {
  return evaluateBrand(SEED, { ...PREMIUM_BRAND, ...overrides }).score;
}

describe('brand test', () => {
  it('scores a brand higher with the audience that it suits', () => {
    expect(getScore()).toBeGreaterThan(getScore({ audienceId: 'students' }));
  });

  it('reports which element a group dislikes', () => {
    const { reactions } = evaluateBrand(SEED, PREMIUM_BRAND);

    expect(
      reactions.find(({ groupId }) => groupId === 'students')?.opinions,
    ).toEqual({ mark: 'dislike', palette: 'dislike', promise: 'neutral' });
  });

  it('notices a mark and colours of different styles', () => {
    expect(
      evaluateBrand(SEED, { ...PREMIUM_BRAND, paletteId: 'neon' }).isConsistent,
    ).toBe(false);
  });

  it('awards ten points for a tagline that is short enough to remember', () => {
    expect(
      getScore() -
        getScore({ tagline: 'We make only the very finest things in town' }),
    ).toBe(10);
  });

  it('varies tastes between seeds', () => {
    const scores = [1, 2, 3, 4, 5, 6].map(
      seed => evaluateBrand(seed, PREMIUM_BRAND).score,
    );

    expect(new Set(scores).size).toBeGreaterThan(1);
  });

  it('sets the brand score from the latest test', () => {
    const business = createBusiness('id', SEED, 'bikes', 'Spokes');

    expect(recordBrandTest(business, PREMIUM_BRAND).brandScore).toBe(
      getScore(),
    );
  });

  it('refuses a test after the last one', () => {
    const business = {
      ...createBusiness('id', SEED, 'bikes', 'Spokes'),
      brandTestCount: MAX_BRAND_TEST_COUNT,
    };

    expect(() => recordBrandTest(business, PREMIUM_BRAND)).toThrow(RangeError);
  });
});
