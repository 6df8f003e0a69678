import { readFileSync } from 'node:fs';
import type { SymbolCategory } from '../../src/domain/symbols/symbol';

/** The fields of openmoji/data/openmoji.json that the build reads. */
export interface OpenMoji {
  emoji: string;
  hexcode: string;
  group: string;
  subgroups: string;
  skintone: number | string;
  skintone_base_hexcode: string;
}

export function readPackageFile(specifier: string): string {
  return readFileSync(require.resolve(specifier), 'utf8');
}

export const OPENMOJIS: OpenMoji[] = JSON.parse(
  readPackageFile('openmoji/data/openmoji.json'),
);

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

/** True for a symbol outside Unicode's emoji set. Emojibase has no text for it. */
export function isExtra({ group }: OpenMoji): boolean {
  return group.startsWith('extras');
}

export function getCategory(openMoji: OpenMoji): SymbolCategory | undefined {
  return CATEGORIES[isExtra(openMoji) ? openMoji.subgroups : openMoji.group];
}

/** The sources disagree on where U+FE0F belongs, so identity ignores it. */
export function getEmojiKey(emoji: string): string {
  return emoji.replaceAll('\uFE0F', '');
}

/** Rude, frightening, adult and prohibiting pictures. Only their full name finds them. */
const RESTRICTED_EMOJIS = new Set(
  `🖕 🤬 😈 👿 💀 ☠ 👹 👺 🤡 🧟 🧟‍♂ 🧟‍♀ 🧛 🧛‍♂ 🧛‍♀ 🧌 😵 🥴 🫦 💋 💩 👙 🏩 🔞 🎰
   🔪 🗡 ⚔ 🔫 💣 🧨 🪓 ⚰ ⚱ 🪦 🩸 🫀 💉 🚬 ☢ ☣ 🏴‍☠ 🪤
   🍺 🍻 🍷 🍸 🍹 🍾 🥂 🥃 🍶 🚳 🚭 🚯 🚱 🚷 📵`
    .split(/\s+/)
    .map(getEmojiKey),
);

export function isRestricted({ emoji }: OpenMoji): boolean {
  return RESTRICTED_EMOJIS.has(getEmojiKey(emoji));
}
