import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import {
  useAssignStudentMutation,
  type WaitingStudent,
} from '../../api/generated/classesApi';
import { useToast } from '../../hooks/useToast';
import { Button } from '../common/Button';
import { ThemedText } from '../common/ThemedText';
import { ConfirmDialog } from '../feedback/ConfirmDialog';

interface ConfirmAllButtonProps {
  students: WaitingStudent[];
  classId: string;
}

export function ConfirmAllButton({
  students,
  classId,
}: ConfirmAllButtonProps): ReactElement {
  const { t } = useTranslation('teacher');
  const showToast = useToast();
  const [assignStudent, { isLoading }] = useAssignStudentMutation();
  // Fixed when the dialog opens, so that nobody who joins meanwhile is confirmed unseen.
  const [listedStudents, setListedStudents] = useState<WaitingStudent[]>([]);

  async function confirmListedStudents(): Promise<void> {
    setListedStudents([]);
    try {
      for (const { id } of listedStudents) {
        await assignStudent({ studentId: id, body: { classId } }).unwrap();
      }
      showToast(
        'success',
        t('waiting.allConfirmed', { count: listedStudents.length }),
      );
    } catch (error) {
      showToast('error', toApiError(error).message);
    }
  }

  return (
    <>
      <Button
        label={t('waiting.confirmAll', { count: students.length })}
        variant="secondary"
        isCompact
        isLoading={isLoading}
        onPress={() => setListedStudents(students)}
      />
      <ConfirmDialog
        isOpen={listedStudents.length > 0}
        title={t('waiting.confirmAllTitle')}
        message={t('waiting.confirmAllMessage')}
        confirmLabel={t('waiting.confirmAllAction')}
        onConfirm={confirmListedStudents}
        onCancel={() => setListedStudents([])}
      >
        <ThemedText align="center">
          {listedStudents.map(({ name }) => name).join(', ')}
        </ThemedText>
      </ConfirmDialog>
    </>
  );
}
