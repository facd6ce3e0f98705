import { ThemedText } from '../common/ThemedText';
import { colors } from '../../theme/tokens';
import { useToast } from '../../hooks/useToast';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import {
  classesApi,
  useAssignStudentMutation,
  useReleaseStudentMutation,
} from '../../api/generated/classesApi';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { Button } from '../common/Button';
import { OptionCard } from '../common/OptionCard';
import { Notice } from '../feedback/Notice';
import { QueryContent } from '../feedback/QueryContent';
import { Sheet } from '../layout/Sheet';

const NO_CLASS = 'none';

interface MoveStudentSheetProps {
  student: { id: string; name: string };
  /** Absent for a student who has no class. */
  currentClassId?: string;
  onClose: () => void;
  onReleased?: () => void;
}

/** Open while it is mounted. */
export function MoveStudentSheet({
  student,
  currentClassId,
  onClose,
  onReleased,
}: MoveStudentSheetProps): ReactElement {
  const { t } = useTranslation('teacher');
  const query = useLiveQuery(
    classesApi.endpoints.getTeacherOverview,
    undefined,
  );
  const [assignStudent, assignment] = useAssignStudentMutation();
  const [releaseStudent, release] = useReleaseStudentMutation();
  const showToast = useToast();
  const [classId, setClassId] = useState('');
  const error = classId === NO_CLASS ? release.error : assignment.error;

  async function moveStudent(): Promise<void> {
    const studentId = student.id;
    const result = await (classId === NO_CLASS
      ? releaseStudent({ studentId })
      : assignStudent({ studentId, body: { classId } }));
    if (result.error) {
      return;
    }
    onClose();
    showToast(
      'success',
      t(classId === NO_CLASS ? 'move.released' : 'move.done', {
        name: student.name,
      }),
    );
    if (classId === NO_CLASS) {
      onReleased?.();
    }
  }

  return (
    <Sheet
      isOpen
      title={t('move.title')}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="error" message={toApiError(error).message} />}
          <Button
            label={t(currentClassId ? 'move.submit' : 'move.confirmAndAdd')}
            isDisabled={classId === ''}
            isLoading={assignment.isLoading || release.isLoading}
            onPress={moveStudent}
          />
        </>
      }
    >
      <ThemedText color={colors.textMuted}>
        {t('move.student', { name: student.name })}
      </ThemedText>
      <QueryContent query={query} offlineMessage={t('offline')}>
        {({ classes }) =>
          classes.length === 0 ? (
            <Notice message={t('move.noClasses')} />
          ) : (
            classes
              .filter(({ id }) => id !== currentClassId)
              .map(({ id, name }) => (
                <OptionCard
                  key={id}
                  label={name}
                  isSelected={id === classId}
                  onPress={() => setClassId(id)}
                />
              ))
          )
        }
      </QueryContent>
      {currentClassId !== undefined && (
        <OptionCard
          label={t('move.noClass')}
          description={t('move.noClassHint')}
          isSelected={classId === NO_CLASS}
          onPress={() => setClassId(NO_CLASS)}
        />
      )}
    </Sheet>
  );
}
