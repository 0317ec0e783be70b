import { expect } from 'vitest';
import { settle } from '../sync/support/manual-clock';
import { answer } from '../sync/support/samples';
import { createYard } from '../sync/support/yard';
import { CHORES, discardOrphans } from './chores';
import * as promises from './delivery-promises';
import { createLedger, hasUsed } from './ledger';
import { testHistories } from './run';
import { createOracle } from './safety-oracle';
import { UPSETS, isSignedIn, signIn } from './upsets';
import { WORK, sceneOf, staffYard } from './work';

const STEPS = { ...WORK, ...CHORES, ...UPSETS };
const STEP_MS = 10;

async function createWorld() {
  const yard = createYard();
  const { backend, organisation } = yard;
  const members = staffYard(yard);
  const stranger = backend.addOrganisation({ managerEmail: 'stranger@example.com' }).manager;
  const phones = [];
  for (const user of members.slice(0, 3)) phones.push(await yard.phoneOf(user));
  return {
    yard,
    members,
    users: [...members, stranger],
    phones,
    ledger: createLedger(phones, () => backend.storedIds(organisation.id)),
    oracle: createOracle(yard.clock.now),
    backups: [backend.snapshot()],
    drafts: new Map(),
    poisoned: [],
    surprises: [],
  };
}

async function take(world, { name, phone: index, choices }) {
  const phone = world.phones[index];
  const keepSurprise = (error): void => {
    if (!phone.platform.faults.isFull || !/is full/.test(error.message)) world.surprises.push(error);
  };
  if (phone.platform.isDead()) await phone.relaunch();
  if (!isSignedIn(phone) || phone.app.status.get().isPaused) {
    signIn(phone, world.users[choices[2] % 2 ? index : choices[1] % 5]).catch(keepSurprise);
    await settle();
  }
  if (!isSignedIn(phone)) return void phone.link.clearFaults();

  const scene = sceneOf(world, phone.app);
  const { app, user } = scene;
  if (user.orgId !== world.yard.organisation.id) {
    for (const list of [app.defects, app.vehicles, app.outbox, app.drafts]) expect(list.get()).toEqual([]);
    return void phone.sessions.signOut().catch(keepSurprise);
  }
  const claim = (capture, save) => world.ledger.claim(phone, user, capture, save);
  const step = (async () => STEPS[name]({ ...scene, phone, claim, photos: phone.photos }, ...choices))();
  step.catch(keepSurprise);
  if (name === 'wait' || name === 'restore') await step;
}

/** Each user comes back to each phone that they used, and does what its notices and its outbox ask. */
async function everyoneReturns({ phones, members }, then?) {
  for (const phone of phones) {
    for (const user of members.filter(({ id }) => hasUsed(phone, id))) {
      const isThere = isSignedIn(phone) && phone.app.me.get().user.id === user.id;
      if (isThere) await phone.sync();
      if (!isThere || phone.app.status.get().isPaused) await phone.signIn(user);
      const { notices, outbox } = phone.app;
      for (const { kind, vehicleId, existingVehicleId } of notices.get())
        if (kind === 'registrationClash' && existingVehicleId)
          await phone.app.switchToExistingVehicle(vehicleId, existingVehicleId);
      for (const { id, state } of outbox.get()) if (state === 'failed') await phone.app.retry(id);
      await settle();
      await then?.(phone, user);
    }
  }
}

async function endEveryFault(world) {
  const { yard, phones, poisoned, ledger } = world;
  for (const phone of phones) {
    phone.link.clearFaults();
    phone.endDelays();
    phone.platform.faults.isFull = false;
    phone.platform.spare();
  }
  for (const { phone, isPoisoned } of poisoned)
    phone.link.inject(answer(500, 'internal'), { when: isPoisoned });
  // Past the longest hang and the longest Retry-After.
  await yard.clock.advance(41_000);
  for (const phone of phones) if (phone.platform.isDead()) await phone.relaunch();
  // One person's actions wait for a record that another has yet to give back.
  if (ledger.restores() > 0) for (let round = 0; round < 2; round += 1) await everyoneReturns(world);
  const poisonedIds = () => poisoned.map(({ id }) => id());
  await everyoneReturns(world, async (phone) => {
    await discardOrphans(world, phone);
    promises.onlyDependantsWait(phone, poisonedIds(), phones);
  });
  yard.backend.clearFaults();
  if (poisoned.length > 0) await everyoneReturns(world, (phone) => discardOrphans(world, phone));
}

async function play(history) {
  const world = await createWorld();
  const { yard, phones, ledger, oracle } = world;
  const { backend, organisation } = yard;
  for (const step of history) {
    await take(world, step);
    await yard.clock.advance(STEP_MS);
    ledger.noteArrivals();
    for (const phone of phones) promises.savedIsNeverLost(phone, ledger, ledger.hasArrived);
    for (const phone of phones.filter(isSignedIn)) promises.sentMeansConfirmed(phone, ledger);
  }

  await endEveryFault(world);
  await everyoneReturns(world, (phone, user) =>
    promises.phoneAgreesWithServer(phone, backend.clientFor(user)),
  );
  const onServer = backend.storedIds(organisation.id);
  for (const phone of phones) promises.savedIsNeverLost(phone, ledger, (id) => onServer.has(id));
  const stored = backend.stored(organisation.id, ['defects', 'inspections', 'alerts']);
  promises.eachHasItsEffectOnce(ledger, stored);
  oracle.check(stored);
  expect(world.surprises).toEqual([]);
  return ledger.claims.filter(({ isSaved }) => isSaved).length;
}

const everyStepOnce = Object.fromEntries(Object.keys(STEPS).map((name) => [name, 1]));

testHistories('three shared phones keep every promise', {
  count: 60,
  weights: {
    ...everyStepOnce,
    ...{ report: 6, inspect: 6, act: 10, manage: 3, discard: 3 },
    ...{ fault: 5, refuse: 2, killAtWrite: 4, wait: 3, online: 2, sync: 3, slowReply: 2 },
  },
  phones: 3,
  length: 60,
  play,
  // Histories in which nothing was saved would prove nothing.
  expectInAll: (saved) => expect(saved).toBeGreaterThan(3),
});
