import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { dumpTables, readingInput, startFleet } from './support/fleet';
import { noisyJpeg } from './support/images';

const run = ({ backend }, ...statements: string[]) =>
  backend.db.write(async (db) => {
    for (const statement of statements) await sql.raw(statement).execute(db);
  });

/** Makes each insert into a table fail, until the returned function is called. */
async function breakTable(server, table: string) {
  if (server.databaseUrl) {
    await run(
      server,
      `create function fail() returns trigger language plpgsql as 'begin raise disk_full; end'`,
      `create trigger broken before insert on ${table} execute function fail()`,
    );
    return () => run(server, 'drop function fail cascade');
  }
  await run(
    server,
    `create trigger broken before insert on ${table} begin select raise(abort, 'no room'); end`,
  );
  return () => run(server, 'drop trigger broken');
}

/** SQLite can be given a true "disk is full". PostgreSQL is made to report one. */
async function fillDisk(server) {
  if (server.databaseUrl) return breakTable(server, 'defect_events');
  await run(server, 'pragma max_page_count = 1');
  return () => run(server, 'pragma max_page_count = 1000000');
}

describe('when the disk fails', () => {
  it('an inspection, its defect, its alert and its schedule are stored together or not at all', async () => {
    const { server, inspector, manager, schedule, inspectionInput } = await startFleet();
    await schedule('2027-03-10', { repeatDays: 28 });
    const body = inspectionInput({ readings: [readingInput('A1-LO', { tags: ['bulge'] })] });
    const before = await dumpTables(server);

    // The schedule's repeat is the last row that the transaction writes.
    const mend = await breakTable(server, 'schedules');
    const refused = await inspector.post('/inspections', body);
    expect([refused.status, (await refused.json()).error.code]).toEqual([500, 'internal']);
    expect(await dumpTables(server)).toEqual(before);

    await mend();
    expect((await inspector.post('/inspections', body)).status).toBe(201);
    expect((await manager.api.overview()).unresolvedBySeverity.critical).toBe(1);
  });

  it('exactly the defects that were confirmed are stored, and the rest go in once there is room', async () => {
    const { server, inspector, defectInput } = await startFleet();
    const bodies = Array.from({ length: 60 }, () => defectInput({ description: 'x'.repeat(500) }));
    const postAll = () =>
      Promise.all(bodies.map(async (body) => (await inspector.post('/defects', body)).status));
    const storedIds = async () =>
      (await inspector.api.defectFeed({ query: {} })).items.map(({ id }) => id).sort();

    const makeRoom = await fillDisk(server);
    const statuses = await postAll();
    expect(statuses).toContain(500);
    const confirmed = bodies.filter((_, index) => statuses[index] === 201);
    expect(await storedIds()).toEqual(confirmed.map(({ id }) => id).sort());

    await makeRoom();
    expect(await postAll()).toEqual(statuses.map((status) => (status === 201 ? 200 : 201)));
    expect(await storedIds()).toHaveLength(60);
  });

  it('a photo that could not be synced is neither confirmed nor served', async () => {
    const { inspector, raise } = await startFleet();
    const [id, photo] = [randomUUID(), await noisyJpeg(320, 240)];
    const defect = await raise({ photoIds: [id] });
    const pending = async () => (await inspector.api.getDefect({ params: defect })).pendingPhotoIds;

    const anyFile = await open(import.meta.filename);
    await anyFile.close();
    const handles = Object.getPrototypeOf(anyFile);
    const realSync = handles.sync;
    const sync = vi.spyOn(handles, 'sync');
    onTestFinished(() => sync.mockRestore());
    for (const failsFor of ['isFile', 'isDirectory']) {
      sync.mockImplementation(async function () {
        if ((await this.stat())[failsFor]())
          throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
        return realSync.call(this);
      });
      expect((await inspector.upload(id, photo)).status).toBe(500);
      expect((await inspector.send(`/photos/${id}`)).status).toBe(404);
      expect(await pending()).toEqual([id]);
    }

    sync.mockRestore();
    expect((await inspector.upload(id, photo)).status).toBe(201);
    expect(await pending()).toEqual([]);
  });
});

it('undoes each write that fails halfway, and none of those that share its commit', async () => {
  const { server, manager, orgId, depotId } = await startFleet();
  const addDepot = (name: string) =>
    server.backend.db.write(async (db) => {
      const insert = (id: string) => db.insertInto('depots').values({ id, orgId, name, active: 1 }).execute();
      await insert(randomUUID());
      if (name === 'Refused') throw new Error(name);
      if (name === 'Clashing') await insert(depotId);
      return name;
    });
  const names = ['A', 'Clashing', 'B', 'C', 'Refused', 'Refused', 'D', 'Clashing'];
  const outcomes = await Promise.all(names.map((name) => addDepot(name).catch(({ message }) => message)));
  expect(outcomes).toEqual(
    names.map((name) => (name === 'Clashing' ? expect.stringMatching(/unique/i) : name)),
  );
  const { items } = await manager.api.listDepots({ query: {} });
  expect(items.map(({ name }) => name)).toEqual(['A', 'B', 'C', 'D', 'Main depot']);
});
