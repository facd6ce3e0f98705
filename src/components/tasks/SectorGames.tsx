import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type GameId, getGamesForSector } from '../../games/gameCatalogue';
import { colors } from '../../theme/tokens';
import { RowCard } from '../common/RowCard';
import { Section } from '../layout/Section';

const MAX_GAME_COUNT = 2;

interface SectorGamesProps {
  sectorId: string;
  onSelect: (gameId: GameId) => void;
}

export function SectorGames({
  sectorId,
  onSelect,
}: SectorGamesProps): ReactElement {
  const { t } = useTranslation(['arcade', 'tasks']);
  const games = getGamesForSector(sectorId).slice(0, MAX_GAME_COUNT);
  return (
    <Section title={t('tasks:tryIt.games')}>
      {games.map(({ id, titleKey, art }) => (
        <RowCard
          key={id}
          title={t(titleKey)}
          subtitle={t(`games.${id}.tagline`)}
          art={art}
          accentColor={colors.pink}
          onPress={() => onSelect(id)}
        />
      ))}
    </Section>
  );
}
