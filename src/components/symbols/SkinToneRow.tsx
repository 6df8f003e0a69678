import { useTranslation } from 'react-i18next';
import { SKIN_TONES, type SkinTone } from '../../domain/settings';
import type { SymbolCatalog } from '../../domain/symbols/catalog';
import { OptionRow } from './OptionRow';
import { OptionTile } from './OptionTile';
import { SymbolImage } from './SymbolImage';

const RAISED_HAND_ID = '270B';

interface SkinToneRowProps {
  catalog: SymbolCatalog;
  selectedTone: SkinTone;
  onSelect(skinTone: SkinTone): void;
}

export function SkinToneRow({
  catalog,
  selectedTone,
  onSelect,
}: SkinToneRowProps) {
  const { t } = useTranslation();
  return (
    <OptionRow role="radiogroup" label={t('symbols.picker.skinTone')}>
      {SKIN_TONES.map(skinTone => (
        <OptionTile
          key={skinTone}
          label={t(`symbols.skinTones.${skinTone}`)}
          isSelected={skinTone === selectedTone}
          onPress={() => onSelect(skinTone)}
        >
          <SymbolImage
            svg={catalog.getSymbol(RAISED_HAND_ID, skinTone).svg}
            size={32}
          />
        </OptionTile>
      ))}
    </OptionRow>
  );
}
