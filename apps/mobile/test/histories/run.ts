import fc from 'fast-check';
import { test } from 'vitest';

const choice = fc.noBias(fc.nat(5039));

/**
 * Plays seeded histories of steps, each step as likely as its weight. HISTORIES and HISTORY_SEED make a longer
 * or a different run. `play` returns how much its history put to the test.
 */
export function testHistories(title: string, { count, weights, phones, length, play, expectInAll }) {
  const numRuns = Number(process.env.HISTORIES ?? count);
  const names = Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));
  const step = fc.record({
    name: fc.noBias(fc.constantFrom(...names)),
    phone: fc.noBias(fc.nat(phones - 1)),
    choices: fc.tuple(choice, choice, choice),
  });
  test(`${title}, in ${numRuns} random histories`, { timeout: 300_000 + numRuns * 2000 }, async () => {
    let total = 0;
    const histories = fc.array(fc.noShrink(step), { minLength: 1, maxLength: length, size: 'max' });
    const property = fc.asyncProperty(histories, async (history) => void (total += await play(history)));
    await fc.assert(property, {
      numRuns,
      seed: Number(process.env.HISTORY_SEED ?? 1),
      includeErrorInReport: true,
    });
    expectInAll(total / numRuns);
  });
}
