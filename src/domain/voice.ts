import { getLanguageCode } from './language';

export interface Voice {
  id: string;
  name: string;
  /** BCP 47 with hyphens, such as "en-GB". */
  languageTag: string;
}

export interface VoicePreference {
  voiceId: string | null;
  /** Most preferred first. */
  languageTags: readonly string[];
}

/**
 * Returns the preferred voice, else the first one for the most preferred
 * language (same region first), else any voice, else null.
 */
export function selectVoice(
  voices: readonly Voice[],
  { voiceId, languageTags }: VoicePreference,
): Voice | null {
  const languageMatches = languageTags.flatMap(tag => [
    voices.find(voice => voice.languageTag === tag),
    voices.find(
      voice => getLanguageCode(voice.languageTag) === getLanguageCode(tag),
    ),
  ]);
  const candidates = [
    voices.find(voice => voice.id === voiceId),
    ...languageMatches,
    voices[0],
  ];
  return candidates.find(voice => voice !== undefined) ?? null;
}

/** Groups `voices` by language, in the order of `preferredTags` and then of the language codes. */
export function groupVoicesByLanguage(
  voices: readonly Voice[],
  preferredTags: readonly string[],
): { languageCode: string; voices: Voice[] }[] {
  const voiceCodes = voices.map(voice => getLanguageCode(voice.languageTag));
  const languageCodes = new Set([
    ...preferredTags.map(getLanguageCode),
    ...[...voiceCodes].sort(),
  ]);
  return [...languageCodes]
    .map(languageCode => ({
      languageCode,
      voices: voices.filter((_, index) => voiceCodes[index] === languageCode),
    }))
    .filter(group => group.voices.length > 0);
}
