import { createStore } from 'zustand/vanilla';
import type { Attendee, Operation } from '../api/types';
import { AttendeeCache, type FeedPosition } from '../db/AttendeeCache';
import { getAttendeeCachePrefix } from '../db/keys';
import { type KeyValueStorage, listKeys } from '../db/keyValueStorage';
import { OperationQueue } from '../db/OperationQueue';
import {
  isScanOperation,
  isUndecided,
  type PendingOp,
  type QueueFields,
} from '../domain/operations';
import { type AttendeeSnapshot, type Author, projectOperations } from '../domain/projection';
import { ServerClock } from './ServerClock';

export interface EventState extends FeedPosition {
  snapshot: AttendeeSnapshot;
}

export interface LocalStateValues {
  /** The queue, without the scans that are waiting for the server's decision. */
  operations: readonly PendingOp[];
  /** The events whose cache is in memory, by id. */
  events: Readonly<Record<string, EventState>>;
}

export type OperationHints = Pick<PendingOp, 'attendeeId' | 'paymentStatus'>;

/** One user's queue and attendee caches, and the store through which screens read them. */
export class LocalState {
  readonly store = createStore<LocalStateValues>(() => ({ operations: [], events: {} }));
  readonly clock: ServerClock;

  private readonly queue: OperationQueue;
  private readonly caches = new Map<string, Promise<AttendeeCache>>();
  private readonly loadedCaches = new Map<string, AttendeeCache>();

  constructor(
    private readonly storage: KeyValueStorage,
    public author: Author,
  ) {
    this.queue = new OperationQueue(storage, author.user.id);
    this.clock = new ServerClock(storage);
  }

  async load(): Promise<void> {
    await Promise.all([this.queue.load(), this.clock.load()]);
    await this.refuseInterruptedScans();
    this.publishChanges([]);
  }

  /**
   * Sets `admitted` to false on each undecided scan. Call it while no decision is in progress:
   * the app stopped or a write failed before those scans showed a card, so nobody was admitted.
   */
  async refuseInterruptedScans(): Promise<void> {
    const interruptedScans = this.queue
      .listOperations()
      .filter(isScanOperation)
      .filter(isUndecided);
    await this.saveOperations(
      interruptedScans.map(
        scan => ({ ...scan, payload: { ...scan.payload, admitted: false } }) as PendingOp,
      ),
    );
  }

  loadCache(eventId: string): Promise<AttendeeCache> {
    let cache = this.caches.get(eventId);
    if (!cache) {
      cache = this.readCache(eventId);
      this.caches.set(eventId, cache);
    }
    return cache;
  }

  async getSnapshot(eventId: string): Promise<AttendeeSnapshot> {
    const cache = await this.loadCache(eventId);
    return this.store.getState().events[eventId]?.snapshot ?? this.projectEvent(eventId, cache);
  }

  buildPendingOp<Item extends Operation>(
    operation: Item,
    hints?: OperationHints,
  ): Item & QueueFields {
    return {
      ...operation,
      ...hints,
      sequence: this.queue.allocateSequence(),
      createdAt: this.clock.getIsoTime(),
      attempts: 0,
      lastError: null,
    };
  }

  async saveOperations(operations: readonly PendingOp[]): Promise<void> {
    await this.queue.saveOperations(operations);
    const visibleOperations = operations.filter(operation => !isUndecided(operation));
    if (visibleOperations.length > 0) {
      this.publishChanges(visibleOperations.map(({ eventId }) => eventId));
    }
  }

  /** Stores the attendees from the operations' results, and only then dequeues the operations. */
  async completeOperations(
    operations: readonly PendingOp[],
    attendees: readonly Attendee[] = [],
  ): Promise<void> {
    for (const eventId of new Set(attendees.map(attendee => attendee.eventId))) {
      const cache = await this.loadCache(eventId);
      await cache.saveRows(attendees.filter(attendee => attendee.eventId === eventId));
    }
    await this.queue.removeOperations(operations.map(({ id }) => id));
    this.publishChanges([...operations, ...attendees].map(({ eventId }) => eventId));
  }

  /** Stores an attendee that an API call returned, so that screens show it before the next pull. */
  saveAttendee(attendee: Attendee): Promise<void> {
    return this.completeOperations([], [attendee]);
  }

  async saveFeedPage(eventId: string, rows: Attendee[], position: FeedPosition): Promise<void> {
    const cache = await this.loadCache(eventId);
    const hasChanges = await cache.saveRows(rows);
    await cache.savePosition(position);
    this.publishChanges(hasChanges ? [eventId] : []);
  }

  async deleteCache(eventId: string): Promise<void> {
    const cache = await this.caches.get(eventId);
    this.caches.delete(eventId);
    this.loadedCaches.delete(eventId);
    this.publishChanges([]);
    await (cache ?? new AttendeeCache(this.storage, this.author.user.id, eventId)).deleteAll();
  }

  async deleteCachesExcept(eventIds: readonly string[]): Promise<void> {
    const prefix = getAttendeeCachePrefix(this.author.user.id);
    const keys = await listKeys(this.storage, prefix);
    const storedIds = keys.map(key => key.slice(prefix.length, key.indexOf('/', prefix.length)));
    for (const eventId of new Set([...storedIds, ...this.caches.keys()])) {
      if (!eventIds.includes(eventId)) {
        await this.deleteCache(eventId);
      }
    }
  }

  private async readCache(eventId: string): Promise<AttendeeCache> {
    const cache = new AttendeeCache(this.storage, this.author.user.id, eventId);
    try {
      await cache.load();
    } catch (error) {
      this.caches.delete(eventId);
      throw error;
    }
    this.loadedCaches.set(eventId, cache);
    this.publishChanges([eventId]);
    return cache;
  }

  private projectEvent(eventId: string, cache: AttendeeCache): AttendeeSnapshot {
    const operations = this.queue.listOperations().filter(item => item.eventId === eventId);
    return projectOperations(cache, operations, this.author);
  }

  private publishChanges(changedEventIds: readonly string[]): void {
    const previousEvents = this.store.getState().events;
    const events: Record<string, EventState> = {};
    for (const [eventId, cache] of this.loadedCaches) {
      const unchanged = changedEventIds.includes(eventId) ? undefined : previousEvents[eventId];
      const snapshot = unchanged?.snapshot ?? this.projectEvent(eventId, cache);
      events[eventId] = { ...cache.position, snapshot };
    }
    const operations = this.queue.listOperations().filter(operation => !isUndecided(operation));
    this.store.setState({ operations, events });
  }
}
