import { buildCheckIn, buildTicketType, getIsoTime, HOUR_MS } from '../../test/factories';
import { InMemoryServer } from '../../test/server/InMemoryServer';
import { flushTasks, listSentOperations, TestPhone } from '../../test/TestPhone';
import type { Attendee, Event } from '../api/types';
import { LIVE_DECISION_TIMEOUT_MS } from '../constants/timing';
import { isCheckedIn } from '../domain/attendees';
import { addAttendee, editAttendee } from './attendeeChanges';
import { undoCheckIns } from './door';

let server: InMemoryServer;
let event: Event;
let attendee: Attendee;
let phone: TestPhone;

async function launchPhone(eventFields: Partial<Event> = {}): Promise<void> {
  server = new InMemoryServer();
  event = server.addEvent(eventFields);
  attendee = server.addAttendee(event, { email: 'amara@example.org' });
  phone = await new TestPhone(server, event).launch();
}

function getServerRow(): Attendee {
  return server.attendees.get(attendee.id)!;
}

/** Fails the storage write that follows `successCount` more successful ones. */
function failWriteAfter(successCount: number): void {
  let writeCount = 0;
  phone.storage.beforeWrite = () => {
    if (writeCount++ === successCount) {
      throw new Error('The disk is full.');
    }
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  await launchPhone();
});
afterEach(() => jest.clearAllTimers());

describe('online', () => {
  test('the server decides, although the cache would admit', async () => {
    server.saveAttendee({ ...attendee, checkIns: [buildCheckIn()] });

    const decision = await phone.scanPass(attendee);

    expect(decision).toMatchObject({ reason: 'already_checked_in', isDecidedByServer: true });
    expect(listSentOperations(server)).toMatchObject([{ payload: { admitted: null } }]);
    expect(phone.operations).toEqual([]);
  });

  test('a scan is not sent unless it has been stored', async () => {
    failWriteAfter(0);

    await expect(phone.scanPass(attendee)).rejects.toThrow('The disk is full.');
    expect(listSentOperations(server)).toEqual([]);
  });

  test('a pass whose green result could not be stored is green on the next scan', async () => {
    failWriteAfter(1);
    await expect(phone.scanPass(attendee)).rejects.toThrow('The disk is full.');

    const decision = await phone.scanPass(attendee);
    await flushTasks();

    expect(decision.reason).toBeNull();
    expect(getServerRow().checkIns.filter(({ admitted }) => admitted)).toMatchObject([
      { id: decision.id },
    ]);
  });

  test('a live scan does not wait behind the upload of the backlog', async () => {
    phone.goOffline();
    await phone.addWalkIn();
    server.network = 'hanging';
    void phone.goOnline();
    await flushTasks();
    server.network = 'up';

    const decision = await phone.scanPass(attendee);

    expect(decision.isDecidedByServer).toBe(true);
    expect(phone.operations).toHaveLength(1);
  });

  test('a pass is green again right after an undo', async () => {
    const { id } = await phone.scanPass(attendee);

    await undoCheckIns(phone.engine, attendee, [id]);

    expect((await phone.scanPass(attendee)).reason).toBeNull();
  });
});

describe('when requests hang', () => {
  test('the phone decides after one second, and then without waiting', async () => {
    server.network = 'hanging';
    const onDecision = jest.fn();

    void phone.scanPass(attendee).then(onDecision);
    await jest.advanceTimersByTimeAsync(LIVE_DECISION_TIMEOUT_MS - 1);
    expect(onDecision).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onDecision).toHaveBeenCalledWith(expect.objectContaining({ reason: null }));
    expect((await phone.scanPass(attendee)).reason).toBe('already_checked_in');
  });

  test('the server decides again after a request has succeeded', async () => {
    server.network = 'down';
    await phone.scanPass(attendee);
    server.network = 'up';

    await phone.engine.syncNow();

    expect((await phone.scanPass(attendee)).isDecidedByServer).toBe(true);
  });

  test('after a lost response, the phone sends its decision under the same id', async () => {
    server.network = 'losingResponses';
    const { id } = await phone.scanPass(attendee);
    await flushTasks();

    expect(listSentOperations(server)).toMatchObject([
      { id, payload: { admitted: null } },
      { id, payload: { admitted: true } },
    ]);
    expect(phone.operations).toMatchObject([{ id }]);
  });

  test('the phone ignores the provisional record of its own scan in the cache', async () => {
    server.network = 'hanging';
    const decision = phone.scanPass(attendee);
    await flushTasks();
    const id = [...phone.storage.values.keys()].at(-1)!.split('/').at(-1)!;
    await phone.engine.state.saveAttendee(
      server.saveAttendee({ ...attendee, checkIns: [buildCheckIn({ id })] }),
    );

    await jest.advanceTimersByTimeAsync(LIVE_DECISION_TIMEOUT_MS);

    expect(await decision).toMatchObject({ id, reason: null });
  });

  test('a scan that was waiting for the server is refused after a restart', async () => {
    server.network = 'hanging';
    void phone.scanPass(attendee);
    await flushTasks();

    const restartedPhone = await phone.restart({ isOnline: false });

    expect(restartedPhone.operations).toMatchObject([{ payload: { admitted: false } }]);
    expect((await restartedPhone.scanPass(attendee)).reason).toBeNull();
  });
});

