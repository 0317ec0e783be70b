/** The things that people and faults do in a random history. No step waits for a phone, which may be dead. */
import { SEVERITIES, availableActions } from '@fleet-tyres/shared';
import fc from 'fast-check';
import { WORN, answer, defectDraft, defectOn, foreign } from '../sync/support/samples';

const WRITES = [
  'addDefect',
  'addDefectEvent',
  'addInspection',
  'uploadPhoto',
  'addVehicle',
  'updateVehicle',
  'addSchedules',
];
const CALLS = [...WRITES, 'refresh', 'me', 'defectFeed', 'vehicleFeed', 'scheduleFeed'];
const FAULTS = [
  { kind: 'network' },
  { kind: 'lostReply' },
  { kind: 'lostReply' },
  { kind: 'hang' },
  { kind: 'delay', ms: 7_000 },
  answer(503, 'unavailable'),
  answer(429, 'rate_limited', { retryAfterMs: 40_000 }),
  foreign(200),
  foreign(401),
];
const FAILURES = [WORN, { tags: ['bulge'] }, { pressureKpa: 0 }];
const POSITIONS = ['A1-LO', 'A1-RO'];

const pick = (options, choice: number) => options[choice % options.length];

async function keepPhotos(app, count: number) {
  const photoIds = [];
  while (photoIds.length < count) photoIds.push(await app.keepPhoto('file:///cache/photo.jpg'));
  return photoIds;
}

/** Each takes the world, one phone and three random numbers. `claim` records what the phone then shows as saved. */
const CAPTURES = {
  async report({ app, claim, yard }, a, b, c, fields = {}) {
    const vehicle = pick(app.vehicles.get(), a);
    if (!vehicle) return;
    const id = yard.newId();
    const photoIds = await keepPhotos(app, c % 3);
    await app.saveDraft(defectDraft(id, { photoIds }));
    const fault = { positionCode: pick(POSITIONS, b), category: pick(['tread', 'damage', 'valve'], b) };
    const input = defectOn(vehicle, {
      id,
      photoIds,
      description: id,
      severity: pick(SEVERITIES, c),
      ...fault,
      ...fields,
    });
    await claim({ kind: 'defect', id, photoIds }, () =>
      Promise.all([app.reportDefect(input), app.reportDefect(input)]),
    );
  },
  async inspect(scene, a, b, c) {
    const { app, claim, yard, user } = scene;
    const vehicle = pick(app.vehicles.get(), a);
    if (!vehicle || user.role === 'maintenance') return;
    const photoIds = await keepPhotos(app, c % 2);
    const failed = { [pick(POSITIONS, b)]: { ...pick(FAILURES, b), photoIds } };
    const input = yard.inspectionOf(vehicle, c % 3 ? failed : { 'A1-LO': WORN, 'A1-RO': WORN, ...failed });
    if (c % 5 === 0) await CAPTURES.report(scene, a, b, c, { inspectionId: input.id });
    await claim({ kind: 'inspection', id: input.id, photoIds }, () => app.finishInspection(input));
  },
  async act({ app, claim, yard, user }, a, b, c) {
    const defect = pick(
      app.defects.get().filter(({ automatic, delivery }) => !automatic || delivery === 'sent'),
      a,
    );
    if (!defect) return;
    const isResolvable = user.role === 'maintenance' && defect.status === 'open';
    const action = pick(
      [...availableActions(user.role, defect.status), ...(isResolvable ? ['resolve'] : [])],
      b,
    );
    const id = yard.newId();
    const photoIds = await keepPhotos(app, c % 2);
    const request = { id, defectId: defect.id, action, revision: defect.revision, note: id, photoIds };
    await claim({ kind: 'event', id, photoIds }, () => app.actOnDefect(request));
  },
  async manage({ app, claim, yard, user }, a, b, c) {
    const vehicle = pick(app.vehicles.get(), a);
    if (!vehicle || user.role !== 'manager') return;
    const id = yard.newId();
    if (b % 3 === 0) return app.saveVehicle({ ...vehicle, fleetNumber: String(c) });
    if (b % 3 === 1) return app.saveVehicle(yard.vehicleNamed(`NEW${c % 2}`));
    const schedule = { id, vehicleId: vehicle.id, dueDate: '2027-03-10', assigneeId: user.id, repeatDays: 7 };
    await claim({ kind: 'schedule', id, photoIds: [] }, () => app.addSchedules([schedule]));
  },
};

const UPSETS = {
  fault: ({ phone }, a, b, c) =>
    phone.link.inject(pick(FAULTS, a), { calls: b % 2 ? WRITES : [pick(CALLS, b >> 1)], times: 1 + (c % 3) }),
  slowReply: ({ phone }, a, b) => phone.delayNextReply(pick(CALLS, a), pick([3_000, 15_000], b)),
  offline: ({ phone }) => phone.goOffline(),
  online: ({ phone }) => phone.goOnline(),
  sync: ({ phone }) => phone.sync(),
  wait: ({ yard }, a) => yard.clock.advance(pick([1_000, 5_000, 31_000, 125_000], a)),
  /** An old request turns up at the server a second time. */
  repeat({ phone, yard, users }, a) {
    const call = pick(
      phone.sent(...WRITES).filter(({ userId, name }) => userId && name !== 'addVehicle'),
      a,
    );
    const author = users.find(({ id }) => id === call?.userId);
    // Only one that the phone has finished with: any other could be refused for arriving out of turn.
    if (author && !phone.app.outbox.get().some(({ id }) => id === call.input.body?.id)) {
      return yard.backend.clientFor(author)[call.name]({ ...call.input, onProgress: undefined });
    }
  },
  kill: ({ phone }) => phone.platform.kill(),
  killAtWrite: ({ phone }, a, b) => phone.platform.killAtWrite(1 + (a % 12), pick(['before', 'after'], b)),
  signOut: ({ phone }) => phone.sessions.signOut(),
  signIn: ({ phone, users }, a) => phone.signIn(pick(users, a)),
  endSession: ({ yard, user }, a) => yard.backend[a % 3 ? 'expireAccessTokens' : 'revokeSessions'](user.id),
  fillStorage: ({ phone }, a) => void (phone.platform.faults.isFull = a % 2 === 0),
  moveClock: ({ phone }, a) => void (phone.platform.faults.clockErrorMs = pick([0, -1.5e12, 3.2e10], a)),
  /** The server fails this phone's next defect for the whole history. */
  poison({ phone, poisoned }) {
    let id: string | undefined;
    const isPoisoned = ({ name, input }) => name === 'addDefect' && input.body.id === (id ??= input.body.id);
    poisoned.push({ phone, isPoisoned, id: () => id });
    phone.link.inject(answer(500, 'internal'), { when: isPoisoned });
  },
};

export const STEPS = { ...CAPTURES, ...UPSETS };

const WEIGHTS = {
  report: 5,
  inspect: 5,
  act: 8,
  manage: 3,
  fault: 5,
  killAtWrite: 4,
  wait: 3,
  online: 2,
  sync: 3,
  slowReply: 2,
};

const choice = fc.noBias(fc.nat(719));

export const histories = fc.array(
  fc.record({
    name: fc.noBias(
      fc.constantFrom(...Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))),
    ),
    phone: fc.noBias(fc.nat(2)),
    choices: fc.tuple(choice, choice, choice),
  }),
  { minLength: 1, maxLength: 60, size: 'max' },
);
