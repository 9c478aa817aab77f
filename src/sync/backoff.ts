import { MAX_BACKOFF_MS, MIN_BACKOFF_MS } from '../constants/timing';

export function getBackoffDelay(failureCount: number): number {
  return Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}
