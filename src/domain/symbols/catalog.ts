import type { Language, SkinTone } from '../settings';
import { searchSymbols } from './search';
import { openSearchIndex, type SearchIndexData } from './searchIndex';
import { applySkinTone, SKIN_PLACEHOLDERS } from './skinTone';
import type { PictureSymbol, SymbolCategory } from './symbol';

/** The language-independent part of the catalogue. */
export interface SymbolImageData {
  /** By symbol id, with the placeholders of skinTone.ts. */
  svgTemplates: Record<string, string>;
  symbolIdsByCategory: Record<SymbolCategory, string[]>;
}

export interface SymbolTextData {
  /** By symbol id. */
  labels: Record<string, string>;
  index: SearchIndexData;
}

export function createSymbolCatalog(
  { svgTemplates, symbolIdsByCategory }: SymbolImageData,
  { labels, index }: SymbolTextData,
  language: Language,
  preferredSkinTone: SkinTone,
) {
  const searchIndex = openSearchIndex(index, language);
  const search = (text: string) => searchSymbols(searchIndex, text);

  function getSymbol(id: string, skinTone = preferredSkinTone): PictureSymbol {
    return {
      id,
      label: labels[id],
      svg: applySkinTone(svgTemplates[id], skinTone),
    };
  }

  return {
    symbolIdsByCategory,
    search,
    getSymbol,
    suggestSymbols: (text: string, maxCount: number) =>
      search(text)
        .symbolIds.slice(0, maxCount)
        .map(id => getSymbol(id)),
    hasSkinTones: (id: string) =>
      svgTemplates[id].includes(SKIN_PLACEHOLDERS.skin),
  };
}

export type SymbolCatalog = ReturnType<typeof createSymbolCatalog>;
