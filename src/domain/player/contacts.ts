import type { Point } from '../geometry';

export type ContactPhase = 'start' | 'move' | 'end' | 'cancel';

export interface Contact extends Point {
  id: number;
  /** The platform's time of the event; only compared for equality. */
  timestamp: number;
}

/** A touch event as the platform delivers it, in board coordinates. */
export interface TouchInput {
  phase: ContactPhase;
  changedContacts: Contact[];
  /** The ids of all contacts that are on the screen after the event. */
  activeIds: number[];
}

/** Each contact has one start, any number of moves, then one end or cancel. */
export interface ContactEvent {
  phase: ContactPhase;
  contact: Contact;
}

interface TrackingResult {
  contacts: Contact[];
  events: ContactEvent[];
}

function createEvents(phase: ContactPhase, contacts: Contact[]) {
  return contacts.map(contact => ({ phase, contact }));
}

function includesId(contacts: Contact[], id: number): boolean {
  return contacts.some(contact => contact.id === id);
}

/**
 * iOS repeats an event for each view that its contacts hit. A known contact that
 * is missing from `activeIds`, or whose id starts again later, has lost its end event.
 */
function trackStart(contacts: Contact[], input: TouchInput): TrackingResult {
  const newContacts = input.changedContacts.filter(
    ({ id, timestamp }) =>
      !contacts.some(known => known.id === id && known.timestamp === timestamp),
  );
  const isLost = ({ id }: Contact) =>
    !input.activeIds.includes(id) || includesId(newContacts, id);
  return {
    contacts: [...contacts.filter(contact => !isLost(contact)), ...newContacts],
    events: [
      ...createEvents('cancel', contacts.filter(isLost)),
      ...createEvents('start', newContacts),
    ],
  };
}

/** Turns the platform's touch events into one well-formed sequence for each contact. */
export function trackContacts(
  contacts: Contact[],
  input: TouchInput,
): TrackingResult {
  if (input.phase === 'start') {
    return trackStart(contacts, input);
  }
  const changedContacts = input.changedContacts.filter(({ id }) =>
    includesId(contacts, id),
  );
  return {
    contacts:
      input.phase === 'move'
        ? contacts
        : contacts.filter(({ id }) => !includesId(changedContacts, id)),
    events: createEvents(input.phase, changedContacts),
  };
}
