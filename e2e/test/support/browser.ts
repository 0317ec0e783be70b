import { chromium } from 'playwright-core';
import { NO_CHROMIUM, chromiumPath, headlessPath } from '../../../scripts/chromium.js';

export const DESKTOP = { viewport: { width: 1280, height: 800 } };
export const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true };

const ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  // No other host can be reached. A route could say the same, but would turn off the browser's caches.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

function launchOptions(executablePath) {
  if (!executablePath) throw new Error(NO_CHROMIUM);
  return { executablePath, args: ARGUMENTS };
}

const REGION = { locale: 'en-GB', timezoneId: 'Europe/London' };

/** The browser that users have, for benchmarks and screenshots. */
export const launchBrowser = () => chromium.launch(launchOptions(chromiumPath));

export const launchTestBrowser = () => chromium.launch(launchOptions(headlessPath));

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
    // The headless shell installs no apps.
    ...launchOptions(chromiumPath),
    ...PHONE,
    ...REGION,
    baseURL,
  });
  reportProblems(context, problems);
  return context;
}
