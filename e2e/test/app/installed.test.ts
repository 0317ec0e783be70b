/** The browser build as an installed app. */
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import PostalMime from 'postal-mime';
import { expect } from 'vitest';
import { button, confirm, dialog, field } from '../portal/controls';
import { startSlowLink } from '../support/slow-link';
import { defectsOf, waitForPhotos } from './fixtures';
import { fillReport, isStored, queueReport, setHidden, startReport, test } from './installed-phone';

const ARRIVED_ONCE = [{ photoIds: { length: 1 }, pendingPhotoIds: [] }];

/** Brings the app to the front, which makes it look for a release. Resolves with what became of that. */
async function downloadRelease(phone) {
  await phone.page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    window.outcome = new Promise((resolve) => {
      registration.onupdatefound = () =>
        (registration.installing.onstatechange = ({ target }) => resolve(target.state));
    });
  });
  await setHidden(phone, false);
  return phone.page.evaluate(() => window.outcome);
}

test('the first visit takes at most 1 MB, and leaves an app that can be installed', async ({
  server,
  launch,
  onTestFinished,
  annotate,
}) => {
  const link = await startSlowLink(server.url);
  onTestFinished(link.close);
  const phone = await launch(`${link.url}/app/`);
  await phone.field('E-mail').waitFor();
  await isStored(phone);
  const devTools = await phone.page.context().newCDPSession(phone.page);

  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await annotate(`${link.bytes.down} bytes`);
  expect(link.bytes.down).toBeLessThanOrEqual(1_000_000);
});

test('it starts cold with the server stopped, and the report made then arrives once', async ({
  server,
  fleet,
  launch,
  installed,
}) => {
  const cached = await installed.page.evaluate(async () => {
    const all = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return all.flat().map(({ url }) => new URL(url).pathname.split('/')[1]);
  });
  expect(new Set(cached)).toEqual(new Set(['app']));

  await server.stop();
  const phone = await launch();
  await queueReport(phone);
  await phone.page.context().close();

  await server.start();
  await (await launch()).badge(0);
  expect(await defectsOf(fleet)).toMatchObject(ARRIVED_ONCE);
});

test('an upgrade is whole or not at all, waits for the form, and leaves an app that starts offline', async ({
  server,
  fleet,
  launch,
  installed,
}) => {
  const releaseOf = ({ page }) => page.evaluate(() => window.release ?? 'first');
  await server.upgradeApp({ isCutShort: true });
  expect(await downloadRelease(installed)).toBe('redundant');
  await server.stop();
  const phone = await launch();
  await fillReport(phone);

  await server.upgradeApp();
  await server.start();
  expect(await downloadRelease(phone)).toBe('installed');
  await setHidden(phone, true);
  await server.stop();
  await setHidden(phone, false);
  await waitForPhotos(phone, 1);
  await phone.tap('Send');
  await phone.badge(2);
  expect(await releaseOf(phone)).toBe('first');

  // Any request can still meet the change-over. The browser then stops the old worker later, as this does sooner.
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('ServiceWorker.enable');
  const stopping = setTimeout(() => void devTools.send('ServiceWorker.stopAllWorkers'), 10_000);
  await Promise.all([phone.page.waitForEvent('load'), setHidden(phone, true)]).finally(() =>
    clearTimeout(stopping),
  );
  expect(await releaseOf(phone)).toBe('next');
  const restarted = await launch();
  await restarted.badge(2);
  expect(await releaseOf(restarted)).toBe('next');
  await restarted.page.context().close();

  await server.start();
  await (await launch()).badge(0);
  expect(await defectsOf(fleet)).toMatchObject(ARRIVED_ONCE);
});

