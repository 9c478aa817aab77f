import { buildAttendee, buildEvent } from '../../test/factories';
import { FakeStorage } from '../../test/FakeStorage';
import { AttendeeCache } from './AttendeeCache';

const PREFIX = 'v1/users/user/cache/events/event/';
const POSITION = { cursor: '7', isComplete: true, syncedAt: null };
const event = buildEvent();
const rows = Array.from({ length: 1_150 }, () => buildAttendee(event));

/** Format v1, in the key order of the phone's storage: `chunks/10` comes before `chunks/2`. */
function buildStorage(): FakeStorage {
  const chunks = Array.from({ length: 12 }, (_, index): [string, string] => [
    `${PREFIX}chunks/${index}`,
    JSON.stringify(rows.slice(index * 100, (index + 1) * 100)),
  ]);
  return new FakeStorage(
    new Map([...chunks.sort(), [`${PREFIX}position`, JSON.stringify(POSITION)]]),
  );
}

async function loadCache(storage: FakeStorage): Promise<AttendeeCache> {
  const cache = new AttendeeCache(storage, 'user', 'event');
  await cache.load();
  return cache;
}

test('a cache in format v1 opens whole', async () => {
  const cache = await loadCache(buildStorage());

  expect(cache).toMatchObject({ rows, position: POSITION });
});

test('a changed row replaces its stored version', async () => {
  const storage = buildStorage();
  const changedRow = { ...rows[1_020]!, firstName: 'Changed', revision: 1_000_000 };

  await (await loadCache(storage)).saveRows([changedRow]);

  expect((await loadCache(storage)).rows).toEqual(
    rows.map(row => (row.id === changedRow.id ? changedRow : row)),
  );
});

test('an interrupted deletion is completed at the next load', async () => {
  const storage = buildStorage();
  await storage.removeMany([`${PREFIX}position`, `${PREFIX}chunks/1`]);

  const cache = await loadCache(storage);

  expect([cache.rows, await storage.getAllKeys()]).toEqual([[], []]);
});
