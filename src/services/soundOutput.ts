/** Called at most once, when a sound ends by itself. Not called after `stop`. */
export type SoundEndListener = (outcome: 'finished' | 'failed') => void;

/**
 * An output plays one sound. Callers await the start before `stop`, and `stop`
 * before the next start.
 */
export interface SoundOutput {
  stop(): Promise<void>;
}
