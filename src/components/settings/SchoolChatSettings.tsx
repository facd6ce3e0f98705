import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import { chatApi, useSetSchoolChatMutation } from '../../api/generated/chatApi';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useToast } from '../../hooks/useToast';
import { Notice } from '../feedback/Notice';
import { Skeleton } from '../feedback/Skeleton';
import { SwitchField } from '../forms/SwitchField';
import { SettingsGroup } from './SettingsGroup';
import { SettingsLink } from './SettingsLink';

export function SchoolChatSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const { data, error, isOffline, refetch } = useLiveQuery(
    chatApi.endpoints.getSchoolChat,
    undefined,
  );
  const [setSchoolChat, { isLoading }] = useSetSchoolChatMutation();

  async function submitChange(isOpen: boolean): Promise<void> {
    const result = await setSchoolChat({ body: { isOpen } });
    if (result.error) {
      showToast('error', toApiError(result.error).message);
    } else {
      showToast(
        'success',
        t(isOpen ? 'schoolChat.opened' : 'schoolChat.closed'),
      );
    }
  }

  if (!data && !error && !isOffline) {
    return <Skeleton blockHeights={[120]} />;
  }
  return (
    <SettingsGroup title={t('schoolChat.title')}>
      {data ? (
        <SwitchField
          label={t('schoolChat.label')}
          hint={t('schoolChat.hint')}
          value={data.isOpen}
          isDisabled={isLoading}
          onChange={submitChange}
        />
      ) : (
        <SettingsLink
          art="satellite_antenna"
          label={t('unavailable.title')}
          hint={t('unavailable.hint')}
          onPress={refetch}
        />
      )}
      {data?.hasModerator === false && (
        <Notice tone="warning" message={t('schoolChat.noModerator')} />
      )}
    </SettingsGroup>
  );
}
