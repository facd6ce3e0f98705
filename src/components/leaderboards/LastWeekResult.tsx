import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Board, Leaderboard } from '../../api/generated/leaderboardsApi';
import { getHouse } from '../../config/houses';
import { useScoreFormatter } from '../../hooks/leaderboards/useScoreFormatter';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface LastWeekResultProps {
  board: Board;
  leaderboard: Leaderboard;
}

export function LastWeekResult({
  board,
  leaderboard,
}: LastWeekResultProps): ReactElement | null {
  const { t } = useTranslation(['leaderboards', 'common']);
  const formatScore = useScoreFormatter(board);

  function describeResult({
    houseCup,
    lastWeekWinner,
  }: Leaderboard): string | undefined {
    if (houseCup?.lastWeekWinners.length) {
      const names = houseCup.lastWeekWinners.map(({ houseId }) =>
        t(`common:houses.${getHouse(houseId).key}.name`),
      );
      return t('lastWeek.winner', {
        name: names.join(t('lastWeek.nameSeparator')),
        score: formatScore(houseCup.lastWeekWinners[0].xp),
      });
    }
    if (!lastWeekWinner) {
      return undefined;
    }
    const { displayName: name, winnerCount } = lastWeekWinner;
    const score = formatScore(lastWeekWinner.score);
    return winnerCount === 1
      ? t('lastWeek.winner', { name, score })
      : t('lastWeek.sharedWin', { name, score, count: winnerCount - 1 });
  }

  const text = describeResult(leaderboard);
  if (text === undefined) {
    return null;
  }
  return (
    <Row style={styles.result}>
      <Art name="trophy" size={sizes.icon} />
      <ThemedText variant="caption" style={styles.text}>
        {text}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  result: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.shade,
  },
  text: { flex: 1 },
});
