import fc from 'fast-check';

import { GROUP_IDS } from '../../../src/games/business/brand';
import {
  FUNDING_MONTHS,
  getPosition,
  getStage,
  listDeals,
  listShareholdings,
  STARTING_CASH,
  sumReports,
} from '../../../src/games/business/business';
import { IDEA_IDS } from '../../../src/games/business/ideas';
import {
  getInitialDecision,
  planMonth,
} from '../../../src/games/business/month';
import { listQuestions } from '../../../src/games/business/pitch';
import type { Business } from '../../../src/games/business/types';
import {
  createBrandedBusiness,
  playRandomly,
  playSensibly,
} from './strategies';

const seeds = fc.nat({ max: 2 ** 32 - 1 });
const ideaIds = fc.constantFrom(...IDEA_IDS);
const audienceIds = fc.constantFrom(...GROUP_IDS);
const priorities = fc.constantFrom('profit', 'growth', 'customers');
const finishedBusinesses = fc
  .tuple(seeds, fc.constantFrom('none', 'profit', 'growth'), fc.boolean())
  .map(([seed, funding, isSensible]) =>
    isSensible
      ? playSensibly(seed, { funding, eventChoice: 'accept' })
      : playRandomly(seed, funding),
  );

function checkFinishedBusinesses(check: (business: Business) => void) {
  fc.assert(fc.property(finishedBusinesses, check));
}

describe('every played business', () => {
  it('holds cash and stock equal to the money put in plus the profit', () => {
    checkFinishedBusinesses(business => {
      const investment = listDeals(business).reduce(
        (total, deal) => total + deal.amount,
        0,
      );

      expect(business.cash + getPosition(business).stockValue).toBe(
        STARTING_CASH + investment + sumReports(business.months, 'profit'),
      );
    });
  });

  it('opens each month with the previous cash plus any investment', () => {
    checkFinishedBusinesses(({ months, rounds }) => {
      months.forEach((report, index) => {
        const investment =
          rounds[FUNDING_MONTHS.indexOf(index)]?.deal?.amount ?? 0;

        expect(report.openingCash).toBe(
          (months[index - 1]?.closingCash ?? STARTING_CASH) + investment,
        );
      });
    });
  });

  it('accounts for every unit of stock', () => {
    checkFinishedBusinesses(({ months }) => {
      months.forEach((report, index) => {
        expect(report.soldCount + report.wastedCount + report.stockCount).toBe(
          (months[index - 1]?.stockCount ?? 0) + report.decision.orderCount,
        );
      });
    });
  });

  it('keeps whole numbers in every report', () => {
    checkFinishedBusinesses(({ months }) => {
      const figures = months
        .flatMap(Object.values)
        .filter(value => typeof value === 'number');

      expect(figures.every(Number.isInteger)).toBe(true);
    });
  });

  it('has shares that add up to 100 per cent', () => {
    checkFinishedBusinesses(business => {
      expect(
        listShareholdings(listDeals(business)).reduce(
          (total, { percent }) => total + percent,
          0,
        ),
      ).toBeCloseTo(100);
    });
  });

  it('offers an affordable decision in every month, whatever the cash', () => {
    fc.assert(
      fc.property(seeds, fc.nat(23), fc.nat(500), (seed, monthCount, cash) => {
        const finished = playSensibly(seed);
        const business = {
          ...finished,
          months: finished.months.slice(0, monthCount),
          cash,
        };

        expect(
          planMonth(business, getInitialDecision(business)).isAffordable,
        ).toBe(true);
      }),
    );
  });
});

describe('every seed', () => {
  it('replays to the same result', () => {
    fc.assert(
      fc.property(seeds, seed => {
        expect(playRandomly(seed)).toEqual(playRandomly(seed));
      }),
    );
  });

  it('can be traded for 24 months without investment', () => {
    fc.assert(
      fc.property(seeds, ideaIds, audienceIds, (seed, ideaId, audienceId) => {
        const stages = [1.1, 1].map(priceRatio =>
          getStage(playSensibly(seed, { ideaId, audienceId, priceRatio })),
        );

        expect(stages).toContain('completed');
      }),
    );
  });

  it('has a pitch that wins an offer in both rounds', () => {
    fc.assert(
      fc.property(seeds, priorities, (seed, funding) => {
        expect(listDeals(playSensibly(seed, { funding }))).toHaveLength(2);
      }),
    );
  });

  it('asks questions with exactly one correct option', () => {
    fc.assert(
      fc.property(seeds, ideaIds, (seed, ideaId) => {
        for (const { options, correctOption } of listQuestions(
          createBrandedBusiness(seed, ideaId),
        )) {
          expect(
            options.filter(option => option === correctOption),
          ).toHaveLength(1);
        }
      }),
    );
  });
});
