import type { Language } from '../settings';

export type Posting = [symbolId: string, weight: number];

/** One language's index, as scripts/build-symbols.ts stores it. phrase.ts defines the keys. */
export interface SearchIndexData {
  /** Vocabulary terms and labels, by exact key. */
  phrases: [string, Posting[]][];
  /** The exact keys of the phrases without negation, by content key. */
  exactKeys: [string, string[]][];
  /** The symbol that a phrase may preselect, by exact key. */
  confidentSymbolIds: [string, string][];
  /** The words of all terms without negation, by word key, in key order. */
  words: [string, Posting[]][];
}

export function openSearchIndex(data: SearchIndexData, language: Language) {
  return {
    language,
    phrases: new Map(data.phrases),
    exactKeys: new Map(data.exactKeys),
    confidentSymbolIds: new Map(data.confidentSymbolIds),
    words: data.words,
  };
}

export type SearchIndex = ReturnType<typeof openSearchIndex>;

/** Returns the entries of `index.words` whose key starts with `prefix`, in key order. */
export function findWordsByPrefix(
  { words }: SearchIndex,
  prefix: string,
): SearchIndex['words'] {
  let startIndex = 0;
  let endIndex = words.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (words[middleIndex][0] < prefix) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  while (words[endIndex]?.[0].startsWith(prefix)) {
    endIndex += 1;
  }
  return words.slice(startIndex, endIndex);
}
