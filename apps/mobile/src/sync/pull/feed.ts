import { FEEDS, LIMITS, type Feed, type FeedName, type Role } from '@fleet-tyres/shared';
import type { ListRecords } from '../lists';
import { storeServerChanges } from '../server-changes';
import type { WorkspaceState } from '../state';
import { mergeCount } from '../store/cache';
import type { Cursor } from '../store/sharded-list';

/** Pages start small and double, so that a first pull on a weak link soon has something to show. */
const FIRST_PAGE_SIZE = 50;

/**
 * Brings a cache up to date, showing each page as it comes. A feed that starts again (the first time, after
 * an upgrade or a restore, or for a new role) replaces the cache, but only once it is complete.
 * `beforeDropping` sees the records that it lacked before they go, and they stay until a pull that `mayDrop`.
 */
export function followFeed<Name extends FeedName>(
  state: WorkspaceState,
  name: Name,
  beforeDropping?: (lacking: ListRecords[Name][], isRestored: boolean) => Promise<void>,
): (role: Role, mayDrop: boolean) => Promise<void> {
  const cache = state.caches[name];
  let cursor: Cursor | null | undefined;
  let mergesAtRestart: number | null = null;
  let isRestored = false;

  async function pullPage(role: Role, limit: number): Promise<Feed<unknown>> {
    const since = cursor?.role === role ? cursor.since : undefined;
    const mergesBefore = mergeCount();
    const page: Feed<unknown> = await state.connection.api[FEEDS[name].call]({ query: { since, limit } });
    await storeServerChanges(state, { [name]: page, asOf: page.asOf ?? 0 }, mergesBefore);
    if (since === undefined || page.reset) mergesAtRestart = mergesBefore;
    isRestored ||= Boolean(page.reset);
    cursor = { since: page.cursor, role };
    // Until a restarted feed is complete the old cursor stays stored, so that a kill restarts it again.
    const isSettled =
      mergesAtRestart === null || (!beforeDropping && cache.notReceivedSince(mergesAtRestart).length === 0);
    if (isSettled) await cache.write(cursor);
    return page;
  }

  return async (role, mayDrop) => {
    cursor ??= await cache.load();
    let limit = FIRST_PAGE_SIZE;
    while ((await pullPage(role, limit)).hasMore) limit = Math.min(limit * 2, LIMITS.pageSize);

    if (mergesAtRestart === null || !mayDrop) return;
    await beforeDropping?.(cache.notReceivedSince(mergesAtRestart), isRestored);
    cache.drop(cache.notReceivedSince(mergesAtRestart));
    mergesAtRestart = null;
    isRestored = false;
    await cache.write(cursor ?? undefined);
  };
}
