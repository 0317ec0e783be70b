import { describe, expect, test } from 'vitest';
import { settle } from './support/manual-clock';
import { WORN, defectDraft, defectOn, gate, inspectionDraft } from './support/samples';
import { createYard } from './support/yard';

describe('drafts', () => {
  test('a half-filled form returns after a kill with its id, text and photos', async () => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    const photoIds = await phone.photos(2);
    const draft = defectDraft(yard.newId(), {
      description: 'Cut in the sidew',
      photoIds,
      isAwaitingPhoto: true,
    });
    await phone.app.saveDraft(draft);
    await phone.relaunch();
    expect(phone.app.drafts.get()).toEqual([draft]);
    for (const id of photoIds) expect(await phone.app.localPhotoUri(id)).not.toBeNull();
    expect(phone.unsent()).toBe(0);
  });

  test('an inspection killed at position 8 of 10 resumes at position 8', async () => {
    const yard = createYard();
    const vehicle = yard.backend.addVehicle(yard.organisation.id, {
      registration: 'TEN10',
      layoutCode: '2-4-4',
    });
    const phone = await yard.phoneOf(yard.inspector);
    const id = yard.newId();
    for (let step = 0; step <= 8; step++) await phone.app.saveDraft(inspectionDraft(id, vehicle, { step }));
    await phone.relaunch();
    expect(phone.app.drafts.find(id)).toEqual(inspectionDraft(id, vehicle, { step: 8 }));
  });

  test('saves that come faster than storage are merged, and the last one is stored', async () => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    const id = yard.newId();
    const saves = [...'Bulge'].map((_, end) =>
      phone.app.saveDraft(defectDraft(id, { description: 'Bulge'.slice(0, end + 1) })),
    );
    expect(phone.app.drafts.find(id)).toMatchObject({ description: 'Bulge' });
    await Promise.all(saves);
    expect(phone.platform.writes.filter((key) => key.endsWith(id))).toHaveLength(1);
    await phone.relaunch();
    expect(phone.app.drafts.find(id)).toMatchObject({ description: 'Bulge' });
  });

  test('an autosave that lands during Send does not replace the report', async () => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    phone.goOffline();
    const id = yard.newId();
    await Promise.all([
      phone.app.reportDefect(defectOn(yard.vehicle, { id })),
      phone.app.saveDraft(defectDraft(id)),
    ]);
    await phone.app.saveDraft(defectDraft(id));
    await phone.relaunch();
    expect(phone.app.drafts.get()).toEqual([]);
    expect(phone.app.defects.find(id)?.delivery).toBe('waiting');
  });

  test('a discarded draft takes its photos with it and stays gone', async () => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    const draft = defectDraft(yard.newId(), { photoIds: await phone.photos(1) });
    await phone.app.saveDraft(draft);
    await phone.app.discardDraft(draft.id);
    await phone.app.saveDraft(draft);
    await settle();
    expect(phone.platform.files.size).toBe(0);
    await phone.relaunch();
    expect(phone.app.drafts.get()).toEqual([]);
  });
});

const KILLS = [1, 2, 3, 4, 5].flatMap((nth) => [[nth, 'before'] as const, [nth, 'after'] as const]);

describe.each(KILLS)('killed at write %i, %s it lands', (nth, when) => {
  const isStored = nth > 1 || when === 'after';

  test('Send leaves the intact draft or the whole report', async () => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    phone.goOffline();
    const photoIds = await phone.photos(2);
    const draft = defectDraft(yard.newId(), { photoIds });
    await phone.app.saveDraft(draft);
    phone.platform.killAtWrite(nth, when);
    let wasShownAsSaved = false;
    void phone.app
      .reportDefect(defectOn(yard.vehicle, { id: draft.id, photoIds }))
      .then(() => (wasShownAsSaved = true));
    await settle();
    phone.platform.kill();
    await phone.relaunch();

    expect(wasShownAsSaved && !isStored).toBe(false);
    expect([phone.app.drafts.get(), phone.unsent()]).toEqual(isStored ? [[], 3] : [[draft], 0]);
    await phone.report({ id: draft.id, photoIds });
    await phone.goOnline();
    expect(yard.stored().defects).toMatchObject([{ id: draft.id, photoIds, pendingPhotoIds: [] }]);
  });

  test('Finish with three failed tyres leaves the intact draft or the inspection and all three defects', async () => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    phone.goOffline();
    const input = yard.inspectionOf(yard.vehicle, {
      'A1-LO': WORN,
      'A1-RO': WORN,
      'A2-LI': { tags: ['cut'] },
    });
    const draft = inspectionDraft(input.id, yard.vehicle);
    await phone.app.saveDraft(draft);
    phone.platform.killAtWrite(nth, when);
    void phone.app.finishInspection(input);
    await settle();
    phone.platform.kill();
    await phone.relaunch();

    const { drafts, inspections, defects } = phone.app;
    expect([drafts.get(), inspections.get().length, defects.get().length]).toEqual(
      isStored ? [[], 1, 3] : [[draft], 0, 0],
    );
    await phone.app.finishInspection(input);
    await phone.goOnline();
    expect(yard.stored().defects).toHaveLength(3);
  });
});

test('Send tapped three times while a reconnect, a timer and a foreground start sending makes one request', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  const reply = gate();
  phone.link.inject({ kind: 'hold', until: reply.until }, { calls: ['addDefect'], times: 1 });
  const input = defectOn(yard.vehicle, { id: yard.newId() });
  const taps = [1, 2, 3].map(() => phone.app.reportDefect(input));
  phone.app.setConnected(false);
  phone.app.setConnected(true);
  await Promise.all([...taps, phone.sync(), yard.clock.advance(30_000)]);
  const meanwhile = await phone.report();
  await reply.open();
  await phone.app.reportDefect(input);
  await phone.relaunch();
  await phone.report(input);

  expect(phone.sent('addDefect').map((call) => call.input.body.id)).toEqual([input.id, meanwhile]);
  expect(phone.unsent()).toBe(0);
});

test('with storage full, Send is refused, the form stays, and older items are intact and still go', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.goOffline();
  const older = await phone.report({ photoIds: await phone.photos(2) });
  const draft = defectDraft(yard.newId());
  await phone.app.saveDraft(draft);
  phone.platform.faults.isFull = true;

  await expect(phone.report({ id: draft.id })).rejects.toThrow('full');
  expect(phone.app.drafts.get()).toEqual([draft]);
  expect(phone.app.defects.get().map(({ id }) => id)).toEqual([older]);
  await phone.goOnline();
  expect(yard.stored().defects).toMatchObject([{ id: older, pendingPhotoIds: [] }]);

  phone.platform.faults.isFull = false;
  await phone.report({ id: draft.id });
  await phone.relaunch();
  expect([yard.stored().defects.length, phone.unsent(), yard.stored().photoIds.length]).toEqual([2, 0, 2]);
});

test('what the server would refuse is refused before it is queued', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.fitter);
  const id = await phone.report();
  await expect(phone.report({ description: 'x'.repeat(501) })).rejects.toThrow('at most 500');
  await expect(phone.act(id, 'resolve', { note: 'Done' })).rejects.toThrow('at least 5');
  await expect(phone.act(id, 'reject')).rejects.toThrow('role');
  await expect(phone.inspect()).rejects.toThrow('role');
  await expect(phone.app.saveVehicle(yard.vehicleNamed('NEW1'))).rejects.toThrow('role');
  expect(phone.unsent()).toBe(0);
});
