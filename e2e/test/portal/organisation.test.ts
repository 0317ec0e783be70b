import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { expectAccessible, expectCount, expectText } from '../support/checks';
import { test } from '../support/fixtures';
import { button, choose, confirm, dialog, field, openTab, rows } from './controls';

test('a manager adds a depot and a fitter, who can then sign in', async ({ server, fleet, openPortal }) => {
  const page = await openPortal(fleet.manager, '/organisation/depots');
  await button(page, 'Add depot').click();
  await field(page, 'Name').fill('North depot');
  await confirm(dialog(page, 'Add depot'), 'Save');
  await expectText(rows(page), 'North depot Active');

  await openTab(page, 'People');
  await button(page, 'Add person').click();
  const form = dialog(page, 'Add person');
  await field(form, 'Name').fill('Sample Fitter');
  await field(form, 'E-mail').fill(fleet.manager.email);
  await form.getByRole('radio', { name: 'Maintenance' }).check();
  await choose(form, 'Depots', 'North depot');
  await button(form, 'Save').click();
  await expect.poll(() => field(form, 'E-mail').getAttribute('aria-invalid')).toBe('true');
  await expectAccessible(page);
  await field(form, 'E-mail').fill('New.Fitter@example.com');
  await confirm(form, 'Save');
  await expectText(rows(page), 'Sample Fitter new.fitter@example.com Maintenance North depot');
  const fitter = await server.clientFor('new.fitter@example.com');
  expect((await fitter.me()).user.role).toBe('maintenance');

  await openTab(page, 'Depots');
  await button(page, 'Edit: North depot').click();
  await page.getByRole('checkbox', { name: 'Active' }).uncheck();
  await confirm(dialog(page, 'Edit depot'), 'Save');
  await expectText(rows(page), 'North depot Inactive');
});

test('people change role and are removed, but never the last manager', async ({ fleet, openPortal }) => {
  await fleet.addPerson('inspector');
  const page = await openPortal(fleet.manager, '/organisation');
  await button(page, 'Edit: Sample Inspector').click();
  await page.getByRole('radio', { name: 'Maintenance' }).check();
  await confirm(dialog(page, 'Edit Sample Inspector'), 'Save');
  await expectText(rows(page), 'Maintenance');
  await button(page, 'Remove: Sample Inspector').click();
  await confirm(dialog(page, 'Remove Sample Inspector?'), 'Remove');
  await expectCount(rows(page), 1);

  await button(page, 'Remove: Sample Manager').click();
  const question = dialog(page, 'Remove Sample Manager?');
  await button(question, 'Remove').click();
  await expectText(question.getByRole('alert'), /manager/);
});

test('settings take a decimal comma, and refuse limits that make no sense', async ({ fleet, openPortal }) => {
  const page = await openPortal(fleet.manager, '/organisation/settings');
  for (const [typed, reason] of [
    ['1.55', 'Tread takes one decimal place'],
    ['1,2,3', 'Enter a number'],
    ['', 'Enter a number'],
    ['4', 'The advisory level must not be below the minimum'],
  ]) {
    await field(page, 'Minimum tread (mm)').fill(typed);
    await button(page, 'Save').click();
    await expectText(page.locator('form'), reason);
  }
  await field(page, 'Minimum tread (mm)').fill('2,5');
  await page.getByRole('radio', { name: 'psi' }).check();
  await field(page, 'Time zone').fill('new york');
  await page.getByTitle('America/New York').click();
  await button(page, 'Save').click();
  await page.getByText('Saved').waitFor();
  expect((await fleet.manager.api.me()).organisation).toMatchObject({
    minTreadMm: 2.5,
    advisoryTreadMm: 3,
    pressureUnit: 'psi',
    timeZone: 'America/New_York',
  });
});

test('completing a deletion request leaves the records under "Former user"', async ({
  fleet,
  openPortal,
}) => {
  const inspector = await fleet.addPerson('inspector');
  await inspector.raise(await fleet.addVehicle('AB12CDE'));
  await inspector.api.requestDeletion({ body: { id: randomUUID() } });
  const page = await openPortal(fleet.manager);
  await expectText(rows(page), 'Sample Inspector');
  await page.getByRole('link', { name: '1 data deletion request is waiting' }).click();

  await button(page, 'Complete: Sample Inspector').click();
  const question = dialog(page, 'Erase the personal data of Sample Inspector?');
  await expectText(question, 'stay, as safety records, under “Former user”');
  await expectAccessible(page);
  await confirm(question, 'Erase data');
  await expectText(rows(page), /^Former user .* Done/);
  await expect(inspector.api.me()).rejects.toMatchObject({ problem: { status: 401 } });
  await page.getByRole('link', { name: 'Overview' }).click();
  await expectText(rows(page), /AB12CDE .* Former user/);
});
