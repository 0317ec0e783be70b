import { t } from '../i18n';
import { ApiError } from './errors';

/** Why a call failed, in words that say whose fault it was: the signal's, the server's or the request's. */
export function explainError(error: unknown): string {
  if (!(error instanceof ApiError)) return t('outbox.error.unexpected');
  const { problem, message } = error;
  if (problem.kind === 'refused') return message;
  if (problem.kind !== 'foreign')
    return t(problem.kind === 'timeout' ? 'outbox.error.timeout' : 'unreachable');
  const { status } = problem;
  const cause = status === 413 ? 'tooLarge' : status === 429 ? 'busy' : status >= 500 ? 'server' : 'foreign';
  return t(`outbox.error.${cause}`, { status });
}
