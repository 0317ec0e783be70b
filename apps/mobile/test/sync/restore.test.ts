import { expect, test } from 'vitest';
import { WORN } from './support/samples';
import { createYard } from './support/yard';

test('after a restore, each user’s own lost defects and inspections are sent again, and nobody else’s', async () => {
  const yard = createYard();
  const [phone, fitter] = [await yard.phoneOf(yard.inspector), await yard.phoneOf(yard.fitter)];
  const early = await phone.report();
  const backup = yard.backend.snapshot();
  const late = await phone.report({ severity: 'critical', positionCode: 'A2-RO' });
  await phone.inspect({ 'A1-LO': WORN });
  await fitter.sync();
  const before = yard.stored();
  yard.backend.restore(backup);

  await fitter.sync();
  expect(fitter.app.defects.get().map(({ id }) => id)).toEqual([early]);
  await phone.sync();
  await fitter.sync();
  expect(yard.stored()).toMatchObject({ defects: before.defects, inspections: before.inspections });
  expect(phone.sent('addDefect').map(({ input }) => input.body.id)).toEqual([early, late, late]);
  expect([fitter.app.defects.get().length, phone.app.defects.get().length, phone.unsent()]).toEqual([
    3, 3, 0,
  ]);
});

test('a lost defect comes back with the photos that survive, and a note about those that do not', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  const backup = yard.backend.snapshot();
  const [uploaded, waiting] = await phone.photos(2);
  phone.link.inject({ kind: 'network' }, { when: ({ input }) => input?.id === waiting, times: 1 });
  const id = await phone.report({ photoIds: [uploaded, waiting] });
  yard.backend.restore(backup);
  await phone.sync();

  expect(yard.defect(id)).toMatchObject({ photoIds: [waiting], pendingPhotoIds: [] });
  expect(yard.defect(id).events.at(-1).note).toBe('1 photo was lost and will not arrive.');
  expect(phone.unsent()).toBe(0);
});

test('the workshop is told when the backup has a defect but not the photo that followed it', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.link.inject({ kind: 'network' }, { calls: ['uploadPhoto'], times: 1 });
  const id = await phone.report({ photoIds: await phone.photos(1) });
  const backup = yard.backend.snapshot();
  await phone.sync();
  yard.backend.restore(backup);
  await phone.sync();
  expect(yard.defect(id).events.at(-1).note).toBe('1 photo was lost and will not arrive.');
});

test('a manager’s lost vehicle comes back ahead of its defect, and an action that was waiting follows', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.manager);
  const backup = yard.backend.snapshot();
  const [used, unused] = [yard.vehicleNamed('USED'), yard.vehicleNamed('UNUSED')];
  for (const vehicle of [used, unused]) await phone.app.saveVehicle(vehicle);
  const id = await phone.report({ vehicleId: used.id });
  phone.goOffline();
  await phone.act(id, 'reject');
  yard.backend.restore(backup);
  await phone.goOnline();

  expect(yard.defect(id)).toMatchObject({ registration: 'USED', status: 'rejected' });
  expect(phone.app.vehicles.get().map(({ registration }) => registration)).toEqual(['AB12CDE', 'USED']);
  expect(phone.unsent()).toBe(0);
});

test.each(Array.from({ length: 12 }, (_, index) => index + 1))(
  'a kill at write %i of recovering from a restore loses nothing',
  async (nth) => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    const backup = yard.backend.snapshot();
    const inspectionId = yard.newId();
    await phone.report({ inspectionId, positionCode: 'A1-LO' });
    await phone.report();
    await phone.inspect({ 'A1-LO': WORN, 'A1-RO': WORN }, { id: inspectionId });
    const idsOnServer = () =>
      yard
        .stored()
        .defects.map(({ id }) => id)
        .sort();
    const before = idsOnServer();
    yard.backend.restore(backup);
    phone.platform.killAtWrite(nth, 'after');
    await phone.sync();
    expect(phone.platform.isDead()).toBe(true);
    await phone.relaunch();
    expect(idsOnServer()).toEqual(before);
    expect(
      phone.app.defects
        .get()
        .map(({ id }) => id)
        .sort(),
    ).toEqual(before);
  },
);
