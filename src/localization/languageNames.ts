import ISO6391 from 'iso-639-1';

/** Returns a language's name in that language, so that its speakers can find it. */
export function getLanguageName(languageCode: string): string {
  const name = ISO6391.getNativeName(languageCode) || languageCode;
  return name.charAt(0).toUpperCase() + name.slice(1);
}
