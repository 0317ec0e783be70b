import { expect, test } from 'vitest';
import { WORN, answer } from './support/samples';
import { createYard } from './support/yard';

test('after a restore, each user’s own lost defects and inspections are sent again, and nobody else’s', async () => {
  const yard = createYard();
  const [phone, fitter] = [await yard.phoneOf(yard.inspector), await yard.phoneOf(yard.fitter)];
  const early = await phone.report();
  const backup = yard.backend.snapshot();
  const late = await phone.report({ severity: 'critical', positionCode: 'A2-RO' });
  await phone.inspect({ 'A1-LO': WORN });
  await fitter.sync();
  const before = yard.stored();
  yard.backend.restore(backup);

  await fitter.sync();
  expect(fitter.app.defects.get().map(({ id }) => id)).toEqual([early]);
  await phone.sync();
  await fitter.sync();
  expect(yard.stored()).toMatchObject({ defects: before.defects, inspections: before.inspections });
  expect(phone.sent('addDefect').map(({ input }) => input.body.id)).toEqual([early, late, late]);
  expect([fitter.app.defects.get().length, phone.app.defects.get().length, phone.unsent()]).toEqual([
    3, 3, 0,
  ]);
});

test('a lost defect comes back with the photos that survive, and a note about those that do not', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  const backup = yard.backend.snapshot();
  const [uploaded, waiting] = await phone.photos(2);
  phone.link.inject({ kind: 'network' }, { when: ({ input }) => input?.id === waiting, times: 1 });
  const id = await phone.report({ photoIds: [uploaded, waiting] });
  phone.platform.files.delete(`${yard.inspector.id}/${uploaded}`);
  yard.backend.restore(backup);
  await phone.sync();

  expect(yard.defect(id)).toMatchObject({ photoIds: [waiting], pendingPhotoIds: [] });
  expect(yard.defect(id).events.at(-1).note).toBe('1 photo was lost and will not arrive.');
  expect(phone.unsent()).toBe(0);
});

test('photos that followed their records into the backup are sent again, or else withdrawn', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  const [kept, gone, ofReading] = await phone.photos(3);
  phone.link.inject({ kind: 'network' }, { calls: ['uploadPhoto'], times: 3 });
  const id = await phone.report({ photoIds: [kept, gone] });
  await phone.inspect({ 'A1-LO': { photoIds: [ofReading] } });
  const backup = yard.backend.snapshot();
  await phone.sync();
  phone.platform.files.delete(`${yard.inspector.id}/${gone}`);
  yard.backend.restore(backup);
  await phone.sync();
  expect(yard.stored().photoIds.sort()).toEqual([kept, ofReading].sort());
  expect(yard.defect(id)).toMatchObject({
    pendingPhotoIds: [],
    events: [{}, { note: '1 photo was lost and will not arrive.' }],
  });
});

test.each([
  ['reporter', 'fitter'],
  ['fitter', 'reporter'],
])(
  'a critical defect that was raised, photographed and resolved comes back whole, the %s first',
  async (...order) => {
    const yard = createYard();
    const phones = { reporter: await yard.phoneOf(yard.inspector), fitter: await yard.phoneOf(yard.fitter) };
    const { reporter, fitter } = phones;
    const backup = yard.backend.snapshot();
    const [photoId] = await reporter.photos(1);
    const rings = [{ photoId, x: 0.25, y: 0.5 }];
    const id = await reporter.report({
      severity: 'critical',
      positionCode: 'A1-LO',
      photoIds: [photoId],
      rings,
    });
    await fitter.sync();
    await fitter.act(id, 'resolve', {
      photoIds: await fitter.photos(1),
      repair: { outcome: 'replaced', treadMm: 14 },
    });
    const before = yard.stored();
    yard.backend.restore(backup);

    yard.backend.revokeSessions();
    for (const name of order) await phones[name].signIn(phones[name].app.me.get().user);
    for (const name of order) await phones[name].sync();
    expect(yard.stored()).toMatchObject({
      defects: before.defects,
      vehicles: before.vehicles,
      photoIds: expect.arrayContaining(before.photoIds),
    });
    expect([yard.defect(id).status, fitter.unsent(), fitter.app.notices.get()]).toEqual(['resolved', 0, []]);
  },
);

