import { onPath } from './shell.js';

export const NO_CHROMIUM = 'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.';

export const chromiumPath =
  process.env.CHROMIUM_PATH ||
  onPath('chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable');

/** The whole browser builds a window and an address bar for each profile, which costs more than most tests do. */
export const headlessPath = onPath('chromium-headless-shell', 'chrome-headless-shell') ?? chromiumPath;
