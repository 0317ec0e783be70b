import { expect, test } from 'vitest';
import { settle } from './support/manual-clock';
import { WORN, answer, defectDraft, inspectionDraft } from './support/samples';
import { createYard } from './support/yard';

test.each([
  [1, 'before', 0],
  [1, 'after', 0],
  [2, 'before', 0],
  [2, 'after', 1],
] as const)(
  'killed at write %i of saving a photo (%s), the draft has %i photos and no stray file',
  async (nth, when, count) => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    const { app } = phone;
    const id = yard.newId();
    await app.saveDraft(defectDraft(id));
    phone.platform.killAtWrite(nth, when);
    void app
      .keepPhoto('file:///cache/a.jpg')
      .then((photoId) => app.saveDraft(defectDraft(id, { photoIds: [photoId] })));
    await settle();
    await phone.relaunch();

    const { photoIds } = phone.app.drafts.find(id);
    expect(photoIds).toHaveLength(count);
    expect([...phone.platform.files.keys()]).toEqual(
      photoIds.map((photo) => `${yard.inspector.id}/${photo}`),
    );
  },
);

test('clean-up spares another user’s photos and one that an open form has just taken', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  await phone.photos(1);
  await phone.sessions.signOut();
  await phone.sessions.signIn('fitter@example.com', yard.backend.codeFor('fitter@example.com'));
  await phone.photos(1);
  await yard.clock.advance(60_000);
  expect(phone.platform.files.size).toBe(2);
});

test.each([
  ['is cut off', { kind: 'network' }],
  ['gets 503', answer(503, 'unavailable')],
])(
  'when the third of four photos %s, the defect is visible throughout and all four arrive',
  async (_, fault) => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    const photoIds = await phone.photos(4);
    phone.link.inject(fault, { when: ({ input }) => input?.id === photoIds[2], times: 1 });
    const id = await phone.report({ photoIds });
    expect(yard.defect(id)).toMatchObject({ photoIds, pendingPhotoIds: [photoIds[2]] });
    expect([phone.unsent(), phone.platform.files.size]).toEqual([1, 4]);
    await yard.clock.advance(5_000);
    expect(phone.app.defects.find(id)).toMatchObject({ photoIds, pendingPhotoIds: [] });
    expect([phone.unsent(), phone.platform.files.size]).toEqual([0, 4]);
  },
);

test('no URI is stored, so a purged cache or a moved folder loses no photo', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.goOffline();
  const photoIds = await phone.photos(1);
  await phone.report({ photoIds });
  const stored = [...phone.platform.records.values()].join();
  expect(stored).toContain(photoIds[0]);
  expect(stored).not.toContain('://');
});

test('a missing photo fails alone and says so, and discarding it tells the workshop not to wait', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  const [gone, kept] = await phone.photos(2);
  phone.platform.files.delete(`${yard.inspector.id}/${gone}`);
  const id = await phone.report({ photoIds: [gone, kept] });
  expect(yard.stored().photoIds).toEqual([kept]);
  expect(phone.app.outbox.get()).toMatchObject([
    {
      id: gone,
      state: 'failed',
      reason: 'The photo is no longer on this phone',
      canDiscard: true,
      defectId: id,
    },
  ]);
  await phone.app.discard(gone);
  await settle();
  expect(yard.defect(id).events.at(-1).note).toBe('1 photo was lost and will not arrive.');
  expect([yard.defect(id).pendingPhotoIds, phone.unsent()]).toEqual([[], 0]);
});

test.each(['online', 'offline'])(
  'a photo shared by a reading and its defect is uploaded once (%s)',
  async (signal) => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    if (signal === 'offline') phone.goOffline();
    const photoIds = await phone.photos(1);
    const draft = inspectionDraft(yard.newId(), yard.vehicle, {}, photoIds);
    await phone.app.saveDraft(draft);
    const abandoned = defectDraft(yard.newId(), { photoIds });
    await phone.app.saveDraft(abandoned);
    await phone.app.discardDraft(abandoned.id);
    await phone.report({ inspectionId: draft.id, positionCode: 'A1-LO', photoIds });
    await phone.relaunch();
    expect(await phone.app.localPhotoUri(photoIds[0])).not.toBeNull();

    await phone.inspect({ 'A1-LO': { ...WORN, photoIds } }, { id: draft.id });
    expect(phone.unsent()).toBe(signal === 'offline' ? 3 : 0);
    await phone.goOnline();
    expect(phone.sent('uploadPhoto')).toHaveLength(1);
    expect([phone.unsent(), phone.platform.files.size]).toEqual([0, 1]);
  },
);

test('a failed reading’s two photos, a repair photo and the repair note outlast a reopen', async () => {
  const yard = createYard();
  const [inspector, fitter] = [await yard.phoneOf(yard.inspector), await yard.phoneOf(yard.fitter)];
  const readingPhotos = await inspector.photos(2);
  await inspector.inspect({ 'A1-LO': { ...WORN, photoIds: readingPhotos } });
  await fitter.sync();
  const [{ id }] = fitter.app.defects.get();
  fitter.goOffline();
  const photoIds = await fitter.photos(1);
  await fitter.act(id, 'resolve', { note: 'Tyre replaced', photoIds });
  await fitter.act(id, 'reopen');
  await fitter.goOnline();
  await inspector.sync();

  expect(inspector.app.defects.find(id)).toMatchObject({
    status: 'open',
    repairNote: null,
    photoIds: readingPhotos,
    pendingPhotoIds: [],
    events: [{}, { action: 'acknowledge' }, { note: 'Tyre replaced', photoIds }, { action: 'reopen' }],
  });
  expect(yard.stored().photoIds).toEqual([...readingPhotos, ...photoIds]);
});
