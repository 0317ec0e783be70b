import { describe, expect, it } from 'vitest';
import { readingInput, refusedWith, startFleet } from './support/fleet';

describe('an edit', () => {
  it('keeps a field that is left out, and clears one that is null', async () => {
    const { manager, vehicle, clock } = await startFleet();
    const put = (base, fields) => {
      clock.advance(1000);
      return manager.api.updateVehicle({
        params: vehicle,
        body: { ...fields, updatedAt: clock.time(), baseUpdatedAt: base.updatedAt },
      });
    };
    const numbered = await put(vehicle, { fleetNumber: '7' });
    const retyped = await put(numbered, { type: 'bus' });
    expect(retyped).toEqual({ ...vehicle, fleetNumber: '7', type: 'bus', updatedAt: clock.time() });
    await expect(put(retyped, { layoutCode: '2-2' })).rejects.toMatchObject(refusedWith(422, 'invalid'));
    expect(await put(retyped, { fleetNumber: null })).toMatchObject({ fleetNumber: null, type: 'bus' });
  });

  it('completes a "Not listed" vehicle, even if it changes nothing', async () => {
    const { manager, raise, clock } = await startFleet();
    const params = { id: (await raise({ vehicleId: null, registration: 'hire 1' })).vehicleId };
    const made = await manager.api.getVehicle({ params });
    expect(made).toMatchObject({ registration: 'HIRE 1', unlisted: true });
    const body = { ...made, updatedAt: clock.time(), baseUpdatedAt: made.updatedAt };
    expect(await manager.api.updateVehicle({ params, body })).toMatchObject({ unlisted: false });
  });
});

it('a reading keeps its time and rings, but no time after its inspection and no ring of another photo', async () => {
  const { inspector, inspectionInput } = await startFleet();
  const [ring, stray] = [1, 2].map(() => ({ photoId: crypto.randomUUID(), x: 0.25, y: 0.5 }));
  const readings = [
    readingInput('A1-LO', {
      readAt: '2027-03-05T09:00:00.000Z',
      photoIds: [ring.photoId],
      rings: [ring, stray],
    }),
    readingInput('A1-RO', { readAt: '2028-03-05T09:00:00.000Z' }),
  ];
  const params = await inspector.api.addInspection({ body: inspectionInput({ readings }) });
  expect((await inspector.api.getInspection({ params })).readings).toMatchObject([
    { readAt: '2027-03-05T09:00:00.000Z', rings: [ring] },
    { readAt: null, rings: [] },
  ]);
});

it('vehicles are found by text and state, a page at a time', async () => {
  const { manager, inspector, addVehicle, raise, inspectionInput } = await startFleet();
  const inspect = async (registration, fields) => {
    const vehicle = await addVehicle(registration);
    await inspector.api.addInspection({
      body: inspectionInput({ vehicleId: vehicle.id, readings: [readingInput('A1-LO', fields)] }),
    });
    return vehicle;
  };
  await inspect('WORN1', { treadMm: [1, 1, 1] });
  await inspect('SOFT1', { pressureKpa: 700 });
  await raise({ vehicleId: (await inspect('BULGE1')).id, severity: 'critical' });
  await manager.api.removeVehicle({ params: await inspect('SOLD1') });
  await manager.api.removeVehicle({ params: await addVehicle('SLIP1') });
  const search = async (query) => {
    const { items, ...rest } = await inspector.api.searchVehicles({ query });
    return { found: items.map(({ registration }) => registration), ...rest };
  };

  expect(await search({ limit: 3 })).toMatchObject({
    found: ['AB12CDE', 'BULGE1', 'SOFT1'],
    total: 4,
    next: '3',
  });
  expect(await search({ limit: 3, after: '3' })).toMatchObject({ found: ['WORN1'], next: null });
  expect(await search({ state: 'grounded' })).toMatchObject({ found: ['BULGE1'] });
  expect(await search({ state: 'fail' })).toMatchObject({ found: ['BULGE1', 'WORN1'] });
  expect(await search({ state: 'advisory' })).toMatchObject({ found: ['SOFT1'] });
  expect(await search({ archived: 'true' })).toMatchObject({ found: ['SOLD1'] });
  expect(await search({ q: 'ab-12' })).toMatchObject({ found: ['AB12CDE'], isSimilar: false });
  expect(await search({ q: 'AB12CDF' })).toMatchObject({ found: ['AB12CDE'], isSimilar: true });
});
