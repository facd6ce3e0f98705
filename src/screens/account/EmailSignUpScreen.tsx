import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateAccountMutation } from '../../api/generated/authApi';
import {
  EMAIL_INPUT,
  NEW_PASSWORD_INPUT,
  PARENT_EMAIL_INPUT,
} from '../../components/account/credentialInputs';
import { SignUpLeaveGuard } from '../../components/account/SignUpLeaveGuard';
import { GlimPrompt } from '../../components/common/GlimPrompt';
import { FormTextField } from '../../components/forms/FormTextField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { IslandOrnament } from '../../components/world/IslandOrnament';
import { useSessionForm } from '../../hooks/account/useSessionForm';
import { useContentLayout } from '../../hooks/useContentLayout';
import type { ScreenProps } from '../../navigation/types';

type EmailSignUpValues = Record<'email' | 'parentEmail' | 'password', string>;

export function EmailSignUpScreen({
  route,
}: ScreenProps<'EmailSignUp'>): ReactElement {
  const { t } = useTranslation('account');
  const { isTall } = useContentLayout();
  const { birthDate, needsConsent } = route.params;
  const [createAccount] = useCreateAccountMutation();
  const { form, submitForm } = useSessionForm<EmailSignUpValues>(
    { email: '', parentEmail: '', password: '' },
    values =>
      createAccount({
        body: {
          ...values,
          birthDate,
          parentEmail: needsConsent ? values.parentEmail : undefined,
        },
      }),
  );
  const { control } = form;
  const emailRules = { required: t('fields.emailRequired') };

  return (
    <Screen
      title={t(needsConsent ? 'signUp.parentTitle' : 'signUp.emailTitle')}
      backdrop="sky"
      footer={
        <SubmitButton
          control={control}
          label={t(needsConsent ? 'signUp.parentAction' : 'signUp.action')}
          onPress={submitForm}
        />
      }
    >
      <GlimPrompt
        text={t(needsConsent ? 'signUp.parentMessage' : 'signUp.emailMessage')}
      />
      {needsConsent && (
        <FormTextField
          control={control}
          name="parentEmail"
          label={t('fields.parentEmail')}
          rules={emailRules}
          {...PARENT_EMAIL_INPUT}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('signUp.ownEmail')}
        rules={emailRules}
        {...EMAIL_INPUT}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('fields.password')}
        hint={t('fields.passwordHint')}
        rules={{ required: t('fields.passwordRequired') }}
        onSubmitEditing={submitForm}
        {...NEW_PASSWORD_INPUT}
      />
      {isTall && <IslandOrnament districtId="arcade" />}
      <SignUpLeaveGuard control={control} />
    </Screen>
  );
}
