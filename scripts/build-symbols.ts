import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../src/domain/settings';
import { applySkinTone } from '../src/domain/symbols/skinTone';
import { SYMBOL_CATEGORIES } from '../src/domain/symbols/symbol';
import { TEMPLATE_BUTTONS } from '../src/domain/symbols/templates';
import { SYMBOL_SOURCES } from './symbols/sources';
import { createSvgTemplate } from './symbols/svgTemplate';
import { buildSymbolTexts } from './symbols/symbolTexts';
import { readVocabulary } from './symbols/vocabulary';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/generated');
const CATALOG_TYPES = "import('../domain/symbols/catalog')";

/** Writes `<name>.json` and a declaration, which tsc reads instead of the data. */
function writeModule(name: string, type: string, data: unknown): void {
  const basePath = path.join(OUTPUT_DIRECTORY, name);
  writeFileSync(`${basePath}.json`, JSON.stringify(data));
  writeFileSync(
    `${basePath}.d.json.ts`,
    `declare const data: ${type};\nexport default data;\n`,
  );
}

const concepts = readVocabulary();
const vocabularyIds = new Set(concepts.flatMap(concept => concept.symbolIds));
const sources = SYMBOL_SOURCES.filter(
  ({ id, emojiKey }) => emojiKey !== null || vocabularyIds.has(id),
);
const svgTemplates = Object.fromEntries(
  sources.map(source => [source.id, createSvgTemplate(source)]),
);
const symbolIdsByCategory = Object.fromEntries(
  SYMBOL_CATEGORIES.map(category => [
    category,
    category === 'everyday'
      ? [...new Set(concepts.map(concept => concept.symbolIds[0]))]
      : sources
          .filter(source => source.category === category)
          .map(source => source.id),
  ]),
);
const templateSvgs = Object.fromEntries(
  Object.entries(TEMPLATE_BUTTONS).map(([buttonKey, { symbolId }]) => [
    buttonKey,
    applySkinTone(svgTemplates[symbolId], 'default'),
  ]),
);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeModule('symbolImages', `${CATALOG_TYPES}.SymbolImageData`, {
  svgTemplates,
  symbolIdsByCategory,
});
for (const language of LANGUAGES) {
  writeModule(
    `symbolTexts.${language}`,
    `${CATALOG_TYPES}.SymbolTextData`,
    buildSymbolTexts(sources, concepts, language),
  );
}
writeModule(
  'templateSvgs',
  "Record<import('../domain/symbols/templates').TemplateButtonKey, string>",
  templateSvgs,
);
console.log(`Built ${sources.length} symbols and ${concepts.length} concepts`);
