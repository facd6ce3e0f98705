import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useProfile';
import { colors, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Card } from '../common/Card';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { ThemedText } from '../common/ThemedText';

export function PassportCover({
  stampCount,
}: {
  stampCount: number;
}): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const { avatar, displayName } = useProfile();

  return (
    <Card outlineColor={colors.primary} style={styles.cover}>
      <PlayerAvatar avatar={avatar} size={72} />
      <View accessible style={styles.text}>
        <ThemedText variant="captionStrong" color={colors.primary}>
          {t('common:appName')}
        </ThemedText>
        <ThemedText variant="heading">{displayName}</ThemedText>
        <ThemedText color={colors.textMuted}>
          {t('passport.stampCount', { count: stampCount })}
        </ThemedText>
      </View>
      <Art name="globe_showing_europe_africa" size={44} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
