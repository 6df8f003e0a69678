import type { Board } from './board';
import type { Setup } from './setup';

/** Returns the other boards that links lead to from `boardId`, directly or not, in display order. */
export function listLinkedBoards(setup: Setup, boardId: string): Board[] {
  const boardsById = new Map(setup.boards.map(board => [board.id, board]));
  const linksByButtonId = new Map<string | null, string | null>(
    setup.buttons.map(button => [button.id, button.nextBoardId]),
  );
  const reachedIds = new Set([boardId]);
  // Iterating a Set also visits the entries that are added meanwhile.
  for (const reachedId of reachedIds) {
    for (const buttonId of boardsById.get(reachedId)?.slotButtonIds ?? []) {
      reachedIds.add(linksByButtonId.get(buttonId) ?? boardId);
    }
  }
  return setup.boards.filter(({ id }) => id !== boardId && reachedIds.has(id));
}
