import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RankedPlayer } from '../../api/generated/leaderboardsApi';
import { applyOpacity, colors, radii, spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface PlayerRowProps {
  player: RankedPlayer;
  scoreText: string;
}

export function PlayerRow({ player, scoreText }: PlayerRowProps): ReactElement {
  const { t } = useTranslation('leaderboards');
  const name = player.isViewer ? t('you') : player.displayName;
  const rank = formatNumber(player.rank);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('playerLabel', { rank, name, score: scoreText })}
      gap={spacing.md}
      style={[styles.row, player.isViewer && styles.viewerRow]}
    >
      <ThemedText
        maxFontSizeMultiplier={1.4}
        variant="subheading"
        color={colors.textMuted}
        align="center"
        style={styles.rank}
      >
        {rank}
      </ThemedText>
      <PlayerAvatar avatar={player.avatar} size={40} />
      <ThemedText
        maxFontSizeMultiplier={1.4}
        variant="subheading"
        style={styles.name}
      >
        {name}
      </ThemedText>
      <ThemedText maxFontSizeMultiplier={1.4} variant="bodyStrong">
        {scoreText}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: spacing.xs + 2,
    paddingRight: spacing.md,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  viewerRow: {
    borderColor: colors.primary,
    backgroundColor: applyOpacity(colors.primary, 0.14),
  },
  rank: { minWidth: spacing.xl },
  name: { flex: 1 },
});
