import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { entriesOf } from '../src/disk';
import { removeAbandonedParts } from '../src/photos/files';
import { addFleet, startFleet } from './support/fleet';
import { markedImage, noisyJpeg, redCorner } from './support/images';

const SECRET = 'taken-at-the-north-gate';
const EXIF = {
  IFD0: { ImageDescription: SECRET },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
};

async function setUp() {
  const fleet = await startFleet();
  const { inspector } = fleet;
  const download = async (id: string, query = '') =>
    Buffer.from(await (await inspector.send(`/photos/${id}${query}`)).arrayBuffer());
  return {
    ...fleet,
    download,
    async served(upload: Buffer) {
      const id = randomUUID();
      expect((await inspector.upload(id, upload)).status).toBe(201);
      return { full: await download(id), thumb: await download(id, '?size=thumb') };
    },
  };
}

async function sizeOf(jpeg: Buffer) {
  const { width, height } = await sharp(jpeg).metadata();
  return `${width}×${height}`;
}

async function formOf({ session }, id: string, file: Buffer) {
  const form = new FormData();
  form.append('id', id);
  form.append('file', new Blob([file]), 'photo.jpg');
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const headers = {
    authorization: `Bearer ${session.accessToken}`,
    'content-type': encoded.headers.get('content-type'),
    'content-length': body.length,
  };
  return { body, headers };
}

function segment(marker: number, text: string) {
  return Buffer.concat([Buffer.from([0xff, marker, 0, text.length + 2]), Buffer.from(text)]);
}

describe('an uploaded photo', () => {
  it('is shrunk to 1600 px, never enlarged, and gets a thumbnail', async () => {
    const { served } = await setUp();
    const large = await served(await markedImage(3000, 4000).jpeg().toBuffer());
    expect([await sizeOf(large.full), await sizeOf(large.thumb)]).toEqual(['1200×1600', '240×320']);
    expect(await sizeOf((await served(await markedImage(800, 600).jpeg().toBuffer())).full)).toBe('800×600');
  });

  it('is turned upright from each of the eight orientations', async () => {
    const { served } = await setUp();
    const seen = [];
    for (let orientation = 1; orientation <= 8; orientation += 1) {
      const { full, thumb } = await served(
        await markedImage(200, 100).withMetadata({ orientation }).jpeg().toBuffer(),
      );
      expect(await redCorner(thumb)).toBe(await redCorner(full));
      seen.push(`${await sizeOf(full)} ${await redCorner(full)}`);
    }
    const corners = ['top left', 'top right', 'bottom right', 'bottom left'];
    expect(seen).toEqual(
      ['200×100', '100×200'].flatMap((size) => corners.map((corner) => `${size} ${corner}`)),
    );
  });

  it('keeps its very bytes when it is clean, whether baseline or progressive', async () => {
    const { served } = await setUp();
    const baseline = await noisyJpeg(1600, 1200);
    const progressive = await sharp(baseline).jpeg({ progressive: true }).toBuffer();
    for (const clean of [baseline, progressive]) expect((await served(clean)).full.equals(clean)).toBe(true);
  });

  it('loses its EXIF, GPS, comments and trailer, and is not re-encoded for that', async () => {
    const { served } = await setUp();
    for (const width of [640, 2400]) {
      const tagged = await sharp(await noisyJpeg(width, 480))
        .withExif(EXIF)
        .withIccProfile('srgb')
        .jpeg()
        .toBuffer();
      const extras = [segment(0xfe, SECRET), segment(0xed, SECRET), segment(0xe0, SECRET)];
      const upload = Buffer.concat([
        tagged.subarray(0, 2),
        ...extras,
        tagged.subarray(2),
        Buffer.from(SECRET),
      ]);
      const { full, thumb } = await served(upload);
      for (const jpeg of [full, thumb]) {
        expect(jpeg.includes(SECRET)).toBe(false);
        const { exif, xmp, icc } = await sharp(jpeg).metadata();
        expect([exif, xmp, icc]).toEqual([undefined, undefined, undefined]);
      }
      expect(full.subarray(-2000).equals(tagged.subarray(-2000))).toBe(width === 640);
    }
  });

  it('keeps its colours when it comes in another colour space', async () => {
    const { served } = await setUp();
    const image = () => sharp({ create: { width: 64, height: 64, channels: 3, background: '#c03020' } });
    for (const other of [image().withIccProfile('p3'), image().withIccProfile('cmyk')]) {
      const { full } = await served(await other.jpeg().toBuffer());
      const [red, green] = await sharp(full).raw().toBuffer();
      expect(Math.abs(red - 0xc0) + Math.abs(green - 0x30)).toBeLessThan(16);
    }
  });

  it('is served only to its own organisation, and a repeat changes nothing', async () => {
    const { server, inspector, download } = await setUp();
    const [id, first] = [randomUUID(), await noisyJpeg(64, 48)];
    const receipt = await (await inspector.upload(id, first)).json();
    const repeat = await inspector.upload(id, await noisyJpeg(32, 32));
    expect([repeat.status, await repeat.json()]).toEqual([200, receipt]);

    const { manager: outsider } = await addFleet(server);
    expect((await outsider.send(`/photos/${id}`)).status).toBe(404);
    expect((await outsider.upload(id, first)).status).toBe(404);
    expect((await download(id)).equals(first)).toBe(true);
  });
});

