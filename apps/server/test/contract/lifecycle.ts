import { expect, it } from 'vitest';
import { hoursAgo, newId, tread } from '@fleet-tyres/shared/test-samples';
import { at, newFleet, refusalOf, type Target } from './fleet';

const history = ({ events }): string[] =>
  events.map(({ action, applied }) => (applied ? action : `late ${action}`));

export function lifecycle(target: () => Target): void {
  it('goes from raised to acknowledged to resolved in three events, and blocks a short repair note', async () => {
    const { inspector, fitter, raise, act } = await newFleet(target());
    const defect = await act(fitter, await raise(), 'acknowledge');
    for (const note of [undefined, '', '     ', 'Done'])
      expect(await refusalOf(act(fitter, defect, 'resolve', { note }))).toMatchObject({
        status: 422,
        fields: { note: 'Describe the repair in at least 5 characters' },
      });
    const resolved = await act(fitter, defect, 'resolve', { note: ' Tyre replaced ' });
    expect(resolved).toMatchObject({
      status: 'resolved',
      repairNote: 'Tyre replaced',
      resolvedBy: fitter.user.id,
    });
    expect(history(resolved)).toEqual(['raise', 'acknowledge', 'resolve']);
    expect(await inspector.getDefect(at(defect))).toEqual(resolved);
  });

  it('keeps a resolve of an open defect without applying it', async () => {
    const { fitter, raise, act } = await newFleet(target());
    const defect = await act(fitter, await raise(), 'resolve');
    expect([defect.status, history(defect)]).toEqual(['open', ['raise', 'late resolve']]);
  });

  it('clears the repair on a reopen, and keeps its note and photo in the history', async () => {
    const { fitter, raise, repair, act } = await newFleet(target());
    const photoIds = [newId()];
    const resolved = await repair(await raise({ photoIds: [1, 2, 3, 4].map(newId) }), { photoIds });
    const reopened = await act(fitter, resolved, 'reopen');
    expect(reopened).toMatchObject({
      status: 'open',
      revision: 1,
      resolvedBy: null,
      resolvedAt: null,
      repairNote: null,
    });
    expect(reopened.events[2]).toMatchObject({ note: 'Tyre replaced', photoIds });
    expect([reopened.photoIds.length, reopened.pendingPhotoIds.length]).toEqual([4, 5]);
  });

  it('rejects only with a reason, and for good', async () => {
    const { manager, fitter, raise, act } = await newFleet(target());
    const defect = await raise();
    expect((await refusalOf(act(manager, defect, 'reject', { note: ' ' }))).status).toBe(422);
    const after = await act(fitter, await act(manager, defect, 'reject'), 'reopen');
    expect([after.status, history(after)]).toEqual(['rejected', ['raise', 'reject', 'late reopen']]);
  });

  it('never lets a stale resolve or reject close a defect that was reopened', async () => {
    const { manager, fitter, raise, repair, act } = await newFleet(target());
    const stale = await raise();
    await act(fitter, await act(fitter, await repair(stale), 'reopen'), 'acknowledge');
    await act(fitter, stale, 'resolve');
    const after = await act(manager, stale, 'reject');
    expect([after.status, history(after).slice(-2)]).toEqual([
      'acknowledged',
      ['late resolve', 'late reject'],
    ]);
  });

  it('never lets a stale resolve close a defect that has got worse', async () => {
    const { fitter, raise, inspect, act } = await newFleet(target());
    const stale = await act(fitter, await raise({ severity: 'medium' }), 'acknowledge');
    await inspect([tread(1.2)]);
    const after = await act(fitter, stale, 'resolve');
    expect(after).toMatchObject({ status: 'acknowledged', severity: 'high', revision: 1 });
    expect((await act(fitter, after, 'resolve')).status).toBe('resolved');
  });

  it.each(['ABM', 'AMB', 'BAM', 'BMA', 'MAB', 'MBA'])(
    'lets the first closing event win and keeps all notes and photos, in the arrival order %s',
    async (order) => {
      const { manager, fitter, hire, raise, act } = await newFleet(target());
      const people = { A: fitter, B: await hire('maintenance'), M: manager };
      const seen = await act(fitter, await raise(), 'acknowledge');
      // Each later arrival claims an earlier time, which must not move it up.
      const sent = [...order].map((who, place) => ({
        note: `From ${who}`,
        photoIds: [newId()],
        at: hoursAgo(place),
      }));
      let defect;
      for (const [place, who] of [...order].entries())
        defect = await act(people[who], seen, who === 'M' ? 'reject' : 'resolve', sent[place]);
      expect(defect.events.slice(2)).toMatchObject(
        sent.map((event, place) => ({ ...event, applied: place === 0 })),
      );
      expect([defect.status, defect.repairNote]).toEqual(
        order.startsWith('M') ? ['rejected', null] : ['resolved', sent[0].note],
      );
    },
  );

  it('applies exactly one of several resolves sent at once', async () => {
    const { fitter, raise, act } = await newFleet(target());
    const seen = await act(fitter, await raise(), 'acknowledge');
    await Promise.all([1, 2, 3].map(() => act(fitter, seen, 'resolve')));
    expect(history(await fitter.getDefect(at(seen))).slice(2)).toEqual([
      'resolve',
      'late resolve',
      'late resolve',
    ]);
  });

  it('takes a note from anyone, even on a defect that has closed meanwhile', async () => {
    const { manager, inspector, raise, repair, act } = await newFleet(target());
    const seen = await raise({}, manager);
    await repair(seen);
    await act(inspector, seen, 'note', { revision: 7 });
    const noted = await manager.getDefect(at(seen));
    expect([noted.status, history(noted).at(-1)]).toEqual(['resolved', 'note']);
  });
}
