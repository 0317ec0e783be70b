import { execFileSync } from 'node:child_process';
import axe from 'axe-core';
import { expect } from 'vitest';

const textOf = async (locator) => (await locator.allInnerTexts()).join(' ').replace(/\s+/g, ' ');

/** Waits for the text, with any run of white space counting as one space. */
export const expectText = (locator, text) => expect.poll(() => textOf(locator)).toMatch(text);

export const expectCount = (locator, count) => expect.poll(() => locator.count()).toBe(count);

/** Colours and sizes are only right once fades and slides have ended. */
const settle = (page) =>
  page.evaluate(async () => {
    const frame = () => new Promise(requestAnimationFrame);
    const isMoving = (animation) =>
      animation.playState === 'running' && animation.effect.getComputedTiming().endTime !== Infinity;
    await document.fonts.ready;
    for (let stillFrames = 0; stillFrames < 8; await frame())
      stillFrames = document.getAnimations().some(isMoving) ? 0 : stillFrames + 1;
  });

/** No serious or critical finding from axe in either colour scheme, and no sideways scrolling. */
export async function expectAccessible(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    // Only the colours differ in the dark.
    const rules = colorScheme === 'dark' && { runOnly: ['color-contrast', 'link-in-text-block'] };
    const { violations } = await page.evaluate(
      (options) => window.axe.run({ resultTypes: ['violations'], iframes: false, ...options }),
      rules,
    );
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
      );
    expect.soft(findings, `${page.url()} in ${colorScheme}`).toEqual([]);
  }
  const width = await page.evaluate(() => document.documentElement.scrollWidth);
  expect.soft(width, `the width of ${page.url()}`).toBeLessThanOrEqual(page.viewportSize().width);
}

/** The document that the page last handed to the print dialogue. */
export const printedHtml = (page) => page.locator('#print-frame').getAttribute('srcdoc');

export async function pdfOf(page, html) {
  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  const pdf = await sheet.pdf({ preferCSSPageSize: true });
  await sheet.close();
  return pdf;
}

/** Needs Poppler's pdftotext. */
export const textOfPdf = (pdf) =>
  execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' }).replace(/\s+/g, ' ');
