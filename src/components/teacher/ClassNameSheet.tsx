import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import {
  type ClassIdentity,
  useCreateClassMutation,
  useRenameClassMutation,
} from '../../api/generated/classesApi';
import { FormTextField } from '../forms/FormTextField';
import { showFieldErrors } from '../forms/showFieldErrors';
import { SubmitButton } from '../forms/SubmitButton';
import { Sheet } from '../layout/Sheet';

interface ClassNameSheetProps {
  /** Absent for a new class. */
  schoolClass?: ClassIdentity;
  isOpen: boolean;
  onClose: () => void;
  onSaved?: (schoolClass: ClassIdentity) => void;
}

export function ClassNameSheet({
  schoolClass,
  isOpen,
  onClose,
  onSaved,
}: ClassNameSheetProps): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const [createClass] = useCreateClassMutation();
  const [renameClass] = useRenameClassMutation();
  const form = useForm({ values: { name: schoolClass?.name ?? '' } });

  const submitForm = form.handleSubmit(async body => {
    const { data, error } = await (schoolClass
      ? renameClass({ classId: schoolClass.id, body })
      : createClass({ body }));
    if (!data) {
      showFieldErrors(form, toApiError(error));
      return;
    }
    form.reset({ name: schoolClass ? data.name : '' });
    onClose();
    onSaved?.(data);
  });

  return (
    <Sheet
      title={t(schoolClass ? 'manage.rename' : 'dashboard.newClass')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <SubmitButton
          control={form.control}
          label={schoolClass ? t('common:actions.save') : t('className.create')}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('className.label')}
        hint={t('className.hint')}
        rules={{ required: t('className.required') }}
        autoCapitalize="words"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
