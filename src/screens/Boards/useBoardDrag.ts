import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { Board } from '../../domain/board';
import { clamp } from '../../domain/clamp';
import { getAutoScrollStep, isOverDropTarget } from '../../domain/dragReorder';
import type { Point, Rect } from '../../domain/geometry';
import { insertBoardAt } from '../../domain/setup';

const FRAME_MS = 16;
const LIFTED_SCALE = 1.02;

export interface DragHandlers {
  start(board: Board, pointer: Point): void;
  move(pointer: Point): void;
  drop(): void;
}

interface Drag {
  board: Board;
  targetIndex: number;
  /** The card at the start of the drag, relative to the list's viewport. */
  origin: Rect;
  startPointer: Point;
  delta: Point;
}

function getContentOffset(list: FlashListRef<Board>): number {
  return list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
}

function findTargetIndex(list: FlashListRef<Board>, drag: Drag): number {
  const { origin, delta } = drag;
  const viewportY = origin.y + origin.height / 2 + delta.y;
  const center = {
    x: origin.x + origin.width / 2 + delta.x,
    y:
      getContentOffset(list) +
      clamp(
        viewportY,
        origin.height / 2,
        list.getWindowSize().height - origin.height / 2,
      ),
  };
  const { startIndex, endIndex } = list.computeVisibleIndices();
  for (let index = startIndex; index <= endIndex; index++) {
    const card = list.getLayout(index);
    if (card && isOverDropTarget(card, center)) {
      return index;
    }
  }
  return drag.targetIndex;
}

/**
 * Reorders a virtualized list by dragging. The dragged board moves through the
 * list data, so its cell stays mounted, while an overlay follows the finger.
 */
export function useBoardDrag(
  boards: Board[],
  listRef: RefObject<FlashListRef<Board> | null>,
  onDrop: (board: Board, index: number) => void,
) {
  const dragRef = useRef<Drag | null>(null);
  const [draggedBoard, setDraggedBoard] = useState<Board | null>(null);
  const [targetIndex, setTargetIndex] = useState(0);
  const overlayPosition = useSharedValue<Point>({ x: 0, y: 0 });

  useEffect(() => {
    if (!draggedBoard) {
      return undefined;
    }
    const timer = setInterval(() => {
      const [list, drag] = [listRef.current, dragRef.current];
      if (!list || !drag) {
        return;
      }
      const { height } = list.getWindowSize();
      const step = getAutoScrollStep(drag.origin, drag.delta.y, height);
      if (step !== 0) {
        const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + step);
        list.scrollToOffset({ offset, animated: false });
      }
      drag.targetIndex = findTargetIndex(list, drag);
      setTargetIndex(drag.targetIndex);
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [draggedBoard, listRef]);

  const dragHandlers: DragHandlers = {
    start(board, startPointer) {
      const list = listRef.current;
      const card = list?.getLayout(board.sortIndex);
      if (!list || !card) {
        return;
      }
      const origin = { ...card, y: card.y - getContentOffset(list) };
      dragRef.current = {
        board,
        origin,
        startPointer,
        targetIndex: board.sortIndex,
        delta: { x: 0, y: 0 },
      };
      overlayPosition.set({ x: origin.x, y: origin.y });
      setTargetIndex(board.sortIndex);
      setDraggedBoard(board);
    },
    move(pointer) {
      const drag = dragRef.current;
      if (drag) {
        const { origin, startPointer } = drag;
        const x = pointer.x - startPointer.x;
        const y = pointer.y - startPointer.y;
        drag.delta = { x, y };
        overlayPosition.set({ x: origin.x + x, y: origin.y + y });
      }
    },
    drop() {
      const drag = dragRef.current;
      dragRef.current = null;
      setDraggedBoard(null);
      if (drag) {
        onDrop(drag.board, drag.targetIndex);
      }
    },
  };

  const overlayStyle = useAnimatedStyle(() => {
    const { x, y } = overlayPosition.get();
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scale: LIFTED_SCALE },
      ],
    };
  });

  const orderedBoards = useMemo(
    () =>
      draggedBoard ? insertBoardAt(boards, draggedBoard, targetIndex) : boards,
    [boards, draggedBoard, targetIndex],
  );

  return { orderedBoards, draggedBoard, overlayStyle, dragHandlers };
}
