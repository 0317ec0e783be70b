/** What goes wrong in a random history. No step waits for a phone, which may be dead. */
import { ApiError, isRefusal } from '@fleet-tyres/shared';
import { answer, foreign } from '../sync/support/samples';
import { pick } from './work';

const WRITES = [
  'addDefect',
  'addDefectEvent',
  'addInspection',
  'uploadPhoto',
  'addVehicle',
  'updateVehicle',
  'removeVehicle',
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

/** Lets these refusals pass, and no other error. */
export const unlessRefused =
  (...codes: string[]) =>
  (error) => {
    if (!codes.some((code) => isRefusal(error, code))) throw error;
  };

/** Only a fault of the link may stop it, or its new session being ended at once. */
export const signIn = (phone, user) =>
  phone.signIn(user).catch((error) => {
    if (!(error instanceof ApiError) || isRefusal(error))
      unlessRefused('unavailable', 'rate_limited', 'unauthorised')(error);
  });

export const isSignedIn = (phone): boolean =>
  !phone.platform.isDead() && phone.sessions.state.get().kind === 'signedIn';

export const UPSETS = {
  fault: ({ phone }, a, b, c) =>
    phone.link.inject(pick(FAULTS, a), { calls: b % 2 ? WRITES : [pick(CALLS, b / 2)], times: 1 + (c % 3) }),
  refuse: ({ phone }, a) =>
    phone.link.inject(answer(403, 'forbidden'), { calls: a % 3 ? WRITES : ['uploadPhoto'], times: 1 }),
  slowReply: ({ phone }, a, b) => phone.delayNextReply(pick(CALLS, a), pick([3_000, 15_000], b)),
  offline: ({ phone }) => phone.goOffline(),
  online: ({ phone }) => phone.goOnline(),
  sync: ({ phone }) => phone.sync(),
  wait: ({ yard }, a) => yard.clock.advance(pick([1_000, 5_000, 31_000, 125_000], a)),
  /** An old request turns up at the server a second time. */
  repeat({ phone, yard, users, ledger }, a) {
    const call = pick(
      phone.sent(...WRITES).filter(({ input }) => ledger.hasArrived(input.body?.id ?? input.id)),
      a,
    );
    const author = users.find(({ id }) => id === call?.userId);
    if (!author) return;
    const repeated = yard.backend.clientFor(author)[call.name]({ ...call.input, onProgress: undefined });
    return ledger.restores() > 0 ? repeated.catch(unlessRefused('not_found')) : repeated;
  },
  kill: ({ phone }) => phone.platform.kill(),
  killAtWrite: ({ phone }, a, b) => phone.platform.killAtWrite(1 + (a % 12), pick(['before', 'after'], b)),
  signOut: ({ phone }) => phone.sessions.signOut(),
  signIn: ({ phone, users }, a) => signIn(phone, pick(users, a)),
  endSession: ({ yard, user }, a) => yard.backend[a % 3 ? 'expireAccessTokens' : 'revokeSessions'](user.id),
  fillStorage({ phone, ledger }, a) {
    phone.platform.faults.isFull = a % 2 === 0;
    if (a % 2 === 0) ledger.filledUp(phone);
  },
  moveClock: ({ phone }, a) => void (phone.platform.faults.clockErrorMs = pick([0, -1.5e12, 3.2e10], a)),
  /** The server fails this phone's next defect for the whole history. */
  poison({ phone, poisoned }) {
    let id: string | undefined;
    const isPoisoned = ({ name, input }) => name === 'addDefect' && input.body.id === (id ??= input.body.id);
    poisoned.push({ phone, isPoisoned, id: () => id });
    phone.link.inject(answer(500, 'internal'), { when: isPoisoned });
  },
  backUp: ({ yard, backups }) => void backups.push(yard.backend.snapshot()),
  async restore({ yard, phones, backups, ledger, oracle }) {
    // The server is stopped for a restore, so no reply from before it arrives after it.
    for (const phone of phones) phone.endDelays();
    await yard.clock.advance(16_000);
    ledger.noteArrivals();
    oracle.beforeRestore(yard.backend.stored(yard.organisation.id, ['defects']));
    yard.backend.restore(backups.at(-1));
    yard.backend.revokeSessions();
    ledger.restored();
  },
};
