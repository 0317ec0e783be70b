/**
 * Holds requests until their organisation changes. One query a tick reads the change counters of all who
 * wait, so a change made by another process is seen as soon as one of our own.
 */
import { setTimeout as sleep } from 'node:timers/promises';
import type { CallArguments, CallReply, User } from '@fleet-tyres/shared';
import { feedHead, feedHeads } from '../db/queries/organisations';
import type { Backend } from './backend';
import { createTurns } from './turns';

const LOOK_EVERY_MS = 100;
/** Everyone who is answered pulls. Above this many phones, they take turns at both. */
const CROWD = 100;

interface Waiter {
  user: User;
  /** The latest marker that is known, and so the answer. */
  marker: string;
  answer: () => void;
}

export interface ChangeWatch {
  waitForChange(
    user: User,
    query: CallArguments<'waitForChange'>['query'],
  ): Promise<CallReply<'waitForChange'>>;
  /** Resolves at once, unless a crowd is connected. */
  waitForTurn(user: User): Promise<void>;
  /** Answers every held request, and holds no more. */
  close(): void;
}

const markerOf = ({ epoch, seq }: { epoch: string; seq: number }): string => `${epoch}.${seq}`;

export function watchChanges({ db }: Backend): ChangeWatch {
  const held = new Set<Waiter>();
  const upToDate = new Set<Waiter>();
  const turns = createTurns();
  let [isLooking, isClosed] = [false, false];

  const waitForTurn = async (user: User): Promise<void> =>
    held.size + turns.waiting() > CROWD ? turns.waitFor(user) : undefined;
  const answerInTurn = ({ user, answer }: Waiter): void => void waitForTurn(user).then(answer);

  async function look(): Promise<void> {
    const waiters = [...upToDate];
    const orgIds = [...new Set(waiters.map(({ user }) => user.orgId))];
    const heads = await db.lookUp((queries) => feedHeads(queries, orgIds));
    const markers = new Map(heads.map((head) => [head.id, markerOf(head)]));
    for (const waiter of waiters) {
      const marker = markers.get(waiter.user.orgId) ?? '';
      if (marker === waiter.marker || !upToDate.delete(waiter)) continue;
      waiter.marker = marker;
      answerInTurn(waiter);
    }
  }

  async function keepLooking(): Promise<void> {
    if (isLooking) return;
    isLooking = true;
    for (;;) {
      await sleep(LOOK_EVERY_MS);
      if (upToDate.size === 0) break;
      // Each client's next request meets the failure, and is answered and logged like any other.
      await look().catch(() => upToDate.forEach(({ answer }) => answer()));
    }
    isLooking = false;
  }

  const hold = (user: User, marker: string, isBehind: boolean, waitMs: number): Promise<string> =>
    new Promise((resolve) => {
      const timer = setTimeout(answer, waitMs);
      const waiter = { user, marker, answer };
      function answer(): void {
        clearTimeout(timer);
        upToDate.delete(waiter);
        held.delete(waiter);
        resolve(waiter.marker);
      }
      held.add(waiter);
      if (isBehind) return answerInTurn(waiter);
      upToDate.add(waiter);
      void keepLooking();
    });

  return {
    async waitForChange(user, { since, wait }) {
      let marker = markerOf(await db.lookUp((queries) => feedHead(queries, user.orgId)));
      if (wait > 0 && !isClosed) marker = await hold(user, marker, marker !== since, wait * 1000);
      return { marker, changed: marker !== since };
    },
    waitForTurn,
    close() {
      isClosed = true;
      for (const { answer } of held) answer();
    },
  };
}
