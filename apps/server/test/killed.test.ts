import { randomUUID } from 'node:crypto';
import { allPages } from '@fleet-tyres/shared';
import { expect, it } from 'vitest';
import { startProcess } from './operations/support/command';
import { readingInput, startFleet } from './support/fleet';
import { noisyJpeg } from './support/images';

const CLIENTS = 12;

const serve = ({ dataDir, databaseUrl }) =>
  startProcess('serve', { DATA_DIR: dataDir, DATABASE_URL: databaseUrl });

it('loses nothing that it confirmed when it is killed under load, three times over', async () => {
  const fleet = await startFleet({ now: Date.now });
  const photo = await noisyJpeg(400, 300);
  const confirmed = { defects: [], inspections: [], photos: [] };
  const accessToken = () => fleet.manager.session.accessToken;

  for (const killAfter of [20, 75, 130]) {
    const { connect, stop } = await serve(fleet.server);
    const api = connect(accessToken);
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
        if ((count += 1) === killAfter) await stop('SIGKILL');
      }
    });
    const endings = await Promise.allSettled(clients);
    expect(count).toBeGreaterThanOrEqual(killAfter);
    expect(endings.map(({ reason }) => reason.problem.kind)).toEqual(Array(CLIENTS).fill('network'));
  }

  const api = (await serve(fleet.server)).connect(accessToken);
  const defects = await allPages((after) => api.searchDefects({ query: { after } }));
  const inspections = await allPages((after) => api.listInspections({ query: { after } }));
  for (const ids of Object.values(confirmed)) expect(ids.length).toBeGreaterThan(0);
  expect(defects.map(({ id }) => id)).toEqual(expect.arrayContaining(confirmed.defects));
  expect(inspections.map(({ id }) => id)).toEqual(expect.arrayContaining(confirmed.inspections));
  for (const id of confirmed.photos)
    expect(photo.equals(Buffer.from(await api.downloadPhoto({ id, size: 'full' })))).toBe(true);

  // Confirmed or not, each stored inspection is whole, and has had its effect on the one defect once.
  const automatic = defects.filter((defect) => defect.automatic);
  expect(automatic.map(({ events }) => events.length)).toEqual([inspections.length]);
  for (const { readings } of inspections) expect(readings).toMatchObject([{ defectId: automatic[0].id }]);
}, 180_000);
