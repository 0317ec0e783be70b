/** Retakes the README's pictures from the sample fleet. Build first. */
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { phoneOn } from './test/app/phone';
import { DESKTOP, PHONE, launchBrowser } from './test/support/browser';
import { startServer } from './test/support/server';

const FOLDER = fileURLToPath(new URL('../docs/images/', import.meta.url));
const GAP = 20;

const server = await startServer({}, 'demo');
const browser = await launchBrowser();

const newPage = async (options) => (await browser.newContext({ ...options, baseURL: server.url })).newPage();

async function openApp(email, options = {}) {
  const phone = phoneOn(await newPage({ ...PHONE, ...options }));
  await phone.page.goto('/app/');
  await phone.signIn(email, server.codeFor);
  return phone;
}

async function pictureOf(page) {
  await page.waitForTimeout(2000);
  return page.screenshot();
}

async function saveSideBySide(name, pictures, { width, height }) {
  const sheet = { width: pictures.length * (width + GAP) + GAP, height: height + 2 * GAP };
  await sharp({ create: { ...sheet, channels: 3, background: '#d9d9d9' } })
    .composite(pictures.map((input, index) => ({ input, left: GAP + index * (width + GAP), top: GAP })))
    .png({ palette: true })
    .toFile(FOLDER + name);
}

try {
  await mkdir(FOLDER, { recursive: true });
  const inspector = await openApp('inspector@example.com');
  const pictures = [await pictureOf(inspector.page)];
  await inspector.tap('Report defect');
  await inspector.tap(/^AB21 SMP/);
  await inspector.choose('Bulge');
  await inspector.tyre('A2-LI');
  pictures.push(await pictureOf(inspector.page));
  await inspector.tap('Back');
  await inspector.answer('Discard');
  await inspector.open('Overdue');
  await inspector.tap('Next');
  for (const [label, mm] of Object.entries({ Inner: '1.2', Centre: '2.0', Outer: '2.1' })) {
    await inspector.type(`${label} (mm)`, mm);
  }
  pictures.push(await pictureOf(inspector.page));
  pictures.push(await pictureOf((await openApp('maintenance@example.com', { colorScheme: 'dark' })).page));
  await saveSideBySide('app.png', pictures, PHONE.viewport);

  const portal = await newPage(DESKTOP);
  const email = 'manager@example.com';
  await portal.request.post('/auth/portal/verify', { data: { email, code: await server.codeFor(email) } });
  await portal.goto('/portal/');
  await saveSideBySide('portal.png', [await pictureOf(portal)], DESKTOP.viewport);
} finally {
  await browser.close();
  await server.stop();
}
