import type { Attendee } from '../api/types';
import type { AttendeeIndex } from '../domain/projection';
import { getAttendeeCachePrefix } from './keys';
import {
  type KeyValueStorage,
  listKeys,
  readJson,
  readJsonByPrefix,
  removeKeys,
  writeJsonEntries,
} from './keyValueStorage';
import { Mutex } from './Mutex';

/** A chunk is about 60 KB, so a scan rewrites little and long scan histories stay under 2 MB. */
const ROWS_PER_CHUNK = 100;

export interface FeedPosition {
  cursor: string;
  /** Whether the feed has been read to its end at least once. */
  isComplete: boolean;
  syncedAt: string | null;
}

/** The server's attendee rows of one event, in memory and in storage. */
export class AttendeeCache implements AttendeeIndex {
  readonly byId = new Map<string, Attendee>();
  readonly idByPassCode = new Map<string, string>();
  position: FeedPosition = { cursor: '', isComplete: false, syncedAt: null };
  isDeleted = false;

  private readonly chunkIds: string[][] = [];
  private readonly chunkIndexById = new Map<string, number>();
  private readonly unsavedChunkIndexes = new Set<number>();
  private readonly mutex = new Mutex();
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    eventId: string,
  ) {
    this.prefix = getAttendeeCachePrefix(userId, eventId);
  }

  async load(): Promise<void> {
    const chunks = await readJsonByPrefix<Attendee[]>(this.storage, `${this.prefix}chunks/`);
    for (const [chunkIndex, rows] of chunks) {
      rows.forEach(row => this.indexRow(row, Number(chunkIndex)));
    }
    this.position = (await readJson(this.storage, `${this.prefix}position`)) ?? this.position;
  }

  /** Stores each row whose revision is higher than the cached one. Returns whether any was. */
  saveRows(rows: readonly Attendee[]): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      if (this.isDeleted) {
        return false;
      }
      for (const row of rows) {
        if (row.revision > (this.byId.get(row.id)?.revision ?? -1)) {
          const chunkIndex = this.chunkIndexById.get(row.id) ?? this.findChunkWithSpace();
          this.indexRow(row, chunkIndex);
          this.unsavedChunkIndexes.add(chunkIndex);
        }
      }
      const chunkIndexes = [...this.unsavedChunkIndexes];
      await writeJsonEntries(
        this.storage,
        chunkIndexes.map(index => [
          `${this.prefix}chunks/${index}`,
          this.chunkIds[index]?.map(id => this.byId.get(id)),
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
      await this.storage.removeItem(`${this.prefix}position`);
      await removeKeys(this.storage, await listKeys(this.storage, this.prefix));
    });
  }

  private findChunkWithSpace(): number {
    const lastChunkSize = this.chunkIds.at(-1)?.length ?? ROWS_PER_CHUNK;
    return lastChunkSize < ROWS_PER_CHUNK ? this.chunkIds.length - 1 : this.chunkIds.length;
  }

  private indexRow(row: Attendee, chunkIndex: number): void {
    if (!this.byId.has(row.id)) {
      (this.chunkIds[chunkIndex] ??= []).push(row.id);
      this.chunkIndexById.set(row.id, chunkIndex);
    }
    this.byId.set(row.id, row);
    this.idByPassCode.set(row.passCode, row.id);
    row.replacedPassCodes.forEach(passCode => this.idByPassCode.set(passCode, row.id));
  }
}
