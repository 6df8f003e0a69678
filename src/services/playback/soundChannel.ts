import type { SoundEndListener, SoundOutput } from '../soundOutput';

/** A native start or stop that takes longer no longer holds up the next sound. */
const NATIVE_CALL_TIMEOUT_MS = 1500;

interface ActiveSound {
  output: SoundOutput;
  /** Null once the start call has settled or timed out. */
  pendingStart: Promise<boolean> | null;
}

/** Serializes native start and stop calls, so that two sounds never overlap. */
export interface SoundChannel {
  /** The stop to await before `startSound`, or null when the channel is free. */
  getPendingStop(): Promise<void> | null;
  /** Calls `start` synchronously. Resolves with whether the sound played to its end. */
  startSound(
    output: SoundOutput,
    start: (onEnd: SoundEndListener) => Promise<void>,
  ): Promise<boolean>;
  stopSound(): void;
}

/** Resolves with whether `call` succeeded within `NATIVE_CALL_TIMEOUT_MS`. */
function awaitNativeCall(call: Promise<void>): Promise<boolean> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(false), NATIVE_CALL_TIMEOUT_MS);
    const settle = (didSucceed: boolean) => {
      clearTimeout(timer);
      resolve(didSucceed);
    };
    call.then(
      () => settle(true),
      () => settle(false),
    );
  });
}

export function createSoundChannel(): SoundChannel {
  let activeSound: ActiveSound | null = null;
  let pendingStop: Promise<void> | null = null;

  async function stopAfterStart(sound: ActiveSound): Promise<void> {
    if (sound.pendingStart) {
      await sound.pendingStart;
    }
    await awaitNativeCall(sound.output.stop());
    pendingStop = null;
  }

  /** Stops a sound that started after its timeout, unless a newer one has replaced it on `output`. */
  async function stopLateStart(output: SoundOutput, call: Promise<void>) {
    const didStart = await call.then(
      () => true,
      () => false,
    );
    if (didStart && activeSound?.output !== output) {
      await awaitNativeCall(output.stop());
    }
  }

  return {
    getPendingStop: () => pendingStop,
    startSound(output, start) {
      return new Promise(resolve => {
        const sound: ActiveSound = { output, pendingStart: null };
        activeSound = sound;
        const call = start(outcome => {
          if (activeSound === sound) {
            activeSound = null;
          }
          resolve(outcome === 'finished');
        });
        sound.pendingStart = awaitNativeCall(call).then(didStart => {
          sound.pendingStart = null;
          if (!didStart) {
            resolve(false);
            void stopLateStart(output, call);
          }
          return didStart;
        });
      });
    },
    stopSound() {
      const sound = activeSound;
      if (sound) {
        activeSound = null;
        pendingStop = stopAfterStart(sound);
      }
    },
  };
}
