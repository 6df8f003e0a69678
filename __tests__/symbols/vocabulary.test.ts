import { parseConcept, readVocabulary } from '../../scripts/symbols/vocabulary';
import { type Language, LANGUAGES } from '../../src/domain/settings';
import { loadSymbolCatalog } from '../../src/services/symbolCatalog';

const NEGATION_WORDS: Record<Language, string> = {
  en: 'never',
  fr: 'jamais',
  es: 'nunca',
};

const concepts = readVocabulary();

function listTerms(language: Language, kind: 'confident' | 'related') {
  return concepts.flatMap(({ symbolIds, terms }) =>
    terms[language][kind].map(text => ({ text, symbolId: symbolIds[0] })),
  );
}

describe.each(LANGUAGES)('in %s', language => {
  test('every confident term preselects its own symbol', async () => {
    const { search } = await loadSymbolCatalog(language);

    const failedTerms = listTerms(language, 'confident').filter(
      ({ text, symbolId }) => search(text).confidentSymbolId !== symbolId,
    );

    expect(failedTerms).toEqual([]);
  });

  test('every related term has its symbol among the first three', async () => {
    const { search } = await loadSymbolCatalog(language);

    const failedTerms = listTerms(language, 'related').filter(
      ({ text, symbolId }) =>
        !search(text).symbolIds.slice(0, 3).includes(symbolId),
    );

    expect(failedTerms).toEqual([]);
  });

  test('no negated term preselects a symbol', async () => {
    const { search } = await loadSymbolCatalog(language);

    const failedTerms = listTerms(language, 'confident').filter(
      ({ text }) =>
        search(`${NEGATION_WORDS[language]} ${text}`).confidentSymbolId,
    );

    expect(failedTerms).toEqual([]);
  });
});

test('a line with a missing language is rejected', () => {
  expect(() => parseConcept('🍎 | apple | pomme')).toThrow('Expected 4');
});

test('a line with an unknown symbol is rejected', () => {
  expect(() => parseConcept('FFFF | a | b | c')).toThrow('symbol "FFFF"');
});
