import type { Attendee } from '../api/types';
import {
  type KeyValueStorage,
  readJsonByPrefix,
  splitIntoBatches,
  writeJsonEntries,
} from './keyValueStorage';
import { packRow } from './packedRows';

/**
 * Converts each `chunks/<n>` of release 1.0.0, which holds 100 objects, into `rows/<2n>` and
 * `rows/<2n + 1>`, which hold 50 packed rows each. An interrupted run continues at the next call.
 */
export async function migrateAttendeeChunks(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  for (const [index, rows] of await readJsonByPrefix<Attendee[]>(storage, `${prefix}chunks/`)) {
    await writeJsonEntries(
      storage,
      splitIntoBatches(rows.map(packRow), 50).map((chunk, offset) => [
        `${prefix}rows/${2 * Number(index) + offset}`,
        chunk,
      ]),
    );
    await storage.removeItem(`${prefix}chunks/${index}`);
  }
}
