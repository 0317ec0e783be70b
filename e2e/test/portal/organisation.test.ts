import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { expectAccessible, expectCount, expectText } from '../support/checks';
import { test } from '../support/fixtures';
import { button, choose, confirm, dialog, field, loseReply, openTab, rows } from './controls';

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
  await field(form, 'E-mail').fill('Sample Fitter <New.Fitter@example.com>');
  await field(form, 'Phone (optional)').fill('07700 900123');
  await confirm(form, 'Save');
  await expectText(rows(page), 'Sample Fitter new.fitter@example.com 07700 900123 Maintenance North depot');
  const invitations = [];
  page.on('request', (request) => request.url().includes('invit') && invitations.push(request));
  await button(page, 'Invite again: Sample Fitter').dblclick({ delay: 50 });
  await button(page, 'QR code for the app').click();
  const code = dialog(page, 'QR code for the app');
  await expectText(code, `${server.url}/app/`);
  await expectAccessible(page);
  await button(code, 'Close').click();
  expect(invitations).toHaveLength(1);
  const fitter = await server.clientFor('new.fitter@example.com');
  expect((await fitter.me()).user.role).toBe('maintenance');

  await openTab(page, 'Depots');
  await button(page, 'Edit: North depot').click();
  await page.getByRole('checkbox', { name: 'Active' }).uncheck();
  await confirm(dialog(page, 'Edit depot'), 'Save');
  await expectText(rows(page), 'North depot Inactive');
});

test('a leaver hands over, comes back and is erased, but the last manager stays', async ({
  fleet,
  openPortal,
}) => {
  const leaver = await fleet.addPerson('inspector');
  const successor = await fleet.addPerson('inspector', { name: 'Sample Successor' });
  const vehicle = await fleet.addVehicle('AB12CDE');
  const { id } = await leaver.raise(vehicle, { lat: 51.5, lng: -0.1 });
  await fleet.schedule(vehicle, fleet.today, leaver);
  const { api } = fleet.manager;
  const page = await openPortal(fleet.manager, '/organisation');
  const removal = dialog(page, 'Remove Sample Inspector?');
  await button(page, 'Remove: Sample Inspector').click();
  await choose(removal, 'Who takes their open schedules', 'Sample Successor');
  await loseReply(removal, 'Remove', `/users/${leaver.id}`);
  await choose(removal, 'Who takes their open schedules', 'Sample Manager');
  await confirm(removal, 'Remove');
  await confirm(dialog(page, 'Sample Inspector had already been removed'), 'OK');
  expect((await api.searchSchedules({ query: {} })).items).toMatchObject([{ assigneeId: successor.id }]);

  await button(page, 'Add again: Sample Inspector').click();
  await confirm(dialog(page, 'Add person'), 'Save');
  await button(page, 'Remove: Sample Inspector').click();
  await confirm(removal, 'Remove');
  await button(page, 'Erase: Sample Inspector').click();
  await confirm(dialog(page, 'Erase the personal data of Sample Inspector?'), 'Erase data');
  await expectCount(rows(page), 2);
  expect(await api.getDefect({ params: { id } })).toMatchObject({
    lat: null,
    events: [{ userName: 'Former user' }],
  });

  await button(page, 'Remove: Sample Manager').click();
  const question = dialog(page, 'Remove Sample Manager?');
  await button(question, 'Remove').click();
  await expectText(question.getByRole('alert'), /manager/);
});

test('a correction after a lost reply is saved, and an edit changes only what was edited', async ({
  fleet,
  openPortal,
}) => {
  const { api } = fleet.manager;
  const starter = async () =>
    (await api.listUsers({ query: {} })).items.find(({ id }) => id !== fleet.manager.id);
  const page = await openPortal(fleet.manager, '/organisation');
  const role = (name) => page.getByRole('radio', { name }).check();
  await button(page, 'Add person').click();
  const form = dialog(page, 'Add person');
  await field(form, 'Name').fill('Sample Starter');
  await field(form, 'E-mail').fill(`${randomUUID()}@example.com`);
  await role('Manager');
  await loseReply(form, 'Save', '/users');
  await role('Inspector');
  await confirm(form, 'Save');
  expect((await starter()).role).toBe('inspector');

  await button(page, 'Edit: Sample Starter').click();
  await api.updateUser({ params: await starter(), body: { role: 'manager' } });
  await field(page, 'Name').fill('Sample Renamed');
  await confirm(dialog(page, 'Edit Sample Starter'), 'Save');
  expect(await starter()).toMatchObject({ name: 'Sample Renamed', role: 'manager' });

  await button(page, 'Edit: Sample Manager').click();
  await role('Inspector');
  await button(page, 'Save').dblclick();
  await confirm(dialog(page, 'Give up your manager role?'), 'Keep editing');
  expect((await api.me()).user.role).toBe('manager');
  await button(page, 'Save').click();
  await button(page, 'Change my role').click();
  await expectText(page.getByRole('main'), 'Only managers can open this page');
});

test('settings refuse or question odd limits, and keep a colleague’s change', async ({
  fleet,
  openPortal,
}) => {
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

  await field(page, 'Organisation name').fill('Sample Renamed');
  await fleet.manager.api.updateOrganisation({ body: { minTreadMm: 2 } });
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await fleet.manager.api.me()).organisation)
    .toMatchObject({ name: 'Sample Renamed', minTreadMm: 2 });
  await expect.poll(() => field(page, 'Minimum tread (mm)').inputValue()).toBe('2.0');

  await field(page, 'Minimum tread (mm)').fill('0');
  await button(page, 'Save').click();
  await confirm(dialog(page, 'Set the minimum tread to 0?'), 'Keep editing');
  for (const answer of ['Keep editing', 'Discard']) {
    await openTab(page, 'Depots');
    await confirm(dialog(page, 'Discard what you entered?'), answer);
  }
  await expectText(rows(page), 'Main depot');
  expect((await fleet.manager.api.me()).organisation.minTreadMm).toBe(2);
});

test('completing a deletion request leaves the records under "Former user"', async ({
  fleet,
  openPortal,
}) => {
  const inspector = await fleet.addPerson('inspector');
  await inspector.raise(await fleet.addVehicle('AB12CDE'));
  const { requestedAt } = await inspector.api.requestDeletion({ body: { id: randomUUID() } });
  const page = await openPortal(fleet.manager, '/', { timezoneId: 'Asia/Tokyo' });
  await expectText(rows(page), 'Sample Inspector');
  await page.getByRole('link', { name: '1 data deletion request is waiting' }).click();
  await expectText(
    rows(page),
    new Date(requestedAt).toLocaleTimeString('en-GB', { timeZone: 'Europe/London', timeStyle: 'short' }),
  );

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
