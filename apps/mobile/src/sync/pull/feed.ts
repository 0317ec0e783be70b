import type { Feed, Role } from '@fleet-tyres/shared';
import type { Cache } from '../store/cache';
import type { Cursor } from '../store/shelves';

/**
 * Brings a cache up to date, showing each page as it comes. A feed that starts again (the first time,
 * after a restore, or for a new role) replaces the cache, but only once it is complete. `rescue` sees the
 * records that it lacked before they go.
 */
export function followFeed<Item extends { id: string }>(
  cache: Cache<Item>,
  fetchPage: (since: string | undefined) => Promise<Feed<Item>>,
  rescue?: (lacking: Item[], isRestored: boolean) => Promise<void>,
): (role: Role) => Promise<void> {
  let cursor: Cursor | null | undefined;
  let restartMark: number | null = null;
  let isRestored = false;

  return async (role) => {
    cursor ??= await cache.load();
    let page: Feed<Item>;
    do {
      const since = cursor?.role === role ? cursor.since : undefined;
      const mark = cache.mark();
      page = await fetchPage(since);
      if (since === undefined || page.reset) restartMark = mark;
      isRestored ||= Boolean(page.reset);
      cache.merge(page.items, page.removed, mark);
      cursor = { since: page.cursor, role };
      // While there is clearing up to do the old cursor stays stored, so that a kill restarts the feed.
      const isTidy = restartMark === null || (!rescue && cache.unheardSince(restartMark).length === 0);
      await cache.write(isTidy ? cursor : undefined);
    } while (page.hasMore);

    if (restartMark === null) return;
    await rescue?.(cache.unheardSince(restartMark), isRestored);
    cache.merge(
      [],
      cache.unheardSince(restartMark).map(({ id }) => id),
      restartMark,
    );
    restartMark = null;
    isRestored = false;
    await cache.write(cursor);
  };
}

/** For a short list that comes whole. */
export async function replaceList<Item extends { id: string }>(
  cache: Cache<Item>,
  items: Item[],
): Promise<void> {
  const ids = new Set(items.map(({ id }) => id));
  await prune(cache, ({ id }) => !ids.has(id));
  cache.merge(items, [], cache.mark());
  await cache.write();
}

export async function prune<Item extends { id: string }>(
  cache: Cache<Item>,
  isUnwanted: (item: Item) => boolean,
): Promise<void> {
  await cache.load();
  const unwanted = cache.all().filter(isUnwanted);
  if (unwanted.length === 0) return;
  cache.merge(
    [],
    unwanted.map(({ id }) => id),
    cache.mark(),
  );
  await cache.write();
}
