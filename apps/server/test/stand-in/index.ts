/**
 * The backend for tests of a client: the real server on in-memory SQLite, behind a fault injector.
 *
 * The server has a thread of its own, and each call blocks until it has answered. So it needs none of the
 * timers that a test has faked, and keeps the built-ins that the phone's tests take away.
 */
import { ApiError, CALLS, createHttpClient, refusal, t, type ApiClient } from '@fleet-tyres/shared';
import type { Link, Snapshot, StandIn } from './controls';
import { Faults, carry, isHeld, type Attempt, type Clock, type MethodName } from './faults';

export type { Link, StandIn } from './controls';
export type { Fault } from './faults';

// Node's own loader, so that one thread serves all the test files that a Jest process runs.
const load = process.getBuiltinModule('node:module').createRequire(`${process.cwd()}/`);
const askThread = load('@fleet-tyres/server/stand-in-thread');

const METHOD_NAMES = Object.keys(createHttpClient({ baseUrl: '', accessToken: () => null })) as MethodName[];

const systemClock: Clock = { now: () => Date.now(), after: (ms, task) => setTimeout(task, ms) };

const clientOf = (call: (name: MethodName, input) => Promise<unknown>) =>
  Object.fromEntries(METHOD_NAMES.map((name) => [name, (input) => call(name, input)])) as ApiClient;

/** As over HTTP, a call that its caller gives up may still arrive. */
const untilAborted = (signal: AbortSignal, call: Promise<unknown>) =>
  new Promise((resolve, reject) => {
    const giveUp = () => reject(new ApiError({ kind: 'network' }));
    signal.addEventListener('abort', giveUp);
    call.then(resolve, reject).finally(() => signal.removeEventListener('abort', giveUp));
  });

const HOLD_MS = 15_000;

let latest: object;

/** Empties the server or puts a snapshot in it, and cuts off the stand-in that was made before. */
export function createStandIn({
  clock = systemClock,
  from,
}: { clock?: Clock; from?: Snapshot } = {}): StandIn {
  const faults = (latest = new Faults());
  const everyCall: Attempt[] = [];
  const holders = new Map<string | null, string>();

  const held = new Set<() => void>();

  function ask(operation: string, ...args: unknown[]) {
    if (latest !== faults) throw new ApiError({ kind: 'network' });
    const { json, bytes } = askThread(JSON.stringify([clock.now(), operation, args]));
    const { result, problem, message } = JSON.parse(json);
    if (problem) throw new ApiError(problem, message);
    if (result?.accessToken) holders.set(result.accessToken, result.user.id);
    return bytes ?? result;
  }

  function deliver(sender: object, name: MethodName, input) {
    const reply = ask('call', sender, name, input);
    input?.onProgress?.(1);
    if (!CALLS[name]?.route.startsWith('GET')) for (const wake of held) wake();
    return reply;
  }

  /** The thread cannot hold a request, so this one is held here, and asked again after each write. */
  async function holdUntilChange(token: string | null, { query }, isCutOff: () => boolean) {
    const look = () => deliver({ token }, 'waitForChange', { query: { ...query, wait: 0 } });
    let reply = look();
    let isOver = query.wait === 0;
    let wake = () => {};
    const listener = () => wake();
    clock.after(HOLD_MS, () => ((isOver = true), wake()));
    held.add(listener);
    try {
      while (!reply.changed && !isOver) {
        await new Promise<void>((resolve) => (wake = resolve));
        if (isCutOff()) throw new ApiError({ kind: 'network' });
        reply = look();
      }
      return reply;
    } finally {
      held.delete(listener);
    }
  }

  const conflictOver = (input) =>
    refusal('conflict', t('server.vehicleChanged'), {
      current: ask('findVehicle', (input?.params ?? input?.body)?.id),
    });

  function link(): Link {
    const calls: Attempt[] = [];
    const self: Link = {
      calls,
      inject: (fault, filter) => faults.inject(self, fault, filter),
      clearFaults: () => faults.clear(self),
      connect: (accessToken, signal) =>
        clientOf(async (name, input) => {
          if (signal?.aborted) throw new ApiError({ kind: 'network' });
          const token = accessToken();
          const attempt = { name, input, userId: holders.get(token) ?? null };
          if (!isHeld(attempt)) for (const log of [calls, everyCall]) log.push(attempt);
          const call = carry(faults.take(self, attempt), {
            name,
            clock,
            deliver: () =>
              isHeld(attempt)
                ? holdUntilChange(token, input, () => faults.cutsOff(self, attempt))
                : deliver({ token }, name, input),
            conflict: () => conflictOver(input),
          });
          return signal ? untilAborted(signal, call) : call;
        }),
    };
    return self;
  }

  ask('start', from);
  return {
    link,
    connect: link().connect,
    calls: everyCall,
    inject: (fault, filter) => faults.inject(null, fault, filter),
    clearFaults: () => faults.clear(null),

    addOrganisation: (options = {}) => ask('addOrganisation', options),
    addUser: (orgId, user) => ask('addUser', orgId, user),
    addDepot: (orgId, name) => ask('addDepot', orgId, name),
    addVehicle: (orgId, vehicle) => ask('addVehicle', orgId, vehicle),
    stored: (orgId, lists) => ask('stored', orgId, lists),
    storedIds: (orgId) => new Set(ask('storedIds', orgId)),

    codeFor: (email) => ask('codeFor', email),
    sessionFor: (user) => ask('sessionFor', user.id),
    clientFor: (user) => clientOf(async (name, input) => deliver({ userId: user.id }, name, input)),
    expireAccessTokens: (userId) => ask('endTokens', ['access'], userId),
    revokeSessions: (userId) => ask('endTokens', ['access', 'refresh'], userId),

    snapshot: () => ask('snapshot'),
    restore: (snapshot) => ask('restore', snapshot),
  };
}
