import { parse } from 'react-native-svg';
import { SKIN_COLORS } from '../../src/domain/symbols/skinTone';
import { SYMBOL_CATEGORIES } from '../../src/domain/symbols/symbol';
import symbolImages from '../../src/generated/symbolImages.json';
import { loadSymbolCatalog } from '../../src/services/symbolCatalog';

/** Elements and attributes that react-native-svg draws on both platforms. */
const SUPPORTED_NAMES = `
  svg g path circle ellipse rect xmlns viewBox d cx cy r rx ry x y width height
  transform opacity fill fill-rule fill-opacity stroke stroke-width
  stroke-linecap stroke-linejoin stroke-dasharray`.split(/\s+/);

async function listSymbols() {
  const catalog = await loadSymbolCatalog('en');
  return Object.keys(symbolImages.svgTemplates).map(id =>
    catalog.getSymbol(id),
  );
}

test('has about 2,000 symbols', async () => {
  expect((await listSymbols()).length).toBeGreaterThan(1900);
});

test('every category has symbols', () => {
  const emptyCategories = SYMBOL_CATEGORIES.filter(
    category => symbolImages.symbolIdsByCategory[category].length === 0,
  );

  expect(emptyCategories).toEqual([]);
});

test('react-native-svg parses every symbol as a 72 by 72 picture', async () => {
  const viewBoxes = (await listSymbols()).map(
    ({ svg }) => parse(svg)?.props.viewBox,
  );

  expect(new Set(viewBoxes)).toEqual(new Set(['0 0 72 72']));
});

test('symbols use only SVG features that phones draw', async () => {
  const names = (await listSymbols()).flatMap(
    ({ svg }) => svg.match(/(?<=<)\w+|[\w:-]+(?==")/g) ?? [],
  );

  expect(names.filter(name => !SUPPORTED_NAMES.includes(name))).toEqual([]);
});

test('no symbol keeps a colour placeholder', async () => {
  const symbols = await listSymbols();

  expect(symbols.filter(({ svg }) => svg.includes('{'))).toEqual([]);
});

test('a skin tone recolours a hand', async () => {
  const { svg } = (await loadSymbolCatalog('en')).getSymbol('1F44D', 'dark');

  expect(svg).toContain(SKIN_COLORS.dark.skin);
  expect(svg).not.toContain(SKIN_COLORS.default.skin);
});

test('a skin tone leaves a yellow object unchanged', async () => {
  const { getSymbol } = await loadSymbolCatalog('en');

  expect(getSymbol('1F34C', 'dark')).toEqual(getSymbol('1F34C'));
});
