import type { Voice as EngineVoice } from 'react-native-tts';
import type { Voice } from '../../domain/voice';

/**
 * Never a default: Apple's robotic Eloquence voices, its novelty voices such as
 * Bubbles, and Google's aliases, for which the engine itself picks a voice.
 */
const LAST_RESORT_ID =
  /^com\.apple\.(eloquence|speech\.synthesis\.voice)\.|-language$/;

/** The library reports Apple's premium voices as basic quality. */
const PREMIUM_ID = /^com\.apple\.voice\.premium\./;
const PREMIUM_QUALITY = 600;

/** Android voices have no name other than an id such as "en-gb-x-gba-local". */
const ANDROID_VENDORS = [
  { name: 'Google', idPattern: /-(local|language)$/ },
  { name: 'Samsung', idPattern: /-SMT\w+$/ },
];

/** True for "fr-FR" and "es-ES", but not for "fr-CA". */
function isMainRegion(languageTag: string): boolean {
  const [language, region] = languageTag.split('-');
  return region === (language === 'en' ? 'US' : language.toUpperCase());
}

function getQuality({ id, quality }: EngineVoice): number {
  return PREMIUM_ID.test(id) ? PREMIUM_QUALITY : quality;
}

function compareVoices(a: EngineVoice, b: EngineVoice): number {
  return (
    Number(LAST_RESORT_ID.test(a.id)) - Number(LAST_RESORT_ID.test(b.id)) ||
    Number(isMainRegion(b.language)) - Number(isMainRegion(a.language)) ||
    getQuality(b) - getQuality(a) ||
    // Android lists voices in no fixed order.
    (a.id < b.id ? -1 : 1)
  );
}

/** Returns the installed offline voices, the best default first, with readable names. */
export function listOfflineVoices(
  engineVoices: readonly EngineVoice[],
): Voice[] {
  const voiceCountsByTag = new Map<string, number>();
  return engineVoices
    .filter(voice => !voice.networkConnectionRequired && !voice.notInstalled)
    .sort(compareVoices)
    .map(({ id, name, language }) => {
      const voiceNumber = (voiceCountsByTag.get(language) ?? 0) + 1;
      voiceCountsByTag.set(language, voiceNumber);
      const vendor = ANDROID_VENDORS.find(({ idPattern }) =>
        idPattern.test(id),
      );
      return {
        id,
        name: vendor ? `${vendor.name} ${voiceNumber}` : name,
        languageTag: language,
      };
    });
}
