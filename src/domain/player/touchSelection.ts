import type { AccessSettings } from '../settings';
import type { ContactPhase } from './contacts';

export interface TouchOptions extends Pick<
  AccessSettings,
  'activationMode' | 'holdMs' | 'ignoreIntervalMs'
> {
  /** Refuses every press, as "Finish speaking first" does during playback. */
  isBusy: boolean;
}

interface SlotContact {
  id: number;
  /** Null outside the buttons. Fixed once the contact is no longer pending. */
  slotIndex: number | null;
  /** Only a pending contact can still press; an accepted one belongs to a press that spoke. */
  status: 'pending' | 'accepted' | 'ignored';
  enteredMs: number;
}

export interface TouchState {
  contacts: SlotContact[];
  lastPressMs: number;
  /** The last lift from an accepted press. */
  lastLift: { slotIndex: number | null; timeMs: number };
}

export interface SlotContactEvent {
  phase: ContactPhase;
  id: number;
  slotIndex: number | null;
}

export interface TouchResult {
  state: TouchState;
  pressedSlot?: number;
}

export const INITIAL_TOUCH_STATE: TouchState = {
  contacts: [],
  lastPressMs: -Infinity,
  lastLift: { slotIndex: null, timeMs: -Infinity },
};

/** Presses `slotIndex` unless a rule refuses it. An accepted press uses up every pending contact. */
export function pressSlot(
  state: TouchState,
  slotIndex: number,
  nowMs: number,
  { ignoreIntervalMs, isBusy }: TouchOptions,
): TouchResult {
  const { lastPressMs, lastLift } = state;
  const isBounce =
    lastLift.slotIndex === slotIndex &&
    nowMs - lastLift.timeMs < ignoreIntervalMs;
  const isRefused =
    isBusy || isBounce || nowMs - lastPressMs < ignoreIntervalMs;
  const contacts = state.contacts.map((contact): SlotContact => {
    const isOnSlot = contact.slotIndex === slotIndex;
    if (contact.status !== 'pending' || (isRefused && !isOnSlot)) {
      return contact;
    }
    return {
      ...contact,
      status: isOnSlot && !isRefused ? 'accepted' : 'ignored',
    };
  });
  return isRefused
    ? { state: { ...state, contacts } }
    : {
        state: { ...state, contacts, lastPressMs: nowMs },
        pressedSlot: slotIndex,
      };
}

/** A contact that lands beside another on one button is part of the same fist and shares its status. */
function placeContact(
  state: TouchState,
  { phase, id, slotIndex }: SlotContactEvent,
  nowMs: number,
): TouchState {
  const others = state.contacts.filter(contact => contact.id !== id);
  const fist = others.find(
    contact =>
      slotIndex !== null &&
      contact.slotIndex === slotIndex &&
      (phase === 'start' || contact.status === 'pending'),
  );
  const contact: SlotContact = fist
    ? { ...fist, id }
    : { id, slotIndex, status: 'pending', enteredMs: nowMs };
  return { ...state, contacts: [...others, contact] };
}

function removeContact(
  state: TouchState,
  { phase, id, slotIndex }: SlotContactEvent,
  nowMs: number,
): TouchState {
  const removed = state.contacts.find(contact => contact.id === id);
  return {
    ...state,
    contacts: state.contacts.filter(contact => contact !== removed),
    lastLift:
      phase === 'end' && removed?.status === 'accepted'
        ? { slotIndex: removed.slotIndex ?? slotIndex, timeMs: nowMs }
        : state.lastLift,
  };
}

function findPendingContact(state: TouchState, id: number) {
  return state.contacts.find(
    contact => contact.id === id && contact.status === 'pending',
  );
}

function moveContact(
  state: TouchState,
  event: SlotContactEvent,
  nowMs: number,
): TouchState {
  const contact = findPendingContact(state, event.id);
  return contact && contact.slotIndex !== event.slotIndex
    ? placeContact(state, event, nowMs)
    : state;
}

export function handleSlotContact(
  state: TouchState,
  event: SlotContactEvent,
  nowMs: number,
  options: TouchOptions,
): TouchResult {
  const pressIn = (mode: TouchOptions['activationMode'], from: TouchState) =>
    options.activationMode === mode &&
    event.slotIndex !== null &&
    findPendingContact(from, event.id)
      ? pressSlot(from, event.slotIndex, nowMs, options)
      : { state: from };

  switch (event.phase) {
    case 'start':
      return pressIn('contact', placeContact(state, event, nowMs));
    case 'move':
      return options.activationMode === 'contact'
        ? { state }
        : { state: moveContact(state, event, nowMs) };
    case 'end': {
      const result = pressIn('release', moveContact(state, event, nowMs));
      return { ...result, state: removeContact(result.state, event, nowMs) };
    }
    case 'cancel':
      return { state: removeContact(state, event, nowMs) };
  }
}

/** The buttons that a release or a completed hold would press, longest touched first. */
export function listPendingPresses(state: TouchState) {
  return state.contacts
    .flatMap(({ status, slotIndex, enteredMs }) =>
      status === 'pending' && slotIndex !== null
        ? { slotIndex, enteredMs }
        : [],
    )
    .sort((a, b) => a.enteredMs - b.enteredMs);
}

export function getHoldDeadline(
  state: TouchState,
  { activationMode, holdMs }: TouchOptions,
): number {
  const pendingPress = listPendingPresses(state).at(0);
  return activationMode === 'hold' && pendingPress
    ? pendingPress.enteredMs + holdMs
    : Infinity;
}

export function completeHold(
  state: TouchState,
  nowMs: number,
  options: TouchOptions,
): TouchResult {
  const pendingPress = listPendingPresses(state).at(0);
  return pendingPress && nowMs >= getHoldDeadline(state, options)
    ? pressSlot(state, pendingPress.slotIndex, nowMs, options)
    : { state };
}

/** After the buttons have changed or moved, the contacts on the screen neither press nor block them. */
export function detachContacts(state: TouchState): TouchState {
  return {
    ...state,
    contacts: state.contacts.map(contact => ({
      ...contact,
      slotIndex: null,
      status: contact.status === 'pending' ? 'ignored' : contact.status,
    })),
  };
}
