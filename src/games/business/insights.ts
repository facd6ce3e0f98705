import { IDEAS } from './ideas';
import { getFairPrice, getSeasonFactor } from './market';
import { OVERPRICED_RATIO, OVERWORKED_RATIO } from './month';
import type { Business, MonthReport } from './types';

const MAX_INSIGHT_COUNT = 3;
const NOTABLE_FRACTION = 0.05;
const NOTABLE_SEASON_CHANGE = 0.08;
const UNDERPRICED_RATIO = 0.85;
const LOW_AWARENESS = 15;

export type InsightKind =
  | 'belowCost'
  | 'soldOut'
  | 'overCapacity'
  | 'waste'
  | 'idleStaff'
  | 'overpriced'
  | 'underpriced'
  | 'overworked'
  | 'cashInStock'
  | 'lowAwareness'
  | 'fadingAwareness'
  | 'growingAwareness'
  | 'busierSeason'
  | 'quieterSeason'
  | 'balanced';

export interface Insight {
  kind: InsightKind;
  /** The figure that the explanation quotes: a count, a percentage or pounds, by `kind`. */
  value: number;
}

/** Explains the result of the one-based `month`, most important cause first. */
export function listInsights(business: Business, month: number): Insight[] {
  const idea = IDEAS[business.ideaId];
  const report = business.months[month - 1];
  const previousReport: MonthReport | undefined = business.months[month - 2];
  const { price, staffCount } = report.decision;

  const missedCount = report.demandCount - report.soldCount;
  const hasMissedSales = missedCount > report.demandCount * NOTABLE_FRACTION;
  const isAtCapacity = report.soldCount === report.capacityCount;
  const capacityWithOneFewer =
    (report.capacityCount * staffCount) / (staffCount + 1);
  const relativePrice = price / getFairPrice(business);
  const awarenessChange =
    report.awareness - (previousReport?.awareness ?? report.awareness);
  const seasonChange =
    getSeasonFactor(idea, month + 1) - getSeasonFactor(idea, month);
  const isCashInStock =
    report.profit > 0 && report.closingCash < report.openingCash;

  const candidates: [boolean, InsightKind, number][] = [
    [
      report.soldCount > 0 && report.revenue <= report.costOfSales,
      'belowCost',
      price,
    ],
    [hasMissedSales && !isAtCapacity, 'soldOut', missedCount],
    [hasMissedSales && isAtCapacity, 'overCapacity', missedCount],
    [
      report.wasteCost > report.revenue * NOTABLE_FRACTION,
      'waste',
      report.wasteCost,
    ],
    [
      staffCount > 0 && report.demandCount < capacityWithOneFewer,
      'idleStaff',
      report.staffCost,
    ],
    [relativePrice > OVERPRICED_RATIO, 'overpriced', price],
    [relativePrice < UNDERPRICED_RATIO, 'underpriced', price],
    [
      !hasMissedSales &&
        report.soldCount >= report.capacityCount * OVERWORKED_RATIO,
      'overworked',
      report.soldCount,
    ],
    [isCashInStock, 'cashInStock', report.stockValue],
    [report.awareness < LOW_AWARENESS, 'lowAwareness', report.awareness],
    [awarenessChange <= -2, 'fadingAwareness', report.awareness],
    [awarenessChange >= 3, 'growingAwareness', report.awareness],
    [seasonChange > NOTABLE_SEASON_CHANGE, 'busierSeason', 0],
    [seasonChange < -NOTABLE_SEASON_CHANGE, 'quieterSeason', 0],
  ];
  const insights = candidates
    .filter(([isRelevant]) => isRelevant)
    .map(([, kind, value]) => ({ kind, value }));
  return insights.length > 0
    ? insights.slice(0, MAX_INSIGHT_COUNT)
    : [{ kind: 'balanced', value: report.soldCount }];
}

const MISTAKE_KINDS = [
  'belowCost',
  'soldOut',
  'overCapacity',
  'waste',
  'idleStaff',
  'overpriced',
  'underpriced',
  'lowAwareness',
] as const;

export interface Lesson {
  kind: (typeof MISTAKE_KINDS)[number];
  monthCount: number;
}

/** Returns the two problems that came up in the most months. */
export function listLessons(business: Business): Lesson[] {
  const insights = business.months.flatMap((_, index) =>
    listInsights(business, index + 1),
  );
  return MISTAKE_KINDS.map(kind => ({
    kind,
    monthCount: insights.filter(insight => insight.kind === kind).length,
  }))
    .filter(lesson => lesson.monthCount > 0)
    .sort((first, second) => second.monthCount - first.monthCount)
    .slice(0, 2);
}
