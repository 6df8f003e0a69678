import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Button } from '../../domain/button';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useIsShort } from '../../hooks/useIsShort';
import { useIsWide } from '../../hooks/useIsWide';
import { spacing } from '../../styles/tokens';
import { ButtonTile } from './ButtonTile';

const GAP = 10;
const MIN_COLUMN_COUNT = 3;
const TILE_WIDTHS = { phone: 112, tablet: 150 };

interface ButtonGridProps {
  buttons: Button[];
  onSelect(button: Button): void;
}

export const ButtonGrid = memo(function ButtonGridView({
  buttons,
  onSelect,
}: ButtonGridProps) {
  const isWide = useIsWide();
  const isShort = useIsShort();
  const tileWidth = TILE_WIDTHS[isWide && !isShort ? 'tablet' : 'phone'];
  const gridWidth = useContentWidth() + GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.round(gridWidth / (tileWidth + GAP)),
  );
  const tileSide = gridWidth / columnCount - GAP;

  return (
    <FlashList
      data={buttons}
      numColumns={columnCount}
      keyExtractor={button => button.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // New results must not scroll the list to follow a tile.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item: button }) => (
        <View style={styles.cell}>
          <ButtonTile button={button} side={tileSide} onSelect={onSelect} />
        </View>
      )}
    />
  );
});

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg - GAP / 2,
    paddingBottom: spacing.sm,
  },
  cell: { padding: GAP / 2 },
});
