import type { ContactEvent } from './contacts';

/** A contact held for longer is a resting hand, which does not block the switch. */
const MAX_FIST_STAGGER_MS = 1000;

export interface ScreenSwitchState {
  /** The contact of the last press, while it is on the screen. */
  contactId: number | null;
  lastPressMs: number;
  lastLiftMs: number;
}

export const INITIAL_SCREEN_SWITCH_STATE: ScreenSwitchState = {
  contactId: null,
  lastPressMs: -Infinity,
  lastLiftMs: -Infinity,
};

/** Counts a fist, a tremor or a bounce anywhere on the screen as one switch press. */
export function handleSwitchContact(
  state: ScreenSwitchState,
  { phase, contact }: ContactEvent,
  nowMs: number,
  ignoreIntervalMs: number,
): { state: ScreenSwitchState; isPress: boolean } {
  if (phase !== 'start') {
    const hasLeft = phase !== 'move' && contact.id === state.contactId;
    const lastLiftMs = phase === 'end' ? nowMs : state.lastLiftMs;
    return {
      state: hasLeft ? { ...state, contactId: null, lastLiftMs } : state,
      isPress: false,
    };
  }
  const isFist =
    state.contactId !== null && nowMs - state.lastPressMs < MAX_FIST_STAGGER_MS;
  const isTremor =
    nowMs - Math.max(state.lastPressMs, state.lastLiftMs) < ignoreIntervalMs;
  return isFist || isTremor
    ? { state, isPress: false }
    : {
        state: { ...state, contactId: contact.id, lastPressMs: nowMs },
        isPress: true,
      };
}
