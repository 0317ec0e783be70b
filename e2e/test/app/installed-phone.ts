/** `test`, with a server that really stops, and a phone's browser that keeps its profile and service worker. */
/* eslint-disable no-empty-pattern -- Vitest reads a fixture's needs from this pattern, even when it has none. */
import { join } from 'node:path';
import { expect, test as base } from 'vitest';
import { launchPhoneBrowser } from '../support/browser';
import { createFleet, samplePhoto } from '../support/fleet';
import { install } from '../support/installation';
import { phoneOn } from './phone';

export const test = base
  .extend('server', async ({}, { onCleanup }) => {
    const server = await install();
    onCleanup(server.remove);
    return server;
  })
  .extend('fleet', async ({ server }) => {
    const fleet = await createFleet(server);
    await fleet.addVehicle('AB12CDE');
    return fleet;
  })
  /** Closes the browser if it is running, and starts it again on that page. */
  .extend('launch', ({ server }, { onCleanup }) => {
    const problems = [];
    let browser;
    onCleanup(async () => {
      await browser?.close();
      expect(problems).toEqual([]);
    });
    return async (url = '/app/') => {
      await browser?.close();
      browser = await launchPhoneBrowser(join(server.folder, 'profile'), server.url, problems);
      const phone = phoneOn(await browser.newPage());
      await phone.page.goto(url);
      return phone;
    };
  })
  .extend('installed', async ({ server, fleet, launch }) => {
    const phone = await launch();
    await phone.signIn(fleet.manager.email, server.codeFor);
    await phone.tab('Vehicles');
    await phone.card('AB12CDE').waitFor();
    await phone.tab('Today');
    await isStored(phone);
    return phone;
  });

export const isStored = ({ page }) => page.waitForFunction(() => navigator.serviceWorker.controller);

export async function startReport(phone, fault = 'Leaking valve') {
  await phone.tap('Report defect');
  await phone.tap('AB12CDE');
  await phone.choose(fault);
}

export async function fillReport(phone) {
  await startReport(phone);
  await phone.addPhoto(await samplePhoto());
}

export async function queueReport(phone) {
  await fillReport(phone);
  await phone.tap('Send');
  await phone.badge(2);
}

/** A page under test is always in front, so it is told what a phone would tell it. */
export const setHidden = ({ page }, isHidden) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
