import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import {
  type StudentRecord,
  useRenameStudentMutation,
} from '../../api/generated/classesApi';
import { showFieldErrors } from '../forms/showFieldErrors';
import { SubmitButton } from '../forms/SubmitButton';
import { Sheet } from '../layout/Sheet';
import { NameFields } from '../membership/NameFields';

interface StudentNameSheetProps {
  student: StudentRecord;
  isOpen: boolean;
  onClose: () => void;
}

export function StudentNameSheet({
  student,
  isOpen,
  onClose,
}: StudentNameSheetProps): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const [renameStudent] = useRenameStudentMutation();
  const form = useForm({
    values: { firstName: student.firstName, lastName: student.lastName },
  });

  const submitForm = form.handleSubmit(async body => {
    const { error } = await renameStudent({ studentId: student.id, body });
    if (error) {
      showFieldErrors(form, toApiError(error));
    } else {
      onClose();
    }
  });

  return (
    <Sheet
      title={t('record.rename')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <SubmitButton
          control={form.control}
          label={t('common:actions.save')}
          onPress={submitForm}
        />
      }
    >
      <NameFields control={form.control} />
    </Sheet>
  );
}
