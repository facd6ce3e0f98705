import { type ReactElement, useEffect } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type {
  PlacementInput,
  PlacementLimits,
} from '../../api/generated/placementsApi';
import { SKILL_APPEARANCE, type SkillId } from '../../config/skills';
import { Chip } from '../common/Chip';
import { DateField } from '../forms/DateField';
import { FieldFrame } from '../forms/FieldFrame';
import { FormTextField } from '../forms/FormTextField';
import { Row } from '../layout/Row';

const SKILL_IDS = Object.keys(SKILL_APPEARANCE) as SkillId[];

export type PlacementValues = Omit<PlacementInput, 'dayCount'> & {
  dayCount: string;
};

interface PlacementFieldsProps {
  form: UseFormReturn<PlacementValues>;
  limits: PlacementLimits;
  onChange: (values: PlacementValues) => void;
}

export function PlacementFields({
  form: { control, subscribe },
  limits,
  onChange,
}: PlacementFieldsProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onChange({ ...values }),
      }),
    [onChange, subscribe],
  );

  function validateDayCount(text: string): string | true {
    const dayCount = Number(text);
    const isValid =
      Number.isInteger(dayCount) &&
      dayCount >= 1 &&
      dayCount <= limits.maxDayCount;
    return (
      isValid || t('placements.errors.dayCount', { max: limits.maxDayCount })
    );
  }

  return (
    <>
      <FormTextField
        control={control}
        name="organisation"
        label={t('placements.organisation')}
        placeholder={t('placements.organisationExample')}
        maxLength={limits.maxNameLength}
        autoCapitalize="words"
        rules={{
          validate: text =>
            text.trim() !== '' || t('placements.errors.organisation'),
        }}
      />
      <FormTextField
        control={control}
        name="role"
        label={t('placements.role')}
        placeholder={t('placements.roleExample')}
        maxLength={limits.maxNameLength}
        rules={{
          validate: text => text.trim() !== '' || t('placements.errors.role'),
        }}
      />
      <Controller
        control={control}
        name="startedOn"
        rules={{
          required: t('placements.errors.date'),
          validate: date =>
            new Date(`${date}T00:00`) <= new Date() ||
            t('placements.errors.futureDate'),
        }}
        render={({ field, fieldState }) => (
          <DateField
            label={t('placements.startedOn')}
            initialDate={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="dayCount"
        label={t('placements.dayCount')}
        inputMode="numeric"
        rules={{ validate: validateDayCount }}
      />
      <Controller
        control={control}
        name="skill"
        render={({ field }) => (
          <FieldFrame label={t('placements.skill')}>
            <Row
              isWrapping
              role="radiogroup"
              aria-label={t('placements.skill')}
            >
              {SKILL_IDS.map(skill => (
                <Chip
                  key={skill}
                  role="radio"
                  label={t(`common:skills.${skill}`)}
                  art={SKILL_APPEARANCE[skill].art}
                  isSelected={skill === field.value}
                  onPress={() => field.onChange(skill)}
                />
              ))}
            </Row>
          </FieldFrame>
        )}
      />
      <FormTextField
        control={control}
        name="reflection"
        label={t('placements.reflection')}
        hint={t('placements.reflectionHint')}
        maxLength={limits.maxReflectionLength}
        multiline
      />
    </>
  );
}
