import { useCountdown } from '../../hooks/useCountdown';
import { usePlayControls } from './PlayContext';

interface GameTimeoutProps {
  durationMs: number;
  onElapsed: () => void;
}

/** A timeout that runs while it is mounted and the game is not paused. Change its `key` to restart it. */
export function GameTimeout({ durationMs, onElapsed }: GameTimeoutProps): null {
  const { isPaused } = usePlayControls();
  useCountdown(durationMs, { isPaused, onExpire: onElapsed });
  return null;
}
