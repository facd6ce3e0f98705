import type { ArcadeCareer } from '../../api/generated/arcadeApi';
import { deduplicateBy } from '../collections';
import {
  createRandom,
  pickItem,
  type Random,
  sampleItems,
  shuffleItems,
} from '../random';

const MYSTERY_COUNT = 5;
export const CLUE_KINDS = ['subjects', 'pattern', 'moment', 'sector'] as const;
const SUSPECT_COUNT = 6;
const MAX_POINTS = 100;
const CLUE_COST = 20;
const WRONG_GUESS_COST = 30;

export type ClueKind = (typeof CLUE_KINDS)[number];

export interface Mystery {
  answer: ArcadeCareer;
  dayMoment: string;
  /** Each is from another sector, so the last clue leaves exactly one. */
  suspects: ArcadeCareer[];
  clueCount: number;
  wrongGuessIds: string[];
  isSolved: boolean;
}

/** Excludes moments that contain a word of the job title. */
export function getUsableMoments(career: ArcadeCareer): string[] {
  const titleWords = career.title.toLowerCase().match(/[a-z]{4,}/g) ?? [];
  return career.dayMoments.filter(
    moment => !titleWords.some(word => moment.toLowerCase().includes(word)),
  );
}

function createMystery(
  random: Random,
  answer: ArcadeCareer,
  careers: readonly ArcadeCareer[],
): Mystery {
  const candidates = deduplicateBy(
    [answer, ...shuffleItems(random, careers)],
    career => career.sectorId,
  );
  return {
    answer,
    dayMoment: pickItem(random, getUsableMoments(answer)),
    suspects: shuffleItems(random, candidates.slice(0, SUSPECT_COUNT)),
    clueCount: 1,
    wrongGuessIds: [],
    isSolved: false,
  };
}

export function createMysteries(
  careers: readonly ArcadeCareer[],
  seed: number,
): Mystery[] {
  const random = createRandom(seed);
  const candidates = careers.filter(
    career => getUsableMoments(career).length > 0,
  );
  return sampleItems(random, candidates, MYSTERY_COUNT).map(answer =>
    createMystery(random, answer, careers),
  );
}

export function revealClue(mystery: Mystery): Mystery {
  return {
    ...mystery,
    clueCount: Math.min(CLUE_KINDS.length, mystery.clueCount + 1),
  };
}

export function guessSuspect(mystery: Mystery, careerId: string): Mystery {
  return careerId === mystery.answer.id
    ? { ...mystery, isSolved: true }
    : { ...mystery, wrongGuessIds: [...mystery.wrongGuessIds, careerId] };
}

export function calculateMysteryPoints({
  clueCount,
  wrongGuessIds,
}: Mystery): number {
  return Math.max(
    0,
    MAX_POINTS -
      (clueCount - 1) * CLUE_COST -
      wrongGuessIds.length * WRONG_GUESS_COST,
  );
}
