import type { Attendee, CheckIn, Schemas, User } from '../api/types';
import { hasAttended, isCancelled } from './attendees';
import { isUndecided, type PendingOp, type ScanOperation } from './operations';

/** The server's rows. A row keeps its index, and new rows are appended. */
export interface AttendeeTable {
  rows: readonly Attendee[];
  indexById: ReadonlyMap<string, number>;
  /** Current and replaced pass codes. */
  indexByPassCode: ReadonlyMap<string, number>;
}

/** What the phone knows about an event's attendees: the server's rows with its queue applied. */
export interface AttendeeSnapshot {
  /** Includes deleted attendees, whose passes must scan as cancelled. */
  attendees: readonly Attendee[];
  findById(id: string | undefined): Attendee | undefined;
  findByPassCode(passCode: string): Attendee | undefined;
  /** The attendee that each queued operation concerns, by operation id. */
  attendeeIdByOperation: ReadonlyMap<string, string>;
}

export interface Author {
  user: User;
  deviceId: string;
}

export function projectOperations(
  table: AttendeeTable,
  operations: readonly PendingOp[],
  author: Author,
): AttendeeSnapshot {
  const attendees = table.rows.slice();
  const storedRowCount = attendees.length;
  const queuedIndexById = new Map<string, number>();
  const queuedIndexByPassCode = new Map<string, number>();
  const attendeeIdByOperation = new Map<string, string>();

  /** The table keeps growing, and the indexes of its later rows mean nothing in this snapshot. */
  function checkStoredIndex(index: number | undefined): number | undefined {
    return index !== undefined && index < storedRowCount ? index : undefined;
  }

  function findPassCodeIndex(passCode: string): number | undefined {
    return (
      checkStoredIndex(table.indexByPassCode.get(passCode)) ?? queuedIndexByPassCode.get(passCode)
    );
  }

  function findById(id = ''): Attendee | undefined {
    return attendees[checkStoredIndex(table.indexById.get(id)) ?? queuedIndexById.get(id) ?? -1];
  }

  function findByPassCode(passCode: string): Attendee | undefined {
    return attendees[findPassCodeIndex(passCode) ?? -1];
  }

  function applyOperation(operation: PendingOp): Attendee | undefined {
    switch (operation.type) {
      case 'check_in': {
        const attendee = findByPassCode(operation.payload.passCode);
        return attendee && addCheckIn(attendee, buildCheckIn(operation, author));
      }
      case 'walk_in': {
        const { attendee: fields, admitted, reason } = operation.payload;
        const stored = findById(fields.id);
        if (!admitted && reason !== 'unpaid') {
          return stored && { ...stored, deletedAt: operation.createdAt };
        }
        const attendee = stored ?? buildAttendee(fields, operation, 'walk_in');
        return addCheckIn(attendee, buildCheckIn(operation, author));
      }
      case 'undo_check_in': {
        const { checkInIds } = operation.payload;
        const attendee = findById(operation.attendeeId);
        return attendee && undoCheckIns(attendee, checkInIds, operation.createdAt, author);
      }
      case 'create_attendee': {
        const fields = operation.payload.attendee;
        return findById(fields.id) ?? buildAttendee(fields, operation, 'manual');
      }
      case 'update_attendee': {
        const attendee = findById(operation.payload.attendeeId);
        return attendee && applyChanges(attendee, operation.payload.changes, operation);
      }
      default:
        return undefined;
    }
  }

  for (const operation of operations) {
    const attendee = isUndecided(operation) ? undefined : applyOperation(operation);
    if (attendee) {
      const index = findPassCodeIndex(attendee.passCode) ?? attendees.length;
      attendees[index] = attendee;
      queuedIndexById.set(attendee.id, index);
      queuedIndexByPassCode.set(attendee.passCode, index);
      attendeeIdByOperation.set(operation.id, attendee.id);
    }
  }
  return { attendees, findById, findByPassCode, attendeeIdByOperation };
}

function buildAttendee(
  fields: Schemas['QueuedAttendeeRequest'],
  { eventId, createdAt, paymentStatus = 'none' }: PendingOp,
  source: Attendee['source'],
): Attendee {
  return {
    id: fields.id,
    eventId,
    firstName: fields.firstName,
    lastName: fields.lastName ?? '',
    email: fields.email?.toLowerCase() ?? null,
    phone: fields.phone ?? null,
    company: fields.company ?? null,
    staffNote: fields.staffNote ?? '',
    ticketTypeId: fields.ticketTypeId,
    status: 'registered',
    paymentStatus,
    passCode: fields.passCode,
    replacedPassCodes: [],
    walletAdded: false,
    source,
    seatTakenAt: createdAt,
    joinedOnlineAt: null,
    revision: 0,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    checkIns: [],
  };
}

function applyChanges(
  attendee: Attendee,
  changes: Schemas['AttendeeChangesRequest'],
  { paymentStatus = attendee.paymentStatus }: PendingOp,
): Attendee {
  const updated = { ...attendee, ...changes, paymentStatus };
  return { ...updated, email: updated.email?.toLowerCase() ?? null };
}

function buildCheckIn({ id, payload }: ScanOperation, { user, deviceId }: Author): CheckIn {
  const refusedResult = payload.reason === 'already_checked_in' ? 'duplicate' : 'rejected';
  return {
    id,
    scannedAt: payload.scannedAt,
    scannedBy: user.id,
    scannedByName: user.displayName,
    deviceId,
    admitted: payload.admitted === true,
    result: payload.admitted ? 'accepted' : refusedResult,
    reason: payload.reason ?? null,
    reviewReason: null,
    undoneAt: null,
    undoneByName: null,
  };
}

function addCheckIn(attendee: Attendee, checkIn: CheckIn): Attendee {
  const stored = attendee.checkIns.find(({ id }) => id === checkIn.id);
  // After a lost response the row already has this decision, with any conflict, flag or undo.
  if (stored?.admitted === checkIn.admitted) {
    return attendee;
  }
  const checkIns = [...attendee.checkIns.filter(item => item !== stored), checkIn];
  const takesSeat = checkIn.admitted && attendee.status === 'invited' && !isCancelled(attendee);
  return takesSeat
    ? { ...attendee, checkIns, status: 'registered', seatTakenAt: checkIn.scannedAt }
    : { ...attendee, checkIns };
}

function undoCheckIns(
  attendee: Attendee,
  checkInIds: string[],
  undoneAt: string,
  { user }: Author,
): Attendee {
  const checkIns = attendee.checkIns.map(checkIn =>
    checkInIds.includes(checkIn.id) && checkIn.undoneAt === null
      ? { ...checkIn, undoneAt, undoneByName: user.displayName }
      : checkIn,
  );
  const updated = { ...attendee, checkIns };
  const tookSeat = checkIns.some(({ scannedAt }) => scannedAt === attendee.seatTakenAt);
  const releasesSeat = tookSeat && attendee.source !== 'walk_in' && !hasAttended(updated);
  return releasesSeat ? { ...updated, status: 'invited', seatTakenAt: null } : updated;
}

/** Whether the queue holds an operation on the attendee. */
export function isQueued(snapshot: AttendeeSnapshot, attendeeId: string): boolean {
  return [...snapshot.attendeeIdByOperation.values()].includes(attendeeId);
}
