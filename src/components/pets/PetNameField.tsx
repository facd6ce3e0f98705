import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../forms/FormTextField';

export interface PetNameValues {
  name: string;
}

interface PetNameFieldProps {
  control: Control<PetNameValues>;
  maxLength: number;
  onSubmit: () => void;
}

export function PetNameField({
  control,
  maxLength,
  onSubmit,
}: PetNameFieldProps): ReactElement {
  const { t } = useTranslation('dorm');
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('pet.nameLabel')}
      hint={t('pet.nameHint', { maxLength })}
      rules={{ validate: name => name.trim() !== '' || t('pet.nameMissing') }}
      maxLength={maxLength}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
