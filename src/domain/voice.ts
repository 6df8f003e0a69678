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
 * Orders `voices` by preference: the preferred voice, then those of each
 * preferred language (same region first), then the others.
 */
export function rankVoices(
  voices: readonly Voice[],
  { voiceId, languageTags }: VoicePreference,
): Voice[] {
  const languageMatches = languageTags.flatMap(tag => [
    ...voices.filter(voice => voice.languageTag === tag),
    ...voices.filter(
      voice => getLanguageCode(voice.languageTag) === getLanguageCode(tag),
    ),
  ]);
  const preferredVoices = voices.filter(voice => voice.id === voiceId);
  return [...new Set([...preferredVoices, ...languageMatches, ...voices])];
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
