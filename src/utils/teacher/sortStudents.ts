import type { StudentProgress } from '../../api/generated/classesApi';

export type SortColumn =
  'name' | 'level' | 'activityCount' | 'weekXp' | 'lastActiveOn';

export interface StudentSort {
  column: SortColumn;
  isDescending: boolean;
}

/** Reverses the current column. A new column starts with the highest value, or from A for names. */
export function toggleSort(sort: StudentSort, column: SortColumn): StudentSort {
  const isDescending =
    sort.column === column ? !sort.isDescending : column !== 'name';
  return { column, isDescending };
}

function compareStudents(
  first: StudentProgress,
  second: StudentProgress,
  column: SortColumn,
): number {
  return column === 'name' || column === 'lastActiveOn'
    ? (first[column] ?? '').localeCompare(second[column] ?? '', 'en-GB')
    : first[column] - second[column];
}

export function sortStudents(
  students: StudentProgress[],
  { column, isDescending }: StudentSort,
): StudentProgress[] {
  const direction = isDescending ? -1 : 1;
  return [...students].sort(
    (first, second) =>
      direction * compareStudents(first, second, column) ||
      compareStudents(first, second, 'name'),
  );
}
