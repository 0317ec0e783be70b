import { PHONE } from '../support/browser';
import { test as base } from '../support/fixtures';
import { phoneOn } from './phone';

/** `test`, with `openApp(person)`: a phone-sized browser profile of its own, signed in through the screens. */
export const test = base.extend('openApp', ({ server, newPage }) => async (person, options = {}) => {
  const phone = phoneOn(await newPage({ ...PHONE, ...options }));
  await phone.page.goto('/app/');
  await phone.signIn(person.email, server.codeFor);
  return phone;
});

export const defectsOf = async ({ manager }) => (await manager.api.searchDefects({ query: {} })).items;

/** Waits until that many photos on the screen have been drawn. */
export const waitForPhotos = ({ page }, count) =>
  page.waitForFunction(
    (expected) =>
      [...document.images].filter((image) => image.naturalWidth > 0 && image.checkVisibility()).length ===
      expected,
    count,
  );
