import type { SwitchName } from './scanner';

/** A held key repeats faster than this. */
const MAX_REPEAT_INTERVAL_MS = 150;
/** A held key starts to repeat within this time. */
const MAX_REPEAT_DELAY_MS = 800;

/** The 1 and 2 keys type "&" and "é" on a French keyboard layout. */
const SWITCHES_BY_CHARACTER: Partial<Record<string, SwitchName>> = {
  ' ': 'step',
  '1': 'step',
  '&': 'step',
  '\n': 'select',
  '2': 'select',
  é: 'select',
};

export interface KeyState {
  switchName: SwitchName;
  lastEventMs: number;
  lastPressMs: number;
  /** The last event counts as a press unless a key repeat follows it. */
  isDeferred: boolean;
}

export interface KeyResult {
  state: KeyState;
  presses: SwitchName[];
}

export const INITIAL_KEY_STATE: KeyState = {
  switchName: 'step',
  lastEventMs: -Infinity,
  lastPressMs: -Infinity,
  isDeferred: false,
};

export function getKeyDeadline(state: KeyState): number {
  return state.isDeferred
    ? state.lastEventMs + MAX_REPEAT_INTERVAL_MS
    : Infinity;
}

export function confirmDeferredKey(state: KeyState, nowMs: number): KeyResult {
  return nowMs >= getKeyDeadline(state)
    ? {
        state: { ...state, lastPressMs: state.lastEventMs, isDeferred: false },
        presses: [state.switchName],
      }
    : { state, presses: [] };
}

/**
 * A text input reports no key release, so the first repeat of a held key looks
 * like a second press. Such an event is deferred until the next repeat is overdue.
 */
export function handleKey(
  state: KeyState,
  character: string,
  nowMs: number,
  ignoreIntervalMs: number,
): KeyResult {
  const switchName = SWITCHES_BY_CHARACTER[character];
  if (switchName === undefined) {
    return { state, presses: [] };
  }
  const eventState = {
    ...state,
    switchName,
    lastEventMs: nowMs,
    isDeferred: false,
  };
  const pressState = { ...eventState, lastPressMs: nowMs };
  if (switchName !== state.switchName) {
    const deferredPresses = state.isDeferred ? [state.switchName] : [];
    return { state: pressState, presses: [...deferredPresses, switchName] };
  }
  const elapsedMs = nowMs - state.lastEventMs;
  if (
    elapsedMs < MAX_REPEAT_INTERVAL_MS ||
    nowMs - state.lastPressMs < ignoreIntervalMs
  ) {
    return { state: eventState, presses: [] };
  }
  return elapsedMs < MAX_REPEAT_DELAY_MS
    ? { state: { ...eventState, isDeferred: true }, presses: [] }
    : { state: pressState, presses: [switchName] };
}
