import { type Language, LANGUAGES, type Settings } from './settings';

/** Returns the primary subtag of a BCP 47 tag: "fr" for "fr-CA". */
export function getLanguageCode(languageTag: string): string {
  return languageTag.split('-')[0].toLowerCase();
}

function isSupportedLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some(language => language === languageCode);
}

export function resolveInterfaceLanguage(
  setting: Settings['language'],
  deviceLanguageTags: readonly string[],
): Language {
  return setting === 'system'
    ? (deviceLanguageTags.map(getLanguageCode).find(isSupportedLanguage) ??
        'en')
    : setting;
}

/**
 * Returns the language tags to select a voice for, most preferred first. The
 * device's language counts even without a translation, because buttons are
 * written in it.
 */
export function listSpeechLanguageTags(
  { language, voiceLanguage }: Pick<Settings, 'language' | 'voiceLanguage'>,
  deviceLanguageTags: readonly string[],
): string[] {
  const regionalTag = deviceLanguageTags.find(
    tag => getLanguageCode(tag) === language,
  );
  const chosenTag = language === 'system' ? null : (regionalTag ?? language);
  return [voiceLanguage, chosenTag, ...deviceLanguageTags, 'en'].filter(
    tag => tag !== null,
  );
}
