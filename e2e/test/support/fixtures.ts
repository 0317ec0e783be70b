/** `test`, with Chromium, a real server for each file, and an empty organisation for each test. */
/* eslint-disable no-empty-pattern -- Vitest reads a fixture's needs from this pattern, even when it has none. */
import { expect, test as base } from 'vitest';
import { launchTestBrowser, watchedContext } from './browser';
import { createFleet } from './fleet';
import { startServer } from './server';

export const test = base
  .extend('serverSettings', { scope: 'file' }, ({}) => ({}))
  .extend('server', { scope: 'file' }, async ({ serverSettings }, { onCleanup }) => {
    const server = await startServer(serverSettings);
    onCleanup(server.stop);
    return server;
  })
  .extend('browser', { scope: 'worker' }, async ({}, { onCleanup }) => {
    const browser = await launchTestBrowser();
    onCleanup(() => browser.close());
    return browser;
  })
  .extend('fleet', ({ server }) => createFleet(server))
  .extend('newPage', ({ server, browser }, { onCleanup }) => {
    const problems = [];
    const contexts = [];
    onCleanup(async () => {
      await Promise.all(contexts.map((context) => context.close()));
      expect(problems).toEqual([]);
    });
    return async (options = {}) => {
      const context = await watchedContext(browser, server.url, options, problems);
      contexts.push(context);
      return context.newPage();
    };
  })
  .extend('openPortal', ({ server, newPage }) => async ({ email }, path = '/', options = {}) => {
    const page = await newPage(options);
    const data = { email, code: await server.codeFor(email) };
    await page.request.post('/auth/portal/verify', { data, failOnStatusCode: true });
    await page.goto(`/portal${path}`);
    return page;
  });
