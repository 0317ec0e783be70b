/** Through a throttling proxy. These tests mostly wait, so they run side by side. */
import sharp from 'sharp';
import { expect } from 'vitest';
import { PHONE, watchedContext } from '../support/browser';
import { test as base } from '../support/fixtures';
import { startSlowLink } from '../support/slow-link';
import { defectsOf } from './fixtures';
import { startReport } from './installed-phone';
import { phoneOn } from './phone';

/** The photo takes two minutes, so its link and the page's timers both run this much faster. */
const SPEED_UP = Number(process.env.SPEED_UP ?? 6);

const UPLOAD = /\/photos(\?|$)/;

function speedUpTimers(factor) {
  const [setTimeout, now] = [window.setTimeout, performance.now.bind(performance)];
  window.setTimeout = (task, ms = 0, ...values) => setTimeout(task, ms / factor, ...values);
  performance.now = () => now() * factor;
}

const test = base
  .extend('link', async ({ server }, { onCleanup }) => {
    const link = await startSlowLink(server.url);
    onCleanup(link.close);
    return link;
  })
  .extend('phone', async ({ browser, link }, { onCleanup }) => {
    const problems = [];
    const context = await watchedContext(browser, link.url, PHONE, problems);
    onCleanup(async () => {
      await context.close();
      expect(problems).toEqual([]);
    });
    return phoneOn(await context.newPage());
  });

test.concurrent(
  'a 300 kB photo at 20 kbit/s goes in one try, and a new report passes it',
  { timeout: 90_000 + 240_000 / SPEED_UP },
  async ({ server, fleet, link, phone, expect }) => {
    await fleet.addVehicle('AB12CDE');
    const { page } = phone;
    const uploads = [];
    page.on('request', (request) => UPLOAD.test(request.url()) && uploads.push(request));
    await page.goto('/app/');
    await phone.signIn(fleet.manager.email, server.codeFor);
    const noise = { type: 'gaussian', mean: 128, sigma: 22 };
    const create = { width: 1400, height: 1050, channels: 3, background: 'grey', noise };
    await startReport(phone);
    await phone.addPhoto(await sharp({ create }).jpeg({ quality: 70 }).toBuffer());

    await page.evaluate(speedUpTimers, SPEED_UP);
    Object.assign(link, { kbitPerSecond: 20 * SPEED_UP, bytes: { up: 0, down: 0 } });
    const uploaded = page.waitForResponse(UPLOAD, { timeout: 0 });
    await phone.tap('Send');
    await expect.poll(() => uploads).toHaveLength(1);
    await startReport(phone, 'Worn tread');
    await phone.tap('Send');
    await expect.poll(() => defectsOf(fleet)).toHaveLength(2);
    const stillToArrive = async () => (await defectsOf(fleet)).flatMap((defect) => defect.pendingPhotoIds);
    expect(await stillToArrive()).toHaveLength(1);

    await uploaded;
    await phone.badge(0);
    expect([uploads.length, await stillToArrive()]).toEqual([1, []]);
    expect(link.bytes.up).toBeGreaterThan(300_000);
  },
);

test.concurrent(
  'a first pull of 500 ten-tyre vehicles at 100 kbit/s shows its progress, and a report passes it',
  async ({ server, fleet, link, phone, expect }) => {
    for (let number = 1; number <= 500; number += 1) {
      const vehicle = await fleet.addVehicle(`V${String(number).padStart(3, '0')}`, { layoutCode: '2-4-4' });
      const findings = vehicle.positions.map(({ code }, tyre) => [
        code,
        { treadMm: [3, 5, 7].map((step) => (40 + ((number * step + tyre * 13) % 100)) / 10) },
      ]);
      await fleet.manager.inspect(vehicle, Object.fromEntries(findings));
    }
    const { page } = phone;
    // The pull waits for the form to be filled in, so that a slow machine's taps cannot outlast it.
    let beginPull;
    const isReady = new Promise((resolve) => (beginPull = resolve));
    await page.route(/\/vehicles(\?|$)/, (route) => isReady.then(() => route.fallback()));
    await page.goto('/app/');
    await phone.signIn(fleet.manager.email, server.codeFor);
    await phone.tap('Report defect');
    await phone.fill('Registration or fleet number', 'V500');
    await phone.tap('Use V500 (not listed)');
    await phone.choose('Leaking valve');

    link.kbitPerSecond = 100;
    beginPull();
    const progress = phone.text(/^Loading your fleet\. Records so far: \d+/);
    await phone.tap('Send');
    await expect.poll(() => defectsOf(fleet)).toMatchObject([{ registration: 'V500' }]);
    await progress.waitFor();
    await progress.waitFor({ state: 'hidden', timeout: 60_000 });

    await phone.tab('Vehicles');
    await phone.fill('Registration or fleet number', 'V499');
    await phone.card('V499').waitFor();
    expect(await phone.text(/^Offline/).count()).toBe(0);
  },
);
