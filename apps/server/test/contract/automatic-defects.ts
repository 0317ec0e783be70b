import { expect, it } from 'vitest';
import { derivedId, timesSeen } from '@fleet-tyres/shared';
import { hoursAgo, newId, tread } from '@fleet-tyres/shared/test-samples';
import { at, newFleet, type Target } from './fleet';

const BULGE = { tags: ['bulge'] };
const outline = (defects): string[] =>
  defects.map((defect) => `${defect.status} ${defect.severity} ${defect.category} ×${timesSeen(defect)}`);

export function automaticDefects(target: () => Target): void {
  it('raises one defect for each failed reading, in the inspector’s name at the finish', async () => {
    const { inspector, inspect, defects } = await newFleet(target());
    const photoIds = [newId(), newId()];
    const inspection = await inspect(
      [{ treadMm: [1.2, 2, 2.1], photoIds }, { ...tread(1.2), pressureKpa: 600, ...BULGE }, tread(2)],
      { finishedAt: hoursAgo(2), lat: 51.5, lng: -0.1 },
    );
    const [critical, high, ...others] = await defects();
    expect(others).toEqual([]);
    expect(high).toMatchObject({
      id: derivedId(inspection.id, 'A1-LO'),
      automatic: true,
      category: 'tread',
      severity: 'high',
      description: 'Tread 1.2/2.0/2.1 mm, below the 1.6 mm limit.',
      photoIds,
      pendingPhotoIds: photoIds,
      inspectionId: inspection.id,
      raisedBy: inspector.user.id,
      raisedAt: inspection.finishedAt,
      lat: 51.5,
    });
    expect(critical).toMatchObject({ category: 'damage', severity: 'critical', positionCode: 'A2-LO' });
    expect(critical.description).toMatch(/Bulge.*1\.2.*600 kPa/);
    expect(inspection.readings.map(({ defectId }) => defectId)).toEqual([high.id, critical.id, null]);
  });

  it('makes one defect "×2" of 1.2 mm on Monday and 1.1 mm on Tuesday', async () => {
    const { inspect, defects } = await newFleet(target());
    await inspect([tread(1.2)], { finishedAt: hoursAgo(24) });
    const photoIds = [newId()];
    const tuesday = await inspect([{ ...tread(1.1), photoIds }]);
    const all = await defects();
    expect(outline(all)).toEqual(['open high tread ×2']);
    expect(all[0]).toMatchObject({
      id: tuesday.readings[0].defectId,
      revision: 0,
      pendingPhotoIds: photoIds,
    });
    expect(all[0].events[1]).toMatchObject({
      action: 'seen_again',
      photoIds,
      note: expect.stringContaining('1.1'),
    });
  });

  it('makes one defect "×2" of a bulge and 1.0 mm on Monday, and only 1.0 mm on Tuesday', async () => {
    const { inspect, defects } = await newFleet(target());
    await inspect([{ ...BULGE, ...tread(1) }], { finishedAt: hoursAgo(24) });
    await inspect([tread(1)]);
    expect(outline(await defects())).toEqual(['open critical damage ×2']);
  });

  it('makes a second, critical defect of a bulge on a tyre with a low valve defect', async () => {
    const { raise, inspect, defects } = await newFleet(target());
    await raise({ category: 'valve', severity: 'low' });
    await inspect([BULGE]);
    expect(outline(await defects())).toEqual(['open critical damage ×1', 'open low valve ×1']);
  });

  it('raises a medium tread defect to high on 1.2 mm, and never lowers a critical one', async () => {
    const { raise, inspect, defects } = await newFleet(target());
    await raise({ severity: 'medium' });
    await raise({ severity: 'critical', positionCode: 'A2-LO' });
    await inspect([tread(1.2), tread(1.2)]);
    const all = await defects();
    expect(outline(all)).toEqual(['open critical tread ×2', 'open high tread ×2']);
    expect(all.map(({ revision }) => revision)).toEqual([0, 1]);
  });

  it('makes a new defect of 1.1 mm on Thursday after a repair on Wednesday', async () => {
    const { inspect, repair, defects } = await newFleet(target());
    await inspect([tread(1.2)], { finishedAt: hoursAgo(48) });
    await repair((await defects())[0], { at: hoursAgo(24) });
    await inspect([tread(1.1)]);
    expect(outline(await defects())).toEqual(['resolved high tread ×1', 'open high tread ×1']);
  });

  it('adds a reading that arrives after its repair to the resolved defect', async () => {
    const { raise, inspect, repair, defects } = await newFleet(target());
    await repair(await raise({ severity: 'high' }));
    await inspect([tread(1.2)], { finishedAt: hoursAgo(5) });
    expect(outline(await defects())).toEqual(['resolved high tread ×2']);
  });

  it('makes a new critical defect of an earlier bulge that arrives after a low scuff is resolved', async () => {
    const { raise, inspect, repair, defects } = await newFleet(target());
    await repair(await raise({ category: 'damage', severity: 'low' }));
    await inspect([BULGE], { finishedAt: hoursAgo(5) });
    expect(outline(await defects())).toEqual(['open critical damage ×1', 'resolved low damage ×1']);
  });

  it('makes one defect "×2" when two phones fail the same tyre at once, and both keep it', async () => {
    const { inspector, hire, inspect, repair, defects } = await newFleet(target());
    const phones = [inspector, await hire('inspector')];
    const replies = await Promise.all(phones.map((phone) => inspect([tread(1.2)], {}, phone)));
    const all = await defects();
    expect(outline(all)).toEqual(['open high tread ×2']);
    expect(replies.map(({ readings }) => readings[0].defectId)).toEqual([all[0].id, all[0].id]);
    const resolved = await repair(all[0]);
    for (const phone of phones) expect((await phone.defectFeed({ query: {} })).items).toEqual([resolved]);
  });

  it('links to a defect raised on that tyre during the inspection, whatever its category', async () => {
    const { raise, inspect, defects } = await newFleet(target());
    const id = newId();
    await raise({ inspectionId: id, category: 'other', severity: 'low' });
    await inspect([BULGE], { id });
    expect(outline(await defects())).toEqual(['open critical other ×1']);
  });

  it('leaves resolved a defect that was raised and repaired before the inspection finished', async () => {
    const { raise, inspect, repair, defects } = await newFleet(target());
    const id = newId();
    await repair(await raise({ inspectionId: id, severity: 'high' }), { at: hoursAgo(1) });
    await inspect([tread(1.2)], { id });
    expect(outline(await defects())).toEqual(['resolved high tread ×1']);
  });

  it('does not link to a rejected defect, or to the same tyre of another vehicle', async () => {
    const { manager, raise, act, inspect, addVehicle } = await newFleet(target());
    await act(manager, await raise({ severity: 'high' }), 'reject');
    await raise({ severity: 'high', vehicleId: (await addVehicle()).id });
    const { readings } = await inspect([tread(1.2)], { finishedAt: hoursAgo(5) });
    expect((await manager.getDefect(at({ id: readings[0].defectId }))).automatic).toBe(true);
  });
}
