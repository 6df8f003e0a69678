import type { Board } from './board';
import { normalizeSetup, type Setup } from './setup';

/** A board of an imported file, which may have become several boards. */
export interface BoardGroup {
  id: string;
  name: string;
  boardIds: string[];
}

export function listPlacedButtonIds(boards: readonly Board[]): Set<string> {
  return new Set(
    boards.flatMap(board => board.slotButtonIds).filter(id => id !== null),
  );
}

/** Returns `boards` with only their own buttons. Links to other boards are cleared. */
export function extractBoards(setup: Setup, boards: Board[]): Setup {
  const buttonIds = listPlacedButtonIds(boards);
  return normalizeSetup({
    buttons: setup.buttons.filter(button => buttonIds.has(button.id)),
    boards,
  });
}

/**
 * Returns the boards of the groups `groupIds`, their buttons, and the buttons
 * that are on no board. Links to the other boards are cleared.
 */
export function extractGroups(
  { setup, groups }: { setup: Setup; groups: readonly BoardGroup[] },
  groupIds: readonly string[],
): Setup {
  const selectedGroupIds = new Set(groupIds);
  const boardIds = new Set(
    groups
      .filter(group => selectedGroupIds.has(group.id))
      .flatMap(group => group.boardIds),
  );
  const boards = setup.boards.filter(board => boardIds.has(board.id));
  const placedIds = listPlacedButtonIds(setup.boards);
  const selectedIds = listPlacedButtonIds(boards);
  return normalizeSetup({
    buttons: setup.buttons.filter(
      ({ id }) => selectedIds.has(id) || !placedIds.has(id),
    ),
    boards,
  });
}
