/** The controls that fill the server and read it back. */
import { randomUUID } from 'node:crypto';
import { allPages, positionsFor, t } from '@fleet-tyres/shared';
import { createOrganisation } from '../../../src/services/organisations';
import { alertsOf } from './alerts';
import type { Server } from './server';
import { query } from './sqlite';

const sampleEmail = (role: string) => `${role}${query('select id from users').length + 1}@example.com`;

const idsIn = (table: string, orgId: string, condition = 'true'): string[] =>
  query(`select id from ${table} where "orgId" = ? and ${condition} order by rowid`, orgId).map(
    ({ id }) => id,
  );

export function fixturesOf({ backend, manage }: Server) {
  /** In the order in which they were stored. */
  async function listed(table: string, orgId: string, call: string) {
    const items = await allPages((after) => manage(orgId, call, { query: { after } }));
    const byId = new Map(items.map((item) => [item.id, item]));
    return idsIn(table, orgId).flatMap((id) => byId.get(id) ?? []);
  }

  async function findVehicle(id: string) {
    const [row] = query('select "orgId" from vehicles where id = ?', id);
    return row && manage(row.orgId, 'getVehicle', { params: { id } });
  }

  const lists = {
    async vehicles(orgId) {
      const vehicles = [];
      for (const id of idsIn('vehicles', orgId, 'not deleted')) vehicles.push(await findVehicle(id));
      return vehicles;
    },
    defects: (orgId) => listed('defects', orgId, 'searchDefects'),
    inspections: (orgId) => listed('inspections', orgId, 'listInspections'),
    schedules: (orgId) => listed('schedules', orgId, 'searchSchedules'),
    users: (orgId) => listed('users', orgId, 'listUsers'),
    deletionRequests: (orgId) => listed('deletion_requests', orgId, 'listDeletionRequests'),
    photoIds: (orgId) => idsIn('photos', orgId),
    alerts: alertsOf,
  };

  return {
    findVehicle,
    async addOrganisation(options) {
      const { orgId } = await createOrganisation(backend, {
        name: 'Sample Haulage',
        timeZone: 'Europe/London',
        managerEmail: sampleEmail('manager'),
        managerName: 'Sample Manager',
        ...options,
      });
      const { organisation, user: manager } = await manage(orgId, 'me');
      const [depot] = await listed('depots', orgId, 'listDepots');
      return { organisation, depot, manager };
    },
    addDepot: (orgId, name) => manage(orgId, 'addDepot', { body: { name } }),
    addUser(orgId, { role, ...fields }) {
      const body = { role, name: `Sample ${t(`role.${role}`)}`, email: sampleEmail(role), ...fields };
      return manage(orgId, 'addUser', { body });
    },
    addVehicle(orgId, { layoutCode = '2-4', targetKpa = 800, ...fields }) {
      const body = {
        id: randomUUID(),
        depotId: idsIn('depots', orgId)[0],
        type: 'rigid',
        layoutCode,
        positions: positionsFor(layoutCode, () => targetKpa),
        updatedAt: new Date(backend.now()).toISOString(),
        ...fields,
      };
      return manage(orgId, 'addVehicle', { body });
    },
    storedIds: (orgId) =>
      ['defects', 'defect_events', 'inspections', 'schedules', 'photos'].flatMap((table) =>
        idsIn(table, orgId),
      ),
    async stored(orgId, names) {
      const found = {};
      for (const name of names ?? Object.keys(lists)) found[name] = await lists[name](orgId);
      return found;
    },
  };
}
