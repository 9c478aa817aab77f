import { buildCheckIn, getIsoTime } from '../../test/factories';
import { InMemoryServer } from '../../test/server/InMemoryServer';
import { TestPhone } from '../../test/TestPhone';
import type { Attendee, Event } from '../api/types';
import { SYNC_INTERVAL_MS } from '../constants/timing';
import { listConflicts } from '../domain/review';

let server: InMemoryServer;
let event: Event;
let attendee: Attendee;
let phone: TestPhone;

function addAttendees(length: number): Attendee[] {
  return Array.from({ length }, () => server.addAttendee(event));
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new InMemoryServer();
  event = server.addEvent();
  attendee = server.addAttendee(event);
  phone = await new TestPhone(server, event).launch();
});
afterEach(() => jest.clearAllTimers());

describe('the change feed', () => {
  test('is read every 30 seconds', async () => {
    const newAttendee = server.addAttendee(event);

    await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);

    expect(phone.snapshot.findById(newAttendee.id)).toEqual(newAttendee);
  });

  test('is read promptly for a socket event, and once more for a burst of them', async () => {
    server.requests.length = 0;

    for (let index = 0; index < 20; index++) {
      phone.engine.requestPull();
      await jest.advanceTimersByTimeAsync(10);
    }
    await jest.advanceTimersByTimeAsync(5_000);

    expect(server.listBodies('get /events/{eventId}/attendees')).toHaveLength(2);
  });

  test('still delivers a change that is older than the result of a scan', async () => {
    const newAttendee = server.addAttendee(event);
    await phone.scanPass(attendee);

    await phone.engine.syncNow();

    expect(phone.snapshot.findById(newAttendee.id)).toEqual(newAttendee);
  });

  test('a row with a lower revision does not replace the cached one', async () => {
    await phone.scanPass(attendee);

    await phone.engine.state.saveAttendee(attendee);

    expect(phone.snapshot.findById(attendee.id)?.checkIns).toHaveLength(1);
  });

  test('a deleted attendee scans as cancelled', async () => {
    server.saveAttendee({ ...attendee, deletedAt: getIsoTime() });
    await phone.engine.syncNow();
    phone.goOffline();

    expect((await phone.scanPass(attendee)).reason).toBe('cancelled');
  });

  test('an admission by another phone becomes a conflict after the upload', async () => {
    phone.goOffline();
    await phone.scanPass(attendee);
    server.saveAttendee({ ...attendee, checkIns: [buildCheckIn()] });

    await phone.goOnline();

    expect(listConflicts(phone.snapshot.attendees)).toMatchObject([{ id: attendee.id }]);
  });

  test('10,000 attendees fit the limits of the storage and are read after a restart', async () => {
    addAttendees(9_999);
    await phone.engine.syncNow();

    const restartedPhone = await phone.restart({ isOnline: false });

    expect(restartedPhone.snapshot.attendees).toHaveLength(10_000);
  });

  test('a first download that is cut off is incomplete, and resumes after a restart', async () => {
    addAttendees(9);
    server.feedPageSize = 4;
    const newPhone = new TestPhone(server, event);
    newPhone.storage.beforeWrite = () => {
      server.network = 'down';
    };
    await newPhone.launch();
    expect(newPhone.snapshot.attendees).toHaveLength(4);
    expect(newPhone.eventState.isComplete).toBe(false);
    server.network = 'up';
    server.requests.length = 0;

    const restartedPhone = await newPhone.restart();

    expect(restartedPhone.snapshot.attendees).toHaveLength(10);
    expect(restartedPhone.eventState.isComplete).toBe(true);
    expect(server.listBodies('get /events/{eventId}/attendees')).toHaveLength(2);
  });
});
