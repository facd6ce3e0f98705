import '../../../src/i18n';
import type { CvContent, CvSection } from '../../../src/api/generated/cvApi';
import type { ScoredGrade } from '../../../src/api/generated/gradesApi';
import type { PassportStamp } from '../../../src/api/generated/passportApi';
import { findSection } from '../../../src/utils/cv/cvSections';
import { fillCv } from '../../../src/utils/cv/fillCv';

const LIMITS = { maxLineLength: 120, maxTextLength: 1000, maxEntryCount: 12 };
const EMPTY_CV: CvContent = {
  layout: 'classic',
  fullName: '',
  contact: '',
  sections: [],
};
const GRADES: ScoredGrade[] = [
  {
    subject: 'Biology',
    qualificationId: 'a-level',
    qualificationName: 'A level',
    grade: 'A',
    points: 48,
    isReplaced: false,
  },
];
const NO_SOURCES = { grades: [], stamps: [], placements: [] };
const CLUB: PassportStamp = {
  id: 'club',
  skill: 'teamwork',
  title: 'Chess club',
  note: '',
  occurredOn: '2027-01-13',
  category: 'club',
  isSimulation: false,
};
const SIMULATION: PassportStamp = {
  ...CLUB,
  id: 'simulation',
  title: 'An employer',
  category: null,
  isSimulation: true,
};

test('grades go under education as predicted', () => {
  const cv = fillCv(EMPTY_CV, { ...NO_SOURCES, grades: GRADES }, LIMITS);

  expect(findSection(cv, 'education').entries[0].details).toBe(
    'A level Biology: A (predicted)',
  );
});

test('a simulation is never listed as a job of its own', () => {
  const cv = fillCv(EMPTY_CV, { ...NO_SOURCES, stamps: [SIMULATION] }, LIMITS);

  expect(
    findSection(cv, 'experience').entries.map(entry => entry.title),
  ).toEqual(['Online career simulations (Someday Isles)']);
});

test('a placement brings its dates and notes', () => {
  const placement = {
    id: 'vets',
    organisation: "Mill & Lane's Vets",
    role: 'Shadowing',
    startedOn: '2026-07-06',
    dayCount: 5,
    skill: 'empathy',
    reflection: 'Cleaned the kennels',
  } as const;

  const cv = fillCv(
    EMPTY_CV,
    { ...NO_SOURCES, placements: [placement] },
    LIMITS,
  );

  expect(findSection(cv, 'experience').entries).toEqual([
    {
      id: 'vets',
      title: "Shadowing, Mill & Lane's Vets",
      dates: '5 days from 6 July 2026',
      details: 'Cleaned the kennels',
    },
  ]);
});

test('what the student wrote is kept', () => {
  const sections: CvSection[] = [
    { kind: 'interests', text: 'Reading', entries: [] },
  ];

  const cv = fillCv(
    { ...EMPTY_CV, sections },
    { ...NO_SOURCES, stamps: [CLUB] },
    LIMITS,
  );

  expect(findSection(cv, 'interests').text).toBe('Reading\nChess club');
});

test('filling twice adds nothing', () => {
  const sources = { ...NO_SOURCES, grades: GRADES, stamps: [CLUB, SIMULATION] };
  const cv = fillCv(EMPTY_CV, sources, LIMITS);

  expect(fillCv(cv, sources, LIMITS)).toBe(cv);
});
