import fc from 'fast-check';
import { type Language, LANGUAGES } from '../../src/domain/settings';
import { loadSymbolCatalog } from '../../src/services/symbolCatalog';

const APPLE = '1F34E';
const JUICE = '1F9C3';
const PLATE = '1F37D';
const SLIDE = '1F6DD';
const WOMAN = '1F469';
const FINISH_FLAG = '1F3C1';
const GESTURING_NO = '1F645';
const THUMBS_DOWN = '1F44E';

async function search(language: Language, text: string) {
  return (await loadSymbolCatalog(language)).search(text);
}

describe('preselection', () => {
  test.each<[Language, string, string]>([
    ['en', '  JUICE! ', JUICE],
    ['en', 'mum', WOMAN],
    ['en', 'diapers', 'nappy'],
    ['en', 'nappies', 'nappy'],
    ['en', 'I want apples', APPLE],
    ['en', "I'd like to go to the park", SLIDE],
    ['en', 'giraffe', '1F992'],
    ['fr', 'GATEAU', '1F370'],
    ['fr', 'oeufs', '1F95A'],
    ['fr', 'je veux des pommes', APPLE],
    ['fr', "j'ai faim", PLATE],
    ['es', 'mama', WOMAN],
    ['es', 'zumo', JUICE],
    ['es', 'jugo', JUICE],
    ['es', 'lápices', '270F'],
    ['es', 'quiero té', '1F375'],
  ])('in %s, "%s" preselects %s', async (language, text, expectedId) => {
    expect((await search(language, text)).confidentSymbolId).toBe(expectedId);
  });

  test.each<[Language, string, string]>([
    ['en', 'jui', 'an unfinished word'],
    ['en', 'strawberry milk', 'two subjects'],
    ['en', 'short', 'the singular of a plural noun'],
    ['en', 'chips', 'a word with two regional meanings'],
    ['en', 'light off', 'a reversed subject'],
    ['en', 'cancer', 'the name of an abstract sign'],
    ['es', 'nuevo', 'part of a phrase'],
    ['es', 'yo te quiero', 'a pronoun spelled like a noun'],
    ['fr', 'rose', 'a homonym'],
  ])('in %s, "%s" preselects nothing: %s', async (language, text) => {
    expect((await search(language, text)).confidentSymbolId).toBeNull();
  });
});

describe('negation', () => {
  test.each<[Language, string]>([
    ['en', 'Not hungry'],
    ['en', 'I’m not hungry'],
    ['en', "I don't want food"],
    ['en', 'dont eat'],
    ['en', 'no more food'],
    ['fr', 'pas faim'],
    ['fr', "je n'ai plus faim"],
    ['es', 'no tengo hambre'],
    ['es', 'sin comida'],
  ])('in %s, "%s" gets only signs of refusal', async (language, text) => {
    expect(await search(language, text)).toEqual({
      symbolIds: [GESTURING_NO, '274C', THUMBS_DOWN],
      confidentSymbolId: null,
    });
  });

  test.each<[Language, string, string]>([
    ['en', 'no more', FINISH_FLAG],
    ['en', "I don't like it", THUMBS_DOWN],
    ['fr', 'je ne veux pas', GESTURING_NO],
    ['es', 'no quiero', GESTURING_NO],
  ])('in %s, "%s" has its own picture', async (language, text, expectedId) => {
    expect((await search(language, text)).confidentSymbolId).toBe(expectedId);
  });

  test('"T-shirt" is not read as a contraction of "not"', async () => {
    expect((await search('en', 'green T-shirt')).symbolIds).toContain('1F455');
  });
});

describe('suggestions', () => {
  test.each<[Language, string, string]>([
    ['en', 'banan', '1F34C'],
    ['en', 'hugging', '1FAC2'],
    ['en', 'feed the ducks', '1F986'],
    ['fr', 'je dessine', '1F58D'],
    ['es', 'hermanita', '1F467'],
  ])('in %s, "%s" has %s among the first three', async (language, text, id) => {
    expect((await search(language, text)).symbolIds.slice(0, 3)).toContain(id);
  });

  test.each([
    ['finger', '1F595'],
    ['water', '1F52B'],
    ['drink', '1F37A'],
    ['face', '1F480'],
    ['angry', '1F92C'],
    ['cooking', '1F52A'],
    ['po', '1F4A9'],
  ])('"%s" does not find the restricted symbol %s', async (text, id) => {
    expect((await search('en', text)).symbolIds).not.toContain(id);
  });

  test('a restricted symbol is found by its full name', async () => {
    expect((await search('en', 'beer mug')).symbolIds[0]).toBe('1F37A');
  });

  test.each(['', '   ', '?!', 'zzqx', '__proto__'])(
    '"%s" finds nothing',
    async text => {
      expect((await search('en', text)).symbolIds).toEqual([]);
    },
  );
});

test.each(LANGUAGES)(
  'any text in %s gives distinct symbols that have a label',
  async language => {
    const catalog = await loadSymbolCatalog(language);
    fc.assert(
      fc.property(
        fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.lorem()),
        text => {
          const { symbolIds } = catalog.search(text);
          expect(new Set(symbolIds).size).toBe(symbolIds.length);
          expect(symbolIds.filter(id => !catalog.getSymbol(id).label)).toEqual(
            [],
          );
        },
      ),
    );
  },
);
