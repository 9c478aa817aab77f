import { ApiError } from './ApiError';
import { callApi } from './client';
import type { Operation, Schemas } from './types';

/** The calls that the sync engine makes. Each rejects with an ApiError. */
export interface SyncTransport {
  sendOperations(operations: Operation[], timeoutMs?: number): Promise<Schemas['SyncResult']>;
  fetchFeedPage(eventId: string, cursor: string): Promise<Schemas['FeedPage']>;
}

const FEED_TIMEOUT_MS = 60_000;

/** `isOwnSession` keeps an upload in progress from continuing under another user's token. */
export function createSyncTransport(deviceId: string, isOwnSession: () => boolean): SyncTransport {
  return {
    sendOperations: async (operations, timeoutMs) => {
      if (!isOwnSession()) {
        const message = 'The author of the operations is not signed in.';
        throw new ApiError({ code: 'not_authenticated', message, details: {} }, 401);
      }
      return callApi('post', '/sync', { body: { deviceId, operations }, timeoutMs });
    },
    fetchFeedPage: (eventId, cursor) =>
      callApi('get', '/events/{eventId}/attendees', {
        path: { eventId },
        query: { cursor },
        timeoutMs: FEED_TIMEOUT_MS,
      }),
  };
}
