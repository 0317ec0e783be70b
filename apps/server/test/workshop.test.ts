/** The rules have their own tests. These check that the server loads, stores and guards what they need. */
import { randomUUID } from 'node:crypto';
import { defectSummary, seenOf } from '@fleet-tyres/shared';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startUpgraded } from './released/index';
import { addFleet, readingInput, refusedWith } from './support/fleet';
import { noisyJpeg } from './support/images';
import { startServer } from './support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

async function setUp() {
  const fleet = await addFleet(server, 'UTC');
  const { manager, vehicle } = fleet;
  return {
    ...fleet,
    act: (by, seen, action, fields = {}) =>
      fleet.act(by, seen.id, action, { ...seenOf(seen), note: 'As found', ...fields }),
    stored: ({ id }) => manager.api.getDefect({ params: { id } }),
    tyres: async () => (await manager.api.getVehicle({ params: { id: vehicle.id } })).tyres,
  };
}

describe('a defect', () => {
  it('is answered after each action exactly as it is stored', async () => {
    const { manager, fitter, addVehicle, raise, act, stored } = await setUp();
    const north = await manager.api.addDepot({ body: { name: 'North' } });
    const vehicleId = (await addVehicle('XY70ZZZ', north.id)).id;
    const photoIds = [randomUUID()];
    let defect = await raise({
      fault: 'flat',
      category: 'pressure',
      photoIds,
      rings: [{ photoId: photoIds[0], x: 0.25, y: 1 }],
    });
    for (const [by, action, fields, expected] of [
      [
        manager,
        'amend',
        { changes: { vehicleId, positionCode: 'A2-LI' } },
        { registration: 'XY70ZZZ', depotName: 'North' },
      ],
      [
        manager,
        'assign',
        { assigneeId: fitter.id },
        { assigneeName: 'Sample Fitter', rings: [{ x: 0.25, y: 1 }] },
      ],
      [fitter, 'wait', { waitingFor: 'parts' }, { waitingFor: 'parts' }],
      [fitter, 'acknowledge', {}, { status: 'acknowledged' }],
      [fitter, 'resolve', { repair: { outcome: 'repaired', pressureKpa: 300 } }, { status: 'acknowledged' }],
      [
        fitter,
        'resolve',
        { repair: { outcome: 'no_fault' } },
        { repair: { outcome: 'no_fault' }, waitingFor: null },
      ],
      [fitter, 'reopen', {}, { repair: null, assigneeId: fitter.id, fault: 'flat' }],
    ]) {
      defect = await act(by, defect, action, fields);
      expect(await stored(defect)).toMatchObject(expected);
      expect(defect).toMatchObject(await stored(defect));
    }
  });

  it('turns its tyre green when replaced, counts one early removal, and undoes both on a reopen', async () => {
    const { manager, fitter, inspect, act, stored, tyres } = await setUp();
    const { readings, finishedAt } = await inspect({
      readings: [
        readingInput('A1-LO', { pressureKpa: 0 }),
        readingInput('A1-RO', { tags: ['cut'], removed: true }),
      ],
    });
    const outcome = async () => [
      (await tyres()).map(({ status }) => status),
      (await manager.api.monthReport({ query: { ym: finishedAt.slice(0, 7) } })).esg.earlyRemovals,
    ];
    const replaced = [];
    for (const { defectId } of readings) {
      const taken = await act(fitter, await stored({ id: defectId }), 'acknowledge');
      replaced.push(await act(fitter, taken, 'resolve', { repair: { outcome: 'replaced', treadMm: 14 } }));
    }
    // The inspection and a repair both record the second tyre's removal.
    expect(await outcome()).toEqual([['ok', 'ok'], 2]);
    await act(fitter, replaced[0], 'reopen');
    expect(await outcome()).toEqual([['fail', 'ok'], 1]);
  });

  it('refuses, and does not store, what could never have applied', async () => {
    const { manager, inspector, fitter, addVehicle, inspect, act, stored } = await setUp();
    const { readings } = await inspect({ readings: [readingInput('A1-LO', { tags: ['cut'] })] });
    const defect = await stored({ id: readings[0].defectId });
    const foreign = await setUp();
    for (const [by, action, fields, status] of [
      [inspector, 'amend', { changes: { severity: 'low' } }, 403],
      [inspector, 'wait', { waitingFor: 'parts' }, 403],
      [manager, 'resolve', {}, 403],
      [manager, 'amend', { changes: { vehicleId: (await addVehicle('XY70ZZZ')).id } }, 422],
      [manager, 'assign', { assigneeId: inspector.id }, 422],
      [fitter, 'resolve', { repair: { outcome: 'replaced', dateCode: '9926' } }, 422],
      [manager, 'amend', { changes: { vehicleId: foreign.vehicle.id } }, 404],
      [manager, 'assign', { assigneeId: foreign.fitter.id }, 404],
      [manager, 'reject', { duplicateOf: (await foreign.raise()).id }, 404],
    ])
      await expect(act(by, defect, action, fields)).rejects.toMatchObject(refusedWith(status));
    expect(await stored(defect)).toEqual(defect);
  });

  it('takes a registration in place of a vehicle, listed or not', async () => {
    const { vehicle, raise } = await setUp();
    const on = (registration) => raise({ vehicleId: undefined, registration });
    expect((await on('ab12 cde')).vehicleId).toBe(vehicle.id);
    const hired = await on('hire 42');
    expect(await on('HIRE-42')).toMatchObject({
      vehicleId: hired.vehicleId,
      registration: 'HIRE 42',
      depotName: 'Main depot',
    });
    await expect(on(undefined)).rejects.toMatchObject({
      problem: { fields: { vehicleId: 'Choose a vehicle' } },
    });
  });
});

