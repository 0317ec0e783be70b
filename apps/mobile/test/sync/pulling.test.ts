import { expect, test, vi } from 'vitest';
import { createSessions } from '../../src/sync/sessions';
import { settle } from './support/manual-clock';
import { WORN, answer, defectDraft, foreign, gate } from './support/samples';
import { createYard } from './support/yard';

const addFleet = (yard, count: number) =>
  Array.from({ length: count }, (_, index) =>
    yard.backend.addVehicle(yard.organisation.id, { registration: `V${index}` }),
  );

test('a colleague’s report arrives with no wait, and a quiet fleet causes no extra pull', async () => {
  const yard = createYard();
  const [phone, other] = [await yard.phoneOf(yard.fitter), await yard.phoneOf(yard.inspector)];
  await yard.clock.advance(2_000);
  const pulls = phone.sent('defectFeed').length;
  await yard.clock.advance(25_000);
  expect(phone.sent('defectFeed')).toHaveLength(pulls);
  const id = await other.report();
  expect(phone.app.defects.get()).toMatchObject([{ id }]);

  for (let count = 0; count < 5; count += 1) await other.report();
  await yard.clock.advance(1_000);
  expect([phone.app.defects.get().length, phone.sent('defectFeed').length]).toEqual([6, pulls + 2]);
});

test('where a proxy cuts held requests, the phone polls and does not call itself offline', async () => {
  const yard = createYard();
  const [phone, other] = [await yard.phoneOf(yard.fitter), await yard.phoneOf(yard.inspector)];
  phone.link.inject({ kind: 'network' }, { calls: ['waitForChange'] });
  await other.report();
  await yard.clock.advance(29_000);
  expect([phone.app.defects.get().length, phone.app.status.get().isOffline]).toEqual([0, false]);
  await yard.clock.advance(1_000);
  expect(phone.app.defects.get()).toHaveLength(1);
});

test('a list that the server answers wrongly does not stop the others', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.link.inject(foreign(200), { calls: ['defectFeed', 'listUsers'] });
  addFleet(yard, 1);
  await phone.sync();
  expect([phone.app.vehicles.get().length, phone.app.status.get().isOffline]).toEqual([2, false]);
});

test('a refusal with a newer server’s code is shown in its words, and tried again', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.link.inject(answer(423, 'fleet_locked'), { calls: ['addDefect'], times: 1 });
  await phone.report();
  expect(phone.app.outbox.get()).toMatchObject([{ state: 'failed', reason: 'Sample fleet_locked' }]);
  expect(phone.app.status.get().isOffline).toBe(false);
  await yard.clock.advance(5_000);
  expect(phone.unsent()).toBe(0);
});

test('a slow pull does not turn a tyre green again after the inspection that failed it was confirmed', async () => {
  const yard = createYard();
  const [phone, other] = [await yard.phoneOf(yard.inspector), await yard.phoneOf(yard.manager)];
  await other.inspect();
  phone.delayNextReply('vehicleFeed', 10_000);
  await phone.sync();
  await phone.inspect({ 'A1-LO': WORN });
  phone.goOffline();
  await yard.clock.advance(10_000);
  expect(phone.app.vehicles.find(yard.vehicle.id).lastInspection.worstStatus).toBe('fail');
});

test('other people’s changes arrive, and everything is there offline after a relaunch', async () => {
  const yard = createYard();
  const [phone, other] = [await yard.phoneOf(yard.fitter), await yard.phoneOf(yard.inspector)];
  const id = await other.report();
  await yard.office.removeUser({ params: { id: yard.inspector.id } });
  yard.backend.addDepot(yard.organisation.id, 'East depot');
  await yard.clock.advance(1_000);
  phone.goOffline();
  await phone.relaunch();

  expect(phone.app.defects.get()).toMatchObject([{ id }]);
  expect(phone.app.depots.get().map(({ name }) => name)).toEqual(['East depot', 'Main depot']);
  expect(
    phone.app.users
      .get()
      .map((user) => user.id)
      .sort(),
  ).toEqual([yard.fitter.id, yard.manager.id].sort());
  expect(phone.app.status.get()).toMatchObject({ isOffline: true, lastSyncAt: yard.clock.now() });
});

test('a pull that changes nothing tells no listener and rewrites no list', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.manager);
  await phone.report();
  await phone.inspect();
  const names = [
    'me',
    'depots',
    'users',
    'vehicles',
    'schedules',
    'defects',
    'inspections',
    'outbox',
    'notices',
  ];
  const listener = vi.fn();
  const before = names.map((name) => (phone.app[name].subscribe(listener), phone.app[name].get()));
  phone.platform.writes.length = 0;
  await yard.clock.advance(30_000);

  expect(listener).not.toHaveBeenCalled();
  names.forEach((name, index) => expect(phone.app[name].get()).toBe(before[index]));
  expect(phone.platform.writes).toEqual([`v1/${yard.manager.id}/profile`]);
});

