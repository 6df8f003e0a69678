import {
  type Board,
  type BoardDraft,
  MAX_BOARD_NAME_LENGTH,
} from '../domain/board';
import { collapseWhitespace, truncateText } from '../domain/text';
import type { Services } from '../services/services';
import { selectBoard } from './selectors';
import { boardPositioned, itemsSaved } from './setupSlice';
import type { AppThunk } from './store';

/** Returns the record of `draft`, with the identity of `savedBoard` if given. */
export function buildBoard(
  { cryptography }: Services,
  draft: BoardDraft,
  savedBoard?: Board,
): Board {
  const timestamp = new Date().toISOString();
  return {
    id: savedBoard?.id ?? cryptography.createId(),
    name: truncateText(collapseWhitespace(draft.name), MAX_BOARD_NAME_LENGTH),
    layout: draft.layout,
    mode: draft.mode,
    slotButtonIds: draft.slotButtonIds,
    sortIndex: savedBoard?.sortIndex ?? 0,
    createdAt: savedBoard?.createdAt ?? timestamp,
    updatedAt: timestamp,
  };
}

/** Updates the board `boardId`, or appends a new one. Returns its id. */
export function saveBoard(
  draft: BoardDraft,
  boardId?: string,
): AppThunk<string> {
  return (dispatch, getState, services) => {
    const board = buildBoard(services, draft, selectBoard(getState(), boardId));
    dispatch(itemsSaved({ boards: [board] }));
    return board.id;
  };
}

/** Inserts a copy after `board`. The copy shares its buttons. */
export function duplicateBoard(board: Board, name: string): AppThunk {
  return (dispatch, _getState, services) => {
    dispatch(
      boardPositioned({
        board: buildBoard(services, { ...board, name }),
        index: board.sortIndex + 1,
      }),
    );
  };
}
