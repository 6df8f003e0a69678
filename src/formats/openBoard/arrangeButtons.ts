import { getSmallestLayout } from '../../domain/board';
import type { SourceBoard, SourceButton } from './sourceBoard';

/** The slots of one Sayso board: two or four. */
export type Page = (SourceButton | null)[];

const PAGE_SIZE = 4;

/** Returns the grid's rows. The nth mention of a duplicated id takes the nth button that has it. */
function resolveGrid({ fields, buttons }: SourceBoard): Page[] {
  const stacksById = new Map<string | undefined, SourceButton[]>();
  for (const button of [...buttons].reverse()) {
    const stack = stacksById.get(button.fields.id) ?? [];
    stack.push(button);
    stacksById.set(button.fields.id, stack);
  }
  stacksById.delete(undefined);
  return (fields.grid?.order ?? []).map(row =>
    row.map(id => {
      const stack = stacksById.get(id) ?? [];
      return (stack.length > 1 ? stack.pop() : stack[0]) ?? null;
    }),
  );
}

function padCells(cells: Page, length: number): Page {
  return Array.from({ length }, (_, index) => cells[index] ?? null);
}

function createPage(cells: Page): Page {
  return padCells(cells, getSmallestLayout(cells.length));
}

function splitIntoPages(buttons: SourceButton[]): Page[] {
  const pageCount = Math.ceil(buttons.length / PAGE_SIZE);
  return pageCount === 1
    ? [createPage(buttons)]
    : Array.from({ length: pageCount }, (_, index) =>
        padCells(
          buttons.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE),
          PAGE_SIZE,
        ),
      );
}

/**
 * Lays out the `keptButtons` of `board`. A grid of up to four cells keeps its
 * positions; a larger one is read row by row. Buttons outside the grid follow.
 */
export function arrangeButtons(
  board: SourceBoard,
  keptButtons: ReadonlySet<SourceButton>,
): Page[] {
  const rows = resolveGrid(board).map(row =>
    row.map(button => (button && keptButtons.has(button) ? button : null)),
  );
  const gridButtons = rows.flat().filter(button => button !== null);
  const gridButtonSet = new Set(gridButtons);
  const otherButtons = [...keptButtons].filter(
    button => !gridButtonSet.has(button),
  );
  const columnCount = rows.reduce(
    (count, row) => Math.max(count, row.length),
    0,
  );
  const keepsPositions =
    rows.length * columnCount <= PAGE_SIZE &&
    (gridButtons.length > 0 || board.fields.ext_sayso !== undefined);
  return keepsPositions
    ? [
        createPage(rows.flatMap(row => padCells(row, columnCount))),
        ...splitIntoPages(otherButtons),
      ]
    : splitIntoPages([...gridButtons, ...otherButtons]);
}
