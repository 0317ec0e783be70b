import { randomUUID } from 'node:crypto';
import { positionsFor, seenOf, type Role } from '@fleet-tyres/shared';
import { onTestFinished } from 'vitest';
import { deleteMailTo } from '../../src/db/queries/mail';
import { startServer, type TestServer } from './server';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** A clock that stands still until it is moved. */
function stillClock(start = '2027-03-10T09:00:00.000Z') {
  let ms = Date.parse(start);
  return {
    now: () => ms,
    time: () => new Date(ms).toISOString(),
    advance: (by: number) => void (ms += by),
    set: (time: string) => void (ms = Date.parse(time)),
  };
}

export const vehicleInput = (depotId: string, registration: string, updatedAt: string) => ({
  id: randomUUID(),
  depotId,
  registration,
  type: 'rigid' as const,
  layoutCode: '2-4',
  positions: positionsFor('2-4', () => 800),
  updatedAt,
});

export const readingInput = (positionCode: string, fields = {}) => ({
  id: randomUUID(),
  positionCode,
  treadMm: [8, 8, 8] as [number, number, number],
  pressureKpa: 800,
  targetKpa: 800,
  ...fields,
});

/** An organisation with one person in each role, and one vehicle. */
export async function addFleet(server: TestServer, timeZone?: string) {
  const time = () => new Date(server.backend.now()).toISOString();
  const { orgId, depotId, managerEmail } = await server.createOrganisation({ timeZone });

  async function person(email: string) {
    const { api, session } = await server.signIn(email);
    const send = (path: string, init: RequestInit = {}) =>
      fetch(server.url + path, {
        ...init,
        headers: { authorization: `Bearer ${session.accessToken}`, ...init.headers },
      });
    return {
      api,
      session,
      email,
      id: session.user.id,
      send,
      post: (path: string, body: unknown) =>
        send(path, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(body),
        }),
      upload(id: string, bytes: Uint8Array) {
        const body = new FormData();
        body.append('id', id);
        body.append('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
        return send('/photos', { method: 'POST', body });
      },
      /** After the clock has moved past the token's hour. */
      signInAgain: async () => void Object.assign(session, (await server.signIn(email)).session),
    };
  }

  const manager = await person(managerEmail);
  async function addPerson(role: Role, name: string, depotIds = [depotId]) {
    const email = `${role}-${randomUUID()}@example.com`;
    await manager.api.addUser({ body: { name, email, role, depotIds } });
    // Their invitation would be in the way of every test that reads the inbox.
    await server.backend.db.write((db) => deleteMailTo(db, orgId, email));
    return person(email);
  }
  const inspector = await addPerson('inspector', 'Sample Inspector');
  const fitter = await addPerson('maintenance', 'Sample Fitter');
  const addVehicle = (registration: string, depot = depotId) =>
    manager.api.addVehicle({ body: vehicleInput(depot, registration, time()) });
  const vehicle = await addVehicle('AB12CDE');

  const defectInput = (fields = {}) => ({
    id: randomUUID(),
    vehicleId: vehicle.id,
    category: 'damage' as const,
    severity: 'low' as const,
    raisedAt: time(),
    ...fields,
  });
  const inspectionInput = (fields = {}) => ({
    id: randomUUID(),
    vehicleId: vehicle.id,
    startedAt: time(),
    finishedAt: time(),
    readings: [readingInput('A1-LO')],
    ...fields,
  });
  const act = (by: typeof fitter, id: string, action: string, fields = {}) =>
    by.api.addDefectEvent({
      params: { id },
      body: { id: randomUUID(), action: action as 'note', at: time(), revision: 0, ...fields },
    });

  return {
    ...{ orgId, depotId, manager, inspector, fitter, vehicle, addPerson, addVehicle },
    ...{ defectInput, inspectionInput, act },
    raise: (fields = {}, by = inspector) => by.api.addDefect({ body: defectInput(fields) }),
    inspect: (fields = {}, by = inspector) => by.api.addInspection({ body: inspectionInput(fields) }),
    async resolve(id: string, note = 'Tyre replaced') {
      const seen = seenOf(await fitter.api.getDefect({ params: { id } }));
      await act(fitter, id, 'acknowledge', seen);
      return act(fitter, id, 'resolve', { ...seen, note });
    },
    async schedule(dueDate: string, fields = {}) {
      const item = { id: randomUUID(), vehicleId: vehicle.id, dueDate, assigneeId: inspector.id, ...fields };
      return (await manager.api.addSchedules({ body: { items: [item] } })).items[0];
    },
    async signInAgain() {
      for (const each of [manager, inspector, fitter]) await each.signInAgain();
    },
  };
}

/** A server with one fleet and a still clock, stopped when the test ends. */
export async function startFleet(
  options: Parameters<typeof startServer>[0] & { timeZone?: string; start?: string } = {},
) {
  const clock = stillClock(options.start);
  const server = await startServer({ now: clock.now, ...options });
  onTestFinished(() => server.stop());
  return { server, clock, ...(await addFleet(server, options.timeZone)) };
}

/** Every row of every table, as text. */
export const dumpTables = ({ backend }: TestServer) =>
  backend.db.read(async (db) => {
    const dump: Record<string, string> = {};
    for (const { name } of await db.introspection.getTables()) {
      dump[name] = JSON.stringify(
        await db
          .selectFrom(name as 'users')
          .selectAll()
          .execute(),
      );
    }
    return dump;
  });

export const refusedWith = (status: number, code?: string) => ({
  problem: { status, ...(code && { code }) },
});
