import { estimateMaxDurationMs, type Sound } from '../../domain/sound';
import type { AudioPlayer } from '../audioPlayer';
import type { Speech } from '../speech';
import { createSoundChannel } from './soundChannel';
import { createSpeaker, type SpeechPreferences } from './speaker';

export interface PlayOptions {
  /** Replaces some speech preferences for this sound only. */
  speechOverrides?: Partial<SpeechPreferences>;
  /**
   * Called exactly once, never synchronously from its own `play`: when the sound
   * has finished, failed, been stopped or replaced, or has overrun its expected duration.
   */
  onEnd?: () => void;
}

/** The only owner of sound in the app. */
export interface Playback {
  /** Lists the voices again and configures the engine ahead of the next press. */
  setSpeechPreferences(preferences: SpeechPreferences): void;
  /** Replaces the current sound. When idle and configured, it calls the engine synchronously. */
  play(sound: Sound, options?: PlayOptions): void;
  stop(): void;
}

interface Request extends PlayOptions {
  sound: Sound;
  overrunTimer?: ReturnType<typeof setTimeout>;
}

export function createPlayback(
  speech: Speech,
  audioPlayer: AudioPlayer,
): Playback {
  const speaker = createSpeaker(speech);
  const channel = createSoundChannel();
  let currentRequest: Request | null = null;
  let preferences: SpeechPreferences = {
    voiceId: null,
    languageTags: [],
    rate: 1,
    pitch: 1,
  };

  function reportEnd(request: Request): void {
    const { onEnd } = request;
    request.onEnd = undefined;
    clearTimeout(request.overrunTimer);
    onEnd?.();
  }

  async function speakText(
    request: Request,
    overrides: PlayOptions['speechOverrides'],
  ): Promise<boolean> {
    const requestPreferences = overrides
      ? { ...preferences, ...overrides }
      : preferences;
    const isConfigured =
      speaker.isConfigured(requestPreferences) ||
      (await speaker.configure(requestPreferences));
    if (!isConfigured || request !== currentRequest) {
      return false;
    }
    const didFinish = await channel.startSound(speech, onEnd =>
      speech.speak(request.sound.text, onEnd),
    );
    if (!didFinish) {
      speaker.invalidate();
    }
    return didFinish;
  }

  /** The recording first, then speech, then speech from a new voice list, then another voice. */
  function listAttempts(request: Request): (() => Promise<boolean>)[] {
    const {
      sound: { recording, text },
      speechOverrides,
    } = request;
    const speak = () => speakText(request, speechOverrides);
    const speakInOtherVoice = () =>
      speakText(request, { ...speechOverrides, skipsBestVoice: true });
    const speechAttempts = text === '' ? [] : [speak, speak, speakInOtherVoice];
    if (recording === null) {
      return speechAttempts;
    }
    const playRecording = () =>
      channel.startSound(audioPlayer, onEnd =>
        audioPlayer.play(recording.path, onEnd),
      );
    return [playRecording, ...speechAttempts];
  }

  async function runAttempts(request: Request): Promise<void> {
    for (const attempt of listAttempts(request)) {
      const pendingStop = channel.getPendingStop();
      if (pendingStop) {
        await pendingStop;
      }
      if (request !== currentRequest) {
        return;
      }
      const didFinish = await attempt();
      if (didFinish || request !== currentRequest) {
        return;
      }
      channel.stopSound();
    }
  }

  function replaceRequest(request: Request | null): void {
    const previousRequest = currentRequest;
    currentRequest = request;
    channel.stopSound();
    if (request) {
      void runAttempts(request).then(() => reportEnd(request));
      request.overrunTimer = setTimeout(
        () => reportEnd(request),
        estimateMaxDurationMs(request.sound, preferences.rate),
      );
    }
    if (previousRequest) {
      reportEnd(previousRequest);
    }
  }

  return {
    setSpeechPreferences(nextPreferences) {
      preferences = nextPreferences;
      speaker.invalidate();
      void speaker.configure(preferences);
    },
    play: (sound, options) => replaceRequest({ sound, ...options }),
    stop: () => replaceRequest(null),
  };
}
