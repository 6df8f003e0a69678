import { Platform } from 'react-native';
import type { TtsEvent, TtsEvents, Voice } from 'react-native-tts';
import { createNativeError } from './nativeError';

export function createEngineVoice(
  id: string,
  language: string,
  overrides: Partial<Voice> = {},
): Voice {
  return {
    id,
    name: id,
    language,
    quality: 300,
    latency: 200,
    networkConnectionRequired: false,
    notInstalled: false,
    ...overrides,
  };
}

/** Fake of react-native-tts, as patched. */
export class FakeTts {
  hasEngine = true;
  installedVoices = [createEngineVoice('daniel', 'en-GB')];
  voiceId: string | null = null;
  /** As a multiple of normal speed. */
  speed = 1;
  pitch = 1;
  silentSwitchBehavior = 'inherit';
  isSpeaking = false;
  /** An utterance's id is its index. */
  readonly spokenTexts: string[] = [];
  private isReady = Platform.OS === 'ios';
  private readonly listeners = new Map<TtsEvents, (event: TtsEvent) => void>();

  private checkReadiness() {
    if (!this.isReady) {
      throw createNativeError('not_ready');
    }
  }

  emit(eventName: TtsEvents, utteranceId: number) {
    this.listeners.get(eventName)?.({ utteranceId });
  }

  addEventListener(eventName: TtsEvents, listener: (event: TtsEvent) => void) {
    if (Platform.OS === 'ios' && eventName === 'tts-error') {
      throw new Error('"tts-error" is not a supported event on iOS');
    }
    this.listeners.set(eventName, listener);
  }

  async getInitStatus() {
    await Promise.resolve();
    if (!this.hasEngine) {
      throw createNativeError('no_engine');
    }
    this.isReady = true;
  }

  async voices() {
    this.checkReadiness();
    return this.installedVoices;
  }

  async setIgnoreSilentSwitch(behavior: string) {
    this.silentSwitchBehavior = behavior;
  }

  async setDefaultVoice(voiceId: string) {
    this.checkReadiness();
    if (!this.installedVoices.some(voice => voice.id === voiceId)) {
      throw createNativeError('not_found');
    }
    this.voiceId = voiceId;
  }

  async setDefaultRate(rate: number) {
    this.checkReadiness();
    if (Platform.OS === 'ios' && (rate <= 0 || rate >= 1)) {
      throw createNativeError('bad_rate');
    }
    this.speed = rate < 0.5 ? rate * 2 : rate * 4 - 1;
  }

  async setDefaultPitch(pitch: number) {
    this.checkReadiness();
    if (Platform.OS === 'ios' && (pitch <= 0.5 || pitch >= 2)) {
      throw createNativeError('bad_rate');
    }
    this.pitch = pitch;
  }

  async speak(text: string) {
    this.checkReadiness();
    this.isSpeaking = true;
    return this.spokenTexts.push(text) - 1;
  }

  async stop(onWordBoundary?: boolean) {
    this.checkReadiness();
    if (Platform.OS === 'ios' && onWordBoundary === undefined) {
      throw new Error('onWordBoundary must be a boolean on iOS');
    }
    this.isSpeaking = false;
  }
}
