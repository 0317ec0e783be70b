/** Whatever is sent to any route, the answer is never a 5xx, and a refusal is in our own shape. */
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { jpeg, newId } from '@fleet-tyres/shared/test-samples';
import { ROUTES } from '../../src/api/routes';
import { pathsIn, startApi, withValueAt } from './support/requests';

const RUNS = { seed: 20_270_106, numRuns: 40, endOnFailure: true };

/** Values that pass a careless check and then upset a database, a date or a lookup. */
const AWKWARD = [
  ...[
    undefined,
    null,
    true,
    [],
    {},
    [[]],
    [null],
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    "'; --",
    '%',
    '__proto__',
  ],
  ...[-1, 0, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308, 'x'.repeat(5000), '00000000-0000-0000-0000-000000000000'],
  ...['0000-01-01T00:00:00+14:00', '9999-12-31T23:59:59-12:00', '2027-02-30', '2199-12-31', '2027-13'],
];

const cursorOf = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const anyText = fc.oneof(
  fc.constantFrom(...AWKWARD.filter((value) => value !== '\ud800')).map(String),
  fc.string({ unit: 'binary' }),
  fc
    .array(fc.constantFrom(...AWKWARD.filter((value) => String(value).length < 50)), { maxLength: 4 })
    .map(cursorOf),
);

let api;
beforeAll(async () => {
  api = await startApi({ rateLimitPerMinute: 1_000_000 });
});

/** A fleet for each route, since a spoilt input that is still valid may remove what the next route needs. */
async function callerOf(name: string) {
  const { inputs, manager, inspector } = await api.furnishedFleet();
  const signIn = {
    body: { email: inspector.user.email, code: '000000', refreshToken: inspector.refreshToken },
  };
  const valid = name in inputs ? (inputs[name] ?? {}) : ROUTES[name].body ? signIn : {};
  async function expectOrderly(input, raw = {}) {
    const { status, error } = await api.send(name, manager.accessToken, input, raw);
    const context = `${name} ${JSON.stringify({ input, raw }).slice(0, 1500)}`;
    expect(status, context).toBeLessThan(500);
    if (status >= 400) expect(error, context).toMatchObject({ code: expect.any(String) });
  }
  return { valid, expectOrderly };
}

const routesWhere = (test) => Object.keys(ROUTES).filter((name) => test(ROUTES[name]));

/** A repeat of an id is answered from the stored record, and would leave the rest of the body untried. */
const withNewIds = (value) =>
  JSON.parse(JSON.stringify(value), (key, inner) => (key === 'id' ? newId() : inner));

it.each(routesWhere(({ body }) => body))('%s survives any value in any field', async (name) => {
  const { valid, expectOrderly } = await callerOf(name);
  const schema = ROUTES[name].body;
  const body = schema.parse(valid.body);
  const paths = [
    ...pathsIn(body),
    ...Object.keys(schema.shape).flatMap((key) => (key in body ? [] : [[key]])),
  ];
  const trySpoilt = (path, value) =>
    expectOrderly({ ...valid, body: withValueAt(withNewIds(body), path, value) });

  // One of each kind of field: the first item of a list stands for the rest.
  for (const path of paths.filter((each) => !each.some((key) => Number(key) > 0)))
    await Promise.all(AWKWARD.map((value) => trySpoilt(path, value)));
  await fc.assert(fc.asyncProperty(fc.constantFrom(...paths), fc.jsonValue(), trySpoilt), RUNS);
});

it.each(routesWhere(({ route }) => !route.startsWith('GET')))('%s survives any bytes', async (name) => {
  const { valid, expectOrderly } = await callerOf(name);
  const whole = JSON.stringify(valid.body ?? {});
  const body = fc.oneof(
    fc.uint8Array(),
    fc.nat(whole.length).map((length) => whole.slice(0, length)),
    fc.constantFrom('['.repeat(50_000) + ']'.repeat(50_000), '{"__proto__":{"role":"manager"}}', '--b\r\n'),
  );
  const type = fc.oneof(
    fc.constant('application/json'),
    fc.constantFrom(
      'text/plain',
      'multipart/form-data',
      'multipart/form-data; boundary=b',
      ';',
      'image/jpeg',
    ),
  );
  const sendRaw = (raw) => expectOrderly({ params: valid.params }, raw);
  await fc.assert(fc.asyncProperty(fc.record({ body, type }), sendRaw), RUNS);
});

it.each(routesWhere(({ params, query }) => params ?? query))('%s survives any address', async (name) => {
  const { valid, expectOrderly } = await callerOf(name);
  const { params, query } = ROUTES[name];
  const places = [...(params ? ['id'] : []), ...Object.keys(query?.shape ?? {})];
  const sendWith = (place, text) =>
    expectOrderly(
      place === 'id'
        ? { ...valid, params: { id: text } }
        : { ...valid, query: { ...valid.query, [place]: text } },
    );
  const runs = { ...RUNS, numRuns: RUNS.numRuns * places.length };
  await fc.assert(fc.asyncProperty(fc.constantFrom(...places), anyText, sendWith), runs);
});

it('survives a photo with any bytes changed or cut off', async () => {
  const { expectOrderly } = await callerOf('uploadPhoto');
  const whole = new Uint8Array(await jpeg().arrayBuffer());
  const place = fc.nat(whole.length - 1);
  const spoilt = fc.oneof(
    place.map((length) => whole.slice(0, length)),
    fc.tuple(place, fc.nat(255)).map(([index, byte]) => whole.with(index, byte)),
  );
  const upload = (bytes) => expectOrderly({ id: newId(), file: new Blob([bytes]) });
  await fc.assert(fc.asyncProperty(spoilt, upload), { ...RUNS, numRuns: 300 });
});
