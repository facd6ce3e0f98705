import { baseApi as api } from '../baseApi';
export const addTagTypes = ['business'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getBusiness: build.query<GetBusinessApiResponse, GetBusinessApiArg>({
        query: () => ({ url: `/business` }),
        providesTags: ['business'],
      }),
      saveBusiness: build.mutation<SaveBusinessApiResponse, SaveBusinessApiArg>(
        {
          query: queryArg => ({
            url: `/business`,
            method: 'PUT',
            body: queryArg.body,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
              'Occurred-At': queryArg['Occurred-At'],
              'Sent-At': queryArg['Sent-At'],
            },
          }),
          invalidatesTags: ['business'],
        },
      ),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as businessApi };
export type GetBusinessApiResponse =
  /** status 200 Successful Response */ DocumentBusinessPortfolio;
export type GetBusinessApiArg = void;
export type SaveBusinessApiResponse =
  /** status 200 Successful Response */ SavedPortfolio;
export type SaveBusinessApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: DocumentSaveBusinessPortfolio;
};
export type Brand = {
  markId:
    | 'rocket'
    | 'unicorn'
    | 'heart'
    | 'sun'
    | 'crown'
    | 'gem'
    | 'seedling'
    | 'bee';
  paletteId:
    | 'neon'
    | 'candy'
    | 'sunrise'
    | 'sky'
    | 'midnight'
    | 'royal'
    | 'forest'
    | 'earth';
  promiseId: 'value' | 'reliability' | 'quality' | 'planet';
  tagline: string;
  audienceId: 'students' | 'families' | 'professionals' | 'eco-shoppers';
};
export type InterestPoints = {
  slides: number;
  numbers: number;
  answer: number;
  price: number;
};
export type Deal = {
  investorId: 'amara' | 'jonah' | 'wen' | 'ruth' | 'kofi' | 'isla';
  amount: number;
  equityPercent: number;
};
export type InvestorResponse = {
  investorId: 'amara' | 'jonah' | 'wen' | 'ruth' | 'kofi' | 'isla';
  interest: number;
  points: InterestPoints;
  offer: Deal | null;
};
export type FundingRound = {
  responses: InvestorResponse[];
  isClosed: boolean;
  deal: Deal | null;
};
export type MonthDecision = {
  price: number;
  orderCount: number;
  marketingSpend: number;
  staffCount: number;
  eventChoice: 'accept' | 'decline';
};
export type MonthReport = {
  decision: MonthDecision;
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
};
export type Business = {
  id: string;
  seed: number;
  ideaId:
    'brownies' | 'tshirts' | 'dog-treats' | 'plants' | 'bikes' | 'board-game';
  name: string;
  brand: Brand | null;
  brandScore: number;
  brandTestCount: number;
  isBrandLaunched: boolean;
  rounds: FundingRound[];
  months: MonthReport[];
  cash: number;
};
export type PastBusiness = {
  id: string;
  ideaId:
    'brownies' | 'tshirts' | 'dog-treats' | 'plants' | 'bikes' | 'board-game';
  name: string;
  outcome: 'completed' | 'failed' | 'closed';
  brandTestCount: number;
  roundCount: number;
  monthCount: number;
  founderValue: number;
};
export type BusinessPortfolio = {
  current: Business | null;
  past: PastBusiness[];
};
export type DocumentBusinessPortfolio = {
  content: BusinessPortfolio;
  revision: number;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type Skill =
  | 'leadership'
  | 'resilience'
  | 'empathy'
  | 'communication'
  | 'creativity'
  | 'teamwork'
  | 'problem_solving';
export type SkillGain = {
  skill: Skill;
  xp: number;
};
export type Unlock = {
  kind: 'decoration' | 'avatar_option';
  name: string;
  art: string;
};
export type BadgeSummary = {
  id: string;
  name: string;
  description: string;
  art: string;
  unlocks: Unlock[];
};
export type PlayerStats = {
  xp: number;
  level: number;
  levelStartXp: number;
  nextLevelXp: number;
  coins: number;
  streakDays: number;
};
export type Reward = {
  xp: number;
  coins: number;
  skillXp: SkillGain[];
  levelReached: number | null;
  badges: BadgeSummary[];
  stats: PlayerStats;
};
export type SavedPortfolio = {
  reward: Reward | null;
  content: BusinessPortfolio;
  revision: number;
};
export type DocumentSaveBusinessPortfolio = {
  content: BusinessPortfolio;
  baseRevision: number;
};
export const { useSaveBusinessMutation } = injectedRtkApi;
