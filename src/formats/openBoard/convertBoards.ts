import type { Board } from '../../domain/board';
import type { BoardGroup } from '../../domain/boardSelection';
import type { Button } from '../../domain/button';
import { type ImportedSetup, NO_OMISSIONS } from '../importedSetup';
import { ImportError } from '../importError';
import type { ImportContext } from '../io';
import { convertButton } from './convertButton';
import { createLinkResolver, planBoards } from './planBoards';
import type { SourceBoard, SourceButton } from './sourceBoard';

function holdsUnplacedButtons(board: SourceBoard): boolean {
  return board.fields.ext_sayso_unplaced_buttons === true;
}

/** Restores the order of boards that Sayso exported. Other boards follow in their own order. */
function sortBoards(boards: readonly SourceBoard[]): SourceBoard[] {
  const getSortIndex = ({ fields }: SourceBoard) =>
    fields.ext_sayso?.sortIndex ?? Number.MAX_SAFE_INTEGER;
  return [...boards].sort((a, b) => getSortIndex(a) - getSortIndex(b));
}

/** `absentBoardCount` is the number of boards that the manifest lists and the archive lacks. */
export function convertBoards(
  sourceBoards: readonly SourceBoard[],
  absentBoardCount: number,
  context: ImportContext,
): ImportedSetup {
  const omissions = { ...NO_OMISSIONS, skippedBoards: absentBoardCount };
  const shownBoards = sortBoards(
    sourceBoards.filter(board => !holdsUnplacedButtons(board)),
  );
  const findLinkedBoard = createLinkResolver(shownBoards);
  const plansByBoard = planBoards(
    shownBoards,
    findLinkedBoard,
    omissions,
    context.createId,
  );
  const buttonsById = new Map<string, Button>();
  const idsBySource = new Map<SourceButton, string>();

  /** The copies of a shared Sayso button become one button again, unless another app has changed one. */
  function addButton(source: SourceButton, board: SourceBoard): string {
    const linkedBoard = findLinkedBoard(source, board);
    const plan = linkedBoard && plansByBoard.get(linkedBoard);
    const target = plan && { boardId: plan.pages[0].boardId, name: plan.name };
    const { button, omissionKinds } = convertButton(source, target, context);
    const earlierCopy = buttonsById.get(button.id);
    if (earlierCopy && JSON.stringify(earlierCopy) === JSON.stringify(button)) {
      return button.id;
    }
    const id = earlierCopy ? context.createId() : button.id;
    buttonsById.set(id, { ...button, id });
    idsBySource.set(source, id);
    omissionKinds.forEach(kind => (omissions[kind] += 1));
    return id;
  }

  const boards: Board[] = [];
  const groups: BoardGroup[] = [];
  for (const [board, { name, pages }] of plansByBoard) {
    const extension = board.fields.ext_sayso;
    for (const page of pages) {
      boards.push({
        id: page.boardId,
        name: page.name,
        layout: page.slots.length === 2 ? 2 : 4,
        mode: extension?.mode ?? 'free',
        slotButtonIds: page.slots.map(
          source =>
            source && (idsBySource.get(source) ?? addButton(source, board)),
        ),
        sortIndex: boards.length,
        createdAt: extension?.createdAt ?? context.timestamp,
        updatedAt: extension?.updatedAt ?? context.timestamp,
      });
    }
    const boardIds = pages.map(page => page.boardId);
    groups.push({ id: boardIds[0], name, boardIds });
  }

  const unplacedBoards = sourceBoards.filter(holdsUnplacedButtons);
  unplacedBoards.forEach(board =>
    board.buttons.forEach(source => addButton(source, board)),
  );
  if (boards.length === 0 && unplacedBoards.length === 0) {
    throw new ImportError('noButtons');
  }
  const setup = { buttons: [...buttonsById.values()], boards };
  return { format: 'openBoard', setup, settings: null, groups, omissions };
}
