import { createContext, useContext } from 'react';
import type { GameId } from '../../games/gameCatalogue';

interface PlayControls {
  gameId: GameId;
  isPaused: boolean;
  pauseGame: () => void;
}

export const PlayContext = createContext<PlayControls | null>(null);

export function usePlayControls(): PlayControls {
  const controls = useContext(PlayContext);
  if (!controls) {
    throw new Error('usePlayControls requires a PlayContext provider');
  }
  return controls;
}
