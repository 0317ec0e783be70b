/** The controls that fill the server and read it back. */
import { randomUUID } from 'node:crypto';
import { allPages, positionsFor, t } from '@fleet-tyres/shared';
import { createOrganisation } from '../../../src/services/organisations';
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
    async records(orgId) {
      const vehicles = [];
      for (const id of idsIn('vehicles', orgId, 'not deleted')) vehicles.push(await findVehicle(id));
      return {
        vehicles,
        defects: await listed('defects', orgId, 'searchDefects'),
        inspections: await listed('inspections', orgId, 'listInspections'),
        schedules: await listed('schedules', orgId, 'searchSchedules'),
        users: await listed('users', orgId, 'listUsers'),
        deletionRequests: await listed('deletion_requests', orgId, 'listDeletionRequests'),
        photoIds: idsIn('photos', orgId),
      };
    },
  };
}
