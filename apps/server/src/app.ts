import compress, { type FastifyCompressOptions } from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import { LIMITS } from '@fleet-tyres/shared';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import helmet from 'helmet';
import { setUpAccess } from './api/access';
import { answerError, answerUnknownAddress } from './api/errors';
import { loggingOptions, type LogTarget } from './api/logging';
import { registerOpenApi } from './api/openapi';
import { servePages } from './api/pages';
import { registerRoutes } from './api/register';
import type { Backend } from './services/backend';
import { watchChanges } from './services/change-watch';

export interface AppOptions {
  /** The built portal, served at /portal/. */
  portalRoot?: string;
  /** The phone app's browser build, served at /app/. */
  browserAppRoot?: string;
  https?: { cert: Buffer | string; key: Buffer | string };
  trustProxy?: FastifyServerOptions['trustProxy'];
  /** Data calls for each user. */
  rateLimitPerMinute?: number;
  log?: LogTarget;
}

const LOCAL_CONTENT = ["'self'", 'blob:', 'data:'];

/** The pages may load nothing from, and send nothing to, any other host. */
const CONTENT_POLICY = {
  imgSrc: LOCAL_CONTENT,
  connectSrc: LOCAL_CONTENT,
  fontSrc: LOCAL_CONTENT,
  frameSrc: ["'self'", 'blob:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  // The demo is plain HTTP on loopback, which an upgrade would break.
  upgradeInsecureRequests: null,
};

/** Replies only. One that fits in a few packets gains nothing. */
const COMPRESSION: FastifyCompressOptions = {
  encodings: ['gzip'],
  threshold: 4096,
  globalDecompression: false,
};

/** JSON only. Some clients name that type on a call that has no body. */
function acceptJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parse(request, text, done),
  );
}

/** The HTTP server, not yet listening. Closing it leaves the backend open. */
export async function buildApp(backend: Backend, options: AppOptions = {}): Promise<FastifyInstance> {
  const { portalRoot, browserAppRoot, https, trustProxy, rateLimitPerMinute = 3000, log = false } = options;
  const app: FastifyInstance = Fastify({
    ...(https && { https }),
    ...loggingOptions(log),
    trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    // A photo on a weak link takes many minutes, so only silence ends a request early.
    requestTimeout: 30 * 60_000,
    connectionTimeout: 2 * 60_000,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerUnknownAddress);
  acceptJson(app);

  // Made once. Fastify's plugin for it parses the policy again for every request.
  const addSafetyHeaders = helmet({ contentSecurityPolicy: { directives: CONTENT_POLICY } });
  app.addHook('onRequest', (request, reply, done) => addSafetyHeaders(request.raw, reply.raw, () => done()));
  await app.register(cookie);
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 200 },
  });
  await registerOpenApi(app);
  app.decorate('changes', watchChanges(backend));
  app.addHook('preClose', async () => app.changes.close());
  const admit = await setUpAccess(app, backend, rateLimitPerMinute);
  await app.register(async (api) => {
    await api.register(compress, COMPRESSION);
    registerRoutes(api, backend, admit);
  });

  if (browserAppRoot) await servePages(app, '/app', browserAppRoot);
  if (portalRoot) {
    await servePages(app, '/portal', portalRoot);
    app.get('/', (_request, reply) => reply.redirect('/portal/'));
  }
  return app;
}
