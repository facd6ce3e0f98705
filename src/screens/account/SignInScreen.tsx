import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useSignInWithEmailMutation,
  useSignInWithSchoolCodeMutation,
} from '../../api/generated/authApi';
import {
  CURRENT_PASSWORD_INPUT,
  EMAIL_INPUT,
  SCHOOL_CODE_INPUT,
  USERNAME_INPUT,
} from '../../components/account/credentialInputs';
import { Button } from '../../components/common/Button';
import { GlimPrompt } from '../../components/common/GlimPrompt';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { Notice } from '../../components/feedback/Notice';
import { FormTextField } from '../../components/forms/FormTextField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { IslandOrnament } from '../../components/world/IslandOrnament';
import { useSessionForm } from '../../hooks/account/useSessionForm';
import { useContentLayout } from '../../hooks/useContentLayout';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('account');
  const { isTall } = useContentLayout();
  const services = useServices();
  const [method, setMethod] = useState<'email' | 'school'>('email');
  const [signInWithEmail] = useSignInWithEmailMutation();
  const [signInWithSchoolCode] = useSignInWithSchoolCodeMutation();

  const { form, submitForm } = useSessionForm(
    { email: '', schoolCode: '', username: '', password: '' },
    ({
      email,
      schoolCode,
      username,
      password,
    }: Record<'email' | 'schoolCode' | 'username' | 'password', string>) => {
      const device = services.device.getDetails();
      return method === 'email'
        ? signInWithEmail({ body: { email, password, device } })
        : signInWithSchoolCode({
            body: { schoolCode, username, password, device },
          });
    },
  );
  const { control } = form;

  return (
    <Screen
      title={t('signIn.title')}
      backdrop="sky"
      footer={
        <SubmitButton
          control={control}
          label={t('signIn.action')}
          onPress={submitForm}
        />
      }
    >
      <GlimPrompt text={t('signIn.greeting')} />
      <SegmentedTabs
        tabs={[
          { value: 'email', label: t('signIn.emailTab') },
          { value: 'school', label: t('signIn.schoolTab') },
        ]}
        value={method}
        onChange={nextMethod => {
          form.clearErrors();
          setMethod(nextMethod);
        }}
      />
      {method === 'email' && (
        <FormTextField
          control={control}
          name="email"
          label={t('fields.email')}
          rules={{ required: t('fields.emailRequired') }}
          {...EMAIL_INPUT}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      {method === 'school' && (
        <>
          <FormTextField
            control={control}
            name="schoolCode"
            label={t('fields.schoolCode')}
            rules={{ required: t('fields.schoolCodeRequired') }}
            {...SCHOOL_CODE_INPUT}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('username')}
          />
          <FormTextField
            control={control}
            name="username"
            label={t('fields.username')}
            rules={{ required: t('fields.usernameRequired') }}
            {...USERNAME_INPUT}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
        </>
      )}
      <FormTextField
        control={control}
        name="password"
        label={t('fields.password')}
        rules={{ required: t('fields.passwordRequired') }}
        onSubmitEditing={submitForm}
        {...CURRENT_PASSWORD_INPUT}
      />
      {method === 'email' ? (
        <Button
          label={t('signIn.forgot')}
          variant="link"
          onPress={() =>
            navigation.navigate('PasswordReset', {
              email: form.getValues('email'),
            })
          }
        />
      ) : (
        <Notice message={t('signIn.schoolForgot')} />
      )}
      {isTall && <IslandOrnament districtId="careers" />}
    </Screen>
  );
}
