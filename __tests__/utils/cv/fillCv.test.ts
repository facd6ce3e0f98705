import '../../../src/i18n';
import { findSection } from '../../../src/utils/cv/cvSections';
import { fillCv } from '../../../src/utils/cv/fillCv';

const LIMITS = { maxLineLength: 120, maxTextLength: 1000, maxEntryCount: 12 };
const EMPTY_CV = { layout: 'classic', fullName: '', contact: '', sections: [] };
const GRADES = [
  { subject: 'Biology', qualificationName: 'A level', grade: 'A' },
];
const CLUB = {
  id: 'club',
  skill: 'teamwork',
  title: 'Chess club',
  note: '',
  category: 'club',
  isSimulation: false,
};
const SIMULATION = {
  ...CLUB,
  id: 'simulation',
  title: 'An employer',
  category: null,
  isSimulation: true,
};

test('grades go under education as predicted', () => {
  const cv = fillCv(EMPTY_CV, GRADES, [], LIMITS);

  expect(findSection(cv, 'education').entries[0].details).toBe(
    'A level Biology: A (predicted)',
  );
});

test('a simulation is never listed as a job of its own', () => {
  const cv = fillCv(EMPTY_CV, [], [SIMULATION], LIMITS);

  expect(
    findSection(cv, 'experience').entries.map(entry => entry.title),
  ).toEqual(['Online career simulations (Someday Isles)']);
});

test('what the student wrote is kept', () => {
  const sections = [{ kind: 'interests', text: 'Reading', entries: [] }];

  const cv = fillCv({ ...EMPTY_CV, sections }, [], [CLUB], LIMITS);

  expect(findSection(cv, 'interests').text).toBe('Reading\nChess club');
});

test('filling twice adds nothing', () => {
  const cv = fillCv(EMPTY_CV, GRADES, [CLUB, SIMULATION], LIMITS);

  expect(fillCv(cv, GRADES, [CLUB, SIMULATION], LIMITS)).toBe(cv);
});
