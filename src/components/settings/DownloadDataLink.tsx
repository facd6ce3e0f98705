import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import { accountApi } from '../../api/generated/accountApi';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { SettingsLink } from './SettingsLink';

export function DownloadDataLink(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { share } = useServices();
  const [isLoading, setIsLoading] = useState(false);

  async function downloadData(): Promise<void> {
    setIsLoading(true);
    const result = await dispatch(
      accountApi.endpoints.exportAccount.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      }),
    );
    setIsLoading(false);
    if (!result.isSuccess) {
      showToast('error', toApiError(result.error).message);
      return;
    }
    await share
      .shareTextFile({
        fileName: 'someday-isles-my-data.json',
        mimeType: 'application/json',
        text: JSON.stringify(result.data, null, 2),
      })
      .catch(() => showToast('error', t('download.failed')));
  }

  return (
    <SettingsLink
      art="package"
      label={t('download.label')}
      hint={t('download.hint')}
      isLoading={isLoading}
      onPress={downloadData}
    />
  );
}
