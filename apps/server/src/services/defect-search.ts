import {
  addDays,
  matchOf,
  namesOf,
  searchKey,
  startOfDay,
  t,
  type Defect,
  type DefectFilter,
  type Page,
  type User,
} from '@fleet-tyres/shared';
import { groupBy } from 'es-toolkit';
import { pageOfQueue, queueKeyOf, vehicleNames, type QueueFilter } from '../db/queries/defect-lists';
import { getOrganisation } from '../db/queries/organisations';
import { readAs, type Caller, type Scope } from './change';
import { KEY_PART, pageBy, type Ordering, type PageQuery } from './pages';
import { invalidField, refuseForeign, requireStored } from './refusals';

const QUEUE_ORDER = { keyOf: queueKeyOf, parts: [KEY_PART.digit, KEY_PART.time, KEY_PART.id] };

const BEST_FIRST = ['exact', 'partial'] as const;

async function raisedWithin({ db, orgId }: Scope, { from, to }: DefectFilter): Promise<QueueFilter> {
  if (!from && !to) return {};
  if (from && to && to < from) throw invalidField('to', t('invalid.dateOrder'));
  const { timeZone } = await getOrganisation(db, orgId);
  return {
    raisedFrom: from && startOfDay(from, timeZone),
    raisedBefore: to && startOfDay(addDays(to, 1), timeZone),
  };
}

/** The exact matches in queue order, then the partial ones. The cursor starts with which of the two it is in. */
async function pageOfMatches(
  { db, orgId }: Scope,
  user: User,
  key: string,
  query: QueueFilter & PageQuery,
): Promise<Page<Defect>> {
  const vehicles = groupBy(
    await vehicleNames(db, orgId),
    ({ registration, fleetNumber }): string => matchOf([registration, fleetNumber], key) ?? '',
  );
  const vehicleIds = {
    exact: vehicles.exact?.map(({ id }) => id) ?? [],
    partial: vehicles.partial?.map(({ id }) => id) ?? [],
  };
  const order: Ordering<Defect> = {
    keyOf: (defect) => [Number(matchOf(namesOf(defect), key) !== 'exact'), ...queueKeyOf(defect)],
    parts: [KEY_PART.digit, ...QUEUE_ORDER.parts],
  };
  return pageBy(order, query, async ({ after, limit }) => {
    const found: Defect[] = [];
    for (const [index, match] of BEST_FIRST.slice(Number(after?.[0] ?? 0)).entries()) {
      const range = { after: after && index === 0 ? after.slice(1) : null, limit: limit - found.length };
      if (range.limit > 0)
        found.push(...(await pageOfQueue(db, user, { ...query, search: { key, match, vehicleIds } }, range)));
    }
    return found;
  });
}

export const searchDefects = (caller: Caller, query: DefectFilter & PageQuery): Promise<Page<Defect>> =>
  readAs(caller, async (scope) => {
    await requireStored(scope, 'vehicles', [query.vehicleId]);
    await requireStored(scope, 'depots', [query.depotId]);
    await refuseForeign(scope, 'users', [query.reportedBy, query.assigneeId]);
    const filter = { ...query, ...(await raisedWithin(scope, query)) };
    const key = searchKey(query.q ?? '');
    if (key) return pageOfMatches(scope, caller.user, key, filter);
    return pageBy(QUEUE_ORDER, query, (range) => pageOfQueue(scope.db, caller.user, filter, range));
  });
