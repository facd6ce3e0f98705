import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { GlimPrompt } from '../../components/common/GlimPrompt';
import { RowCard } from '../../components/common/RowCard';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { IslandOrnament } from '../../components/world/IslandOrnament';
import type { ScreenProps } from '../../navigation/types';
import { colors } from '../../theme/tokens';

export function SignUpMethodScreen({
  navigation,
  route,
}: ScreenProps<'SignUpMethod'>): ReactElement {
  const { t } = useTranslation('account');
  const { needsConsent } = route.params;
  const emailMethod = needsConsent ? 'parent' : 'email';

  return (
    <Screen title={t('method.title')} backdrop="sky">
      <GlimPrompt
        pose="point"
        text={t(needsConsent ? 'method.childMessage' : 'method.teenMessage')}
      />
      <RowCard
        art="school"
        accentColor={colors.blue}
        title={t('method.school')}
        subtitle={t('method.schoolDetail')}
        onPress={() => navigation.navigate('SchoolSignUp', route.params)}
      />
      <RowCard
        art={needsConsent ? 'love_letter' : 'envelope'}
        accentColor={colors.pink}
        title={t(`method.${emailMethod}`)}
        subtitle={t(`method.${emailMethod}Detail`)}
        onPress={() => navigation.navigate('EmailSignUp', route.params)}
      />
      <Notice message={t('signUp.privacy')} />
      <Button
        label={t('signUp.privacyLink')}
        variant="link"
        onPress={() => navigation.navigate('SignUpPrivacyNotice')}
      />
      <IslandOrnament districtId="careers" />
    </Screen>
  );
}
