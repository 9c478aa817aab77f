import { httpClient } from '../src/api/client';
import { createSyncTransport } from '../src/api/syncTransport';
import type { Attendee, Event, Operation, User } from '../src/api/types';
import type { PendingOp } from '../src/domain/operations';
import type { AttendeeSnapshot } from '../src/domain/projection';
import { checkInPass, checkInWalkIn, type ScanDecision } from '../src/sync/door';
import type { EventState } from '../src/sync/LocalState';
import { SyncEngine } from '../src/sync/SyncEngine';
import { FakeStorage } from './FakeStorage';
import type { InMemoryServer } from './server/InMemoryServer';

interface PhoneOptions {
  /** The stored values of an earlier launch. */
  storedValues?: Map<string, string>;
  user?: User;
  isOnline?: boolean;
}

/** One launch of the sync engine with an open event and no screens. It needs Jest's fake timers. */
export class TestPhone {
  readonly storage: FakeStorage;
  readonly engine: SyncEngine;
  readonly onAccessLost = jest.fn();
  /** False after a sign-out or a crash: no request goes out and no response is used. */
  hasSession = true;

  constructor(
    private readonly server: InMemoryServer,
    private readonly event: Event,
    private readonly options: PhoneOptions = {},
  ) {
    httpClient.defaults.adapter = server.adapter;
    this.storage = new FakeStorage(options.storedValues);
    this.engine = new SyncEngine({
      user: options.user ?? server.user,
      deviceId: 'door-1',
      storage: this.storage,
      transport: createSyncTransport('door-1', () => this.hasSession),
      onAccessLost: this.onAccessLost,
    });
  }

  get operations(): readonly PendingOp[] {
    return this.engine.state.store.getState().operations;
  }

  get eventState(): EventState {
    return this.engine.state.store.getState().events[this.event.id]!;
  }

  get snapshot(): AttendeeSnapshot {
    return this.eventState.snapshot;
  }

  async launch(): Promise<this> {
    await this.engine.state.load();
    await this.engine.openEvent(this.event.id);
    if (this.options.isOnline ?? true) {
      await this.engine.start();
    }
    return this;
  }

  /** Ends this launch, and returns the next one on the same storage. */
  restart(options: PhoneOptions = {}): Promise<TestPhone> {
    this.terminate();
    const storedValues = new Map(this.storage.values);
    return new TestPhone(this.server, this.event, { storedValues, ...options }).launch();
  }

  terminate(): void {
    this.hasSession = false;
    this.engine.stop();
  }

  goOffline(): void {
    this.engine.stop();
  }

  goOnline(): Promise<void> {
    return this.engine.start();
  }

  scanPass({ passCode }: Pick<Attendee, 'passCode'>): Promise<ScanDecision> {
    return checkInPass(this.engine, this.event, passCode);
  }

  addWalkIn(email: string | null = null): Promise<ScanDecision> {
    const fields = { firstName: 'Sofia', email };
    return checkInWalkIn(this.engine, this.event, this.event.ticketTypes[0]!, fields);
  }
}

/** Lets the requests and storage writes in progress finish, without advancing the clock. */
export async function flushTasks(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

export function listSentOperations(server: InMemoryServer): Operation[] {
  return server
    .listBodies('post /sync')
    .flatMap(body => (body as { operations: Operation[] }).operations);
}