test('lost actions go back even when a reply, and not a pull, is the first to show the backup’s history', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.fitter);
  const id = await phone.report();
  const backup = yard.backend.snapshot();
  await phone.act(id, 'resolve');
  yard.backend.restore(backup);
  phone.link.inject({ kind: 'network' }, { calls: ['me'] });
  await phone.act(id, 'note');
  expect(yard.defect(id)).toMatchObject({ status: 'resolved', events: { length: 4 } });
});

test('a repair that a colleague had reopened comes back as a note, and closes nothing', async () => {
  const yard = createYard();
  const [first, second] = [
    await yard.phoneOf(yard.fitter),
    await yard.phoneOf(yard.addUser('maintenance', 'Second')),
  ];
  const id = await first.report({ severity: 'critical' });
  const backup = yard.backend.snapshot();
  await first.act(id, 'resolve', { note: 'Plugged it' });
  await second.sync();
  await second.act(id, 'reopen');
  await first.sync();
  yard.backend.restore(backup);
  await second.sync();
  await first.sync();
  expect(yard.defect(id).status).toBe('acknowledged');
  expect(yard.defect(id).events.at(-1)).toMatchObject({ action: 'note', note: 'Plugged it' });
});

test.each(['inspector', 'fitter'])(
  'a lost rise by the %s still stops a rejection made without seeing it',
  async (role) => {
    const yard = createYard();
    const phones = { inspector: await yard.phoneOf(yard.inspector), fitter: await yard.phoneOf(yard.fitter) };
    const backup = yard.backend.snapshot();
    const id = await phones.inspector.report({ severity: 'low' });
    const manager = await yard.phoneOf(yard.manager);
    manager.goOffline();
    await manager.act(id, 'reject');
    await phones[role].sync();
    await phones[role].act(id, 'amend', { changes: { severity: 'critical' } });
    await phones.inspector.sync();
    phones.fitter.goOffline();
    yard.backend.restore(backup);

    await phones.inspector.sync();
    await manager.goOnline();
    expect(yard.defect(id)).toMatchObject({ status: 'open', severity: 'critical' });
    expect(yard.defect(id).events.at(-1)).toMatchObject({ action: 'reject', applied: false });
  },
);

test('a report on an unlisted vehicle comes back from an inspector’s phone, with that vehicle', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  const backup = yard.backend.snapshot();
  const id = await phone.report({ vehicleId: null, registration: 'HIRE 1' });
  yard.backend.restore(backup);
  await phone.sync();
  expect([yard.defect(id).registration, phone.unsent()]).toEqual(['HIRE 1', 0]);
});

test('a manager’s lost vehicle comes back ahead of its defect, and an action that was waiting follows', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.manager);
  const backup = yard.backend.snapshot();
  const [used, unused] = [yard.vehicleNamed('USED'), yard.vehicleNamed('UNUSED')];
  for (const vehicle of [used, unused]) await phone.app.saveVehicle(vehicle);
  const id = await phone.report({ vehicleId: used.id });
  phone.goOffline();
  await phone.act(id, 'reject');
  yard.backend.restore(backup);
  await phone.goOnline();

  expect(yard.defect(id)).toMatchObject({ registration: 'USED', status: 'rejected' });
  expect(phone.app.vehicles.get().map(({ registration }) => registration)).toEqual(['AB12CDE', 'USED']);
  expect(phone.unsent()).toBe(0);
});

test.each(Array.from({ length: 12 }, (_, index) => index + 1))(
  'a kill at write %i of recovering from a restore loses nothing',
  async (nth) => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    const backup = yard.backend.snapshot();
    const inspectionId = yard.newId();
    await phone.report({ inspectionId, positionCode: 'A1-LO' });
    await phone.report();
    await phone.inspect({ 'A1-LO': WORN, 'A1-RO': WORN }, { id: inspectionId });
    const idsOnServer = () =>
      yard
        .stored()
        .defects.map(({ id }) => id)
        .sort();
    const before = idsOnServer();
    yard.backend.restore(backup);
    phone.platform.killAtWrite(nth, 'after');
    await phone.sync();
    expect(phone.platform.isDead()).toBe(true);
    await phone.relaunch();
    expect(idsOnServer()).toEqual(before);
    expect(
      phone.app.defects
        .get()
        .map(({ id }) => id)
        .sort(),
    ).toEqual(before);
  },
);

