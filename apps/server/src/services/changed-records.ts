import { FEED_NAMES, LIMITS, type ChangedRecords, type User } from '@fleet-tyres/shared';
import type { Queries } from '../db/database';
import type { FeedRange } from '../db/queries/feed-range';
import { heldSince } from '../db/queries/republish';
import { FEED_SOURCES, type FeedEntry } from './feed-sources';

/**
 * The feeds' records that a write changed, read in its own transaction, and at most a page of each.
 * A repeat changes nothing, but its sender never heard what the first post did. So it gets all that the
 * feeds hold of the vehicle that its answer names.
 */
export async function recordsChangedBy(
  { db, seq, at }: { db: Queries; seq: number; at: string },
  viewer: User,
  answer: unknown,
): Promise<ChangedRecords> {
  const held = { limit: LIMITS.pageSize, baseline: seq, closedSince: heldSince(Date.parse(at)) };

  async function listsIn(range: Pick<FeedRange, 'after' | 'vehicleId'>) {
    const lists = [];
    for (const name of FEED_NAMES) {
      const entries: FeedEntry<unknown>[] = await FEED_SOURCES[name](db, viewer, { ...held, ...range });
      const items = entries.flatMap(({ item }) => item ?? []);
      const removed = entries.filter(({ item }) => !item).map(({ id }) => id);
      if (entries.length > 0) lists.push([name, { items, removed }] as const);
    }
    return lists;
  }

  const { id, vehicleId = id } = (answer ?? {}) as { id?: string; vehicleId?: string };
  const changed = await listsIn({ after: [seq, ''] });
  const lists = changed.length === 0 && vehicleId ? await listsIn({ after: null, vehicleId }) : changed;
  return { ...Object.fromEntries(lists), asOf: seq };
}