test('records that a change did not touch keep their identity', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.fitter);
  const sent = await phone.report();
  phone.goOffline();
  const unsent = await phone.report();
  const { defects, vehicles, outbox } = phone.app;
  const read = () => [defects.find(sent), defects.find(unsent), vehicles.get(), outbox.get()[0]];
  const before = read();
  await phone.report();
  read().forEach((value, index) => expect(value).toBe(before[index]));
});

test('a slow reply does not undo what a pull brought meanwhile', async () => {
  const yard = createYard();
  const [phone, fitter] = [await yard.phoneOf(yard.inspector), await yard.phoneOf(yard.fitter)];
  phone.delayNextReply('addDefect', 10_000);
  const id = await phone.report();
  await fitter.sync();
  await fitter.act(id, 'resolve');
  await phone.app.refresh();
  await yard.clock.advance(60_000);
  expect(phone.app.defects.find(id)).toMatchObject({ status: 'resolved', delivery: 'sent' });
});

test('a slow pull does not, even for a moment, undo an action that was confirmed meanwhile', async () => {
  const yard = createYard();
  const [phone, other] = [await yard.phoneOf(yard.fitter), await yard.phoneOf(yard.inspector)];
  const id = await phone.report();
  await other.sync();
  await other.act(id, 'note');
  phone.delayNextReply('defectFeed', 10_000);
  await phone.sync();
  await phone.act(id, 'acknowledge');
  const seen = new Set();
  phone.app.defects.subscribe(() => seen.add(phone.app.defects.find(id)?.status));
  await yard.clock.advance(10_000);
  expect([...seen.add(phone.app.defects.find(id)?.status)]).toEqual(['acknowledged']);
});

test('a new role brings that role’s defects', async () => {
  const yard = createYard();
  const [phone, fitter] = [await yard.phoneOf(yard.inspector), await yard.phoneOf(yard.fitter)];
  await fitter.act(await fitter.report(), 'resolve');
  await phone.sync();
  expect(phone.app.defects.get()).toEqual([]);
  await yard.office.updateUser({
    params: { id: yard.inspector.id },
    body: { ...yard.inspector, role: 'maintenance' },
  });
  await phone.sync();
  expect([phone.app.me.get().user.role, phone.app.defects.get().length]).toEqual(['maintenance', 1]);
});

test('a first pull shows each page as it comes, and resumes after a kill', async () => {
  const yard = createYard();
  addFleet(yard, 200);
  const phone = yard.newPhone();
  phone.link.inject(
    { kind: 'hang' },
    { calls: ['vehicleFeed'], when: ({ input }) => Boolean(input.query.since), times: 1 },
  );
  await phone.signIn(yard.inspector);
  expect([phone.app.vehicles.get().length, phone.app.status.get().firstPull]).toEqual([50, { loaded: 50 }]);
  await phone.relaunch();
  expect([phone.app.vehicles.get().length, phone.app.status.get().firstPull]).toEqual([201, null]);
  expect(phone.sent('vehicleFeed').filter(({ input }) => !input.query.since)).toHaveLength(1);
  expect(phone.platform.records.size).toBeLessThan(20);
});

test('a new report is sent while the first pull is still loading', async () => {
  const yard = createYard();
  const phone = yard.newPhone();
  phone.link.inject({ kind: 'hold', until: gate().until }, { calls: ['vehicleFeed'] });
  await phone.signIn(yard.inspector);
  const id = await phone.report({ vehicleId: null, registration: 'AB12CDE' });
  expect(yard.defect(id).vehicleId).toBe(yard.vehicle.id);
  expect(phone.app.status.get()).toMatchObject({ unsent: 0, lastSyncAt: null });
});

test('a save does not wait for a pull’s writes', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  addFleet(yard, 200);
  const disk = gate();
  phone.platform.faults.slowWrite = (key) => (key.includes('/cache/vehicles') ? disk.until : undefined);
  await phone.sync();
  const id = await phone.report();
  expect(phone.app.defects.find(id)?.delivery).toBe('sent');
  await disk.open();
});

test('a list that storage refused is fetched again, not skipped', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  addFleet(yard, 3);
  phone.platform.faults.isFull = true;
  await phone.sync();
  phone.platform.faults.isFull = false;
  await phone.relaunch();
  expect(phone.app.vehicles.get()).toHaveLength(4);
});

test('launch reaches the user, drafts and outbox without reading the fleet', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.goOffline();
  await phone.report();
  await phone.app.saveDraft(defectDraft(yard.newId()));
  const platform = phone.platform.launch();
  const fleet = gate();
  const multiGet = async (keys) => {
    if (keys[0].includes('/vehicles/')) await fleet.until;
    return platform.store.multiGet(keys);
  };
  phone.sessions = createSessions({ ...platform, store: { ...platform.store, multiGet } });
  await phone.sessions.start();
  expect([phone.app.drafts.get().length, phone.unsent()]).toEqual([1, 1]);
  await settle();
  expect([phone.app.defects.isLoaded(), phone.app.vehicles.isLoaded()]).toEqual([true, false]);
  await phone.report();

  const listener = vi.fn();
  phone.app.vehicles.subscribe(listener);
  await fleet.open();
  expect([phone.app.vehicles.isLoaded(), listener.mock.calls.length > 0]).toEqual([true, true]);
});
