import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RankedPlayer } from '../../api/generated/leaderboardsApi';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { PopIn } from '../common/PopIn';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

export const PODIUM_SIZE = 3;
const DISPLAY_ORDER = [1, 0, 2];
const STEPS_BY_RANK = [
  { height: 76, color: colors.primary, avatarSize: 68 },
  { height: 56, color: colors.lilac, avatarSize: 56 },
  { height: 42, color: colors.orange, avatarSize: 56 },
];

/** Draws the first three of `players`. It is hidden from screen readers, because the list repeats it. */
export function Podium({ players }: { players: RankedPlayer[] }): ReactElement {
  const { t } = useTranslation('leaderboards');
  return (
    <Row aria-hidden gap={spacing.sm + 2} style={styles.podium}>
      {DISPLAY_ORDER.map(index => {
        const { rank, avatar, displayName, isViewer } = players[index];
        const { height, color, avatarSize } = STEPS_BY_RANK[rank - 1];
        return (
          <View key={index} style={styles.column}>
            <PopIn delayMs={index * 120} style={styles.player}>
              {rank === 1 && (
                <Art name="crown" size={sizes.artSmall} style={styles.crown} />
              )}
              <PlayerAvatar avatar={avatar} size={avatarSize} />
            </PopIn>
            <ThemedText
              maxFontSizeMultiplier={1.3}
              variant="captionStrong"
              align="center"
              numberOfLines={2}
            >
              {isViewer ? t('you') : displayName}
            </ThemedText>
            <View
              style={[
                styles.step,
                { minHeight: height, backgroundColor: color },
              ]}
            >
              <ThemedText variant="heading" color={colors.textOnAccent}>
                {rank}
              </ThemedText>
            </View>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  podium: { alignItems: 'flex-end' },
  column: { flex: 1, gap: spacing.xs },
  player: { alignItems: 'center' },
  crown: { marginBottom: -spacing.sm, zIndex: 1 },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
});
