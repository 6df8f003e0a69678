import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from '../../components/Icon';
import type { Board } from '../../domain/board';
import { colors, sizes } from '../../styles/tokens';
import type { DragHandlers } from './useBoardDrag';

interface DragHandleProps {
  board: Board;
  dragHandlers: DragHandlers;
}

/** Hidden from screen readers, which reorder through the card's actions and its menu. */
export function DragHandle({ board, dragHandlers }: DragHandleProps) {
  // Absolute coordinates, because the handle moves with its card during the drag.
  const pan = usePanGesture({
    runOnJS: true,
    // Activates before the list starts to scroll.
    minDistance: 2,
    onActivate: event =>
      dragHandlers.start(board, { x: event.absoluteX, y: event.absoluteY }),
    onUpdate: event =>
      dragHandlers.move({ x: event.absoluteX, y: event.absoluteY }),
    onDeactivate: () => dragHandlers.drop(),
  });

  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden testID={`drag-${board.name}`} style={styles.handle}>
        <Icon name="drag-vertical" color={colors.inputBorder} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
