import { DAY_MS, LIMITS } from '@fleet-tyres/shared';
import { expect, test } from 'vitest';
import { answer } from './support/samples';
import { createYard } from './support/yard';

const holds = (phone, photoIds) =>
  Promise.all(photoIds.map(async (id) => (await phone.app.localPhotoUri(id)) !== null));

async function reopenAfter(yard, phone, ms: number) {
  phone.sessions.stop();
  await yard.clock.advance(ms);
  await phone.relaunch();
}

test('a sent photo is kept for 7 days from when it was sent, whatever the phone’s clock does', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.goOffline();
  const photoIds = await phone.photos(1);
  await phone.report({ photoIds });
  await reopenAfter(yard, phone, 10 * DAY_MS);
  await phone.goOnline();

  phone.platform.faults.clockErrorMs = 365 * DAY_MS;
  await reopenAfter(yard, phone, 7 * DAY_MS - 60_000);
  expect(await holds(phone, photoIds)).toEqual([true]);
  await reopenAfter(yard, phone, 60_000);
  expect(await holds(phone, photoIds)).toEqual([false]);
});

test('a fitter has the photos of unresolved defects with no signal, until they are closed', async () => {
  const yard = createYard();
  const reporter = await yard.phoneOf(yard.inspector);
  const [broken, ofReport, ofNote] = await reporter.photos(3);
  const id = await reporter.report({ photoIds: [broken, ofReport] });
  await reporter.act(id, 'note', { photoIds: [ofNote] });
  yard.backend.inject(answer(500, 'internal'), {
    calls: ['downloadPhoto'],
    when: ({ input }) => input.id === broken,
  });
  const [fitter, manager] = [await yard.phoneOf(yard.fitter), await yard.phoneOf(yard.manager)];
  fitter.goOffline();
  await fitter.relaunch();
  expect(await holds(fitter, [broken, ofReport, ofNote])).toEqual([false, true, true]);
  expect(manager.sent('downloadPhoto')).toEqual([]);

  await fitter.goOnline();
  expect(fitter.sent('downloadPhoto').filter(({ input }) => input.id !== broken)).toHaveLength(2);
  await fitter.act(id, 'resolve');
  expect(fitter.platform.files.size).toBe(0);
});

test('past the size limit the least urgent photos go, and are not fetched again', async () => {
  const yard = createYard();
  const reporter = await yard.phoneOf(yard.inspector);
  const photoIds = await reporter.photos(3);
  for (const [index, severity] of ['low', 'critical', 'high'].entries())
    await reporter.report({ severity, photoIds: [photoIds[index]] });
  const fitter = await yard.phoneOf(yard.fitter);
  for (const name of fitter.platform.files.keys())
    fitter.platform.files.set(name, { size: LIMITS.sparePhotoBytes * 0.4 });
  await fitter.relaunch();
  await fitter.sync();
  expect(await holds(fitter, photoIds)).toEqual([false, true, true]);
  expect(fitter.sent('downloadPhoto')).toHaveLength(3);
});

test('on a full phone, spare photos make room for a new report, and unsent ones stay', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  const { faults, files } = phone.platform;
  const [sent, unsent] = await phone.photos(2);
  await phone.report({ photoIds: [sent] });
  phone.goOffline();
  await phone.report({ photoIds: [unsent] });
  Object.defineProperty(faults, 'isFull', { get: () => files.size > 1 });
  await phone.report();
  expect([phone.unsent(), await holds(phone, [sent, unsent])]).toEqual([3, [false, true]]);
});
