import type {
  RouteBuilderContent,
  RouteStep,
} from '../../api/generated/arcadeApi';
import { deduplicateBy, getItemById } from '../collections';
import { createRandom, sampleItems, shuffleItems } from '../random';

const PUZZLE_COUNT = 3;
export const ROUTES_PER_PUZZLE = 2;
export const MAX_ROUTE_LENGTH = 4;
const MAX_POINTS = 100;
const MIN_POINTS = 20;
const FAILED_ATTEMPT_COST = 25;
const DETOUR_COST = 15;

export interface RoutePuzzle {
  careerId: string;
  steps: RouteStep[];
  qualifyingStepIds: string[];
}

export type RouteVerdict =
  | { kind: 'valid' }
  | { kind: 'duplicate' }
  | { kind: 'unqualified' }
  | { kind: 'missingPrerequisite'; step: RouteStep };

export function createRoutePuzzles(
  content: RouteBuilderContent,
  seed: number,
): RoutePuzzle[] {
  const random = createRandom(seed);
  return sampleItems(random, content.destinations, PUZZLE_COUNT).map(
    destination => ({
      careerId: destination.careerId,
      qualifyingStepIds: destination.qualifyingStepIds,
      steps: shuffleItems(
        random,
        [...destination.qualifyingStepIds, ...destination.otherStepIds].map(
          id => getItemById(content.steps, id),
        ),
      ),
    }),
  );
}

function canTakeStep(
  step: RouteStep,
  earlierSteps: readonly RouteStep[],
): boolean {
  return (
    step.afterAnyOf.length === 0 ||
    earlierSteps.some(({ id }) => step.afterAnyOf.includes(id))
  );
}

function isQualifying(
  puzzle: RoutePuzzle,
  route: readonly RouteStep[],
): boolean {
  return route.some(({ id }) => puzzle.qualifyingStepIds.includes(id));
}

/** Checks entry requirements instead of a list of answers, so any valid order or detour passes. */
export function checkRoute(
  puzzle: RoutePuzzle,
  route: readonly RouteStep[],
  foundRoutes: readonly RouteStep[][] = [],
): RouteVerdict {
  const blockedStep = route.find(
    (step, index) => !canTakeStep(step, route.slice(0, index)),
  );
  if (blockedStep) {
    return { kind: 'missingPrerequisite', step: blockedStep };
  }
  if (!isQualifying(puzzle, route)) {
    return { kind: 'unqualified' };
  }
  const isDuplicate = foundRoutes.some(found =>
    found.every(step => route.includes(step)),
  );
  return { kind: isDuplicate ? 'duplicate' : 'valid' };
}

/** Counts the steps that could each be left out of a valid `route`. */
export function countDetours(
  puzzle: RoutePuzzle,
  route: readonly RouteStep[],
): number {
  return route.filter(
    step =>
      checkRoute(
        puzzle,
        route.filter(other => other !== step),
      ).kind === 'valid',
  ).length;
}

function extendRoute(puzzle: RoutePuzzle, route: RouteStep[]): RouteStep[][] {
  if (isQualifying(puzzle, route)) {
    return [route];
  }
  if (route.length === MAX_ROUTE_LENGTH) {
    return [];
  }
  return puzzle.steps
    .filter(step => !route.includes(step) && canTakeStep(step, route))
    .flatMap(step => extendRoute(puzzle, [...route, step]));
}

/** Returns every valid route that has no detour. */
export function findDirectRoutes(puzzle: RoutePuzzle): RouteStep[][] {
  const routes = extendRoute(puzzle, []).filter(
    route => countDetours(puzzle, route) === 0,
  );
  return deduplicateBy(routes, route =>
    route
      .map(({ id }) => id)
      .sort()
      .join(),
  );
}

export function calculateRoutePoints(
  detourCount: number,
  failedAttemptCount: number,
): number {
  return Math.max(
    MIN_POINTS,
    MAX_POINTS -
      detourCount * DETOUR_COST -
      failedAttemptCount * FAILED_ATTEMPT_COST,
  );
}
