/** Made from the list of routes, so that a new route is tried without anyone remembering to. */
import { ROLES } from '@fleet-tyres/shared';
import { beforeAll, expect, it } from 'vitest';
import { ROUTES } from '../../src/api/routes';
import { pathsIn, startApi, valueAt, withValueAt } from './support/requests';

const GUARDED = Object.keys(ROUTES).filter((name) => ROUTES[name].roles);

let api;
beforeAll(async () => {
  api = await startApi();
});

it('has no route but those in the list', () => {
  const parents = [];
  const served = api.app
    .printRoutes({ commonPrefix: false })
    .split('\n')
    .flatMap((line) => {
      const [, indent, part, methods] = /^(.*?)── (\S+) \((.*)\)$/.exec(line) ?? [];
      if (!part) return [];
      parents.splice((indent.length - 1) / 4, Infinity, part);
      return methods.split(', ').map((method) => `${method} ${parents.join('')}`);
    });
  const listed = Object.values(ROUTES).map(({ route }) => route);
  expect(served.filter((route) => !route.startsWith('HEAD')).sort()).toEqual(listed.sort());
});

it('opens only signing in, the health check and the API description to strangers', () => {
  const open = Object.values(ROUTES).filter(({ roles, route }) => !roles && !route.startsWith('POST /auth/'));
  expect(open.map(({ route }) => route)).toEqual(['GET /health', 'GET /openapi.json']);
});

it('has valid input here for each guarded route', async () => {
  expect(Object.keys((await api.furnishedFleet()).inputs).sort()).toEqual([...GUARDED].sort());
});

it('answers 401 to every call without a live access token', async () => {
  const { inputs, manager, hire } = await api.furnishedFleet();
  const [signedOut, removed] = [await hire('manager'), await hire('manager')];
  await signedOut.signOut({ body: signedOut });
  await manager.removeUser({ params: removed.user });

  for (const token of [null, 'made-up', manager.refreshToken, signedOut.accessToken, removed.accessToken])
    for (const name of GUARDED) expect((await api.send(name, token, inputs[name])).status, name).toBe(401);
});

it.each(ROLES)('admits the role of %s to its own routes and no others', async (role) => {
  const { inputs, hire } = await api.furnishedFleet();
  const { accessToken } = await hire(role);
  for (const [name, input] of Object.entries(inputs)) {
    const { status } = await api.send(name, accessToken, input);
    expect(ROUTES[name].roles.includes(role) ? [200, 201] : [403], name).toContain(status);
  }
});

it.each(ROLES)('answers a %s with 404 wherever an id is another organisation’s', async (role) => {
  const [ours, theirs] = [await api.furnishedFleet(), await api.furnishedFleet()];
  const idsOf = ({ records, inspector }) => [...Object.values(records), inspector.user].map(({ id }) => id);
  const foreignId = new Map(idsOf(ours).map((id, index) => [id, idsOf(theirs)[index]]));
  const { accessToken } = await ours.hire(role);

  const tried = new Set();
  for (const name of GUARDED.filter((each) => ROUTES[each].roles.includes(role))) {
    const input = ours.inputs[name];
    // Only what the route reads: an input may be a whole record, with fields that it ignores.
    const read = input?.body ? { ...input, body: ROUTES[name].body.parse(input.body) } : input;
    for (const path of pathsIn(read).filter((each) => foreignId.has(valueAt(read, each)))) {
      // An edit names its record in the path, which is tried by itself.
      if (read.params && path.join() === 'body,id') continue;
      const swapped = withValueAt(read, path, foreignId.get(valueAt(read, path)));
      expect((await api.send(name, accessToken, swapped)).status, `${name} ${path.join('.')}`).toBe(404);
      tried.add(name);
    }
    if (ROUTES[name].params) expect(tried).toContain(name);
  }
  expect(tried.size).toBeGreaterThan(5);
});
