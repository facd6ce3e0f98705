import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import { useRequestPasswordResetMutation } from '../../api/generated/authApi';
import { EMAIL_INPUT } from '../../components/account/credentialInputs';
import { GlimPrompt } from '../../components/common/GlimPrompt';
import { StateMessage } from '../../components/feedback/StateMessage';
import { FormTextField } from '../../components/forms/FormTextField';
import { showFieldErrors } from '../../components/forms/showFieldErrors';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { IslandOrnament } from '../../components/world/IslandOrnament';
import type { ScreenProps } from '../../navigation/types';

export function PasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation('account');
  const form = useForm({ defaultValues: { email: route.params.email } });
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [recipient, setRecipient] = useState<string>();

  const submitForm = form.handleSubmit(async body => {
    const { error } = await requestPasswordReset({ body });
    if (error) {
      showFieldErrors(form, toApiError(error));
    } else {
      setRecipient(body.email.trim());
    }
  });

  if (recipient) {
    return (
      <Screen title={t('passwordReset.title')} backdrop="sky">
        <StateMessage
          art="open_mailbox_with_raised_flag"
          title={t('passwordReset.sentTitle')}
          message={t('passwordReset.sentMessage', { email: recipient })}
          action={{
            label: t('passwordReset.sentAction'),
            onPress: navigation.goBack,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('passwordReset.title')}
      backdrop="sky"
      footer={
        <SubmitButton
          control={form.control}
          label={t('passwordReset.action')}
          onPress={submitForm}
        />
      }
    >
      <GlimPrompt pose="think" text={t('passwordReset.message')} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        rules={{ required: t('fields.emailRequired') }}
        {...EMAIL_INPUT}
      />
      <IslandOrnament districtId="skills" />
    </Screen>
  );
}
