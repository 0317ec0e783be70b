import { writeFile } from 'node:fs/promises';
import { expect, it, vi } from 'vitest';
import { startFleet } from './support/fleet';

vi.mock('node:fs/promises', { spy: true });

it.each([
  ['ENOSPC', 'The data disk is full'],
  ['EROFS', 'The data folder cannot be written to (EROFS)'],
])('says so while a write fails with %s', async (code, message) => {
  const { server } = await startFleet();
  vi.mocked(writeFile).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
  const ailing = await server.app.inject('/health');
  expect([ailing.statusCode, ailing.json().error.message]).toEqual([503, message]);
  expect((await server.app.inject('/health')).json()).toEqual({ ok: true });
});

it('says so while the database does not answer', async () => {
  const { server } = await startFleet();
  vi.spyOn(server.backend.db, 'lookUp').mockRejectedValueOnce(new Error('The connection was lost'));
  const ailing = await server.app.inject('/health');
  expect([ailing.statusCode, ailing.json().error.message]).toEqual([503, 'The database does not answer']);
});
