import type { Language } from '../../src/domain/settings';
import type { SymbolTextData } from '../../src/domain/symbols/catalog';
import { parsePhrase } from '../../src/domain/symbols/phrase';
import { buildSearchIndex, type SearchTerm } from './searchIndexBuilder';
import { getEmojiKey, readPackageJson, type SymbolSource } from './sources';
import type { Concept, ConceptTerms } from './vocabulary';

interface EmojiText {
  unicode: string;
  label: string;
  tags?: string[];
}

/** The first locale provides the label; the others add regional names. */
const EMOJIBASE_LOCALES: Record<Language, string[]> = {
  en: ['en-gb', 'en'],
  fr: ['fr'],
  es: ['es', 'es-mx'],
};

/** By the symbol's index within its concept. */
const VOCABULARY_WEIGHTS = { confident: [100, 70, 65], related: [75, 62, 60] };
const LABEL_WEIGHT = 80;
/** For one word of a longer term. */
const LABEL_WORD_WEIGHT = 55;
const VOCABULARY_WORD_WEIGHT = 25;
const KEYWORD_WEIGHT = 35;
/** Subtracted for each word of a label, so that the plainest symbol ranks first. */
const LABEL_LENGTH_PENALTY = 2;
/** The labels of the other categories are often abstract or personal names. */
const CONCRETE_CATEGORIES = [
  'food',
  'activities',
  'nature',
  'places',
  'objects',
];

function countWords(text: string, language: Language): number {
  return parsePhrase(text, language).contentWords.length;
}

function listVocabularyTerms(
  concepts: Concept[],
  kind: keyof ConceptTerms,
  language: Language,
): SearchTerm[] {
  return concepts.flatMap(({ symbolIds, terms }) =>
    terms[language][kind].flatMap(text =>
      symbolIds.map((symbolId, symbolIndex) => {
        const weight = VOCABULARY_WEIGHTS[kind][symbolIndex];
        const isFirst = symbolIndex === 0;
        const partialWeight = isFirst ? VOCABULARY_WORD_WEIGHT : 0;
        return {
          text,
          symbolId,
          phraseWeight: weight,
          wordWeight: countWords(text, language) > 1 ? partialWeight : weight,
          isConfident: isFirst && kind === 'confident',
        };
      }),
    ),
  );
}

function listEmojiTerms(
  { id, category, isRestricted }: SymbolSource,
  { label, tags = [] }: EmojiText,
  language: Language,
): SearchTerm[] {
  const wordCount = countWords(label, language);
  const penalty = Math.min(wordCount, 5) * LABEL_LENGTH_PENALTY;
  const labelTerm = {
    text: label,
    symbolId: id,
    phraseWeight: LABEL_WEIGHT,
    wordWeight: wordCount > 1 ? LABEL_WORD_WEIGHT - penalty : LABEL_WEIGHT,
    isConfident:
      !isRestricted && CONCRETE_CATEGORIES.some(name => name === category),
  };
  const keywordTerms = tags.map(text => ({
    text,
    symbolId: id,
    phraseWeight: 0,
    wordWeight: Math.round(
      (KEYWORD_WEIGHT - penalty) / Math.max(countWords(text, language), 1),
    ),
    isConfident: false,
  }));
  return [labelTerm, ...keywordTerms];
}

function readEmojiTexts(locale: string): Map<string, EmojiText> {
  const emojiTexts = readPackageJson<EmojiText[]>(
    `emojibase-data/${locale}/compact.json`,
  );
  return new Map(emojiTexts.map(text => [getEmojiKey(text.unicode), text]));
}

export function buildSymbolTexts(
  sources: SymbolSource[],
  concepts: Concept[],
  language: Language,
): SymbolTextData {
  const localeTexts = EMOJIBASE_LOCALES[language].map(readEmojiTexts);
  const vocabularyTerms = [
    ...listVocabularyTerms(concepts, 'confident', language),
    ...listVocabularyTerms(concepts, 'related', language),
  ];
  const labels: SymbolTextData['labels'] = {};
  const emojiTerms: SearchTerm[] = [];

  for (const source of sources) {
    const { id, emojiKey } = source;
    const emojiTexts =
      emojiKey === null
        ? []
        : localeTexts.flatMap(texts => texts.get(emojiKey) ?? []);
    const ownTerms = vocabularyTerms.filter(term => term.symbolId === id);
    const label =
      emojiTexts[0]?.label ??
      (ownTerms.find(term => term.isConfident) ?? ownTerms[0])?.text;
    if (!label) {
      throw new Error(`No "${language}" label for symbol ${id}`);
    }
    labels[id] = label;
    emojiTerms.push(
      ...emojiTexts.flatMap(text => listEmojiTerms(source, text, language)),
    );
  }

  const restrictedIds = new Set(
    sources.filter(source => source.isRestricted).map(source => source.id),
  );
  const terms = [...vocabularyTerms, ...emojiTerms].map(term =>
    restrictedIds.has(term.symbolId) ? { ...term, wordWeight: 0 } : term,
  );
  return { labels, index: buildSearchIndex(terms, language) };
}
