import { expect, it } from 'vitest';
import { allPages } from '@fleet-tyres/shared';
import { jpeg, newId } from '@fleet-tyres/shared/test-samples';
import { at, editOf, ids, newFleet, refusalOf, statusOf, type Target } from './fleet';

/** Each call of the result gives what has changed since the one before, following every page. */
export function follow(feed, limit = 500) {
  let since: string | undefined;
  return async () => {
    const changes = { items: [], removed: [] };
    for (let hasMore = true; hasMore;) {
      const page = await feed({ query: { since, limit } });
      expect(page.items.length + page.removed.length).toBeLessThanOrEqual(limit);
      expect(page.reset).toBeFalsy();
      changes.items.push(...page.items);
      changes.removed.push(...page.removed);
      ({ hasMore, cursor: since } = page);
    }
    return changes;
  };
}

export function feeds(target: () => Target): void {
  it('gives everything, then nothing, then only what changed, whatever its time stamp', async () => {
    const { fitter, raise, act, daysAgo } = await newFleet(target());
    const pull = follow(fitter.defectFeed);
    const [first, second] = [await raise(), await raise()];
    expect(await pull()).toEqual({ items: [first, second], removed: [] });
    expect(await pull()).toEqual({ items: [], removed: [] });
    const late = await raise({ raisedAt: daysAgo(20) });
    const changed = await act(fitter, await act(fitter, first, 'note'), 'acknowledge');
    expect((await pull()).items).toEqual([late, changed]);
  });

  it('pages through records that one call made, skipping and repeating none', async () => {
    const { manager, vehicle, day } = await newFleet(target());
    const items = Array.from({ length: 7 }, (_, index) => ({
      id: newId(),
      vehicleId: vehicle.id,
      dueDate: day(index),
      assigneeId: manager.user.id,
    }));
    await manager.addSchedules({ body: { items } });
    expect(ids((await follow(manager.scheduleFeed, 2)()).items).sort()).toEqual(ids(items).sort());
    const listed = await allPages((after) => manager.searchSchedules({ query: { after, limit: 2 } }));
    expect(ids(listed).sort()).toEqual(ids(items).sort());
  });

  it('misses nothing that is written while it is being read', async () => {
    const { fitter, raise } = await newFleet(target());
    const pull = follow(fitter.defectFeed, 3);
    const writing = Promise.all(Array.from({ length: 20 }, () => raise()));
    const seen = [...(await pull()).items, ...(await pull()).items];
    const raised = await writing;
    seen.push(...(await pull()).items);
    expect(ids(seen).sort()).toEqual(ids(raised).sort());
  });

  it('sends a deleted vehicle as removed, and an archived one as an item', async () => {
    const { manager, inspector, vehicle, addVehicle, inspect } = await newFleet(target());
    const unused = await addVehicle();
    await inspect();
    const pull = follow(inspector.vehicleFeed);
    await pull();
    for (const each of [vehicle, unused]) await manager.removeVehicle(at(each));
    expect(await pull()).toMatchObject({ items: [{ id: vehicle.id, archived: true }], removed: [unused.id] });
  });

  it('takes another’s defect from an inspector when it closes, and returns it when it reopens', async () => {
    const { manager, inspector, fitter, raise, repair, act } = await newFleet(target());
    const pull = follow(inspector.defectFeed);
    const defect = await raise({}, manager);
    await pull();
    const resolved = await repair(defect);
    expect(await pull()).toEqual({ items: [], removed: [defect.id] });
    const reopened = await act(fitter, resolved, 'reopen');
    expect(await pull()).toEqual({ items: [reopened], removed: [] });
  });

  it('sends what was hidden once an inspector is given another role', async () => {
    const { manager, inspector, raise, repair } = await newFleet(target());
    const hidden = await repair(await raise({}, manager));
    const pull = follow(inspector.defectFeed);
    expect((await pull()).items).toEqual([]);
    await manager.updateUser({ ...at(inspector.user), body: { ...inspector.user, role: 'maintenance' } });
    expect((await pull()).items).toEqual([hidden]);
  });

  it('sends a defect again when its photo arrives', async () => {
    const { inspector, fitter, raise } = await newFleet(target());
    const photoIds = [newId(), newId()];
    await raise({ photoIds });
    const pull = follow(fitter.defectFeed);
    expect((await pull()).items).toMatchObject([{ pendingPhotoIds: photoIds }]);
    await inspector.uploadPhoto({ id: photoIds[0], file: jpeg() });
    expect((await pull()).items).toMatchObject([{ photoIds, pendingPhotoIds: [photoIds[1]] }]);
  });

  it('sends records again when a registration or a name in them changes', async () => {
    const { manager, inspector, raise, inspect, schedule, day, vehicle } = await newFleet(target());
    await Promise.all([raise(), inspect(), schedule(day(30))]);
    const pulls = [manager.defectFeed, manager.scheduleFeed, manager.vehicleFeed].map((feed) => follow(feed));
    const pullAll = () => Promise.all(pulls.map(async (pull) => (await pull()).items));
    await pullAll();

    await manager.updateVehicle(editOf(vehicle, { registration: 'NEW 1' }));
    expect(await pullAll()).toMatchObject(Array(3).fill([{ registration: 'NEW 1' }]));

    const name = 'Sample Renamed';
    await manager.updateUser({ ...at(inspector.user), body: { ...inspector.user, name } });
    expect(await pullAll()).toMatchObject([
      [{ events: [{ userName: name }] }],
      [],
      [{ lastInspection: { inspectorName: name } }],
    ]);
  });

  it('refuses a made-up cursor, and a page past the limit by naming it', async () => {
    const { manager } = await newFleet(target());
    expect(await statusOf(manager.vehicleFeed({ query: { since: 'yesterday' } }))).toBe(422);
    expect(await statusOf(manager.searchDefects({ query: { after: 'yesterday' } }))).toBe(422);
    const tooMany = await refusalOf(manager.defectFeed({ query: { limit: 501 } }));
    expect(tooMany).toMatchObject({ status: 422, fields: { limit: expect.stringContaining('500') } });
  });
}
