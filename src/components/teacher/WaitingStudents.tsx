import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WaitingStudent } from '../../api/generated/classesApi';
import { Button } from '../common/Button';
import { Grid } from '../layout/Grid';
import { Section } from '../layout/Section';
import { WaitingStudentCard } from './WaitingStudentCard';

const PAGE_SIZE = 10;

interface WaitingStudentsProps {
  students: WaitingStudent[];
  /** Absent for students who have no class. */
  classId?: string;
}

export function WaitingStudents({
  students,
  classId,
}: WaitingStudentsProps): ReactElement | null {
  const { t } = useTranslation('teacher');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (students.length === 0) {
    return null;
  }
  return (
    <Section
      title={t(classId ? 'waiting.title' : 'waiting.unassignedTitle')}
      note={t('studentCount', { count: students.length })}
    >
      <Grid columnCount={1}>
        {students.slice(0, visibleCount).map(student => (
          <WaitingStudentCard
            key={student.id}
            student={student}
            classId={classId}
          />
        ))}
      </Grid>
      {students.length > visibleCount && (
        <Button
          label={t('waiting.showMore')}
          variant="link"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
