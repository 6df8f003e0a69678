import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Board } from '../../domain/board';
import { useColumnWidth } from '../../hooks/useContentWidth';
import { useIsWide } from '../../hooks/useIsWide';
import { spacing } from '../../styles/tokens';
import { BoardCard } from './BoardCard';
import { useBoardActions } from './useBoardActions';
import { useBoardDrag } from './useBoardDrag';

const CELL_PADDING = spacing.md / 2;
const LIST_PADDING = spacing.lg - CELL_PADDING;
/** Anchoring the scroll position to a card would fight a reorder. */
const NO_ANCHORING = { disabled: true };

interface BoardListProps {
  boards: Board[];
  header: ReactElement;
}

export function BoardList({ boards, header }: BoardListProps) {
  const listRef = useRef<FlashListRef<Board>>(null);
  const columnCount = useIsWide() ? 2 : 1;
  const cardWidth = useColumnWidth();
  const actions = useBoardActions();
  const { orderedBoards, draggedBoard, overlayStyle, dragHandlers } =
    useBoardDrag(boards, listRef, actions.moveBoard);

  const renderCard = (board: Board) => (
    <BoardCard
      board={board}
      width={cardWidth}
      actions={actions}
      dragHandlers={dragHandlers}
    />
  );

  return (
    <View style={styles.container}>
      <FlashList
        // A card would otherwise keep the height of its former row after a rotation.
        key={columnCount}
        ref={listRef}
        data={orderedBoards}
        numColumns={columnCount}
        keyExtractor={board => board.id}
        maintainVisibleContentPosition={NO_ANCHORING}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item: board }) => (
          <View
            // Unflattening the view when it is dimmed would cancel the drag.
            collapsable={false}
            style={[styles.cell, board.id === draggedBoard?.id && styles.gap]}
          >
            {renderCard(board)}
          </View>
        )}
      />
      {draggedBoard && (
        <Animated.View aria-hidden style={[styles.overlay, overlayStyle]}>
          {renderCard(draggedBoard)}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: LIST_PADDING, paddingBottom: spacing.sm },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { flex: 1, padding: CELL_PADDING },
  gap: { opacity: 0.25 },
  overlay: {
    position: 'absolute',
    top: CELL_PADDING,
    left: spacing.lg,
    pointerEvents: 'none',
  },
});
