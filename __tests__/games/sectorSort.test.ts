import { getItemAt } from '../../src/games/collections';
import { pickItem } from '../../src/games/random';
import {
  createSortState,
  type FallingJob,
  getFallDurationMs,
  isSortGameOver,
  sortJob,
  type SortState,
  STARTING_LIVES,
} from '../../src/games/sector-sort/rules';
import { content } from './support/arcadeContent';
import { assertForAnySeed, describeSimulation } from './support/simulation';

const createGame = (seed: number) =>
  createSortState(content.careers, content.sectorSort, seed);

function playGame(
  seed: number,
  chooseSector: (job: FallingJob) => string | null,
): SortState {
  let state = createGame(seed);
  while (!isSortGameOver(state)) {
    state = sortJob(state, chooseSector(getItemAt(state.jobs, state.jobIndex)));
  }
  return state;
}

describe('Sector Sort', () => {
  it('always offers the sector of the falling job', () => {
    assertForAnySeed(seed => {
      for (const { career, targetSectorIds } of createGame(seed).jobs) {
        expect(targetSectorIds).toContain(career.sectorId);
      }
    });
  });

  it('never offers two similar sectors together', () => {
    assertForAnySeed(seed => {
      for (const { targetSectorIds } of createGame(seed).jobs) {
        const groups = targetSectorIds.map(id =>
          content.sectorSort.similarSectorGroups.find(group =>
            group.includes(id),
          ),
        );
        expect(new Set(groups).size).toBe(targetSectorIds.length);
      }
    });
  });

  it('ends when three jobs have reached the ground', () => {
    expect(playGame(1, () => null).missedCareers).toHaveLength(STARTING_LIVES);
  });

  it('resets the combo after a miss', () => {
    expect(sortJob({ ...createGame(1), combo: 4 }, null).combo).toBe(0);
  });

  it('drops later jobs faster', () => {
    expect(getFallDurationMs(17)).toBeLessThan(getFallDurationMs(0) / 2);
  });
});

describeSimulation('sector-sort', {
  createGame,
  playSensibly: seed => playGame(seed, ({ career }) => career.sectorId).score,
  playRandomly: (seed, random) =>
    playGame(seed, job => pickItem(random, job.targetSectorIds)).score,
});
