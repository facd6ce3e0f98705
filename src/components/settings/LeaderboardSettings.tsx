import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { settingsApi } from '../../api/generated/settingsApi';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useProfile } from '../../hooks/useProfile';
import { useQueuedWrites, useWrite } from '../../hooks/useWrite';
import { useAppDispatch } from '../../store/hooks';
import { refreshProfile } from '../../store/sessionThunks';
import { changeSettingsWrite } from '../../store/writes/settingsWrites';
import { Skeleton } from '../feedback/Skeleton';
import { PickerField } from '../forms/PickerField';
import { SwitchField } from '../forms/SwitchField';
import { SettingsGroup } from './SettingsGroup';
import { SettingsLink } from './SettingsLink';

export function LeaderboardSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const { data, error, isOffline, refetch } = useCachedQuery(
    settingsApi.endpoints.getAccountSettings,
    undefined,
  );
  const changeSettings = useWrite(changeSettingsWrite);
  const isSynced = useQueuedWrites(changeSettingsWrite).length === 0;
  const isProfileStale =
    isSynced && data !== undefined && data.regionCode !== profile.regionCode;

  useEffect(() => {
    if (isProfileStale) {
      dispatch(refreshProfile());
    }
  }, [dispatch, isProfileStale]);

  if (!data) {
    return error || isOffline ? (
      <SettingsGroup title={t('leaderboards.title')}>
        <SettingsLink
          art="satellite_antenna"
          label={t('unavailable.title')}
          hint={t('unavailable.hint')}
          onPress={refetch}
        />
      </SettingsGroup>
    ) : (
      <Skeleton blockHeights={[200]} />
    );
  }
  return (
    <SettingsGroup title={t('leaderboards.title')}>
      <SwitchField
        label={t('leaderboards.visibility')}
        hint={t('leaderboards.visibilityHint')}
        value={!data.isHiddenFromLeaderboards}
        onChange={isVisible =>
          changeSettings({ body: { isHiddenFromLeaderboards: !isVisible } })
        }
      />
      <PickerField
        label={t('leaderboards.region')}
        placeholder={t('leaderboards.regionPlaceholder')}
        options={data.regions.map(({ code, name }) => ({
          value: code,
          label: name,
        }))}
        value={data.regionCode ?? ''}
        onChange={regionCode =>
          regionCode && changeSettings({ body: { regionCode } })
        }
      />
    </SettingsGroup>
  );
}
