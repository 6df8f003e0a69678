import type { Speech, SpeechOptions } from '../../src/services/speech';

/** Chromium lists its voices some time after the page has loaded. */
const VOICE_LIST_TIMEOUT_MS = 1000;

let options: SpeechOptions | null = null;
let activeUtterance: SpeechSynthesisUtterance | null = null;

function findVoice(voiceId: string | undefined) {
  return speechSynthesis.getVoices().find(voice => voice.voiceURI === voiceId);
}

export const browserSpeech: Speech = {
  async listVoices() {
    if (speechSynthesis.getVoices().length === 0) {
      await new Promise(resolve => {
        speechSynthesis.addEventListener('voiceschanged', resolve, {
          once: true,
        });
        setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
      });
    }
    return speechSynthesis
      .getVoices()
      .filter(voice => voice.localService)
      .sort((a, b) => Number(b.default) - Number(a.default))
      .map(voice => ({
        id: voice.voiceURI,
        name: voice.name,
        languageTag: voice.lang,
      }));
  },
  async configure(nextOptions) {
    options = nextOptions;
  },
  async speak(text, onEnd) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice = findVoice(options?.voice.id) ?? null;
    utterance.rate = options?.rate ?? 1;
    utterance.pitch = options?.pitch ?? 1;
    utterance.onend = () => utterance === activeUtterance && onEnd('finished');
    utterance.onerror = () => utterance === activeUtterance && onEnd('failed');
    activeUtterance = utterance;
    speechSynthesis.speak(utterance);
  },
  async stop() {
    activeUtterance = null;
    speechSynthesis.cancel();
  },
};
