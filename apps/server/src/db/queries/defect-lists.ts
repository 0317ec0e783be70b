import {
  DEFECT_STATUSES,
  UNRESOLVED,
  compareText,
  type Defect,
  type DefectFilter,
  type DefectStatus,
  type User,
} from '@fleet-tyres/shared';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Queries } from '../database';
import type { Tables } from '../tables';
import { priorityOf } from './defect-rows';
import { defectRows, withHistory } from './defects';
import type { FeedRange } from './feed-range';
import { past, type Key, type PageRange } from './keyset';

type Viewer = Pick<User, 'id' | 'orgId' | 'role'>;

type Conditions = ExpressionBuilder<Tables, 'defects'>;

/** `isReportedBy` as a condition. */
function reportedBy(eb: Conditions, userId: string): Expression<SqlBool> {
  const foundAgain = eb
    .selectFrom('defect_events')
    .select('ordinal')
    .whereRef('defectId', '=', 'defects.id')
    .where('action', '=', 'seen_again')
    .where('userId', '=', userId);
  return eb.or([eb('raisedBy', '=', userId), eb.exists(foundAgain)]);
}

/** `canSeeDefect` as a condition, so that a page is not spent on rows that the viewer may not have. */
const visibleTo = (eb: Conditions, { id, role }: Viewer): Expression<SqlBool> =>
  role === 'inspector' ? eb.or([eb('status', 'in', UNRESOLVED), reportedBy(eb, id)]) : eb.and([]);

export async function changedDefects(
  db: Queries,
  viewer: Viewer,
  { after, limit, baseline, closedSince }: FeedRange,
): Promise<{ seq: number; id: string; defect: Defect }[]> {
  const rows = await defectRows(db)
    .where('defects.orgId', '=', viewer.orgId)
    .where(past(['defects.seq', 'defects.id'], after))
    .where((eb) => {
      const isRecent = eb.or([eb('closedAt', 'is', null), eb('closedAt', '>=', closedSince)]);
      return eb.or([eb('defects.seq', '>', baseline), eb.and([isRecent, visibleTo(eb, viewer)])]);
    })
    .orderBy('defects.seq')
    .orderBy('defects.id')
    .limit(limit)
    .execute();
  const defects = await withHistory(db, rows);
  return defects.map((defect, index) => ({ seq: rows[index]?.seq ?? 0, id: defect.id, defect }));
}

export const queueKeyOf = ({ severity, raisedAt, id }: Defect): Key => [priorityOf(severity), raisedAt, id];

function headOfQueue(
  db: Queries,
  viewer: Viewer,
  status: DefectStatus,
  filter: DefectFilter,
  range: PageRange,
) {
  const { severity, vehicleId, depotId, reportedBy: reporter } = filter;
  let query = db.selectFrom('defects').select(['priority', 'raisedAt', 'id']).where('status', '=', status);
  // Naming both would let SQLite walk the whole fleet's queue. The service has checked whose vehicle it is.
  query = vehicleId ? query.where('vehicleId', '=', vehicleId) : query.where('orgId', '=', viewer.orgId);
  if (severity?.length) query = query.where('priority', 'in', [...new Set(severity)].map(priorityOf));
  if (reporter) query = query.where((eb) => reportedBy(eb, reporter));
  if (depotId) {
    query = query.where((eb) =>
      eb.exists(
        eb
          .selectFrom('vehicles')
          .select('vehicles.id')
          .whereRef('vehicles.id', '=', 'defects.vehicleId')
          .where('depotId', '=', depotId),
      ),
    );
  }
  return query
    .where((eb) => visibleTo(eb, viewer))
    .where(past(['priority', 'raisedAt', 'id'], range.after))
    .orderBy('priority')
    .orderBy('raisedAt')
    .orderBy('id')
    .limit(range.limit)
    .execute();
}

/** The index is in queue order within each status, so a page is a merge of each status's first rows. */
export async function pageOfQueue(
  db: Queries,
  viewer: Viewer,
  filter: DefectFilter,
  range: PageRange,
): Promise<Defect[]> {
  const heads = [];
  for (const status of new Set(filter.status?.length ? filter.status : DEFECT_STATUSES)) {
    heads.push(...(await headOfQueue(db, viewer, status, filter, range)));
  }
  const ids = heads
    .sort((a, b) => a.priority - b.priority || compareText(a.raisedAt, b.raisedAt) || compareText(a.id, b.id))
    .slice(0, range.limit)
    .map(({ id }) => id);
  if (ids.length === 0) return [];
  const rows = await defectRows(db)
    .where('defects.id', 'in', ids)
    .orderBy('priority')
    .orderBy('raisedAt')
    .orderBy('defects.id')
    .execute();
  return withHistory(db, rows);
}
