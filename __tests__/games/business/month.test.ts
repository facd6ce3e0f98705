import { getStage, getValuation } from '../../../src/games/business/business';
import {
  getEventEffect,
  scheduleEvents,
} from '../../../src/games/business/events';
import {
  listInsights,
  listLessons,
} from '../../../src/games/business/insights';
import {
  getDecisionLimits,
  HIRING_COST,
  MONTHLY_WAGE,
  planMonth,
  playMonth,
} from '../../../src/games/business/month';
import type {
  Business,
  MonthDecision,
} from '../../../src/games/business/types';
import { createTradingBusiness, playSensibly } from './strategies';

const DECISION: MonthDecision = {
  price: 22,
  orderCount: 80,
  marketingSpend: 300,
  staffCount: 0,
  eventChoice: 'decline',
};
const business = createTradingBusiness(3);
const wealthyBusiness = { ...business, cash: 50_000 };

function playMonthWith(
  overrides: Partial<MonthDecision>,
  start: Business = wealthyBusiness,
): Business {
  return playMonth(start, { ...DECISION, ...overrides });
}

function listInsightKinds(overrides: Partial<MonthDecision>, start?: Business) {
  return listInsights(playMonthWith(overrides, start), 1).map(
    insight => insight.kind,
  );
}

describe('monthly turn', () => {
  it('attracts fewer customers at a higher price', () => {
    expect(playMonthWith({ price: 30 }).months[0].demandCount).toBeLessThan(
      playMonthWith({ price: 20 }).months[0].demandCount,
    );
  });

  it('gains less awareness from each extra pound of marketing', () => {
    const [none, some, most] = [0, 1500, 3000].map(
      marketingSpend => playMonthWith({ marketingSpend }).months[0].awareness,
    );

    expect(most - some).toBeLessThan(some - none);
  });

  it('charges the hiring cost only in the first month', () => {
    const { months } = playMonthWith(
      { staffCount: 1 },
      playMonthWith({ staffCount: 1 }),
    );

    expect(months.map(report => report.staffCost)).toEqual([
      MONTHLY_WAGE + HIRING_COST,
      MONTHLY_WAGE,
    ]);
  });

  it('discounts a bulk order', () => {
    const orderCount = getDecisionLimits(business).bulkOrderCount;

    expect(
      planMonth(business, { ...DECISION, orderCount }).stockPurchaseCost,
    ).toBe(orderCount * 9 * 0.9);
  });

  it('lowers reputation when customers are turned away', () => {
    expect(playMonthWith({ orderCount: 10 }).months[0].reputation).toBeLessThan(
      50,
    );
  });

  it('refuses a decision that costs more than the cash', () => {
    expect(() => playMonthWith({ orderCount: 1000 }, business)).toThrow(
      RangeError,
    );
  });

  it('fails the business when the month ends with negative cash', () => {
    expect(getStage(playMonthWith({ staffCount: 5 }, business))).toBe('failed');
  });

  it('values a failed business at nothing', () => {
    expect(
      getValuation(playMonthWith({ staffCount: 5 }, business)).founderValue,
    ).toBe(0);
  });

  it('completes after 24 months', () => {
    expect(playSensibly(3).months).toHaveLength(24);
  });

  it('keeps applying an event for its whole duration', () => {
    const seed = [1, 2, 3, 4, 5].find(candidate =>
      [...scheduleEvents(candidate)].some(
        ([month, id]) => id === 'shortage' && month < 22,
      ),
    )!;
    const [eventMonth] = [...scheduleEvents(seed)].find(
      ([, id]) => id === 'shortage',
    )!;
    const finished = playSensibly(seed);

    const factors = [0, 2, 3].map(
      offset =>
        getEventEffect(
          {
            ...finished,
            months: finished.months.slice(0, eventMonth - 1 + offset),
          },
          'decline',
        ).unitCostFactor,
    );

    expect(factors).toEqual([1.25, 1.25, 1]);
  });
});

describe('insights', () => {
  it.each<[string, Partial<MonthDecision>]>([
    ['soldOut', { orderCount: 10 }],
    ['overCapacity', { price: 14, orderCount: 600, marketingSpend: 3000 }],
    ['idleStaff', { staffCount: 3 }],
    ['overpriced', { price: 44 }],
    ['belowCost', { price: 8 }],
    ['lowAwareness', { marketingSpend: 0 }],
  ])('reports %s for the decision %j', (kind, overrides) => {
    expect(listInsightKinds(overrides)).toContain(kind);
  });

  it('reports waste when perishable stock goes unsold', () => {
    expect(
      listInsightKinds(
        { price: 14, orderCount: 300 },
        createTradingBusiness(3, 'brownies'),
      ),
    ).toContain('waste');
  });

  it('ranks the most frequent problem first among the lessons', () => {
    const played = playMonthWith(
      { orderCount: 10, marketingSpend: 1500 },
      playMonthWith({ orderCount: 10, marketingSpend: 1500, staffCount: 2 }),
    );

    expect(listLessons(played)[0]).toEqual({ kind: 'soldOut', monthCount: 2 });
  });
});
