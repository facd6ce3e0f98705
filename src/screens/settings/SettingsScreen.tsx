import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../components/account/SignOutButton';
import { ThemedText } from '../../components/common/ThemedText';
import { Screen } from '../../components/layout/Screen';
import { DevicePreferences } from '../../components/settings/DevicePreferences';
import { DownloadDataLink } from '../../components/settings/DownloadDataLink';
import { LeaderboardSettings } from '../../components/settings/LeaderboardSettings';
import { ProfileHeader } from '../../components/settings/ProfileHeader';
import { SchoolChatSettings } from '../../components/settings/SchoolChatSettings';
import { SettingsGroup } from '../../components/settings/SettingsGroup';
import { SettingsLink } from '../../components/settings/SettingsLink';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../theme/tokens';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { device } = useServices();
  const { role, school } = useProfile();
  const isStudent = role === 'student';

  return (
    <Screen title={t('title')} backdrop="sky">
      <ProfileHeader />
      {isStudent && (
        <SettingsGroup title={t('profile.title')}>
          <SettingsLink
            art="artist_palette"
            label={t('profile.avatar')}
            onPress={() => navigation.navigate('AvatarStudio')}
          />
          <SettingsLink
            art="books"
            label={t('profile.grades')}
            onPress={() => navigation.navigate('Grades')}
          />
          <SettingsLink
            art="school"
            label={t(school ? 'profile.school' : 'profile.joinSchool')}
            onPress={() => navigation.navigate('JoinSchool')}
          />
        </SettingsGroup>
      )}
      {!isStudent && school && <SchoolChatSettings />}
      <SettingsGroup title={t('safetyTitle')}>
        <SettingsLink
          art="ring_buoy"
          label={t('helpLines.title')}
          hint={t('helpLines.hint')}
          onPress={() => navigation.navigate('HelpLines')}
        />
        {isStudent && (
          <SettingsLink
            art="prohibited"
            label={t('blockedPlayers')}
            onPress={() => navigation.navigate('BlockedPlayers')}
          />
        )}
        <SettingsLink
          art="key"
          label={t('password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </SettingsGroup>
      {isStudent && (
        <>
          <LeaderboardSettings />
          <DevicePreferences />
        </>
      )}
      <SettingsGroup title={t('dataTitle')}>
        <SettingsLink
          art="locked"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <DownloadDataLink />
        <SettingsLink
          art="scroll"
          label={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
        <SettingsLink
          art="wastebasket"
          label={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
      <SignOutButton />
      <ThemedText variant="caption" color={colors.textMuted} align="center">
        {t('version', { version: device.getDetails().appVersion })}
      </ThemedText>
    </Screen>
  );
}
