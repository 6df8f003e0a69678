import type { Language } from '../settings';
import { GRAMMARS } from './grammar';
import { getContentKey, getWordKey, parsePhrase, type Phrase } from './phrase';
import {
  findWordsByPrefix,
  type Posting,
  type SearchIndex,
} from './searchIndex';

export interface SearchResult {
  /** Best first. */
  symbolIds: string[];
  /** The first symbol, if it is safe to use without the carer's review. */
  confidentSymbolId: string | null;
}

/** Person gesturing no, cross mark, thumbs down. */
const NEGATION_SYMBOL_IDS = ['1F645', '274C', '1F44E'];
const PHRASE_FACTOR = 4;
const CARRIER_WORD_FACTOR = 0.3;
const MIN_PREFIX_LENGTH = 2;
const MIN_STEM_LENGTH = 3;

/** True when each word of `termKey` occurs in `queryKey`, unchanged or in the plural. */
function containsTerm(
  queryKey: string,
  termKey: string,
  language: Language,
): boolean {
  const queryWords = queryKey.split(' ');
  return termKey
    .split(' ')
    .every(termWord =>
      queryWords.some(
        word =>
          word.length >= termWord.length &&
          getWordKey(word, language) === getWordKey(termWord, language),
      ),
    );
}

/** Returns the exact keys of the indexed phrases that mean the same as the whole `query`. */
function matchPhrases(index: SearchIndex, query: Phrase): string[] {
  const { language } = index;
  if (index.phrases.has(query.exactKey)) {
    return [query.exactKey];
  }
  const words = query.isNegated ? [] : query.contentWords;
  for (const [wordIndex, word] of words.entries()) {
    const contentKey = getContentKey(words.slice(wordIndex), language);
    const exactKeys = (index.exactKeys.get(contentKey) ?? []).filter(termKey =>
      containsTerm(query.exactKey, termKey, language),
    );
    if (exactKeys.length > 0 || !GRAMMARS[language].carrierWords.has(word)) {
      return exactKeys;
    }
  }
  return [];
}

/** Matches `word` whole, or else as an unfinished or inflected word. */
function matchWord(index: SearchIndex, word: string): Posting[] {
  const wordKey = getWordKey(word, index.language);
  const stem = word.replace(GRAMMARS[index.language].inflectionSuffix, '');
  const entries = findWordsByPrefix(index, wordKey);
  if (entries[0]?.[0] === wordKey) {
    return entries[0][1];
  }
  if (word.length < MIN_PREFIX_LENGTH) {
    return [];
  }
  const usesStem = entries.length === 0 && stem.length >= MIN_STEM_LENGTH;
  const prefix = usesStem ? stem : wordKey;
  return findWordsByPrefix(index, prefix).flatMap(([key, postings]) =>
    postings.map(([symbolId, weight]): Posting => [
      symbolId,
      (weight * prefix.length) / key.length,
    ]),
  );
}

/** Adds each symbol's highest weight in `postings` to its score. */
function addScores(
  scores: Map<string, number>,
  postings: Posting[],
  factor: number,
): void {
  const weights = new Map<string, number>();
  for (const [symbolId, weight] of postings) {
    weights.set(symbolId, Math.max(weight, weights.get(symbolId) ?? 0));
  }
  weights.forEach((weight, symbolId) =>
    scores.set(symbolId, (scores.get(symbolId) ?? 0) + weight * factor),
  );
}

function rankSymbols(
  index: SearchIndex,
  query: Phrase,
  exactKeys: string[],
): string[] {
  const { carrierWords } = GRAMMARS[index.language];
  const scores = new Map<string, number>();
  const phrasePostings = exactKeys.flatMap(key => index.phrases.get(key) ?? []);
  addScores(scores, phrasePostings, PHRASE_FACTOR);
  for (const word of query.isNegated ? [] : new Set(query.contentWords)) {
    const factor = carrierWords.has(word) ? CARRIER_WORD_FACTOR : 1;
    addScores(scores, matchWord(index, word), factor);
  }
  return [...scores].sort((a, b) => b[1] - a[1]).map(([symbolId]) => symbolId);
}

export function searchSymbols(index: SearchIndex, text: string): SearchResult {
  const query = parsePhrase(text, index.language);
  const exactKeys = matchPhrases(index, query);
  if (query.isNegated && exactKeys.length === 0) {
    return { symbolIds: NEGATION_SYMBOL_IDS, confidentSymbolId: null };
  }
  const symbolIds = rankSymbols(index, query, exactKeys);
  const isConfident =
    exactKeys.length > 0 &&
    exactKeys.every(key => index.confidentSymbolIds.get(key) === symbolIds[0]);
  return { symbolIds, confidentSymbolId: isConfident ? symbolIds[0] : null };
}
