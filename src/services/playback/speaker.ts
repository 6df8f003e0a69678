import {
  selectVoice,
  type Voice,
  type VoicePreference,
} from '../../domain/voice';
import type { Speech } from '../speech';

export interface SpeechPreferences extends VoicePreference {
  rate: number;
  pitch: number;
}

/** Keeps the speech engine configured, so that a press needs a single native call. */
export interface Speaker {
  isConfigured(preferences: SpeechPreferences): boolean;
  /** Resolves with false when no voice is installed or the engine rejects it. */
  configure(preferences: SpeechPreferences): Promise<boolean>;
  /** Makes the next `configure` list the voices again. */
  invalidate(): void;
}

export function createSpeaker(speech: Speech): Speaker {
  let voices: Voice[] = [];
  let appliedPreferences: SpeechPreferences | null = null;
  let pendingCount = 0;
  let lastConfiguration = Promise.resolve(false);

  function invalidate(): void {
    voices = [];
    appliedPreferences = null;
  }

  async function applyPreferences(
    preferences: SpeechPreferences,
  ): Promise<boolean> {
    if (appliedPreferences === preferences) {
      return true;
    }
    try {
      if (voices.length === 0) {
        voices = await speech.listVoices();
      }
      const voice = selectVoice(voices, preferences);
      if (voice === null) {
        return false;
      }
      const { rate, pitch } = preferences;
      await speech.configure({ voice, rate, pitch });
      appliedPreferences = preferences;
      return true;
    } catch {
      invalidate();
      return false;
    }
  }

  return {
    invalidate,
    isConfigured: preferences =>
      pendingCount === 0 && appliedPreferences === preferences,
    configure(preferences) {
      pendingCount += 1;
      lastConfiguration = lastConfiguration
        .then(() => applyPreferences(preferences))
        .finally(() => {
          pendingCount -= 1;
        });
      return lastConfiguration;
    },
  };
}
