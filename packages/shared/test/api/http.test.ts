import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { allPages, createHttpClient, explainError, vehicleFrom } from '../../src';
import { refusalOf } from '../support/samples';
import { jpeg, newId, vehicleInput } from '../support/samples';

async function clientOf(listener: RequestListener, options = {}) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return createHttpClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    accessToken: () => 'token',
    ...options,
  });
}

const answer =
  (status: number, body: object | string, headers = {}): RequestListener =>
  (_, response) => {
    const isPage = typeof body === 'string';
    response.writeHead(status, { 'content-type': isPage ? 'text/html' : 'application/json', ...headers });
    response.end(isPage ? body : JSON.stringify(body));
  };

const PAGE = '<h1>Sign in to the yard Wi-Fi</h1>';
const ourError = (code: string, more = {}) => ({ error: { code, message: 'In our words', ...more } });
const everyKindOfCall = (api) => [
  () => api.vehicleFeed({ query: {} }),
  () => api.signOut({ body: { refreshToken: 'token' } }),
  () => api.uploadPhoto({ id: newId(), file: jpeg() }),
  () => api.downloadPhoto({ id: newId(), size: 'full' }),
  () => api.downloadDefectsCsv({ query: {} }),
];

describe('a request', () => {
  it('carries the path, query, body and the token of the moment', async () => {
    const seen = [];
    let token = null;
    const api = await clientOf(
      async (request, response) => {
        seen.push([request.method, request.url, request.headers.authorization, await text(request)]);
        answer(200, { ok: true, items: [], next: null })(request, response);
      },
      { accessToken: () => token },
    );
    await api.requestCode({ body: { email: 'a@example.com' } });
    token = 'new';
    await api.searchDefects({ query: { after: 'a&b', vehicleId: undefined } });
    await api.removeUser({ params: { id: 'a/b' } });
    expect(seen).toEqual([
      ['POST', '/auth/request-code', undefined, '{"email":"a@example.com"}'],
      ['GET', '/defects/search?after=a%26b', 'Bearer new', ''],
      ['DELETE', '/users/a%2Fb', 'Bearer new', ''],
    ]);
  });

  it('sends a photo’s id before its file, and reports progress', async () => {
    const id = newId();
    let form = '';
    const api = await clientOf(async (request, response) => {
      form = await text(request);
      answer(201, { id, remoteKey: 'key' })(request, response);
    });
    const onProgress = vi.fn();
    expect(await api.uploadPhoto({ id, file: jpeg(), onProgress })).toEqual({ id, remoteKey: 'key' });
    expect(form).toMatch(new RegExp(`name="id"\r\n\r\n${id}.*name="file".*image/jpeg`, 's'));
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('follows a list to its end', async () => {
    const pages = { first: { items: [1, 2], next: 'b' }, b: { items: [3], next: null } };
    expect(await allPages(async (after) => pages[after ?? 'first'])).toEqual([1, 2, 3]);
  });
});

describe('a reply that is not ours', () => {
  const redirect: RequestListener = (request, response) =>
    (request.url === '/wifi' ? answer(200, PAGE) : answer(302, '', { location: '/wifi' }))(request, response);

  it.each([
    ['a page with 200', answer(200, PAGE), 200],
    ['{} with 200', answer(200, {}), 200],
    ['an error body with 200', answer(200, ourError('unauthorised')), 200],
    ['nothing with 204', answer(204, ''), 204],
    ['a redirect to a page', redirect, 200],
    ['a page with 401', answer(401, PAGE), 401],
    ['a gateway’s JSON with 401', answer(401, ourError('InvalidAuthenticationToken')), 401],
    ['a page with 502', answer(502, PAGE), 502],
  ])('%s is neither a success nor a refusal', async (_, listener, status) => {
    for (const call of everyKindOfCall(await clientOf(listener)))
      expect(await refusalOf(call())).toEqual({ kind: 'foreign', status, message: "Can't reach the server" });
  });
});

describe('our refusal', () => {
  it('keeps its code, words and fields, whatever the call', async () => {
    const fields = { note: 'Too short' };
    for (const call of everyKindOfCall(await clientOf(answer(422, ourError('invalid', { fields })))))
      expect(await refusalOf(call())).toEqual({
        kind: 'refused',
        status: 422,
        code: 'invalid',
        message: 'In our words',
        fields,
      });
  });

  it('brings the server’s copy with a 409', async () => {
    const current = vehicleFrom(vehicleInput(newId()), newId());
    const api = await clientOf(answer(409, { ...ourError('conflict'), current }));
    expect((await refusalOf(api.updateVehicle({ params: current, body: current }))).current).toEqual(current);
  });
});

it.each([
  [{ 'retry-after': '90' }, 90_000],
  [{ 'retry-after': 'Fri, 12 Mar 2027 12:02:00 GMT', date: 'Fri, 12 Mar 2027 12:00:00 GMT' }, 120_000],
  [{ 'retry-after': 'soon' }, undefined],
  [{}, undefined],
])('reads the wait in %j as %s ms, from us or a proxy', async (headers, ms) => {
  for (const body of [ourError('rate_limited'), PAGE]) {
    const api = await clientOf(answer(429, body, headers));
    expect((await refusalOf(api.me())).retryAfterMs).toBe(ms);
  }
});

describe('no whole reply', () => {
  it('is a network error when the connection drops, before or during the reply', async () => {
    const early = await clientOf((request) => request.socket.destroy());
    const midway = await clientOf((_, response) => {
      response.writeHead(200, { 'content-type': 'image/jpeg', 'content-length': 100 });
      response.write('part', () => response.destroy());
    });
    for (const call of [early, midway].flatMap(everyKindOfCall))
      expect((await refusalOf(call())).kind).toBe('network');
  });

  it('is a network error for every request, sent or not, once the client is closed', async () => {
    const closing = new AbortController();
    const api = await clientOf(() => closing.abort(), { signal: closing.signal });
    for (const call of everyKindOfCall(api)) expect((await refusalOf(call())).kind).toBe('network');
  });
});

it('downloads a photo, or reads its refusal, with no Blob', async () => {
  const found = await clientOf((_, response) =>
    response.writeHead(200, { 'content-type': 'image/jpeg' }).end('abc'),
  );
  const missing = await clientOf(answer(404, ourError('not_found')));
  // As React Native's does, when it is given bytes.
  vi.stubGlobal('Blob', function Blob() {
    throw new Error('Creating blobs from ArrayBuffer is not supported');
  });
  onTestFinished(() => void vi.unstubAllGlobals());
  const photo = { id: newId(), size: 'full' };
  expect([...(await found.downloadPhoto(photo))]).toEqual([97, 98, 99]);
  expect((await refusalOf(missing.downloadPhoto(photo))).code).toBe('not_found');
});

it.each([
  [answer(423, ourError('fleet_locked')), 'In our words'],
  [answer(500, ourError('internal')), 'In our words'],
  [answer(502, PAGE), 'The server is not working just now (error 502)'],
  [answer(200, PAGE), 'sign-in page'],
  [(request) => request.socket.destroy(), "Can't reach the server"],
])('explains whose fault an error is, also with a newer server’s code (%#)', async (listener, words) => {
  expect(await (await clientOf(listener)).me().catch(explainError)).toContain(words);
});
