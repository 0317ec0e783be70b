import { positionsFor } from '@fleet-tyres/shared';
import { describe, expect, test } from 'vitest';
import { settle } from './support/manual-clock';
import { WORN, defectDraft } from './support/samples';
import { createYard } from './support/yard';

test('a registration that the phone knows is refused at once, however it is typed', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.manager);
  phone.goOffline();
  await phone.relaunch();
  await expect(phone.app.saveVehicle(yard.vehicleNamed('ab12 cde'))).rejects.toMatchObject({
    message: 'Registration already used',
    problem: { code: 'registration_used' },
  });
});

describe('a vehicle made offline whose registration was taken meanwhile', () => {
  async function clash(meanwhile = async (..._: unknown[]) => {}) {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.manager);
    phone.goOffline();
    const vehicle = yard.vehicleNamed('XY70 ZZZ');
    await phone.app.saveVehicle(vehicle);
    const photoIds = await phone.photos(4);
    const id = await phone.report({ vehicleId: vehicle.id, severity: 'critical', photoIds });
    await meanwhile(yard, phone, vehicle);
    const existing = yard.backend.addVehicle(yard.organisation.id, { registration: 'XY70ZZZ' });
    await phone.goOnline();
    return { yard, phone, vehicle, existing, id, photoIds };
  }

  test('holds and shows its records, and nothing else', async () => {
    const { yard, phone, vehicle, existing, id } = await clash();
    const unrelated = await phone.report();
    await phone.relaunch();
    const [first, ...behind] = phone.app.outbox.get();
    expect(first).toMatchObject({ state: 'failed', reason: 'Registration already used', canDiscard: false });
    expect(behind).toMatchObject(
      Array(5).fill({ state: 'held', reason: expect.stringContaining('XY70 ZZZ') }),
    );
    expect(phone.app.defects.find(id)?.delivery).toBe('held');
    expect(phone.app.notices.get()).toMatchObject([
      { kind: 'registrationClash', vehicleId: vehicle.id, existingVehicleId: existing.id },
    ]);
    expect(yard.stored().defects).toMatchObject([{ id: unrelated }]);
    await expect(phone.app.removeVehicle(vehicle.id)).rejects.toThrow('Reports are waiting');
  });

  test('sends each record once after the registration is changed', async () => {
    const { yard, phone, vehicle, id, photoIds } = await clash();
    await phone.app.saveVehicle({ ...vehicle, registration: 'XY71ZZZ' });
    await settle();
    expect(yard.stored()).toMatchObject({
      defects: [{ id, registration: 'XY71ZZZ' }],
      photoIds,
      alerts: [{}],
    });
    expect([phone.unsent(), phone.app.notices.get()]).toEqual([0, []]);
  });

  test('asks nothing if the registration was changed before the signal came back', async () => {
    const { yard, phone, id } = await clash((_, { app }, vehicle) =>
      app.saveVehicle({ ...vehicle, registration: 'XY71ZZZ' }),
    );
    expect(yard.defect(id).registration).toBe('XY71ZZZ');
    expect([phone.unsent(), phone.app.notices.get()]).toEqual([0, []]);
  });

  test('moves its records and drafts to the existing vehicle', async () => {
    const { yard, phone, vehicle, existing, photoIds } = await clash(async (fleet, offline, made) => {
      const due = { dueDate: '2027-03-10', assigneeId: fleet.inspector.id };
      await offline.app.addSchedules(
        [made, fleet.vehicle].map(({ id }) => ({ id: fleet.newId(), vehicleId: id, ...due })),
      );
      await offline.inspect({ 'A1-LO': WORN }, {}, made);
      await offline.app.saveDraft(defectDraft(fleet.newId(), { vehicleId: made.id }));
    });
    expect(yard.stored().schedules).toMatchObject([{ vehicleId: yard.vehicle.id }]);
    await phone.app.switchToExistingVehicle(vehicle.id, existing.id);
    await settle();

    const moved = { vehicleId: existing.id };
    expect(yard.stored()).toMatchObject({
      defects: [moved, moved],
      inspections: [moved],
      schedules: [{}, { ...moved, status: 'done' }],
      photoIds,
    });
    expect([phone.app.defects.get(), phone.app.drafts.get()]).toMatchObject([[moved, moved], [moved]]);
    expect([phone.app.vehicles.find(vehicle.id), phone.unsent(), phone.app.notices.get()]).toEqual([
      undefined,
      0,
      [],
    ]);
  });
});

