export type IdeaId =
  'brownies' | 'tshirts' | 'dog-treats' | 'plants' | 'bikes' | 'board-game';
export type GroupId =
  'students' | 'families' | 'professionals' | 'eco-shoppers';
export type BrandStyle = 'playful' | 'friendly' | 'premium' | 'natural';
export type MarkId =
  'rocket' | 'unicorn' | 'heart' | 'sun' | 'crown' | 'gem' | 'seedling' | 'bee';
export type PaletteId =
  | 'neon'
  | 'candy'
  | 'sunrise'
  | 'sky'
  | 'midnight'
  | 'royal'
  | 'forest'
  | 'earth';
export type PromiseId = 'value' | 'reliability' | 'quality' | 'planet';
export type Priority = 'profit' | 'growth' | 'customers';
export type PitchAngle = Priority | 'hype';
export type InvestorId = 'amara' | 'jonah' | 'wen' | 'ruth' | 'kofi' | 'isla';
export type EventChoice = 'accept' | 'decline';

export interface Brand {
  markId: MarkId;
  paletteId: PaletteId;
  promiseId: PromiseId;
  tagline: string;
  audienceId: GroupId;
}

export interface Deal {
  investorId: InvestorId;
  amount: number;
  equityPercent: number;
}

export interface FundingRound {
  offers: Deal[];
  deal: Deal | null;
}

export interface Decision {
  price: number;
  orderCount: number;
  marketingSpend: number;
  staffCount: number;
  eventChoice: EventChoice;
}

export interface MonthReport {
  decision: Decision;
  demandCount: number;
  capacityCount: number;
  soldCount: number;
  wastedCount: number;
  revenue: number;
  costOfSales: number;
  wasteCost: number;
  staffCost: number;
  rentCost: number;
  eventCost: number;
  profit: number;
  stockPurchaseCost: number;
  openingCash: number;
  closingCash: number;
  stockCount: number;
  stockValue: number;
  awareness: number;
  reputation: number;
}

export interface Business {
  id: string;
  seed: number;
  ideaId: IdeaId;
  name: string;
  brand: Brand | null;
  brandScore: number;
  brandTestCount: number;
  isBrandLaunched: boolean;
  rounds: FundingRound[];
  months: MonthReport[];
  cash: number;
}
