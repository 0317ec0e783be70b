/** A phone's storage in memory, with the ways in which a real one fails. It imports no test runner. */
import { randomUUID } from 'node:crypto';
import { aroundEachCall, type Connect } from '@fleet-tyres/shared';
import type { Clock, Platform, Tokens } from '../../../src/sync/platform';
import { createManualClock } from './manual-clock';

export interface MemoryOptions {
  connect: Connect;
  /** Default: a clock that stands at the present and runs no timers. */
  clock?: Clock;
  newId?: () => string;
  /** The bytes behind a temporary URI. Default: the URI as text, which only the stand-in accepts. */
  readTemporary?: (uri: string) => Blob;
}

export interface MemoryPlatform extends Platform {
  records: Map<string, string>;
  /** By `userId/photoId`. */
  files: Map<string, Blob>;
  keychain: Map<string, Tokens>;
  faults: {
    isFull: boolean;
    isKeychainLocked: boolean;
    isListingBroken: boolean;
    /** Reads of these keys reject, and so does any batch that holds one. */
    isUnreadable: (key: string) => boolean;
    /** Added to the clock's `now`, and to nothing else. */
    clockErrorMs: number;
    /** A write of this key waits for the promise. */
    slowWrite: (key: string) => Promise<void> | undefined;
  };
  /** Every write so far: a key, `photo <id>` or `tokens`. */
  writes: string[];
  /** The platform of a new process. The process before it is dead from then on. */
  launch(): Platform;
  /** Ends the process. Nothing that it has asked for is ever answered. */
  kill(): void;
  /** Kills at the nth write from now, counting from 1. */
  killAtWrite(nth: number, when: 'before' | 'after'): void;
  /** Calls off `killAtWrite`. */
  spare(): void;
  isDead(): boolean;
}

export function createMemoryPlatform(options: MemoryOptions): MemoryPlatform {
  const { connect, clock = createManualClock(Date.now()), newId = randomUUID } = options;
  const { readTemporary = (uri) => new Blob([uri], { type: 'image/jpeg' }) } = options;
  const records = new Map<string, string>();
  const files = new Map<string, Blob>();
  const keychain = new Map<string, Tokens>();
  const writes: string[] = [];
  const faults: MemoryPlatform['faults'] = {
    isFull: false,
    isKeychainLocked: false,
    isListingBroken: false,
    isUnreadable: () => false,
    clockErrorMs: 0,
    slowWrite: () => undefined,
  };
  let living = { isDead: false };
  let doom: { left: number; when: 'before' | 'after' } | null = null;

  function kill(): void {
    living.isDead = true;
    doom = null;
  }

  function failIf(isFailing: boolean, message: string): void {
    if (isFailing) throw new Error(message);
  }

  function launch(): Platform {
    living.isDead = true;
    const life = (living = { isDead: false });
    const never = (): Promise<never> => new Promise(() => undefined);

    async function run<Result>(task: () => Result | Promise<Result>): Promise<Result> {
      if (life.isDead) return never();
      try {
        return await task();
      } finally {
        if (life.isDead) await never();
      }
    }

    const write = (name: string, needsRoom: boolean, change: () => unknown): Promise<void> =>
      run(async () => {
        await faults.slowWrite(name);
        if (life.isDead) return;
        const when = doom && --doom.left === 0 ? doom.when : null;
        if (when) kill();
        if (when === 'before') return;
        failIf(needsRoom && faults.isFull, 'database or disk is full');
        change();
        writes.push(name);
      });

    function read(key: string): string | null {
      failIf(faults.isUnreadable(key), 'Row too big to fit into CursorWindow');
      return records.get(key) ?? null;
    }

    const setItem = (key: string, value: string): Promise<void> =>
      write(key, true, () => records.set(key, value));
    const removeItem = (key: string): Promise<void> => write(key, false, () => records.delete(key));
    const fileOf = (userId: string, id: string): Blob | null => files.get(`${userId}/${id}`) ?? null;
    const unlocked = <Result>(task: () => Result): Result => {
      failIf(faults.isKeychainLocked, 'User interaction is not allowed');
      return task();
    };

    return {
      store: {
        getAllKeys: () =>
          run(() => {
            failIf(faults.isListingBroken, 'unable to open database file');
            return [...records.keys()].sort();
          }),
        getItem: (key) => run(() => read(key)),
        multiGet: (keys) => run(() => keys.map((key) => [key, read(key)] as const)),
        setItem,
        removeItem,
        // As on iOS, a batch is not atomic.
        async multiSet(entries) {
          for (const [key, value] of entries) await setItem(key, value);
        },
        async multiRemove(keys) {
          for (const key of keys) await removeItem(key);
        },
      },
      photos: {
        keep: (userId, id, uri) =>
          write(`photo ${id}`, true, () => files.set(`${userId}/${id}`, readTemporary(uri))),
        save: (userId, id, bytes) =>
          write(`photo ${id}`, true, () =>
            files.set(`${userId}/${id}`, new Blob([bytes], { type: 'image/jpeg' })),
          ),
        markSpare: async () => undefined,
        sizeOf: (userId, id) => run(() => fileOf(userId, id)?.size ?? 0),
        read: (userId, id) => run(() => fileOf(userId, id)),
        displayUri: (userId, id) => run(() => fileOf(userId, id) && `memory://${userId}/${id}.jpg`),
        copy: (from, to, id) =>
          write(`photo ${id}`, true, () => {
            const file = fileOf(from, id);
            if (file) files.set(`${to}/${id}`, file);
          }),
        remove: (userId, id) => write(`photo ${id}`, false, () => files.delete(`${userId}/${id}`)),
        list: (userId) =>
          run(() =>
            [...files.keys()].flatMap((name) =>
              name.startsWith(userId) ? [name.slice(userId.length + 1)] : [],
            ),
          ),
      },
      tokens: {
        read: (userId) => run(() => unlocked(() => keychain.get(userId) ?? null)),
        write: (userId, tokens) => write('tokens', false, () => unlocked(() => keychain.set(userId, tokens))),
        remove: (userId) => write('tokens', false, () => unlocked(() => keychain.delete(userId))),
      },
      clock: {
        now: () => clock.now() + faults.clockErrorMs,
        after: (ms, task) => clock.after(ms, () => life.isDead || task()),
      },
      newId,
      connect: (accessToken, signal) => aroundEachCall(connect(accessToken, signal), (call) => run(call)),
    };
  }

  return {
    ...launch(),
    records,
    files,
    keychain,
    faults,
    writes,
    launch,
    kill,
    killAtWrite: (nth, when) => void (doom = { left: nth, when }),
    spare: () => void (doom = null),
    isDead: () => living.isDead,
  };
}
