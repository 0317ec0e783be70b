import { referenceOf } from '@fleet-tyres/shared';
import { describe, expect, test } from 'vitest';
import { settle } from './support/manual-clock';
import { answer } from './support/samples';
import { createYard } from './support/yard';

describe('a report by registration', () => {
  const HIRED = { vehicleId: null, registration: 'hire 1', severity: 'critical' };

  test('shows its vehicle offline, and arrives with its ring and a second report on that vehicle', async () => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    phone.goOffline();
    const [photoId] = await phone.photos(1);
    const rings = [{ photoId, x: 0.3, y: 0.6 }];
    const id = await phone.report({ ...HIRED, photoIds: [photoId], rings });
    await phone.relaunch();
    const { vehicleId } = phone.app.defects.find(id);
    expect(phone.app.defects.find(id)).toMatchObject({ registration: 'HIRE 1', rings });
    expect(phone.app.vehicles.find(vehicleId)).toMatchObject({ registration: 'HIRE 1', unlisted: true });
    expect([...phone.app.groundedVehicles.get()]).toEqual([vehicleId]);

    await phone.report({ vehicleId });
    await phone.goOnline();
    expect(yard.stored().defects).toMatchObject([{ vehicleId }, { vehicleId }]);
    expect(yard.defect(id)).toMatchObject({ rings, pendingPhotoIds: [] });
    expect(phone.app.vehicles.get()).toHaveLength(2);
  });

  test('goes to the vehicle that has it, whether the phone or only the server knows of one', async () => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    phone.goOffline();
    const known = await phone.report({ ...HIRED, registration: 'ab12-cde' });
    expect(phone.app.defects.find(known).vehicleId).toBe(yard.vehicle.id);

    const first = await phone.report(HIRED);
    const second = await phone.report({ vehicleId: phone.app.defects.find(first).vehicleId });
    await phone.inspect({}, {}, phone.app.vehicles.find(phone.app.defects.find(first).vehicleId));
    const listed = yard.backend.addVehicle(yard.organisation.id, { registration: 'HIRE1' });
    await phone.goOnline();
    expect(yard.stored().inspections).toMatchObject([{ vehicleId: listed.id }]);
    expect([first, second].map((id) => yard.defect(id).vehicleId)).toEqual([listed.id, listed.id]);
    expect(phone.app.vehicles.get().map(({ id }) => id)).toEqual([yard.vehicle.id, listed.id]);
  });
});

test('two queued reports on one vehicle are told apart by fault and reference', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.goOffline();
  const bulge = await phone.report({
    fault: 'bulge',
    category: 'damage',
    severity: 'critical',
    positionCode: 'A1-LO',
  });
  const valve = await phone.report();
  await phone.act(bulge, 'note');
  expect(phone.app.outbox.get().map(({ detail }) => detail)).toEqual([
    `Bulge · Critical · A1-LO · ${referenceOf(bulge)}`,
    `Leaking valve · Medium · ${referenceOf(valve)}`,
    `Bulge · Defect ${referenceOf(bulge)}`,
  ]);
});

describe('discarding', () => {
  test.each([0, 1, 2])(
    'a refused defect takes its notes and all their photos, with a kill at write %i',
    async (write) => {
      const yard = createYard();
      const phone = await yard.phoneOf(yard.inspector);
      phone.link.inject(answer(422, 'invalid'), { calls: ['addDefect'] });
      const id = await phone.report({ photoIds: await phone.photos(1) });
      await phone.act(id, 'note', { photoIds: await phone.photos(1) });
      expect(phone.app.outbox.get()[0]).toMatchObject({ id, canDiscard: true, alsoDiscards: 3 });
      if (write > 0) {
        phone.platform.killAtWrite(write, 'after');
        void phone.app.discard(id);
        await settle();
        await phone.relaunch();
      }
      await phone.app.discard(id);
      await settle();
      expect([phone.unsent(), phone.platform.files.size, phone.app.defects.get()]).toEqual([0, 0, []]);
      expect(phone.sent('addDefectEvent', 'uploadPhoto')).toEqual([]);
    },
  );

  test('a refused "Acknowledge and resolve" takes both steps', async () => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.fitter);
    const id = await phone.report();
    phone.link.inject(answer(403, 'forbidden'), { calls: ['addDefectEvent'], times: 1 });
    await phone.act(id, 'resolve');
    await phone.app.discard(phone.app.defects.find(id).refusedActions[0].outboxId);
    await settle();
    expect([phone.unsent(), yard.defect(id).events.length]).toEqual([0, 1]);
  });
});
