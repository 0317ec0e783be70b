import { isRefusal, refusal, t, type ApiError } from '@fleet-tyres/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Puts what Fastify and its plugins throw into our own words. */
function refusalFor({ statusCode = 500, message }: FastifyError): ApiError {
  if (statusCode === 413) return refusal('too_large', t('server.bodyTooLarge'));
  if (statusCode === 415) return refusal('unsupported_type', t('server.unsupportedType'));
  if (statusCode === 403 || statusCode === 404 || statusCode === 414)
    return refusal('not_found', t('server.noSuchCall'));
  if (statusCode < 500) return refusal('malformed', t('server.malformed', { cause: message }));
  return refusal('internal', t('server.failed'));
}

/** Every failure is answered in one shape, which is how a client tells our API from a proxy. */
export function answerError(
  thrown: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const error = isRefusal(thrown) ? thrown : refusalFor(thrown as FastifyError);
  if (!isRefusal(error)) throw error;
  const { status, code, fields, current, retryAfterMs } = error.problem;
  if (status >= 500) request.log.error({ err: thrown, route: request.routeOptions.url }, 'A request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  // The next request on this connection lies behind whatever is left of a refused upload.
  request.raw.unpipe().resume();
  reply.code(status).type('application/json').header('cache-control', 'no-store');
  reply.send({ error: { code, message: error.message, fields }, current });
}

export function answerUnknownAddress(request: FastifyRequest, reply: FastifyReply): void {
  answerError(refusal('not_found', t('server.noSuchCall')), request, reply);
}
