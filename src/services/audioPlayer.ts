import type { SoundEndListener, SoundOutput } from './soundOutput';

export interface AudioPlayer extends SoundOutput {
  /** Resolves once playback has started; rejects when the file cannot be played. */
  play(path: string, onEnd: SoundEndListener): Promise<void>;
}
