import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  renameSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { allPages } from '@fleet-tyres/shared';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { ids, newFleet, signIn, statusOf } from '../contract/fleet';
import { jpeg, newId, tread } from '@fleet-tyres/shared/test-samples';
import { runCommand } from '../../src/cli/commands';
import { PATIENTLY, SLOW, fleetTyres, newFolder, startProcess } from './support/command';
import { newSettings, targetOf } from './support/installation';
import { newPhone } from './support/phone';

afterEach(() => vi.restoreAllMocks());

const allDefects = (api) => allPages((after) => api.searchDefects({ query: { after } }));
const schedulesOf = (api) => api.searchSchedules({ query: {} });
const bytesOf = async (api, id, size) =>
  Buffer.from(await new Response(await api.downloadPhoto({ id, size })).arrayBuffer());

/** A fleet on SQLite, whose clients follow it to the server that is restored on the database under test. */
async function serveFleet() {
  const settings = { DATA_DIR: newFolder(), RATE_LIMIT_PER_MINUTE: '1000000' };
  let server = await startProcess('serve', settings);
  const target = await targetOf(settings, (accessToken) => {
    const names = Object.keys(server.connect(accessToken));
    return Object.fromEntries(
      names.map((name) => [name, (...input) => server.connect(accessToken)[name](...input)]),
    );
  });
  const folder = join(newFolder(), 'backup');
  return {
    target,
    folder,
    fleet: await newFleet(target),
    backUp: async () => expect(await fleetTyres(['backup', folder], settings)).toMatchObject({ status: 0 }),
    async loseDiskAndRestore() {
      await server.stop('SIGKILL');
      const restored = { ...settings, ...(await newSettings()) };
      const { status, stdout, stderr } = await fleetTyres(['restore', folder], restored);
      expect([status, stderr]).toEqual([0, '']);
      server = await startProcess('serve', restored);
      Object.assign(target, await targetOf(restored, target.connect));
      return { stdout, mailFolder: join(restored.DATA_DIR, 'mail') };
    },
  };
}

it('backs up under load, and restores every earlier record and photo', SLOW, async () => {
  const { target, fleet, backUp, loseDiskAndRestore } = await serveFleet();
  let { manager } = fleet;
  async function report() {
    const photo = await fleet.inspector.uploadPhoto({ id: newId(), file: jpeg() });
    return fleet.raise({ photoIds: [photo.id] });
  }
  const earlier = [
    await fleet.repair(await report()),
    ...(await Promise.all(Array.from({ length: 20 }, report))),
  ];
  const photo = await bytesOf(manager, earlier[0].photoIds[0], 'full');
  await fleet.schedule(fleet.today, { repeatDays: 28 });
  const inspection = await fleet.inspect([tread(5)]);
  const [schedules, vehicles] = [await schedulesOf(manager), await manager.vehicleFeed({ query: {} })];

  let isBackingUp = true;
  const writers = Array.from({ length: 4 }, async () => {
    for (let sent = 0; isBackingUp && sent < 2000; sent += 1) await report();
  });
  await backUp().finally(() => (isBackingUp = false));
  await Promise.all(writers);
  await loseDiskAndRestore();
  manager = await signIn(target, manager.user.email);

  const defects = await allDefects(manager);
  expect(defects).toEqual(expect.arrayContaining(earlier));
  expect(defects.length).toBeGreaterThan(earlier.length);
  expect(await bytesOf(manager, earlier[0].photoIds[0], 'full')).toEqual(photo);
  for (const { photoIds, pendingPhotoIds } of defects) {
    expect(pendingPhotoIds).toEqual([]);
    for (const size of ['full', 'thumb'])
      expect(await bytesOf(manager, photoIds[0], size)).not.toHaveLength(0);
  }
  expect(await manager.getInspection({ params: inspection })).toEqual(inspection);
  expect(await schedulesOf(manager)).toEqual(schedules);
  const feed = await manager.vehicleFeed({ query: { since: vehicles.cursor } });
  expect(feed).toMatchObject({ reset: true, items: vehicles.items });
});

it('gets back from its phone, once, a defect that was sent after the backup', SLOW, async () => {
  const { target, fleet, backUp, loseDiskAndRestore } = await serveFleet();
  const signInOnPhone = await newPhone(target);
  let phone = await signInOnPhone(fleet.inspector.user.email);
  async function report() {
    const id = newId();
    await phone.reportDefect({
      id,
      vehicleId: fleet.vehicle.id,
      category: 'valve',
      severity: 'low',
      photoIds: [],
    });
    await phone.syncNow();
    return id;
  }
  const before = await report();
  await backUp();
  const after = await report();
  expect(ids(await fleet.defects()).sort()).toEqual([before, after].sort());

  await loseDiskAndRestore();
  const manager = await signIn(target, fleet.manager.user.email);
  expect(ids(await allDefects(manager))).toEqual([before]);
  phone = await signInOnPhone(fleet.inspector.user.email);
  await vi.waitFor(async () => {
    await phone.syncNow();
    expect(phone.status.get().unsent).toBe(0);
    expect(ids(await allDefects(manager)).sort()).toEqual([before, after].sort());
  }, PATIENTLY);

  await phone.syncNow();
  const stored = await allDefects(manager);
  expect(stored.map(({ raisedBy, events }) => [raisedBy, events.length])).toEqual([
    [fleet.inspector.user.id, 1],
    [fleet.inspector.user.id, 1],
  ]);
  expect(phone.defects.get().map(({ delivery }) => delivery)).toEqual(['sent', 'sent']);
});

