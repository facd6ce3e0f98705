import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { CreditsScreen } from '../../screens/settings/CreditsScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { HelpLinesScreen } from '../../screens/settings/HelpLinesScreen';
import { PrivacyNoticeScreen } from '../../screens/settings/PrivacyNoticeScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { ScreenMap } from '../screenMap';

export type SettingsRoutes = {
  Settings: undefined;
  ChangePassword: undefined;
  HelpLines: undefined;
  PrivacyNotice: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens: ScreenMap<SettingsRoutes> = {
  Settings: () => SettingsScreen,
  ChangePassword: () => ChangePasswordScreen,
  HelpLines: () => HelpLinesScreen,
  PrivacyNotice: () => PrivacyNoticeScreen,
  Credits: () => CreditsScreen,
  DeleteAccount: () => DeleteAccountScreen,
};
