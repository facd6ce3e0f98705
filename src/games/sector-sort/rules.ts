import type {
  ArcadeCareer,
  SectorSortContent,
} from '../../api/generated/arcadeApi';
import { getItemAt } from '../collections';
import { createRandom, pickItem, sampleItems, shuffleItems } from '../random';

export const STARTING_LIVES = 3;
/** The number of target sectors in each wave. */
const WAVE_SECTOR_COUNTS = [2, 3, 3];
const JOBS_PER_WAVE = 6;
const FIRST_FALL_DURATION_MS = 7000;
const FALL_DURATION_FACTOR = 0.94;
const BASE_POINTS = 10;
const MAX_COMBO = 5;

export interface FallingJob {
  career: ArcadeCareer;
  targetSectorIds: string[];
}

export interface SortState {
  jobs: FallingJob[];
  jobIndex: number;
  lives: number;
  combo: number;
  score: number;
  missedCareers: ArcadeCareer[];
}

/** A wave takes at most one sector from each group, because a job could fit two of a group. */
export function createSortState(
  careers: readonly ArcadeCareer[],
  { similarSectorGroups }: SectorSortContent,
  seed: number,
): SortState {
  const random = createRandom(seed);
  const jobs = WAVE_SECTOR_COUNTS.flatMap(sectorCount => {
    const targetSectorIds = sampleItems(
      random,
      similarSectorGroups,
      sectorCount,
    ).map(group => pickItem(random, group));
    const waveCareers = targetSectorIds.flatMap(sectorId =>
      sampleItems(
        random,
        careers.filter(career => career.sectorId === sectorId),
        JOBS_PER_WAVE / sectorCount,
      ),
    );
    return shuffleItems(random, waveCareers).map(career => ({
      career,
      targetSectorIds,
    }));
  });
  return {
    jobs,
    jobIndex: 0,
    lives: STARTING_LIVES,
    combo: 0,
    score: 0,
    missedCareers: [],
  };
}

export function getFallDurationMs(jobIndex: number): number {
  return Math.round(FIRST_FALL_DURATION_MS * FALL_DURATION_FACTOR ** jobIndex);
}

/** `sectorId` is null when the job reached the ground unsorted. */
export function sortJob(state: SortState, sectorId: string | null): SortState {
  const { career } = getItemAt(state.jobs, state.jobIndex);
  const advanced = { ...state, jobIndex: state.jobIndex + 1 };
  if (sectorId !== career.sectorId) {
    return {
      ...advanced,
      lives: state.lives - 1,
      combo: 0,
      missedCareers: [...state.missedCareers, career],
    };
  }
  const combo = Math.min(MAX_COMBO, state.combo + 1);
  return { ...advanced, combo, score: state.score + BASE_POINTS * combo };
}

export function isSortGameOver(state: SortState): boolean {
  return state.lives === 0 || state.jobIndex === state.jobs.length;
}
