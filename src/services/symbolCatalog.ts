import { lruMemoize } from '@reduxjs/toolkit';
import type { Language, SkinTone } from '../domain/settings';
import {
  createSymbolCatalog,
  type SymbolCatalog,
} from '../domain/symbols/catalog';

const TEXT_IMPORTERS = {
  en: () => import('../generated/symbolTexts.en.json'),
  fr: () => import('../generated/symbolTexts.fr.json'),
  es: () => import('../generated/symbolTexts.es.json'),
};

/** Several components of one screen load the catalogue, and share its search index. */
const getSymbolCatalog = lruMemoize(createSymbolCatalog);

/** The only importer of the catalogue's data, so that nothing else loads it. */
export async function loadSymbolCatalog(
  language: Language,
  skinTone: SkinTone = 'default',
): Promise<SymbolCatalog> {
  const [images, texts] = await Promise.all([
    import('../generated/symbolImages.json'),
    TEXT_IMPORTERS[language](),
  ]);
  return getSymbolCatalog(images.default, texts.default, language, skinTone);
}
