import type { AudioPlayer } from '../../src/services/audioPlayer';
import type { FileSystem } from '../../src/services/fileSystem';

export function createBrowserAudioPlayer(fileSystem: FileSystem): AudioPlayer {
  let audio: HTMLAudioElement | null = null;
  return {
    async play(path, onEnd) {
      audio = new Audio(fileSystem.getUri(path));
      audio.onended = () => onEnd('finished');
      await audio.play();
    },
    async stop() {
      audio?.pause();
    },
  };
}
