import {
  DEFECT_STATUSES,
  UNRESOLVED,
  compareText,
  type Defect,
  type DefectFilter,
  type DefectStatus,
  type User,
} from '@fleet-tyres/shared';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { Queries } from '../database';
import type { Tables } from '../tables';
import { priorityOf } from './defect-rows';
import { defectRows, withHistory } from './defects';
import { ofVehicle, type FeedRange } from './feed-range';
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
  range: FeedRange,
): Promise<{ seq: number; id: string; defect: Defect }[]> {
  const { after, limit, baseline, closedSince } = range;
  const rows = await defectRows(db)
    .where('defects.orgId', '=', viewer.orgId)
    .where(ofVehicle('defects.vehicleId', range))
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

export const vehicleNames = (
  db: Queries,
  orgId: string,
): Promise<Pick<Tables['vehicles'], 'id' | 'registration' | 'fleetNumber'>[]> =>
  db
    .selectFrom('vehicles')
    .select(['id', 'registration', 'fleetNumber'])
    .where('orgId', '=', orgId)
    .execute();

interface Search {
  key: string;
  match: 'exact' | 'partial';
  /** The vehicles whose registration or fleet number matches in each way. */
  vehicleIds: Record<Search['match'], string[]>;
}

export interface QueueFilter extends DefectFilter {
  raisedFrom?: string;
  raisedBefore?: string;
  search?: Search;
}

/** `matchOf` as a condition. */
function matches(eb: Conditions, { key, match, vehicleIds }: Search): Expression<SqlBool> {
  // These ids come from the database, and there can be more of them than a query may have parameters.
  const isOn = (ids: string[]) =>
    eb.or(
      ids.length > 0
        ? [
            eb(
              'vehicleId',
              'in',
              ids.map((id) => sql.lit(id)),
            ),
          ]
        : [],
    );
  // Any other character is in no reference, and may be a wildcard to `like`.
  const hasReference = (pattern: string) =>
    eb.or(/^[\dA-Z]+$/.test(key) ? [eb('referenceKey', 'like', pattern)] : []);
  const isExact = eb.or([hasReference(key), isOn(vehicleIds.exact)]);
  return match === 'exact'
    ? isExact
    : eb.and([eb.not(isExact), eb.or([hasReference(`%${key}%`), isOn(vehicleIds.partial)])]);
}

function headOfQueue(
  db: Queries,
  viewer: Viewer,
  status: DefectStatus,
  filter: QueueFilter,
  range: PageRange,
) {
  const {
    severity,
    vehicleId,
    depotId,
    reportedBy: reporter,
    assigneeId,
    raisedFrom,
    raisedBefore,
    search,
  } = filter;
  let query = db.selectFrom('defects').select(['priority', 'raisedAt', 'id']).where('status', '=', status);
  // Naming both would let SQLite walk the whole fleet's queue. The service has checked whose vehicle it is.
  query = vehicleId ? query.where('vehicleId', '=', vehicleId) : query.where('orgId', '=', viewer.orgId);
  if (severity?.length) query = query.where('priority', 'in', [...new Set(severity)].map(priorityOf));
  if (reporter) query = query.where((eb) => reportedBy(eb, reporter));
  if (assigneeId === 'none') query = query.where('assigneeId', 'is', null);
  else if (assigneeId) query = query.where('assigneeId', '=', assigneeId);
  if (raisedFrom) query = query.where('raisedAt', '>=', raisedFrom);
  if (raisedBefore) query = query.where('raisedAt', '<', raisedBefore);
  if (search) query = query.where((eb) => matches(eb, search));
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
  filter: QueueFilter,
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
