import { describe, expect, test } from 'vitest';
import { WORN, answer } from './support/samples';
import { createYard } from './support/yard';

describe('a vehicle that was added in the portal after the backup', () => {
  async function addedSinceBackup(role: 'inspector' | 'manager') {
    const yard = createYard();
    const phone = await yard.phoneOf(yard[role]);
    const backup = yard.backend.snapshot();
    const add = () =>
      yard.backend.addVehicle(yard.organisation.id, { id: yard.newId(), registration: 'LATE1' });
    const vehicle = add();
    await phone.sync();
    return { yard, phone, vehicle, add, restore: () => yard.backend.restore(backup) };
  }

  test.each(['sent', 'unsent'])('comes back as not listed, with an inspector’s %s faults', async (when) => {
    const { yard, phone, vehicle, restore } = await addedSinceBackup('inspector');
    if (when === 'unsent') phone.goOffline();
    const photoIds = await phone.photos(1);
    const id = await phone.report({ vehicleId: vehicle.id, severity: 'critical', photoIds });
    await phone.inspect({ 'A1-LO': WORN }, {}, vehicle);
    restore();
    await phone.goOnline();

    const { vehicleId } = yard.defect(id);
    expect(yard.stored()).toMatchObject({
      vehicles: [{}, { id: vehicleId, registration: 'LATE1', unlisted: true }],
      defects: [{ severity: 'critical' }, { vehicleId, category: 'tread' }],
      photoIds,
    });
    expect([phone.unsent(), [...phone.app.groundedVehicles.get()]]).toEqual([0, [vehicleId]]);
  });

  test('gets its inspection once a manager adds it again', async () => {
    const { yard, phone, vehicle, add, restore } = await addedSinceBackup('inspector');
    await phone.inspect({ 'A1-LO': WORN }, {}, vehicle);
    restore();
    await phone.sync();
    expect(phone.app.outbox.get()).toMatchObject([{ state: 'failed' }]);

    const { id: vehicleId } = add();
    await phone.relaunch();
    expect([yard.stored().defects, phone.unsent()]).toMatchObject([[{ vehicleId }], 0]);
  });

  test('comes back whole from a manager’s phone that holds an unsent report on it', async () => {
    const { yard, phone, vehicle, restore } = await addedSinceBackup('manager');
    phone.goOffline();
    const id = await phone.report({ vehicleId: vehicle.id });
    restore();
    await phone.goOnline();
    expect(yard.stored()).toMatchObject({ vehicles: [{}, vehicle], defects: [{ id }] });
  });
});

test('a lost vehicle stays on the phone until its defects have been queued again, though their feed fails once', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.manager);
  const backup = yard.backend.snapshot();
  const vehicle = yard.vehicleNamed('LATE1');
  await phone.app.saveVehicle(vehicle);
  const id = await phone.report({ vehicleId: vehicle.id });
  yard.backend.restore(backup);
  phone.link.inject(answer(503, 'unavailable'), { calls: ['defectFeed'], times: 1 });
  await phone.sync();
  await phone.sync();
  expect([yard.defect(id)?.registration, phone.unsent()]).toEqual(['LATE1', 0]);
});

test('a report on a lost vehicle goes by registration from a manager who adopts it and never held that vehicle', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  const backup = yard.backend.snapshot();
  const vehicle = yard.backend.addVehicle(yard.organisation.id, { registration: 'LATE1' });
  await phone.sync();
  phone.goOffline();
  const id = await phone.report({ vehicleId: vehicle.id });
  await phone.sessions.signOut();
  yard.backend.restore(backup);
  phone.link.clearFaults();
  await phone.signIn(yard.manager);
  await phone.app.adoptDefects(yard.inspector.id);
  await phone.sync();
  expect([yard.defect(id)?.registration, phone.unsent()]).toEqual(['LATE1', 0]);
});
