import type { Feed } from '@fleet-tyres/shared';

export interface FeedCopy<Item> {
  items: Item[];
  cursor: string;
}

/** Brings a copy up to date. While nothing changes `items` stays the same array, so nothing is redrawn. */
export async function followFeed<Item extends { id: string }>(
  copy: FeedCopy<Item> | undefined,
  pageSince: (since: string | undefined) => Promise<Feed<Item>>,
): Promise<FeedCopy<Item>> {
  let page = await pageSince(copy?.cursor);
  const hasNews = page.items.length > 0 || page.removed.length > 0 || page.hasMore || page.reset;
  if (copy && !hasNews) return { items: copy.items, cursor: page.cursor };

  const byId = new Map(copy?.items.map((item) => [item.id, item]));
  for (;;) {
    if (page.reset) byId.clear();
    for (const item of page.items) byId.set(item.id, item);
    for (const id of page.removed) byId.delete(id);
    if (!page.hasMore) return { items: [...byId.values()], cursor: page.cursor };
    page = await pageSince(page.cursor);
  }
}
