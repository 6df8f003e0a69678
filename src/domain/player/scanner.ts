import type { AccessSettings } from '../settings';

const MAX_IDLE_ROUNDS = 3;

export type SwitchName = 'step' | 'select';

export interface ScanOptions extends Pick<
  AccessSettings,
  'scanMode' | 'scanStepMs'
> {
  filledSlots: number[];
}

export type ScanState =
  | { status: 'stopped' | 'resting' }
  | { status: 'scanning'; stepCount: number; stepStartMs: number };

export const STOPPED_SCAN: ScanState = { status: 'stopped' };

export function startScan(nowMs: number, options: ScanOptions): ScanState {
  return options.scanMode === 'off' || options.filledSlots.length === 0
    ? STOPPED_SCAN
    : { status: 'scanning', stepCount: 0, stepStartMs: nowMs };
}

export function getScannedSlot(
  state: ScanState,
  { filledSlots }: ScanOptions,
): number | undefined {
  return state.status === 'scanning'
    ? filledSlots[state.stepCount % filledSlots.length]
    : undefined;
}

export function getScanDeadline(
  state: ScanState,
  { scanMode, scanStepMs }: ScanOptions,
): number {
  return state.status === 'scanning' && scanMode === 'oneSwitch'
    ? state.stepStartMs + scanStepMs
    : Infinity;
}

/** Takes the automatic step if it is due. */
export function advanceScan(
  state: ScanState,
  nowMs: number,
  options: ScanOptions,
): ScanState {
  if (state.status !== 'scanning' || nowMs < getScanDeadline(state, options)) {
    return state;
  }
  const stepCount = state.stepCount + 1;
  return stepCount < MAX_IDLE_ROUNDS * options.filledSlots.length
    ? { status: 'scanning', stepCount, stepStartMs: nowMs }
    : { status: 'resting' };
}

/** With one switch, both names select. The press that ends a rest selects nothing. */
export function handleSwitch(
  state: ScanState,
  switchName: SwitchName,
  nowMs: number,
  options: ScanOptions,
): { state: ScanState; selectedSlot?: number } {
  if (state.status !== 'scanning') {
    return {
      state: state.status === 'resting' ? startScan(nowMs, options) : state,
    };
  }
  if (options.scanMode === 'twoSwitches' && switchName === 'step') {
    return {
      state: { ...state, stepCount: state.stepCount + 1, stepStartMs: nowMs },
    };
  }
  return { state: STOPPED_SCAN, selectedSlot: getScannedSlot(state, options) };
}
