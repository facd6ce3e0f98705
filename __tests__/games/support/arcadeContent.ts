import fs from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

import type {
  ArcadeCareer,
  ArcadeContent,
  ArcadePay,
} from '../../../src/api/generated/arcadeApi';

const CONTENT_DIRECTORY = path.join(__dirname, '../../../server/content');

interface CareerRecord extends Pick<
  ArcadeCareer,
  'id' | 'title' | 'art' | 'schoolSubjects'
> {
  sector: string;
  pay: Pick<ArcadePay, 'source' | 'year'> & {
    measure: string;
    low: number;
    high: number;
  };
  hours: { pattern: string };
  day: { text: string }[];
}

function convertKeysToCamelCase(_key: unknown, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, entry]) => [
      key.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
      entry,
    ]),
  );
}

function readContentFile<Content>(fileName: string): Content {
  return parse(
    fs.readFileSync(path.join(CONTENT_DIRECTORY, fileName), 'utf8'),
    convertKeysToCamelCase,
  );
}

function readCareers(): ArcadeCareer[] {
  return fs
    .readdirSync(path.join(CONTENT_DIRECTORY, 'careers'))
    .flatMap(fileName => readContentFile<CareerRecord[]>(`careers/${fileName}`))
    .map(({ id, title, art, schoolSubjects, sector, pay, hours, day }) => ({
      id,
      title,
      art,
      schoolSubjects,
      sectorId: sector,
      workPattern: hours.pattern,
      dayMoments: day.map(({ text }) => text),
      pay:
        pay.measure === 'starter_to_experienced'
          ? {
              starter: pay.low,
              experienced: pay.high,
              source: pay.source,
              year: pay.year,
            }
          : null,
    }));
}

/** The editors' files in the shape of the API response, so that a content edit is tested too. */
export const content: ArcadeContent = {
  careers: readCareers(),
  sectors: readContentFile('sectors.yaml'),
  ceoDecisions: readContentFile('arcade/sixty-second-ceo.yaml'),
  survival: readContentFile('arcade/survival-simulator.yaml'),
  sectorSort: readContentFile('arcade/sector-sort.yaml'),
  routeBuilder: readContentFile('arcade/route-builder.yaml'),
  toolPairs: readContentFile('arcade/tool-match.yaml'),
  sampleCvs: readContentFile('arcade/cv-doctor.yaml'),
  inboxMessages: readContentFile('arcade/inbox-rush.yaml'),
  jobOffers: readContentFile('arcade/scam-spotter.yaml'),
  jargonTerms: readContentFile('arcade/jargon-buster.yaml'),
  robotLevels: readContentFile('arcade/robot-route.yaml'),
  marketStall: readContentFile('arcade/market-stall.yaml'),
};

export const gameLimits =
  readContentFile<{ id: string; maxScore: number; scoreStep: number }[]>(
    'arcade/games.yaml',
  );
