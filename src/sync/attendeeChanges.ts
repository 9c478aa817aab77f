import { v4 as generateUuid } from 'uuid';
import { ApiError } from '../api/ApiError';
import { callApi } from '../api/client';
import type { Attendee, Event, Schemas, TicketType } from '../api/types';
import { findAttendeeByEmail, holdsSeat } from '../domain/attendees';
import { findTicketType } from '../domain/events';
import { generatePassCode } from '../domain/passCodes';
import { type AttendeeSnapshot, isQueued } from '../domain/projection';
import { hasSeat, usesCapacity } from '../domain/seats';
import { sendIfReachable } from './sendIfReachable';
import type { SyncEngine } from './SyncEngine';

export type NewAttendeeFields = Omit<
  Schemas['QueuedAttendeeRequest'],
  'id' | 'passCode' | 'ticketTypeId'
>;
export type AttendeeChanges = Schemas['AttendeeChangesRequest'];

export interface SavedChange {
  attendeeId: string;
  /** True when the change waits on this phone for a connection. */
  isQueued: boolean;
}

const DIRECT_SAVE_TIMEOUT_MS = 4_000;

/** Online or offline, rejects with the ApiError `duplicate_email` or `capacity_full`. */
export async function addAttendee(
  engine: SyncEngine,
  event: Event,
  ticketType: TicketType,
  fields: NewAttendeeFields,
): Promise<SavedChange> {
  const eventId = event.id;
  const snapshot = await engine.state.getSnapshot(eventId);
  requireUnusedEmail(snapshot, fields.email);
  const passCode = generatePassCode();
  const attendee = { ...fields, id: generateUuid(), passCode, ticketTypeId: ticketType.id };
  const isSaved = await saveDirectly(engine, timeoutMs =>
    callApi('post', '/events/{eventId}/attendees', {
      path: { eventId },
      body: attendee,
      timeoutMs,
    }),
  );
  if (!isSaved) {
    requireSeat(event, ticketType, snapshot.attendees);
    const payload = { attendee, registeredAt: engine.state.clock.getIsoTime() };
    await engine.enqueueOperation(
      { id: generateUuid(), type: 'create_attendee', eventId, payload },
      { paymentStatus: ticketType.isPriced ? 'pending' : 'none' },
    );
  }
  return { attendeeId: attendee.id, isQueued: !isSaved };
}

/** `changes` holds only the changed fields. Rejects like addAttendee. */
export async function editAttendee(
  engine: SyncEngine,
  event: Event,
  attendee: Attendee,
  changes: AttendeeChanges,
): Promise<SavedChange> {
  const path = { eventId: event.id, attendeeId: attendee.id };
  const snapshot = await engine.state.getSnapshot(event.id);
  requireUnusedEmail(snapshot, changes.email, attendee.id);
  // An edit must not overtake the attendee's queued operations.
  const isSaved =
    !isQueued(snapshot, attendee.id) &&
    (await saveDirectly(engine, timeoutMs =>
      callApi('patch', '/events/{eventId}/attendees/{attendeeId}', {
        path,
        body: changes,
        timeoutMs,
      }),
    ));
  if (!isSaved) {
    const ticketType = findTicketType(event, changes.ticketTypeId ?? '');
    if (ticketType && holdsSeat(attendee)) {
      requireSeatChange(event, attendee, ticketType, snapshot.attendees);
    }
    const payload = { attendeeId: attendee.id, changes };
    await engine.enqueueOperation(
      { id: generateUuid(), type: 'update_attendee', eventId: event.id, payload },
      // Staff phones know no amounts, so a priced ticket is unpaid until the server has compared.
      ticketType && { paymentStatus: ticketType.isPriced ? 'pending' : 'none' },
    );
  }
  return { attendeeId: attendee.id, isQueued: !isSaved };
}

export function requireUnusedEmail(
  snapshot: AttendeeSnapshot,
  email: string | null | undefined,
  ownId?: string,
): void {
  const match = findAttendeeByEmail(snapshot.attendees, email);
  if (match && match.id !== ownId) {
    const message = `Attendee ${match.id} already has this email address.`;
    throw new ApiError(
      { code: 'duplicate_email', message, details: { attendeeId: match.id } },
      409,
    );
  }
}

function requireSeat(event: Event, ticketType: TicketType, attendees: readonly Attendee[]): void {
  if (!hasSeat(event, ticketType, attendees)) {
    const message = `No seat is left for ticket type ${ticketType.id}.`;
    throw new ApiError({ code: 'capacity_full', message, details: {} }, 409);
  }
}

/** A seat that already counts toward the capacity is checked only against the new quota. */
function requireSeatChange(
  event: Event,
  attendee: Attendee,
  ticketType: TicketType,
  attendees: readonly Attendee[],
): void {
  const currentType = findTicketType(event, attendee.ticketTypeId);
  const capacity = currentType && usesCapacity(event, currentType) ? null : event.capacity;
  const otherAttendees = attendees.filter(({ id }) => id !== attendee.id);
  requireSeat({ ...event, capacity }, ticketType, otherAttendees);
}

/** Returns false when the server cannot be reached, so that the caller queues the change. */
async function saveDirectly(
  engine: SyncEngine,
  sendRequest: (timeoutMs: number) => Promise<Attendee>,
): Promise<boolean> {
  const attendee = await sendIfReachable(engine, () => sendRequest(DIRECT_SAVE_TIMEOUT_MS));
  if (attendee) {
    await engine.state.saveAttendee(attendee);
  }
  return attendee !== null;
}
