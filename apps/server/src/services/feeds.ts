import {
  DAY_MS,
  LIMITS,
  canSeeDefect,
  t,
  type Defect,
  type Feed,
  type Schedule,
  type Vehicle,
} from '@fleet-tyres/shared';
import { changedDefects } from '../db/queries/defect-lists';
import type { FeedRange } from '../db/queries/feed-range';
import { feedHead } from '../db/queries/organisations';
import { changedSchedules } from '../db/queries/schedules';
import { changedVehicles, vehicleOf } from '../db/queries/vehicles';
import { timeOf } from './backend';
import { readAs, type Caller, type Scope } from './change';
import { invalidField } from './refusals';

interface FeedQuery {
  since?: string;
  limit: number;
}

/** A changed record. Without an item, it is one that the client must let go. */
interface Entry<Item> {
  seq: number;
  id: string;
  item: Item | null;
}

interface Cursor {
  epoch: string;
  /** The role that it was given to, since what a feed holds depends on that. */
  role: string;
  seq: number;
  baseline: number;
  /** Set when a page ended among the records of one change. */
  id: string;
}

const CURSOR = /^([\w-]+)\.([a-z]+)\.(\d{1,15})\.(\d{1,15})\.([\da-f-]*)$/;

const writeCursor = ({ epoch, role, seq, baseline, id }: Cursor): string =>
  [epoch, role, seq, baseline, id].join('.');

function readCursor(since: string): Cursor {
  const [, epoch, role = '', seq, baseline, id = ''] = CURSOR.exec(since) ?? [];
  if (!epoch) throw invalidField('since', t('server.cursor'));
  return { epoch, role, seq: Number(seq), baseline: Number(baseline), id };
}

function pull<Item>(
  caller: Caller,
  { since, limit }: FeedQuery,
  load: (scope: Scope, range: FeedRange) => Promise<Entry<Item>[]>,
): Promise<Feed<Item>> {
  const given = since ? readCursor(since) : null;
  const { role } = caller.user;
  return readAs(caller, async (scope) => {
    const { epoch, seq: head } = await feedHead(scope.db, scope.orgId);
    // A cursor from the future means a restore whose operator forgot to change the epoch.
    const isLost = given !== null && (given.epoch !== epoch || given.seq > head);
    const start = { epoch, role, seq: 0, id: '' };
    let from: Cursor = { ...start, baseline: head };
    if (given && !isLost)
      from = given.role === role ? given : { ...start, baseline: Math.max(0, given.seq - 1) };

    const entries = await load(scope, {
      after: from.id ? [from.seq, from.id] : [from.seq + 1, ''],
      limit: limit + 1,
      baseline: from.baseline,
      closedSince: timeOf(caller.backend.now() - LIMITS.closedRecordDays * DAY_MS),
    });
    const page = entries.slice(0, limit);
    const last = entries.length > limit ? page.at(-1) : undefined;
    return {
      items: page.flatMap(({ item }) => item ?? []),
      removed: page.filter(({ item, seq }) => !item && seq > from.baseline).map(({ id }) => id),
      cursor: writeCursor(
        last ? { ...from, seq: last.seq, id: last.id } : { ...start, seq: head, baseline: 0 },
      ),
      hasMore: last !== undefined,
      ...(isLost && { reset: true }),
    };
  });
}

export const vehicleFeed = (caller: Caller, query: FeedQuery): Promise<Feed<Vehicle>> =>
  pull(caller, query, async ({ db, orgId }, range) => {
    const rows = await changedVehicles(db, orgId, range);
    return rows.map((row) => ({ seq: row.seq, id: row.id, item: row.deleted ? null : vehicleOf(row) }));
  });

export const scheduleFeed = (caller: Caller, query: FeedQuery): Promise<Feed<Schedule>> =>
  pull(caller, query, async ({ db, orgId }, range) => {
    const rows = await changedSchedules(db, orgId, range);
    return rows.map(({ seq, ...item }) => ({ seq, id: item.id, item }));
  });

export const defectFeed = (caller: Caller, query: FeedQuery): Promise<Feed<Defect>> =>
  pull(caller, query, async ({ db }, range) => {
    const rows = await changedDefects(db, caller.user, range);
    return rows.map(({ seq, id, defect }) => ({
      seq,
      id,
      item: canSeeDefect(caller.user, defect) ? defect : null,
    }));
  });
