import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addDays } from '@fleet-tyres/shared';
import { expect } from 'vitest';
import { expectCount, expectText, pdfOf, printedHtml, textOfPdf } from '../support/checks';
import { test } from '../support/fixtures';
import { button, choose, dialog, openTab, rows } from './controls';

test('a new defect and its photos appear without a reload', async ({ fleet, openPortal }) => {
  const inspector = await fleet.addPerson('inspector');
  const vehicle = await fleet.addVehicle('AB12CDE');
  const page = await openPortal(fleet.manager, '/defects');
  await expectText(page.getByRole('main'), 'No defects here');

  const photoIds = [randomUUID(), randomUUID()];
  const defect = await inspector.raise(vehicle, { severity: 'critical', positionCode: 'A2-LI', photoIds });
  await expectText(
    rows(page),
    /AB12CDE Do not drive .* 2 photos still to arrive Damage Critical Open Unassigned/,
  );
  await page.getByRole('link', { name: defect.reference }).click();
  const sheet = dialog(page, defect.reference);
  await expectText(sheet, 'Axle 2, left inner');

  for (const id of photoIds) await inspector.uploadPhoto(id);
  await expectCount(sheet.locator('.photos img'), 2);
  await sheet.getByRole('button', { name: 'Photo 1' }).click();
  await expect
    .poll(() => page.locator('.ant-image-preview-img').evaluate((photo) => photo.naturalWidth))
    .toBe(800);
});

test('the queue runs from critical to low, and marks repeats and duplicates', async ({
  fleet,
  openPortal,
}) => {
  const { manager } = fleet;
  const vehicle = await fleet.addVehicle('AB12CDE');
  for (const severity of ['low', 'medium'])
    await manager.raise(vehicle, { severity, category: 'valve', positionCode: 'A1-RO' });
  for (const mm of [1.2, 1.1]) await manager.inspect(vehicle, { 'A1-LO': { treadMm: [mm, 2, 2] } });

  const page = await openPortal(manager, '/defects');
  await expectText(
    rows(page),
    /×2 · Automatic Tread 1\.1.* High .* Possible duplicate Valve Medium .* Possible duplicate Valve Low/,
  );
});

test('filters live in the address, and the CSV file follows them', async ({ fleet, openPortal }) => {
  const { manager } = fleet;
  const north = await manager.api.addDepot({ body: { name: 'North depot' } });
  const [here, there] = [
    await fleet.addVehicle('AB12CDE'),
    await fleet.addVehicle('XY99ZZZ', { depotId: north.id }),
  ];
  await manager.raise(here, { severity: 'high' });
  await manager.raise(there, { severity: 'low' });
  const wanted = await manager.raise(there, { severity: 'high', description: '=1+1' });
  await manager.act(await manager.raise(here), 'reject', { note: 'Reported twice' });

  const page = await openPortal(manager, '/defects');
  await expectCount(rows(page), 3);
  await choose(page, 'Severity', 'High');
  await choose(page, 'Depot', 'North depot');
  await page.reload();
  await expectCount(rows(page), 1);
  await expectText(rows(page), wanted.reference);

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download CSV').click()]);
  expect(download.suggestedFilename()).toBe(`defects-${fleet.today}.csv`);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv.startsWith('\uFEFF')).toBe(true);
  expect(csv.trim().split('\r\n')).toHaveLength(2);
  expect(csv).toContain("'=1+1");

  await rows(page).click();
  await button(dialog(page, wanted.reference), 'Close').click();
  expect(page.url()).toContain(`/portal/defects?severity=high&depot=${north.id}`);
  await page.getByRole('searchbox').fill('ab12 cde');
  await expectText(page.getByRole('main'), 'Nothing matches these filters');

  await page.goto('/portal/defects?severity=nonsense&vehicle=7');
  await expectCount(rows(page), 3);
  await openTab(page, 'Rejected');
  await expectText(rows(page), /^AB12CDE .* Rejected/);
});

