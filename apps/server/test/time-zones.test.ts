import { describe, expect, it } from 'vitest';
import { readingInput, startFleet } from './support/fleet';

describe('days are the organisation’s', () => {
  it.each([
    ['Europe/London', '2027-06-30T22:59:00Z', '2027-06'],
    ['Europe/London', '2027-06-30T23:30:00Z', '2027-07'],
    ['Pacific/Auckland', '2027-06-30T12:00:00Z', '2027-07'],
    ['America/Los_Angeles', '2027-07-01T06:59:00Z', '2027-06'],
  ])('in %s, work at %s counts for %s', async (timeZone, start, month) => {
    const { manager, inspect, resolve } = await startFleet({ timeZone, start });
    const { readings } = await inspect({ readings: [readingInput('A1-LO', { pressureKpa: 400 })] });
    await resolve(readings[0].defectId);
    for (const ym of ['2027-06', '2027-07']) {
      const count = ym === month ? 1 : 0;
      expect(await manager.api.monthReport({ query: { ym } })).toMatchObject({
        defectsRaised: count,
        defectsResolved: count,
        esg: { underInflatedReadings: count },
        previousEsg: { underInflatedReadings: ym > month ? 1 : 0 },
      });
    }
  });

  it('for what is overdue, and for the seven days in which an inspection counts', async () => {
    const { manager, schedule, inspect } = await startFleet({
      timeZone: 'Pacific/Auckland',
      start: '2027-03-17T11:30:00Z',
    });
    for (const dueDate of ['2027-03-10', '2027-03-17', '2027-03-21', '2027-03-25', '2027-03-26'])
      await schedule(dueDate);
    expect(await manager.api.overview()).toMatchObject({ today: '2027-03-18', overdue: 2, dueThisWeek: 1 });
    expect((await manager.api.me()).organisation.utcOffsetMinutes).toBe(13 * 60);

    await inspect();
    const { items } = await manager.api.searchSchedules({ query: {} });
    const outcomes = items.map(({ status, cancelReason }) => cancelReason ?? status);
    expect(outcomes).toEqual(['missed', 'done', 'done', 'done', 'open']);
  });
});
