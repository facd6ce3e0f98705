import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { SoundName, SoundService } from '../types';

const FILE_NAMES: Record<SoundName, string> = {
  tap: 'tap.wav',
  reward: 'reward.wav',
  levelUp: 'level_up.wav',
  correct: 'correct.wav',
  mistake: 'mistake.wav',
};

/**
 * Uses one player per playback. On Android, react-native-sound 0.13.0 invokes a
 * spent callback when an idle player reports an error, and the New Architecture
 * aborts on a second invocation. A released player reports nothing.
 */
function playSound(name: SoundName) {
  const player = new Sound(FILE_NAMES[name], Sound.MAIN_BUNDLE, loadError => {
    if (!loadError) {
      player.play(() => player.release());
    }
  });
}

export function createSoundService(): SoundService {
  if (Platform.OS === 'ios') {
    // Obeys the silent switch and leaves other apps' audio playing. On Android
    // this category would move the effects to the notification volume.
    Sound.setCategory('Ambient');
  }
  return { play: playSound };
}
