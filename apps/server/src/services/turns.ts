/** Lets a crowd through one at a time, the workshop first, and leaves most of the server's time for reports. */
import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import type { User } from '@fleet-tyres/shared';

const BUSY_SHARE = 0.3;
const LONGEST_PAUSE_MS = 50;

export interface Turns {
  /** Resolves when it is this user's turn. */
  waitFor: (user: User) => Promise<void>;
  waiting: () => number;
}

async function pauseWhileBusy(): Promise<void> {
  const start = performance.eventLoopUtilization();
  for (;;) {
    await sleep(1);
    const { utilization, active, idle } = performance.eventLoopUtilization(start);
    if (utilization < BUSY_SHARE || active + idle > LONGEST_PAUSE_MS) return;
  }
}

export function createTurns(): Turns {
  const workshop: (() => void)[] = [];
  const inspectors: (() => void)[] = [];
  const takeNext = (): (() => void) | undefined => workshop.shift() ?? inspectors.shift();
  let isCalling = false;

  async function callEach(): Promise<void> {
    isCalling = true;
    // Those who come together are all in line before the first is called.
    await Promise.resolve();
    for (let next = takeNext(); next; next = takeNext()) {
      next();
      await pauseWhileBusy();
    }
    isCalling = false;
  }

  return {
    waitFor: ({ role }) =>
      new Promise((resolve) => {
        (role === 'inspector' ? inspectors : workshop).push(resolve);
        if (!isCalling) void callEach();
      }),
    waiting: () => workshop.length + inspectors.length,
  };
}
