import { devices } from 'playwright-core';
import { expect } from 'vitest';
import { PHONE } from '../support/browser';
import { samplePhoto } from '../support/fleet';
import { defectsOf, test, waitForPhotos } from './fixtures';
import { setHidden, startReport } from './installed-phone';
import { phoneOn } from './phone';

/** The browser's own Back. The app then steps forward again, to be ready for the next. */
const pressBack = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        addEventListener('popstate', ({ state }) => state && resolve());
        history.back();
      }),
  );

test('a half-filled form outlives a lost database connection and a reload, and Back asks before leaving it', async ({
  fleet,
  openApp,
}) => {
  await fleet.addVehicle('AB12CDE');
  const phone = await openApp(await fleet.addPerson('inspector'));
  const { page } = phone;
  await phone.tap('Report defect');
  await phone.tap('AB12CDE');
  // As Safari does in the background: the connection ends, and no event says so.
  await page.evaluate(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...parts) {
      IDBDatabase.prototype.transaction = transaction;
      this.close();
      return this.transaction(...parts);
    };
  });
  await phone.addPhoto(await samplePhoto());
  await phone.fill('Description (optional)', 'Cords showing');
  await phone.choose('Cut');
  await phone.tap('Back');
  await phone.answer('Keep editing');

  await page.reload();
  expect(await phone.field('Description (optional)').inputValue()).toBe('Cords showing');
  await waitForPhotos(phone, 1);
  await pressBack(page);
  await phone.answer('Keep editing');
  await phone.tap('Send');
  await expect.poll(() => defectsOf(fleet)).toMatchObject([{ photoIds: { length: 1 }, pendingPhotoIds: [] }]);
});

test('Back closes a sheet, then each screen in turn, and only then leaves the app', async ({
  fleet,
  openApp,
}) => {
  await fleet.addVehicle('AB12CDE');
  const phone = await openApp(fleet.manager);
  const { page } = phone;
  await phone.tab('Vehicles');
  await phone.open('AB12CDE');
  await phone.tyre('A1-LO');
  await page.getByRole('dialog').waitFor();

  await pressBack(page);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.control('button', 'Start inspection').waitFor();
  await pressBack(page);
  await page.getByRole('tab', { name: 'Vehicles', selected: true }).waitFor();
  await pressBack(page);
  await page.getByRole('tab', { name: 'Today', selected: true }).waitFor();
  await page.evaluate(() => history.back());
  await page.waitForURL('about:blank');
});

test('the tab on the screen takes the records from a hidden one, and waits for one that is in view', async ({
  fleet,
  openApp,
}) => {
  await fleet.addVehicle('AB12CDE');
  const first = await openApp(fleet.manager);
  await startReport(first);
  const second = phoneOn(await first.page.context().newPage());
  await second.page.goto('/app/');
  await second.sees('The app is open in another window');

  await setHidden(first, true);
  await second.tap('Send');
  await expect.poll(() => defectsOf(fleet)).toHaveLength(1);
  await setHidden(second, true);
  await setHidden(first, false);
  // Today, and not the form that has since been sent.
  await first.badge(0);
});

test('an iPhone, and no other phone, is told to add the app to its Home Screen before signing in', async ({
  newPage,
}) => {
  for (const [device, count] of [
    ['iPhone 15', 1],
    ['Pixel 7', 0],
  ]) {
    const phone = phoneOn(await newPage({ ...PHONE, userAgent: devices[device].userAgent }));
    await phone.page.goto('/app/');
    await phone.field('E-mail').waitFor();
    expect(await phone.text('Add this to your Home Screen before you sign in').count()).toBe(count);
  }
});
