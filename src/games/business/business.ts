import { IDEAS } from './ideas';
import type { Business, Deal, IdeaId, MonthReport } from './types';

export const MONTH_COUNT = 24;
export const STARTING_CASH = 2000;
export const MAX_NAME_LENGTH = 24;
/** The number of months traded before each funding round. */
export const FUNDING_MONTHS = [0, 12];
const RECENT_MONTH_COUNT = 12;

export type Stage =
  'brand' | 'pitch' | 'offers' | 'trading' | 'completed' | 'failed';

type Position = Pick<
  MonthReport,
  'stockCount' | 'stockValue' | 'awareness' | 'reputation'
> & { staffCount: number };

const OPENING_POSITION: Position = {
  stockCount: 0,
  stockValue: 0,
  awareness: 8,
  reputation: 50,
  staffCount: 0,
};

export function createBusiness(
  id: string,
  seed: number,
  ideaId: IdeaId,
  name: string,
): Business {
  return {
    id,
    seed,
    ideaId,
    name,
    brand: null,
    brandScore: 0,
    brandTestCount: 0,
    isBrandLaunched: false,
    rounds: [],
    months: [],
    cash: STARTING_CASH,
  };
}

export function getStage(business: Business): Stage {
  if (!business.isBrandLaunched) {
    return 'brand';
  }
  if (business.cash < 0) {
    return 'failed';
  }
  if (business.months.length === MONTH_COUNT) {
    return 'completed';
  }
  if (FUNDING_MONTHS[business.rounds.length] === business.months.length) {
    return 'pitch';
  }
  return business.rounds.some(round => !round.isClosed) ? 'offers' : 'trading';
}

export function getLastReport(business: Business): MonthReport | undefined {
  return business.months[business.months.length - 1];
}

/** Returns what the business carries into its next month. */
export function getPosition(business: Business): Position {
  const report = getLastReport(business);
  return report
    ? { ...report, staffCount: report.decision.staffCount }
    : OPENING_POSITION;
}

export function listDeals(business: Business): Deal[] {
  return business.rounds.flatMap(round => (round.deal ? [round.deal] : []));
}

export interface Shareholding {
  holderId: Deal['investorId'] | 'founder';
  percent: number;
}

/** Each deal issues new shares, which dilutes every earlier holder by the same proportion. */
export function listShareholdings(deals: Deal[]): Shareholding[] {
  return deals.reduce<Shareholding[]>(
    (holdings, deal) => [
      ...holdings.map(holding => ({
        ...holding,
        percent: (holding.percent * (100 - deal.equityPercent)) / 100,
      })),
      { holderId: deal.investorId, percent: deal.equityPercent },
    ],
    [{ holderId: 'founder', percent: 100 }],
  );
}

export function getFounderPercent(deals: Deal[]): number {
  return listShareholdings(deals)[0].percent;
}

export function sumReports(
  reports: MonthReport[],
  field: 'profit' | 'revenue' | 'soldCount',
): number {
  return reports.reduce((total, report) => total + report[field], 0);
}

export interface Valuation {
  assets: number;
  /** The profit of the last 12 months, scaled by reputation: what a buyer expects to earn. */
  goodwill: number;
  total: number;
  founderValue: number;
}

export function getValuation(business: Business): Valuation {
  if (business.cash < 0) {
    return { assets: 0, goodwill: 0, total: 0, founderValue: 0 };
  }
  const { stockValue, reputation } = getPosition(business);
  const recentProfit = sumReports(
    business.months.slice(-RECENT_MONTH_COUNT),
    'profit',
  );
  const assets = business.cash + stockValue;
  const goodwill = Math.max(
    0,
    Math.round((recentProfit * (50 + reputation)) / 100),
  );
  const total = assets + goodwill;
  const founderValue = Math.round(
    (total * getFounderPercent(listDeals(business))) / 100,
  );
  return { assets, goodwill, total, founderValue };
}

export function getUnitMargin(business: Business): number {
  const idea = IDEAS[business.ideaId];
  return idea.typicalPrice - idea.unitCost;
}
