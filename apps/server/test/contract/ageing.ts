import { afterEach, describe, expect, it } from 'vitest';
import { monthOf } from '@fleet-tyres/shared';
import { follow } from './feeds';
import { at, ids, newFleet, signIn, statusOf, type Target } from './fleet';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

interface AgeingTarget extends Target {
  /** Puts the backend's clock that far ahead of the real one. */
  setClockAhead(ms: number): void;
}

/** What a backend must do as time passes, for one whose clock a test can move. */
export function describeAgeing(target: () => AgeingTarget): void {
  describe('as time passes', { timeout: 30_000 }, () => {
    afterEach(() => target().setClockAhead(0));

    it('lets a code last 10 minutes, an access token an hour and a refresh token 60 days', async () => {
      const { setClockAhead, codeFor } = target();
      const { inspector, fitter } = await newFleet(target());
      const entryOf = async ({ user: { email } }) => ({ body: { email, code: await codeFor(email) } });
      const [inTime, tooLate] = [await entryOf(inspector), await entryOf(fitter)];

      setClockAhead(9 * MINUTE);
      await inspector.verifyCode(inTime);
      setClockAhead(11 * MINUTE);
      expect(await statusOf(fitter.verifyCode(tooLate))).toBe(400);

      setClockAhead(59 * MINUTE);
      await inspector.me();
      setClockAhead(61 * MINUTE);
      expect(await statusOf(inspector.me())).toBe(401);

      setClockAhead(59 * DAY);
      await inspector.refresh({ body: { refreshToken: inspector.refreshToken } });
      setClockAhead(61 * DAY);
      expect(await statusOf(fitter.refresh({ body: { refreshToken: fitter.refreshToken } }))).toBe(401);
    });

    it('does not call a restored vehicle overlooked for a month that it spent archived', async () => {
      const { manager, vehicle, raise, today, lastMonth, day } = await newFleet(target());
      await raise();
      await manager.removeVehicle(at(vehicle));
      target().setClockAhead(70 * DAY);
      const later = await signIn(target(), manager.user.email);
      await later.restoreVehicle(at(vehicle));
      const reports = [lastMonth, monthOf(today), monthOf(day(70))].map((ym) =>
        later.monthReport({ query: { ym } }),
      );
      expect((await Promise.all(reports)).map(({ overlooked }) => overlooked.length)).toEqual([1, 0, 1]);
    });

    it('leaves records closed over 30 days ago out of a first pull, but not out of a later one', async () => {
      const { setClockAhead } = target();
      const { manager, raise, repair, schedule, today, day, daysAgo } = await newFleet(target());
      const open = [await raise(), await schedule(today), await raise()];
      const { cursor } = await manager.defectFeed({ query: {} });
      const resolved = await repair(await raise({ raisedAt: daysAgo(90) }), { at: daysAgo(80) });
      const cancelled = await manager.cancelSchedule(at(await schedule(day(1))));
      const firstPull = async (api) =>
        ids([
          ...(await follow(api.defectFeed, 1)()).items,
          ...(await follow(api.scheduleFeed, 1)()).items,
        ]).sort();

      setClockAhead(29 * DAY);
      expect(await firstPull(await signIn(target(), manager.user.email))).toEqual(
        ids([...open, resolved, cancelled]).sort(),
      );

      setClockAhead(31 * DAY);
      const later = await signIn(target(), manager.user.email);
      expect(await firstPull(later)).toEqual(ids(open).sort());
      expect((await later.defectFeed({ query: { since: cursor } })).items).toEqual([resolved]);
      expect((await later.searchDefects({ query: { status: 'resolved' } })).items).toEqual([resolved]);
    });
  });
}
