import { describe, expect, test } from 'vitest';
import { settle } from './support/manual-clock';
import { WORN, answer } from './support/samples';
import { createYard } from './support/yard';

const CUT = {
  fault: 'cut',
  category: 'damage',
  severity: 'critical',
  positionCode: 'A1-LO',
  description: '',
};
const grounded = (phone) => [...phone.app.groundedVehicles.get()].sort();
const tyreOf = (vehicle) => vehicle.tyres.find(({ positionCode }) => positionCode === 'A1-LO');

describe('"Do not drive"', () => {
  test('stays through a pending repair, and through one that a bulge overtook', async () => {
    const yard = createYard();
    const [fitter, inspector] = [await yard.phoneOf(yard.fitter), await yard.phoneOf(yard.inspector)];
    const id = await fitter.report(CUT);
    fitter.goOffline();
    await fitter.act(id, 'resolve');
    expect([fitter.app.defects.find(id).status, grounded(fitter)]).toEqual(['resolved', [yard.vehicle.id]]);

    await inspector.inspect({ 'A1-LO': { tags: ['bulge'] } });
    const marks = new Set();
    fitter.app.groundedVehicles.subscribe(() => marks.add(grounded(fitter).length));
    await fitter.goOnline();
    expect([yard.defect(id).status, [...marks]]).toEqual(['open', [1]]);
    expect(fitter.app.notices.get()).toMatchObject([
      { defectId: id, message: expect.stringContaining('Sample Inspector') },
    ]);

    await fitter.act(id, 'resolve');
    expect(grounded(fitter)).toEqual([]);
  });

  test('is added by a pending report, rise or reopen, whatever is pending after it', async () => {
    const yard = createYard();
    const [second, third] = ['V2', 'V3'].map((registration) =>
      yard.backend.addVehicle(yard.organisation.id, { registration }),
    );
    const phone = await yard.phoneOf(yard.fitter);
    const minor = await phone.report({ vehicleId: second.id });
    const repaired = await phone.report({ ...CUT, vehicleId: third.id });
    await phone.act(repaired, 'resolve');
    phone.goOffline();
    await phone.act(minor, 'amend', { changes: { severity: 'critical' } });
    await phone.act(repaired, 'reopen');
    for (const id of [await phone.report(CUT), minor, repaired]) await phone.act(id, 'resolve');
    expect(grounded(phone)).toEqual([yard.vehicle.id, second.id, third.id].sort());
    await phone.goOnline();
    expect([grounded(phone), phone.app.notices.get()]).toEqual([[], []]);
  });
});

test('a resolve that is refused shows the defect as open, with the reason, until it is retried', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.fitter);
  const id = await phone.report(CUT);
  phone.link.inject(answer(403, 'forbidden'), { calls: ['addDefectEvent'], times: 1 });
  await phone.act(id, 'resolve');
  await phone.relaunch();
  const { status, events, refusedActions } = phone.app.defects.find(id);
  expect([status, events.length, grounded(phone)]).toEqual(['open', 1, [yard.vehicle.id]]);
  expect(refusedActions).toMatchObject([{ reason: 'Sample forbidden' }]);

  await phone.app.retry(refusedActions[0].outboxId);
  await settle();
  expect(phone.app.defects.find(id)).toMatchObject({ status: 'resolved', refusedActions: [] });
});

test.each([
  ['nothing else happens', null, 'resolved'],
  ['the defect rises meanwhile', { severity: 'critical' }, 'open'],
])(
  'resolve, reopen, resolve offline all carry what the server last said, when %s',
  async (_, changes, status) => {
    const yard = createYard();
    const fitter = await yard.phoneOf(yard.fitter);
    const id = await fitter.report();
    const [raise] = yard.defect(id).events;
    fitter.goOffline();
    for (const action of ['resolve', 'reopen', 'resolve']) await fitter.act(id, action);
    if (changes) await (await yard.phoneOf(yard.inspector)).act(id, 'amend', { changes });
    await fitter.goOnline();
    expect(yard.defect(id).status).toBe(status);
    for (const { input } of fitter.sent('addDefectEvent'))
      expect(input.body).toMatchObject({ revision: 0, seenEventId: raise.id });
  },
);

