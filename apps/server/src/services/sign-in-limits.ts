/** Counted in the database, so that the limits hold across processes and restarts. */
import { DAY_MS, refusal, t } from '@fleet-tyres/shared';
import type { Queries } from '../db/database';
import { insertAttempts, nthLatestAttempt } from '../db/queries/sign-in';
import { timeOf } from './backend';
import { digestOf } from './secrets';

const QUARTER_HOUR_MS = 15 * 60_000;

// A whole depot signs in from one network address when a shift starts, so those limits are wide.
const SIGN_IN_LIMITS = {
  codesForAddress: [
    { max: 5, withinMs: QUARTER_HOUR_MS },
    { max: 20, withinMs: DAY_MS },
  ],
  codesFromNetwork: [{ max: 600, withinMs: QUARTER_HOUR_MS }],
  wrongCodesFromNetwork: [{ max: 600, withinMs: QUARTER_HOUR_MS }],
};

export const ATTEMPTS_KEPT_MS = DAY_MS;

export interface Counter {
  limit: keyof typeof SIGN_IN_LIMITS;
  /** An e-mail or network address. Only its digest is stored. */
  subject: string;
}

const nameOf = ({ limit, subject }: Counter): string => digestOf(`${limit} ${subject}`);

export async function refusePastLimits(db: Queries, counters: Counter[], nowMs: number): Promise<void> {
  let retryAfterMs = 0;
  for (const counter of counters) {
    for (const { max, withinMs } of SIGN_IN_LIMITS[counter.limit]) {
      const oldest = await nthLatestAttempt(db, nameOf(counter), max);
      if (oldest) retryAfterMs = Math.max(retryAfterMs, Date.parse(oldest) + withinMs - nowMs);
    }
  }
  if (retryAfterMs === 0) return;
  const message = t('server.tooManyCodes', { count: Math.ceil(retryAfterMs / 60_000) });
  throw refusal('rate_limited', message, { retryAfterMs });
}

export const countAttempt = (db: Queries, counters: Counter[], nowMs: number): Promise<void> =>
  insertAttempts(db, counters.map(nameOf), timeOf(nowMs));
