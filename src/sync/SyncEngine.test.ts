import { buildUser, getIsoTime } from '../../test/factories';
import { InMemoryServer } from '../../test/server/InMemoryServer';
import { HttpError } from '../../test/server/Router';
import { flushTasks, listSentOperations, TestPhone } from '../../test/TestPhone';
import type { Attendee, Event } from '../api/types';
import { MAX_BACKOFF_MS, MIN_BACKOFF_MS } from '../constants/timing';
import { getCachePrefix, getQueuePrefix } from '../db/keys';
import { isFailed } from '../domain/operations';
import { generatePassCode } from '../domain/passCodes';
import { editAttendee } from './attendeeChanges';
import { getBackoffDelay } from './backoff';

const LONG_OUTAGE_MS = 20 * MAX_BACKOFF_MS;

let server: InMemoryServer;
let event: Event;
let attendee: Attendee;
let phone: TestPhone;

function listStoredKeys(prefix: string): string[] {
  return [...phone.storage.values.keys()].filter(key => key.startsWith(prefix));
}

function failUploads(status: number): void {
  server.addRoute('post', '/sync', () => {
    throw new HttpError(status, 'server_error');
  });
}

async function queueScan(): Promise<void> {
  phone.goOffline();
  await phone.scanPass(attendee);
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new InMemoryServer();
  event = server.addEvent();
  attendee = server.addAttendee(event);
  phone = await new TestPhone(server, event).launch();
});
afterEach(() => jest.clearAllTimers());

describe('uploads', () => {
  test('the backoff doubles from 2 seconds to 5 minutes', () => {
    expect([1, 2, 3, 9, 50].map(getBackoffDelay)).toEqual([2e3, 4e3, 8e3, 300e3, 300e3]);
  });

  test.each([401, 429, 502, 503, 504])('status %d never counts as a failure', async status => {
    await queueScan();
    failUploads(status);

    await phone.goOnline();
    await jest.advanceTimersByTimeAsync(LONG_OUTAGE_MS);

    expect(phone.operations).toMatchObject([{ attempts: 0 }]);
  });

  test.each(['down', 'hanging'] as const)(
    'a network that is %s never counts as a failure',
    async network => {
      await queueScan();
      server.network = network;

      void phone.goOnline();
      await jest.advanceTimersByTimeAsync(LONG_OUTAGE_MS);

      expect(phone.operations).toMatchObject([{ attempts: 0 }]);
    },
  );

  test('an operation is sent ten times, and is then kept as failed', async () => {
    await queueScan();
    failUploads(500);

    await phone.goOnline();
    await jest.advanceTimersByTimeAsync(LONG_OUTAGE_MS);

    expect(listSentOperations(server)).toHaveLength(10);
    expect(phone.operations.filter(isFailed)).toMatchObject([{ lastError: 'server_error' }]);
  });

  test('a rejected operation fails at once and blocks no other', async () => {
    phone.goOffline();
    await editAttendee(phone.engine, event, attendee, { company: 'Northwind Labs' });
    await phone.addWalkIn();
    server.attendees.delete(attendee.id);

    await phone.goOnline();

    expect(phone.operations).toMatchObject([{ lastError: 'attendee_not_found' }]);
    expect(phone.operations.every(isFailed)).toBe(true);
  });

  test('a retry sends a failed operation again', async () => {
    await queueScan();
    const eventsBeforeOutage = server.events;
    server.events = [];
    phone.engine.closeEvent(event.id);
    await phone.goOnline();
    server.events = eventsBeforeOutage;

    await phone.engine.retryOperations(phone.operations.filter(isFailed));

    expect(phone.operations).toEqual([]);
    expect(server.attendees.get(attendee.id)?.checkIns).toHaveLength(1);
  });

  test('reconnecting resets the backoff', async () => {
    await queueScan();
    failUploads(503);
    await phone.goOnline();
    await jest.advanceTimersByTimeAsync(LONG_OUTAGE_MS);
    const sentCount = listSentOperations(server).length;

    await phone.goOnline();
    await jest.advanceTimersByTimeAsync(MIN_BACKOFF_MS);

    expect(listSentOperations(server)).toHaveLength(sentCount + 2);
  });

  test('an operation stays queued until the attendee of its result is stored', async () => {
    await queueScan();
    phone.storage.beforeWrite = () => {
      throw new Error('The disk is full.');
    };
    await phone.goOnline();

    const restartedPhone = await phone.restart({ isOnline: false });

    expect(restartedPhone.operations).toHaveLength(1);
  });

  test('a queue of 1,200 operations survives a restart in order and is uploaded', async () => {
    phone.goOffline();
    const ids = [];
    for (let index = 0; index < 1200; index++) {
      ids.push((await phone.scanPass({ passCode: generatePassCode() })).id);
    }
    expect(listStoredKeys(getQueuePrefix(server.user.id))).toHaveLength(1200);

    const restartedPhone = await phone.restart();

    expect(listSentOperations(server).map(({ id }) => id)).toEqual(ids);
    expect(restartedPhone.operations).toEqual([]);
  });

  test('a slow response does not change the clock offset', async () => {
    server.addRoute('post', '/sync', () => {
      const serverTime = getIsoTime();
      jest.setSystemTime(Date.now() + 10_000);
      return { results: [], serverTime };
    });

    await phone.engine.syncNow();

    expect(phone.engine.state.clock.getTime()).toBe(Date.now());
  });
});

describe('sessions', () => {
  test('an expired session keeps the queue and the cache until the next sign-in', async () => {
    server.isSessionExpired = true;
    expect((await phone.scanPass(attendee)).reason).toBeNull();
    await flushTasks();
    expect(phone.operations).toHaveLength(1);

    server.isSessionExpired = false;
    await phone.goOnline();

    expect(phone.operations).toEqual([]);
  });

  test('another user on the phone sees neither the queue nor the cache', async () => {
    await queueScan();

    const otherPhone = await phone.restart({ user: buildUser(), isOnline: false });

    expect(otherPhone.operations).toEqual([]);
    expect(otherPhone.snapshot.attendees).toEqual([]);
  });

  test('a response that arrives after sign-out neither refills the cache nor dequeues', async () => {
    await queueScan();
    server.addRoute('post', '/sync', async ({ body }) => {
      phone.terminate();
      await phone.engine.state.deleteCachesExcept([]);
      const results = body.operations.map(({ id }) => ({
        id,
        status: 'applied' as const,
        attendee,
      }));
      return { results, serverTime: getIsoTime() };
    });

    await phone.goOnline();

    expect(listStoredKeys(getCachePrefix(server.user.id))).toEqual([]);
    expect(listStoredKeys(getQueuePrefix(server.user.id))).toHaveLength(1);
  });

  test('a removed member uploads the queue and then deletes the cache', async () => {
    await queueScan();
    server.addRoute('get', '/events/{eventId}/attendees', () => {
      throw new HttpError(404, 'event_not_found');
    });

    await phone.goOnline();

    expect(listSentOperations(server)).toHaveLength(1);
    expect(listStoredKeys(getCachePrefix(server.user.id))).toEqual([]);
    expect(phone.onAccessLost).toHaveBeenCalledWith(event.id);
  });
});