test('a sync event sends a report with no page open', async ({ server, fleet, launch, installed }) => {
  await server.stop();
  await queueReport(installed);
  const tags = () =>
    installed.page.evaluate(async () => (await navigator.serviceWorker.ready).sync.getTags());
  await expect.poll(tags).toEqual(['outbox']);
  const browser = installed.page.context();
  await installed.page.close();
  expect(browser.pages().map((page) => page.url())).toEqual(['about:blank']);
  await server.start();

  // The browser's own next try is five minutes away.
  const devTools = await browser.newCDPSession(browser.pages()[0]);
  const listed = new Promise((resolve) => devTools.once('ServiceWorker.workerRegistrationUpdated', resolve));
  await devTools.send('ServiceWorker.enable');
  const [{ registrationId }] = (await listed).registrations;
  const event = { origin: server.url, registrationId, tag: 'outbox', lastChance: false };
  await devTools.send('ServiceWorker.dispatchSyncEvent', event);
  await expect
    .poll(() => defectsOf(fleet))
    .toMatchObject([{ ...ARRIVED_ONCE[0], raisedBy: fleet.manager.id }]);

  await server.stop();
  await (await launch()).badge(0);
});

test('the worker sends for a page only once that is frozen, and the page wakes up to date', async ({
  fleet,
  installed: phone,
}) => {
  const { page } = phone;
  // Only the page is cut off. The worker could reach the server all along.
  await page.route('**/*', (route) => route.abort());
  await queueReport(phone);
  await startReport(phone, 'Worn tread');
  await phone.fill('Description (optional)', 'Half typed');
  expect(await defectsOf(fleet)).toEqual([]);

  // Chromium does not freeze a page that a test is driving.
  await page.evaluate(() => document.dispatchEvent(new Event('freeze')));
  await expect.poll(() => defectsOf(fleet)).toMatchObject(ARRIVED_ONCE);
  await expect.poll(() => page.evaluate(async () => (await navigator.locks.query()).held)).toEqual([]);
  await page.evaluate(() => document.dispatchEvent(new Event('resume')));

  await phone.sees('Already open on this vehicle');
  expect(await phone.field('Description (optional)').inputValue()).toBe('Half typed');
  await phone.tap('Send');
  await phone.badge(1);
  await page.close();
  await expect.poll(() => defectsOf(fleet)).toHaveLength(2);
});

test('from "Add person" to that person’s first report takes at most 12 taps', async ({
  server,
  fleet,
  launch,
  annotate,
}) => {
  // Only now does it know its public address.
  await server.stop();
  await server.start();
  const { page: portal } = await launch('about:blank');
  const { email } = fleet.manager;
  await portal.request.post('/auth/portal/verify', { data: { email, code: await server.codeFor(email) } });
  await portal.goto('/portal/organisation');
  const form = dialog(portal, 'Add person');
  const managersTaps = [
    () => button(portal, 'Add person').click(),
    () => field(form, 'Name').fill('Sample Driver'),
    () => field(form, 'E-mail').fill('sample+driver@example.com'),
    () => confirm(form, 'Save'),
  ];
  for (const tap of managersTaps) await tap();

  const inbox = join(server.dataDir, 'mail');
  const letters = async () => (await readdir(inbox)).filter((name) => name.endsWith('.eml'));
  await expect.poll(letters).toHaveLength(1);
  const { text } = await PostalMime.parse(await readFile(join(inbox, ...(await letters()))));
  const tapsToOpenMailAndLink = 2;

  const phone = await launch(/http\S+\/app\/\S*/.exec(text)[0]);
  await phone.page.evaluate(
    () => (navigator.storage.persist = async () => (window.hasAskedToPersist = true)),
  );
  await phone.type('Code', /code is (\d{6})/.exec(text)[1]);
  await phone.tap('Sign in');
  await startReport(phone);
  await phone.tap('Send');

  await expect.poll(() => defectsOf(fleet)).toMatchObject([{ events: [{ userName: 'Sample Driver' }] }]);
  const taps = managersTaps.length + tapsToOpenMailAndLink + phone.taps;
  await annotate(`${taps} taps`);
  expect(taps).toBeLessThanOrEqual(12);
  expect(await phone.page.evaluate(() => [window.hasAskedToPersist, location.hash])).toEqual([true, '']);
});
