import { expect, it } from 'vitest';
import { allPages, referenceOf } from '@fleet-tyres/shared';
import { hoursAgo, newId, tread } from '@fleet-tyres/shared/test-samples';
import { at, ids, newFleet, refusalOf, statusOf, type Target } from './fleet';

export function defects(target: () => Target): void {
  it('stores a report whose inspection and photos have not arrived', async () => {
    const { inspector, fitter, vehicle, raise } = await newFleet(target());
    const sent = {
      inspectionId: newId(),
      photoIds: [newId()],
      raisedAt: hoursAgo(3),
      lat: 51.507351,
      lng: -0.127758,
    };
    const defect = await raise(sent);
    expect(defect).toMatchObject({
      ...sent,
      reference: referenceOf(defect.id),
      registration: vehicle.registration,
      status: 'open',
      revision: 0,
      automatic: false,
      pendingPhotoIds: sent.photoIds,
      events: [
        { action: 'raise', at: sent.raisedAt, userId: inspector.user.id, userName: inspector.user.name },
      ],
    });
    expect(await fitter.getDefect(at(defect))).toEqual(defect);
  });

  it('needs only a vehicle, a category and a severity', async () => {
    const { raise } = await newFleet(target());
    for (const absent of [undefined, null]) {
      const defect = await raise({ positionCode: absent, description: absent, photoIds: undefined });
      expect(defect).toMatchObject({ positionCode: null, description: '', photoIds: [] });
    }
  });

  it('keeps 500 characters of any text as text', async () => {
    const { manager, raise } = await newFleet(target());
    for (const description of ['🛞'.repeat(500), `<b>'); DROP TABLE defects; --\n"{{max}}" $t(product) \\`])
      expect((await manager.getDefect(at(await raise({ description })))).description).toBe(description);
  });

  it('refuses a wrong report by naming the field, and an unknown vehicle with 404', async () => {
    const fleet = await newFleet(target());
    const wrongs = [
      { description: 'x'.repeat(501) },
      { photoIds: [1, 2, 3, 4, 5].map(newId) },
      { severity: 'urgent' },
      { positionCode: 'front' },
      { raisedAt: 'yesterday' },
    ];
    for (const wrong of wrongs) {
      const { status, fields } = await refusalOf(fleet.raise(wrong));
      expect([status, Object.keys(fields)]).toEqual([422, Object.keys(wrong)]);
    }
    expect(await statusOf(fleet.raise({ vehicleId: newId() }))).toBe(404);
    expect(await fleet.defects()).toEqual([]);
  });

  it('replaces a time that cannot be true, and keeps the original', async () => {
    const { raise } = await newFleet(target());
    for (const raisedAt of ['1980-01-06T00:00:00.000Z', hoursAgo(-1)]) {
      const defect = await raise({ raisedAt });
      expect(Math.abs(Date.parse(defect.raisedAt) - Date.now())).toBeLessThan(60_000);
      expect(defect.events[0]).toMatchObject({ at: defect.raisedAt, originalAt: raisedAt });
    }
  });

  it('lists the queue by severity and then age, across pages', async () => {
    const { fitter, raise } = await newFleet(target());
    const add = (severity: string, hours: number) => raise({ severity, raisedAt: hoursAgo(hours) });
    const [low, newHigh, critical, oldHigh, medium] = await Promise.all([
      add('low', 9),
      add('high', 1),
      add('critical', 0),
      add('high', 5),
      add('medium', 2),
    ]);
    const queue = await allPages((after) => fitter.searchDefects({ query: { after, limit: 2 } }));
    expect(ids(queue)).toEqual(ids([critical, oldHigh, newHigh, medium, low]));
  });

  it('filters by who raised a defect or found it again', async () => {
    const { manager, inspector, raise, inspect } = await newFleet(target());
    const [foundAgain, own, others] = [
      await raise({}, manager),
      await raise({ category: 'valve' }),
      await raise({ category: 'wheel' }, manager),
    ];
    await inspect([tread(1)]);
    const query = { reportedBy: inspector.user.id };
    expect(ids((await inspector.searchDefects({ query })).items)).toEqual(ids([foundAgain, own]));
    const csv = await (await inspector.downloadDefectsCsv({ query })).text();
    expect([own, others].map(({ reference }) => csv.includes(reference))).toEqual([true, false]);
  });

  it('filters the list and the download by status, severity, vehicle and depot', async () => {
    const { manager, raise, repair, addVehicle } = await newFleet(target());
    const north = await manager.addDepot({ body: { name: 'North' } });
    const away = await raise({
      vehicleId: (await addVehicle({ depotId: north.id })).id,
      severity: 'critical',
    });
    const resolved = await repair(await raise({ severity: 'high' }));
    const low = await raise({ severity: 'low' });
    const found = async (query) => ids((await manager.searchDefects({ query })).items);
    expect(await found({ status: 'open,acknowledged' })).toEqual(ids([away, low]));
    expect(await found({ severity: 'High, critical' })).toEqual(ids([away, resolved]));
    expect(await found({ vehicleId: low.vehicleId, status: '' })).toEqual(ids([resolved, low]));
    expect(await found({ depotId: north.id })).toEqual(ids([away]));
    expect(await statusOf(found({ status: 'fixed' }))).toBe(422);

    const csv = await (await manager.downloadDefectsCsv({ query: { status: 'resolved' } })).text();
    expect([away, resolved, low].filter(({ reference }) => csv.includes(reference))).toEqual([resolved]);
  });
}
