import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import { useChangePasswordMutation } from '../../api/generated/accountApi';
import {
  CURRENT_PASSWORD_INPUT,
  NEW_PASSWORD_INPUT,
} from '../../components/account/credentialInputs';
import { SignOutButton } from '../../components/account/SignOutButton';
import { GlimPrompt } from '../../components/common/GlimPrompt';
import { FormTextField } from '../../components/forms/FormTextField';
import { showFieldErrors } from '../../components/forms/showFieldErrors';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { PasswordResetNotice } from '../../components/membership/PasswordResetNotice';
import { useProfile } from '../../hooks/useProfile';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { profileUpdated, tokensRefreshed } from '../../store/sessionSlice';

/** Also the only screen of a student whose teacher has reset their password. */
export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { device } = useServices();
  const { mustChangePassword } = useProfile();
  const mode = mustChangePassword ? 'required' : 'optional';
  const form = useForm({ defaultValues: { password: '', newPassword: '' } });
  const [changePassword] = useChangePasswordMutation();

  const submitForm = form.handleSubmit(async values => {
    const { data, error } = await changePassword({
      body: { ...values, device: device.getDetails() },
    });
    if (!data) {
      showFieldErrors(form, toApiError(error));
      return;
    }
    dispatch(tokensRefreshed(data));
    dispatch(profileUpdated(data.user));
    showToast('success', t('password.done'));
    if (!mustChangePassword) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      title={t(
        mustChangePassword ? 'password.requiredTitle' : 'password.title',
      )}
      leading={mustChangePassword ? 'none' : 'back'}
      backdrop="sky"
      footer={
        <SubmitButton
          control={form.control}
          label={t('password.submit')}
          onPress={submitForm}
        />
      }
    >
      <GlimPrompt pose="point" text={t(`password.${mode}.message`)} />
      {mustChangePassword && <PasswordResetNotice />}
      <FormTextField
        control={form.control}
        name="password"
        label={t(`password.${mode}.currentLabel`)}
        rules={{ required: t('password.currentRequired') }}
        {...CURRENT_PASSWORD_INPUT}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t('password.newLabel')}
        hint={t('password.newHint')}
        rules={{ required: t('password.newRequired') }}
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={() => submitForm()}
      />
      {mustChangePassword && <SignOutButton variant="link" />}
    </Screen>
  );
}
