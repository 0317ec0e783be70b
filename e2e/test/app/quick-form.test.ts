import { expect } from 'vitest';
import { button, rows } from '../portal/controls';
import { expectText, printedHtml } from '../support/checks';
import { samplePhoto } from '../support/fleet';
import { defectsOf, test } from './fixtures';

test('a report takes 4 taps from Today, and 3 from a tyre', async ({ fleet, openApp }) => {
  await fleet.addVehicle('AB12CDE');
  const phone = await openApp(fleet.manager);
  await phone.tap('Report defect');
  await phone.tap('AB12CDE');
  await phone.choose('Cord showing');
  await phone.tap('Send');
  await phone.sees('Do not drive AB12CDE');
  expect(phone.taps).toBe(4);

  await phone.tap('Dismiss');
  await phone.tab('Vehicles');
  await phone.open('AB12CDE');
  phone.taps = 0;
  await phone.tyre('A2-RO');
  await phone.choose('Low pressure');
  await phone.tap('Send');
  await phone.sees('Sent');
  expect(phone.taps).toBe(3);
  expect(await defectsOf(fleet)).toMatchObject([
    { fault: 'cordShowing', severity: 'critical' },
    { fault: 'lowPressure', positionCode: 'A2-RO' },
  ]);
});

test('an unlisted trailer, reported offline with a ringed photo, reaches the printout', async ({
  fleet,
  openApp,
  openPortal,
}) => {
  const phone = await openApp(await fleet.addPerson('inspector'));
  await phone.sees('Nothing scheduled');
  await phone.page.context().setOffline(true);
  await phone.tap('Report defect');
  await phone.fill('Registration or fleet number', 'c123456');
  await phone.tap('Use C123456 (not listed)');
  await phone.choose('Object in tyre');
  await phone.addPhoto(await samplePhoto(800, 600));
  await phone.tap('Photo 1 of 1');
  const frame = phone.control('button', 'Tap the damage to ring it');
  await frame.locator('img').evaluate((image) => image.decode());
  const { x, y, width, height } = await frame.boundingBox();
  await phone.page.touchscreen.tap(x + width / 4, y + height / 2);
  await frame.locator('circle').first().waitFor();
  await phone.answer('Done');
  await phone.tap('Send');
  await phone.badge(2);
  await phone.page.context().setOffline(false);
  await phone.badge(0);

  const portal = await openPortal(fleet.manager, '/defects');
  await expectText(rows(portal), /C123456.*Object in tyre/);
  const [{ id, rings }] = await defectsOf(fleet);
  expect(rings).toMatchObject([{ x: expect.closeTo(0.25), y: expect.closeTo(0.5) }]);
  await portal.goto(`/portal/defects/${id}`);
  await portal.locator('img[src^="data:image/svg+xml;base64"][alt="Photo 1"]').waitFor();
  await button(portal, 'Print').click();

  const html = await printedHtml(portal);
  expect(html).toContain('C123456');
  const drawing = Buffer.from(/data:image\/svg\+xml;base64,([^"]+)/.exec(html)[1], 'base64').toString();
  expect(drawing).toContain('<image href="data:image/jpeg');
  expect(drawing).toContain(`<circle cx="${rings[0].x * 800}" cy="${rings[0].y * 600}"`);
});

/** Every line of it is on the screen, and under nothing. */
const isInView = (text) =>
  text.evaluate((element) => {
    const { left, top, bottom } = element.getBoundingClientRect();
    return [top + 2, bottom - 2].every((y) => document.elementFromPoint(left + 2, y) === element);
  });

test.for([100, 200])(
  'at 320×568 with %i% text, each error is in view when it appears',
  async (percent, { fleet, openApp }) => {
    await fleet.addVehicle('AB12CDE');
    const phone = await openApp(fleet.manager, { viewport: { width: 320, height: 568 } });
    await phone.setTextSize(percent);
    const expectInView = (words) =>
      expect.poll(() => isInView(phone.text(words)), { message: words }).toBe(true);

    await phone.tap('Report defect');
    await phone.field('Description (optional)').scrollIntoViewIfNeeded();
    await phone.tap('Send');
    await expectInView('Choose a vehicle');
    expect((await phone.text('Choose a vehicle').boundingBox()).height).toBe((19 * percent) / 100);

    await phone.tap('AB12CDE');
    await phone.tap('Send');
    await expectInView('Choose what is wrong');

    await phone.choose('Bulge');
    await expectInView('Sending marks it “Do not drive”');
    const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Take photo')]);
    await chooser.setFiles({
      name: 'tyre.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('not a picture'),
    });
    await expectInView('That file could not be read as a photo. Try another.');

    await phone.fill('Description (optional)', 'x'.repeat(501));
    await expectInView('Use at most 500 characters');
  },
);
