import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import daySound from '../../assets/sounds/day.wav';
import monthSound from '../../assets/sounds/month.wav';
import yearSound from '../../assets/sounds/year.wav';

// By default iOS deactivates the audio session after each sound and reactivates it for the next.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

async function loadPlayers() {
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  return {
    day: createAudioPlayer(daySound, PLAYER_OPTIONS),
    month: createAudioPlayer(monthSound, PLAYER_OPTIONS),
    year: createAudioPlayer(yearSound, PLAYER_OPTIONS),
  };
}

/** The players load on first use, so they add nothing to launch or while sounds are off. */
export function createSounds() {
  let playersPromise;

  return {
    async play(kind) {
      playersPromise ??= loadPlayers();
      const player = (await playersPromise)[kind];
      // A finished player stays at the end of its sound.
      await player.seekTo(0);
      try {
        player.play();
      } catch {
        // iOS fails to activate the audio session during a phone call; the sound is skipped.
      }
    },
  };
}
