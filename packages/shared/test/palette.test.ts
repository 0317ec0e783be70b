import { expect, it } from 'vitest';
import { PALETTES } from '../src';

/** As WCAG 2 defines them. */
function luminance(colour: string): number {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const level = Number.parseInt(colour.slice(start, start + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours: [string, string]): number {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#ffffff', '#767676')).toBeCloseTo(4.54);
});

it.each(Object.entries(PALETTES))(
  'keeps 4.5:1 for every text on every ground in the %s palette',
  (_, palette) => {
    const { page, card, words, quietWords, onInk } = palette;
    const hues = Object.values(palette).filter((value) => typeof value === 'object');
    const pairs = hues.flatMap(({ ink, tint }) => [
      [onInk, ink],
      ...[ink, words, quietWords].flatMap((text) => [page, card, tint].map((ground) => [text, ground])),
    ]);
    expect(pairs).toHaveLength(60);
    expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
  },
);
