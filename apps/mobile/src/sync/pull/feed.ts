import { FEEDS, LIMITS, type Feed, type FeedName, type Role } from '@fleet-tyres/shared';
import type { ListRecords } from '../lists';
import { storeServerChanges } from '../server-changes';
import type { WorkspaceState } from '../state';
import { currentMark } from '../store/cache';
import type { Cursor } from '../store/sharded-list';

/** Pages start small and double, so that a first pull on a weak link soon has something to show. */
const FIRST_PAGE_SIZE = 50;

/**
 * Brings a cache up to date, showing each page as it comes. A feed that starts again (the first time, after
 * an upgrade or a restore, or for a new role) replaces the cache, but only once it is complete.
 * `beforeDropping` sees the records that it lacked before they go.
 */
export function followFeed<Name extends FeedName>(
  state: WorkspaceState,
  name: Name,
  beforeDropping?: (lacking: ListRecords[Name][], isRestored: boolean) => Promise<void>,
): (role: Role) => Promise<void> {
  const cache = state.caches[name];
  let cursor: Cursor | null | undefined;
  let restartMark: number | null = null;
  let isRestored = false;

  async function pullPage(role: Role, limit: number): Promise<Feed<unknown>> {
    const since = cursor?.role === role ? cursor.since : undefined;
    const mark = currentMark();
    const page: Feed<unknown> = await state.connection.api[FEEDS[name].call]({ query: { since, limit } });
    await storeServerChanges(state, { [name]: page, asOf: page.asOf ?? 0 }, mark);
    if (since === undefined || page.reset) restartMark = mark;
    isRestored ||= Boolean(page.reset);
    cursor = { since: page.cursor, role };
    // Until a restarted feed is complete the old cursor stays stored, so that a kill restarts it again.
    const isSettled =
      restartMark === null || (!beforeDropping && cache.unheardSince(restartMark).length === 0);
    if (isSettled) await cache.write(cursor);
    return page;
  }

  return async (role) => {
    cursor ??= await cache.load();
    let limit = FIRST_PAGE_SIZE;
    while ((await pullPage(role, limit)).hasMore) limit = Math.min(limit * 2, LIMITS.pageSize);

    if (restartMark === null) return;
    await beforeDropping?.(cache.unheardSince(restartMark), isRestored);
    cache.drop(cache.unheardSince(restartMark));
    restartMark = null;
    isRestored = false;
    await cache.write(cursor ?? undefined);
  };
}
