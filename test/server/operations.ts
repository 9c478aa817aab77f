import type { Attendee, CheckIn, Event, Operation, OperationResult } from '../../src/api/types';
import { listAdmissions } from '../../src/domain/attendees';
import { decideScan, decideWalkIn } from '../../src/domain/decideScan';
import { findTicketType } from '../../src/domain/events';
import type { ScanOperation } from '../../src/domain/operations';
import { buildCheckIn, getIsoTime } from '../factories';
import type { InMemoryServer } from './InMemoryServer';

type Outcome = Partial<OperationResult>;

/** A simplified POST /sync. The server's own tests cover the full rules. */
export function applyOperation(
  server: InMemoryServer,
  operation: Operation,
  deviceId: string,
): OperationResult {
  const event = server.events.find(({ id }) => id === operation.eventId);
  const outcome: Outcome = event
    ? getOutcome(server, event, operation, deviceId)
    : { status: 'rejected', code: 'event_not_found' };
  return { id: operation.id, status: 'applied', ...outcome };
}

function getOutcome(
  server: InMemoryServer,
  event: Event,
  operation: Operation,
  deviceId: string,
): Outcome {
  switch (operation.type) {
    case 'check_in':
      return recordScan(server, event, operation, operation.payload.passCode, deviceId);
    case 'walk_in':
      return recordWalkIn(server, event, operation, deviceId);
    case 'undo_check_in': {
      const isNamed = ({ id }: CheckIn) => operation.payload.checkInIds.includes(id);
      const attendee = server.listAttendees(event.id).find(item => item.checkIns.some(isNamed));
      const checkIns = attendee?.checkIns.map(item =>
        isNamed(item) ? { ...item, undoneAt: item.undoneAt ?? getIsoTime() } : item,
      );
      return { attendee: attendee && checkIns && saveCheckIns(server, event, attendee, checkIns) };
    }
    case 'create_attendee': {
      const fields = operation.payload.attendee;
      return { attendee: server.attendees.get(fields.id) ?? server.addAttendee(event, fields) };
    }
    case 'update_attendee': {
      const { attendeeId, changes } = operation.payload;
      const attendee = server.attendees.get(attendeeId);
      return attendee
        ? { attendee: server.saveAttendee({ ...attendee, ...changes }) }
        : { status: 'rejected', code: 'attendee_not_found' };
    }
    default:
      return {};
  }
}

function recordWalkIn(
  server: InMemoryServer,
  event: Event,
  operation: Extract<Operation, { type: 'walk_in' }>,
  deviceId: string,
): Outcome {
  const { attendee: fields, admitted, scannedAt } = operation.payload;
  if (!server.attendees.has(fields.id)) {
    const ticketType = findTicketType(event, fields.ticketTypeId)!;
    const attendees = server.listAttendees(event.id);
    const reason =
      admitted === null
        ? decideWalkIn({ event, attendees, ticketType, scannedAt: Date.parse(scannedAt) })
        : operation.payload.reason;
    if (!admitted && reason !== 'unpaid' && (reason || admitted === false)) {
      return { result: 'rejected', reason };
    }
    const paymentStatus = ticketType.isPriced ? 'pending' : 'none';
    server.addAttendee(event, { ...fields, source: 'walk_in', paymentStatus });
  }
  return recordScan(server, event, operation, fields.passCode, deviceId);
}

function recordScan(
  server: InMemoryServer,
  event: Event,
  { id, payload }: ScanOperation,
  passCode: string,
  deviceId: string,
): Outcome {
  const attendees = server.listAttendees(event.id);
  let attendee = attendees.find(item =>
    [item.passCode, ...item.replacedPassCodes].includes(passCode),
  );
  const scannedAt = Date.parse(payload.scannedAt);
  const refusal = decideScan({ event, attendees, attendee, passCode, scannedAt, operationId: id });
  if (!attendee) {
    return payload.admitted
      ? { status: 'retry', code: 'unknown_pass' }
      : { result: 'rejected', reason: refusal };
  }

  const otherCheckIns = attendee.checkIns.filter(item => item.id !== id);
  const isNew = otherCheckIns.length === attendee.checkIns.length;
  if (isNew || (payload.admitted !== null && server.provisionalIds.delete(id))) {
    const admitted = payload.admitted ?? refusal === null;
    if (payload.admitted === null) {
      server.provisionalIds.add(id);
    }
    const checkIn = buildCheckIn({
      id,
      deviceId,
      admitted,
      scannedAt: payload.scannedAt,
      scannedBy: server.user.id,
      scannedByName: server.user.displayName,
      reason: admitted ? null : (payload.reason ?? refusal),
    });
    attendee = saveCheckIns(server, event, attendee, [...otherCheckIns, checkIn]);
  }
  const { result, reason } = attendee.checkIns.find(item => item.id === id)!;
  return { result, reason, attendee };
}

function saveCheckIns(
  server: InMemoryServer,
  event: Event,
  attendee: Attendee,
  checkIns: CheckIn[],
): Attendee {
  const admissions = listAdmissions({ ...attendee, checkIns });

  function deriveResult(checkIn: CheckIn): CheckIn['result'] {
    if (admissions.includes(checkIn)) {
      return checkIn === admissions[0] || event.passRule === 'multi_use' ? 'accepted' : 'duplicate';
    }
    return checkIn.reason === 'already_checked_in' ? 'duplicate' : 'rejected';
  }

  return server.saveAttendee({
    ...attendee,
    status: attendee.status === 'invited' && admissions.length > 0 ? 'registered' : attendee.status,
    checkIns: checkIns.map(checkIn => ({ ...checkIn, result: deriveResult(checkIn) })),
  });
}
