import {
  rankVoices,
  type Voice,
  type VoicePreference,
} from '../../domain/voice';
import type { Speech } from '../speech';

/** Bounds the wait for an engine that rejects every voice. */
const MAX_TRIED_VOICE_COUNT = 5;

export interface SpeechPreferences extends VoicePreference {
  rate: number;
  pitch: number;
  /** For when the best voice is accepted by the engine but fails to speak. */
  skipsBestVoice?: boolean;
}

/** Keeps the speech engine configured, so that a press needs a single native call. */
export interface Speaker {
  isConfigured(preferences: SpeechPreferences): boolean;
  /** Resolves with false when no voice is installed or the engine accepts none. */
  configure(preferences: SpeechPreferences): Promise<boolean>;
  /** Makes the next `configure` list the voices again. */
  invalidate(): void;
}

export function createSpeaker(speech: Speech): Speaker {
  let voices: Voice[] = [];
  let isVoiceListStale = true;
  let appliedPreferences: SpeechPreferences | null = null;
  let pendingCount = 0;
  let lastConfiguration = Promise.resolve(false);

  function invalidate(): void {
    isVoiceListStale = true;
    appliedPreferences = null;
  }

  async function applyPreferences(
    preferences: SpeechPreferences,
  ): Promise<boolean> {
    if (appliedPreferences === preferences) {
      return true;
    }
    if (isVoiceListStale) {
      isVoiceListStale = false;
      voices = await speech.listVoices().catch(() => voices);
    }
    const { rate, pitch, skipsBestVoice } = preferences;
    const candidates = rankVoices(voices, preferences).slice(
      skipsBestVoice ? 1 : 0,
      MAX_TRIED_VOICE_COUNT,
    );
    for (const voice of candidates) {
      try {
        await speech.configure({ voice, rate, pitch });
        appliedPreferences = preferences;
        return true;
      } catch {
        // The engine can reject a voice that it lists, so the next one is tried.
      }
    }
    invalidate();
    return false;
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
