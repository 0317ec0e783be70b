import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { allPages, createHttpClient } from '@fleet-tyres/shared';
import { expect, it, onTestFinished } from 'vitest';
import { readingInput, startFleet } from './support/fleet';
import { noisyJpeg } from './support/images';

const CLIENTS = 12;

async function serve({ dataDir, databaseUrl }) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/cli/main.ts', 'serve'], {
    cwd: new URL('..', import.meta.url),
    env: { PORT: '0', DATA_DIR: dataDir, DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const exited = once(child, 'exit');
  const kill = async () => void (child.kill('SIGKILL') && (await exited));
  onTestFinished(kill);
  const baseUrl = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error('The server did not start')));
  });
  return { baseUrl, kill };
}

it('loses nothing that it confirmed when it is killed under load, three times over', async () => {
  const fleet = await startFleet({ now: Date.now });
  const photo = await noisyJpeg(400, 300);
  const confirmed = { defects: [], inspections: [], photos: [] };
  const connect = (baseUrl: string) =>
    createHttpClient({ baseUrl, accessToken: () => fleet.manager.session.accessToken });

  for (const killAfter of [20, 75, 130]) {
    const { baseUrl, kill } = await serve(fleet.server);
    const api = connect(baseUrl);
    const captures = {
      defects: () => api.addDefect({ body: fleet.defectInput() }),
      inspections: () =>
        api.addInspection({
          body: fleet.inspectionInput({ readings: [readingInput('A1-LO', { tags: ['cut'] })] }),
        }),
      photos: () => api.uploadPhoto({ id: randomUUID(), file: new Blob([photo]) }),
    };
    let count = 0;
    const clients = Array.from({ length: CLIENTS }, async (_, index) => {
      const kind = Object.keys(captures)[index % 3];
      for (;;) {
        confirmed[kind].push((await captures[kind]()).id);
        if ((count += 1) === killAfter) await kill();
      }
    });
    const endings = await Promise.allSettled(clients);
    expect(count).toBeGreaterThanOrEqual(killAfter);
    expect(endings.map(({ reason }) => reason.problem.kind)).toEqual(Array(CLIENTS).fill('network'));
  }

  const api = connect((await serve(fleet.server)).baseUrl);
  const defects = await allPages((after) => api.searchDefects({ query: { after } }));
  const inspections = await allPages((after) => api.listInspections({ query: { after } }));
  for (const ids of Object.values(confirmed)) expect(ids.length).toBeGreaterThan(0);
  expect(defects.map(({ id }) => id)).toEqual(expect.arrayContaining(confirmed.defects));
  expect(inspections.map(({ id }) => id)).toEqual(expect.arrayContaining(confirmed.inspections));
  for (const id of confirmed.photos)
    expect(
      photo.equals(Buffer.from(await (await api.downloadPhoto({ id, size: 'full' })).arrayBuffer())),
    ).toBe(true);

  // Confirmed or not, each stored inspection is whole, and has had its effect on the one defect once.
  const automatic = defects.filter((defect) => defect.automatic);
  expect(automatic.map(({ events }) => events.length)).toEqual([inspections.length]);
  for (const { readings } of inspections) expect(readings).toMatchObject([{ defectId: automatic[0].id }]);
}, 180_000);
