import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateAccountMutation } from '../../api/generated/authApi';
import {
  NEW_PASSWORD_INPUT,
  SCHOOL_CODE_INPUT,
  USERNAME_INPUT,
} from '../../components/account/credentialInputs';
import { SchoolPreview } from '../../components/account/SchoolPreview';
import { SignUpLeaveGuard } from '../../components/account/SignUpLeaveGuard';
import { GlimPrompt } from '../../components/common/GlimPrompt';
import { FormTextField } from '../../components/forms/FormTextField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { IslandOrnament } from '../../components/world/IslandOrnament';
import { useSessionForm } from '../../hooks/account/useSessionForm';
import { useContentLayout } from '../../hooks/useContentLayout';
import type { ScreenProps } from '../../navigation/types';

type SchoolSignUpValues = Record<
  'schoolCode' | 'username' | 'password',
  string
>;

export function SchoolSignUpScreen({
  route,
}: ScreenProps<'SchoolSignUp'>): ReactElement {
  const { t } = useTranslation('account');
  const { isTall } = useContentLayout();
  const [createAccount] = useCreateAccountMutation();
  const { form, submitForm } = useSessionForm<SchoolSignUpValues>(
    { schoolCode: '', username: '', password: '' },
    values =>
      createAccount({ body: { ...values, birthDate: route.params.birthDate } }),
  );
  const { control } = form;

  return (
    <Screen
      title={t('signUp.schoolTitle')}
      backdrop="sky"
      footer={
        <SubmitButton
          control={control}
          label={t('signUp.action')}
          onPress={submitForm}
        />
      }
    >
      <GlimPrompt text={t('signUp.schoolMessage')} />
      <FormTextField
        control={control}
        name="schoolCode"
        label={t('fields.schoolCode')}
        hint={t('fields.schoolCodeHint')}
        rules={{ required: t('fields.schoolCodeRequired') }}
        {...SCHOOL_CODE_INPUT}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('username')}
      />
      <SchoolPreview control={control} />
      <FormTextField
        control={control}
        name="username"
        label={t('fields.username')}
        hint={t('fields.usernameHint')}
        rules={{ required: t('fields.usernameRequired') }}
        {...USERNAME_INPUT}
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
      {isTall && <IslandOrnament districtId="university" />}
      <SignUpLeaveGuard control={control} />
    </Screen>
  );
}
