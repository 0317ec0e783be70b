import sharp from 'sharp';
import { expect } from 'vitest';
import { button, dialog } from '../portal/controls';
import { expectText } from '../support/checks';
import { samplePhoto } from '../support/fleet';
import { defectsOf, test, waitForPhotos } from './fixtures';

/** Stored on its side, as a phone held upright saves it, with a place in its EXIF. */
const sidewaysPhoto = async () =>
  sharp(await samplePhoto(4000, 3000))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 29/1 10/1' } })
    .toBuffer();

test('photos arrive upright, shrunk but never enlarged, and with no metadata', async ({ fleet, openApp }) => {
  await fleet.addVehicle('AB12CDE');
  const phone = await openApp(fleet.manager);
  await phone.tap('Report defect');
  await phone.tap('AB12CDE');
  await phone.choose('Cut');
  await phone.addPhoto(await samplePhoto(300, 300));
  await phone.addPhoto(await sidewaysPhoto());
  await phone.addPhoto(await samplePhoto(800, 600));
  await phone.tap('Remove photo 1');
  await phone.tap('Send');
  await phone.sees('Sent');
  await phone.badge(0);

  const [{ photoIds }] = await defectsOf(fleet);
  const stored = await Promise.all(
    photoIds.map(async (id) => {
      const photo = await fleet.manager.api.downloadPhoto({ id, size: 'full' });
      const { width, height, exif } = await sharp(photo).metadata();
      return { width, height, exif };
    }),
  );
  expect(stored).toEqual([
    { width: 1200, height: 1600 },
    { width: 800, height: 600 },
  ]);
});

/** The first box of an iPhone's photo, with no type, as Windows gives it. Chromium cannot decode a whole one either. */
const HEIC = {
  name: 'IMG_0001.HEIC',
  mimeType: 'application/octet-stream',
  buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
};

const clearPng = async () => ({
  name: 'clear.png',
  mimeType: 'image/png',
  buffer: await sharp({ create: { width: 40, height: 40, channels: 4, background: '#00000000' } })
    .png()
    .toBuffer(),
});

const firstPixel = async (bytes) => [...(await sharp(bytes).raw().toBuffer()).subarray(0, 3)];

test('the app keeps the good files, names HEIC, and leaves a transparent PNG white', async ({
  fleet,
  openApp,
}) => {
  await fleet.addVehicle('AB12CDE');
  const phone = await openApp(fleet.manager);
  await phone.tap('Report defect');
  await phone.tap('AB12CDE');
  await phone.choose('Cut');
  const jpeg = (buffer) => ({ name: 'tyre.jpg', mimeType: 'image/jpeg', buffer });
  async function pick(...files) {
    const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Library')]);
    await chooser.setFiles(files);
  }

  // Safari opens a file chooser only while the tap itself is being handled.
  await phone.page.evaluate(() => {
    let tap;
    addEventListener(
      'click',
      (event) => {
        if (event.isTrusted) tap = event;
        else window.wasOpenedInTap = tap.eventPhase !== Event.NONE;
      },
      true,
    );
  });
  await pick(jpeg(Buffer.from('not a picture')));
  expect(await phone.page.evaluate(() => window.wasOpenedInTap)).toBe(true);
  await phone.sees('That file could not be read as a photo. Try another.');
  await pick(await clearPng(), HEIC, jpeg(await samplePhoto()));
  await phone.sees(/^1 of 3 photos not added\. This browser cannot open HEIC photos\. Export it as a JPEG/);
  await phone.tap('Send');
  await phone.sees('Sent');
  await phone.badge(0);

  const [{ photoIds }] = await defectsOf(fleet);
  expect(photoIds).toHaveLength(2);
  expect(await firstPixel(await fleet.manager.api.downloadPhoto({ id: photoIds[0], size: 'full' }))).toEqual([
    255, 255, 255,
  ]);
});

test('so does the portal', async ({ fleet, openPortal }) => {
  const { id } = await fleet.manager.raise(await fleet.addVehicle('AB12CDE'));
  const page = await openPortal(fleet.manager, `/defects/${id}`);
  await button(page, 'Add note').click();
  const form = dialog(page, 'Add note');
  await form.locator('input[type=file]').setInputFiles(HEIC);
  await expectText(form, 'This browser cannot open HEIC photos');

  await form.locator('input[type=file]').setInputFiles(await clearPng());
  const [, base64] = (await form.getByAltText('Photo 1').getAttribute('src')).split(',');
  expect(await firstPixel(Buffer.from(base64, 'base64'))).toEqual([255, 255, 255]);
});

test('the viewer turns with a swipe and zooms with a pinch', async ({ fleet, openApp }) => {
  const { manager } = fleet;
  const photoIds = [await manager.uploadPhoto(), await manager.uploadPhoto()];
  await manager.raise(await fleet.addVehicle('AB12CDE'), { photoIds });
  const phone = await openApp(manager);
  await phone.tab('Defects');
  await phone.open('AB12CDE');
  await phone.tap('Photo 1 of 2');
  await waitForPhotos(phone, 3);

  const screen = await phone.page.context().newCDPSession(phone.page);
  const touch = (type, xs) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ id, x, y: 420 })) });
  async function slide(fingersAt) {
    await touch('touchStart', fingersAt(0));
    for (let step = 1; step <= 10; step += 1) await touch('touchMove', fingersAt(step));
    await touch('touchEnd', []);
  }

  await slide((step) => [320 - step * 25]);
  const picture = phone.page.getByRole('dialog', { name: 'Photo 2 of 2' }).locator('img');
  await picture.waitFor();
  await slide((step) => [170 - step * 12, 220 + step * 12]);
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(600);
});
