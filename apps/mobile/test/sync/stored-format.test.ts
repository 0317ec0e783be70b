import { createHttpClient } from '@fleet-tyres/shared';
import { releasedPhone, startUpgraded } from '@fleet-tyres/server/released';
import { createStandIn } from '@fleet-tyres/server/stand-in';
import { describe, expect, onTestFinished, test } from 'vitest';
import { photosOfDraft } from '../../src/sync/drafts';
import { createSessions } from '../../src/sync/sessions';
import { createManualClock, settle } from './support/manual-clock';
import { createMemoryPlatform } from './support/memory-platform';

function withNoSignal() {
  const backend = createStandIn();
  backend.inject({ kind: 'network' });
  return backend.connect;
}

function phoneAsReleased(connect = withNoSignal()) {
  const platform = createMemoryPlatform({
    connect,
    clock: createManualClock(Date.parse('2026-12-02T09:10Z')),
  });
  const { records, files, keychain } = releasedPhone();
  for (const [key, text] of Object.entries(records)) platform.records.set(key, text);
  for (const [userId, tokens] of Object.entries(keychain)) platform.keychain.set(userId, tokens);
  for (const [name, bytes] of Object.entries(files))
    platform.files.set(name, new Blob([Buffer.from(bytes, 'base64')], { type: 'image/jpeg' }));
  return platform;
}

async function launch(platform) {
  const sessions = createSessions(platform.launch());
  void sessions.start();
  await settle();
  return { sessions, app: sessions.state.get().workspace };
}

async function expectWhole(app) {
  expect(app.me.get().user.email).toBe('manager@example.com');
  expect(app.preferences.get().isLockOn).toBe(true);
  expect(app.notices.get()).toMatchObject([{ kind: 'tooLate' }]);
  expect(app.stranded.get()).toMatchObject([{ unsent: 3 }]);
  const sizes = {
    outbox: 11,
    vehicles: 5,
    defects: 9,
    inspections: 2,
    users: 3,
    depots: 2,
    recentVehicles: 3,
  };
  for (const [list, size] of Object.entries(sizes)) expect(app[list].get(), list).toHaveLength(size);
  expect(app.schedules.get()).toContainEqual(expect.objectContaining({ dueDate: '2026-12-07' }));

  const drafts = Object.fromEntries(app.drafts.get().map((draft) => [draft.kind, draft]));
  expect(drafts).toMatchObject({
    defect: { severity: 'critical', description: 'Bulge in the tyre near the valve', fix: { lat: 52.48 } },
    action: { note: 'Half a no' },
    inspection: { odometer: '158000', step: 2 },
  });
  expect(drafts.inspection.readings[0]).toMatchObject({ treads: ['1,2', '2', '2.1'], tags: ['cut'] });
  const photos = app.drafts
    .get()
    .flatMap(photosOfDraft)
    .map((id) => app.localPhotoUri(id));
  expect(await Promise.all(photos)).toEqual([expect.any(String), expect.any(String)]);
}

describe('a phone that release 1.0.0 left with unsent work', () => {
  test('opens whole with no signal, time after time', async () => {
    const platform = phoneAsReleased();
    for (let time = 0; time < 2; time += 1) await expectWhole((await launch(platform)).app);
    expect(platform.files.size).toBe(5);
  });

  test.each(['before', 'after'])(
    'opens whole after a kill %s any write of its first launch',
    async (when) => {
      const undisturbed = phoneAsReleased();
      await launch(undisturbed);
      expect(undisturbed.writes.length).toBeGreaterThan(0);
      for (let write = 1; write <= undisturbed.writes.length; write += 1) {
        const platform = phoneAsReleased();
        platform.killAtWrite(write, when);
        await launch(platform);
        await expectWhole((await launch(platform)).app);
      }
    },
  );

  test('sends all of it to the upgraded server, each item as its author', async () => {
    const server = await startUpgraded();
    onTestFinished(server.stop);
    const platform = phoneAsReleased((accessToken) => createHttpClient({ baseUrl: server.url, accessToken }));
    const { app, sessions } = await launch(platform);
    onTestFinished(sessions.stop);
    await app.syncNow();
    expect(app.status.get()).toMatchObject({ unsent: 0, isOffline: false, isPaused: false });
    expect(app.drafts.get()).toHaveLength(3);

    await sessions.signIn('fitter@example.com', await server.codeFor('fitter@example.com'));
    await sessions.state.get().workspace.syncNow();

    const { items: defects } = await server.manager.searchDefects({ query: {} });
    const described = (text) => defects.filter(({ description }) => description.includes(text));
    expect(defects).toHaveLength(9);
    expect(described('Loose wheel nut')).toMatchObject([
      { raisedBy: app.me.get().user.id, photoIds: { length: 1 }, pendingPhotoIds: [] },
    ]);
    expect(described('Cut in the sidewall')).toMatchObject([
      { status: 'resolved', repairNote: 'Tyre replaced again', pendingPhotoIds: [] },
    ]);
    const { items: vehicles } = await server.manager.vehicleFeed({ query: {} });
    expect(Object.fromEntries(vehicles.map((vehicle) => [vehicle.registration, vehicle]))).toMatchObject({
      AB12CDE: { fleetNumber: '70' },
      NEW1: { archived: false },
      SPARE1: { archived: true },
    });
  });
});
