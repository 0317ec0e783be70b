import { canSeeDefect, type FeedName, type FeedRecord, type User } from '@fleet-tyres/shared';
import type { Queries } from '../db/database';
import { changedDefects } from '../db/queries/defect-lists';
import type { FeedRange } from '../db/queries/feed-range';
import { changedSchedules } from '../db/queries/schedules';
import { changedVehicles, findVehicle, vehicleOf } from '../db/queries/vehicles';

/** A changed record. Without an item, it is one that the client must let go. */
export interface FeedEntry<Item> {
  seq: number;
  id: string;
  item: Item | null;
}

type FeedSource<Item> = (db: Queries, viewer: User, range: FeedRange) => Promise<FeedEntry<Item>[]>;

/** Where each feed's records come from, in commit order. */
export const FEED_SOURCES: { [Name in FeedName]: FeedSource<FeedRecord<Name>> } = {
  async defects(db, viewer, range) {
    const rows = await changedDefects(db, viewer, range);
    return rows.map(({ seq, id, defect }) => ({
      seq,
      id,
      item: canSeeDefect(viewer, defect) ? defect : null,
    }));
  },
  async schedules(db, { orgId }, range) {
    const rows = await changedSchedules(db, orgId, range);
    return rows.map(({ seq, ...item }) => ({ seq, id: item.id, item }));
  },
  async vehicles(db, { orgId }, range) {
    const { vehicleId } = range;
    const rows = vehicleId ? [await findVehicle(db, vehicleId)] : await changedVehicles(db, orgId, range);
    return rows.flatMap((row) =>
      row?.orgId === orgId ? { seq: row.seq, id: row.id, item: row.deleted ? null : vehicleOf(row) } : [],
    );
  },
};
