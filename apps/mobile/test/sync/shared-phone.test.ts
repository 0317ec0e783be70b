import { describe, expect, test } from 'vitest';
import { settle } from './support/manual-clock';
import { defectDraft, gate } from './support/samples';
import { createYard } from './support/yard';

test('nothing of a user who left mid-request is shown to or sent as another organisation’s', async () => {
  const yard = createYard();
  const other = yard.backend.addOrganisation({ managerEmail: 'other@example.com' });
  const phone = await yard.phoneOf(yard.inspector);
  const request = gate();
  phone.link.inject({ kind: 'hold', until: request.until }, { calls: ['addDefect'], times: 1 });
  await phone.report({ photoIds: await phone.photos(1) });
  await phone.report();
  await phone.app.saveDraft(defectDraft(yard.newId()));
  await phone.sessions.signOut();
  expect(phone.sessions.state.get()).toMatchObject({ kind: 'signedOut', unsentOnPhone: 3 });
  await phone.signIn(other.manager);
  await request.open();
  await yard.clock.advance(60_000);

  const { defects, vehicles, drafts, outbox, recentVehicles, notices, stranded } = phone.app;
  for (const list of [defects, vehicles, drafts, outbox, recentVehicles, notices])
    expect(list.get()).toEqual([]);
  expect(stranded.get()).toMatchObject([{ userId: yard.inspector.id, unsent: 3, adoptableDefects: 0 }]);
  await expect(phone.app.adoptDefects(yard.inspector.id)).rejects.toThrow('role');
  expect(phone.sent('addDefect', 'uploadPhoto')).toHaveLength(1);

  await phone.signIn(yard.inspector);
  const own = { raisedBy: yard.inspector.id, pendingPhotoIds: [] };
  expect(yard.stored().defects).toMatchObject([own, own]);
  expect(phone.app.drafts.get()).toHaveLength(1);
});

test('a manager sends a leaver’s defects as their own, with the photos and a note naming the author', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.goOffline();
  const photoIds = await phone.photos(2);
  const id = await phone.report({ photoIds });
  await phone.inspect();
  await phone.sessions.signOut();
  phone.link.clearFaults();
  await phone.signIn(yard.manager);
  expect(phone.app.stranded.get()).toMatchObject([
    { userId: yard.inspector.id, unsent: 4, adoptableDefects: 1 },
  ]);
  await phone.app.adoptDefects(yard.inspector.id);
  await settle();

  expect(yard.stored().defects).toMatchObject([
    { id, raisedBy: yard.manager.id, photoIds, pendingPhotoIds: [] },
  ]);
  expect(yard.defect(id).events[1].note).toContain('Reported by Sample Inspector');
  expect(await phone.platform.photos.list(yard.inspector.id)).toEqual([]);
  expect(phone.app.stranded.get()).toMatchObject([
    { userId: yard.inspector.id, unsent: 1, adoptableDefects: 0 },
  ]);
});

