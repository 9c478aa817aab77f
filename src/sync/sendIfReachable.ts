import { isTransientError } from '../api/ApiError';
import type { SyncEngine } from './SyncEngine';

/** Returns null when the server cannot be reached, so that the caller queues the change. */
export async function sendIfReachable<Response>(
  engine: SyncEngine,
  sendRequest: () => Promise<Response>,
): Promise<Response | null> {
  if (!engine.canReachServer) {
    return null;
  }
  try {
    return await sendRequest();
  } catch (error) {
    if (!isTransientError(error)) {
      throw error;
    }
    engine.markServerUnreachable();
    return null;
  }
}
