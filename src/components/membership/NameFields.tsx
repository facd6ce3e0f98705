import type { ReactElement } from 'react';
import type { Control, FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StudentName } from '../../api/generated/classesApi';
import { FormTextField } from '../forms/FormTextField';

const FIELD_NAMES = ['firstName', 'lastName'] as const;

export function NameFields<Values extends StudentName>({
  control,
}: {
  control: Control<Values>;
}): ReactElement[] {
  const { t } = useTranslation('membership');
  return FIELD_NAMES.map(name => (
    <FormTextField
      key={name}
      control={control}
      name={name as FieldPathByValue<Values, string>}
      label={t(`fields.${name}`)}
      rules={{ required: t(`fields.${name}Required`) }}
      autoCapitalize="words"
      autoCorrect={false}
    />
  ));
}
