import { keyBy } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startUpgraded } from './released/index';

let server;
beforeAll(async () => void (server = await startUpgraded()));
afterAll(() => server.stop());

const byId = (reply) => (reply.items ? keyBy(reply.items, ({ id }) => id) : reply);

describe('the data of release 1.0.0', () => {
  it.each([
    '/users',
    '/depots',
    '/vehicles',
    '/schedules/search',
    '/inspections',
    '/defects/search',
    '/email-schedules',
    '/deletion-requests',
  ])('still gives every field of every record at %s, to a token of that release', async (path) => {
    const reply = await (await server.get(path)).json();
    expect(reply.items.length).toBeGreaterThan(0);
    expect(byId(reply)).toMatchObject(byId(server.answers[path]));
  });

  it('keeps the organisation’s settings', async () => {
    const { user, organisation } = server.answers['/me'];
    expect(await server.manager.me()).toMatchObject({ user, organisation });
  });

  it.each(['full', 'thumb'])('serves each photo at the size %s', async (size) => {
    expect(server.photoIds).toHaveLength(3);
    for (const id of server.photoIds) {
      const bytes = await (await server.get(`/photos/${id}?size=${size}`)).arrayBuffer();
      expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 48, height: 32 });
    }
  });

  it.each(['2026-10', '2026-11'])('counts the series that nobody inspected against %s', async (ym) => {
    expect(await server.manager.monthReport({ query: { ym } })).toMatchObject({ compliancePct: 50 });
  });
});
