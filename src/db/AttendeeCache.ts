import type { Attendee } from '../api/types';
import type { AttendeeTable } from '../domain/projection';
import { getAttendeeCachePrefix } from './keys';
import {
  type KeyValueStorage,
  listKeys,
  readJson,
  readJsonByPrefix,
  removeKeys,
  writeJsonEntries,
} from './keyValueStorage';
import { migrateAttendeeChunks } from './migrateAttendeeChunks';
import { Mutex } from './Mutex';
import { type PackedRow, packRow, unpackRow } from './packedRows';

/**
 * A chunk is about 16 KB, so a scan rewrites little and long scan histories stay under 2 MB.
 * The number is part of the storage format: every chunk but the last is full.
 */
const ROWS_PER_CHUNK = 50;

export interface FeedPosition {
  cursor: string;
  /** Whether the feed has been read to its end at least once. */
  isComplete: boolean;
  syncedAt: string | null;
}

/** The server's attendee rows of one event, in memory and in storage. */
export class AttendeeCache implements AttendeeTable {
  readonly rows: Attendee[] = [];
  readonly indexByPassCode = new Map<string, number>();
  position: FeedPosition = { cursor: '', isComplete: false, syncedAt: null };
  isDeleted = false;

  private builtIndexById?: Map<string, number>;
  private readonly unsavedChunkIndexes = new Set<number>();
  private readonly mutex = new Mutex();
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    private readonly eventId: string,
  ) {
    this.prefix = getAttendeeCachePrefix(userId, eventId);
  }

  /** Built at its first use, since the scanner starts with lookups by pass code alone. */
  get indexById(): ReadonlyMap<string, number> {
    this.builtIndexById ??= new Map(this.rows.map((row, index) => [row.id, index]));
    return this.builtIndexById;
  }

  async load(): Promise<void> {
    await migrateAttendeeChunks(this.storage, this.prefix);
    const [chunks, position] = await Promise.all([
      readJsonByPrefix<PackedRow[]>(this.storage, `${this.prefix}rows/`),
      readJson<FeedPosition>(this.storage, `${this.prefix}position`),
    ]);
    const orderedChunks = Array.from({ length: chunks.size }, (_, index) => chunks.get(`${index}`));
    if (orderedChunks.includes(undefined)) {
      // Only an interrupted deletion leaves a gap.
      return this.removeStoredKeys();
    }
    for (const chunk of orderedChunks) {
      chunk?.forEach(values => this.setRow(this.rows.length, unpackRow(values, this.eventId)));
    }
    this.position = position ?? this.position;
  }

  /** Stores each row whose revision is higher than the cached one. Returns whether any was. */
  saveRows(rows: readonly Attendee[]): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      if (this.isDeleted) {
        return false;
      }
      for (const row of rows) {
        const index = this.indexById.get(row.id) ?? this.rows.length;
        if (row.revision > (this.rows[index]?.revision ?? -1)) {
          this.setRow(index, row);
          this.unsavedChunkIndexes.add(Math.floor(index / ROWS_PER_CHUNK));
        }
      }
      const chunkIndexes = [...this.unsavedChunkIndexes];
      await writeJsonEntries(
        this.storage,
        chunkIndexes.map(index => [
          `${this.prefix}rows/${index}`,
          this.rows.slice(index * ROWS_PER_CHUNK, (index + 1) * ROWS_PER_CHUNK).map(packRow),
        ]),
      );
      this.unsavedChunkIndexes.clear();
      return chunkIndexes.length > 0;
    });
  }

  /** Call it after `saveRows` has succeeded: a stored cursor must never be ahead of the rows. */
  savePosition(position: FeedPosition): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.isDeleted) {
        await this.storage.setItem(`${this.prefix}position`, JSON.stringify(position));
        this.position = position;
      }
    });
  }

  deleteAll(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.isDeleted = true;
      await this.removeStoredKeys();
    });
  }

  private async removeStoredKeys(): Promise<void> {
    await this.storage.removeItem(`${this.prefix}position`);
    await removeKeys(this.storage, await listKeys(this.storage, this.prefix));
  }

  private setRow(index: number, row: Attendee): void {
    this.rows[index] = row;
    this.builtIndexById?.set(row.id, index);
    this.indexByPassCode.set(row.passCode, index);
    for (const passCode of row.replacedPassCodes) {
      this.indexByPassCode.set(passCode, index);
    }
  }
}
