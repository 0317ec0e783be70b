import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { changeEpoch } from '../src/services/epoch';
import { DAY, addFleet, readingInput, startFleet } from './support/fleet';
import { noisyJpeg } from './support/images';

/** Follows a feed as a phone does. Each call pulls to the end, and returns what came. */
function follow(feed, limit = 500) {
  let since: string | undefined;
  return async () => {
    const pulled = { items: [], ids: [], removed: [], reset: false };
    for (let hasMore = true; hasMore;) {
      const page = await feed({ query: { since, limit } });
      pulled.items.push(...page.items);
      pulled.ids.push(...page.items.map(({ id }) => id));
      pulled.removed.push(...page.removed);
      pulled.reset ||= page.reset === true;
      ({ cursor: since, hasMore } = page);
    }
    return pulled;
  };
}

describe('a feed', () => {
  it('pages through the records of one change without a gap or a repeat', async () => {
    const { manager, inspector, vehicle } = await startFleet();
    const items = Array.from({ length: 7 }, (_, day) => ({
      ...{ id: randomUUID(), vehicleId: vehicle.id, dueDate: `2027-03-1${day}`, assigneeId: inspector.id },
    }));
    await manager.api.addSchedules({ body: { items } });
    const pull = follow(manager.api.scheduleFeed, 2);
    expect((await pull()).ids.sort()).toEqual(items.map(({ id }) => id).sort());
    expect((await pull()).ids).toEqual([]);
  });

  it('misses nothing that is written while it is being pulled', async () => {
    const { fitter, raise } = await startFleet();
    const pull = follow(fitter.api.defectFeed, 3);
    let isWriting = true;
    const writing = Promise.all(Array.from({ length: 60 }, () => raise())).finally(() => (isWriting = false));
    const seen = [];
    while (isWriting) seen.push(...(await pull()).ids);
    seen.push(...(await pull()).ids);
    expect(seen.sort()).toEqual((await writing).map(({ id }) => id).sort());
  });

  it('from the start leaves out, on every page, what was closed more than 30 days ago', async () => {
    const { manager, clock, raise, resolve, act, schedule, signInAgain } = await startFleet();
    const open = [await raise(), await raise()];
    const old = await resolve((await raise()).id);
    await manager.api.cancelSchedule({ params: await schedule('2027-03-20') });
    const waiting = await schedule('2027-03-21');
    clock.advance(DAY);
    await signInAgain();
    const recent = await resolve((await raise()).id);
    clock.advance(29 * DAY + 1);
    await signInAgain();

    const pull = follow(manager.api.defectFeed, 1);
    expect((await pull()).ids).toEqual([...open, recent].map(({ id }) => id));
    expect((await follow(manager.api.scheduleFeed, 1)()).ids).toEqual([waiting.id]);
    await act(manager, old.id, 'note', { note: 'Invoice checked' });
    expect((await pull()).ids).toEqual([old.id]);
  });

  it('takes from an inspector a colleague’s defect once it closes, and gives it back on promotion', async () => {
    const { manager, inspector, fitter, raise, resolve, act } = await startFleet();
    const [own, colleagues] = [await raise(), await raise({}, fitter)];
    const pull = follow(inspector.api.defectFeed);
    expect((await pull()).ids).toEqual([own.id, colleagues.id]);
    await resolve(own.id);
    await resolve(colleagues.id);
    expect(await pull()).toMatchObject({ ids: [own.id], removed: [colleagues.id] });
    expect(await follow(inspector.api.defectFeed)()).toMatchObject({ ids: [own.id], removed: [] });
    await act(inspector, colleagues.id, 'note', { note: 'Written offline, before it closed' });

    await manager.api.updateUser({
      params: inspector,
      body: { name: 'Sample Inspector', role: 'maintenance' },
    });
    const promoted = await pull();
    expect(promoted.reset).toBe(false);
    expect(promoted.ids).toContain(colleagues.id);
  });

  it('carries a record again when a registration, a name or a photo that it shows changes', async () => {
    const { manager, inspector, vehicle, raise, inspect, schedule, clock } = await startFleet();
    const photoId = randomUUID();
    await raise({ photoIds: [photoId] });
    await inspect();
    await schedule('2027-06-01');
    const { defectFeed, scheduleFeed, vehicleFeed } = manager.api;
    const [defects, schedules, vehicles] = [follow(defectFeed), follow(scheduleFeed), follow(vehicleFeed)];
    expect((await defects()).items).toMatchObject([{ pendingPhotoIds: [photoId] }]);
    await schedules();

    await inspector.upload(photoId, await noisyJpeg(64, 48));
    expect((await defects()).items).toMatchObject([{ pendingPhotoIds: [] }]);

    clock.advance(1000);
    const edit = {
      ...vehicle,
      registration: 'XY99 ZZZ',
      updatedAt: clock.time(),
      baseUpdatedAt: vehicle.updatedAt,
    };
    await manager.api.updateVehicle({ params: vehicle, body: edit });
    expect((await defects()).items).toMatchObject([{ registration: 'XY99 ZZZ' }]);
    expect((await schedules()).items).toMatchObject([{ registration: 'XY99 ZZZ' }]);
    await vehicles();

    await manager.api.updateUser({ params: inspector, body: { name: 'Renamed Sample', role: 'inspector' } });
    expect((await defects()).items).toMatchObject([{ events: [{ userName: 'Renamed Sample' }] }]);
    expect((await vehicles()).items).toMatchObject([{ lastInspection: { inspectorName: 'Renamed Sample' } }]);
  });

  it('carries a vehicle again when a tyre is repaired or the repair is undone', async () => {
    const { manager, fitter, vehicle, inspect, resolve, act, clock } = await startFleet();
    const { readings } = await inspect({ readings: [readingInput('A1-LO', { tags: ['cut'] })] });
    const pull = follow(manager.api.vehicleFeed);
    await pull();
    clock.advance(1000);
    await resolve(readings[0].defectId);
    const { updatedAt } = vehicle;
    expect((await pull()).items).toMatchObject([{ updatedAt, tyres: [{ repairedAt: clock.time() }] }]);
    await act(fitter, readings[0].defectId, 'reopen');
    expect((await pull()).items).toMatchObject([{ updatedAt, tyres: [{ repairedAt: null }] }]);
  });

  it('starts again after a restore, and never shows another organisation', async () => {
    const { server, manager, vehicle } = await startFleet();
    await addFleet(server);
    const pull = follow(manager.api.vehicleFeed);
    expect(await pull()).toMatchObject({ ids: [vehicle.id], reset: false });
    await changeEpoch(server.backend);
    expect(await pull()).toMatchObject({ ids: [vehicle.id], reset: true });
    expect(await pull()).toMatchObject({ ids: [], reset: false });
  });

  it('starts again when the database has gone back in time under the same epoch', async () => {
    const { server, manager, vehicle, raise } = await startFleet();
    await raise();
    const pull = follow(manager.api.vehicleFeed);
    await pull();
    await server.backend.db.write((db) =>
      db
        .updateTable('organisations')
        .set((eb) => ({ seq: eb('seq', '-', 1) }))
        .execute(),
    );
    expect(await pull()).toMatchObject({ ids: [vehicle.id], reset: true });
  });
});
