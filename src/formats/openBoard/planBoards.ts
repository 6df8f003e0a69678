import { MAX_BOARD_NAME_LENGTH } from '../../domain/board';
import { collapseWhitespace, isWithinLength } from '../../domain/text';
import type { Omissions } from '../importedSetup';
import { createFallbackName, shortenText } from '../importedText';
import { findByPath } from './archivePaths';
import { arrangeButtons, type Page } from './arrangeButtons';
import { hasOwnContent } from './convertButton';
import type { SourceBoard, SourceButton } from './sourceBoard';

export interface PlannedPage {
  boardId: string;
  name: string;
  slots: Page;
}

export interface BoardPlan {
  name: string;
  pages: PlannedPage[];
}

type FindLinkedBoard = (
  button: SourceButton,
  board: SourceBoard,
) => SourceBoard | undefined;

export function createLinkResolver(
  boards: readonly SourceBoard[],
): FindLinkedBoard {
  const boardsByPath = new Map(boards.map(board => [board.path, board]));
  const boardsById = new Map(
    [...boards].reverse().map(board => [board.fields.id, board]),
  );
  boardsById.delete(undefined);
  return ({ fields: { load_board: link } }, { path }) =>
    findByPath(boardsByPath, link?.path, path) ?? boardsById.get(link?.id);
}

function getFullName({ fields }: SourceBoard, pages: readonly Page[]): string {
  const { name = '', ext_sayso: extension } = fields;
  if (name.trim() === '') {
    return createFallbackName(
      pages[0].map(button => button?.fields.label ?? ''),
    );
  }
  return extension ? name : collapseWhitespace(name);
}

/** Decides the boards that each source board becomes, and adds what it leaves out to `omissions`. */
export function planBoards(
  boards: readonly SourceBoard[],
  findLinkedBoard: FindLinkedBoard,
  omissions: Omissions,
  createId: () => string,
): Map<SourceBoard, BoardPlan> {
  const usedIds = new Set<string>();

  function claimId(preferredId: string | undefined): string {
    const id =
      preferredId && !usedIds.has(preferredId) ? preferredId : createId();
    usedIds.add(id);
    return id;
  }

  function listKeptButtons(board: SourceBoard): Set<SourceButton> {
    const keptButtons = new Set<SourceButton>();
    for (const button of board.buttons) {
      if (
        !button.exclusion &&
        (hasOwnContent(button) || findLinkedBoard(button, board))
      ) {
        keptButtons.add(button);
      } else {
        omissions[button.exclusion ?? 'blankButtons'] += 1;
      }
    }
    return keptButtons;
  }

  function planBoard(board: SourceBoard, pages: readonly Page[]): BoardPlan {
    const name = getFullName(board, pages);
    const getSuffix = (pageNumber: number) =>
      pages.length > 1 ? ` (${pageNumber}/${pages.length})` : '';
    const maxLength = MAX_BOARD_NAME_LENGTH - getSuffix(pages.length).length;
    if (!isWithinLength(name, maxLength)) {
      omissions.shortenedTexts += 1;
    }
    const pageName = shortenText(name, maxLength);
    return {
      name: shortenText(name, MAX_BOARD_NAME_LENGTH),
      pages: pages.map((slots, index) => ({
        boardId: claimId(board.fields.ext_sayso?.id),
        name: `${pageName}${getSuffix(index + 1)}`,
        slots,
      })),
    };
  }

  const plansByBoard = new Map<SourceBoard, BoardPlan>();
  for (const board of boards) {
    const pages = arrangeButtons(board, listKeptButtons(board));
    if (pages.length > 0) {
      plansByBoard.set(board, planBoard(board, pages));
    } else {
      omissions.skippedBoards += 1;
    }
  }
  return plansByBoard;
}
