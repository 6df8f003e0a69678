import { basename } from 'node:path';
import type { AudioPlayer } from '../../src/services/audioPlayer';
import type { SoundEndListener } from '../../src/services/soundOutput';

export class FakeAudioPlayer implements AudioPlayer {
  readonly playedFileNames: string[] = [];
  isPlaying = false;
  shouldFail = false;
  private onEnd: SoundEndListener | null = null;

  async play(path: string, onEnd: SoundEndListener) {
    if (this.shouldFail) {
      throw new Error(`Injected playback failure for "${path}"`);
    }
    this.playedFileNames.push(basename(path));
    this.isPlaying = true;
    this.onEnd = onEnd;
  }

  async stop() {
    this.isPlaying = false;
    this.onEnd = null;
  }

  finish(outcome: 'finished' | 'failed' = 'finished') {
    const { onEnd } = this;
    this.isPlaying = false;
    this.onEnd = null;
    onEnd?.(outcome);
  }
}
