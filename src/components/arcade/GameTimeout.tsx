import { useCountdown } from '../../hooks/arcade/useCountdown';

interface GameTimeoutProps {
  durationMs: number;
  onElapsed: () => void;
}

/** A timeout that runs while it is mounted and the game is not paused. Change its `key` to restart it. */
export function GameTimeout({ durationMs, onElapsed }: GameTimeoutProps): null {
  useCountdown(durationMs, onElapsed);
  return null;
}