describe('offline', () => {
  test('twenty simultaneous reads of one pass give one green', async () => {
    phone.goOffline();

    const decisions = await Promise.all(Array.from({ length: 20 }, () => phone.scanPass(attendee)));

    expect(decisions.filter(({ reason }) => reason === null)).toHaveLength(1);
  });

  test('a scan that cannot be stored rejects and admits nobody', async () => {
    phone.goOffline();
    failWriteAfter(0);

    await expect(phone.scanPass(attendee)).rejects.toThrow('The disk is full.');
    expect(isCheckedIn(phone.snapshot.findById(attendee.id)!)).toBe(false);
  });

  test('a restart without a network keeps the list and the admissions', async () => {
    phone.goOffline();
    await phone.scanPass(attendee);

    const restartedPhone = await phone.restart({ isOnline: false });

    expect((await restartedPhone.scanPass(attendee)).reason).toBe('already_checked_in');
  });

  test('an undo takes effect at once and reaches the server later', async () => {
    const { id } = await phone.scanPass(attendee);
    phone.goOffline();

    await undoCheckIns(phone.engine, attendee, [id]);
    expect(phone.snapshot.findById(attendee.id)?.checkIns).toMatchObject([
      { undoneByName: 'Maya' },
    ]);
    await phone.goOnline();

    expect(isCheckedIn(getServerRow())).toBe(false);
  });

  test('an invited attendee holds a seat from the scan until its undo', async () => {
    const invitee = server.addAttendee(event, { status: 'invited', seatTakenAt: null });
    await phone.engine.syncNow();
    phone.goOffline();

    const { id, attendee: admitted } = await phone.scanPass(invitee);
    await undoCheckIns(phone.engine, invitee, [id]);

    expect(admitted?.status).toBe('registered');
    expect(phone.snapshot.findById(invitee.id)?.status).toBe('invited');
  });

  test('a phone whose clock is an hour slow records the time of the server', async () => {
    server.clockOffsetMs = HOUR_MS;
    await phone.engine.syncNow();
    const restartedPhone = await phone.restart({ isOnline: false });

    expect((await restartedPhone.scanPass(attendee)).scannedAt).toBe(getIsoTime(HOUR_MS));
  });
});

describe('walk-ins', () => {
  test('a walk-in and its check-in are one operation', async () => {
    phone.goOffline();

    const { attendee: guest } = await phone.addWalkIn();
    expect(phone.operations).toMatchObject([{ type: 'walk_in', payload: { admitted: true } }]);
    await phone.goOnline();

    expect(isCheckedIn(server.attendees.get(guest!.id)!)).toBe(true);
  });

  test('offline, queued walk-ins count toward the capacity', async () => {
    await launchPhone({ capacity: 2 });
    phone.goOffline();

    const decisions = [await phone.addWalkIn(), await phone.addWalkIn()];

    expect(decisions.map(({ reason }) => reason)).toEqual([null, 'capacity_full']);
    expect(phone.snapshot.attendees).toHaveLength(2);
  });

  test('online, the server refuses a walk-in for a seat that the cache shows as free', async () => {
    await launchPhone({ capacity: 2 });
    server.addAttendee(event);

    expect(await phone.addWalkIn()).toMatchObject({ reason: 'capacity_full', attendee: undefined });
  });

  test('a priced walk-in is saved as pending and is not admitted', async () => {
    await launchPhone({ ticketTypes: [buildTicketType({ isPriced: true })] });
    phone.goOffline();

    const { reason, attendee: guest } = await phone.addWalkIn();

    expect([reason, guest?.paymentStatus]).toEqual(['unpaid', 'pending']);
    expect(isCheckedIn(guest!)).toBe(false);
  });

  test('a known email names the existing attendee and queues nothing', async () => {
    phone.goOffline();

    await expect(phone.addWalkIn('Amara@example.org')).rejects.toMatchObject({
      code: 'duplicate_email',
      details: { attendeeId: attendee.id },
    });
    expect(phone.operations).toEqual([]);
  });
});

describe('attendee changes while offline', () => {
  test('an attendee who was added can be scanned before either has been sent', async () => {
    phone.goOffline();
    const { attendeeId } = await addAttendee(phone.engine, event, event.ticketTypes[0]!, {
      firstName: 'Mei',
    });

    await phone.scanPass(phone.snapshot.findById(attendeeId)!);
    await phone.goOnline();

    expect(isCheckedIn(server.attendees.get(attendeeId)!)).toBe(true);
  });

  test('a queued edit leaves the fields that another phone has changed', async () => {
    phone.goOffline();
    await editAttendee(phone.engine, event, attendee, { company: 'Northwind Labs' });
    server.saveAttendee({ ...attendee, staffNote: 'VIP' });

    await phone.goOnline();

    expect(getServerRow()).toMatchObject({ company: 'Northwind Labs', staffNote: 'VIP' });
  });

  test('a seat holder changes ticket type at an event that is over capacity', async () => {
    await launchPhone({ capacity: 1, ticketTypes: [buildTicketType(), buildTicketType()] });
    await phone.engine.state.saveAttendee(server.addAttendee(event));
    phone.goOffline();
    const ticketTypeId = event.ticketTypes[1]!.id;

    await editAttendee(phone.engine, event, attendee, { ticketTypeId });

    expect(phone.snapshot.findById(attendee.id)?.ticketTypeId).toBe(ticketTypeId);
  });
});
