import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

export const DESKTOP = { viewport: { width: 1280, height: 800 } };
export const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true };

function chromiumPath() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return found;
}

const launchOptions = () => ({
  executablePath: chromiumPath(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    // No other host can be reached. A route could say the same, but would turn off the browser's caches.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
});

const REGION = { locale: 'en-GB', timezoneId: 'Europe/London' };

export const launchBrowser = () => chromium.launch(launchOptions());

function reportProblems(context, problems) {
  context.setDefaultTimeout(20_000);
  context.on('weberror', (event) => problems.push(`Page error: ${event.error().stack}`));
  // The server's policy stops most requests to other hosts before they are made, and says so only in the console.
  context.on('console', (message) => {
    if (/Content.Security.Policy/i.test(message.text())) problems.push(message.text());
  });
}

/** A browser profile of its own. Page errors, and requests to any other host, are added to `problems`. */
export async function watchedContext(browser, baseURL, options, problems) {
  const context = await browser.newContext({
    ...DESKTOP,
    ...REGION,
    baseURL,
    // Drawn in software, animations are most of what a test costs.
    reducedMotion: 'reduce',
    // Requests that a service worker makes or answers would pass a test's routes by.
    serviceWorkers: 'block',
    ...options,
  });
  reportProblems(context, problems);
  context.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(`${baseURL}/`))
      problems.push(`Request to another host: ${url}`);
  });
  return context;
}

/** A phone's browser, with its service worker and HTTP cache, whose profile is kept in that folder. */
export async function launchPhoneBrowser(profileFolder, baseURL, problems) {
  const context = await chromium.launchPersistentContext(profileFolder, {
    ...launchOptions(),
    ...PHONE,
    ...REGION,
    baseURL,
  });
  reportProblems(context, problems);
  return context;
}
