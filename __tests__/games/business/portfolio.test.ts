import { getValuation } from '../../../src/games/business/business';
import {
  archiveBusiness,
  getBestValue,
} from '../../../src/games/business/portfolio';
import type { PastBusiness } from '../../../src/games/business/types';
import { createTradingBusiness, playSensibly } from './strategies';

const completedBusiness = playSensibly(3);
const tradingBusiness = createTradingBusiness(3);

function archiveRepeatedly(
  initialPast: PastBusiness[],
  count: number,
): PastBusiness[] {
  return Array.from({ length: count }).reduce<PastBusiness[]>(
    past => archiveBusiness({ current: tradingBusiness, past }).past,
    initialPast,
  );
}

describe('archiveBusiness', () => {
  it('records the value of a completed business', () => {
    expect(
      archiveBusiness({ current: completedBusiness, past: [] }).past[0],
    ).toMatchObject({
      outcome: 'completed',
      founderValue: getValuation(completedBusiness).founderValue,
    });
  });

  it('records an unfinished business as closed', () => {
    expect(archiveRepeatedly([], 1)[0].outcome).toBe('closed');
  });

  it('keeps ten businesses at most', () => {
    expect(archiveRepeatedly([], 12)).toHaveLength(10);
  });

  it('never drops the best business', () => {
    const { past } = archiveBusiness({ current: completedBusiness, past: [] });

    expect(getBestValue(archiveRepeatedly(past, 12))).toBe(
      past[0].founderValue,
    );
  });
});