test('a report that a manager adopted comes back from them, though its author’s own post had arrived', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  const backup = yard.backend.snapshot();
  phone.link.inject({ kind: 'lostReply' }, { calls: ['addDefect'], times: 1 });
  const id = await phone.report();
  await phone.signIn(yard.manager);
  await phone.app.adoptDefects(yard.inspector.id);
  await phone.sync();
  expect(yard.defect(id).raisedBy).toBe(yard.inspector.id);

  yard.backend.restore(backup);
  await phone.sync();
  expect(yard.defect(id).events).toMatchObject([{}, { note: expect.stringContaining('Sample Inspector') }]);
});

test('so does a rise that they adopted, and the vehicle is off the road again', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  const id = await phone.report({ severity: 'low' });
  const backup = yard.backend.snapshot();
  phone.link.inject({ kind: 'lostReply' }, { calls: ['addDefectEvent'], times: 1 });
  await phone.act(id, 'amend', { changes: { severity: 'critical' } });
  await phone.signIn(yard.manager);
  await phone.app.adoptDefects(yard.inspector.id);
  await phone.sync();
  expect(yard.defect(id).events[1]).toMatchObject({ action: 'amend', userId: yard.inspector.id });

  yard.backend.restore(backup);
  await phone.sync();
  expect(yard.defect(id)).toMatchObject({
    severity: 'critical',
    events: [{}, { action: 'amend' }, { note: expect.stringContaining('Sample Inspector') }],
  });
  expect([...phone.app.groundedVehicles.get()]).toEqual([yard.defect(id).vehicleId]);
});

test('a photo that went ahead of its report goes again after a second restore', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  const backup = yard.backend.snapshot();
  const photoIds = await phone.photos(1);
  await phone.report({ photoIds });
  yard.backend.restore(backup);
  const mend = phone.link.inject(answer(500, 'internal'), { calls: ['addDefect'] });
  await phone.sync();
  yard.backend.restore(backup);
  await phone.sync();
  mend();
  await phone.sync();
  expect(yard.stored().photoIds).toEqual(photoIds);
});

test('a note goes back when its defect returns while the phone is still pulling', async () => {
  const yard = createYard();
  const [reporter, fitter] = [await yard.phoneOf(yard.inspector), await yard.phoneOf(yard.fitter)];
  const backup = yard.backend.snapshot();
  const id = await reporter.report();
  await fitter.sync();
  const noteId = await fitter.act(id, 'note');
  reporter.goOffline();
  yard.backend.restore(backup);
  fitter.delayNextReply('defectFeed', 3000);
  await fitter.sync();
  await reporter.goOnline();
  await yard.clock.advance(5000);
  expect(yard.defect(id).events.map((event) => event.id)).toContain(noteId);
});

test('a rise that a phone sends in a colleague’s place still stops its own repair, which had not seen it', async () => {
  const yard = createYard();
  const [fitter, inspector] = [await yard.phoneOf(yard.fitter), await yard.phoneOf(yard.inspector)];
  const backup = yard.backend.snapshot();
  const id = await fitter.report({ severity: 'high' });
  await inspector.sync();
  const mend = fitter.link.inject(answer(503, 'unavailable'), { calls: ['addDefectEvent'] });
  await fitter.act(id, 'resolve');
  await inspector.act(id, 'amend', { changes: { severity: 'critical' } });
  await fitter.sync();
  inspector.goOffline();
  yard.backend.restore(backup);
  await fitter.sync();
  mend();
  await fitter.sync();
  expect(yard.defect(id)).toMatchObject({ severity: 'critical', status: 'open' });
  expect(fitter.unsent()).toBe(0);
});