describe('what else a leaver left', () => {
  /** A sent report whose photo is unsent, a note with a photo on it, and an unsent report with a note. */
  async function leftBehind() {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    const [late, ofNote] = await phone.photos(2);
    phone.link.inject({ kind: 'network' }, { calls: ['uploadPhoto'] });
    const sent = await phone.report({ photoIds: [late] });
    phone.goOffline();
    await phone.act(sent, 'note', { note: 'Worse today', photoIds: [ofNote] });
    await phone.act(sent, 'amend', { changes: { severity: 'critical' } });
    const unsent = await phone.report();
    await phone.act(unsent, 'note', { note: 'x'.repeat(500) });
    await phone.sessions.signOut();
    phone.link.clearFaults();
    await phone.signIn(yard.manager);
    return { yard, phone, sent, unsent, photoIds: [late, ofNote] };
  }
  const credit = 'Added by Sample Inspector, and left unsent on a shared phone.';

  test('is sent once, with its author named, even after a double tap', async () => {
    const { yard, phone, sent, unsent, photoIds } = await leftBehind();
    expect(phone.app.stranded.get()).toMatchObject([
      { unsent: 6, adoptableDefects: 1, adoptableExtras: 5, clearable: 4 },
    ]);
    await Promise.all([1, 2].map(() => phone.app.adoptDefects(yard.inspector.id)));
    await settle();

    expect(yard.defect(sent)).toMatchObject({
      severity: 'critical',
      pendingPhotoIds: [],
      events: [{}, { note: `Worse today\n${credit}` }, { action: 'amend' }, { note: credit }],
    });
    expect(
      yard
        .defect(unsent)
        .events.slice(2)
        .map(({ note }) => note),
    ).toEqual(['x'.repeat(500), credit]);
    expect(yard.stored().photoIds.sort()).toEqual(photoIds.sort());
    expect([phone.app.stranded.get(), phone.unsent()]).toEqual([[], 0]);
  });

  test('is still sent whole after a kill at any write of the handover', async () => {
    for (let write = 1, wasKilled = true; wasKilled; write += 3) {
      const { yard, phone, sent, unsent } = await leftBehind();
      phone.platform.killAtWrite(write, 'after');
      void phone.app.adoptDefects(yard.inspector.id);
      await settle();
      wasKilled = phone.platform.isDead();
      phone.platform.spare();
      await phone.relaunch();
      await phone.app.adoptDefects(yard.inspector.id);
      await settle();
      const counts = [yard.defect(sent).events, yard.defect(unsent).events, yard.stored().photoIds].map(
        ({ length }) => length,
      );
      expect([counts, phone.unsent()], `write ${write}`).toEqual([[4, 4, 2], 0]);
    }
  });

  test('can be cleared, which stops the wait for its photos and spares every fault', async () => {
    const { yard, phone, sent } = await leftBehind();
    await phone.app.clearStranded(yard.inspector.id);
    await settle();
    expect(yard.defect(sent)).toMatchObject({ pendingPhotoIds: [], events: { length: 1 } });
    expect(phone.app.stranded.get()).toMatchObject([
      { unsent: 2, adoptableDefects: 1, adoptableExtras: 1, clearable: 0 },
    ]);
    expect(phone.platform.files.size).toBe(0);
  });
});

describe('a person who is removed', () => {
  const areasOf = (phone, user) =>
    [...phone.platform.records.keys()]
      .filter((key) => key.includes(user.id))
      .map((key) => key.split('/')[2])
      .sort();

  test('leaves nothing on the phone but unsent work, which a manager can still send', async () => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    await phone.report({ photoIds: await phone.photos(1) });
    phone.goOffline();
    const [ofReport, ofDraft] = await phone.photos(2);
    const id = await phone.report({ photoIds: [ofReport] });
    await phone.app.saveDraft(defectDraft(yard.newId(), { photoIds: [ofDraft] }));
    await phone.app.requestDeletion();
    await yard.office.removeUser({ params: { id: yard.inspector.id } });
    await phone.goOnline();

    expect(phone.sessions.state.get()).toMatchObject({ kind: 'signedOut', unsentOnPhone: 2 });
    expect(areasOf(phone, yard.inspector)).toEqual(['profile', 'work', 'work']);
    expect(await phone.platform.photos.list(yard.inspector.id)).toEqual([ofReport, ofDraft]);
    expect(phone.platform.keychain.size).toBe(0);

    await phone.signIn(yard.manager);
    await phone.app.adoptDefects(yard.inspector.id);
    await settle();
    expect(yard.defect(id)).toMatchObject({ photoIds: [ofReport], pendingPhotoIds: [] });
  });

  test('while signed out is forgotten when they next try a code', async () => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.fitter);
    await phone.sessions.signOut();
    await yard.office.removeUser({ params: { id: yard.fitter.id } });
    await phone.signIn(yard.fitter);
    expect(areasOf(phone, yard.fitter)).toEqual([]);
  });
});
