/** Each limit is met exactly, and then passed. A refusal names the limit, and comes before the work. */
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { LIMITS } from '@fleet-tyres/shared';
import { beforeAll, expect, it } from 'vitest';
import { defectInput, jpeg, newId } from '@fleet-tyres/shared/test-samples';
import { startApi } from './support/requests';

let api;
let fleet;
let photo;

beforeAll(async () => {
  api = await startApi();
  fleet = await api.furnishedFleet();
  photo = Buffer.from(await jpeg().arrayBuffer());
});

const send = (name, input, raw) => api.send(name, fleet.manager.accessToken, input, raw);
const upload = (bytes) => send('uploadPhoto', { id: newId(), file: new Blob([bytes]) });

function expectRefusal({ status, error }, wanted: number, limit: RegExp) {
  expect(status).toBe(wanted);
  expect(JSON.stringify(error)).toMatch(limit);
}

/** Declares a huge body, sends only its beginning, and waits for the answer. */
async function sendBeginning(path: string, type: string, beginning: Buffer) {
  const authorization = `Bearer ${fleet.manager.accessToken}`;
  const headers = { authorization, 'content-type': type, 'content-length': 10 ** 9 };
  const call = request(api.url + path, { method: 'POST', headers, agent: false });
  call.write(beginning);
  const [response] = await once(call, 'response');
  const { error } = await json(response);
  call.on('error', () => undefined).destroy();
  return { status: response.statusCode, error };
}

it('takes 1 MB of JSON, and refuses more without waiting for it', async () => {
  const body = JSON.stringify(defectInput(fleet.vehicle.id)).padEnd(LIMITS.jsonBytes);
  expect((await send('addDefect', {}, { body })).status).toBe(201);
  expectRefusal(await sendBeginning('/defects', 'application/json', Buffer.from('{')), 413, /1 MB/);
});

it('takes a photo of 10 MB, and refuses a byte more', async () => {
  const padded = (length) => Buffer.concat([photo], length);
  expect((await upload(padded(LIMITS.photoBytes))).status).toBe(201);
  expectRefusal(await upload(padded(LIMITS.photoBytes + 1)), 413, /10 MB/);
});

it('refuses a far larger photo without waiting for the rest', async () => {
  const heading = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  const beginning = Buffer.concat([Buffer.from(heading), photo], LIMITS.photoBytes + 100_000);
  expectRefusal(await sendBeginning('/photos', 'multipart/form-data; boundary=b', beginning), 413, /10 MB/);
});

it('refuses more than 50 megapixels from the header alone', async () => {
  const claimed = Buffer.from(photo);
  const frame = claimed.indexOf(Buffer.from([0xff, 0xc0]));
  claimed.writeUInt16BE(5001, frame + 5);
  claimed.writeUInt16BE(10_000, frame + 7);
  expectRefusal(await upload(claimed), 413, /50 megapixels/);
});

it('takes 1,000 schedules in one call, and none of 1,001', async () => {
  const { id: vehicleId } = await fleet.addVehicle();
  const itemOf = (_, index) => ({
    id: newId(),
    vehicleId,
    dueDate: fleet.day(index),
    assigneeId: fleet.inspector.user.id,
  });
  const add = (length) => send('addSchedules', { body: { items: Array.from({ length }, itemOf) } });
  const stored = () => fleet.manager.searchSchedules({ query: { vehicleId } });

  expectRefusal(await add(1001), 422, /1,?000/);
  expect((await stored()).items).toEqual([]);
  expect((await add(1000)).status).toBe(201);
  expect((await stored()).items).toHaveLength(500);
});

it.each(['vehicleFeed', 'searchDefects', 'listUsers'])('gives %s pages of at most 500', async (name) => {
  expect((await send(name, { query: { limit: 500 } })).status).toBe(200);
  expectRefusal(await send(name, { query: { limit: 501 } }), 422, /500/);
});

it('holds one user to the calls allowed in a minute, and nobody else', async () => {
  const limited = await startApi({ rateLimitPerMinute: 30 });
  const { fitter, manager } = await limited.furnishedFleet();
  for (let call = 0; call < 30; call += 1) await fitter.me();
  const refused = await limited.send('me', fitter.accessToken);
  expectRefusal(refused, 429, /30/);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await manager.me()).user.id).toBe(manager.user.id);
});
