/** Two phones in like fleets. One hand taps once and the other twice, and the screens must stay alike. */
import { expect, vi } from 'vitest';

const GAPS_MS = [80, 150, 350];

/** Runs in the page, where a look at the screen costs far less than a search by role. */
function addEyes() {
  const part = () => [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const inReach = (selector) =>
    [...part().querySelectorAll(selector)].filter(
      (each) => each.checkVisibility() && !each.closest('[aria-hidden=true], [aria-disabled=true]'),
    );
  const controls = () => inReach('button, [aria-checked], [role=tab]');
  const nameOf = (control) => control.ariaLabel ?? control.innerText;

  window.eyes = {
    controls: () =>
      controls().map((each) => ({
        name: nameOf(each),
        isChoice: each.ariaChecked !== null,
      })),
    /** Null while something is being saved or sent, after which the screen will move again. */
    appearance() {
      const text = part().innerText;
      if (inReach('[aria-busy=true]').length > 0 || /Sending$|Will send|to arrive/m.test(text)) return null;
      return [
        text,
        inReach('[aria-checked=true], [role=img]').map(nameOf),
        inReach('input, textarea').map((field) => `${field.value}${field.matches(':focus') ? '|' : ''}`),
      ]
        .join('\n')
        .replace(/\b[0-9A-Z]{3}-[0-9A-Z]{3}\b/g, 'a reference')
        .replace(/\d\d:\d\d|just now|\d+ min( ago)?/gi, 'a time');
    },
    placeOf(name) {
      const control = controls().findLast((each) =>
        typeof name === 'string' ? nameOf(each) === name : name.test(nameOf(each)),
      );
      if (!control) return null;
      control.scrollIntoView({ block: 'nearest' });
      const { left, top, width, height } = control.getBoundingClientRect();
      const point = { x: left + width / 2, y: top + height / 2 };
      const isChosen = control.role === 'radio' && control.ariaChecked === 'true';
      const isOnTop = control.contains(document.elementFromPoint(point.x, point.y));
      return isOnTop ? { point, label: nameOf(control), isChosen } : null;
    },
  };
}

const photoCount = (look) => /Photos \((\d) of/.exec(look)?.[1];

const until = (check) => vi.waitFor(check, { timeout: 20_000, interval: 30 });

async function handOn({ page }) {
  await page.evaluate(addEyes);
  const screen = await page.context().newCDPSession(page);
  const look = () => page.evaluate(() => window.eyes.appearance());
  let clock = 0;
  return {
    look,
    placeOf: (name) =>
      until(async () => {
        const place = await page.evaluate((wanted) => window.eyes.placeOf(wanted), name);
        return place ?? expect.unreachable(`${name} is not in reach on:\n${await look()}`);
      }),
    /** Touches carry their own time, so the screen can redraw between two however slow the machine is. */
    async touch(point, afterMs = 0) {
      clock = afterMs ? clock + afterMs : Math.max(clock + 1000, Date.now());
      const timestamp = clock / 1000;
      await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
      await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
      await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
    },
  };
}

export async function twinPhones(...phones) {
  const [steady, clumsy] = await Promise.all(phones.map(handOn));
  const untapped = new Set();
  const tapped = new Set();
  let taps = 0;

  /** Gives what both screens show, once that is no longer `before`. */
  const alike = (message, before = null) =>
    until(async () => {
      const [expected, actual] = await Promise.all([steady.look(), clumsy.look()]);
      expect(expected, message).not.toBeOneOf([null, before]);
      expect(actual, message).toBe(expected);
      return actual;
    });

  async function tap(...names) {
    for (const name of names) {
      const before = await alike(`before ${name}`);
      const [once, twice] = await Promise.all([steady.placeOf(name), clumsy.placeOf(name)]);
      await Promise.all([steady.touch(once.point), clumsy.touch(twice.point)]);
      await alike(`one tap on ${name}`, once.isChosen ? null : before);
      // The screen can change for another reason before the photo is ready.
      if (name === 'Take photo' || name === 'Library')
        await until(async () => expect(photoCount(await alike(name))).not.toBe(photoCount(before)));
      const { x, y } = twice.point;
      await clumsy.touch({ x: x + 6, y: y + 8 }, GAPS_MS[taps++ % GAPS_MS.length]);
      await alike(`a second tap on ${name}`);
      tapped.add(twice.label);
    }
  }

  return {
    both: (work) => Promise.all(phones.map(work)),
    tap,
    /** Taps each chip and switch in reach. The buttons beside them must be tapped before `expectAllTapped`. */
    async tapChoices(...except) {
      for (const { name, isChoice } of await phones[1].page.evaluate(() => window.eyes.controls())) {
        if (isChoice && !except.includes(name)) await tap(name);
        else untapped.add(name);
      }
    },
    expectAllTapped: () => expect([...untapped].filter((name) => !tapped.has(name))).toEqual([]),
  };
}
