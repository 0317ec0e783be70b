import { ApiError } from '@fleet-tyres/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { STEPS, histories } from './upsets';
import * as invariant from './delivery-promises';
import { settle } from '../sync/support/manual-clock';
import { answer } from '../sync/support/samples';
import { createYard } from '../sync/support/yard';

const HISTORIES = Number(process.env.HISTORIES ?? 100);
const SEED = Number(process.env.HISTORY_SEED ?? 1);

const isSignedIn = (phone): boolean =>
  !phone.platform.isDead() && phone.sessions.state.get().kind === 'signedIn';

async function createWorld() {
  const yard = createYard();
  yard.backend.addVehicle(yard.organisation.id, { registration: 'CD34EFG', layoutCode: '2-2' });
  const stranger = yard.backend.addOrganisation({ managerEmail: 'stranger@example.com' }).manager;
  const users = [
    yard.inspector,
    yard.fitter,
    yard.manager,
    yard.addUser('maintenance', 'Mate'),
    yard.addUser('manager', 'Deputy'),
    stranger,
  ];
  const phones = [];
  for (const user of users.slice(0, 3)) phones.push(await yard.phoneOf(user));
  const usersOf = (phone) =>
    users.filter(({ id }) => id !== stranger.id && phone.platform.records.has(`v1/${id}/profile`));
  return { yard, users, stranger, phones, usersOf, claims: [], poisoned: [], surprises: [] };
}

async function take(world, { name, phone: index, choices }) {
  const phone = world.phones[index];
  const expected = (error): void => {
    if (!(error instanceof ApiError) && !/is full|is closed/.test(error.message)) world.surprises.push(error);
  };
  if (phone.platform.isDead()) await phone.relaunch();
  if (!isSignedIn(phone) || phone.app.status.get().isPaused) {
    phone.signIn(world.users[choices[2] % 2 ? index : choices[1] % 5]).catch(expected);
    await settle();
  }
  if (!isSignedIn(phone)) return void phone.link.clearFaults();
  const { app } = phone;
  const { user } = app.me.get();
  if (user.id === world.stranger.id && name !== 'signOut') {
    expect([app.defects.get(), app.vehicles.get(), app.outbox.get(), app.drafts.get()]).toEqual([
      [],
      [],
      [],
      [],
    ]);
    return void phone.sessions.signOut().catch(expected);
  }
  async function claim(capture, save) {
    const claimed = { ...capture, phone, user, isSaved: false };
    world.claims.push(claimed);
    await save();
    claimed.isSaved = true;
  }
  const step = Promise.resolve(STEPS[name]({ ...world, phone, app, user, claim }, ...choices)).catch(
    expected,
  );
  if (name === 'wait') await step;
}

/** Each user comes back to each phone that they used, and does what its notices ask. */
async function everyoneReturns(world, then) {
  for (const phone of world.phones) {
    for (const user of world.usersOf(phone)) {
      await phone.signIn(user);
      for (const { kind, vehicleId, existingVehicleId } of phone.app.notices.get()) {
        if (kind === 'registrationClash')
          await phone.app.switchToExistingVehicle(vehicleId, existingVehicleId);
      }
      await phone.sync();
      await then(phone, user);
    }
  }
}

async function run(history) {
  const world = await createWorld();
  const { yard, phones, claims, poisoned } = world;
  for (const step of history) {
    await take(world, step);
    await settle();
    const onServer = invariant.idsOnServer(yard.stored());
    invariant.savedIsNeverLost(claims, onServer);
    for (const phone of phones.filter(isSignedIn)) invariant.sentMeansConfirmed(phone, claims, onServer);
  }

  for (const phone of phones) {
    phone.link.clearFaults();
    phone.endDelays();
    phone.platform.faults.isFull = false;
    phone.platform.spare();
  }
  for (const { phone, isPoisoned } of poisoned)
    phone.link.inject(answer(500, 'internal'), { when: isPoisoned });
  await yard.clock.advance(125_000);
  for (const phone of phones) if (phone.platform.isDead()) await phone.relaunch();
  await everyoneReturns(world, (phone) =>
    invariant.onlyDependantsWait(
      phone,
      poisoned.map(({ id }) => id()),
    ),
  );

  yard.backend.clearFaults();
  if (poisoned.length > 0) await everyoneReturns(world, () => undefined);
  await everyoneReturns(world, (phone, user) =>
    invariant.phoneAgreesWithServer(phone, yard.backend.clientFor(user)),
  );
  const stored = yard.stored();
  invariant.savedIsNeverLost(claims, invariant.idsOnServer(stored));
  invariant.eachHasItsEffectOnce(claims, stored);
  invariant.failedReadingsHaveTheirDefect(stored, yard.organisation);
  expect(world.surprises).toEqual([]);
  return claims.filter(({ isSaved }) => isSaved).length;
}

test(
  `three phones keep every promise through ${HISTORIES} random histories`,
  async () => {
    let saved = 0;
    const property = fc.asyncProperty(histories, async (history) => {
      saved += await run(history);
    });
    await fc.assert(property, { numRuns: HISTORIES, seed: SEED, includeErrorInReport: true });
    // Histories in which nothing was saved would prove nothing.
    expect(saved).toBeGreaterThan(HISTORIES * 3);
  },
  60_000 + HISTORIES * 2_000,
);
