import { expect, it } from 'vitest';
import { positionsFor } from '@fleet-tyres/shared';
import { hoursAgo, newId, vehicleInput } from '@fleet-tyres/shared/test-samples';
import { at, editOf, newFleet, refusalOf, statusOf, type Target } from './fleet';

const CLASH = { status: 422, code: 'registration_used', message: 'Registration already used' };

export function vehicles(target: () => Target): void {
  it('stores "ab12cde" as AB12CDE, with six positions and no history', async () => {
    const { addVehicle } = await newFleet(target());
    const vehicle = await addVehicle({ registration: ' ab12cde ', fleetNumber: ' ' });
    expect(vehicle).toMatchObject({ registration: 'AB12CDE', fleetNumber: null, archived: false, tyres: [] });
    expect(vehicle.positions).toHaveLength(6);
  });

  it('refuses a registration that is in use, however it is spelled', async () => {
    const { manager, vehicle, addVehicle } = await newFleet(target());
    const holder = await addVehicle({ registration: 'ÄB12CDE' });
    for (const registration of ['äb12 cde', 'A\u0308B-12·CDE']) {
      expect(await refusalOf(addVehicle({ registration }))).toMatchObject(CLASH);
      expect(await refusalOf(manager.updateVehicle(editOf(vehicle, { registration })))).toMatchObject(CLASH);
    }
    expect((await manager.updateVehicle(editOf(holder, { registration: 'äb12 cde' }))).registration).toBe(
      'ÄB12 CDE',
    );
  });

  it('gives a registration to only one of several vehicles sent at once', async () => {
    const { addVehicle } = await newFleet(target());
    const outcomes = await Promise.allSettled([1, 2, 3, 4].map(() => addVehicle({ registration: 'RACE1' })));
    const refused = outcomes.filter(({ status }) => status === 'rejected');
    expect(refused.map(({ reason }) => reason.problem.code)).toEqual(Array(3).fill('registration_used'));
  });

  it('names the field that is wrong', async () => {
    const { addVehicle } = await newFleet(target());
    for (const wrong of [
      { registration: 'A' },
      { type: 'boat' },
      { positions: positionsFor('2-2', () => 800) },
    ]) {
      const { status, fields } = await refusalOf(addVehicle(wrong));
      expect([status, Object.keys(fields)]).toEqual([422, Object.keys(wrong)]);
    }
  });

  it('answers an edit of an old copy with 409 and the current one, on which it can be sent again', async () => {
    const { manager, vehicle } = await newFleet(target());
    const theirs = await manager.updateVehicle(editOf(vehicle, { fleetNumber: '1', updatedAt: hoursAgo(2) }));
    const refused = await refusalOf(manager.updateVehicle(editOf(vehicle, { fleetNumber: '2' })));
    expect(refused).toMatchObject({ status: 409, code: 'conflict', current: theirs });
    expect((await manager.updateVehicle(editOf(refused.current, { fleetNumber: '2' }))).fleetNumber).toBe(
      '2',
    );
  });

  it('does not take another edit for a repeat because it has the same time', async () => {
    const { manager, vehicle } = await newFleet(target());
    const edit = (fleetNumber) => manager.updateVehicle(editOf(vehicle, { fleetNumber, updatedAt }));
    const updatedAt = hoursAgo(2);
    await edit('1');
    expect(await statusOf(edit('2'))).toBe(409);
  });

  it('accepts a repeat of the applied edit, also one whose time was not believable', async () => {
    const { manager, addVehicle } = await newFleet(target());
    for (const updatedAt of [hoursAgo(2), '1980-01-06T00:00:00Z', '2199-01-01T00:00:00Z']) {
      const edit = editOf(await addVehicle(), { fleetNumber: '1', updatedAt });
      const edited = await manager.updateVehicle(edit);
      expect(Math.abs(Date.parse(edited.updatedAt) - Date.now())).toBeLessThan(3 * 3_600_000);
      expect(await manager.updateVehicle(edit)).toEqual(edited);
    }
  });

  it('accepts an edit based on the time that a wrong clock gave the copy', async () => {
    const { manager, addVehicle } = await newFleet(target());
    const updatedAt = '1980-01-06T00:00:00Z';
    const held = { ...(await addVehicle({ updatedAt })), updatedAt };
    expect((await manager.updateVehicle(editOf(held, { fleetNumber: '1' }))).fleetNumber).toBe('1');
  });

  it('refuses an edit whose path and body name different vehicles', async () => {
    const { manager, vehicle } = await newFleet(target());
    expect(await statusOf(manager.updateVehicle(editOf(vehicle, { id: newId() })))).toBe(422);
  });

  it('lets an edit through after an inspection and a repair, and keeps their results', async () => {
    const { manager, vehicle, inspect, raise, repair } = await newFleet(target());
    await inspect([{}], { odometerKm: 1000, finishedAt: hoursAgo(1) });
    await repair(await raise());
    expect(await manager.updateVehicle(editOf(vehicle, { fleetNumber: '1' }))).toMatchObject({
      odometerKm: 1000,
      tyres: [{ status: 'ok' }],
    });
  });

  it('deletes a vehicle with no history, repeatably, and frees its registration', async () => {
    const { manager, vehicle, addVehicle } = await newFleet(target());
    for (let time = 0; time < 2; time += 1)
      expect(await manager.removeVehicle(at(vehicle))).toEqual({ id: vehicle.id, archived: false });
    expect(await statusOf(manager.getVehicle(at(vehicle)))).toBe(404);
    expect(await statusOf(manager.updateVehicle(editOf(vehicle)))).toBe(404);
    expect((await addVehicle({ registration: vehicle.registration })).id).not.toBe(vehicle.id);
    expect(await statusOf(manager.removeVehicle(at({ id: newId() })))).toBe(404);
  });

  it('does not bring a deleted vehicle back when its creation is repeated', async () => {
    const { manager, depot } = await newFleet(target());
    const body = vehicleInput(depot.id);
    await manager.removeVehicle(at(await manager.addVehicle({ body })));
    expect((await manager.addVehicle({ body })).id).toBe(body.id);
    expect(await statusOf(manager.getVehicle(at(body)))).toBe(404);
  });

  it('archives a vehicle with history: schedules end, and defects and the registration stay', async () => {
    const fleet = await newFleet(target());
    const { manager, vehicle } = fleet;
    const defect = await fleet.raise();
    await fleet.schedule(fleet.day(3));
    for (let time = 0; time < 2; time += 1)
      expect(await manager.removeVehicle(at(vehicle))).toEqual({ id: vehicle.id, archived: true });
    expect(await fleet.schedules()).toMatchObject([{ status: 'cancelled', cancelReason: 'archived' }]);
    expect(await fleet.defects()).toEqual([defect]);
    expect(await refusalOf(fleet.addVehicle({ registration: vehicle.registration }))).toMatchObject(CLASH);
    expect((await manager.restoreVehicle(at(vehicle))).archived).toBe(false);
  });

  it.each(['raise', 'inspect'])('brings a deleted vehicle back archived to %s on it', async (capture) => {
    const fleet = await newFleet(target());
    await fleet.manager.removeVehicle(at(fleet.vehicle));
    expect((await fleet[capture]()).registration).toBe(fleet.vehicle.registration);
    expect((await fleet.vehicleNow()).archived).toBe(true);
  });

  it('accepts a capture for a deleted vehicle whose registration was reused, but will not restore it', async () => {
    const { manager, vehicle, addVehicle, raise } = await newFleet(target());
    await manager.removeVehicle(at(vehicle));
    await addVehicle({ registration: vehicle.registration });
    expect((await raise()).vehicleId).toBe(vehicle.id);
    expect(await refusalOf(manager.restoreVehicle(at(vehicle)))).toMatchObject(CLASH);
  });
}