describe('two edits of one vehicle', () => {
  test.each([
    ['later', 'Your edit was later, so it now has fleet number OURS, not THEIRS.', 'OURS'],
    ['earlier', 'after you, so it has fleet number THEIRS, not OURS.', 'THEIRS'],
  ])(
    'when ours is the %s, the later wins and a notice says what changed',
    async (ours, words, fleetNumber) => {
      const yard = createYard();
      const [phone, other] = [
        await yard.phoneOf(yard.manager),
        await yard.phoneOf(yard.addUser('manager', 'Deputy')),
      ];
      phone.goOffline();
      const edits = [
        () => other.app.saveVehicle({ ...yard.vehicle, fleetNumber: 'THEIRS' }),
        () => phone.app.saveVehicle({ ...yard.vehicle, fleetNumber: 'OURS' }),
      ];
      for (const edit of ours === 'later' ? edits : edits.reverse()) {
        await edit();
        await yard.clock.advance(60_000);
      }
      await phone.goOnline();

      expect([yard.stored().vehicles, phone.app.vehicles.get()]).toMatchObject([
        [{ fleetNumber }],
        [{ fleetNumber }],
      ]);
      expect(phone.app.notices.get()).toMatchObject([
        { kind: 'vehicleConflict', message: expect.stringContaining(words) },
      ]);
      expect(phone.unsent()).toBe(0);
    },
  );

  test('to different fields and axles are all kept, with no notice', async () => {
    const yard = createYard();
    const [phone, other] = [
      await yard.phoneOf(yard.manager),
      await yard.phoneOf(yard.addUser('manager', 'Deputy')),
    ];
    const targets = (...kpa) => positionsFor('2-4', (axle) => kpa[axle - 1]);
    phone.goOffline();
    await other.app.saveVehicle({ ...yard.vehicle, positions: targets(900, 800) });
    await yard.clock.advance(60_000);
    await phone.app.saveVehicle({ ...yard.vehicle, fleetNumber: '12' });
    await phone.app.saveVehicle({ ...yard.vehicle, fleetNumber: '12', positions: targets(800, 700) });
    await phone.goOnline();

    const merged = [{ fleetNumber: '12', positions: targets(900, 700) }];
    expect([yard.stored().vehicles, phone.app.vehicles.get(), phone.app.notices.get()]).toMatchObject([
      merged,
      merged,
      [],
    ]);
    expect(Object.keys(phone.sent('updateVehicle')[0].input.body)).toEqual([
      'fleetNumber',
      'updatedAt',
      'baseUpdatedAt',
    ]);

    await phone.app.saveVehicle({ ...phone.app.vehicles.get()[0], fleetNumber: undefined });
    await settle();
    expect(yard.stored().vehicles).toMatchObject([{ fleetNumber: null }]);
  });

  test('by the same phone are no conflict, even with lost replies and a wrong clock', async () => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.manager);
    phone.goOffline();
    phone.platform.faults.clockErrorMs = 365 * 86_400_000;
    const vehicle = yard.vehicleNamed('NEW1');
    for (const fleetNumber of ['1', '2', '3']) await phone.app.saveVehicle({ ...vehicle, fleetNumber });
    phone.link.inject({ kind: 'lostReply' }, { calls: ['addVehicle', 'updateVehicle'], times: 2 });
    await phone.goOnline();
    await yard.clock.advance(20 * 60_000);
    expect(phone.app.vehicles.find(vehicle.id)?.fleetNumber).toBe('3');
    expect([phone.unsent(), phone.app.notices.get()]).toEqual([0, []]);
  });
});

test('a removed vehicle leaves the list at once, and is deleted or archived by its history', async () => {
  const yard = createYard();
  const unused = yard.backend.addVehicle(yard.organisation.id, { registration: 'UNUSED' });
  const phone = await yard.phoneOf(yard.manager);
  phone.goOffline();
  const due = {
    id: yard.newId(),
    vehicleId: yard.vehicle.id,
    dueDate: '2027-03-12',
    assigneeId: yard.inspector.id,
  };
  await phone.app.addSchedules([due]);
  for (const { id } of [yard.vehicle, unused]) await phone.app.removeVehicle(id);
  expect(phone.app.vehicles.get()).toMatchObject([{ archived: true }, { archived: true }]);
  expect(phone.app.schedules.get()).toMatchObject([{ cancelReason: 'archived' }]);
  phone.link.inject({ kind: 'lostReply' }, { calls: ['removeVehicle'], times: 2 });
  await phone.goOnline();
  await yard.clock.advance(60_000);

  expect(phone.app.vehicles.get()).toMatchObject([{ id: yard.vehicle.id, archived: true }]);
  expect([phone.app.schedules.get(), phone.unsent()]).toMatchObject([[{ cancelReason: 'archived' }], 0]);
});

test('a report is accepted for a vehicle that was deleted under the open form', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  await yard.office.removeVehicle({ params: { id: yard.vehicle.id } });
  await phone.sync();
  expect(phone.app.vehicles.get()).toEqual([]);
  await phone.report();
  expect(phone.app.defects.get()).toMatchObject([{ delivery: 'sent', registration: 'AB12CDE' }]);
  expect(phone.app.vehicles.get()).toMatchObject([{ archived: true }]);
});
