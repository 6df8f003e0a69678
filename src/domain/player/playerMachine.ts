import {
  getFinishDeadline,
  getHighlightDeadline,
  getIdleDeadline,
} from './choice';
import type { TouchInput } from './contacts';
import { getExitDeadline, INITIAL_EXIT_STATE } from './exitHold';
import { confirmDeferredKey } from './keySwitch';
import { routeActivation, routeKey, routeTouch } from './playerInput';
import {
  getScanOptions,
  getTouchOptions,
  type PlayerContext,
  type PlayerState,
  type Target,
} from './playerState';
import { advanceScan, startScan, STOPPED_SCAN } from './scanner';
import { completeHold, detachContacts } from './touchSelection';
import {
  applyKey,
  applyScan,
  applyTouch,
  type PlayerEffect,
  type Transition,
} from './transition';

export type PlayerEvent =
  | ({ type: 'touch' } & TouchInput)
  | { type: 'activation'; target: Target }
  | { type: 'key'; character: string }
  | { type: 'soundEnd'; pressedMs: number }
  /** Due at `getNextDeadline`. */
  | { type: 'tick' }
  /** The buttons have moved, as in a rotation. */
  | { type: 'layoutChange' }
  /** The board, its input method or `isActive` has changed. */
  | { type: 'restart' };

function abandonGestures({ state }: Transition): void {
  state.touch = detachContacts(state.touch);
  state.exit = INITIAL_EXIT_STATE;
}

function resumeScan(transition: Transition): void {
  const { context, nowMs } = transition;
  applyScan(
    transition,
    context.isActive ? startScan(nowMs, getScanOptions(context)) : STOPPED_SCAN,
  );
}

/** Leaves a hold on the exit running: the board may change under the carer's finger. */
function restart(transition: Transition): void {
  const { state, context, nowMs } = transition;
  state.touch = detachContacts(state.touch);
  state.exit = context.isActive ? state.exit : INITIAL_EXIT_STATE;
  state.key = { ...state.key, isDeferred: false };
  state.choice = null;
  state.lastActivityMs = nowMs;
  resumeScan(transition);
}

function openBoard(
  { state, effects, nowMs }: Transition,
  boardId: string,
): void {
  state.choice = null;
  state.scan = STOPPED_SCAN;
  state.lastActivityMs = nowMs;
  effects.push({ type: 'openBoard', boardId });
}

function advanceChoice(transition: Transition): void {
  const { state, context, nowMs } = transition;
  if (state.choice && nowMs >= getHighlightDeadline(state.choice)) {
    state.choice = { ...state.choice, isHighlighted: false };
  }
  if (state.choice && nowMs >= getFinishDeadline(state.choice)) {
    const boardId = state.choice.nextBoardId ?? context.startBoardId;
    if (boardId === context.boardId) {
      state.choice = { ...state.choice, isFinished: true };
      resumeScan(transition);
    } else {
      openBoard(transition, boardId);
    }
  }
  if (nowMs >= getIdleDeadline(state.lastActivityMs, context)) {
    openBoard(transition, context.startBoardId);
  }
}

function advanceTime(transition: Transition): void {
  const { state, effects, context, nowMs } = transition;
  const touchOptions = getTouchOptions(state, context);
  applyTouch(transition, completeHold(state.touch, nowMs, touchOptions));
  applyKey(transition, confirmDeferredKey(state.key, nowMs));
  advanceChoice(transition);
  applyScan(
    transition,
    advanceScan(state.scan, nowMs, getScanOptions(context)),
  );
  if (nowMs >= getExitDeadline(state.exit)) {
    if (state.exit.status === 'holding') {
      effects.push({ type: 'exit' });
    }
    state.exit = INITIAL_EXIT_STATE;
  }
}

function endSound({ state }: Transition, pressedMs: number): void {
  if (state.choice?.pressedMs === pressedMs) {
    state.choice = { ...state.choice, isPlaying: false };
  }
}

function applyEvent(transition: Transition, event: PlayerEvent): void {
  switch (event.type) {
    case 'touch':
      return routeTouch(transition, event);
    case 'activation':
      return routeActivation(transition, event.target);
    case 'key':
      return routeKey(transition, event.character);
    case 'soundEnd':
      return endSound(transition, event.pressedMs);
    case 'tick':
      return advanceTime(transition);
    case 'layoutChange':
      return abandonGestures(transition);
    case 'restart':
      return restart(transition);
  }
}

/** Returns the state after `event` and the effects to run, in order. `nowMs` never decreases. */
export function reducePlayer(
  state: PlayerState,
  event: PlayerEvent,
  context: PlayerContext,
  nowMs: number,
): { state: PlayerState; effects: PlayerEffect[] } {
  const transition: Transition = {
    state: { ...state },
    effects: [],
    context,
    nowMs,
  };
  applyEvent(transition, event);
  return transition;
}
