import { expect } from 'vitest';
import { expectAccessible, expectCount, expectText } from '../support/checks';
import { test } from '../support/fixtures';
import { createFleet } from '../support/fleet';
import { button, dialog, field, rows } from './controls';

const asExpired = (route) =>
  route.fulfill({ status: 401, json: { error: { code: 'unauthorised', message: 'Sign in again' } } });

async function askForCode(page, email) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
}

async function enterCode(page, code) {
  await field(page, 'Code').fill(code);
  await field(page, 'Code').press('Enter');
}

test('a link to a defect survives sign-in, and a reload keeps the session', async ({
  server,
  fleet,
  newPage,
}) => {
  const { email } = fleet.manager;
  const defect = await fleet.manager.raise(await fleet.addVehicle('AB12CDE'));
  const page = await newPage();
  await page.goto(`/portal/defects/${defect.id}`);
  await button(page, 'Send code').click();
  await expectText(page.locator('form'), 'Enter an e-mail address');
  await expectAccessible(page);

  await askForCode(page, email.toUpperCase());
  const code = await server.codeFor(email);
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect.poll(() => field(page, 'Code').getAttribute('aria-invalid')).toBe('true');
  await expectAccessible(page);
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await expectText(dialog(page, defect.reference), 'AB12CDE');

  await page.reload();
  await expectText(dialog(page, defect.reference), 'AB12CDE');
  expect(await page.context().cookies()).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
  expect(
    await page.evaluate(() => [document.cookie, Object.keys(localStorage), sessionStorage.length]),
  ).toEqual(['', ['fleet-tyres-device'], 0]);
});

test('a code can be typed after a lost reply, "Too many tries" or a restart, and a right one twice', async ({
  server,
  fleet,
  newPage,
}) => {
  const { email } = fleet.manager;
  const page = await newPage();
  const loseReply = (path) =>
    page.route(path, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.goto('/portal/');
  await loseReply('**/auth/request-code');
  await askForCode(page, email);
  await expectText(page.getByRole('alert'), "Can't reach the server");
  for (let more = 0; more < 5; more += 1)
    await Promise.all([
      page.waitForResponse('**/auth/request-code'),
      button(page, 'Send a new code').click(),
    ]);
  await expectText(page.getByRole('alert'), 'Too many tries');

  const code = await server.codeFor(email);
  await loseReply('**/auth/portal/verify');
  await enterCode(page, code);
  await expectText(page.getByRole('alert'), "Can't reach the server");

  // Playwright keeps the cookie of a reply that it has dropped.
  await page.context().clearCookies();
  await page.reload();
  await field(page, 'E-mail').fill(email);
  await button(page, 'I have a code').dblclick({ delay: 100 });
  await expectText(page.locator('form'), 'If you have a code');
  await enterCode(page, code);
  await expectText(page.getByRole('heading', { level: 1 }), 'Overview');
});

test('signing out ends the session, and the next person gets their own pages', async ({
  server,
  fleet,
  openPortal,
}) => {
  const fitter = await fleet.addPerson('maintenance');
  const page = await openPortal(fleet.manager, '/organisation');
  await expectCount(rows(page), 2);
  await button(page, 'Account: Sample Manager').click();
  expect(await page.getByRole('link', { name: 'Open the app' }).getAttribute('href')).toBe('/app/');
  await expectAccessible(page);
  await button(page, 'Sign out').click();
  await field(page, 'E-mail').waitFor();
  await page.reload();

  await askForCode(page, fitter.email);
  await enterCode(page, await server.codeFor(fitter.email));
  await expectText(page.getByRole('main'), 'Only managers can open this page');
  await expectText(page.getByRole('navigation'), /^Overview Defects Vehicles Schedules$/);
});

test('someone who is removed is signed out, and then told whom to ask', async ({
  server,
  fleet,
  openPortal,
}) => {
  const inspector = await fleet.addPerson('inspector');
  const page = await openPortal(inspector);
  await expectText(page.getByRole('main'), 'Open defects by severity');
  await fleet.manager.api.removeUser({ params: { id: inspector.id } });

  await askForCode(page, inspector.email);
  await enterCode(page, await server.codeFor(inspector.email));
  await expectText(page.getByRole('alert'), 'Ask your administrator for access');
});

test('two tabs share one session', async ({ fleet, openPortal }) => {
  const first = await openPortal(fleet.manager, '/defects');
  await expectText(first.getByRole('main'), 'No defects here');
  const second = await first.context().newPage();
  await second.goto('/portal/defects');
  await expectText(second.getByRole('main'), 'No defects here');

  await fleet.manager.raise(await fleet.addVehicle('AB12CDE'));
  for (const tab of [first, second]) await expectText(rows(tab), 'AB12CDE');
});

test('an expired token is renewed without a prompt', async ({ fleet, openPortal }) => {
  const page = await openPortal(fleet.manager, '/defects');
  await expectText(page.getByRole('main'), 'No defects here');
  const renewal = page.waitForResponse('**/auth/portal/refresh');
  await page.route('**/defects/search?*', asExpired, { times: 1 });
  expect((await renewal).status()).toBe(200);

  await fleet.manager.raise(await fleet.addVehicle('AB12CDE'));
  await expectText(rows(page), 'AB12CDE');
});

test('an unreachable server signs nobody out, and offers another try', async ({ fleet, openPortal }) => {
  const page = await openPortal(fleet.manager);
  await page.getByRole('heading', { name: 'Overview' }).waitFor();
  await page.route('**/auth/portal/refresh', (route) => route.abort(), { times: 1 });
  await page.reload();
  await expectText(page.getByRole('alert'), "Can't reach the server");
  await button(page, 'Try again').click();
  await expectText(page.getByRole('heading', { level: 1 }), 'Overview');
});

test('when someone else signs in on the same browser, an open tab drops what it showed', async ({
  server,
  fleet,
  openPortal,
}) => {
  await fleet.addVehicle('AB12CDE');
  const page = await openPortal(fleet.manager, '/vehicles');
  await expectText(rows(page), 'AB12CDE');
  const { email } = (await createFleet(server, 'Sample Coaches')).manager;
  const data = { email, code: await server.codeFor(email) };
  await page.request.post('/auth/portal/verify', { data });
  await page.route('**/depots*', asExpired, { times: 1 });
  await expectText(page.getByRole('main'), 'Add your first vehicle');
});
