import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Notice } from '../feedback/Notice';

interface SubmitButtonProps<Values extends FieldValues> {
  control: Control<Values>;
  label: string;
  onPress: () => void;
}

/** A form's main button, under the form's root error. After a request with no response it offers a retry. */
export function SubmitButton<Values extends FieldValues>({
  control,
  label,
  onPress,
}: SubmitButtonProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      {errors.root?.message && (
        <Notice tone="error" message={errors.root.message} />
      )}
      <Button
        label={errors.root?.type === 'no_response' ? t('actions.retry') : label}
        isLoading={isSubmitting}
        onPress={onPress}
      />
    </>
  );
}
