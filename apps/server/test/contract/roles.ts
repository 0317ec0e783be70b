import { expect, it } from 'vitest';
import { CALLS } from '@fleet-tyres/shared';
import { everyCall, outcomesOf, recordsOf } from './every-call';
import { at, ids, newFleet, statusOf, type Target } from './fleet';

// Written out, not read from the table of calls, so that a slip there is caught.
const FOR_EVERYONE =
  `me listUsers listDepots vehicleFeed getVehicle scheduleFeed searchSchedules getInspection
  listInspections defectFeed searchDefects getDefect downloadDefectsCsv overview addDefect addDefectEvent
  uploadPhoto downloadPhoto withdrawPhoto requestDeletion waitForChange searchVehicles`.split(/\s+/);

const MAY_CALL = {
  fitter: (name: string) => FOR_EVERYONE.includes(name),
  inspector: (name: string) => FOR_EVERYONE.includes(name) || name === 'addInspection',
  manager: () => true,
};

export function roles(target: () => Target): void {
  it.each(Object.keys(MAY_CALL))('lets the %s make the calls of that role, and no others', async (who) => {
    const fleet = await newFleet(target());
    const calls = Object.entries(everyCall(await recordsOf(fleet)));
    expect(await outcomesOf(fleet[who], calls)).toEqual(
      calls.map(([name]) => [name, MAY_CALL[who](name) ? 'ok' : 403]),
    );
  });

  it.each([null, 'made-up'])(
    'refuses every call but those of signing in, with the token %s',
    async (token) => {
      const inputs = everyCall(await recordsOf(await newFleet(target())));
      const api = target().connect(() => token);
      const guarded = Object.keys(api).filter((name) => !CALLS[name]?.route.includes('/auth/'));
      expect(Object.keys(inputs).sort()).toEqual(guarded.sort());
      const calls = Object.entries(inputs);
      expect(await outcomesOf(api, calls)).toEqual(calls.map(([name]) => [name, 401]));
    },
  );

  it('keeps each action on a defect to its role, and records no blocked attempt', async () => {
    const { manager, inspector, fitter, raise, act } = await newFleet(target());
    const defect = await raise();
    for (const action of ['acknowledge', 'resolve', 'reopen'])
      for (const by of [inspector, manager]) expect(await statusOf(act(by, defect, action))).toBe(403);
    for (const by of [inspector, fitter]) expect(await statusOf(act(by, defect, 'reject'))).toBe(403);
    expect(await manager.getDefect(at(defect))).toEqual(defect);
  });

  it('takes the author and organisation from the token', async () => {
    const { manager, inspector, raise, inspect, depot } = await newFleet(target());
    const forged = {
      raisedBy: manager.user.id,
      inspectorId: manager.user.id,
      orgId: depot.id,
      status: 'resolved',
    };
    expect(await raise(forged)).toMatchObject({
      raisedBy: inspector.user.id,
      orgId: depot.orgId,
      status: 'open',
    });
    expect((await inspect([{}], forged)).inspectorId).toBe(inspector.user.id);
  });

  it('shows an inspector their own defects and unresolved ones, and no others', async () => {
    const { manager, inspector, fitter, raise, repair } = await newFleet(target());
    const own = await repair(await raise());
    const unresolved = await raise({}, manager);
    const hidden = await repair(await raise({}, manager));
    for (const list of ['searchDefects', 'defectFeed']) {
      const seenBy = async (api) => ids((await api[list]({ query: {} })).items).sort();
      expect(await seenBy(inspector)).toEqual(ids([own, unresolved]).sort());
      expect(await seenBy(fitter)).toEqual(ids([own, unresolved, hidden]).sort());
    }
    expect(await statusOf(inspector.getDefect(at(hidden)))).toBe(404);
    expect(await (await inspector.downloadDefectsCsv({ query: {} })).text()).not.toContain(hidden.reference);
  });

  it('applies a change of role to a token that is already out', async () => {
    const { manager, inspector, inspect } = await newFleet(target());
    await manager.updateUser({ ...at(inspector.user), body: { ...inspector.user, role: 'maintenance' } });
    expect(await statusOf(inspect())).toBe(403);
  });
}
