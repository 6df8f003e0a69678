import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '../../src/domain/settings';
import { getEmojiKey, SYMBOL_SOURCES, SYMBOLS_DIRECTORY } from './sources';

export interface ConceptTerms {
  /** The first symbol is a fitting picture for each of these. */
  confident: string[];
  /** The symbols are only suggested for these. */
  related: string[];
}

export interface Concept {
  /** Best first. */
  symbolIds: string[];
  terms: Record<Language, ConceptTerms>;
}

const VOCABULARY_DIRECTORY = path.join(SYMBOLS_DIRECTORY, 'vocabulary');

const SYMBOL_IDS = new Map(
  SYMBOL_SOURCES.map(({ id, emojiKey }) => [emojiKey ?? id, id]),
);

function splitTerms(list = ''): string[] {
  return list
    .split(',')
    .map(term => term.trim())
    .filter(Boolean);
}

function parseTerms(column: string): ConceptTerms {
  const [confident, related] = column.split(';');
  return { confident: splitTerms(confident), related: splitTerms(related) };
}

/** Parses "symbols | English | French | Spanish". docs/symbols.md describes the format. */
export function parseConcept(line: string): Concept {
  const columns = line.split('|').map(column => column.trim());
  if (columns.length !== 4 || columns.includes('')) {
    throw new Error(`Expected 4 non-empty columns in line "${line}"`);
  }
  const [symbols, en, fr, es] = columns;
  return {
    symbolIds: symbols.split(' ').map(symbol => {
      const symbolId = SYMBOL_IDS.get(getEmojiKey(symbol));
      if (!symbolId) {
        throw new Error(`Unknown symbol "${symbol}" in line "${line}"`);
      }
      return symbolId;
    }),
    terms: { en: parseTerms(en), fr: parseTerms(fr), es: parseTerms(es) },
  };
}

export function readVocabulary(): Concept[] {
  return readdirSync(VOCABULARY_DIRECTORY)
    .filter(fileName => fileName.endsWith('.txt'))
    .sort()
    .flatMap(fileName =>
      readFileSync(path.join(VOCABULARY_DIRECTORY, fileName), 'utf8')
        .trim()
        .split('\n'),
    )
    .map(parseConcept);
}
