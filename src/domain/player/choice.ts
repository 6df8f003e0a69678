const HIGHLIGHT_MS = 2000;
/** A link waits this long even after a short or absent sound, so that the highlight is seen. */
const MIN_LINK_DELAY_MS = 600;
const IDLE_RETURN_MS = 60_000;

/** The last accepted press. It is finished once its sound and highlight time have ended. */
export interface Choice {
  slotIndex: number;
  pressedMs: number;
  nextBoardId: string | null;
  isPlaying: boolean;
  isHighlighted: boolean;
  isFinished: boolean;
}

export interface BoardPosition {
  boardId: string;
  /** The board that the Player was opened on. */
  startBoardId: string;
}

export function createChoice(
  slotIndex: number,
  nextBoardId: string | null,
  nowMs: number,
): Choice {
  return {
    slotIndex,
    nextBoardId,
    pressedMs: nowMs,
    isPlaying: true,
    isHighlighted: true,
    isFinished: false,
  };
}

export function getHighlightDeadline(choice: Choice | null): number {
  return choice?.isHighlighted ? choice.pressedMs + HIGHLIGHT_MS : Infinity;
}

export function getFinishDeadline(choice: Choice | null): number {
  if (choice === null || choice.isPlaying || choice.isFinished) {
    return Infinity;
  }
  const delayMs =
    choice.nextBoardId === null ? HIGHLIGHT_MS : MIN_LINK_DELAY_MS;
  return choice.pressedMs + delayMs;
}

/** The time at which a linked board that nobody presses returns to the start board. */
export function getIdleDeadline(
  lastActivityMs: number,
  { boardId, startBoardId }: BoardPosition,
): number {
  return boardId === startBoardId ? Infinity : lastActivityMs + IDLE_RETURN_MS;
}
