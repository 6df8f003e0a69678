import type { Voice } from '../domain/voice';
import type { SoundEndListener, SoundOutput } from './soundOutput';

export interface SpeechOptions {
  voice: Voice;
  /** From 0.5 to 2, where 1 is normal. */
  rate: number;
  /** From 0.5 to 2, where 1 is normal. */
  pitch: number;
}

export interface Speech extends SoundOutput {
  /**
   * Waits for the engine, then resolves with the installed offline voices, those
   * best suited as a default first. Resolves with none when there is no engine.
   */
  listVoices(): Promise<Voice[]>;
  /** Rejects when `options.voice` is no longer installed. */
  configure(options: SpeechOptions): Promise<void>;
  /** Calls the engine synchronously and resolves once it has accepted `text`. */
  speak(text: string, onEnd: SoundEndListener): Promise<void>;
}
