import i18next from 'i18next';
import type {
  CvContent,
  CvEntry,
  CvLimits,
  CvSectionKind,
} from '../../api/generated/cvApi';
import type { ScoredGrade } from '../../api/generated/gradesApi';
import type { PassportStamp } from '../../api/generated/passportApi';
import { SKILL_IDS } from '../../config/skills';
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

/** Adds what `grades` and `stamps` have and `cv` lacks. It overwrites nothing, and returns `cv` itself if nothing is new. */
export function fillCv(
  cv: CvContent,
  grades: ScoredGrade[],
  stamps: PassportStamp[],
  limits: CvLimits,
): CvContent {
  const realStamps = stamps.filter(stamp => !stamp.isSimulation);
  const pastimes = realStamps.filter(
    ({ category }) => category === 'club' || category === 'sport',
  );
  const simulationTitles = stamps
    .filter(stamp => stamp.isSimulation)
    .map(stamp => stamp.title);
  const experienceEntries = [
    ...realStamps
      .filter(stamp => !pastimes.includes(stamp))
      .map(({ id, title, note }) => ({ id, title, dates: '', details: note })),
    ...createListEntries(
      'simulations',
      simulationTitles.slice(0, MAX_SIMULATION_COUNT),
      limits,
    ),
  ];
  const skillLines = SKILL_IDS.flatMap(skill => {
    const evidence = realStamps.find(stamp => stamp.skill === skill);
    return evidence
      ? [`${i18next.t(`skills.${skill}`)}: ${evidence.title}`]
      : [];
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
