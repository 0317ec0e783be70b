import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addFleet, dumpTables, readingInput, startFleet, vehicleInput } from './support/fleet';
import { noisyJpeg } from './support/images';

async function statusesOf(replies: Promise<Response>[]) {
  return (await Promise.all(replies)).map(({ status }) => status).sort();
}

const eight = <Result>(make: (index: number) => Result) =>
  Array.from({ length: 8 }, (_, index) => make(index));

describe('eight posts at once', () => {
  it('that are identical all succeed, and store one record', async () => {
    const fleet = await startFleet();
    const { server, manager, inspector, depotId, vehicle, clock } = fleet;
    const defect = fleet.defectInput({ severity: 'critical' });
    const schedule = { id: randomUUID(), vehicleId: vehicle.id, dueDate: '2027-03-10', repeatDays: 28 };
    const posts = [
      ['/vehicles', vehicleInput(depotId, 'NEW1', clock.time())],
      ['/defects', defect],
      [
        `/defects/${defect.id}/events`,
        { id: randomUUID(), action: 'note', note: 'Seen', at: clock.time(), revision: 0 },
      ],
      ['/schedules', { items: [{ ...schedule, assigneeId: inspector.id }] }],
      ['/inspections', fleet.inspectionInput({ readings: [readingInput('A1-LO', { tags: ['bulge'] })] })],
      ['/deletion-requests', { id: randomUUID() }],
    ] as const;
    const oneCreated = [...Array(7).fill(200), 201];
    for (const [path, body] of posts)
      expect(await statusesOf(eight(() => manager.post(path, body)))).toEqual(oneCreated);
    const [photoId, photo] = [randomUUID(), await noisyJpeg(320, 240)];
    expect(await statusesOf(eight(() => manager.upload(photoId, photo)))).toEqual(oneCreated);

    const counts = Object.entries(await dumpTables(server)).map(([name, rows]) => [
      name,
      JSON.parse(rows).length,
    ]);
    expect(Object.fromEntries(counts)).toMatchObject({
      ...{ vehicles: 2, defects: 2, defect_events: 3, schedules: 2, inspections: 1 },
      ...{ deletion_requests: 1, photos: 1, mail: 2 },
    });
  });

  it('of one registration make one vehicle, and refuse the others', async () => {
    const { manager, depotId, clock } = await startFleet();
    const replies = eight(() => manager.post('/vehicles', vehicleInput(depotId, 'NEW 1', clock.time())));
    expect(await statusesOf(replies)).toEqual([201, ...Array(7).fill(422)]);
  });

  it('that fail the same tyre make one defect', async () => {
    const { manager, inspect } = await startFleet();
    await Promise.all(eight(() => inspect({ readings: [readingInput('A1-LO', { tags: ['cut'] })] })));
    const { items } = await manager.api.searchDefects({ query: {} });
    expect(items.map(({ events }) => events.length)).toEqual([8]);
  });

  it('from two organisations, of one id or one address, give it to only one of them', async () => {
    const first = await startFleet();
    const fleets = [first, await addFleet(first.server)];
    const id = randomUUID();
    const defects = eight((index) =>
      fleets[index % 2].manager.post('/defects', fleets[index % 2].defectInput({ id })),
    );
    expect(await statusesOf(defects)).toEqual([200, 200, 200, 201, 404, 404, 404, 404]);
    const starter = { name: 'Sample Starter', email: 'starter@example.com', role: 'inspector' };
    const users = eight((index) => fleets[index % 2].manager.post('/users', starter));
    expect(await statusesOf(users)).toEqual([201, ...Array(7).fill(422)]);
  });
});

it('keeps a manager when the last two remove each other at once', async () => {
  const { manager, addPerson, inspector } = await startFleet();
  const deputy = await addPerson('manager', 'Sample Deputy');
  await Promise.allSettled([
    manager.api.removeUser({ params: deputy }),
    deputy.api.removeUser({ params: manager }),
  ]);
  const { items } = await inspector.api.listUsers({ query: {} });
  expect(items.filter(({ role }) => role === 'manager')).toHaveLength(1);
});
