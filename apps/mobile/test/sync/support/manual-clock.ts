import type { Clock } from '../../../src/sync/platform';

const nextTurn = setImmediate;

/** Lets everything run that is waiting only for other promises. */
export const settle = (): Promise<void> => new Promise((resolve) => nextTurn(resolve));

export interface ManualClock extends Clock {
  /** Moves time on, running each timer as it falls due and letting its work finish. */
  advance(ms: number): Promise<void>;
  timerCount(): number;
}

export function createManualClock(start = Date.parse('2027-03-10T09:00:00Z')): ManualClock {
  const timers = new Set<{ at: number; task: () => void }>();
  let now = start;
  return {
    now: () => now,
    after(ms, task) {
      const timer = { at: now + ms, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(ms) {
      const end = now + ms;
      for (;;) {
        await settle();
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!next) break;
        now = next.at;
        timers.delete(next);
        next.task();
      }
      now = end;
    },
    timerCount: () => timers.size,
  };
}
