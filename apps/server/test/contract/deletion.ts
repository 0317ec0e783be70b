import { expect, it } from 'vitest';
import { monthOf } from '@fleet-tyres/shared';
import { newId, tread } from '@fleet-tyres/shared/test-samples';
import { follow } from './feeds';
import { at, newFleet, statusOf, type Target } from './fleet';

const request = (by) => by.requestDeletion({ body: { id: newId() } });

export function deletion(target: () => Target): void {
  it('keeps one pending request for each person', async () => {
    const { manager, inspector } = await newFleet(target());
    const first = await request(inspector);
    expect(first).toMatchObject({
      userId: inspector.user.id,
      userName: inspector.user.name,
      status: 'pending',
    });
    expect(await request(inspector)).toEqual(first);
    expect((await inspector.me()).deletionRequest).toEqual(first);
    expect((await manager.me()).deletionRequest).toBeNull();
    expect((await manager.listDeletionRequests({ query: {} })).items).toEqual([first]);
  });

  it('erases the name, address, sessions and coordinates, and keeps the records and figures', async () => {
    const { manager, today, hire, raise, inspect, vehicleNow, defects } = await newFleet(target());
    const leaver = await hire('inspector', 'Sample Leaver');
    const place = { lat: 51.5, lng: -0.1 };
    await raise(place, leaver);
    const inspection = await inspect([{}, tread(1)], { ...place, accuracyM: 5 }, leaver);
    const kept = await raise({ ...place, severity: 'low' });
    const report = () => manager.monthReport({ query: { ym: monthOf(today) } });
    const figures = await report();
    const pull = follow(manager.defectFeed);
    await pull();

    const pending = await request(leaver);
    const done = await manager.completeDeletion(at(pending));
    expect(done).toEqual({ ...pending, status: 'done', userName: 'Former user' });
    expect(await manager.completeDeletion(at(pending))).toEqual(done);

    const erased = { lat: null, lng: null, events: [{ userName: 'Former user' }] };
    expect(await defects()).toMatchObject([erased, erased, kept]);
    expect((await pull()).items).toMatchObject([erased, erased]);
    expect(await manager.getInspection(at(inspection))).toEqual({
      ...inspection,
      inspectorName: 'Former user',
      lat: null,
      lng: null,
      accuracyM: null,
    });
    expect((await vehicleNow()).lastInspection.inspectorName).toBe('Former user');
    expect(JSON.stringify(await manager.listUsers({ query: {} }))).not.toContain(leaver.user.id);
    expect(await report()).toEqual(figures);
    expect(await statusOf(leaver.me())).toBe(401);
    expect(await statusOf(leaver.refresh({ body: { refreshToken: leaver.refreshToken } }))).toBe(401);
  });

  it.each(['removed', 'removed and added again'])(
    'erases someone who was %s, with no request',
    async (history) => {
      const { manager, inspector, fitter, raise } = await newFleet(target());
      const defect = await raise({ lat: 51.5, lng: -0.1 });
      const removed = (by) => by.listUsers({ query: { view: 'removed' } });
      await manager.removeUser(at(inspector.user));
      expect(await statusOf(removed(fitter))).toBe(403);
      const [leaver] = (await removed(manager)).items;
      await manager.eraseUser(
        at(history === 'removed' ? leaver : await manager.addUser({ body: { ...leaver, id: newId() } })),
      );
      expect(await manager.getDefect(at(defect))).toMatchObject({
        lat: null,
        lng: null,
        events: [{ userName: 'Former user' }],
      });
      expect((await removed(manager)).items).toEqual([]);
    },
  );

  it('will not erase the last manager, and says why', async () => {
    const { manager } = await newFleet(target());
    await expect(manager.completeDeletion(at(await request(manager)))).rejects.toThrow(
      /must wait until someone else is made one/,
    );
    expect((await manager.me()).deletionRequest.status).toBe('pending');
  });
}
