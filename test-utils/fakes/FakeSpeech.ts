import type { Voice } from '../../src/domain/voice';
import type { SoundEndListener } from '../../src/services/soundOutput';
import type { Speech, SpeechOptions } from '../../src/services/speech';

export class FakeSpeech implements Speech {
  voices: Voice[] = [
    { id: 'en-gb-1', name: 'English One', languageTag: 'en-GB' },
    { id: 'en-us-1', name: 'English Two', languageTag: 'en-US' },
    { id: 'fr-fr-1', name: 'French One', languageTag: 'fr-FR' },
    { id: 'es-es-1', name: 'Spanish One', languageTag: 'es-ES' },
  ];
  readonly utterances: { text: string; options: SpeechOptions | null }[] = [];
  /** The text being spoken, until `finish` or `stop`. */
  activeText: string | null = null;
  private options: SpeechOptions | null = null;
  private onEnd: SoundEndListener | null = null;

  get spokenTexts() {
    return this.utterances.map(utterance => utterance.text);
  }

  async listVoices() {
    return this.voices;
  }

  async configure(options: SpeechOptions) {
    if (!this.voices.some(voice => voice.id === options.voice.id)) {
      throw new Error(`Voice "${options.voice.id}" is not installed`);
    }
    this.options = options;
  }

  async speak(text: string, onEnd: SoundEndListener) {
    this.utterances.push({ text, options: this.options });
    this.activeText = text;
    this.onEnd = onEnd;
  }

  async stop() {
    this.activeText = null;
    this.onEnd = null;
  }

  finish(outcome: 'finished' | 'failed' = 'finished') {
    const { onEnd } = this;
    this.activeText = null;
    this.onEnd = null;
    onEnd?.(outcome);
  }
}
