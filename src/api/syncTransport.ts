import { ApiError } from './ApiError';
import { callApi } from './client';
import type { Operation, Schemas } from './types';

/** The calls that the sync engine makes. Each rejects with an ApiError. */
export interface SyncTransport {
  sendOperations(operations: Operation[], timeoutMs?: number): Promise<Schemas['SyncResult']>;
  fetchFeedPage(eventId: string, cursor: string): Promise<Schemas['FeedPage']>;
}

const FEED_TIMEOUT_MS = 60_000;

/**
 * A sync can outlast its user's session. `isOwnSession` keeps its requests from going out under
 * the next user's token, and its late responses from refilling a cache that sign-out has deleted.
 */
export function createSyncTransport(deviceId: string, isOwnSession: () => boolean): SyncTransport {
  function requireOwnSession(): void {
    if (!isOwnSession()) {
      const message = 'The user of this sync engine is not signed in.';
      throw new ApiError({ code: 'not_authenticated', message, details: {} }, 401);
    }
  }

  async function callInOwnSession<Body>(sendRequest: () => Promise<Body>): Promise<Body> {
    requireOwnSession();
    const body = await sendRequest();
    requireOwnSession();
    return body;
  }

  return {
    sendOperations: (operations, timeoutMs) =>
      callInOwnSession(() =>
        callApi('post', '/sync', { body: { deviceId, operations }, timeoutMs }),
      ),
    fetchFeedPage: (eventId, cursor) =>
      callInOwnSession(() =>
        callApi('get', '/events/{eventId}/attendees', {
          path: { eventId },
          query: { cursor },
          timeoutMs: FEED_TIMEOUT_MS,
        }),
      ),
  };
}
