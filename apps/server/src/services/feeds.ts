import { t, type Feed, type FeedName, type FeedRecord } from '@fleet-tyres/shared';
import { feedHead } from '../db/queries/organisations';
import { heldSince } from '../db/queries/republish';
import { readAs, type Caller } from './change';
import { FEED_SOURCES } from './feed-sources';
import { invalidField } from './refusals';

export interface FeedQuery {
  since?: string;
  limit: number;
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

export function pullFeed<Name extends FeedName>(
  caller: Caller,
  name: Name,
  { since, limit }: FeedQuery,
): Promise<Feed<FeedRecord<Name>>> {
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

    // Most pulls find that nothing in the organisation has changed.
    const isUpToDate = from.seq === head && !from.id;
    const entries = isUpToDate
      ? []
      : await FEED_SOURCES[name](scope.db, caller.user, {
          after: from.id ? [from.seq, from.id] : [from.seq + 1, ''],
          limit: limit + 1,
          baseline: from.baseline,
          closedSince: heldSince(caller.backend.now()),
        });
    const page = entries.slice(0, limit);
    const last = entries.length > limit ? page.at(-1) : undefined;
    return {
      items: page.flatMap(({ item }) => (item ? [item] : [])),
      removed: page.filter(({ item, seq }) => !item && seq > from.baseline).map(({ id }) => id),
      cursor: writeCursor(
        last ? { ...from, seq: last.seq, id: last.id } : { ...start, seq: head, baseline: 0 },
      ),
      hasMore: last !== undefined,
      asOf: head,
      ...(isLost && { reset: true }),
    };
  });
}
