/** The width and height of every symbol's SVG viewBox. */
export const SYMBOL_SIZE = 72;

export const SYMBOL_CATEGORIES = [
  'everyday',
  'feelings',
  'people',
  'food',
  'activities',
  'nature',
  'places',
  'objects',
  'signs',
  'flags',
] as const;

export type SymbolCategory = (typeof SYMBOL_CATEGORIES)[number];

export interface PictureSymbol {
  /** An OpenMoji hexcode, or the name of a file in drawings/. */
  id: string;
  label: string;
  svg: string;
}
