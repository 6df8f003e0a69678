import { createChoice } from './choice';
import type { KeyResult } from './keySwitch';
import {
  getScanOptions,
  type PlayerContext,
  type PlayerState,
} from './playerState';
import {
  getScannedSlot,
  handleSwitch,
  type ScanState,
  STOPPED_SCAN,
  type SwitchName,
} from './scanner';
import type { TouchResult } from './touchSelection';

export type PlayerEffect =
  /** To be answered by a `soundEnd` event with the same `pressedMs`. */
  | { type: 'play'; slotIndex: number; pressedMs: number }
  | { type: 'preview'; slotIndex: number }
  | { type: 'openBoard'; boardId: string }
  | { type: 'exit' };

/** The handling of one event. `state` is a copy whose fields the steps replace. */
export interface Transition {
  readonly state: PlayerState;
  readonly effects: PlayerEffect[];
  readonly context: PlayerContext;
  readonly nowMs: number;
}

/** The one path from any input to playback. */
function chooseSlot(
  { state, effects, context, nowMs }: Transition,
  slotIndex: number | undefined,
): void {
  if (slotIndex === undefined) {
    return;
  }
  const nextBoardId = context.slots[slotIndex]?.nextBoardId ?? null;
  state.choice = createChoice(slotIndex, nextBoardId, nowMs);
  state.scan = STOPPED_SCAN;
  state.lastActivityMs = nowMs;
  effects.push({ type: 'play', slotIndex, pressedMs: nowMs });
}

export function applyTouch(transition: Transition, result: TouchResult): void {
  transition.state.touch = result.state;
  chooseSlot(transition, result.pressedSlot);
}

export function applyScan(
  { state, effects, context }: Transition,
  scan: ScanState,
): void {
  const slotIndex = getScannedSlot(scan, getScanOptions(context));
  if (
    scan !== state.scan &&
    slotIndex !== undefined &&
    context.access.speaksScanPreview
  ) {
    effects.push({ type: 'preview', slotIndex });
  }
  state.scan = scan;
}

export function applySwitch(
  transition: Transition,
  switchName: SwitchName,
): void {
  const { state, context, nowMs } = transition;
  const options = getScanOptions(context);
  const result = handleSwitch(state.scan, switchName, nowMs, options);
  state.lastActivityMs = nowMs;
  applyScan(transition, result.state);
  chooseSlot(transition, result.selectedSlot);
}

export function applyKey(transition: Transition, result: KeyResult): void {
  transition.state.key = result.state;
  result.presses.forEach(switchName => applySwitch(transition, switchName));
}
