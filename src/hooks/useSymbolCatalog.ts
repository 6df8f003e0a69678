import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveInterfaceLanguage } from '../domain/language';
import type { SymbolCatalog } from '../domain/symbols/catalog';
import { loadSymbolCatalog } from '../services/symbolCatalog';
import { useAppSelector } from '../store/hooks';

/** Loads the catalogue in the interface language and the chosen skin tone. `catalog` is null until then. */
export function useSymbolCatalog() {
  const { i18n } = useTranslation();
  const language = resolveInterfaceLanguage('system', [i18n.language]);
  const skinTone = useAppSelector(state => state.settings.skinTone);
  const [catalog, setCatalog] = useState<SymbolCatalog | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    loadSymbolCatalog(language, skinTone).then(setCatalog, () =>
      setHasFailed(true),
    );
  }, [language, skinTone]);

  return { catalog, hasFailed, language };
}
