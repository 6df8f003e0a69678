import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Button } from '../../domain/button';
import type { ButtonSearch } from '../../hooks/useButtonSearch';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useIsShort } from '../../hooks/useIsShort';
import { useIsWide } from '../../hooks/useIsWide';
import { spacing } from '../../styles/tokens';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import { ButtonTile } from './ButtonTile';

const GAP = 10;
const TILE_WIDTHS = { phone: 112, tablet: 150 };
/** New results start from the top instead of following a tile. */
const NO_ANCHORING = { disabled: true };

interface ButtonGridProps {
  search: ButtonSearch;
  onSelect(button: Button): void;
}

/** The searchable grid of all buttons. */
export function ButtonGrid({ search, onSelect }: ButtonGridProps) {
  const { t } = useTranslation();
  const { query, setQuery, results, totalCount } = search;
  const isWide = useIsWide();
  const isShort = useIsShort();
  const tileWidth = TILE_WIDTHS[isWide && !isShort ? 'tablet' : 'phone'];
  const gridWidth = useContentWidth() + GAP;
  const columnCount = Math.max(3, Math.round(gridWidth / (tileWidth + GAP)));
  const tileSide = gridWidth / columnCount - GAP;

  const emptyState =
    totalCount === 0 ? (
      <EmptyState
        icon="gesture-tap-button"
        title={t('buttons.empty.title')}
        message={t('buttons.empty.message')}
      />
    ) : (
      <EmptyState
        icon="magnify"
        title={t('buttons.noResults.title')}
        message={t('buttons.noResults.message', { query: query.trim() })}
      />
    );

  return (
    <>
      {totalCount > 0 && (
        <View style={styles.search}>
          <SearchField
            label={t('buttons.search', { count: totalCount })}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <FlashList
        data={results}
        numColumns={columnCount}
        keyExtractor={button => button.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={NO_ANCHORING}
        contentContainerStyle={styles.content}
        ListEmptyComponent={emptyState}
        renderItem={({ item: button }) => (
          <View style={styles.cell}>
            <ButtonTile button={button} side={tileSide} onSelect={onSelect} />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: {
    paddingHorizontal: spacing.lg - GAP / 2,
    paddingBottom: spacing.sm,
  },
  cell: { padding: GAP / 2 },
});
