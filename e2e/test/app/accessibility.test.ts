import { addDays } from '@fleet-tyres/shared';
import { expect } from 'vitest';
import { PHONE } from '../support/browser';
import { expectAccessible } from '../support/checks';
import { test } from './fixtures';
import { phoneOn } from './phone';

const NARROW = { viewport: { width: 320, height: 640 } };
const LONG_NAME = 'Sample Person With An Exceedingly Long Double-Barrelled Name';

/** Axe in light and dark, and every control on the screen fits it and is big enough for a glove. */
async function check({ page }) {
  await expectAccessible(page);
  const misfits = await page.evaluate(() =>
    [
      ...document.querySelectorAll(
        'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]',
      ),
    ]
      .filter((control) => control.checkVisibility())
      .filter((control) => {
        const { width, height } = control.getBoundingClientRect();
        return Math.min(width, height) < 47.5 || width > innerWidth;
      })
      .map((control) => control.outerHTML.slice(0, 200)),
  );
  expect.soft(misfits).toEqual([]);
}

async function crowd(fleet) {
  const vehicle = await fleet.addVehicle('WW12 WWW 345', {
    layoutCode: '2-2-4-4',
    fleetNumber: 'W'.repeat(20),
  });
  const inspector = await fleet.addPerson('inspector', { name: LONG_NAME });
  await fleet.schedule(vehicle, addDays(fleet.today, 20), inspector);
  await inspector.inspect(vehicle, { 'A1-LO': { treadMm: [1.2, 2, 2.1] }, 'A2-RO': { pressureKpa: 700 } });
  await fleet.schedule(vehicle, addDays(fleet.today, -2), inspector);
  const description = 'Sidewall damage. '.repeat(30).slice(0, 500);
  await inspector.raise(vehicle, {
    severity: 'critical',
    description,
    photoIds: [await inspector.uploadPhoto()],
  });
  return inspector;
}

async function visit(phone, steps) {
  await check(phone);
  for (const step of steps) {
    await step();
    await check(phone);
  }
}

test('sign-in, with its errors', async ({ fleet, newPage }) => {
  const phone = phoneOn(await newPage({ ...PHONE, ...NARROW }));
  await phone.page.goto('/app/');
  await phone.fill('E-mail', fleet.manager.email);
  await visit(phone, [
    () => phone.tap('Send code').then(() => phone.fill('Code', '12')),
    () => phone.tap('Sign in').then(() => phone.sees('Enter the 6 digits of the code')),
  ]);
});

test('an inspector’s screens, at 320 px with long text', async ({ fleet, openApp }) => {
  const phone = await openApp(await crowd(fleet), NARROW);
  await phone.sees('Overdue');
  await visit(phone, [
    () => phone.tap('Report defect'),
    () => phone.tap(/^WW12 WWW 345/).then(() => phone.tap('Send')),
    () => phone.choose('Cut').then(() => phone.tap('Back')),
    () => phone.answer('Keep as draft'),
    () => phone.open('Overdue'),
    () => phone.tap('Next').then(() => phone.type('Inner (mm)', '1.55')),
    () => phone.fill('Inner (mm)', '').then(() => phone.tap('Go to a tyre')),
    () => phone.answer('Close').then(() => phone.readHealthyTyres(1)),
    () =>
      phone
        .answer('New tyre')
        .then(() => phone.tap('Next'))
        .then(() => phone.readHealthyTyres(11)),
    () =>
      phone.page
        .context()
        .setOffline(true)
        .then(() => phone.tap('Submit inspection')),
    () => phone.tap('Done').then(() => phone.tap('Outbox, 1 item to send')),
  ]);
});

test('a fitter’s screens, at 320 px with long text', async ({ fleet, openApp }) => {
  await crowd(fleet);
  const phone = await openApp(await fleet.addPerson('maintenance'), NARROW);
  await phone.sees('Critical');
  await visit(phone, [
    () => phone.tab('Defects'),
    () => phone.open('Sidewall'),
    () => phone.tap('Photo 1 of 1'),
    () => phone.answer('Close').then(() => phone.tap('Acknowledge and resolve')),
    () =>
      phone
        .answer('Close')
        .then(() => phone.tap('Back'))
        .then(() => phone.tab('Account')),
  ]);
});

test('a manager’s screens, at 320 px with long text', async ({ fleet, openApp }) => {
  await crowd(fleet);
  const phone = await openApp(fleet.manager, NARROW);
  await visit(phone, [
    () => phone.tap('Overdue: 1'),
    () => phone.open('WW12'),
    () => phone.tyre('A1-LO'),
    () => phone.answer('Close').then(() => phone.tap('Schedule')),
    () => phone.tap('Back').then(() => phone.tap('Edit')),
    () =>
      phone
        .tap('Back')
        .then(() => phone.tap('Back'))
        .then(() => phone.tap('Back'))
        .then(() => phone.tab('Vehicles')),
    () => phone.tab('Reports').then(() => phone.sees('Compliance')),
  ]);
});
