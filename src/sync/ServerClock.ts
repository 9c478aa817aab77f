import { CLOCK_OFFSET_KEY } from '../db/keys';
import { type KeyValueStorage, readJson } from '../db/keyValueStorage';

/** A smaller change is network latency, and applying it could reorder this phone's scans. */
const MIN_OFFSET_CHANGE_MS = 1_000;

/** The phone's clock, corrected by its offset from the server. */
export class ServerClock {
  private offsetMs = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  async load(): Promise<void> {
    this.offsetMs = (await readJson<number>(this.storage, CLOCK_OFFSET_KEY)) ?? 0;
  }

  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  getIsoTime(): string {
    return new Date(this.getTime()).toISOString();
  }

  /**
   * `serverTime` comes from a response that has just arrived, and `sentAt` is the phone's time of
   * the request. The server read its clock between the two, so a slow response proves no drift.
   */
  async measureOffset(serverTime: string, sentAt: number): Promise<void> {
    const offsetMs = Date.parse(serverTime) - Date.now();
    const maxOffsetMs = Date.parse(serverTime) - sentAt;
    const driftMs = Math.max(offsetMs - this.offsetMs, this.offsetMs - maxOffsetMs);
    if (driftMs >= MIN_OFFSET_CHANGE_MS) {
      this.offsetMs = offsetMs;
      await this.storage.setItem(CLOCK_OFFSET_KEY, JSON.stringify(offsetMs));
    }
  }
}
