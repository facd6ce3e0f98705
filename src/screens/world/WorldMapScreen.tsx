import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/common/RowCard';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { IslandMap } from '../../components/world/IslandMap';
import { NextUpCard } from '../../components/world/NextUpCard';
import { PlayerSummary } from '../../components/world/PlayerSummary';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWorld } from '../../hooks/useWorld';

/** The islands need no data, so they stay open while the totals are loading or missing. */
export function WorldMapScreen(): ReactElement {
  const { t } = useTranslation('world');
  const { data: world, error, isOffline, refetch } = useWorld();
  const hasFailed = !world && (isOffline || error !== undefined);
  useAnnouncement(hasFailed ? t('unavailable.title') : undefined);

  function renderFooter(): ReactElement | null {
    if (world) {
      return world.nextUp && <NextUpCard nextUp={world.nextUp} />;
    }
    return hasFailed ? (
      <RowCard
        art="satellite_antenna"
        title={t('unavailable.title')}
        subtitle={t('unavailable.hint')}
        onPress={refetch}
      />
    ) : (
      <Skeleton blockHeights={[72]} />
    );
  }

  return (
    <Screen
      backdrop="sky"
      leading="none"
      isScrollable={false}
      headerCenter={<PlayerSummary stats={world?.stats} />}
      footer={renderFooter()}
    >
      <IslandMap questCounts={world?.questCounts ?? {}} />
    </Screen>
  );
}
