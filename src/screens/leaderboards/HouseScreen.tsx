import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ClosedBoard } from '../../components/leaderboards/ClosedBoard';
import { Standings } from '../../components/leaderboards/Standings';
import { useLeaderboard } from '../../hooks/leaderboards/useLeaderboard';
import type { TabRoutes } from '../../navigation/StudentTabs';

const BOARDS = ['house', 'school', 'region', 'statement'] as const;

export function HouseScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'House'>): ReactElement {
  const { t } = useTranslation('leaderboards');
  const rootNavigation = useNavigation();
  const board = route.params?.board ?? 'house';
  const query = useLeaderboard(board);

  return (
    <Screen
      title={t('title')}
      leading="none"
      backdrop="sky"
      isScrollable={query.data?.status !== 'open'}
      headerRight={
        <Button
          label={t('chat')}
          icon={MessageCircle}
          variant="secondary"
          isCompact
          onPress={() => rootNavigation.navigate('ChatRooms')}
        />
      }
    >
      <SegmentedTabs
        tabs={BOARDS.map(value => ({ value, label: t(`boards.${value}`) }))}
        value={board}
        onChange={value => navigation.setParams({ board: value })}
      />
      <QueryContent
        query={query}
        offlineMessage={t('offline')}
        skeleton={<Skeleton blockHeights={[210, 56, 56, 56]} />}
      >
        {leaderboard =>
          leaderboard.status === 'open' ? (
            <Standings key={board} board={board} leaderboard={leaderboard} />
          ) : (
            <ClosedBoard board={board} status={leaderboard.status} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
