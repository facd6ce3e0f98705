import type {
  Brand,
  Business,
  Deal,
  MonthDecision,
} from '../../api/generated/businessApi';

// The saved types come from the API, so that the rules cannot produce what the server refuses.
export type {
  Brand,
  Business,
  BusinessPortfolio,
  Deal,
  MonthDecision,
  InvestorResponse,
  MonthReport,
  PastBusiness,
} from '../../api/generated/businessApi';

export type IdeaId = Business['ideaId'];
export type GroupId = Brand['audienceId'];
export type MarkId = Brand['markId'];
export type PaletteId = Brand['paletteId'];
export type PromiseId = Brand['promiseId'];
export type InvestorId = Deal['investorId'];
export type EventChoice = MonthDecision['eventChoice'];

export type BrandStyle = 'playful' | 'friendly' | 'premium' | 'natural';
export type Priority = 'profit' | 'growth' | 'customers';
export type PitchAngle = Priority | 'hype';
