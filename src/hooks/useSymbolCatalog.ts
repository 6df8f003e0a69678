import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveInterfaceLanguage } from '../domain/language';
import type { SymbolCatalog } from '../domain/symbols/catalog';
import { loadSymbolCatalog } from '../services/symbolCatalog';

/** Loads the catalogue in the interface language. `catalog` is null until then. */
export function useSymbolCatalog() {
  const { i18n } = useTranslation();
  const language = resolveInterfaceLanguage('system', [i18n.language]);
  const [catalog, setCatalog] = useState<SymbolCatalog | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    loadSymbolCatalog(language).then(setCatalog, () => setHasFailed(true));
  }, [language]);

  return { catalog, hasFailed, language };
}
