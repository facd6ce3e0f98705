import { baseApi as api } from '../baseApi';
export const addTagTypes = ['arcade'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getArcadeContent: build.query<
        GetArcadeContentApiResponse,
        GetArcadeContentApiArg
      >({
        query: () => ({ url: `/arcade/content` }),
        providesTags: ['arcade'],
      }),
      getArcadeProgress: build.query<
        GetArcadeProgressApiResponse,
        GetArcadeProgressApiArg
      >({
        query: () => ({ url: `/arcade/progress` }),
        providesTags: ['arcade'],
      }),
      recordArcadePlay: build.mutation<
        RecordArcadePlayApiResponse,
        RecordArcadePlayApiArg
      >({
        query: queryArg => ({
          url: `/arcade/plays`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
            'Occurred-At': queryArg['Occurred-At'],
            'Sent-At': queryArg['Sent-At'],
          },
        }),
        invalidatesTags: ['arcade'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as arcadeApi };
export type GetArcadeContentApiResponse =
  /** status 200 Successful Response */ ArcadeContent;
export type GetArcadeContentApiArg = void;
export type GetArcadeProgressApiResponse =
  /** status 200 Successful Response */ ArcadeProgress;
export type GetArcadeProgressApiArg = void;
export type RecordArcadePlayApiResponse =
  /** status 200 Successful Response */ ArcadePlayResponse;
export type RecordArcadePlayApiArg = {
  'Idempotency-Key': string;
  'Occurred-At': string;
  'Sent-At'?: string;
  body: ArcadePlay;
};
export type ArcadePay = {
  starter: number;
  experienced: number;
  source: string;
  year: number;
};
export type ArcadeCareer = {
  id: string;
  title: string;
  art: string;
  sectorId: string;
  pay: ArcadePay | null;
  schoolSubjects: string[];
  workPattern: string;
  dayMoments: string[];
};
export type SectorSummary = {
  id: string;
  name: string;
  art: string;
};
export type CeoMeters = {
  cash: number;
  staff: number;
  customers: number;
  reputation: number;
};
export type CeoChoice = {
  label: string;
  effects: CeoMeters;
};
export type CeoDecision = {
  speaker: string;
  art: string;
  text: string;
  left: CeoChoice;
  right: CeoChoice;
};
export type TaxBand = {
  threshold: number;
  rate: number;
};
export type TaxRates = {
  taxYear: string;
  region: string;
  source: string;
  incomeTaxBands: TaxBand[];
  nationalInsuranceBands: TaxBand[];
};
export type BudgetOption = {
  label: string;
  cost: number;
  wellbeing: number;
  art: string | null;
};
export type BudgetSurprise = {
  art: string;
  text: string;
  responses: BudgetOption[];
  lesson: string;
};
export type SurvivalContent = {
  taxRates: TaxRates;
  monthlyBills: number;
  homes: BudgetOption[];
  lifestyles: BudgetOption[];
  surprises: BudgetSurprise[];
};
export type SectorSortContent = {
  similarSectorGroups: string[][];
};
export type RouteStep = {
  id: string;
  label: string;
  art: string;
  afterAnyOf: string[];
};
export type RouteDestination = {
  careerId: string;
  qualifyingStepIds: string[];
  otherStepIds: string[];
};
export type RouteBuilderContent = {
  source: string;
  year: number;
  steps: RouteStep[];
  destinations: RouteDestination[];
};
export type ToolPair = {
  careerId: string;
  group: string;
  workerArt: string;
  tool: string;
  art: string;
  fact: string;
};
export type SampleCvLine = {
  section: string;
  text: string;
  faultyText: string;
  explanation: string;
};
export type SampleCv = {
  name: string;
  careerId: string;
  art: string;
  lines: SampleCvLine[];
};
export type InboxMessage = {
  sender: string;
  art: string;
  text: string;
  action: 'do' | 'schedule' | 'delegate' | 'bin';
  reason: string;
};
export type JobOfferPart = {
  text: string;
  warning: string | null;
};
export type JobOffer = {
  channel: 'text' | 'email' | 'social' | 'advert';
  sender: string;
  lookupResult: string;
  parts: JobOfferPart[];
};
export type JargonTerm = {
  word: string;
  meaning: string;
  careerId: string;
};
export type RobotLevel = {
  name: string;
  tip: string;
  targetBlockCount: number;
  rows: string[];
};
export type WeatherAppeal = {
  hot: number;
  mild: number;
  wet: number;
  cold: number;
};
export type StallProduct = {
  name: string;
  art: string;
  unitCostPence: number;
  usualPricePence: number;
  weatherAppeal: WeatherAppeal;
};
export type MarketEvent = {
  text: string;
  art: string;
  crowdFactor: number;
};
export type MarketStallContent = {
  products: StallProduct[];
  events: MarketEvent[];
};
export type ArcadeContent = {
  careers: ArcadeCareer[];
  sectors: SectorSummary[];
  ceoDecisions: CeoDecision[];
  survival: SurvivalContent;
  sectorSort: SectorSortContent;
  routeBuilder: RouteBuilderContent;
  toolPairs: ToolPair[];
  sampleCvs: SampleCv[];
  inboxMessages: InboxMessage[];
  jobOffers: JobOffer[];
  jargonTerms: JargonTerm[];
  robotLevels: RobotLevel[];
  marketStall: MarketStallContent;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type PaidArcadePlay = {
  gameId: string;
  score: number;
  xp: number;
};
export type ArcadeProgress = {
  bestScores: {
    [key: string]: number;
  };
  latestPlay: PaidArcadePlay | null;
  xpToday: number;
  dailyXpCap: number;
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
export type ArcadePlayResponse = {
  reward: Reward | null;
  progress: ArcadeProgress;
};
export type ArcadePlay = {
  gameId: string;
  score: number;
};
export const { useRecordArcadePlayMutation } = injectedRtkApi;
