import { t } from '../i18n';
import type { Vehicle } from '../types/vehicle';

/** The `error.code` of each refusal, with its HTTP status. */
export const ERROR_STATUS = {
  malformed: 400,
  wrong_code: 400,
  unauthorised: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  unsupported_type: 415,
  invalid: 422,
  registration_used: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorDetails {
  /** Messages by field path, such as `readings.0.treadMm`. */
  fields?: Record<string, string> | null;
  /** The server's copy, with a 409. */
  current?: Vehicle;
  retryAfterMs?: number;
}

export type ApiProblem =
  /** No reply came. */
  | { kind: 'network' | 'timeout' }
  /** Something answered, but not in our API's words: a proxy, or a Wi-Fi sign-in page. */
  | { kind: 'foreign'; status: number; retryAfterMs?: number }
  /** Our API said no. */
  | ({ kind: 'refused'; status: number; code: string } & ErrorDetails);

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly problem: ApiProblem;

  constructor(problem: ApiProblem, message: string = t('unreachable')) {
    super(message);
    this.problem = problem;
  }
}

/** A refusal by our API. The server's services and the stand-in throw these. */
export const refusal = (code: ErrorCode, message: string, details: ErrorDetails = {}): ApiError =>
  new ApiError({ kind: 'refused', status: ERROR_STATUS[code], code, ...details }, message);

export const isRefusal = (
  error: unknown,
  code?: ErrorCode,
): error is ApiError & { problem: { kind: 'refused' } } =>
  error instanceof ApiError && error.problem.kind === 'refused' && (!code || error.problem.code === code);
