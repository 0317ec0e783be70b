/** Counted in the database, so that the limits hold across processes and restarts. */
import { DAY_MS, refusal, t, type ApiError } from '@fleet-tyres/shared';
import type { Queries } from '../db/database';
import { insertAttempts, nthLatestAttempt } from '../db/queries/sign-in';
import { CLOCK_SKEW_MS, timeOf } from './backend';
import { digestOf } from './secrets';

const QUARTER_HOUR_MS = 15 * 60_000;

const MAILS_TO_ONE_ADDRESS = [
  { max: 5, withinMs: QUARTER_HOUR_MS },
  { max: 20, withinMs: DAY_MS },
];

// A whole depot signs in from one network address when a shift starts, so those limits are wide.
const SIGN_IN_LIMITS = {
  codesForAddress: MAILS_TO_ONE_ADDRESS,
  invitationsToAddress: MAILS_TO_ONE_ADDRESS,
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

/** Milliseconds until every counter allows another attempt. Attempts stamped by a clock that ran ahead do not count. */
export async function waitFor(db: Queries, counters: Counter[], nowMs: number): Promise<number> {
  let waitMs = 0;
  for (const counter of counters) {
    for (const { max, withinMs } of SIGN_IN_LIMITS[counter.limit]) {
      const oldest = await nthLatestAttempt(db, nameOf(counter), max, timeOf(nowMs + CLOCK_SKEW_MS));
      if (oldest) waitMs = Math.max(waitMs, Date.parse(oldest) + withinMs - nowMs);
    }
  }
  return waitMs;
}

export const tooMany = (what: 'Codes' | 'Invitations', retryAfterMs: number): ApiError =>
  refusal('rate_limited', t(`server.tooMany${what}`, { count: Math.ceil(retryAfterMs / 60_000) }), {
    retryAfterMs,
  });

export const countAttempt = (db: Queries, counters: Counter[], nowMs: number): Promise<void> =>
  insertAttempts(db, counters.map(nameOf), timeOf(nowMs));
