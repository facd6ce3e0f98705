import type { ReactElement } from 'react';
import { type Control, Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type {
  ApprenticeshipStage,
  TrackedApplicationList,
} from '../../api/generated/apprenticeshipTrackerApi';
import { DateField } from '../forms/DateField';
import { FormTextField } from '../forms/FormTextField';
import { SwitchField } from '../forms/SwitchField';
import { StageField } from './StageField';

export interface ApplicationValues {
  title: string;
  employer: string;
  stage: ApprenticeshipStage;
  /** Null without a closing date, and empty while the typed date is not a real one. */
  closingDate: string | null;
  notes: string;
}

interface ApplicationFieldsProps {
  control: Control<ApplicationValues>;
  limits: Pick<TrackedApplicationList, 'maxNameLength' | 'maxNotesLength'>;
}

export function ApplicationFields({
  control,
  limits,
}: ApplicationFieldsProps): ReactElement {
  const { t } = useTranslation('apprenticeships');
  const closingDate = useController({
    control,
    name: 'closingDate',
    rules: { validate: value => value !== '' || t('form.closingDateInvalid') },
  });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('form.role')}
        placeholder={t('form.rolePlaceholder')}
        maxLength={limits.maxNameLength}
        rules={{
          validate: value => Boolean(value?.trim()) || t('form.roleRequired'),
        }}
      />
      <FormTextField
        control={control}
        name="employer"
        label={t('form.employer')}
        autoCapitalize="words"
        maxLength={limits.maxNameLength}
        rules={{
          validate: value =>
            Boolean(value?.trim()) || t('form.employerRequired'),
        }}
      />
      <Controller
        control={control}
        name="stage"
        render={({ field }) => (
          <StageField stage={field.value} onChange={field.onChange} />
        )}
      />
      <SwitchField
        label={t('form.hasClosingDate')}
        value={closingDate.field.value !== null}
        onChange={hasDate => closingDate.field.onChange(hasDate ? '' : null)}
      />
      {closingDate.field.value !== null && (
        <DateField
          isLabelHidden
          label={t('form.closingDate')}
          initialDate={closingDate.field.value}
          error={closingDate.fieldState.error?.message}
          onChange={closingDate.field.onChange}
        />
      )}
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('form.notes')}
        placeholder={t('form.notesPlaceholder')}
        maxLength={limits.maxNotesLength}
      />
    </>
  );
}
