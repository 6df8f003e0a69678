import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { type Board, hasFilledSlot } from '../domain/board';
import {
  type Button,
  createIndexEntry,
  sortIndexEntries,
} from '../domain/button';
import type { RootState } from './rootReducer';

export const selectSettings = (state: RootState) => state.settings;
export const selectButtons = (state: RootState) => state.setup.buttons;
export const selectBoards = (state: RootState) => state.setup.boards;

const selectButtonsById = createSelector(
  selectButtons,
  buttons => new Map(buttons.map(button => [button.id, button])),
);

const getIndexEntry = weakMapMemoize(createIndexEntry);

/** The buttons in alphabetical order. Only changed buttons are normalized again. */
export const selectButtonIndex = createSelector(selectButtons, buttons =>
  sortIndexEntries(buttons.map(button => getIndexEntry(button))),
);

export function selectBoard(
  state: RootState,
  boardId: string | null | undefined,
): Board | undefined {
  return selectBoards(state).find(board => board.id === boardId);
}

export function selectButton(
  state: RootState,
  buttonId: string | null | undefined,
): Button | undefined {
  return buttonId == null ? undefined : selectButtonsById(state).get(buttonId);
}

/** Returns a new array on each call; compare results with `shallowEqual`. */
export function selectSlotButtons(
  state: RootState,
  slotButtonIds: Board['slotButtonIds'],
): (Button | null)[] {
  return slotButtonIds.map(buttonId => selectButton(state, buttonId) ?? null);
}

/** The board to show while locked: the start board, else the first. Boards without buttons are skipped. */
export function selectLockedBoard(state: RootState): Board | undefined {
  const startBoard = selectBoard(state, state.settings.startBoardId);
  return startBoard && hasFilledSlot(startBoard)
    ? startBoard
    : selectBoards(state).find(hasFilledSlot);
}
