import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GameEntry } from '../../games/gameCatalogue';
import { gamePalettes } from '../../theme/arcadePalette';
import { colors, radii, spacing } from '../../theme/tokens';
import { SpringPressable } from '../common/SpringPressable';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { GamePicture } from './GamePicture';
import { GradientPanel } from './GradientPanel';

const PICTURE_SIZE = 66;

interface GameCardProps {
  game: GameEntry;
  /** Undefined until the game has been played. */
  bestScore: number | undefined;
  onPress: () => void;
}

export function GameCard({
  game,
  bestScore,
  onPress,
}: GameCardProps): ReactElement {
  const { t } = useTranslation('arcade');
  return (
    <SpringPressable onPress={onPress} style={styles.card}>
      <GradientPanel stops={gamePalettes[game.id].panel} style={styles.panel}>
        <GamePicture game={game} size={PICTURE_SIZE} />
        <ThemedText variant="subheading" align="center">
          {t(game.titleKey)}
        </ThemedText>
        <ThemedText variant="caption" align="center" style={styles.tagline}>
          {t(`games.${game.id}.tagline`)}
        </ThemedText>
        {bestScore !== undefined && (
          <Tag
            label={t('best', { score: bestScore })}
            color={colors.primary}
            isSolid
          />
        )}
      </GradientPanel>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  panel: { paddingHorizontal: spacing.sm, borderRadius: radii.card },
  tagline: { flexGrow: 1 },
});
