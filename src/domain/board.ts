import { collapseWhitespace, isWithinLength, truncateText } from './text';

export const MAX_BOARD_NAME_LENGTH = 40;

export type BoardLayout = 2 | 4;
export type BoardMode = 'free' | 'firstThen';
export type StepCaption = 'first' | 'then' | 'finally';

export interface Board {
  id: string;
  name: string;
  layout: BoardLayout;
  mode: BoardMode;
  /** Has `layout` entries; null is an empty slot. */
  slotButtonIds: (string | null)[];
  sortIndex: number;
  createdAt: string;
  updatedAt: string;
}

export type BoardDraft = Pick<
  Board,
  'name' | 'layout' | 'mode' | 'slotButtonIds'
>;

/** Returns one caption a slot in First/Then mode, otherwise none. */
export function getStepCaptions({
  layout,
  mode,
}: Pick<Board, 'layout' | 'mode'>): StepCaption[] {
  if (mode === 'free') {
    return [];
  }
  return layout === 2
    ? ['first', 'then']
    : ['first', 'then', 'then', 'finally'];
}

export function hasFilledSlot(board: Pick<Board, 'slotButtonIds'>): boolean {
  return board.slotButtonIds.some(buttonId => buttonId !== null);
}

/** Joins the non-empty `buttonTexts` into a name such as "Juice / Milk". */
export function deriveBoardName(buttonTexts: readonly string[]): string {
  const name = buttonTexts.map(collapseWhitespace).filter(Boolean).join(' / ');
  const shortenedName = truncateText(name, MAX_BOARD_NAME_LENGTH - 1);
  return isWithinLength(name, MAX_BOARD_NAME_LENGTH)
    ? name
    : `${shortenedName.replace(/[ /]+$/, '')}…`;
}

/** Returns the smallest layout that holds `slotCount` slots, up to four. */
export function getSmallestLayout(slotCount: number): BoardLayout {
  return slotCount > 2 ? 4 : 2;
}

export function resizeSlots(
  slotButtonIds: Board['slotButtonIds'],
  layout: BoardLayout,
): Board['slotButtonIds'] {
  return Array.from(
    { length: layout },
    (_, slotIndex) => slotButtonIds[slotIndex] ?? null,
  );
}

export function replaceSlot(
  slotButtonIds: Board['slotButtonIds'],
  slotIndex: number,
  buttonId: string | null,
): Board['slotButtonIds'] {
  return slotButtonIds.map((id, index) =>
    index === slotIndex ? buttonId : id,
  );
}

export function swapSlots(
  slotButtonIds: Board['slotButtonIds'],
  firstIndex: number,
  secondIndex: number,
): Board['slotButtonIds'] {
  const swappedIds = [...slotButtonIds];
  swappedIds[firstIndex] = slotButtonIds[secondIndex];
  swappedIds[secondIndex] = slotButtonIds[firstIndex];
  return swappedIds;
}

/** Appends `suffix`, shortening `name` where the two would exceed the limit. */
export function getCopyName(name: string, suffix: string): string {
  const maxLength = MAX_BOARD_NAME_LENGTH - suffix.length - 1;
  return `${truncateText(name, maxLength).trimEnd()} ${suffix}`;
}
