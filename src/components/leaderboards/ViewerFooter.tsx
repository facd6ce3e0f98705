import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  Board,
  ViewerStanding,
} from '../../api/generated/leaderboardsApi';
import { useScoreFormatter } from '../../hooks/leaderboards/useScoreFormatter';
import { useProfile } from '../../hooks/useProfile';
import { colors, radii, spacing } from '../../theme/tokens';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { PlayerRow } from './PlayerRow';

interface ViewerFooterProps {
  board: Board;
  viewer: ViewerStanding;
}

/** The player's own rank, or the reason why they have none. */
export function ViewerFooter({
  board,
  viewer,
}: ViewerFooterProps): ReactElement {
  const { t } = useTranslation('leaderboards');
  const { avatar, displayName } = useProfile();
  const { rank, score, isHidden } = viewer;
  const scoreText = useScoreFormatter(board)(score);
  const unrankedText =
    board === 'statement' ? t('viewer.noItems') : t('viewer.noXp');

  return (
    <View style={styles.footer}>
      {rank === null ? (
        <Row gap={spacing.md} style={styles.explanation}>
          <PlayerAvatar avatar={avatar} size={40} />
          <ThemedText
            maxFontSizeMultiplier={1.3}
            variant="caption"
            style={styles.text}
          >
            {isHidden ? t('viewer.hidden', { score: scoreText }) : unrankedText}
          </ThemedText>
        </Row>
      ) : (
        <PlayerRow
          player={{ rank, score, avatar, displayName, isViewer: true }}
          scoreText={scoreText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    marginVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.tabBar,
  },
  explanation: { padding: spacing.sm },
  text: { flex: 1 },
});
