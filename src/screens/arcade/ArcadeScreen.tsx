import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { arcadeApi } from '../../api/generated/arcadeApi';
import { DailyXpCard } from '../../components/arcade/DailyXpCard';
import { GameCard } from '../../components/arcade/GameCard';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Grid } from '../../components/layout/Grid';
import { Screen } from '../../components/layout/Screen';
import { GAME_CATALOGUE } from '../../games/gameCatalogue';
import { useCachedQuery } from '../../hooks/useCachedQuery';

const SKELETON_BLOCK_HEIGHTS = [84, 180, 180, 180];

export function ArcadeScreen(): ReactElement {
  const { t } = useTranslation('arcade');
  const navigation = useNavigation();
  // Reading the content here caches it, which makes every game playable offline.
  const contentQuery = useCachedQuery(
    arcadeApi.endpoints.getArcadeContent,
    undefined,
  );
  const { data: progress } = useCachedQuery(
    arcadeApi.endpoints.getArcadeProgress,
    undefined,
  );

  return (
    <Screen title={t('title')} backdrop="arcade">
      <QueryContent
        query={contentQuery}
        skeleton={<Skeleton blockHeights={SKELETON_BLOCK_HEIGHTS} />}
        offlineMessage={t('offline')}
      >
        {() => (
          <>
            {progress && <DailyXpCard progress={progress} />}
            <Grid columnCount={2}>
              {GAME_CATALOGUE.map(game => (
                <GameCard
                  key={game.id}
                  game={game}
                  bestScore={progress?.bestScores[game.id]}
                  onPress={() =>
                    navigation.navigate('ArcadeGame', { gameId: game.id })
                  }
                />
              ))}
            </Grid>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
