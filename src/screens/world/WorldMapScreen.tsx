import type { ReactElement } from 'react';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { IslandMap } from '../../components/world/IslandMap';
import { NextUpCard } from '../../components/world/NextUpCard';
import { PlayerSummary } from '../../components/world/PlayerSummary';
import { useWorld } from '../../hooks/useWorld';

export function WorldMapScreen(): ReactElement {
  const query = useWorld();
  const nextUp = query.data?.nextUp;

  return (
    <Screen
      backdrop="sky"
      leading="none"
      isScrollable={false}
      headerCenter={<PlayerSummary stats={query.data?.stats} />}
      footer={nextUp && <NextUpCard nextUp={nextUp} />}
    >
      <QueryContent query={query} skeleton={<IslandMap questCounts={{}} />}>
        {world => <IslandMap questCounts={world.questCounts} />}
      </QueryContent>
    </Screen>
  );
}
