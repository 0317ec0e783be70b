import type { FoundVehicle, Vehicle, VehicleQuery } from '@fleet-tyres/shared';
import type { Queries } from '../database';
import { fromJson } from '../tables';
import { severityOf } from './defect-rows';

export type VehicleFilter = Pick<VehicleQuery, 'depotId' | 'archived'> & { orgId: string };

const NAMES = ['id', 'registration', 'fleetNumber'] as const;
type Named = Pick<Vehicle, (typeof NAMES)[number]>;

function filtered(db: Queries, { orgId, depotId, archived }: VehicleFilter) {
  const all = db
    .selectFrom('vehicles')
    .where('orgId', '=', orgId)
    .where('deleted', '=', 0)
    .where('archivedOn', archived ? 'is not' : 'is', null);
  return depotId ? all.where('depotId', '=', depotId) : all;
}

const unresolved = (db: Queries, orgId: string) =>
  db.selectFrom('defects').where('orgId', '=', orgId).where('status', 'in', ['open', 'acknowledged']);

export async function pageOfVehicleIds(
  db: Queries,
  filter: VehicleFilter,
  start: number,
  limit: number,
): Promise<{ ids: string[]; total: number }> {
  const rows = await filtered(db, filter)
    .select('id')
    .orderBy('registrationKey')
    .orderBy('id')
    .limit(limit)
    .offset(start)
    .execute();
  const { total } = await filtered(db, filter)
    .select(({ fn }) => fn.countAll().as('total'))
    .executeTakeFirstOrThrow();
  return { ids: rows.map(({ id }) => id), total: Number(total) };
}

export const vehicleNames = (db: Queries, filter: VehicleFilter): Promise<Named[]> =>
  filtered(db, filter).select(NAMES).execute();

/** Those with an unresolved defect or a tyre of that colour, so that a healthy fleet's tyres are not all parsed. */
export async function vehiclesThatMayBe(
  db: Queries,
  filter: VehicleFilter,
  state: NonNullable<VehicleQuery['state']>,
): Promise<(Named & Pick<Vehicle, 'positions' | 'tyres'>)[]> {
  const rows = await filtered(db, filter)
    .select([...NAMES, 'positions', 'tyres'])
    .where((row) =>
      row.or([
        row('tyres', 'like', `%"${state}"%`),
        row('id', 'in', unresolved(db, filter.orgId).select('vehicleId')),
      ]),
    )
    .execute();
  return rows.map((row) => ({ ...row, positions: fromJson(row.positions), tyres: fromJson(row.tyres) }));
}

/** The unresolved defects of these vehicles, or of the whole fleet. */
export async function unresolvedMarks(
  db: Queries,
  orgId: string,
  vehicleIds?: string[],
): Promise<FoundVehicle['unresolved']> {
  const all = unresolved(db, orgId).select(['vehicleId', 'positionCode', 'status', 'priority']);
  const rows = await (vehicleIds ? all.where('vehicleId', 'in', vehicleIds) : all).execute();
  return rows.map(({ priority, ...row }) => ({ ...row, severity: severityOf(priority) }));
}
