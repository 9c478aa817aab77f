import { ApiError } from '../api/ApiError';
import type { SyncTransport } from '../api/syncTransport';
import type { Operation, OperationResult } from '../api/types';
import { MAX_OPERATION_ATTEMPTS } from '../constants/timing';
import { splitIntoBatches } from '../db/keyValueStorage';
import { isFailed, type PendingOp } from '../domain/operations';
import { getBackoffDelay } from './backoff';
import type { LocalState } from './LocalState';

const OPERATIONS_PER_REQUEST = 250;

/** Sends the queue to the server and records the result of each operation. */
export class Uploader {
  /** When each operation that has failed may be sent again, by id. */
  private readonly retryTimes = new Map<string, number>();

  constructor(
    private readonly state: LocalState,
    private readonly transport: SyncTransport,
  ) {}

  /** Rejects with a transient ApiError, which does not count as a failure of any operation. */
  async uploadDueOperations(): Promise<void> {
    const dueOperations = this.listWaitingOperations().filter(
      ({ id }) => (this.retryTimes.get(id) ?? 0) <= Date.now(),
    );
    for (const operations of splitIntoBatches(dueOperations, OPERATIONS_PER_REQUEST)) {
      await this.uploadBatch(operations);
    }
  }

  /** An empty list only measures the clock and tells the server that this phone is in sync. */
  async sendOperations(
    operations: readonly PendingOp[],
    timeoutMs?: number,
  ): Promise<OperationResult[]> {
    const sentAt = Date.now();
    const { results, serverTime } = await this.transport.sendOperations(
      operations.map(
        ({ id, type, eventId, payload }) => ({ id, type, eventId, payload }) as Operation,
      ),
      timeoutMs,
    );
    await this.state.clock.measureOffset(serverTime, sentAt);
    return results;
  }

  /** Returns the time until a waiting operation is due, or Infinity if none is waiting. */
  getNextRetryDelay(): number {
    return this.listWaitingOperations().reduce(
      (delay, { id }) => Math.min(delay, Math.max((this.retryTimes.get(id) ?? 0) - Date.now(), 0)),
      Infinity,
    );
  }

  resetBackoff(): void {
    this.retryTimes.clear();
  }

  private listWaitingOperations(): PendingOp[] {
    return this.state.store.getState().operations.filter(operation => !isFailed(operation));
  }

  private async uploadBatch(operations: PendingOp[]): Promise<void> {
    let results: OperationResult[];
    try {
      results = await this.sendOperations(operations);
    } catch (error) {
      if (!(error instanceof ApiError) || error.isTransient) {
        throw error;
      }
      results = operations.map(({ id }) => ({ id, status: 'retry', code: error.code }));
    }

    const resultsById = new Map(results.map(result => [result.id, result]));
    const isApplied = ({ id }: PendingOp) => resultsById.get(id)?.status === 'applied';
    await this.state.completeOperations(
      operations.filter(isApplied),
      results.flatMap(result => result.attendee ?? []),
    );
    await this.state.saveOperations(
      operations
        .filter(operation => !isApplied(operation))
        .map(operation => this.recordFailure(operation, resultsById.get(operation.id))),
    );
  }

  private recordFailure(operation: PendingOp, result: OperationResult | undefined): PendingOp {
    const isRejected = result?.status === 'rejected';
    const attempts = isRejected ? MAX_OPERATION_ATTEMPTS : operation.attempts + 1;
    this.retryTimes.set(operation.id, Date.now() + getBackoffDelay(attempts));
    return { ...operation, attempts, lastError: result?.code ?? 'server_error' };
  }
}