test('every tab hears of a change without polling, and has the count in its title', async ({
  fleet,
  openPortal,
}) => {
  const vehicle = await fleet.addVehicle('AB12CDE');
  const first = await openPortal(fleet.manager, '/defects');
  await first.context().addInitScript('window.setInterval = () => 0');
  await Promise.all([first.waitForRequest(/changes\?since/), first.reload()]);
  const second = await first.context().newPage();
  await second.goto('/portal/');
  for (const page of [first, second]) await expectText(page.getByRole('main'), 'No defects here');

  await fleet.manager.raise(vehicle, { severity: 'high' });
  for (const page of [first, second]) await expectText(rows(page), 'AB12CDE');
  await expect.poll(() => first.title()).toBe('(1) Defects · Fleet Tyres');
  await expectText(second.getByRole('alert'), '1 high or critical defect is not acknowledged');
});

test('a defect is found by its reference, fleet number, holder or day', async ({ fleet, openPortal }) => {
  const fitter = await fleet.addPerson('maintenance');
  const lastWeek = addDays(fleet.today, -7);
  const old = await fitter.raise(await fleet.addVehicle('AB12CDE', { fleetNumber: 'U-40' }), {
    id: `029b6624${randomUUID().slice(8)}`,
    raisedAt: `${lastWeek}T12:00:00Z`,
  });
  const other = await fleet.addVehicle('XY99ZZZ', { fleetNumber: 'U-407' });
  await fitter.act(await fitter.raise(other, { severity: 'high' }), 'acknowledge');
  const page = await openPortal(fitter, '/defects');
  const expectListed = (plates) =>
    expectText(rows(page).locator('td:first-child strong'), new RegExp(`^${plates}$`));

  await page.getByRole('searchbox').fill(old.reference.replace('0', 'o'));
  await expectListed('AB12CDE');
  await page.getByRole('searchbox').fill('u40');
  await expectListed('AB12CDE XY99ZZZ');
  await choose(page, 'Assigned to', 'Mine');
  await expectListed('XY99ZZZ');
  await choose(page, 'Assigned to', 'Unassigned');
  await expectListed('AB12CDE');

  await page.goto('/portal/defects');
  await expectListed('XY99ZZZ AB12CDE');
  for (const end of ['Raised from', 'Raised until']) {
    await page.getByPlaceholder(end).fill(lastWeek);
    await page.keyboard.press('Enter');
  }
  await expectListed('AB12CDE');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download CSV').click()]);
  const [, ...lines] = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(lines).toEqual([expect.stringContaining('U-40')]);
});

test('a long queue comes a page at a time', async ({ fleet, openPortal }) => {
  const vehicle = await fleet.addVehicle('AB12CDE');
  for (let count = 0; count < 40; count += 1) await fleet.manager.raise(vehicle);
  const page = await openPortal(fleet.manager, '/defects');
  await expectCount(rows(page), 25);
  await button(page, 'Show more').click();
  await expectCount(rows(page), 40);
  await expectCount(button(page, 'Show more'), 0);
});

test('an inspector’s list holds their own reports, which they can correct and add to', async ({
  fleet,
  openPortal,
}) => {
  const inspector = await fleet.addPerson('inspector');
  const vehicle = await fleet.addVehicle('AB12CDE');
  await fleet.manager.raise(vehicle);
  const own = await inspector.raise(vehicle, { category: 'valve' });
  const page = await openPortal(inspector, '/defects');
  await expectCount(rows(page), 1);
  await rows(page).click();
  await expectText(dialog(page, own.reference).locator('.steps'), /^Correct Add note$/);
});

test('the printed record holds the report, its photo and its history', async ({ fleet, openPortal }) => {
  const { manager } = fleet;
  const photoIds = [await manager.uploadPhoto()];
  const defect = await manager.raise(await fleet.addVehicle('AB12CDE'), {
    description: 'Cut <b>deep</b>',
    photoIds,
  });
  await manager.act(defect, 'note', { note: 'Parked in bay 4' });
  const page = await openPortal(manager, `/defects/${defect.id}`);
  await button(page, 'Print').click();

  const html = await printedHtml(page);
  expect(html).toContain('<img src="data:image/jpeg');
  const text = textOfPdf(await pdfOf(page, html));
  for (const phrase of [
    `Defect ${defect.reference} on AB12CDE`,
    'Cut <b>deep</b>',
    'Parked in bay 4',
    'Photo 1',
  ])
    expect(text).toContain(phrase);
});
