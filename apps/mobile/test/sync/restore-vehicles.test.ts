import { describe, expect, test } from 'vitest';
import { WORN } from './support/samples';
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
