import { buildAttendee, buildCheckIn, buildEvent } from '../../test/factories';
import { FakeStorage } from '../../test/FakeStorage';
import { AttendeeCache } from './AttendeeCache';

const event = buildEvent();
const PREFIX = `v1/users/user/cache/events/${event.id}/`;
const POSITION = { cursor: '7', isComplete: true, syncedAt: null };
const rows = Array.from({ length: 1_120 }, () =>
  buildAttendee(event, { checkIns: [buildCheckIn()] }),
);

/** The storage of release 1.0.0. In its key order, `chunks/10` comes before `chunks/2`. */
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
  const cache = new AttendeeCache(storage, 'user', event.id);
  await cache.load();
  return cache;
}

test('a cache of release 1.0.0 opens whole', async () => {
  const cache = await loadCache(buildStorage());

  expect(cache).toMatchObject({ rows, position: POSITION });
});

test.each([0, 1, 2, 23])(
  'a conversion that stops after %d writes loses no row',
  async writeCount => {
    const storage = buildStorage();
    let remainingWriteCount = writeCount;
    storage.beforeWrite = () => {
      if (remainingWriteCount-- <= 0) {
        throw new Error('The app has stopped.');
      }
    };
    await expect(loadCache(storage)).rejects.toThrow('The app has stopped.');

    const cache = await loadCache(new FakeStorage(storage.values));

    expect(cache.rows).toEqual(rows);
  },
);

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