test('a late "Acknowledge and resolve" gives one notice, which follows the defect’s status', async () => {
  const yard = createYard();
  const late = await yard.phoneOf(yard.fitter);
  const id = await late.report();
  const early = await yard.phoneOf(yard.addUser('maintenance', 'Second'));
  late.goOffline();
  await late.act(id, 'resolve');
  await early.act(id, 'resolve');
  await late.goOnline();
  const messages = () => late.app.notices.get().map(({ message }) => message);
  expect(messages()).toEqual([expect.stringMatching(/Sample Second/)]);
  expect(messages()[0]).not.toMatch(/acknowledged|reopened/i);

  await early.act(id, 'reopen');
  await late.sync();
  expect(messages()).toEqual([expect.stringMatching(/reopened/)]);
});

describe('with no signal', () => {
  test('assigning, waiting and a replacement show as the server will have them, and a reopen undoes the tyre', async () => {
    const yard = createYard();
    await (await yard.phoneOf(yard.inspector)).inspect({ 'A1-LO': WORN });
    const phone = await yard.phoneOf(yard.fitter);
    const [{ id }] = phone.app.defects.get();
    phone.goOffline();
    await phone.act(id, 'assign', { assigneeId: yard.fitter.id });
    await phone.act(id, 'wait', { waitingFor: 'parts' });
    expect(phone.app.defects.find(id)).toMatchObject({ assigneeName: 'Sample Fitter', waitingFor: 'parts' });
    await phone.act(id, 'resolve', { repair: { outcome: 'replaced', treadMm: 14 } });
    await phone.relaunch();
    const previewed = { defect: phone.app.defects.find(id), tyre: tyreOf(phone.app.vehicles.get()[0]) };
    expect(previewed.tyre).toMatchObject({ status: 'ok', treadMm: [14, 14, 14] });

    await phone.goOnline();
    expect(previewed).toMatchObject({ defect: yard.defect(id), tyre: tyreOf(yard.stored().vehicles[0]) });
    phone.goOffline();
    await phone.act(id, 'reopen');
    expect(tyreOf(phone.app.vehicles.get()[0])).toMatchObject({ status: 'fail', ...WORN });
  });

  test('a defect moves to a vehicle that is itself unsent, and marks both until the server answers', async () => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.manager);
    const id = await phone.report(CUT);
    phone.goOffline();
    const other = yard.vehicleNamed('NEW1');
    await phone.app.saveVehicle(other);
    await phone.act(id, 'note');
    await phone.act(id, 'amend', { changes: { vehicleId: other.id } });
    await phone.act(id, 'note');
    const moved = [{ registration: 'NEW1', events: { length: 4 } }];
    expect(phone.app.defects.get()).toMatchObject(moved);
    expect(grounded(phone)).toEqual([yard.vehicle.id, other.id].sort());

    await phone.goOnline();
    expect(phone.app.defects.get()).toMatchObject(moved);
    expect([grounded(phone), phone.unsent()]).toEqual([[other.id], 0]);
  });

  test('a critical duplicate raises the unsent minor defect that it names, and goes after it', async () => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.manager);
    const cut = await phone.report(CUT);
    phone.goOffline();
    const valve = await phone.report({ severity: 'low' });
    await phone.act(cut, 'reject', { duplicateOf: valve });
    expect(phone.app.defects.find(valve).severity).toBe('critical');
    await phone.goOnline();
    expect([yard.defect(cut).status, yard.defect(valve).severity]).toEqual(['rejected', 'critical']);
  });
});

test('an inspector’s note on a defect that has closed is sent, and the defect leaves the phone', async () => {
  const yard = createYard();
  const fitter = await yard.phoneOf(yard.fitter);
  const id = await fitter.report();
  const phone = await yard.phoneOf(yard.inspector);
  phone.link.inject({ kind: 'network' }, { calls: ['me'] });
  await fitter.act(id, 'resolve');
  await phone.act(id, 'note', { note: 'While held' });
  expect(phone.app.defects.get()).toEqual([]);
  await phone.act(id, 'note', { note: 'From a draft' });
  expect(yard.defect(id).events.slice(-2)).toMatchObject([{ note: 'While held' }, { note: 'From a draft' }]);
  expect([phone.app.defects.get(), phone.unsent()]).toEqual([[], 0]);
});
