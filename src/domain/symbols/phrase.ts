import type { Language } from '../settings';
import { normalizeForSearch } from '../text';
import { GRAMMARS } from './grammar';

/** The normalized form of a text, shared by the index and its queries. */
export interface Phrase {
  /** Every word, without case, accents or punctuation, joined by spaces. */
  exactKey: string;
  /** The normalized words other than stop words. */
  contentWords: string[];
  isNegated: boolean;
}

export function parsePhrase(text: string, language: Language): Phrase {
  const { stopWords, negation } = GRAMMARS[language];
  const typedWords =
    text
      .normalize('NFC')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  const words = typedWords.map(normalizeForSearch);
  const exactKey = words.join(' ');
  return {
    exactKey,
    contentWords: words.filter((_, index) => !stopWords.has(typedWords[index])),
    isNegated: negation.test(exactKey),
  };
}

/** Returns the key that the singular and the plural of `word` share. */
export function getWordKey(word: string, language: Language): string {
  return GRAMMARS[language].pluralRules.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    word,
  );
}

export function getContentKey(words: string[], language: Language): string {
  return words.map(word => getWordKey(word, language)).join(' ');
}
