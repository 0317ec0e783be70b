import { addMonths, formatMonth, monthOf } from '@fleet-tyres/shared';
import { expect } from 'vitest';
import { expectAccessible, expectCount, expectText, pdfOf, printedHtml, textOfPdf } from '../support/checks';
import { test } from '../support/fixtures';
import { button, choose, confirm, dialog, field, rows } from './controls';

test('the month report shows its figures and prints them', async ({ fleet, openPortal }) => {
  const { manager, today } = fleet;
  const vehicles = await Promise.all(
    ['AA11AAA', 'BB22BBB', 'CC33CCC', 'DD44DDD'].map((plate) => fleet.addVehicle(plate)),
  );
  for (const vehicle of vehicles) await fleet.schedule(vehicle, today);
  for (const vehicle of vehicles.slice(0, 3))
    await manager.inspect(vehicle, { 'A1-LO': { pressureKpa: 640 } });
  await manager.raise(vehicles[0], { severity: 'high' });

  const page = await openPortal(manager, '/reports');
  const main = page.getByRole('main');
  await expectText(
    main,
    'Compliance (contract adherence) 75.0% 3 of 4 scheduled inspections completed Due so far 75.0%',
  );
  await expectText(main, 'Service efficiency — Mean time to resolve Defects raised 1 Defects resolved 0');
  await expectText(main, /Overlooked vehicles \(1\) .* DD44DDD No inspection in the month/);
  await expectText(main, /Fuel waste, summed \(estimate\) An estimate summed over 3 .* 6\.0% —/);
  await expectCount(
    page.getByRole('img', { name: 'Scheduled: 4, Completed: 3' }).locator('.recharts-bar-rectangle'),
    2,
  );

  await page.evaluate(() => {
    const watch = ({ target }) =>
      target.contentWindow?.addEventListener('beforeprint', () => (window.hasPrinted = true));
    document.addEventListener('load', watch, true);
  });
  await button(page, 'Print').click();
  await expect.poll(() => page.evaluate(() => window.hasPrinted)).toBe(true);
  const text = textOfPdf(await pdfOf(page, await printedHtml(page)));
  for (const phrase of [
    `Tyre report for ${formatMonth(monthOf(today))} Sample Haulage`,
    /Compliance Due so far .*75\.0% 75\.0%/,
    '3 of 4 scheduled inspections completed',
    'Critical 0 High 1 Medium 0 Low 0',
    'Under-inflated readings 16.7%',
    /Fuel waste per measured tyre \(estimate\) 0\.3% .* Fuel waste, summed \(estimate\) 6\.0%/,
    'No inspection in the month DD44DDD',
  ])
    expect(text).toMatch(phrase);

  await page.route('**/reports/month?*', (route) => route.fulfill({ status: 502 }));
  await button(page, 'Previous month').click();
  await expectText(page.getByRole('alert'), 'The server is not working just now (error 502)');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expectText(main, 'Compliance (contract adherence) — No inspections were due');
  expect(page.url()).toContain(`month=${addMonths(monthOf(today), -1)}`);
});

test('a manager adds, edits and deletes an e-mail schedule', async ({ fleet, openPortal }) => {
  const page = await openPortal(fleet.manager, '/email-schedules');
  await expectText(page.getByRole('main'), /No mail server is set .* No e-mail schedules yet/);

  await button(page, 'Add e-mail schedule').click();
  const form = dialog(page, 'e-mail schedule');
  await field(form, 'Recipients').fill('one@example.com, two.example.com');
  await button(form, 'Save').click();
  await expectText(form, /Fill this in .* two\.example\.com: Enter an e-mail address/);
  await expectAccessible(page);
  await field(form, 'Name').fill('Month end');
  await field(form, 'Recipients').fill('"Sample, One" <One@Example.com>; two@example.com\none@example.com\n');
  await confirm(form, 'Save');
  await expectText(rows(page), 'Month end one@example.com, two@example.com Monthly');

  await button(page, 'Edit: Month end').click();
  await form.getByRole('radio', { name: 'Weekly' }).check();
  await confirm(form, 'Save');
  await expectText(rows(page), 'Weekly');

  await button(page, 'Send now: Month end').click();
  await expectText(rows(page), /Next: .* Saved, not sent/);

  await button(page, 'Delete: Month end').click();
  await confirm(dialog(page, 'Delete “Month end”?'), 'Delete');
  await expectCount(rows(page), 0);
  expect((await fleet.manager.api.listEmailSchedules({ query: {} })).items).toEqual([]);
});

test('an overlooked vehicle can be scheduled from the report', async ({ fleet, openPortal }) => {
  await fleet.addVehicle('AB12CDE');
  const page = await openPortal(fleet.manager, '/reports');
  await page.getByRole('link', { name: 'AB12CDE' }).click();
  await page.getByRole('link', { name: 'Nothing scheduled' }).click();
  await button(page, 'Schedule inspections').click();
  const form = dialog(page, 'Schedule inspections');
  await choose(form, 'Assigned to', 'Sample Manager');
  await confirm(form, 'Schedule');
  await expectText(rows(page), /^AB12CDE .* Open Once Sample Manager/);
});
