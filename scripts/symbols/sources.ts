import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { SymbolCategory } from '../../src/domain/symbols/symbol';

export interface SymbolSource {
  id: string;
  /** Null outside Unicode's emoji set, where Emojibase has no text. */
  emojiKey: string | null;
  category: SymbolCategory | undefined;
  /** The darkest variant if `hasSkinTones`. */
  svgPath: string;
  hasSkinTones: boolean;
  isRestricted: boolean;
}

/** The fields of openmoji/data/openmoji.json that the build reads. */
interface OpenMoji {
  emoji: string;
  hexcode: string;
  group: string;
  subgroups: string;
  skintone: number | string;
  skintone_base_hexcode: string;
}

export const SYMBOLS_DIRECTORY = path.join(
  __dirname,
  '../../src/domain/symbols',
);
const DARK_SKIN_TONE = 5;

/** By the group of a standard emoji, or by the subgroup of an OpenMoji extra. */
const CATEGORIES: Record<string, SymbolCategory | undefined> = {
  'smileys-emotion': 'feelings',
  'people-body': 'people',
  people: 'people',
  healthcare: 'people',
  'food-drink': 'food',
  activities: 'activities',
  gardening: 'activities',
  'animals-nature': 'nature',
  'travel-places': 'places',
  objects: 'objects',
  technology: 'objects',
  symbols: 'signs',
  emergency: 'signs',
  'ui-element': 'signs',
  flags: 'flags',
};

/** The sources disagree on where U+FE0F belongs, so identity ignores it. */
export function getEmojiKey(emoji: string): string {
  return emoji.replaceAll('\uFE0F', '');
}

/** Rude, frightening, adult and prohibiting pictures. Only a whole name or vocabulary term finds them. */
const RESTRICTED_EMOJIS = new Set(
  `🖕 🤬 😈 👿 💀 ☠ 👹 👺 🤡 🧟 🧟‍♂ 🧟‍♀ 🧛 🧛‍♂ 🧛‍♀ 🧌 😵 🥴 🫦 💋 💩 👙 🏩 🔞 🎰
   🔪 🗡 ⚔ 🔫 💣 🧨 🪓 ⚰ ⚱ 🪦 🩸 🫀 💉 🚬 ☢ ☣ 🏴‍☠ 🪤
   🍺 🍻 🍷 🍸 🍹 🍾 🥂 🥃 🍶 🚳 🚭 🚯 🚱 🚷 📵`
    .split(/\s+/)
    .map(getEmojiKey),
);

export function readPackageJson<Data>(specifier: string): Data {
  return JSON.parse(readFileSync(require.resolve(specifier), 'utf8'));
}

function listOpenMojiSources(): SymbolSource[] {
  const openMojis = readPackageJson<OpenMoji[]>('openmoji/data/openmoji.json');
  const darkVariantIds = new Map(
    openMojis
      .filter(({ skintone }) => skintone === DARK_SKIN_TONE)
      .map(variant => [variant.skintone_base_hexcode, variant.hexcode]),
  );
  return openMojis
    .filter(({ skintone, group }) => !skintone && group !== 'component')
    .map(({ hexcode, emoji, group, subgroups }) => {
      const isExtra = group.startsWith('extras');
      const fileName = `${darkVariantIds.get(hexcode) ?? hexcode}.svg`;
      return {
        id: hexcode,
        emojiKey: isExtra ? null : getEmojiKey(emoji),
        category: CATEGORIES[isExtra ? subgroups : group],
        svgPath: require.resolve(`openmoji/color/svg/${fileName}`),
        hasSkinTones: darkVariantIds.has(hexcode),
        isRestricted: RESTRICTED_EMOJIS.has(getEmojiKey(emoji)),
      };
    });
}

/** Sayso's own pictures of everyday things that OpenMoji lacks. */
function listDrawingSources(): SymbolSource[] {
  const directory = path.join(SYMBOLS_DIRECTORY, 'drawings');
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.svg'))
    .map(fileName => ({
      id: path.basename(fileName, '.svg'),
      emojiKey: null,
      category: undefined,
      svgPath: path.join(directory, fileName),
      hasSkinTones: false,
      isRestricted: false,
    }));
}

export const SYMBOL_SOURCES = [
  ...listOpenMojiSources(),
  ...listDrawingSources(),
];
