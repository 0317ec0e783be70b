import { expect, it } from 'vitest';
import { allPages } from '@fleet-tyres/shared';
import { SKIPPED, hoursAgo, newId, tread } from '@fleet-tyres/shared/test-samples';
import { SETTINGS } from './every-call';
import { at, ids, newFleet, refusalOf, type Target } from './fleet';

const statuses = ({ readings }) => readings.map(({ status }) => status);

export function inspections(target: () => Target): void {
  it('grades each reading against the target that the phone held, and stores what was sent', async () => {
    const { manager, inspector, inspect } = await newFleet(target());
    const sent = { odometerKm: 120_000, lat: 51.507351, lng: -0.127758, accuracyM: 12.5 };
    const readings = [
      { pressureKpa: 634.318, targetKpa: 689.476, photoIds: [newId()] },
      { ...tread(5), pressureKpa: 700 },
      { treadMm: [4.5, 3.2, 5], removed: true, tags: ['regrooved'] },
      SKIPPED,
    ];
    const inspection = await inspect(readings, sent);
    expect(inspection).toMatchObject({ ...sent, readings, worstStatus: 'advisory', status: 'synced' });
    expect(statuses(inspection)).toEqual(['ok', 'advisory', 'ok', null]);
    expect(inspection.readings[2].removedTreadMm).toBe(3.2);
    expect(inspection.inspectorName).toBe(inspector.user.name);
    expect(await manager.getInspection(at(inspection))).toEqual(inspection);
  });

  it('grades by the organisation’s limits, and never regrades', async () => {
    const { manager, inspect, vehicleNow } = await newFleet(target());
    const before = await inspect([tread(1.8)], { finishedAt: hoursAgo(1) });
    await manager.updateOrganisation({ body: { ...SETTINGS, minTreadMm: 2 } });
    expect(statuses(await manager.getInspection(at(before)))).toEqual(['advisory']);
    expect((await vehicleNow()).tyres[0].status).toBe('advisory');
    expect(statuses(await inspect([tread(1.8)]))).toEqual(['fail']);
  });

  it('has no worst status when nothing was measured, and leaves the tyre its colour', async () => {
    const { inspect, vehicleNow, defects } = await newFleet(target());
    await inspect([tread(2)], { finishedAt: hoursAgo(1) });
    expect((await inspect([SKIPPED, SKIPPED])).worstStatus).toBeNull();
    expect((await vehicleNow()).tyres).toMatchObject([{ positionCode: 'A1-LO', status: 'advisory' }]);
    expect(await defects()).toEqual([]);
  });

  it('takes "last" from the finishing time, and accepts a lower odometer', async () => {
    const { manager, vehicle, addVehicle, inspect, vehicleNow } = await newFleet(target());
    const oldest = await inspect([tread(9)], { finishedAt: hoursAgo(9), odometerKm: 5000 });
    const newest = await inspect([tread(2)], { finishedAt: hoursAgo(1), odometerKm: 400 });
    const late = await inspect([tread(7)], { finishedAt: hoursAgo(5), odometerKm: 6000 });
    await inspect([{}], { vehicleId: (await addVehicle()).id });
    expect(await vehicleNow()).toMatchObject({
      odometerKm: 400,
      lastInspection: { id: newest.id, worstStatus: 'advisory' },
      tyres: [{ inspectionId: newest.id, status: 'advisory' }],
      updatedAt: vehicle.updatedAt,
    });
    const listed = await allPages((after) =>
      manager.listInspections({ query: { vehicleId: vehicle.id, after, limit: 2 } }),
    );
    expect(ids(listed)).toEqual(ids([newest, late, oldest]));
  });

  it('marks a tyre as repaired since its reading, until a reopen or the next reading', async () => {
    const { manager, fitter, inspect, defects, repair, act, vehicleNow } = await newFleet(target());
    const tyre = async () => (await vehicleNow()).tyres[0];
    await inspect([tread(1.2)], { finishedAt: hoursAgo(3) });
    const { cursor } = await manager.vehicleFeed({ query: {} });
    const resolved = await repair((await defects())[0], { at: hoursAgo(2) });
    expect((await manager.vehicleFeed({ query: { since: cursor } })).items).toMatchObject([
      { tyres: [{ status: 'fail', repairedAt: resolved.resolvedAt }] },
    ]);
    const reopened = await act(fitter, resolved, 'reopen');
    expect((await tyre()).repairedAt).toBeNull();
    await repair(reopened, { at: hoursAgo(1) });
    await inspect([tread(12)]);
    expect(await tyre()).toMatchObject({ status: 'ok', repairedAt: null });
  });

  it('accepts an unknown schedule, a position outside the layout and a wrong clock', async () => {
    const { inspect } = await newFleet(target());
    const finishedAt = '1980-01-06T00:00:00.000Z';
    const inspection = await inspect([{ positionCode: 'A4-RI', ...tread(1) }], {
      scheduleId: newId(),
      finishedAt,
    });
    expect(inspection).toMatchObject({ worstStatus: 'fail', originalFinishedAt: finishedAt });
    expect(Math.abs(Date.parse(inspection.finishedAt) - Date.now())).toBeLessThan(60_000);
  });

  it('refuses the whole inspection over one wrong reading, and names it', async () => {
    const { inspect, defects, vehicleNow } = await newFleet(target());
    const wrongs = {
      'readings.1.treadMm': { treadMm: null },
      'readings.1.treadMm.2': { treadMm: [5, 5, 30.1] },
      'readings.1.pressureKpa': { pressureKpa: 1201 },
      'readings.1.photoIds': { photoIds: [1, 2, 3].map(newId) },
      readings: { positionCode: 'A1-LO' },
    };
    for (const [field, wrong] of Object.entries(wrongs)) {
      const { status, fields } = await refusalOf(inspect([tread(1), wrong]));
      expect([status, Object.keys(fields)]).toEqual([422, [field]]);
    }
    expect([await defects(), (await vehicleNow()).lastInspection]).toEqual([[], null]);
  });
}
