import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Board, Leaderboard } from '../../api/generated/leaderboardsApi';
import { useScoreFormatter } from '../../hooks/leaderboards/useScoreFormatter';
import { createTargetAction } from '../../navigation/navigationTarget';
import { colors, radii, spacing } from '../../theme/tokens';
import { StateMessage } from '../feedback/StateMessage';
import { Section } from '../layout/Section';
import { VirtualList } from '../layout/VirtualList';
import { HouseCupChart } from './HouseCupChart';
import { LastWeekResult } from './LastWeekResult';
import { PlayerRow } from './PlayerRow';
import { Podium, PODIUM_SIZE } from './Podium';
import { ViewerFooter } from './ViewerFooter';

/** In a shorter window, the podium would push the list out of view. */
const MIN_PODIUM_WINDOW_HEIGHT = 640;

interface StandingsProps {
  board: Board;
  leaderboard: Leaderboard;
}

export function Standings({
  board,
  leaderboard,
}: StandingsProps): ReactElement {
  const { t } = useTranslation('leaderboards');
  const navigation = useNavigation();
  const formatScore = useScoreFormatter(board);
  const { players, houseCup, viewer, groupName } = leaderboard;
  const hasPodiumRoom =
    useWindowDimensions().height >= MIN_PODIUM_WINDOW_HEIGHT;
  const isStatement = board === 'statement';
  const unit = isStatement ? 'statement' : 'xp';
  const isViewerOnPodium = players
    .slice(0, PODIUM_SIZE)
    .some(player => player.isViewer);
  const emptyTarget = {
    screen: isStatement ? 'StatementStudio' : 'Quests',
    id: null,
  };

  const header = (
    <View style={styles.header}>
      {houseCup && <HouseCupChart totals={houseCup.totals} />}
      {!houseCup && hasPodiumRoom && players.length >= PODIUM_SIZE && (
        <Podium players={players} />
      )}
      <LastWeekResult board={board} leaderboard={leaderboard} />
      <Section
        title={
          isStatement ? t('statementTitle') : t('groupTitle', { groupName })
        }
        note={t('resets')}
      />
    </View>
  );

  return (
    <View style={styles.standings}>
      <VirtualList
        data={players}
        ItemSeparatorComponent={null}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <StateMessage
            pose="point"
            title={t('empty.title')}
            message={t(`empty.${unit}.message`)}
            action={{
              label: t(`empty.${unit}.action`),
              onPress: () =>
                navigation.dispatch(createTargetAction(emptyTarget)),
            }}
          />
        }
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.cell,
              index === 0 && styles.firstCell,
              index === players.length - 1 && styles.lastCell,
            ]}
          >
            <PlayerRow player={item} scoreText={formatScore(item.score)} />
          </View>
        )}
      />
      {viewer && players.length > 0 && !isViewerOnPodium && (
        <ViewerFooter board={board} viewer={viewer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  standings: { flex: 1 },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  cell: { paddingHorizontal: spacing.xs + 2, backgroundColor: colors.surface },
  firstCell: {
    paddingTop: spacing.xs + 2,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    paddingBottom: spacing.xs + 2,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
