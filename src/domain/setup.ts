import type { Board } from './board';
import type { Button } from './button';

/** Every button and board. `boards` is in display order and each `sortIndex` equals its index. */
export interface Setup {
  buttons: Button[];
  boards: Board[];
}

export const EMPTY_SETUP: Setup = { buttons: [], boards: [] };

/** Like `items.map`, but returns `items` itself when no element changes, so it is not stored again. */
function mapChanged<Item>(
  items: Item[],
  transform: (item: Item, index: number) => Item,
): Item[] {
  const mappedItems = items.map(transform);
  return mappedItems.every((item, index) => item === items[index])
    ? items
    : mappedItems;
}

function upsertItems<Item extends { id: string }>(
  items: Item[],
  changedItems: Item[],
): Item[] {
  if (changedItems.length === 0) {
    return items;
  }
  const itemsById = new Map(items.map(item => [item.id, item]));
  changedItems.forEach(item => itemsById.set(item.id, item));
  return [...itemsById.values()];
}

/** Clears references to absent buttons and boards and renumbers `sortIndex`. */
export function normalizeSetup({ buttons, boards }: Setup): Setup {
  const buttonIds = new Set<string | null>(buttons.map(button => button.id));
  const boardIds = new Set(boards.map(board => board.id));
  return {
    buttons: mapChanged(buttons, button =>
      button.nextBoardId === null || boardIds.has(button.nextBoardId)
        ? button
        : { ...button, nextBoardId: null },
    ),
    boards: mapChanged(boards, (board, sortIndex) => {
      const slotButtonIds = mapChanged(board.slotButtonIds, buttonId =>
        buttonIds.has(buttonId) ? buttonId : null,
      );
      const isUnchanged =
        slotButtonIds === board.slotButtonIds && sortIndex === board.sortIndex;
      return isUnchanged ? board : { ...board, slotButtonIds, sortIndex };
    }),
  };
}

/** Replaces the items whose id exists and appends the others. */
export function upsertSetupItems(setup: Setup, items: Partial<Setup>): Setup {
  return normalizeSetup({
    buttons: upsertItems(setup.buttons, items.buttons ?? []),
    boards: upsertItems(setup.boards, items.boards ?? []),
  });
}

export function removeButton(setup: Setup, buttonId: string): Setup {
  return normalizeSetup({
    ...setup,
    buttons: setup.buttons.filter(button => button.id !== buttonId),
  });
}

export function removeBoard(setup: Setup, boardId: string): Setup {
  return normalizeSetup({
    ...setup,
    boards: setup.boards.filter(board => board.id !== boardId),
  });
}

/** Returns `boards` with `board` at `index`, moving it there if it is already present. */
export function insertBoardAt(
  boards: readonly Board[],
  board: Board,
  index: number,
): Board[] {
  const otherBoards = boards.filter(({ id }) => id !== board.id);
  return [...otherBoards.slice(0, index), board, ...otherBoards.slice(index)];
}

export function findBoardsUsingButton(
  boards: readonly Board[],
  buttonId: string,
): Board[] {
  return boards.filter(board => board.slotButtonIds.includes(buttonId));
}

export interface SetupCounts {
  boardCount: number;
  buttonCount: number;
}

export function countSetup({ boards, buttons }: Setup): SetupCounts {
  return { boardCount: boards.length, buttonCount: buttons.length };
}
