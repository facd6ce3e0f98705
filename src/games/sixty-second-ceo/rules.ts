import type { CeoDecision, CeoMeters } from '../../api/generated/arcadeApi';
import { clampNumber } from '../../utils/arithmetic';
import { getItemAt } from '../collections';
import { createRandom, pickBoolean, sampleItems } from '../random';

export const TIME_LIMIT_MS = 60_000;
const DECISION_COUNT = 15;
export const METER_NAMES = [
  'cash',
  'staff',
  'customers',
  'reputation',
] as const;
export const MAX_METER = 100;
const STARTING_METER = 50;
/** Every decision lowers every meter by this much, so that no meter can be ignored. */
const METER_DECAY = 2;

export type MeterName = (typeof METER_NAMES)[number];
export type Side = 'left' | 'right';

export interface CeoState {
  decisions: CeoDecision[];
  decisionIndex: number;
  meters: CeoMeters;
  score: number;
}

function mapMeters(getValue: (name: MeterName) => number): CeoMeters {
  return {
    cash: getValue('cash'),
    staff: getValue('staff'),
    customers: getValue('customers'),
    reputation: getValue('reputation'),
  };
}

export function createCeoState(
  decisions: readonly CeoDecision[],
  seed: number,
): CeoState {
  const random = createRandom(seed);
  return {
    decisions: sampleItems(random, decisions, DECISION_COUNT).map(decision =>
      pickBoolean(random)
        ? { ...decision, left: decision.right, right: decision.left }
        : decision,
    ),
    decisionIndex: 0,
    meters: mapMeters(() => STARTING_METER),
    score: 0,
  };
}

export function getLowestMeter(meters: CeoMeters): MeterName {
  return METER_NAMES.reduce((lowest, name) =>
    meters[name] < meters[lowest] ? name : lowest,
  );
}

/** Each decision scores the lowest meter, which rewards balance over one high meter. */
export function applyDecision(state: CeoState, side: Side): CeoState {
  const { effects } = getItemAt(state.decisions, state.decisionIndex)[side];
  const meters = mapMeters(name =>
    clampNumber(state.meters[name] + effects[name] - METER_DECAY, 0, MAX_METER),
  );
  return {
    ...state,
    meters,
    decisionIndex: state.decisionIndex + 1,
    score: state.score + meters[getLowestMeter(meters)],
  };
}

export function hasCompanyFailed({ meters }: CeoState): boolean {
  return meters[getLowestMeter(meters)] === 0;
}

export function isCeoGameOver(state: CeoState): boolean {
  return (
    hasCompanyFailed(state) || state.decisionIndex === state.decisions.length
  );
}
