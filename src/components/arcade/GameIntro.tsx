import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameEntry } from '../../games/gameCatalogue';
import { useSceneLayout } from '../../hooks/arcade/useSceneLayout';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import { gamePalettes } from '../../theme/arcadePalette';
import { formatNumber } from '../../utils/format';
import { Button } from '../common/Button';
import { Floating } from '../common/Floating';
import { StatPill } from '../common/StatPill';
import { ThemedText } from '../common/ThemedText';
import { SwitchField } from '../forms/SwitchField';
import { Screen } from '../layout/Screen';
import { GamePicture } from './GamePicture';
import { GradientPanel } from './GradientPanel';
import { HowToPlay } from './HowToPlay';

const PICTURE_SIZE = 140;

interface GameIntroProps {
  game: GameEntry;
  bestScore: number | undefined;
  onPlay: () => void;
}

export function GameIntro({
  game,
  bestScore,
  onPlay,
}: GameIntroProps): ReactElement {
  const { t } = useTranslation('arcade');
  const dispatch = useAppDispatch();
  const isRelaxed = useAppSelector(
    state => state.preferences.isRelaxedModeEnabled,
  );
  const { sceneScale } = useSceneLayout();
  const { panel, backdrop } = gamePalettes[game.id];

  return (
    <Screen
      title={t(game.titleKey)}
      backdrop={backdrop}
      headerRight={
        bestScore !== undefined && (
          <StatPill
            art="trophy"
            text={formatNumber(bestScore)}
            accessibilityLabel={t('best', { score: bestScore })}
          />
        )
      }
      footer={
        <>
          {game.isTimed && (
            <SwitchField
              label={t('relaxedMode')}
              hint={t('relaxedModeHint')}
              value={isRelaxed}
              onChange={isRelaxedModeEnabled =>
                dispatch(preferencesChanged({ isRelaxedModeEnabled }))
              }
            />
          )}
          <Button label={t('play')} icon={Play} onPress={onPlay} />
        </>
      }
    >
      <GradientPanel stops={panel}>
        <Floating>
          <GamePicture game={game} size={PICTURE_SIZE * sceneScale} />
        </Floating>
        <ThemedText variant="heading" align="center">
          {t(`games.${game.id}.tagline`)}
        </ThemedText>
      </GradientPanel>
      <HowToPlay gameId={game.id} />
    </Screen>
  );
}