it('ends every session, asks managers to check People, and waits again for lost photos', SLOW, async () => {
  const { target, folder, fleet, backUp, loseDiskAndRestore } = await serveFleet();
  const upload = (api, id = newId()) => api.uploadPhoto({ id, file: jpeg() });
  const [kept, gone, cut] = await Promise.all([1, 2, 3].map(() => upload(fleet.inspector)));
  const defect = await fleet.raise({ photoIds: ids([kept, gone, cut]) });
  const { email } = fleet.fitter.user;
  const code = await target.codeFor(email);
  await backUp();
  await fleet.inspector.signOut({ body: { refreshToken: fleet.inspector.refreshToken } });
  await fleet.manager.removeUser({ params: fleet.fitter.user, query: {} });
  rmSync(join(folder, 'photos', gone.remoteKey));
  truncateSync(join(folder, 'photos', cut.remoteKey), 100);
  const { stdout, mailFolder } = await loseDiskAndRestore();

  for (const person of [fleet.inspector, fleet.fitter, fleet.manager]) {
    expect(await statusOf(person.me())).toBe(401);
    expect(await statusOf(person.refresh({ body: { refreshToken: person.refreshToken } }))).toBe(401);
  }
  expect(await statusOf(fleet.fitter.verifyCode({ body: { email, code } }))).toBe(400);
  await vi.waitFor(() => {
    const mails = readdirSync(mailFolder).map((name) => readFileSync(join(mailFolder, name), 'utf8'));
    const asking = mails.filter((mail) => mail.includes('check People'));
    expect(asking).toEqual([expect.stringContaining(fleet.manager.user.email)]);
  }, PATIENTLY);

  expect(stdout).toContain('2 photos are missing');
  expect([kept, gone, cut].map(({ id }) => stdout.includes(id))).toEqual([false, true, true]);
  const inspector = await signIn(target, fleet.inspector.user.email);
  const pending = async () => (await inspector.getDefect({ params: defect })).pendingPhotoIds;
  expect(await pending()).toEqual(ids([gone, cut]));
  await upload(inspector, gone.id);
  expect(await pending()).toEqual([cut.id]);
  expect(await bytesOf(inspector, gone.id, 'full')).toEqual(await bytesOf(inspector, kept.id, 'full'));
});

describe('a refusal', () => {
  async function backedUp() {
    vi.spyOn(console, 'log').mockReturnValue();
    const [DATA_DIR, folder] = [newFolder(), newFolder()];
    await targetOf({ DATA_DIR }, null);
    await runCommand(['backup', folder], { DATA_DIR });
    return { DATA_DIR, folder };
  }

  it('guards an earlier backup, the photo folder and live data', async () => {
    const { DATA_DIR, folder } = await backedUp();
    await expect(runCommand(['backup', folder], { DATA_DIR })).rejects.toThrow(/is not empty/);
    await expect(runCommand(['backup', join(DATA_DIR, 'photos/a')], { DATA_DIR })).rejects.toThrow(/inside/);
    await expect(runCommand(['restore', folder], { DATA_DIR })).rejects.toThrow(/never overwrites/);

    const onlyPhotos = newFolder();
    mkdirSync(join(onlyPhotos, 'photos/ab'), { recursive: true });
    writeFileSync(join(onlyPhotos, 'photos/ab/kept.jpg'), '');
    await expect(runCommand(['restore', folder], { DATA_DIR: onlyPhotos })).rejects.toThrow(
      /never overwrites/,
    );
    expect(existsSync(join(onlyPhotos, 'photos/ab/kept.jpg'))).toBe(true);
  });

  it.each([
    ['was cut short', (file) => renameSync(file, `${file}.part`), /no finished backup/],
    ['is truncated', (file) => truncateSync(file, 10_000), /damaged/],
    ['is empty', (file) => truncateSync(file, 0), /damaged/],
    ['is not a database', (file) => writeFileSync(file, 'Some other file'), /damaged/],
  ])('of a backup that %s leaves the data folder empty', async (_name, spoil, message) => {
    const { folder } = await backedUp();
    spoil(join(folder, 'backup.sqlite'));
    const DATA_DIR = newFolder();
    await expect(runCommand(['restore', folder], { DATA_DIR })).rejects.toThrow(message);
    expect(readdirSync(DATA_DIR)).toEqual([]);
  });

  it('guards a database that is in use', async () => {
    const { folder } = await backedUp();
    const settings = await newSettings();
    const { createOrganisation } = await targetOf(settings, null);
    await createOrganisation({ name: 'A', timeZone: 'UTC', managerName: 'B', managerEmail: 'b@example.com' });
    await expect(runCommand(['restore', folder], settings)).rejects.toThrow(/never overwrites/);
  });

  it('of a backup of PostgreSQL says where to look', async () => {
    const settings = { DATA_DIR: newFolder(), DATABASE_URL: 'postgres:///unused' };
    await expect(runCommand(['backup', newFolder()], settings)).rejects.toThrow(/docs\/running\.md/);
  });
});
