import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlayerStats } from '../../api/generated/worldApi';
import { useProfile } from '../../hooks/useProfile';
import { spacing } from '../../theme/tokens';
import { CoinBalance } from '../common/CoinBalance';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { ProgressBar } from '../common/ProgressBar';
import { SpringPressable } from '../common/SpringPressable';
import { StatPill } from '../common/StatPill';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

export function PlayerSummary({
  stats,
}: {
  stats: PlayerStats | undefined;
}): ReactElement {
  const { t } = useTranslation('world');
  const navigation = useNavigation();
  const { avatar } = useProfile();

  return (
    <Row>
      <SpringPressable
        aria-label={t('openSettings')}
        onPress={() => navigation.navigate('Settings')}
      >
        <PlayerAvatar avatar={avatar} size={46} />
      </SpringPressable>
      {stats && (
        <>
          <View style={styles.level}>
            <ThemedText
              variant="subheading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t('level', { level: stats.level })}
            </ThemedText>
            <ProgressBar
              fraction={
                (stats.xp - stats.levelStartXp) /
                (stats.nextLevelXp - stats.levelStartXp)
              }
              label={t('levelProgress', {
                xp: stats.xp,
                nextLevelXp: stats.nextLevelXp,
              })}
            />
          </View>
          <StatPill
            art="fire"
            text={String(stats.streakDays)}
            accessibilityLabel={t('streak', { count: stats.streakDays })}
          />
          <CoinBalance />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  level: { flex: 1, gap: spacing.xs },
});
