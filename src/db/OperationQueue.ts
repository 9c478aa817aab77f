import type { PendingOp } from '../domain/operations';
import { getQueuePrefix } from './keys';
import {
  type KeyValueStorage,
  readJsonByPrefix,
  removeKeys,
  writeJsonEntries,
} from './keyValueStorage';
import { Mutex } from './Mutex';

/** One user's durable queue, with one key per operation. Memory changes only after storage has. */
export class OperationQueue {
  private readonly operationsById = new Map<string, PendingOp>();
  private readonly mutex = new Mutex();
  private readonly prefix: string;
  private lastSequence = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = getQueuePrefix(userId);
  }

  async load(): Promise<void> {
    const stored = await readJsonByPrefix<PendingOp>(this.storage, this.prefix);
    for (const operation of [...stored.values()].sort((a, b) => a.sequence - b.sequence)) {
      this.operationsById.set(operation.id, operation);
      this.lastSequence = operation.sequence;
    }
  }

  listOperations(): PendingOp[] {
    return [...this.operationsById.values()];
  }

  allocateSequence(): number {
    this.lastSequence += 1;
    return this.lastSequence;
  }

  /** Adds the operations, or replaces those with the same id. */
  saveOperations(operations: readonly PendingOp[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await writeJsonEntries(
        this.storage,
        operations.map(operation => [this.prefix + operation.id, operation]),
      );
      operations.forEach(operation => this.operationsById.set(operation.id, operation));
    });
  }

  removeOperations(ids: readonly string[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await removeKeys(
        this.storage,
        ids.map(id => this.prefix + id),
      );
      ids.forEach(id => this.operationsById.delete(id));
    });
  }
}
