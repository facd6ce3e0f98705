import type { StudentProgress } from '../../../src/api/generated/classesApi';
import {
  sortStudents,
  type StudentSort,
  toggleSort,
} from '../../../src/utils/teacher/sortStudents';

const STUDENTS = [
  { name: 'Zoë', weekXp: 20, lastActiveOn: '2027-01-02' },
  { name: 'Éabha', weekXp: 100, lastActiveOn: '2027-01-10' },
  { name: 'Ben', weekXp: 20, lastActiveOn: null },
] as StudentProgress[];

function sortNames(sort: StudentSort): string[] {
  return sortStudents(STUDENTS, sort).map(({ name }) => name);
}

test('accented names sort with their base letter', () => {
  expect(sortNames({ column: 'name', isDescending: false })).toEqual([
    'Ben',
    'Éabha',
    'Zoë',
  ]);
});

test('equal numbers fall back to name order', () => {
  expect(sortNames({ column: 'weekXp', isDescending: true })).toEqual([
    'Éabha',
    'Ben',
    'Zoë',
  ]);
});

test('a student who was never active counts as the least recent', () => {
  expect(sortNames({ column: 'lastActiveOn', isDescending: false })[0]).toBe(
    'Ben',
  );
});

test('choosing the sorted column again reverses it', () => {
  expect(
    toggleSort({ column: 'weekXp', isDescending: true }, 'weekXp').isDescending,
  ).toBe(false);
});
