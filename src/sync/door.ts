import { v4 as generateUuid } from 'uuid';
import { ApiError } from '../api/ApiError';
import type { Attendee, Event, OperationResult, ScanReason, TicketType } from '../api/types';
import { LIVE_DECISION_TIMEOUT_MS } from '../constants/timing';
import { decideScan, decideWalkIn } from '../domain/decideScan';
import type { PendingOp, ScanOperation } from '../domain/operations';
import { generatePassCode } from '../domain/passCodes';
import { type AttendeeSnapshot, isQueued } from '../domain/projection';
import { type NewAttendeeFields, requireUnusedEmail } from './attendeeChanges';
import type { SyncEngine } from './SyncEngine';

export interface ScanDecision {
  /** The id of the operation and of its check-in. */
  id: string;
  /** Null when the guest is admitted. */
  reason: ScanReason | null;
  attendee: Attendee | undefined;
  scannedAt: string;
  isDecidedByServer: boolean;
  /** When the cache was last read to its end. Null until the first download has finished. */
  listSyncedAt: string | null;
}

type PendingScan = PendingOp & ScanOperation;

/** Decides a scan. It resolves only after the decision is stored, and rejects if storing fails. */
export function checkInPass(
  engine: SyncEngine,
  event: Event,
  passCode: string,
): Promise<ScanDecision> {
  return engine.decisionMutex.runExclusive(async () => {
    await engine.state.refuseInterruptedScans();
    const scannedAt = engine.state.clock.getTime();
    const scan = engine.state.buildPendingOp({
      id: generateUuid(),
      type: 'check_in',
      eventId: event.id,
      payload: { passCode, scannedAt: new Date(scannedAt).toISOString(), admitted: null },
    });
    return decideAndStore(engine, scan, passCode, ({ attendees, findByPassCode }) => {
      const attendee = findByPassCode(passCode);
      return decideScan({ event, attendees, attendee, passCode, scannedAt, operationId: scan.id });
    });
  });
}

/**
 * Registers a guest and checks them in. A priced ticket is saved as pending, with the reason
 * `unpaid`. Rejects with the ApiError `duplicate_email` for an address that is on the list.
 */
export function checkInWalkIn(
  engine: SyncEngine,
  event: Event,
  ticketType: TicketType,
  fields: NewAttendeeFields,
): Promise<ScanDecision> {
  return engine.decisionMutex.runExclusive(async () => {
    await engine.state.refuseInterruptedScans();
    requireUnusedEmail(await engine.state.getSnapshot(event.id), fields.email);
    const scannedAt = engine.state.clock.getTime();
    const passCode = generatePassCode();
    const attendee = { ...fields, id: generateUuid(), passCode, ticketTypeId: ticketType.id };
    const scan = engine.state.buildPendingOp(
      {
        id: generateUuid(),
        type: 'walk_in',
        eventId: event.id,
        payload: { attendee, scannedAt: new Date(scannedAt).toISOString(), admitted: null },
      },
      { paymentStatus: ticketType.isPriced ? 'pending' : 'none' },
    );
    return decideAndStore(engine, scan, passCode, snapshot => {
      const attendees = snapshot.attendees.filter(({ id }) => id !== attendee.id);
      return decideWalkIn({ event, attendees, ticketType, scannedAt });
    });
  });
}

export function undoCheckIns(
  engine: SyncEngine,
  attendee: Attendee,
  checkInIds: string[],
): Promise<void> {
  return engine.decisionMutex.runExclusive(() =>
    engine.enqueueOperation(
      {
        id: generateUuid(),
        type: 'undo_check_in',
        eventId: attendee.eventId,
        payload: { checkInIds },
      },
      { attendeeId: attendee.id },
    ),
  );
}

async function decideAndStore(
  engine: SyncEngine,
  scan: PendingScan,
  passCode: string,
  decideLocally: (snapshot: AttendeeSnapshot) => ScanReason | null,
): Promise<ScanDecision> {
  const { state } = engine;
  const isServerUpToDate = !hasQueuedOperation(await state.getSnapshot(scan.eventId), passCode);
  const result = engine.canReachServer && isServerUpToDate ? await askServer(engine, scan) : null;

  let reason: ScanReason | null;
  if (result) {
    reason = result.reason ?? null;
    await state.completeOperations([scan], result.attendee ? [result.attendee] : []);
  } else {
    reason = decideLocally(await state.getSnapshot(scan.eventId));
    const payload = { ...scan.payload, admitted: reason === null, reason };
    await state.saveOperations([{ ...scan, payload } as PendingScan]);
    engine.requestSync();
  }
  return {
    id: scan.id,
    reason,
    attendee: (await state.getSnapshot(scan.eventId)).findByPassCode(passCode),
    scannedAt: scan.payload.scannedAt,
    isDecidedByServer: result !== null,
    listSyncedAt: (await state.loadCache(scan.eventId)).position.syncedAt,
  };
}

/** Returns the server's decision, or null if the phone must decide. */
async function askServer(engine: SyncEngine, scan: PendingScan): Promise<OperationResult | null> {
  await engine.state.saveOperations([scan]);
  let result: OperationResult | undefined;
  try {
    [result] = await engine.uploader.sendOperations([scan], LIVE_DECISION_TIMEOUT_MS);
  } catch {
    engine.markServerUnreachable();
    return null;
  }
  if (result?.status === 'rejected') {
    await engine.state.completeOperations([scan]);
    const { code = 'server_error', message = '', details = {} } = result;
    throw new ApiError({ code, message, details }, 400);
  }
  return result?.status === 'applied' ? result : null;
}

/** The server cannot decide on a pass whose admission, undo or edit is still on this phone. */
function hasQueuedOperation(snapshot: AttendeeSnapshot, passCode: string): boolean {
  const attendee = snapshot.findByPassCode(passCode);
  return attendee !== undefined && isQueued(snapshot, attendee.id);
}
