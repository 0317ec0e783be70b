/** Two phones in like fleets. One hand taps once and the other twice, and the screens must stay alike. */
import { expect } from 'vitest';

const CONTROLS = 'button, [role=radio], [role=checkbox], [role=switch]';
const GAPS_MS = [80, 150, 350];

/** Touches carry their own time, so the screen can redraw between two however slow the machine is. */
async function fingerOn({ page }) {
  const screen = await page.context().newCDPSession(page);
  let clock = 0;
  return async (point, afterMs) => {
    clock = afterMs ? clock + afterMs : Math.max(clock + 1000, Date.now());
    const timestamp = clock / 1000;
    await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
  };
}

const appearance = async ({ page }) =>
  (await page.locator('body').ariaSnapshot())
    .replace(/\b[0-9A-Z]{3}-[0-9A-Z]{3}\b/g, 'a reference')
    .replace(/\d\d:\d\d|just now|\d+ min( ago)?/g, 'a time') +
  (await page.evaluate(() => document.querySelector(':is(input, textarea):focus')?.ariaLabel));

/** An open sheet covers the rest. */
async function inReach({ page }) {
  const sheets = page.getByRole('dialog');
  return (await sheets.count()) > 0 ? sheets.last() : page.locator('#root');
}

const labelsInReach = async (phone, selector) =>
  (await inReach(phone))
    .locator(selector)
    .evaluateAll((controls) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true], :disabled'))
        .flatMap((control) => control.ariaLabel ?? []),
    );

export async function twinPhones(steady, clumsy) {
  const both = (work) => Promise.all([steady, clumsy].map(work));
  const [touchSteady, touchClumsy] = await both(fingerOn);
  const seen = new Set();
  const tapped = new Set();
  let taps = 0;

  async function expectAlike(message) {
    await expect
      .poll(
        async () => {
          const [expected, actual] = await both(appearance);
          expect(actual).toBe(expected);
          return true;
        },
        { message, interval: 20 },
      )
      .toBe(true);
  }

  async function placeOf(phone, name) {
    const control = ['button', 'radio', 'checkbox', 'switch']
      .map((role) => phone.control(role, name))
      .reduce((all, one) => all.or(one))
      .last();
    await control.tap({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    if (phone === clumsy) tapped.add(await control.getAttribute('aria-label'));
    return { x: x + width / 2, y: y + height / 2 };
  }

  async function tap(...names) {
    for (const name of names) {
      const [once, twice] = await both((phone) => placeOf(phone, name));
      await Promise.all([touchSteady(once), touchClumsy(twice)]);
      await expectAlike(`one tap on ${name}`);
      await touchClumsy({ x: twice.x + 3, y: twice.y + 4 }, GAPS_MS[taps++ % GAPS_MS.length]);
      await expectAlike(`a second tap on ${name}`);
    }
  }

  return {
    both,
    tap,
    /** Taps each chip and switch in reach. Its buttons must be tapped by name before `expectAllTapped`. */
    async tapChoices(...except) {
      for (const label of await labelsInReach(clumsy, CONTROLS)) seen.add(label);
      for (const label of await labelsInReach(clumsy, '[aria-checked]')) {
        if (!except.includes(label)) await tap(label);
      }
    },
    expectAllTapped: () => expect([...seen].filter((label) => !tapped.has(label))).toEqual([]),
  };
}
