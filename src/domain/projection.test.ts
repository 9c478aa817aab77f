import { buildAttendee, buildEvent, buildUser, getIsoTime } from '../../test/factories';
import { FakeStorage } from '../../test/FakeStorage';
import { AttendeeCache } from '../db/AttendeeCache';
import type { PendingOp } from './operations';
import { projectOperations } from './projection';

test('a row that is cached after a snapshot is not taken for a queued attendee', async () => {
  const event = buildEvent();
  const author = { user: buildUser(), deviceId: 'device' };
  const cache = new AttendeeCache(new FakeStorage(), author.user.id, event.id);
  const { id, firstName, passCode, ticketTypeId } = buildAttendee(event);
  const operation: PendingOp = {
    id: 'operation',
    type: 'create_attendee',
    eventId: event.id,
    payload: { attendee: { id, firstName, passCode, ticketTypeId } },
    sequence: 1,
    createdAt: getIsoTime(),
    attempts: 0,
    lastError: null,
  };
  const snapshot = projectOperations(cache, [operation], author);
  const laterRow = buildAttendee(event);

  await cache.saveRows([laterRow]);

  expect(snapshot.findByPassCode(laterRow.passCode)).toBeUndefined();
});
