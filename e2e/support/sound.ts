import type { Page } from '@playwright/test';

declare global {
  interface Window {
    spokenTexts: string[];
    finishedRecordingCount: number;
  }
}

/** Runs in the page. Headless Chromium has no voices, so this replaces its speech engine. */
function replaceSpeechEngine(): void {
  const utteranceMs = 200;
  const voices = ['en-GB', 'en-US', 'fr-FR', 'es-ES'].map((lang, index) => ({
    voiceURI: lang,
    name: `Voice ${index + 1}`,
    lang,
    localService: true,
  }));
  window.spokenTexts = [];
  Object.assign(window, {
    SpeechSynthesisUtterance: class {
      constructor(public text: string) {}
    },
  });
  Object.assign(speechSynthesis, {
    getVoices: () => voices,
    speak(utterance: { text: string; onend(): void }) {
      window.spokenTexts.push(utterance.text);
      setTimeout(() => utterance.onend(), utteranceMs);
    },
  });
}

/** Runs in the page. Counts the audio files that really play to their end. */
function observeAudio(): void {
  const { play } = HTMLMediaElement.prototype;
  window.finishedRecordingCount = 0;
  HTMLMediaElement.prototype.play = function () {
    this.addEventListener('ended', () => window.finishedRecordingCount++);
    return play.call(this);
  };
}

export async function installSoundSpies(page: Page): Promise<void> {
  await page.addInitScript(replaceSpeechEngine);
  await page.addInitScript(observeAudio);
}

/** Returns what has been spoken since the page loaded. */
export function getSpokenTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => window.spokenTexts);
}

export function getFinishedRecordingCount(page: Page): Promise<number> {
  return page.evaluate(() => window.finishedRecordingCount);
}
