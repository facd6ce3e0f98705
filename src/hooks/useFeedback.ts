import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';

export type FeedbackKind = 'tap' | 'correct' | 'mistake' | 'reward' | 'levelUp';

/** Returns a function that plays the sound and haptic of `kind`, as the preferences allow. */
export function useFeedback(): (kind: FeedbackKind) => void {
  const { sound, haptics } = useServices();
  const { isSoundEnabled, isHapticsEnabled } = useAppSelector(
    state => state.preferences,
  );

  return useCallback(
    kind => {
      if (isSoundEnabled) {
        sound.play(kind);
      }
      if (isHapticsEnabled && kind !== 'mistake') {
        haptics.play(kind === 'tap' ? 'selection' : 'success');
      }
    },
    [haptics, isHapticsEnabled, isSoundEnabled, sound],
  );
}
