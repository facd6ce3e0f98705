import { type ListEntry, MixedList } from '../layout/MixedList';
import { listWaitingEntries } from './listWaitingEntries';
import { ProgressHeader } from './ProgressHeader';
import { ProgressRow } from './ProgressRow';
import {
  sortStudents,
  type StudentSort,
} from '../../utils/teacher/sortStudents';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassDetail } from '../../api/generated/classesApi';
import { Chip } from '../common/Chip';
import { StateMessage } from '../feedback/StateMessage';
import { Row } from '../layout/Row';

export function StudentsTab({ detail }: { detail: ClassDetail }): ReactElement {
  const { t } = useTranslation('teacher');
  const navigation = useNavigation();
  const [isFilterOn, setIsFilterOn] = useState(false);
  const [sort, setSort] = useState<StudentSort>({
    column: 'name',
    isDescending: false,
  });
  const { id: classId, students, unconfirmedStudents } = detail;
  const notStartedStudents = students.filter(
    ({ activityCount }) => activityCount === 0,
  );
  const isFiltered = isFilterOn && notStartedStudents.length > 0;

  if (students.length === 0 && unconfirmedStudents.length === 0) {
    return (
      <StateMessage
        art="backpack"
        title={t('students.emptyTitle')}
        message={t('students.emptyMessage')}
        action={{
          label: t('roster.title'),
          onPress: () => navigation.navigate('RosterImport', { classId }),
        }}
      />
    );
  }

  const filterChips = (
    <Row role="radiogroup" isWrapping>
      <Chip
        role="radio"
        label={t('students.all', { count: students.length })}
        isSelected={!isFiltered}
        onPress={() => setIsFilterOn(false)}
      />
      {notStartedStudents.length > 0 && (
        <Chip
          role="radio"
          label={t('students.notStarted', {
            count: notStartedStudents.length,
          })}
          isSelected={isFiltered}
          onPress={() => setIsFilterOn(true)}
        />
      )}
    </Row>
  );
  const tableStudents = sortStudents(
    isFiltered ? notStartedStudents : students,
    sort,
  );
  const tableEntries: ListEntry[] = [
    { key: 'filter', layout: 'block', element: filterChips },
    {
      key: 'header',
      layout: 'row',
      element: <ProgressHeader sort={sort} onSort={setSort} />,
    },
    ...tableStudents.map((student, index): ListEntry => ({
      // Keyed by index, so that a screen reader meets the rows in their sorted order.
      key: `student:${index}`,
      layout: 'row',
      element: (
        <ProgressRow
          student={student}
          isLast={index === tableStudents.length - 1}
        />
      ),
    })),
  ];
  return (
    <MixedList
      entries={[
        ...listWaitingEntries(t, unconfirmedStudents, classId),
        ...(students.length > 0 ? tableEntries : []),
      ]}
    />
  );
}