it('tells an inspector nothing of someone else’s closed defect, and still keeps what they send', async () => {
  const { manager, inspector, fitter, vehicle, defectInput, raise, resolve, stored } = await setUp();
  const secret = {
    description: 'Behind the depot',
    lat: 51.54321,
    lng: -0.1,
    positionCode: 'A2-LI',
    photoIds: [randomUUID()],
  };
  const seen = await raise(secret, manager);
  await resolve(seen.id);
  expect((await inspector.post('/defects', defectInput({ id: seen.id }))).status).toBe(404);

  const note = { id: randomUUID(), action: 'note', note: 'Still hissing', at: seen.raisedAt, revision: 0 };
  const hidden = [
    'Behind the depot',
    '51.54321',
    'Tyre replaced',
    'Sample Fitter',
    fitter.id,
    manager.id,
    ...secret.photoIds,
  ];
  for (const [body, status] of [
    [note, 201],
    [note, 200],
    [{ ...note, id: seen.events[0].id }, 200],
  ]) {
    const reply = await inspector.post(`/defects/${seen.id}/events`, body);
    const text = await reply.text();
    expect([reply.status, JSON.parse(text)]).toMatchObject([
      status,
      { id: seen.id, withheld: true, events: [{ id: body.id }] },
    ]);
    for (const fact of [...hidden, 'A2-LI', 'AB12CDE', vehicle.id]) expect(text).not.toContain(fact);
  }

  const rise = { ...note, id: randomUUID(), action: 'amend', changes: { severity: 'critical' } };
  const answer = await (await inspector.post(`/defects/${seen.id}/events`, rise)).json();
  const raised = await inspector.api.getDefect({ params: { id: answer.events[0].relatedDefectId } });
  expect(raised).toMatchObject({ status: 'open', severity: 'critical', vehicleId: vehicle.id });
  for (const fact of hidden) expect(JSON.stringify([answer, raised])).not.toContain(fact);
  expect((await stored(seen)).events.slice(3)).toMatchObject([
    { note: 'Still hissing' },
    { action: 'amend' },
  ]);
});

it('stops waiting for a photo that its author withdraws, and shows it if it comes after all', async () => {
  const { inspector, fitter, raise, stored } = await setUp();
  const [lost, kept] = [randomUUID(), randomUUID()];
  const defect = await raise({ photoIds: [lost, kept] });
  const jpeg = await noisyJpeg(32, 24);
  await inspector.upload(kept, jpeg);
  const { cursor } = await fitter.api.defectFeed({ query: {} });

  await expect(fitter.api.withdrawPhoto({ params: { id: lost } })).rejects.toMatchObject(refusedWith(403));
  for (const id of [lost, lost, kept]) await inspector.api.withdrawPhoto({ params: { id } });
  expect((await fitter.api.defectFeed({ query: { since: cursor } })).items).toMatchObject([
    { photoIds: [kept], pendingPhotoIds: [], events: { length: 1 } },
  ]);
  await inspector.upload(lost, jpeg);
  expect((await stored(defect)).photoIds).toEqual([lost, kept]);
});

it('knows the causes and references of the defects that the first release stored', async () => {
  const upgraded = await startUpgraded();
  onTestFinished(() => upgraded.stop());
  const twice = upgraded.answers['/defects/search'].items.find(
    ({ events }) => events[1]?.action === 'seen_again',
  );
  const { items } = await upgraded.manager.searchDefects({ query: { q: twice.reference } });
  expect(items).toMatchObject([{ id: twice.id, causes: [{ fault: 'wornTread' }] }]);
  expect(defectSummary(items[0])).toBe('Tread 1.1/1.1/1.1 mm, below the 1.6 mm limit');
});
