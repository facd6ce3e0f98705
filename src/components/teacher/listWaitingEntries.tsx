import type { TFunction } from 'i18next';
import type { WaitingStudent } from '../../api/generated/classesApi';
import type { ListEntry } from '../layout/MixedList';
import { Section } from '../layout/Section';
import { ConfirmAllButton } from './ConfirmAllButton';
import { WaitingStudentCard } from './WaitingStudentCard';

/** Returns a heading and a card for each of `students`. `classId` is absent for students who have no class. */
export function listWaitingEntries(
  t: TFunction<'teacher'>,
  students: WaitingStudent[],
  classId?: string,
): ListEntry[] {
  if (students.length === 0) {
    return [];
  }
  const entries: ListEntry[] = [
    {
      key: 'waiting',
      layout: 'block',
      element: (
        <Section
          title={t(classId ? 'waiting.title' : 'waiting.unassignedTitle')}
          note={t('studentCount', { count: students.length })}
        />
      ),
    },
    ...students.map((student): ListEntry => ({
      key: `waiting:${student.id}`,
      layout: 'card',
      element: <WaitingStudentCard student={student} classId={classId} />,
    })),
  ];
  // Last, so that the teacher has passed every name before reaching it.
  if (classId && students.length > 1) {
    entries.push({
      key: 'confirmAll',
      layout: 'block',
      element: <ConfirmAllButton students={students} classId={classId} />,
    });
  }
  return entries;
}
