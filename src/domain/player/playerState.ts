import type { Rect } from '../geometry';
import type { AccessSettings } from '../settings';
import {
  type BoardPosition,
  type Choice,
  getFinishDeadline,
  getHighlightDeadline,
  getIdleDeadline,
} from './choice';
import type { Contact } from './contacts';
import {
  type ExitState,
  getExitDeadline,
  INITIAL_EXIT_STATE,
} from './exitHold';
import { getKeyDeadline, INITIAL_KEY_STATE, type KeyState } from './keySwitch';
import {
  getScanDeadline,
  getScannedSlot,
  type ScanOptions,
  type ScanState,
  STOPPED_SCAN,
} from './scanner';
import {
  INITIAL_SCREEN_SWITCH_STATE,
  type ScreenSwitchState,
} from './screenSwitch';
import {
  getHoldDeadline,
  INITIAL_TOUCH_STATE,
  listPendingPresses,
  type TouchOptions,
  type TouchState,
} from './touchSelection';

/** A slot index or the exit. */
export type Target = number | 'exit';

/** What is on the screen when an event arrives. */
export interface PlayerContext extends BoardPosition {
  access: AccessSettings;
  isActive: boolean;
  width: number;
  /** Null is an empty slot. */
  slots: ({ rect: Rect; nextBoardId: string | null } | null)[];
  exit: Rect | null;
}

export interface PlayerState {
  contacts: Contact[];
  lastLift: { target: Target | null; timeMs: number };
  touch: TouchState;
  exit: ExitState;
  screenSwitch: ScreenSwitchState;
  key: KeyState;
  scan: ScanState;
  choice: Choice | null;
  lastActivityMs: number;
}

/** What the board draws over its buttons. Holds only primitives, so that it compares shallowly. */
export interface PlayerView {
  highlightedSlot: number | undefined;
  /** The button that the switch or a release would choose. */
  markedSlot: number | undefined;
  heldSlot: number | undefined;
  isScanResting: boolean;
  exitStatus: ExitState['status'];
}

export const INITIAL_PLAYER_STATE: PlayerState = {
  contacts: [],
  lastLift: { target: null, timeMs: -Infinity },
  touch: INITIAL_TOUCH_STATE,
  exit: INITIAL_EXIT_STATE,
  screenSwitch: INITIAL_SCREEN_SWITCH_STATE,
  key: INITIAL_KEY_STATE,
  scan: STOPPED_SCAN,
  choice: null,
  lastActivityMs: 0,
};

export function getTouchOptions(
  { choice }: PlayerState,
  { access }: PlayerContext,
): TouchOptions {
  return {
    ...access,
    isBusy: access.finishesSpeakingFirst && choice !== null && choice.isPlaying,
  };
}

export function getScanOptions({ access, slots }: PlayerContext): ScanOptions {
  return {
    ...access,
    filledSlots: slots.flatMap((slot, slotIndex) => (slot ? slotIndex : [])),
  };
}

/** The time of the next `tick` event, or Infinity when nothing is scheduled. */
export function getNextDeadline(
  state: PlayerState,
  context: PlayerContext,
): number {
  if (!context.isActive) {
    return Infinity;
  }
  return Math.min(
    getHoldDeadline(state.touch, getTouchOptions(state, context)),
    getExitDeadline(state.exit),
    getKeyDeadline(state.key),
    getScanDeadline(state.scan, getScanOptions(context)),
    getHighlightDeadline(state.choice),
    getFinishDeadline(state.choice),
    getIdleDeadline(state.lastActivityMs, context),
  );
}

export function getPlayerView(
  { choice, scan, touch, exit }: PlayerState,
  context: PlayerContext,
): PlayerView {
  const { activationMode, keepsHighlight } = context.access;
  const pendingSlots = listPendingPresses(touch).map(press => press.slotIndex);
  return {
    highlightedSlot:
      choice?.isHighlighted || keepsHighlight ? choice?.slotIndex : undefined,
    markedSlot:
      getScannedSlot(scan, getScanOptions(context)) ??
      (activationMode === 'release' ? pendingSlots.at(-1) : undefined),
    heldSlot: activationMode === 'hold' ? pendingSlots.at(0) : undefined,
    isScanResting: scan.status === 'resting',
    exitStatus: exit.status,
  };
}
