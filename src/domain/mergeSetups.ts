import { normalizeSetup, type Setup } from './setup';

interface Item {
  id: string;
}

/** Returns a function that gives each id of `addedItems` that `existingItems` also has a new, stable value. */
function createIdMapping(
  existingItems: readonly Item[],
  addedItems: readonly Item[],
  createId: () => string,
): (id: string) => string {
  const existingIds = new Set(existingItems.map(item => item.id));
  const newIds = new Map(
    addedItems
      .filter(item => existingIds.has(item.id))
      .map(item => [item.id, createId()]),
  );
  return id => newIds.get(id) ?? id;
}

/** Appends `added`. An item whose id exists gets a new one, and the references to it follow. */
export function mergeSetups(
  existing: Setup,
  added: Setup,
  createId: () => string,
): Setup {
  const mapButtonId = createIdMapping(
    existing.buttons,
    added.buttons,
    createId,
  );
  const mapBoardId = createIdMapping(existing.boards, added.boards, createId);
  const buttons = added.buttons.map(button => ({
    ...button,
    id: mapButtonId(button.id),
    nextBoardId: button.nextBoardId && mapBoardId(button.nextBoardId),
  }));
  const boards = added.boards.map(board => ({
    ...board,
    id: mapBoardId(board.id),
    slotButtonIds: board.slotButtonIds.map(id => id && mapButtonId(id)),
  }));
  return normalizeSetup({
    buttons: [...existing.buttons, ...buttons],
    boards: [...existing.boards, ...boards],
  });
}
