import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WelcomeScene } from '../../components/account/WelcomeScene';
import { Button } from '../../components/common/Button';
import { ThemedText } from '../../components/common/ThemedText';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/tokens';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const reason = useAppSelector(state => state.session.signOutReason);

  return (
    <Screen
      backdrop="sky"
      leading="none"
      contentStyle={styles.content}
      footer={
        <>
          {(reason === 'expired' || reason === 'deleted') && (
            <Notice message={t(`welcome.${reason}`)} />
          )}
          <Button
            label={t('welcome.start')}
            onPress={() => navigation.navigate('BirthDate')}
          />
          <Button
            label={t('welcome.signIn')}
            variant="secondary"
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <WelcomeScene />
      <ThemedText role="heading" variant="display" align="center">
        {t('common:appName')}
      </ThemedText>
      <ThemedText color={colors.lilac} align="center">
        {t('welcome.tagline')}
      </ThemedText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
