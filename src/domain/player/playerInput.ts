import { containsPoint, type Point } from '../geometry';
import { type ContactEvent, type TouchInput, trackContacts } from './contacts';
import { handleExitContact } from './exitHold';
import { confirmDeferredKey, handleKey } from './keySwitch';
import {
  getTouchOptions,
  type PlayerContext,
  type Target,
} from './playerState';
import { handleSwitchContact } from './screenSwitch';
import { handleSlotContact, pressSlot } from './touchSelection';
import {
  applyKey,
  applySwitch,
  applyTouch,
  type Transition,
} from './transition';

/** An activation this soon after a lift from the same target is that touch's own click. */
const CLICK_SUPPRESSION_MS = 500;

function findTarget(context: PlayerContext, point: Point): Target | null {
  if (context.exit && containsPoint(context.exit, point)) {
    return 'exit';
  }
  const slotIndex = context.slots.findIndex(
    slot => slot && containsPoint(slot.rect, point),
  );
  return slotIndex === -1 ? null : slotIndex;
}

function routeToSwitch(transition: Transition, event: ContactEvent): void {
  const { state, context, nowMs } = transition;
  const result = handleSwitchContact(
    state.screenSwitch,
    event,
    nowMs,
    context.access.ignoreIntervalMs,
  );
  state.screenSwitch = result.state;
  if (result.isPress) {
    const isLeftHalf = event.contact.x < context.width / 2;
    applySwitch(transition, isLeftHalf ? 'step' : 'select');
  }
}

function routeContact(transition: Transition, event: ContactEvent): void {
  const { state, context, nowMs } = transition;
  const { phase, contact } = event;
  if (phase === 'start' && !context.isActive) {
    return;
  }
  const target = findTarget(context, contact);
  if (phase === 'end') {
    state.lastLift = { target, timeMs: nowMs };
  }
  if (context.exit) {
    state.exit = handleExitContact(state.exit, event, nowMs, context.exit);
  }
  if (phase === 'start' && target === 'exit') {
    return;
  }
  if (context.access.scanMode !== 'off') {
    routeToSwitch(transition, event);
    return;
  }
  const slotIndex = target === 'exit' ? null : target;
  applyTouch(
    transition,
    handleSlotContact(
      state.touch,
      { phase, id: contact.id, slotIndex },
      nowMs,
      getTouchOptions(state, context),
    ),
  );
}

export function routeTouch(transition: Transition, input: TouchInput): void {
  const { contacts, events } = trackContacts(transition.state.contacts, input);
  transition.state.contacts = contacts;
  events.forEach(event => routeContact(transition, event));
}

/** Handles a screen reader, system switch or keyboard activation, which needs no hold. */
export function routeActivation(transition: Transition, target: Target): void {
  const { state, effects, context, nowMs } = transition;
  const isClickOfTouch =
    state.lastLift.target === target &&
    nowMs - state.lastLift.timeMs < CLICK_SUPPRESSION_MS;
  if (isClickOfTouch || !context.isActive) {
    return;
  }
  if (target === 'exit') {
    effects.push({ type: 'exit' });
  } else if (context.slots[target]) {
    const options = getTouchOptions(state, context);
    applyTouch(transition, pressSlot(state.touch, target, nowMs, options));
  }
}

export function routeKey(transition: Transition, character: string): void {
  const { state, context, nowMs } = transition;
  const { ignoreIntervalMs } = context.access;
  applyKey(transition, confirmDeferredKey(state.key, nowMs));
  applyKey(
    transition,
    handleKey(state.key, character, nowMs, ignoreIntervalMs),
  );
}
