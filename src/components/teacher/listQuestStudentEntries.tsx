import type { TFunction } from 'i18next';
import type { ClassQuestReport } from '../../api/generated/classQuestsApi';
import {
  getQuestStatus,
  QUEST_STATUSES,
} from '../../utils/teacher/questStatus';
import type { ListEntry } from '../layout/MixedList';
import { Section } from '../layout/Section';
import { QuestStudentRow } from './QuestStudentRow';
import { TableRow } from './TableRow';

/** Groups the class by how far each student is through the quest. */
export function listQuestStudentEntries(
  t: TFunction<'teacher'>,
  { students, targetCount }: ClassQuestReport,
): ListEntry[] {
  return QUEST_STATUSES.flatMap((status): ListEntry[] => {
    const members = students
      .filter(
        ({ progress }) => getQuestStatus(progress, targetCount) === status,
      )
      .sort(
        (first, second) =>
          first.progress - second.progress ||
          first.name.localeCompare(second.name),
      );
    if (members.length === 0) {
      return [];
    }
    const heading = (
      <Section
        title={t(`quests.statuses.${status}`)}
        note={t('studentCount', { count: members.length })}
      />
    );
    return [
      { key: status, layout: 'block', element: heading },
      ...members.map((student, index): ListEntry => {
        const isLast = index === members.length - 1;
        return {
          key: `${status}:${index}`,
          layout: isLast ? 'block' : 'row',
          element: (
            <TableRow isFirst={index === 0} isLast={isLast}>
              <QuestStudentRow student={student} targetCount={targetCount} />
            </TableRow>
          ),
        };
      }),
    ];
  });
}
