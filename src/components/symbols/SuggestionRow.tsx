import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageFile } from '../../domain/buttonDraft';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useSymbolCatalog } from '../../hooks/useSymbolCatalog';
import { writeSymbolFile } from '../../services/symbolFile';
import { OptionRow } from './OptionRow';
import { OptionTile } from './OptionTile';
import { SymbolImage } from './SymbolImage';

interface SuggestionRowProps {
  query: string;
  onSelect(image: ImageFile): void;
}

const MAX_SUGGESTION_COUNT = 6;
const SYMBOL_IMAGE_SIZE = 50;

export function SuggestionRow({ query, onSelect }: SuggestionRowProps) {
  const { t } = useTranslation();
  const services = useServices();
  const save = useSave();
  const { catalog } = useSymbolCatalog();
  const symbols = useMemo(
    () => catalog?.suggestSymbols(query, MAX_SUGGESTION_COUNT) ?? [],
    [catalog, query],
  );

  async function selectSymbol(svg: string): Promise<void> {
    const image = await save(() => writeSymbolFile(services, svg));
    if (image) {
      onSelect(image);
    }
  }

  return symbols.length === 0 ? null : (
    <OptionRow role="group" label={t('symbols.suggestions')}>
      {symbols.map(({ id, label, svg }) => (
        <OptionTile
          key={id}
          label={t('symbols.symbolLabel', { label })}
          onPress={() => selectSymbol(svg)}
        >
          <SymbolImage svg={svg} size={SYMBOL_IMAGE_SIZE} />
        </OptionTile>
      ))}
    </OptionRow>
  );
}
