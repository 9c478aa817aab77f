import { createStore } from 'zustand/vanilla';
import { ApiError, hasErrorCode } from '../api/ApiError';
import type { SyncTransport } from '../api/syncTransport';
import type { Operation } from '../api/types';
import { FIRST_PULL_DELAY_MS, MIN_PULL_INTERVAL_MS, SYNC_INTERVAL_MS } from '../constants/timing';
import type { KeyValueStorage } from '../db/keyValueStorage';
import { Mutex } from '../db/Mutex';
import type { PendingOp } from '../domain/operations';
import type { Author } from '../domain/projection';
import { getBackoffDelay } from './backoff';
import { FeedReader } from './FeedReader';
import { LocalState, type OperationHints } from './LocalState';
import { Uploader } from './Uploader';

export interface SyncStatus {
  /** False from a failed or timed-out request until a request succeeds. */
  isServerReachable: boolean;
  isSyncing: boolean;
  /** The error that ended the last sync, or null if it succeeded. */
  lastError: unknown;
  /** When the queue was last uploaded since the app started. */
  uploadedAt: string | null;
}

export interface SyncEngineOptions extends Author {
  storage: KeyValueStorage;
  transport: SyncTransport;
  /** Called after the cache of an event that the user may no longer read has been deleted. */
  onAccessLost(eventId: string): void;
}

/** Decides when one user's queue is uploaded and the open event's feed is read. */
export class SyncEngine {
  readonly state: LocalState;
  readonly uploader: Uploader;
  /** Serializes door decisions, so that each one sees the one before it. */
  readonly decisionMutex = new Mutex();
  readonly status = createStore<SyncStatus>(() => ({
    isServerReachable: true,
    isSyncing: false,
    lastError: null,
    uploadedAt: null,
  }));

  private readonly feedReader: FeedReader;
  private readonly syncMutex = new Mutex();
  private openEventId: string | null = null;
  private isRunning = false;
  private failureCount = 0;
  private queuedSync: Promise<void> | null = null;
  private syncTimer?: ReturnType<typeof setTimeout>;
  private pullTimer?: ReturnType<typeof setTimeout>;
  private hasUnreadChanges = false;

  constructor(private readonly options: SyncEngineOptions) {
    const { storage, transport, user, deviceId } = options;
    this.state = new LocalState(storage, { user, deviceId });
    this.uploader = new Uploader(this.state, transport);
    this.feedReader = new FeedReader(this.state, transport);
  }

  /** Whether a door decision should wait for the server. */
  get canReachServer(): boolean {
    return this.isRunning && this.status.getState().isServerReachable;
  }

  /** Syncs now and then periodically. Call it when a network and a valid session exist. */
  start(): Promise<void> {
    this.isRunning = true;
    return this.syncNow();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.syncTimer);
    clearTimeout(this.pullTimer);
    this.pullTimer = undefined;
  }

  async openEvent(eventId: string): Promise<void> {
    this.openEventId = eventId;
    await this.state.loadCache(eventId);
    void this.syncNow();
  }

  closeEvent(eventId: string): void {
    if (this.openEventId === eventId) {
      this.openEventId = null;
    }
  }

  /** Resets the backoff and syncs. It never rejects: `status.lastError` holds the failure. */
  syncNow(): Promise<void> {
    this.failureCount = 0;
    this.uploader.resetBackoff();
    return this.queueSync();
  }

  /** Syncs unless a backoff is running. */
  requestSync(): void {
    if (this.failureCount === 0) {
      void this.queueSync();
    }
  }

  /** Reads the feed promptly, and at most once per MIN_PULL_INTERVAL_MS while calls keep coming. */
  requestPull(): void {
    this.hasUnreadChanges = true;
    if (this.isRunning && this.pullTimer === undefined) {
      this.schedulePull(FIRST_PULL_DELAY_MS);
    }
  }

  async enqueueOperation(operation: Operation, hints?: OperationHints): Promise<void> {
    await this.state.saveOperations([this.state.buildPendingOp(operation, hints)]);
    this.requestSync();
  }

  async retryOperations(operations: readonly PendingOp[]): Promise<void> {
    await this.state.saveOperations(operations.map(item => ({ ...item, attempts: 0 })));
    await this.syncNow();
  }

  markServerUnreachable(): void {
    this.status.setState({ isServerReachable: false });
  }

  private queueSync(): Promise<void> {
    this.queuedSync ??= this.syncMutex.runExclusive(() => {
      this.queuedSync = null;
      return this.runSync();
    });
    return this.queuedSync;
  }

  private async runSync(): Promise<void> {
    if (!this.isRunning) {
      return;
    }
    this.status.setState({ isSyncing: true });
    try {
      await this.decisionMutex.runExclusive(() => this.state.refuseInterruptedScans());
      await this.uploader.uploadDueOperations();
      await this.uploader.sendOperations([]);
      this.status.setState({ isServerReachable: true, uploadedAt: this.state.clock.getIsoTime() });
      await this.pullOpenEvent();
      this.failureCount = 0;
      this.status.setState({ isSyncing: false, lastError: null });
      this.scheduleSync(Math.min(SYNC_INTERVAL_MS, this.uploader.getNextRetryDelay()));
    } catch (error) {
      this.handleFailure(error);
    }
  }

  private handleFailure(error: unknown): void {
    this.failureCount += 1;
    this.status.setState({ isSyncing: false, lastError: error });
    if (error instanceof ApiError) {
      this.markServerUnreachable();
    }
    this.scheduleSync(getBackoffDelay(this.failureCount));
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.syncTimer);
    if (this.isRunning) {
      this.syncTimer = setTimeout(() => this.queueSync(), delayMs);
    }
  }

  private schedulePull(delayMs: number): void {
    this.pullTimer = setTimeout(async () => {
      if (!this.hasUnreadChanges) {
        this.pullTimer = undefined;
        return;
      }
      this.hasUnreadChanges = false;
      await this.pullOpenEvent().catch(() => this.requestSync());
      if (this.isRunning) {
        this.schedulePull(MIN_PULL_INTERVAL_MS);
      }
    }, delayMs);
  }

  private async pullOpenEvent(): Promise<void> {
    const eventId = this.openEventId;
    if (eventId === null) {
      return;
    }
    try {
      await this.feedReader.pullChanges(eventId);
    } catch (error) {
      if (!hasErrorCode(error, 'event_not_found', 'forbidden')) {
        throw error;
      }
      this.closeEvent(eventId);
      await this.state.deleteCache(eventId);
      this.options.onAccessLost(eventId);
    }
  }
}
