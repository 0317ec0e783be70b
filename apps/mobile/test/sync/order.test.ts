import { expect, test } from 'vitest';
import { answer, foreign, gate } from './support/samples';
import { createYard } from './support/yard';

test('200 items pass one that always gets 500 and a photo that a proxy finds too large', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.goOffline();
  const first = await phone.report();
  await phone.report({ photoIds: await phone.photos(1) });
  for (let count = 0; count < 200; count++) await phone.report();
  phone.link.inject(answer(500, 'internal'), { when: ({ input }) => input?.body?.id === first });
  phone.link.inject(foreign(413), { calls: ['uploadPhoto'] });
  await phone.goOnline();

  expect(yard.stored().defects).toHaveLength(201);
  expect(phone.app.status.get()).toMatchObject({ unsent: 2, failed: 1 });
  expect(phone.app.outbox.get()).toMatchObject([
    { title: 'Defect on AB12CDE', state: 'waiting', reason: 'Sample internal' },
    { title: 'Photo of AB12CDE', state: 'failed', reason: expect.stringContaining('too large') },
  ]);
});

test('a refusal waits for the user, who can retry it or discard it with its photos', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.link.inject(answer(422, 'invalid'), { calls: ['addDefect'], times: 2 });
  const [retried, discarded] = [
    await phone.report(),
    await phone.report({ photoIds: await phone.photos(1) }),
  ];
  await yard.clock.advance(20 * 60_000);
  await phone.relaunch();
  expect(phone.sent('addDefect')).toHaveLength(2);
  const [, , photo] = phone.app.outbox.get();
  await expect(phone.app.discard(photo.id)).rejects.toThrow('kept');

  await phone.app.retry(retried);
  await phone.app.discard(discarded);
  await yard.clock.advance(0);
  expect(phone.app.defects.get()).toMatchObject([{ id: retried, delivery: 'sent' }]);
  expect([phone.unsent(), phone.platform.files.size]).toEqual([0, 0]);
});

test('vehicles go first, then text by severity, each defect before its events, then photos', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.manager);
  phone.goOffline();
  const [lowPhoto, criticalPhoto] = await phone.photos(2);
  const low = await phone.report({ severity: 'low', photoIds: [lowPhoto] });
  const notes = [await phone.act(low, 'note'), await phone.act(low, 'reject')];
  const vehicle = yard.vehicleNamed('NEW1');
  await phone.app.saveVehicle(vehicle);
  const critical = await phone.report({
    vehicleId: vehicle.id,
    severity: 'critical',
    photoIds: [criticalPhoto],
  });
  const writes = () => phone.sent('addVehicle', 'addDefect', 'addDefectEvent', 'uploadPhoto');
  const before = writes().length;
  await phone.goOnline();

  const order = writes().map(({ input }) => input.body?.id ?? input.id);
  expect(order.slice(before)).toEqual([vehicle.id, critical, low, ...notes, criticalPhoto, lowPhoto]);
});

test('a slow photo does not hold up a new critical defect', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  const upload = gate();
  phone.link.inject({ kind: 'hold', until: upload.until }, { calls: ['uploadPhoto'] });
  await phone.report({ photoIds: await phone.photos(1) });
  const critical = await phone.report({ severity: 'critical' });
  expect(phone.app.defects.find(critical)?.delivery).toBe('sent');
  phone.sent('uploadPhoto')[0].input.onProgress(0.6);
  expect(phone.app.outbox.get()).toMatchObject([{ state: 'sending', progress: 0.6 }]);
  await upload.open();
  expect(phone.unsent()).toBe(0);
});
