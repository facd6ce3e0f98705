import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { arcadeApi } from '../../api/generated/arcadeApi';
import { gameComponents } from '../../components/arcade/gameComponents';
import { GameFrame } from '../../components/arcade/GameFrame';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { getItemById } from '../../games/collections';
import { GAME_CATALOGUE } from '../../games/gameCatalogue';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';
import { gamePalettes } from '../../theme/arcadePalette';

const SKELETON_BLOCK_HEIGHTS = [240, 180];

export function ArcadeGameScreen({
  route,
}: ScreenProps<'ArcadeGame'>): ReactElement {
  const { t } = useTranslation('arcade');
  const game = getItemById(GAME_CATALOGUE, route.params.gameId);
  const contentQuery = useCachedQuery(
    arcadeApi.endpoints.getArcadeContent,
    undefined,
  );

  if (contentQuery.data) {
    return (
      <GameFrame
        key={game.id}
        game={game}
        Game={gameComponents[game.id]}
        content={contentQuery.data}
      />
    );
  }
  return (
    <Screen title={t(game.titleKey)} backdrop={gamePalettes[game.id].backdrop}>
      <QueryContent
        query={contentQuery}
        skeleton={<Skeleton blockHeights={SKELETON_BLOCK_HEIGHTS} />}
        offlineMessage={t('offline')}
      >
        {() => null}
      </QueryContent>
    </Screen>
  );
}
