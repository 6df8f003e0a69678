import type { Language } from '../../src/domain/settings';
import {
  getContentKey,
  getWordKey,
  parsePhrase,
} from '../../src/domain/symbols/phrase';
import type { SearchIndexData } from '../../src/domain/symbols/searchIndex';

/** A text that describes a symbol. Weights range from 0, not indexed, to 100. */
export interface SearchTerm {
  text: string;
  symbolId: string;
  /** For a query that matches the whole text. */
  phraseWeight: number;
  /** For a query that contains one of its words. */
  wordWeight: number;
  isConfident: boolean;
}

type WeightTable = Map<string, Map<string, number>>;

function addWeight(
  table: WeightTable,
  key: string,
  symbolId: string,
  weight: number,
): void {
  const weights = table.get(key) ?? new Map<string, number>();
  weights.set(symbolId, Math.max(weight, weights.get(symbolId) ?? 0));
  table.set(key, weights);
}

function listEntries(table: WeightTable): SearchIndexData['words'] {
  return [...table]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([key, weights]) => [key, [...weights]]);
}

/** Of several `terms` with the same text, the first decides what is preselected. */
export function buildSearchIndex(
  terms: SearchTerm[],
  language: Language,
): SearchIndexData {
  const phrases: WeightTable = new Map();
  const words: WeightTable = new Map();
  const exactKeys = new Map<string, string[]>();
  const confidentSymbolIds = new Map<string, string>();

  for (const term of terms) {
    const { symbolId, phraseWeight, wordWeight } = term;
    const { exactKey, contentWords, isNegated } = parsePhrase(
      term.text,
      language,
    );
    const indexedWords = isNegated ? [] : contentWords;
    if (wordWeight > 0) {
      for (const word of indexedWords) {
        addWeight(words, getWordKey(word, language), symbolId, wordWeight);
      }
    }
    if (phraseWeight === 0) {
      continue;
    }
    const isNewPhrase = !phrases.has(exactKey);
    addWeight(phrases, exactKey, symbolId, phraseWeight);
    if (isNewPhrase && term.isConfident) {
      confidentSymbolIds.set(exactKey, symbolId);
    }
    if (isNewPhrase && indexedWords.length > 0) {
      const contentKey = getContentKey(indexedWords, language);
      exactKeys.set(contentKey, [
        ...(exactKeys.get(contentKey) ?? []),
        exactKey,
      ]);
    }
  }

  return {
    phrases: listEntries(phrases),
    exactKeys: [...exactKeys],
    confidentSymbolIds: [...confidentSymbolIds],
    words: listEntries(words),
  };
}
