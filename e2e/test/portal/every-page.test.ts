import { randomUUID } from 'node:crypto';
import { addDays } from '@fleet-tyres/shared';
import { expect } from 'vitest';
import { DESKTOP, PHONE } from '../support/browser';
import { expectAccessible, expectCount, expectText } from '../support/checks';
import { test } from '../support/fixtures';
import { button, rows } from './controls';

const LONG_NAME = 'Sample Inspector With A Very Long Double-Barrelled Name That Goes On And On';

async function fill(fleet) {
  const { manager } = fleet;
  const inspector = await fleet.addPerson('inspector', { name: LONG_NAME });
  const vehicle = await fleet.addVehicle('AB12CDE', { layoutCode: '2-4-4' });
  await fleet.schedule(await fleet.addVehicle('XY99ZZZ'), addDays(fleet.today, -1), inspector);
  await inspector.inspect(vehicle, { 'A1-LO': { treadMm: [1.2, 2, 2] }, 'A1-RO': { pressureKpa: 700 } });
  const photoIds = [await inspector.uploadPhoto()];
  const defect = await inspector.raise(vehicle, {
    severity: 'critical',
    description: 'W'.repeat(500),
    photoIds,
  });
  await inspector.api.requestDeletion({ body: { id: randomUUID() } });
  await manager.api.addEmailSchedule({
    body: { id: randomUUID(), name: 'Month end', frequency: 'monthly', recipients: [manager.email] },
  });
  return {
    '/': 'Do not drive',
    '/defects': 'Do not drive',
    [`/defects/${defect.id}`]: 'History',
    '/vehicles': '1 Fail',
    [`/vehicles/${vehicle.id}`]: 'Axle 3, right outer',
    '/schedules': LONG_NAME,
    '/reports': 'XY99ZZZ',
    '/email-schedules': 'Month end',
    '/organisation/people': LONG_NAME,
    '/organisation/depots': 'Main depot',
    '/organisation/settings': 'Minimum tread',
    '/organisation/deletions': 'Pending',
    '/nowhere': 'There is no such page',
  };
}

test.for([
  ['a desktop', DESKTOP],
  ['a small phone', { ...PHONE, viewport: { width: 320, height: 640 } }],
])(
  'every page is accessible and fits %s',
  { timeout: 300_000 },
  async ([, device], { fleet, openPortal }) => {
    const pages = await fill(fleet);
    const page = await openPortal(fleet.manager, '/', device);
    await expectCount(page.getByRole('banner'), 1);
    for (const [path, text] of Object.entries(pages)) {
      await page.goto(`/portal${path}`);
      await expectText(page.locator('body'), text);
      await expectAccessible(page);
    }
  },
);

test('on a phone the pages are in a menu', async ({ fleet, openPortal }) => {
  const page = await openPortal(fleet.manager, '/', PHONE);
  await button(page, 'Pages').click();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Reports' }).click();
  await expectText(page.getByRole('main'), 'contract adherence');
  await expectCount(page.getByRole('dialog'), 0);
});

test('a list says when it is loading, has failed or is out of date, and recovers by itself', async ({
  fleet,
  openPortal,
}) => {
  await fleet.manager.raise(await fleet.addVehicle('AB12CDE'));
  const page = await openPortal(fleet.manager, '/vehicles');
  await expectCount(rows(page), 1);
  const held = [];
  await page.route('**/defects/search?*', (route) => held.push(route), { times: 1 });
  await page.getByRole('link', { name: 'Defects' }).click();
  await expectCount(page.getByRole('status', { name: 'Loading' }), 1);
  await expect.poll(() => held).toHaveLength(1);
  await held[0].abort();
  await expectText(page.getByRole('alert'), "Can't reach the server Try again");
  await expectText(rows(page), 'AB12CDE');

  await page.context().setOffline(true);
  await expectText(page.getByRole('main'), /This may be out of date.* AB12CDE/);
  await page.context().setOffline(false);
  await expectCount(page.getByRole('alert'), 0);
});

test('a page whose script cannot be fetched offers a reload', async ({ fleet, openPortal }) => {
  const page = await openPortal(fleet.manager);
  await expectText(page.getByRole('main'), 'No defects here');
  await page.route('**/assets/MonthEnd*', (route) => route.abort(), { times: 1 });
  await page.getByRole('link', { name: 'Reports' }).click();
  await button(page, 'Reload').click();
  await expectText(page.getByRole('main'), 'contract adherence');
});
