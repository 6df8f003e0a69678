import type { Language } from '../domain/settings';
import {
  createSymbolCatalog,
  type SymbolCatalog,
} from '../domain/symbols/catalog';

const TEXT_IMPORTERS = {
  en: () => import('../generated/symbolTexts.en.json'),
  fr: () => import('../generated/symbolTexts.fr.json'),
  es: () => import('../generated/symbolTexts.es.json'),
};

/** The only importer of the catalogue's data, so that nothing else loads it. */
export async function loadSymbolCatalog(
  language: Language,
): Promise<SymbolCatalog> {
  const [images, texts] = await Promise.all([
    import('../generated/symbolImages.json'),
    TEXT_IMPORTERS[language](),
  ]);
  return createSymbolCatalog(images.default, texts.default, language);
}
