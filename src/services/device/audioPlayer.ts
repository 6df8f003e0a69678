import { Sound } from 'react-native-nitro-sound';
import type { AudioPlayer } from '../audioPlayer';

export function createAudioPlayer(): AudioPlayer {
  /** Null when nothing plays. An end event already in transit can arrive after `stop`. */
  let activeListener: (() => void) | null = null;

  return {
    async play(path, onEnd) {
      const listener = () => {
        if (activeListener === listener) {
          activeListener = null;
          onEnd('finished');
        }
      };
      activeListener = listener;
      Sound.addPlaybackEndListener(listener);
      await Sound.startPlayer(path);
    },
    async stop() {
      activeListener = null;
      await Sound.stopPlayer();
    },
  };
}
