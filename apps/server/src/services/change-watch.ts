/**
 * Holds requests until their organisation changes. One query a tick reads the change counters of all who
 * wait, so a change made by another process is seen as soon as one of our own.
 */
import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import type { CallArguments, CallReply, User } from '@fleet-tyres/shared';
import { feedHead, feedHeads } from '../db/queries/organisations';
import type { Backend } from './backend';

const LOOK_EVERY_MS = 100;

// Everyone who is answered pulls. So a crowd is answered a few at a time, leaving the server free for reports.
const ANSWERS_AT_ONCE = 4;
const BUSY_SHARE = 0.4;
const LONGEST_PAUSE_MS = 50;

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
  /** Answers every held request, and holds no more. */
  close(): void;
}

const markerOf = ({ epoch, seq }: { epoch: string; seq: number }): string => `${epoch}.${seq}`;

async function pauseWhileBusy(): Promise<void> {
  const start = performance.eventLoopUtilization();
  for (;;) {
    await sleep(2);
    const { utilization, active, idle } = performance.eventLoopUtilization(start);
    if (utilization < BUSY_SHARE || active + idle > LONGEST_PAUSE_MS) return;
  }
}

export function watchChanges({ db }: Backend): ChangeWatch {
  const upToDate = new Set<Waiter>();
  const behind = { workshop: new Set<Waiter>(), inspectors: new Set<Waiter>() };
  const queueOf = ({ role }: User): Set<Waiter> =>
    role === 'inspector' ? behind.inspectors : behind.workshop;
  let [isLooking, isAnswering, isClosed] = [false, false, false];

  async function answerThoseBehind(): Promise<void> {
    if (isAnswering) return;
    isAnswering = true;
    for (let count = 1; ; count += 1) {
      const [next] = behind.workshop.size > 0 ? behind.workshop : behind.inspectors;
      if (!next) break;
      next.answer();
      if (count % ANSWERS_AT_ONCE === 0) await pauseWhileBusy();
    }
    isAnswering = false;
  }

  async function look(): Promise<void> {
    const waiters = [...upToDate];
    const orgIds = [...new Set(waiters.map(({ user }) => user.orgId))];
    const heads = await db.lookUp((queries) => feedHeads(queries, orgIds));
    const markers = new Map(heads.map((head) => [head.id, markerOf(head)]));
    for (const waiter of waiters) {
      const marker = markers.get(waiter.user.orgId) ?? '';
      if (marker === waiter.marker || !upToDate.delete(waiter)) continue;
      waiter.marker = marker;
      queueOf(waiter.user).add(waiter);
    }
    void answerThoseBehind();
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
        queueOf(user).delete(waiter);
        resolve(waiter.marker);
      }
      (isBehind ? queueOf(user) : upToDate).add(waiter);
      void (isBehind ? answerThoseBehind() : keepLooking());
    });

  return {
    async waitForChange(user, { since, wait }) {
      let marker = markerOf(await db.lookUp((queries) => feedHead(queries, user.orgId)));
      if (wait > 0 && !isClosed) marker = await hold(user, marker, marker !== since, wait * 1000);
      return { marker, changed: marker !== since };
    },
    close() {
      isClosed = true;
      for (const { answer } of [...upToDate, ...behind.workshop, ...behind.inspectors]) answer();
    },
  };
}
