import type { RouteStep } from '../../src/api/generated/arcadeApi';
import { getItemAt, getItemById } from '../../src/games/collections';
import { sampleItems } from '../../src/games/random';
import {
  calculateRoutePoints,
  checkRoute,
  countDetours,
  createRoutePuzzles,
  findDirectRoutes,
  type RoutePuzzle,
  ROUTES_PER_PUZZLE,
} from '../../src/games/route-builder/rules';
import { sumNumbers } from '../../src/utils/arithmetic';
import { content } from './support/arcadeContent';
import { assertForAnySeed, describeSimulation } from './support/simulation';

const { steps } = content.routeBuilder;
const nursePuzzle: RoutePuzzle = {
  careerId: 'nurse',
  steps,
  qualifyingStepIds: ['nursing-degree', 'nurse-apprenticeship'],
};

const createGame = (seed: number) =>
  createRoutePuzzles(content.routeBuilder, seed);
const createRoute = (...ids: string[]) => ids.map(id => getItemById(steps, id));

function playGame(
  seed: number,
  chooseRoute: (puzzle: RoutePuzzle) => RouteStep[],
): number {
  return sumNumbers(
    createGame(seed).map(puzzle => {
      const route = chooseRoute(puzzle);
      return checkRoute(puzzle, route).kind === 'valid'
        ? calculateRoutePoints(countDetours(puzzle, route), 0)
        : 0;
    }),
  );
}

describe('Route Builder', () => {
  it.each([
    ['a-levels', 'nursing-degree'],
    ['college-level-3', 'nurse-apprenticeship'],
    ['care-assistant', 'nursing-associate', 'nursing-degree'],
    ['a-levels', 'history-degree', 'nursing-degree'],
  ])('accepts the route that starts %s, %s', (...ids) => {
    expect(checkRoute(nursePuzzle, createRoute(...ids)).kind).toBe('valid');
  });

  it('names the step whose entry requirement is missing', () => {
    const route = createRoute('nursing-degree', 'a-levels');
    expect(checkRoute(nursePuzzle, route)).toEqual({
      kind: 'missingPrerequisite',
      step: route[0],
    });
  });

  it('refuses a route that does not qualify for the job', () => {
    expect(
      checkRoute(nursePuzzle, createRoute('a-levels', 'history-degree')).kind,
    ).toBe('unqualified');
  });

  it('refuses a found route with a detour added', () => {
    const found = createRoute('a-levels', 'nursing-degree');
    expect(
      checkRoute(
        nursePuzzle,
        [...createRoute('lifeguard-course'), ...found],
        [found],
      ).kind,
    ).toBe('duplicate');
  });

  it('counts a step that the route does not need as a detour', () => {
    expect(
      countDetours(
        nursePuzzle,
        createRoute('a-levels', 'history-degree', 'nursing-degree'),
      ),
    ).toBe(1);
  });

  it('gives every puzzle enough direct routes', () => {
    assertForAnySeed(seed => {
      for (const puzzle of createGame(seed)) {
        expect(findDirectRoutes(puzzle).length).toBeGreaterThanOrEqual(
          ROUTES_PER_PUZZLE,
        );
      }
    });
  });
});

describeSimulation('route-builder', {
  createGame,
  playSensibly: seed =>
    playGame(seed, puzzle => getItemAt(findDirectRoutes(puzzle), 0)),
  playRandomly: (seed, random) =>
    playGame(seed, puzzle => sampleItems(random, puzzle.steps, 3)),
});
