import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  type Preferences,
  preferencesChanged,
} from '../../store/preferencesSlice';
import { SwitchField } from '../forms/SwitchField';
import { SettingsGroup } from './SettingsGroup';

const REMINDER_NAMES = [
  'isPetReminderEnabled',
  'isOpenDayReminderEnabled',
] as const;
const PLAY_NAMES = [
  'isSoundEnabled',
  'isHapticsEnabled',
  'isRelaxedModeEnabled',
] as const;

type PreferenceName =
  (typeof REMINDER_NAMES)[number] | (typeof PLAY_NAMES)[number];

export function DevicePreferences(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { push } = useServices();
  const preferences: Preferences = useAppSelector(state => state.preferences);

  function setPreference(name: PreferenceName, isEnabled: boolean): void {
    dispatch(preferencesChanged({ [name]: isEnabled }));
  }

  async function setReminder(
    name: PreferenceName,
    isEnabled: boolean,
  ): Promise<void> {
    if (isEnabled && !(await push.requestPermission())) {
      showToast('error', t('preferences.notificationsBlocked'));
    } else {
      setPreference(name, isEnabled);
    }
  }

  function renderSwitch(
    name: PreferenceName,
    onChange: typeof setPreference,
  ): ReactElement {
    return (
      <SwitchField
        key={name}
        label={t(`preferences.${name}.label`)}
        hint={t(`preferences.${name}.hint`)}
        value={preferences[name]}
        onChange={isEnabled => onChange(name, isEnabled)}
      />
    );
  }

  return (
    <>
      <SettingsGroup title={t('preferences.remindersTitle')}>
        {REMINDER_NAMES.map(name => renderSwitch(name, setReminder))}
      </SettingsGroup>
      <SettingsGroup title={t('preferences.playTitle')}>
        {PLAY_NAMES.map(name => renderSwitch(name, setPreference))}
      </SettingsGroup>
    </>
  );
}
