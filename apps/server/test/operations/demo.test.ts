import { readdirSync } from 'node:fs';
import { DEFECT_ACTIONS, DEFECT_STATUSES, ROLES, SEVERITIES, addMonths, monthOf } from '@fleet-tyres/shared';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { defectInput } from '@fleet-tyres/shared/test-samples';
import { PATIENTLY, SLOW, fleetTyres, newFolder, startProcess } from './support/command';

const DATA_DIR = newFolder();
// Settings left over from a real server, each of which would stop the demo if it were read.
const settings = { DATA_DIR, DATABASE_URL: 'wrong', SMTP_URL: 'wrong', HOST: 'wrong!', TLS_CERT: 'wrong' };
const all = { query: {} };

let demo;
let manager;

/** As a newcomer does: asks for a code, and reads it from the terminal. */
async function signIn(email: string) {
  const stranger = demo.connect(() => null);
  const before = demo.output.stdout.length;
  await stranger.requestCode({ body: { email } });
  const code = await vi.waitFor(() => /\d{6}/.exec(demo.output.stdout.slice(before))[0], PATIENTLY);
  const { accessToken, user } = await stranger.verifyCode({ body: { email, code } });
  return { ...demo.connect(() => accessToken), accessToken, user };
}

beforeAll(async () => {
  demo = await startProcess('demo', settings);
  manager = await signIn('manager@example.com');
}, SLOW.timeout);

describe('the demo', SLOW, () => {
  it.each(ROLES)('prints an account for the role of %s, and its code', async (role) => {
    expect(demo.output.stdout).toContain(`${role}@example.com`);
    expect((await signIn(`${role}@example.com`)).user).toMatchObject({
      role,
      name: expect.stringMatching(/^Sample /),
    });
  });

  it('has twenty inspected vehicles in two depots, all marked as samples', async () => {
    const { items } = await manager.vehicleFeed(all);
    expect(items.filter((each) => each.registration.endsWith(' SMP') && each.lastInspection)).toHaveLength(
      20,
    );
    expect(new Set(items.map(({ depotId }) => depotId)).size).toBe(2);
    expect(new Set(items.map((each) => each.lastInspection.worstStatus)).size).toBe(3);
  });

  it('has defects of every state and severity, with their photos', async () => {
    const { items } = await manager.searchDefects(all);
    expect(new Set(items.map(({ status }) => status))).toEqual(new Set(DEFECT_STATUSES));
    expect(new Set(items.map(({ severity }) => severity))).toEqual(new Set(SEVERITIES));
    for (const field of ['assigneeId', 'waitingFor', 'duplicateOf'])
      expect(items.some((defect) => defect[field])).toBe(true);
    expect(new Set(items.flatMap(({ repair }) => repair?.outcome ?? [])).size).toBe(3);
    expect(items.flatMap(({ events }) => events.map(({ action }) => action))).toEqual(
      expect.arrayContaining([...DEFECT_ACTIONS, 'merged']),
    );
    expect(items.filter(({ automatic }) => automatic)).toHaveLength(2);
    expect(items.flatMap(({ events }) => events).filter((each) => !each.applied || each.originalAt)).toEqual(
      [],
    );
    expect(items.flatMap(({ pendingPhotoIds }) => pendingPhotoIds)).toEqual([]);
    const [id] = items.flatMap(({ photoIds }) => photoIds);
    expect((await manager.downloadPhoto({ id, size: 'full' })).length).toBeGreaterThan(5000);
  });

  it('has work that is due and overdue, and a report for last month', async () => {
    const { today, overdue } = await manager.overview();
    const open = (await manager.searchSchedules({ query: { view: 'open' } })).items;
    expect([open.length, open.filter(({ dueDate }) => dueDate === today).length, overdue]).toEqual([
      20, 3, 2,
    ]);

    const report = await manager.monthReport({ query: { ym: addMonths(monthOf(today), -1) } });
    expect(report.completed).toBeGreaterThan(15);
    expect(report.esg.underInflatedPct).toBeGreaterThan(0);
    expect(report.previousEsg.underInflatedPct).toBeGreaterThan(0);
    expect((await manager.listEmailSchedules(all)).items).toHaveLength(1);
  });

  it('keeps what was added to it, in a folder that a real server does not read', async () => {
    const [vehicle] = (await manager.vehicleFeed(all)).items;
    const { id } = await manager.addDefect({ body: defectInput(vehicle.id) });
    expect((await demo.stop('SIGINT')).status).toBe(0);

    const again = (await startProcess('demo', settings)).connect(() => manager.accessToken);
    expect((await again.getDefect({ params: { id } })).vehicleId).toBe(vehicle.id);
    expect(readdirSync(DATA_DIR)).toEqual(['demo']);
    await startProcess('serve', { DATA_DIR });
    expect((await fleetTyres(['code', 'manager@example.com'], { DATA_DIR })).stderr).toMatch(/^Nobody has/);
  });
});
