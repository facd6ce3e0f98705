import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import { useCheckAgeMutation } from '../../api/generated/authApi';
import { GlimPrompt } from '../../components/common/GlimPrompt';
import { StateMessage } from '../../components/feedback/StateMessage';
import { DateField } from '../../components/forms/DateField';
import { showFieldErrors } from '../../components/forms/showFieldErrors';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { IslandOrnament } from '../../components/world/IslandOrnament';
import type { ScreenProps } from '../../navigation/types';

export function BirthDateScreen({
  navigation,
}: ScreenProps<'BirthDate'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const form = useForm({ defaultValues: { birthDate: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'birthDate',
    rules: { required: t('fields.birthDateInvalid') },
  });
  const [checkAge] = useCheckAgeMutation();
  const [isTooYoung, setIsTooYoung] = useState(false);

  const submitForm = form.handleSubmit(async body => {
    const { data, error } = await checkAge({ body });
    if (!data) {
      showFieldErrors(form, toApiError(error));
    } else if (data.band === 'too_young') {
      setIsTooYoung(true);
    } else {
      navigation.navigate('SignUpMethod', {
        birthDate: body.birthDate,
        needsConsent: data.band === 'child',
      });
    }
  });

  if (isTooYoung) {
    return (
      <Screen backdrop="sky">
        <StateMessage
          pose="hello"
          title={t('birthDate.tooYoungTitle')}
          message={t('birthDate.tooYoungMessage')}
          action={{
            label: t('birthDate.tooYoungAction'),
            onPress: navigation.goBack,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('birthDate.title')}
      backdrop="sky"
      footer={
        <SubmitButton
          control={form.control}
          label={t('common:actions.continue')}
          onPress={submitForm}
        />
      }
    >
      <GlimPrompt text={t('birthDate.question')} />
      <DateField
        label={t('fields.birthDate')}
        isLabelHidden
        hint={t('birthDate.hint')}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <IslandOrnament districtId="university" />
    </Screen>
  );
}
