import { addDays, timesSeen } from '@fleet-tyres/shared';
import { expect, test } from 'vitest';
import { settle } from './support/manual-clock';
import { WORN, answer, inspectionDraft } from './support/samples';
import { createYard } from './support/yard';

const schedule = (yard, fields = {}) => ({
  id: yard.newId(),
  vehicleId: yard.vehicle.id,
  dueDate: '2027-03-10',
  assigneeId: yard.inspector.id,
  ...fields,
});

test('offline, an inspection shows its defect, tyres and schedules as the server will have them', async () => {
  const yard = createYard();
  await yard.office.addSchedules({ body: { items: [schedule(yard, { repeatDays: 7 })] } });
  const phone = await yard.phoneOf(yard.inspector);
  phone.goOffline();
  const inspectionId = await phone.inspect({ 'A1-LO': WORN }, { odometerKm: 120_000 });
  await phone.relaunch();
  const { defects, vehicles, schedules, inspections } = phone.app;
  const before = [defects, vehicles, schedules, inspections].map((list) => list.get());
  expect(before).toMatchObject([
    [{ automatic: true, severity: 'high', category: 'tread', inspectionId, delivery: 'waiting' }],
    [{ odometerKm: 120_000, lastInspection: { worstStatus: 'fail' } }],
    [{ status: 'done' }, { status: 'open', dueDate: '2027-03-17' }],
    [{ status: 'submitted' }],
  ]);
  await expect(phone.act(before[0][0].id, 'note')).rejects.toThrow('once its inspection has been sent');

  await phone.goOnline();
  const [confirmed] = yard.stored().defects;
  expect(defects.get()).toEqual([{ ...before[0][0], delivery: 'sent', confirmed }]);
  expect([vehicles.get(), schedules.get()]).toEqual(before.slice(1, 3));
  expect(inspections.get()).toEqual([{ ...before[3][0], status: 'synced' }]);
});

test.each([0, 1])('replies alone bring all that an inspection changed, after %i lost', async (times) => {
  const yard = createYard();
  await yard.office.addSchedules({ body: { items: [schedule(yard, { repeatDays: 7 })] } });
  const phone = await yard.phoneOf(yard.inspector);
  phone.link.inject({ kind: 'network' }, { calls: ['me'] });
  phone.link.inject({ kind: 'lostReply' }, { calls: ['addInspection'], times });
  await phone.inspect({ 'A1-LO': { tags: ['bulge'], photoIds: await phone.photos(1) } });
  await yard.clock.advance(5_000);
  await phone.relaunch();

  const { defects, vehicles, schedules } = yard.stored();
  expect(defects).toMatchObject([{ severity: 'critical', pendingPhotoIds: [] }]);
  expect(phone.app.defects.get()).toMatchObject([{ ...defects[0], delivery: 'sent' }]);
  expect(phone.app.vehicles.get()).toEqual(vehicles);
  expect(new Set(phone.app.schedules.get())).toEqual(new Set(schedules));
  expect([...phone.platform.records.keys()].filter((key) => key.includes('/work/'))).toEqual([]);
  expect(phone.sent('addInspection')).toHaveLength(1 + times);
});

test('an inspection whose reply was lost does not count twice once its effects are pulled', async () => {
  const yard = createYard();
  await yard.office.addSchedules({ body: { items: [schedule(yard, { repeatDays: 3 })] } });
  const phone = await yard.phoneOf(yard.inspector);
  await phone.report({ positionCode: 'A1-LO', category: 'tread' });
  phone.link.inject({ kind: 'lostReply' }, { calls: ['addInspection'] });
  await phone.inspect({ 'A1-LO': WORN });
  await phone.sync();
  expect(phone.unsent()).toBe(1);
  expect(phone.app.defects.get().map(timesSeen)).toEqual([2]);
  expect(phone.app.schedules.get()).toMatchObject([{ status: 'done' }, { status: 'open' }]);
});

test('two offline phones that fail the same tyre end with one defect, seen twice, on both', async () => {
  const yard = createYard();
  const phones = [
    await yard.phoneOf(yard.inspector),
    await yard.phoneOf(yard.addUser('inspector', 'Second')),
  ];
  for (const phone of phones) {
    phone.goOffline();
    await phone.inspect({ 'A1-LO': WORN });
  }
  for (const phone of [...phones, ...phones]) await phone.goOnline();
  const [{ id }] = yard.stored().defects;
  for (const phone of phones) {
    expect(phone.app.defects.get().map((defect) => [defect.id, timesSeen(defect)])).toEqual([[id, 2]]);
    expect(phone.app.inspections.get()[0].readings[0].defectId).toBe(id);
  }
});

test('a defect raised inside a draft goes before its inspection, however minor, and takes the failed reading', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.link.inject(answer(503, 'unavailable'), { calls: ['addDefect'], times: 1 });
  const inspectionId = yard.newId();
  const id = await phone.report({ inspectionId, positionCode: 'A1-LO', severity: 'low' });
  await phone.inspect({ 'A1-LO': { tags: ['cut'] } }, { id: inspectionId });
  expect(phone.sent('addInspection')).toEqual([]);
  await yard.clock.advance(5_000);
  expect(yard.stored().defects).toMatchObject([{ id, severity: 'critical' }]);
});

test('a stuck report about something else does not hold up an inspection of the same tyre', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.link.inject(answer(422, 'invalid'), { calls: ['addDefect'] });
  await phone.report({ positionCode: 'A1-LO', category: 'valve' });
  await phone.inspect({ 'A1-LO': { tags: ['bulge'] } });
  expect(yard.stored().defects).toMatchObject([{ category: 'damage' }]);
});

test('a defect raised inside a draft outlives the draft, with the photo that they shared', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.goOffline();
  const photoIds = await phone.photos(1);
  const draft = inspectionDraft(yard.newId(), yard.vehicle, {}, photoIds);
  await phone.app.saveDraft(draft);
  await phone.report({ inspectionId: draft.id, photoIds });
  await phone.app.discardDraft(draft.id);
  await phone.goOnline();
  expect(yard.stored()).toMatchObject({ defects: [{ pendingPhotoIds: [] }], photoIds, inspections: [] });
});

test('the day that settles a schedule is the organisation’s', async () => {
  const yard = createYard();
  const { organisation } = yard;
  await yard.office.updateOrganisation({ body: { ...organisation, timeZone: 'Pacific/Honolulu' } });
  await yard.office.addSchedules({ body: { items: [schedule(yard, { dueDate: '2027-03-02' })] } });
  const phone = await yard.phoneOf(yard.inspector);
  phone.goOffline();
  await phone.inspect();
  expect(phone.app.schedules.get()).toMatchObject([{ status: 'done', closedOn: '2027-03-09' }]);
});

test('1,200 schedules go in batches under the API’s limit, and saving them again adds none', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.manager);
  const items = Array.from({ length: 1200 }, (_, days) =>
    schedule(yard, { dueDate: addDays('2027-03-10', days) }),
  );
  await phone.app.addSchedules(items);
  await phone.app.addSchedules(items);
  expect(phone.app.schedules.get()).toHaveLength(1200);
  await settle();
  expect(phone.sent('addSchedules').map(({ input }) => input.body.items.length)).toEqual([500, 500, 200]);
  expect([yard.stored().schedules.length, phone.unsent()]).toEqual([1200, 0]);
});
