import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../api/apiError';
import { FormTextField } from '../forms/FormTextField';
import { showFieldErrors } from '../forms/showFieldErrors';
import { SubmitButton } from '../forms/SubmitButton';
import { Sheet } from '../layout/Sheet';
import { PARENT_EMAIL_INPUT } from './credentialInputs';

interface ParentEmailSheetProps {
  initialEmail: string;
  isOpen: boolean;
  onSend: (parentEmail: string) => Promise<ApiError | undefined>;
  onClose: () => void;
}

export function ParentEmailSheet({
  initialEmail,
  isOpen,
  onSend,
  onClose,
}: ParentEmailSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const form = useForm({ defaultValues: { parentEmail: initialEmail } });

  const submitForm = form.handleSubmit(async ({ parentEmail }) => {
    const error = await onSend(parentEmail);
    if (error) {
      showFieldErrors(form, error);
    } else {
      onClose();
    }
  });

  return (
    <Sheet
      title={t('consent.askTitle')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <SubmitButton
          control={form.control}
          label={t('consent.send')}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="parentEmail"
        label={t('fields.parentEmail')}
        rules={{ required: t('fields.emailRequired') }}
        {...PARENT_EMAIL_INPUT}
      />
    </Sheet>
  );
}
