import { resolve, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { answerUnknownAddress } from './errors';

/** Files whose names carry a hash of their content. */
const HASHED_FOLDERS = ['assets', '_expo'];

/** Serves a built single-page app. Any address that is not one of its files is one of its pages. */
export async function servePages(app: FastifyInstance, prefix: string, folder: string): Promise<void> {
  const root = resolve(folder);
  const isHashed = (path: string, base: string, separator: string): boolean =>
    HASHED_FOLDERS.some((name) => path.startsWith([base, name, ''].join(separator)));

  app.get(prefix, (_request, reply) => reply.redirect(`${prefix}/`));
  await app.register(
    async (pages) => {
      await pages.register(fastifyStatic, {
        root,
        // Some of the browser build's files lie under a folder named .pnpm.
        dotfiles: 'allow',
        // The builds leave compressed copies beside their files.
        preCompressed: true,
        cacheControl: false,
        setHeaders: (reply, path) =>
          void reply.header(
            'cache-control',
            isHashed(path, root, sep) ? 'max-age=31536000, immutable' : 'no-cache',
          ),
      });
      pages.setNotFoundHandler((request, reply) => {
        const isPage = request.method === 'GET' && !isHashed(request.url, prefix, '/');
        if (isPage) void reply.sendFile('index.html');
        else answerUnknownAddress(request, reply);
      });
    },
    { prefix },
  );
}
