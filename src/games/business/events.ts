import { lruMemoize } from '@reduxjs/toolkit';
import type { ArtName } from '../../theme/art.generated';
import { createRandom, deriveSeed, sampleItems, shuffleItems } from '../random';
import { MONTH_COUNT } from './business';
import type { Business, EventChoice } from './types';

const EVENT_COUNT = 13;
const FIRST_EVENT_MONTH = 3;

/** Factors last for the event's duration. The other fields apply once. */
export interface EventEffect {
  cost?: number;
  awareness?: number;
  reputation?: number;
  demandFactor?: number;
  unitCostFactor?: number;
  capacityFactor?: number;
}

export interface BusinessEvent extends Record<EventChoice, EventEffect> {
  art: ArtName;
  durationMonths: number;
}

/** Declining never costs money, so a founder without cash always has a choice. */
export const EVENTS = {
  festival: {
    art: 'circus_tent',
    durationMonths: 1,
    accept: { cost: 900, demandFactor: 1.45 },
    decline: {},
  },
  influencer: {
    art: 'selfie_medium_skin_tone',
    durationMonths: 1,
    accept: { cost: 1600, awareness: 10 },
    decline: {},
  },
  cheapSupplier: {
    art: 'package',
    durationMonths: 4,
    accept: { unitCostFactor: 0.8, reputation: -6 },
    decline: {},
  },
  faultyBatch: {
    art: 'warning',
    durationMonths: 1,
    accept: { cost: 1200, reputation: 1 },
    decline: { reputation: -6 },
  },
  rival: {
    art: 'convenience_store',
    durationMonths: 3,
    accept: { cost: 1400, demandFactor: 0.95 },
    decline: { demandFactor: 0.75 },
  },
  breakdown: {
    art: 'wrench',
    durationMonths: 2,
    accept: { cost: 1600 },
    decline: { capacityFactor: 0.7 },
  },
  equipment: {
    art: 'gear',
    durationMonths: 8,
    accept: { cost: 3000, capacityFactor: 1.25 },
    decline: {},
  },
  charity: {
    art: 'wrapped_gift',
    durationMonths: 1,
    accept: { cost: 1300, reputation: 3, awareness: 2 },
    decline: {},
  },
  shortage: {
    art: 'ship',
    durationMonths: 3,
    accept: { cost: 1700 },
    decline: { unitCostFactor: 1.25 },
  },
  roadworks: {
    art: 'construction',
    durationMonths: 2,
    accept: { cost: 900 },
    decline: { demandFactor: 0.8 },
  },
  packaging: {
    art: 'recycling_symbol',
    durationMonths: 6,
    accept: { unitCostFactor: 1.12, reputation: 6 },
    decline: {},
  },
  radio: {
    art: 'studio_microphone',
    durationMonths: 1,
    accept: { capacityFactor: 0.75, awareness: 7 },
    decline: {},
  },
  website: {
    art: 'laptop',
    durationMonths: 8,
    accept: { cost: 3000, demandFactor: 1.15 },
    decline: {},
  },
  training: {
    art: 'graduation_cap',
    durationMonths: 5,
    accept: { cost: 1800, capacityFactor: 1.1, reputation: 2 },
    decline: {},
  },
  holiday: {
    art: 'beach_with_umbrella',
    durationMonths: 1,
    accept: { capacityFactor: 0.7, reputation: 1 },
    decline: { reputation: -3 },
  },
  award: {
    art: 'trophy',
    durationMonths: 1,
    accept: { cost: 1500, awareness: 4, reputation: 2 },
    decline: {},
  },
  badReview: {
    art: 'thumbs_down',
    durationMonths: 1,
    accept: { cost: 700 },
    decline: { reputation: -3 },
  },
  craze: {
    art: 'fire',
    durationMonths: 2,
    accept: { cost: 1100, demandFactor: 1.5 },
    decline: { demandFactor: 1.2 },
  },
} satisfies Record<string, BusinessEvent>;

export type EventId = keyof typeof EVENTS;

/** Returns the event of each month that has one, by its one-based number. */
export const scheduleEvents = lruMemoize(
  (seed: number): Map<number, EventId> => {
    const random = createRandom(deriveSeed(seed, 'events'));
    const eventIds = shuffleItems(random, Object.keys(EVENTS) as EventId[]);
    const months = Array.from(
      { length: MONTH_COUNT - FIRST_EVENT_MONTH + 1 },
      (_, index) => FIRST_EVENT_MONTH + index,
    );
    return new Map(
      sampleItems(random, months, EVENT_COUNT).map((month, index) => [
        month,
        eventIds[index],
      ]),
    );
  },
);

export function getUpcomingEventId(business: Business): EventId | undefined {
  return scheduleEvents(business.seed).get(business.months.length + 1);
}

/** Combines the next month's `choice` with the factors of earlier events that still apply. */
export function getEventEffect(
  business: Business,
  choice: EventChoice,
): Required<EventEffect> {
  const nextMonth = business.months.length + 1;
  const total = {
    cost: 0,
    awareness: 0,
    reputation: 0,
    demandFactor: 1,
    unitCostFactor: 1,
    capacityFactor: 1,
  };
  for (const [month, eventId] of scheduleEvents(business.seed)) {
    const event: BusinessEvent = EVENTS[eventId];
    if (month > nextMonth || month + event.durationMonths <= nextMonth) {
      continue;
    }
    const effect =
      event[
        month === nextMonth
          ? choice
          : business.months[month - 1].decision.eventChoice
      ];
    total.demandFactor *= effect.demandFactor ?? 1;
    total.unitCostFactor *= effect.unitCostFactor ?? 1;
    total.capacityFactor *= effect.capacityFactor ?? 1;
    if (month === nextMonth) {
      total.cost = effect.cost ?? 0;
      total.awareness = effect.awareness ?? 0;
      total.reputation = effect.reputation ?? 0;
    }
  }
  return total;
}
