import {
  evaluateBrand,
  GROUP_IDS,
  launchBrand,
  MARK_IDS,
  PALETTE_IDS,
  PROMISE_IDS,
  recordBrandTest,
} from '../../../src/games/business/brand';
import {
  createBusiness,
  getPosition,
  getStage,
} from '../../../src/games/business/business';
import { IDEA_IDS, IDEAS } from '../../../src/games/business/ideas';
import {
  getDecisionLimits,
  getInitialDecision,
  MAX_MARKETING_SPEND,
  MAX_STAFF_COUNT,
  planMonth,
  playMonth,
} from '../../../src/games/business/month';
import {
  closeRound,
  evaluatePitch,
  listAskAmounts,
  listQuestions,
  recordPitch,
} from '../../../src/games/business/pitch';
import type {
  Brand,
  Business,
  MonthDecision,
  EventChoice,
  GroupId,
  IdeaId,
  Priority,
} from '../../../src/games/business/types';
import {
  createRandom,
  deriveSeed,
  pickInteger,
  pickItem,
} from '../../../src/games/random';

/** The settings that a sensible founder keeps for a whole run. */
export interface Settings {
  ideaId: IdeaId;
  audienceId: GroupId;
  priceRatio: number;
  marketingSpend: number;
  maxStaffCount: number;
  eventChoice: EventChoice;
  funding: Priority | 'none';
}

function getDefaultSettings(seed: number): Settings {
  const random = createRandom(deriveSeed(seed, 'settings'));
  return {
    ideaId: pickItem(random, IDEA_IDS),
    audienceId: pickItem(random, GROUP_IDS),
    priceRatio: 1.1,
    marketingSpend: 800,
    maxStaffCount: MAX_STAFF_COUNT,
    eventChoice: 'decline',
    funding: 'none',
  };
}

function findBestBrand(seed: number, audienceId: GroupId): Brand {
  const brands = MARK_IDS.flatMap((markId, index) =>
    PROMISE_IDS.map(promiseId => ({
      markId,
      paletteId: PALETTE_IDS[index],
      promiseId,
      audienceId,
      tagline: 'Made for you',
    })),
  );
  return brands.reduce((best, brand) =>
    evaluateBrand(seed, brand).score > evaluateBrand(seed, best).score
      ? brand
      : best,
  );
}

export function createBrandedBusiness(
  seed: number,
  ideaId: IdeaId = 'tshirts',
  audienceId: GroupId = 'families',
): Business {
  const business = createBusiness('test-business', seed, ideaId, 'Test Co');
  return launchBrand(
    recordBrandTest(business, findBestBrand(seed, audienceId)),
  );
}

function raiseFunds(
  business: Business,
  funding: Settings['funding'],
): Business {
  if (funding === 'none') {
    return closeRound(recordPitch(business, []), null);
  }
  const pitch = {
    angles: [funding, funding, funding],
    amount: listAskAmounts(business)[1],
    equityPercent: 12,
  };
  const responses = evaluatePitch(
    business,
    pitch,
    listQuestions(business).map(question => question.correctOption),
  );
  const bestResponse = responses.reduce((best, response) =>
    response.interest > best.interest ? response : best,
  );
  return closeRound(recordPitch(business, responses), bestResponse.offer);
}

export function createTradingBusiness(seed: number, ideaId?: IdeaId): Business {
  return raiseFunds(createBrandedBusiness(seed, ideaId), 'none');
}

/** Uses only what the planning screen shows: the forecast, the capacity and the costs. */
function decideSensibly(business: Business, settings: Settings): MonthDecision {
  const idea = IDEAS[business.ideaId];
  const decision: MonthDecision = {
    price: Math.round(idea.typicalPrice * settings.priceRatio),
    marketingSpend: Math.min(
      settings.marketingSpend,
      Math.floor(business.cash * 0.3),
    ),
    orderCount: 0,
    staffCount: 0,
    eventChoice: settings.eventChoice,
  };
  if (planMonth(business, decision).upfrontCost > business.cash * 0.6) {
    decision.eventChoice = 'decline';
  }
  const plan = planMonth(business, decision);
  const forecastCount = (plan.minDemandCount + plan.maxDemandCount) / 2;
  const { stockCount } = getPosition(business);
  const affordableCount = Math.floor(
    (business.cash - plan.upfrontCost) / (idea.unitCost * 1.4),
  );
  const targetCount = Math.min(
    Math.round(forecastCount * (1.15 - idea.wasteRate * 0.15)),
    stockCount + affordableCount,
  );
  const staffCount = Math.min(
    settings.maxStaffCount,
    Math.max(
      0,
      Math.ceil(
        Math.min(forecastCount, targetCount) / plan.capacityCount - 1.35,
      ),
    ),
  );
  const orderCount = Math.max(
    0,
    Math.min(targetCount, plan.capacityCount * (staffCount + 1)) - stockCount,
  );
  return { ...decision, staffCount, orderCount };
}

function decideRandomly(business: Business): MonthDecision {
  const random = createRandom(
    deriveSeed(business.seed, 'player', business.months.length),
  );
  const limits = getDecisionLimits(business);
  for (let attemptIndex = 0; attemptIndex < 200; attemptIndex += 1) {
    const decision: MonthDecision = {
      price: pickInteger(random, limits.minPrice, limits.maxPrice),
      orderCount: pickInteger(random, 0, limits.bulkOrderCount),
      marketingSpend: pickInteger(random, 0, MAX_MARKETING_SPEND / 2),
      staffCount: pickItem(random, [0, 0, 0, 1]),
      eventChoice: pickItem(random, ['accept', 'decline'] as const),
    };
    if (planMonth(business, decision).isAffordable) {
      return decision;
    }
  }
  return getInitialDecision(business);
}

function playToEnd(
  start: Business,
  decide: (business: Business) => MonthDecision,
  funding: Settings['funding'],
): Business {
  let business = start;
  while (!['completed', 'failed'].includes(getStage(business))) {
    business =
      getStage(business) === 'pitch'
        ? raiseFunds(business, funding)
        : playMonth(business, decide(business));
  }
  return business;
}

export function playSensibly(
  seed: number,
  overrides: Partial<Settings> = {},
): Business {
  const settings = { ...getDefaultSettings(seed), ...overrides };
  const start = createBrandedBusiness(
    seed,
    settings.ideaId,
    settings.audienceId,
  );
  return playToEnd(
    start,
    business => decideSensibly(business, settings),
    settings.funding,
  );
}

export function playRandomly(
  seed: number,
  funding: Settings['funding'] = 'none',
): Business {
  const { ideaId, audienceId } = getDefaultSettings(seed);
  return playToEnd(
    createBrandedBusiness(seed, ideaId, audienceId),
    decideRandomly,
    funding,
  );
}
