import type { Attendee, Operation } from '../api/types';
import { MAX_OPERATION_ATTEMPTS } from '../constants/timing';

export interface QueueFields {
  /** The position in the queue, which does not depend on the phone's clock. */
  sequence: number;
  createdAt: string;
  /** Failures that count toward MAX_OPERATION_ATTEMPTS. */
  attempts: number;
  /** The API error code of the last failure. */
  lastError: string | null;
  /** For an operation whose payload does not name its attendee. */
  attendeeId?: string;
  /** For an attendee that the operation creates or moves to another ticket type. */
  paymentStatus?: Attendee['paymentStatus'];
}

/** An operation in the phone's durable queue. */
export type PendingOp = Operation & QueueFields;

export type ScanOperation = Extract<Operation, { type: 'check_in' | 'walk_in' }>;

export function isScanOperation<Item extends Operation>(
  operation: Item,
): operation is Item & ScanOperation {
  return operation.type === 'check_in' || operation.type === 'walk_in';
}

/** Whether the scan is still waiting for the server's decision, so that no card has shown. */
export function isUndecided(operation: Operation): boolean {
  return isScanOperation(operation) && operation.payload.admitted === null;
}

export function isFailed(operation: PendingOp): boolean {
  return operation.attempts >= MAX_OPERATION_ATTEMPTS;
}
