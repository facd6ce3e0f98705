import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import { useRequestAccountDeletionMutation } from '../../api/generated/accountApi';
import { CURRENT_PASSWORD_INPUT } from '../../components/account/credentialInputs';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Glim } from '../../components/common/Glim';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { Notice } from '../../components/feedback/Notice';
import { FormTextField } from '../../components/forms/FormTextField';
import { showFieldErrors } from '../../components/forms/showFieldErrors';
import { Screen } from '../../components/layout/Screen';
import { FactList } from '../../components/safety/FactList';
import { DownloadDataLink } from '../../components/settings/DownloadDataLink';
import { useProfile } from '../../hooks/useProfile';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/sessionSlice';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { role } = useProfile();
  const form = useForm({ defaultValues: { password: '' } });
  const [requestDeletion, { isLoading }] = useRequestAccountDeletionMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const rootError = form.formState.errors.root?.message;
  const openConfirmation = form.handleSubmit(() => setIsConfirming(true));

  async function deleteAccount(): Promise<void> {
    const { error } = await requestDeletion({ body: form.getValues() });
    setIsConfirming(false);
    if (error) {
      showFieldErrors(form, toApiError(error));
    } else {
      dispatch(signedOut({ reason: 'deleted' }));
    }
  }

  const footer = (
    <>
      {rootError && <Notice tone="error" message={rootError} />}
      <Button
        label={t('deletion.title')}
        variant="danger"
        onPress={openConfirmation}
      />
    </>
  );

  return (
    <Screen title={t('deletion.title')} backdrop="sky" footer={footer}>
      <FactList
        facts={[
          {
            art: 'locked',
            title: t('deletion.nowTitle'),
            text: t('deletion.nowText'),
          },
          {
            art: 'hourglass_not_done',
            title: t('deletion.laterTitle'),
            text: t(`deletion.laterText.${role}`),
          },
        ]}
      />
      <Card>
        <DownloadDataLink />
      </Card>
      <FormTextField
        control={form.control}
        name="password"
        label={t('deletion.passwordLabel')}
        rules={{ required: t('password.currentRequired') }}
        {...CURRENT_PASSWORD_INPUT}
        onSubmitEditing={() => openConfirmation()}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        picture={<Glim pose="think" />}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.cancel')}
        isDestructive
        isLoading={isLoading}
        onConfirm={deleteAccount}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
