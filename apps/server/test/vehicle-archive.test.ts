import { describe, expect, it } from 'vitest';
import { refusedWith, startFleet, vehicleInput } from './support/fleet';

describe('a vehicle', () => {
  it('is not overlooked in a month that it spent archived, even once it is restored', async () => {
    const { manager, vehicle, raise, clock } = await startFleet({ start: '2027-01-10T09:00:00Z' });
    await raise();
    const on = async (day: string) => {
      clock.set(`${day}T09:00:00Z`);
      await manager.signInAgain();
      return manager.api;
    };
    await (await on('2027-02-10')).removeVehicle({ params: vehicle });
    await (await on('2027-04-10')).restoreVehicle({ params: vehicle });
    const counts = [];
    for (const ym of ['2026-12', '2027-01', '2027-02', '2027-03', '2027-04'])
      counts.push((await manager.api.monthReport({ query: { ym } })).overlooked.length);
    expect(counts).toEqual([0, 1, 0, 0, 1]);
  });

  it('comes back archived for a capture, even when another has taken its registration', async () => {
    const { manager, vehicle, addVehicle, raise } = await startFleet();
    await manager.api.removeVehicle({ params: vehicle });
    const successor = await addVehicle('ab12 cde');
    await raise();
    expect(await manager.api.getVehicle({ params: vehicle })).toMatchObject({ archived: true });

    const restore = () => manager.api.restoreVehicle({ params: vehicle });
    await expect(restore()).rejects.toMatchObject(refusedWith(422, 'registration_used'));
    await manager.api.removeVehicle({ params: successor });
    expect(await restore()).toMatchObject({ archived: false });
    await expect(addVehicle('AB12CDE')).rejects.toMatchObject(refusedWith(422, 'registration_used'));
  });

  it('made on a phone with a wrong clock can be edited by that phone before it hears back', async () => {
    const { manager, depotId, clock } = await startFleet();
    const body = vehicleInput(depotId, 'OLD1', '1980-01-01T00:00:00.000Z');
    expect(await manager.api.addVehicle({ body })).toMatchObject({ updatedAt: clock.time() });
    const edit = {
      ...body,
      fleetNumber: '7',
      updatedAt: '1980-01-01T00:05:00.000Z',
      baseUpdatedAt: body.updatedAt,
    };
    const applied = await manager.api.updateVehicle({ params: body, body: edit });
    expect(applied).toMatchObject({ fleetNumber: '7', updatedAt: clock.time() });
    clock.advance(1000);
    expect(await manager.api.updateVehicle({ params: body, body: edit })).toEqual(applied);
  });
});
