import { expect } from 'vitest';
import { expectCount, expectText } from '../support/checks';
import { test } from '../support/fixtures';
import { button, choose, dialog, openTab, rows } from './controls';

test('the list keeps up to date, and never shows a tyre with a critical defect as OK', async ({
  fleet,
  openPortal,
}) => {
  const page = await openPortal(fleet.manager, '/vehicles');
  await expectText(page.getByRole('main'), 'Add your first vehicle');

  const [first] = [await fleet.addVehicle('AB12CDE'), await fleet.addVehicle('XY99ZZZ')];
  await fleet.manager.inspect(first);
  await fleet.manager.raise(first, { positionCode: 'A1-LO', fault: 'bulge', severity: 'critical' });
  await expectText(
    rows(page),
    /AB12CDE Do not drive .* 1 Critical defect 5 OK .*XY99ZZZ .* 6 Not measured Main depot Never/,
  );
  await choose(page, 'State', 'Do not drive');
  await expectCount(rows(page), 1);
  await rows(page).click();
  await expectText(page.locator('.wheel').first(), /✕ ?A1-LO/);
});

test('search covers a fleet of several pages', async ({ fleet, openPortal }) => {
  const north = await fleet.manager.api.addDepot({ body: { name: 'North depot' } });
  for (let number = 100; number < 150; number += 1) await fleet.addVehicle(`AA${number}`);
  await fleet.addVehicle('XY99ZZZ', { fleetNumber: 'T-42', depotId: north.id });
  const page = await openPortal(fleet.manager, '/vehicles?page=2');
  await expectText(rows(page), /^AA120/);
  await expectCount(rows(page), 20);

  const search = page.getByRole('searchbox');
  await search.pressSequentially('xy99 z');
  await expectText(rows(page), /^XY99ZZZ T-42/);
  expect(page.url()).toMatch(/\/portal\/vehicles\?q=xy99\+z$/);
  await search.fill('t42');
  await expectText(rows(page), /^XY99ZZZ/);
  await search.fill('XY98ZZZ');
  await expectText(page.getByRole('main'), /Nothing matches “XY98ZZZ”. Similar: .* XY99ZZZ/);
  await search.clear();
  await choose(page, 'Depot', 'North depot');
  await expectCount(rows(page), 1);
});

test('a vehicle shows each tyre, its defects, its next date and its past inspections', async ({
  fleet,
  openPortal,
}) => {
  const inspector = await fleet.addPerson('inspector');
  const vehicle = await fleet.addVehicle('AB12CDE');
  const findings = {
    'A1-LO': { treadMm: [1.2, 2, 2.1], tags: ['bulge'], photoIds: [await inspector.uploadPhoto()] },
    'A1-RO': { pressureKpa: 700 },
    'A2-LI': { treadMm: null, pressureKpa: null, tags: ['not accessible'] },
  };
  await inspector.inspect(vehicle, findings, { odometerKm: 123456 });
  await fleet.schedule(vehicle, '2099-05-04');

  const page = await openPortal(inspector, '/vehicles');
  await expectText(rows(page), /AB12CDE Do not drive .* 1 Fail 1 Advisory 3 OK 1 Not measured/);
  await page.getByRole('link', { name: 'AB12CDE' }).click();
  const sheet = dialog(page, 'AB12CDE');
  await expectText(
    sheet,
    /123,456 km .* by Sample Inspector Next inspection 4 May 2099 Open defects .* Critical/,
  );
  await expectText(
    rows(sheet),
    /A1-LO .* 1\.2\/2\.0\/2\.1 mm .* Fail .* 700 kPa Target 800 kPa Advisory .* A2-LI .* Not measured/,
  );

  const past = sheet.getByRole('region', { name: 'Past inspections' });
  await past.getByText('by Sample Inspector').click();
  await expectText(past, /5 of 6 measured .* no location .* below the 1\.6 mm limit/);
  await expectCount(past.locator('.photos img'), 1);
  await past.getByRole('link', { name: 'See the defect' }).click();
  await expectText(dialog(page, 'Defect'), 'Critical Open Automatic');
});

test('only a manager restores an archived vehicle', async ({ fleet, openPortal }) => {
  const vehicle = await fleet.addVehicle('AB12CDE');
  await fleet.manager.inspect(vehicle);
  await fleet.manager.api.removeVehicle({ params: { id: vehicle.id } });

  const fitters = await openPortal(await fleet.addPerson('maintenance'), `/vehicles/${vehicle.id}`);
  await expectText(fitters.getByRole('alert'), /^This vehicle is archived$/);

  const page = await openPortal(fleet.manager, '/vehicles');
  await openTab(page, 'Archived');
  await rows(page).click();
  await button(page, 'Restore').click();
  await expectText(page.getByRole('main'), 'No vehicle is archived');
  expect((await fleet.manager.api.getVehicle({ params: { id: vehicle.id } })).archived).toBe(false);
});

test('after a restore from backup, a picker drops the vehicles that the server no longer has', async ({
  fleet,
  openPortal,
}) => {
  const [kept] = [await fleet.addVehicle('AB12CDE'), await fleet.addVehicle('XY99ZZZ')];
  const page = await openPortal(fleet.manager, '/schedules');
  await page.getByRole('combobox', { name: 'Vehicle', exact: true }).click();
  const options = page.locator('.ant-select-item-option:visible');
  await expectCount(options, 2);
  await page.route('**/vehicles?since=*', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), items: [kept], reset: true } }),
  );
  await fleet.manager.raise(kept);
  await expectText(options, /^AB12CDE$/);
  await page.unrouteAll({ behavior: 'wait' });
});
