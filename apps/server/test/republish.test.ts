import { expect, it } from 'vitest';
import { DAY, startFleet } from './support/fleet';

it.each([
  [
    'renaming a fitter',
    ({ manager, fitter }) => manager.api.updateUser({ params: fitter, body: { name: 'Sample Renamed' } }),
  ],
  ['erasing a fitter', ({ manager, fitter }) => manager.api.eraseUser({ params: fitter })],
  [
    'renaming a depot',
    ({ manager, depotId }) =>
      manager.api.updateDepot({ params: { id: depotId }, body: { name: 'Sample Renamed' } }),
  ],
])('%s sends again only the defects that phones hold', async (_, change) => {
  const fleet = await startFleet();
  const { manager, clock, raise, resolve } = fleet;
  const old = await resolve((await raise()).id, 'Changed by Sample Fitter');
  clock.advance(31 * DAY);
  await fleet.signInAgain();
  const recent = await resolve((await raise()).id, 'Changed by Sample Fitter');
  const assigned = await fleet.act(manager, (await raise()).id, 'assign', { assigneeId: fleet.fitter.id });
  const { cursor: since } = await manager.api.defectFeed({ query: {} });

  await change(fleet);

  const { items } = await manager.api.defectFeed({ query: { since } });
  expect(items.map(({ id }) => id).sort()).toEqual([recent.id, assigned.id].sort());
  for (const defect of [...items, await manager.api.getDefect({ params: old })])
    expect(JSON.stringify(defect)).toMatch(/Sample Renamed|Former user/);
});