describe('a file that is not a whole JPEG', () => {
  it('gets 422, and nothing is kept', async () => {
    const { server, inspector } = await setUp();
    const whole = await noisyJpeg(800, 600);
    const cut = whole.subarray(0, whole.length * 0.6);
    const end = whole.subarray(-2);
    const files = {
      empty: Buffer.alloc(0),
      svg: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      png: await markedImage(20, 20).png().toBuffer(),
      markersOnly: Buffer.concat([whole.subarray(0, 2), end]),
      cut,
      cutAndClosed: Buffer.concat([cut, end]),
      lastRowsLost: Buffer.concat([whole.subarray(0, -300), end]),
      middleLost: Buffer.concat([cut, whole.subarray(whole.length * 0.8)]),
    };
    for (const [name, file] of Object.entries(files)) {
      const reply = await inspector.upload(randomUUID(), file);
      expect([name, reply.status, (await reply.json()).error?.message]).toEqual([
        name,
        422,
        'The file is not a whole JPEG',
      ]);
    }
    expect(await readdir(server.backend.paths.photos, { recursive: true })).toEqual([]);
  });

  it.each([
    ['in memory', 0],
    ['on disk', 2_000_000],
  ])('is never served when an upload that waits %s is cut short', async (_where, padding) => {
    const { server, inspector } = await setUp();
    const [id, photo] = [randomUUID(), await noisyJpeg(800, 600)];
    const { body, headers } = await formOf(inspector, id, Buffer.concat([photo, Buffer.alloc(padding)]));
    const parts = () => entriesOf(join(server.backend.paths.photos, 'incoming'));
    async function sendPart() {
      const upload = request(`${server.url}/photos`, { method: 'POST', headers }).on('error', () => {});
      upload.write(body.subarray(0, body.length * 0.6));
      const [arrived] = await once(server.app.server, 'request');
      await vi.waitFor(() => expect(arrived.readableDidRead).toBe(true), { interval: 1, timeout: 10_000 });
      await vi.waitFor(async () => expect(await parts()).toHaveLength(padding ? 1 : 0), 10_000);
      upload.destroy();
    }
    // More than there are places in memory, each of which must be given back.
    for (let count = 0; count < (padding ? 1 : 40); count += 1) await sendPart();
    await vi.waitFor(async () => expect(await parts()).toEqual([]), 10_000);
    expect(await readdir(server.backend.paths.photos)).toEqual(padding ? ['incoming'] : []);

    expect((await inspector.send(`/photos/${id}`)).status).toBe(404);
    expect((await inspector.upload(id, photo)).status).toBe(201);
  });
});

it('answers the next request on a connection that brought 10.6 MB', async () => {
  const { server, inspector } = await setUp();
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());
  const { body, headers } = await formOf(inspector, randomUUID(), Buffer.alloc(10.6 * 2 ** 20));
  const calls = [
    request(`${server.url}/photos`, { method: 'POST', headers, agent }).end(body),
    request(`${server.url}/health`, { agent }).end(),
  ];
  const statuses = calls.map(async (call) => (await once(call, 'response'))[0].resume().statusCode);
  expect(await Promise.all(statuses)).toEqual([413, 200]);
});

it('answers 5xx when the decoder runs out of memory, so that the phone tries again', async () => {
  const { inspector } = await setUp();
  const [id, photo] = [randomUUID(), await markedImage(1000, 100).jpeg().toBuffer()];
  const toBuffer = vi.spyOn(sharp.prototype, 'toBuffer');
  onTestFinished(() => toBuffer.mockRestore());
  for (const message of ['VipsJpeg: Insufficient memory (case 4)', 'std::bad_alloc', 'Unknown error']) {
    toBuffer.mockRejectedValueOnce(new Error(message));
    expect((await inspector.upload(id, photo)).status).toBe(500);
  }
  expect((await inspector.upload(id, photo)).status).toBe(201);
});

it('says so when a photo’s file is lost, and takes the photo again', async () => {
  const { server, inspector, download } = await setUp();
  const [id, photo] = [randomUUID(), await noisyJpeg(64, 48)];
  const { remoteKey } = await (await inspector.upload(id, photo)).json();
  await rm(join(server.backend.paths.photos, remoteKey));
  const reply = await inspector.send(`/photos/${id}?size=thumb`);
  expect([reply.status, (await reply.json()).error.message]).toEqual([404, expect.stringMatching(/missing/)]);
  expect((await inspector.upload(id, photo)).status).toBe(201);
  expect((await download(id)).equals(photo)).toBe(true);
});

it('clears away old part files, and leaves those that may still be written', async () => {
  const { server } = await startFleet();
  const root = server.backend.paths.photos;
  await mkdir(join(root, 'incoming'));
  for (const name of ['old', 'new']) await writeFile(join(root, 'incoming', name), 'part');
  await utimes(join(root, 'incoming', 'old'), 0, 0);
  await removeAbandonedParts(root);
  expect(await readdir(join(root, 'incoming'))).toEqual(['new']);
});
