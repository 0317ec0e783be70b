import { ApiError, t } from '@fleet-tyres/shared';
import type { Progress } from '../kinds';

const BACKOFF_MS = [5_000, 30_000, 120_000];
const STEADY_RETRY_MS = 600_000;
/** A stray header must not silence a report for days. */
const MAX_RETRY_AFTER_MS = 3_600_000;

export interface Failure extends Pick<Progress, 'state' | 'lastError' | 'errorCode'> {
  /** How long the server asked to be left alone, or 0. It replaces the backoff, and outlasts a reconnect. */
  retryAfterMs: number;
}

export const backoffMs = (attempts: number): number => BACKOFF_MS[attempts - 1] ?? STEADY_RETRY_MS;

export function failureOf(error: unknown): Failure {
  const waiting = { state: 'waiting', errorCode: null, retryAfterMs: 0 } as const;
  if (!(error instanceof ApiError)) return { ...waiting, lastError: t('outbox.error.phone') };
  const { problem, message } = error;
  if (!('status' in problem)) {
    return {
      ...waiting,
      lastError: problem.kind === 'timeout' ? t('outbox.error.timeout') : t('unreachable'),
    };
  }

  const { status } = problem;
  const asked = problem.retryAfterMs;
  const retryAfterMs = asked ? Math.min(Math.max(asked, backoffMs(1)), MAX_RETRY_AFTER_MS) : 0;
  const isClientError = status >= 400 && status < 500;
  if (problem.kind === 'foreign') {
    const cause =
      status === 413 ? 'tooLarge' : status === 429 ? 'busy' : status >= 500 ? 'server' : 'foreign';
    const lastError = t(`outbox.error.${cause}`, { status });
    return { state: isClientError ? 'failed' : 'waiting', lastError, errorCode: null, retryAfterMs };
  }

  const refused = { lastError: message, errorCode: problem.code, retryAfterMs };
  if (status === 408 || status === 429) return { ...refused, state: 'failed' };
  // A conflict that gets this far was lost twice running, and the next try settles it afresh.
  const isFinal = isClientError && !(problem.code === 'conflict' && problem.current);
  return { ...refused, state: isFinal ? 'refused' : 'waiting' };
}
