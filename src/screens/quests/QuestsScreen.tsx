import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuestBoard, QuestScope } from '../../api/generated/questsApi';
import { CoinBalance } from '../../components/common/CoinBalance';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { DailyQuests } from '../../components/quests/DailyQuests';
import { DistrictChallenges } from '../../components/quests/DistrictChallenges';
import { SchoolQuests } from '../../components/quests/SchoolQuests';
import { DISTRICT_IDS } from '../../config/districts';
import { useQuestBoard } from '../../hooks/quests/useQuestBoard';
import type { TabRoutes } from '../../navigation/StudentTabs';

const SCOPES = ['daily', 'school', 'challenge'] as const;

/** Counts as the tab bar's badge does, which leaves out unfinished challenges. */
function countOpenQuests(
  board: QuestBoard | undefined,
  scope: QuestScope,
): number {
  const openStates =
    scope === 'challenge' ? ['claimable'] : ['claimable', 'active'];
  return (board?.quests ?? []).filter(
    quest => quest.scope === scope && openStates.includes(quest.state),
  ).length;
}

export function QuestsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Quests'>): ReactElement {
  const { t } = useTranslation('quests');
  const query = useQuestBoard();
  const scope = route.params?.scope ?? 'daily';

  function showScope(newScope: QuestScope): void {
    navigation.setParams({ scope: newScope });
  }

  function renderQuests(board: QuestBoard): ReactElement | ReactElement[] {
    const quests = board.quests.filter(quest => quest.scope === scope);
    switch (scope) {
      case 'daily':
        return <DailyQuests quests={quests} endAt={board.dailyQuestsEndAt} />;
      case 'school':
        return (
          <SchoolQuests
            quests={quests}
            className={board.className}
            onShowChallenges={() => showScope('challenge')}
          />
        );
      case 'challenge':
        return DISTRICT_IDS.map(districtId => (
          <DistrictChallenges
            key={districtId}
            districtId={districtId}
            quests={quests.filter(
              ({ goals }) => goals[0].district === districtId,
            )}
          />
        ));
    }
  }

  return (
    <Screen
      title={t('title')}
      leading="none"
      backdrop="sky"
      headerRight={<CoinBalance />}
    >
      <SegmentedTabs
        tabs={SCOPES.map(value => ({
          value,
          label: t(`scopes.${value}`),
          badgeCount: countOpenQuests(query.data, value),
        }))}
        value={scope}
        onChange={showScope}
      />
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[96, 124, 124, 124]} />}
      >
        {renderQuests}
      </QueryContent>
    </Screen>
  );
}
