import i18next from 'i18next';
import type {
  CvContent,
  CvEntry,
  CvLimits,
  CvSectionKind,
} from '../../api/generated/cvApi';
import type { ScoredGrade } from '../../api/generated/gradesApi';
import type { PassportStamp } from '../../api/generated/passportApi';
import type { PlacementDetail } from '../../api/generated/placementsApi';
import { SKILL_IDS } from '../../config/skills';
import { formatDate } from '../format';
import { findSection, saveSection, splitLines } from './cvSections';

const MAX_SIMULATION_COUNT = 5;

function appendLines(text: string, lines: string[], maxLength: number): string {
  return lines
    .filter(line => !splitLines(text).includes(line))
    .reduce((result, line) => {
      const longerText = result ? `${result}\n${line}` : line;
      return longerText.length <= maxLength ? longerText : result;
    }, text);
}

function addLines(
  cv: CvContent,
  kind: CvSectionKind,
  lines: string[],
  limits: CvLimits,
): CvContent {
  const section = findSection(cv, kind);
  const text = appendLines(section.text, lines, limits.maxTextLength);
  return text === section.text ? cv : saveSection(cv, { ...section, text });
}

function addEntries(
  cv: CvContent,
  kind: CvSectionKind,
  entries: CvEntry[],
  limits: CvLimits,
): CvContent {
  const section = findSection(cv, kind);
  const newEntries = entries
    .filter(entry => !section.entries.some(({ id }) => id === entry.id))
    .slice(0, limits.maxEntryCount - section.entries.length)
    .map(entry => ({
      ...entry,
      title: entry.title.slice(0, limits.maxLineLength),
    }));
  return newEntries.length === 0
    ? cv
    : saveSection(cv, {
        ...section,
        entries: [...section.entries, ...newEntries],
      });
}

function createListEntries(
  id: 'subjects' | 'simulations',
  lines: string[],
  limits: CvLimits,
): CvEntry[] {
  const entry = {
    id,
    title: i18next.t(`cv:fill.${id}`),
    dates: '',
    details: appendLines('', lines, limits.maxTextLength),
  };
  return lines.length === 0 ? [] : [entry];
}

function describeGrade({
  subject,
  qualificationName,
  grade,
}: ScoredGrade): string {
  return grade
    ? i18next.t('cv:fill.grade', {
        subject: [qualificationName, subject].filter(Boolean).join(' '),
        grade,
      })
    : subject;
}

function createPlacementEntry({
  id,
  organisation,
  role,
  startedOn,
  dayCount,
  reflection,
}: PlacementDetail): CvEntry {
  return {
    id,
    title: i18next.t('cv:fill.placement', { role, organisation }),
    dates: i18next.t('cv:fill.placementDates', {
      date: formatDate(startedOn),
      count: dayCount,
    }),
    details: reflection,
  };
}

interface CvSources {
  grades: ScoredGrade[];
  stamps: PassportStamp[];
  placements: PlacementDetail[];
}

/** Adds what the sources have and `cv` lacks. It overwrites nothing, and returns `cv` itself if nothing is new. */
export function fillCv(
  cv: CvContent,
  { grades, stamps, placements }: CvSources,
  limits: CvLimits,
): CvContent {
  // Only the student's own entries have a category. A placement's stamp lacks its dates and notes.
  const ownStamps = stamps.filter(stamp => stamp.category !== null);
  const pastimes = ownStamps.filter(
    ({ category }) => category === 'club' || category === 'sport',
  );
  const simulationTitles = stamps
    .filter(stamp => stamp.isSimulation)
    .map(stamp => stamp.title);
  const experienceEntries = [
    ...placements.map(createPlacementEntry),
    ...ownStamps
      .filter(stamp => !pastimes.includes(stamp))
      .map(({ id, title, note }) => ({ id, title, dates: '', details: note })),
    ...createListEntries(
      'simulations',
      simulationTitles.slice(0, MAX_SIMULATION_COUNT),
      limits,
    ),
  ];
  const skillLines = SKILL_IDS.flatMap(skill => {
    const placement = placements.find(item => item.skill === skill);
    const evidence = placement
      ? createPlacementEntry(placement).title
      : ownStamps.find(stamp => stamp.skill === skill)?.title;
    return evidence ? [`${i18next.t(`skills.${skill}`)}: ${evidence}`] : [];
  });

  let filledCv = addEntries(
    cv,
    'education',
    createListEntries('subjects', grades.map(describeGrade), limits),
    limits,
  );
  filledCv = addEntries(filledCv, 'experience', experienceEntries, limits);
  filledCv = addLines(filledCv, 'skills', skillLines, limits);
  return addLines(
    filledCv,
    'interests',
    pastimes.map(stamp => stamp.title),
    limits,
  );
}
