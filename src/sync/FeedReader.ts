import type { SyncTransport } from '../api/syncTransport';
import { Mutex } from '../db/Mutex';
import type { LocalState } from './LocalState';

/** Reads an event's change feed into its cache. */
export class FeedReader {
  private readonly mutex = new Mutex();

  constructor(
    private readonly state: LocalState,
    private readonly transport: SyncTransport,
  ) {}

  pullChanges(eventId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const cache = await this.state.loadCache(eventId);
      let hasMore = true;
      while (hasMore) {
        const { cursor, isComplete, syncedAt } = cache.position;
        const page = await this.transport.fetchFeedPage(eventId, cursor);
        if (cache.isDeleted) {
          return;
        }
        hasMore = page.hasMore;
        await this.state.saveFeedPage(eventId, page.results, {
          cursor: page.cursor,
          isComplete: isComplete || !hasMore,
          syncedAt: hasMore ? syncedAt : this.state.clock.getIsoTime(),
        });
      }
    });
  }
}
