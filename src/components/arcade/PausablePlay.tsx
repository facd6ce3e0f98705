import { useNavigation } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  Suspense,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { GameEntry } from '../../games/gameCatalogue';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { Button } from '../common/Button';
import { Skeleton } from '../feedback/Skeleton';
import { DialogPanel } from '../layout/DialogPanel';
import { ModalLayer } from '../layout/ModalLayer';
import { GameLayout } from './GameLayout';
import { HowToPlay } from './HowToPlay';
import { PlayContext } from './PlayContext';

const SKELETON_BLOCK_HEIGHTS = [200, 200];

interface PausablePlayProps {
  game: GameEntry;
  onRestart: () => void;
  children: ReactNode;
}

/** Pauses `children` on the pause button, on Android's back button and when the app leaves the foreground. */
export function PausablePlay({
  game,
  onRestart,
  children,
}: PausablePlayProps): ReactElement {
  const { t } = useTranslation('arcade');
  const navigation = useNavigation();
  const [isPaused, setIsPaused] = useState(false);
  const pauseGame = useCallback(() => setIsPaused(true), []);
  const resumeGame = (): void => setIsPaused(false);
  const controls = useMemo(
    () => ({ gameId: game.id, isPaused, pauseGame }),
    [game.id, isPaused, pauseGame],
  );

  useCelebrationPause();
  useHardwareBack(pauseGame);
  useEffect(() => {
    // iOS's swipe to go back would compete with the games' own swipes.
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'active') {
        pauseGame();
      }
    });
    return () => subscription.remove();
  }, [pauseGame]);

  return (
    <PlayContext value={controls}>
      <Suspense
        fallback={
          <GameLayout fraction={0}>
            <Skeleton blockHeights={SKELETON_BLOCK_HEIGHTS} />
          </GameLayout>
        }
      >
        {children}
      </Suspense>
      <ModalLayer
        label={t('paused')}
        isOpen={isPaused}
        onClose={resumeGame}
        position="center"
      >
        <DialogPanel title={t('paused')}>
          <Button label={t('resume')} onPress={resumeGame} />
          <Button
            label={t('restart')}
            variant="secondary"
            isCompact
            onPress={onRestart}
          />
          <Button
            label={t('leave')}
            variant="link"
            onPress={navigation.goBack}
          />
          <HowToPlay gameId={game.id} />
        </DialogPanel>
      </ModalLayer>
    </PlayContext>
  );
}
