import {
  indexVehicles,
  t,
  vehicleCondition,
  type FoundVehicles,
  type VehicleQuery,
} from '@fleet-tyres/shared';
import { groupBy, keyBy } from 'es-toolkit';
import {
  pageOfVehicleIds,
  unresolvedMarks,
  vehicleNames,
  vehiclesThatMayBe,
  type VehicleFilter,
} from '../db/queries/vehicle-search';
import { findVehicles, vehicleOf } from '../db/queries/vehicles';
import { readAs, type Caller, type Scope } from './change';
import { invalidField, requireStored } from './refusals';

async function vehiclesInState(
  { db, orgId }: Scope,
  filter: VehicleFilter,
  state: NonNullable<VehicleQuery['state']>,
) {
  const defects = groupBy(await unresolvedMarks(db, orgId), ({ vehicleId }) => vehicleId);
  return (await vehiclesThatMayBe(db, filter, state)).filter((vehicle) => {
    const { status, isGrounded } = vehicleCondition(vehicle, defects[vehicle.id] ?? []);
    return state === 'grounded' ? isGrounded : status === state;
  });
}

/** The whole list is paged by the database. Text and state go through the rules that the phone uses. */
async function findIds(
  scope: Scope,
  query: VehicleQuery,
  start: number,
): Promise<{ ids: string[]; total: number; isSimilar: boolean }> {
  const { q = '', state, limit, depotId, archived } = query;
  const filter = { orgId: scope.orgId, depotId, archived };
  if (!q && !state) return { ...(await pageOfVehicleIds(scope.db, filter, start, limit)), isSimilar: false };

  const index = indexVehicles(
    state ? await vehiclesInState(scope, filter, state) : await vehicleNames(scope.db, filter),
  );
  const matches = index.matches(q);
  const found = matches.length > 0 ? matches : index.similar(q);
  return {
    ids: found.slice(start, start + limit).map(({ id }) => id),
    total: found.length,
    isSimilar: found.length > matches.length,
  };
}

export const searchVehicles = (caller: Caller, query: VehicleQuery): Promise<FoundVehicles> =>
  readAs(caller, async (scope) => {
    const { db, orgId } = scope;
    if (query.after && !/^\d{1,9}$/.test(query.after)) throw invalidField('after', t('server.cursor'));
    await requireStored(scope, 'depots', [query.depotId]);
    const start = Number(query.after ?? 0);
    const { ids, ...counted } = await findIds(scope, query, start);
    if (ids.length === 0) return { items: [], next: null, ...counted };

    const rows = keyBy(await findVehicles(db, ids), ({ id }) => id);
    const defects = groupBy(await unresolvedMarks(db, orgId, ids), ({ vehicleId }) => vehicleId);
    const items = ids.flatMap((id) =>
      rows[id] ? { ...vehicleOf(rows[id]), unresolved: defects[id] ?? [] } : [],
    );
    const end = start + ids.length;
    return { items, next: end < counted.total ? String(end) : null, ...counted };
  });
