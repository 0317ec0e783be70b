import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ROUTES } from '../src/api/routes';
import { startFleet } from './support/fleet';

async function builtApp(files: Record<string, string>) {
  const root = await mkdtemp(join(tmpdir(), 'fleet-tyres-pages-'));
  onTestFinished(() => rm(root, { recursive: true }));
  for (const [name, text] of Object.entries(files)) {
    await mkdir(dirname(join(root, name)), { recursive: true });
    await writeFile(join(root, name), text);
  }
  return root;
}

describe('the OpenAPI document', () => {
  it('describes every route and nothing else', async () => {
    const { server } = await startFleet({ portalRoot: await builtApp({ 'index.html': 'portal' }) });
    const { paths } = (await server.app.inject('/openapi.json')).json();
    const described = Object.entries<object>(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('{id}', ':id')}`),
    );
    const routes = Object.values(ROUTES).map(({ route }) => route);
    expect(described.sort()).toEqual(routes.sort());

    const { requestBody, responses, security } = paths['/defects'].post;
    const { schema } = requestBody.content['application/json'];
    expect(schema.properties.severity.enum).toEqual(['low', 'medium', 'high', 'critical']);
    expect(Object.keys(responses)).toEqual(['200', '201', '4XX']);
    expect(security).toEqual([{ bearer: [] }]);
    expect(paths['/photos'].post.requestBody.content).toHaveProperty(['multipart/form-data']);
  });
});

describe('the pages', () => {
  it('are served with their own addresses, and cached only where the name is a hash', async () => {
    const { server } = await startFleet({
      portalRoot: await builtApp({ 'index.html': 'portal', 'assets/main-1a2b.js': 'script' }),
      browserAppRoot: await builtApp({ 'index.html': 'app', 'assets/.pnpm/font.ttf': 'font' }),
    });
    const get = async (url: string) => {
      const { statusCode, body, headers } = await server.app.inject(url);
      return `${statusCode} ${headers.location ?? `${body} ${headers['cache-control']}`}`;
    };
    expect(await get('/')).toBe('302 /portal/');
    expect(await get('/portal')).toBe('302 /portal/');
    expect(await get('/portal/')).toBe('200 portal no-cache');
    expect(await get('/portal/defects/7?from=mail')).toBe('200 portal no-cache');
    expect(await get('/portal/assets/main-1a2b.js')).toBe('200 script max-age=31536000, immutable');
    expect(await get('/portal/assets/gone.js')).toMatch(/^404 /);
    expect(await get('/app/')).toBe('200 app no-cache');
    expect(await get('/app/assets/.pnpm/font.ttf')).toMatch(/^200 font/);

    const policy = (await server.app.inject('/portal/')).headers['content-security-policy'];
    expect(policy).toContain("default-src 'self'");
    expect(policy).not.toMatch(/https?:|upgrade-insecure/);
  });

  it('come compressed as the browser accepts, and the service worker is never cached', async () => {
    const worker = {
      'service-worker.js': 'plain',
      'service-worker.js.gz': 'gzip',
      'service-worker.js.br': 'br',
    };
    const { server } = await startFleet({ browserAppRoot: await builtApp(worker) });
    for (const [accepted, encoding] of [['gzip, br', 'br'], ['gzip', 'gzip'], ['identity']]) {
      const reply = await server.app.inject({
        url: '/app/service-worker.js',
        headers: { 'accept-encoding': accepted },
      });
      expect([reply.body, reply.headers['content-encoding']]).toEqual([encoding ?? 'plain', encoding]);
      expect(reply.headers).toMatchObject({
        'cache-control': 'no-cache',
        'content-type': expect.stringContaining('javascript'),
        vary: expect.stringMatching(/accept-encoding/i),
      });
    }
  });
});

describe('a request that cannot be read', () => {
  it('is refused in the API’s own words', async () => {
    const { inspector } = await startFleet();
    const answer = async (path: string, type?: string, body?: string) => {
      const reply = await inspector.send(
        path,
        type ? { method: 'POST', headers: { 'content-type': type }, body } : {},
      );
      return `${reply.status} ${(await reply.json()).error.code}`;
    };
    expect(await answer('/defects', 'application/json', '{"id":')).toBe('400 malformed');
    expect(await answer('/defects', 'application/json', '')).toBe('422 invalid');
    expect(await answer('/defects', 'application/json', '[]')).toBe('422 invalid');
    expect(await answer('/defects', 'text/plain', '{}')).toBe('415 unsupported_type');
    expect(await answer('/photos', 'application/json', '{}')).toBe('415 unsupported_type');
    expect(await answer('/photos', 'multipart/form-data', 'no boundary')).toBe('400 malformed');
    expect(await answer('/defects/%zz')).toBe('400 malformed');
    expect(await answer(`/defects/${'a'.repeat(500)}`)).toBe('404 not_found');
    expect(await answer('/defects?since=%00')).toBe('422 invalid');
    expect(await answer('/defects/search?after=1_2_3')).toBe('422 invalid');
    expect(await answer('/nowhere')).toBe('404 not_found');
  });
});

describe('the rate limit', () => {
  it('counts each user’s calls apart, and says when to come back', async () => {
    const { inspector, fitter } = await startFleet({ rateLimitPerMinute: 5 });
    for (let count = 0; count < 5; count += 1) await inspector.api.me();
    const refused = await inspector.send('/defects');
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await refused.json()).error.message).toContain('5 calls a minute');
    expect((await fitter.send('/defects')).status).toBe(200);
  });
});

describe('the log', () => {
  it('names routes and outcomes, and holds no token, code or address', async () => {
    const lines: string[] = [];
    const { server, inspector } = await startFleet({ log: { write: (line) => void lines.push(line) } });
    const { email, session } = inspector;
    await inspector.send(`/${email}?token=${session.accessToken}`);
    await inspector.send(`/defects/${email}`);
    server.app.log.error({ err: new Error(`550 <${email}> unknown`) }, 'A mail was not delivered');

    const log = lines.join('');
    expect(log).toContain('"method":"POST","route":"/auth/verify","status":200');
    expect(log).toContain('550 <[address]> unknown');
    for (const secret of ['@example.com', session.accessToken, session.refreshToken, '"code":"'])
      expect(log).not.toContain(secret);
  });
});
