import { containsPoint, type Rect } from '../geometry';
import type { ContactEvent } from './contacts';

export const EXIT_HOLD_MS = 2000;
const HINT_MS = 2000;
/** How far outside the exit a holding contact may move. */
const MOVE_TOLERANCE = 48;

export type ExitState =
  | { status: 'idle' }
  | { status: 'holding'; contactIds: number[]; deadlineMs: number }
  | { status: 'hinting'; deadlineMs: number };

export const INITIAL_EXIT_STATE: ExitState = { status: 'idle' };

function expandRect({ x, y, width, height }: Rect, margin: number): Rect {
  return {
    x: x - margin,
    y: y - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

/** The hold lasts while any contact that started on `exit` stays near it. */
export function handleExitContact(
  state: ExitState,
  { phase, contact }: ContactEvent,
  nowMs: number,
  exit: Rect,
): ExitState {
  if (phase === 'start' && containsPoint(exit, contact)) {
    return state.status === 'holding'
      ? { ...state, contactIds: [...state.contactIds, contact.id] }
      : {
          status: 'holding',
          contactIds: [contact.id],
          deadlineMs: nowMs + EXIT_HOLD_MS,
        };
  }
  if (
    state.status !== 'holding' ||
    (phase === 'move' &&
      containsPoint(expandRect(exit, MOVE_TOLERANCE), contact))
  ) {
    return state;
  }
  const contactIds = state.contactIds.filter(id => id !== contact.id);
  return contactIds.length > 0
    ? { ...state, contactIds }
    : { status: 'hinting', deadlineMs: nowMs + HINT_MS };
}

export function getExitDeadline(state: ExitState): number {
  return state.status === 'idle' ? Infinity : state.deadlineMs;
}
