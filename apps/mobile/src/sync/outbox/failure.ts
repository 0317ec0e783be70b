import { ApiError, ERROR_STATUS, explainError, t, type ApiProblem } from '@fleet-tyres/shared';
import { clamp } from 'es-toolkit';
import type { SendProgress } from '../kinds';

const BACKOFF_MS = [5_000, 30_000, 120_000];
const STEADY_RETRY_MS = 600_000;
/** A stray header must not silence a report for days. */
const MAX_RETRY_AFTER_MS = 3_600_000;

interface SendFailure extends Pick<SendProgress, 'state' | 'lastError' | 'errorCode'> {
  /** How long the server asked to be left alone, or 0. It replaces the backoff, and outlasts a reconnect. */
  retryAfterMs: number;
}

export const backoffMs = (attempts: number): number => BACKOFF_MS[attempts - 1] ?? STEADY_RETRY_MS;

function stateAfter(problem: ApiProblem): SendProgress['state'] {
  if (!('status' in problem) || problem.status < 400 || problem.status >= 500) return 'waiting';
  // This release cannot tell whether a newer server's refusal is final.
  if (problem.kind === 'foreign' || !(problem.code in ERROR_STATUS)) return 'retrying';
  if (problem.status === 408 || problem.status === 429) return 'retrying';
  // The vehicle changed again while a conflict was being settled, and the next try settles it afresh.
  return problem.code === 'conflict' && problem.current ? 'waiting' : 'refused';
}

export function sendFailureOf(error: unknown): SendFailure {
  if (!(error instanceof ApiError))
    return { state: 'waiting', lastError: t('outbox.error.phone'), errorCode: null, retryAfterMs: 0 };
  const { problem } = error;
  const asked = 'retryAfterMs' in problem && problem.retryAfterMs;
  return {
    state: stateAfter(problem),
    lastError: explainError(error),
    errorCode: problem.kind === 'refused' ? problem.code : null,
    retryAfterMs: asked ? clamp(asked, backoffMs(1), MAX_RETRY_AFTER_MS) : 0,
  };
}
