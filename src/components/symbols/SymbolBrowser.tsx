import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SymbolCatalog } from '../../domain/symbols/catalog';
import type { SymbolCategory } from '../../domain/symbols/symbol';
import { useSettings } from '../../hooks/useSettings';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { EmptyState } from '../EmptyState';
import { Control } from '../Control';
import { CategoryRow } from './CategoryRow';
import { SkinToneRow } from './SkinToneRow';
import { SymbolImage } from './SymbolImage';

interface SymbolBrowserProps {
  catalog: SymbolCatalog;
  /** When empty, the selected category is listed. */
  query: string;
  onSelect(svg: string): void;
}

/** The dialog's width for each column, margins included. */
const COLUMN_WIDTH = 90;
const SYMBOL_IMAGE_SIZE = 60;

export function SymbolBrowser({
  catalog,
  query,
  onSelect,
}: SymbolBrowserProps) {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const { width } = useWindowDimensions();
  const [category, setCategory] = useState<SymbolCategory>('everyday');
  const symbolIds = useMemo(
    () =>
      query === ''
        ? catalog.symbolIdsByCategory[category]
        : catalog.search(query).symbolIds,
    [catalog, category, query],
  );

  function renderSymbol({ item }: { item: string }) {
    const { label, svg } = catalog.getSymbol(item);
    return (
      <Control label={label} onPress={() => onSelect(svg)} style={styles.tile}>
        <SymbolImage svg={svg} size={SYMBOL_IMAGE_SIZE} />
      </Control>
    );
  }

  return (
    <>
      {query === '' && (
        <CategoryRow selectedCategory={category} onSelect={setCategory} />
      )}
      <View style={styles.list}>
        <FlashList
          // A new list starts at its top.
          key={`${category} ${query}`}
          data={symbolIds}
          renderItem={renderSymbol}
          numColumns={Math.floor(
            Math.min(width, sizes.maxDialogWidth) / COLUMN_WIDTH,
          )}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListHeaderComponent={
            symbolIds.some(catalog.hasSkinTones) ? (
              <View style={styles.header}>
                <SkinToneRow
                  catalog={catalog}
                  selectedTone={settings.skinTone}
                  onSelect={skinTone => changeSettings({ skinTone })}
                />
              </View>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="image-search-outline"
              title={t('symbols.picker.noResults')}
              message={t('symbols.picker.noResultsHint')}
            />
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingBottom: spacing.sm },
  tile: {
    alignItems: 'center',
    margin: 3,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.neutralFill,
  },
});
