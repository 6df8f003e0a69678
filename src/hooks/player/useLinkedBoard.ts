import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { type Board, hasFilledSlot } from '../../domain/board';
import { useAppSelector } from '../../store/hooks';
import { selectBoard } from '../../store/selectors';
import { useSlotContents } from '../useSlotContents';

const MISSING_BOARD: Pick<Board, 'name' | 'layout' | 'mode' | 'slotButtonIds'> =
  { name: '', layout: 2, mode: 'free', slotButtonIds: [null, null] };

/** Returns the board on show, first the start board. A link to a board without buttons is dropped. */
export function useLinkedBoard(startBoardId: string) {
  const [openedBoardId, openBoard] = useState(startBoardId);
  const board = useAppSelector(
    state =>
      selectBoard(state, openedBoardId) ?? selectBoard(state, startBoardId),
  );
  const { name, layout, mode, slotButtonIds } = board ?? MISSING_BOARD;
  const storedContents = useSlotContents(slotButtonIds);
  const nextBoardIds = useAppSelector(
    state =>
      storedContents.map(content => {
        const nextBoard = content?.nextBoardId
          ? selectBoard(state, content.nextBoardId)
          : undefined;
        return nextBoard && hasFilledSlot(nextBoard) ? nextBoard.id : null;
      }),
    shallowEqual,
  );
  const contents = useMemo(
    () =>
      storedContents.map(
        (content, slotIndex) =>
          content && { ...content, nextBoardId: nextBoardIds[slotIndex] },
      ),
    [storedContents, nextBoardIds],
  );
  return {
    board: { id: board?.id ?? startBoardId, name, layout, mode },
    contents,
    openBoard,
  };
}
