import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ArcadeProgress } from '../../api/generated/arcadeApi';
import { GAME_CATALOGUE } from '../../games/gameCatalogue';
import { colors, spacing } from '../../theme/tokens';
import { ProgressBar } from '../common/ProgressBar';
import { RowCard } from '../common/RowCard';

export function DailyXpCard({
  progress,
}: {
  progress: ArcadeProgress;
}): ReactElement {
  const { t } = useTranslation('arcade');
  const { xpToday, dailyXpCap, bestScores } = progress;
  const xpText =
    xpToday >= dailyXpCap
      ? t('capReached')
      : t('xpToday', { xp: xpToday, cap: dailyXpCap });

  return (
    <RowCard
      art="joystick"
      accentColor={colors.pink}
      title={t('gamesPlayed', {
        played: Object.keys(bestScores).length,
        total: GAME_CATALOGUE.length,
      })}
      subtitle={xpText}
    >
      <ProgressBar
        fraction={xpToday / dailyXpCap}
        label={xpText}
        color={colors.pink}
        style={styles.bar}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: spacing.xs },
});
