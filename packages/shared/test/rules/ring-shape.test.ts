import { expect, test } from 'vitest';
import { pointOnPicture, ringCircles } from '../../src';

const FRAME = { width: 300, height: 600 };

test.each([
  [
    { width: 1200, height: 1600 },
    { x: 75, y: 400 },
    { x: 0.25, y: 0.75 },
  ],
  [{ width: 1200, height: 1600 }, { x: 75, y: 99 }, null],
  [
    { width: 400, height: 1600 },
    { x: 225, y: 0 },
    { x: 1, y: 0 },
  ],
  [{ width: 400, height: 1600 }, { x: 226, y: 0 }, null],
])('on a picture of %j, a tap at %j is at %j', (picture, tap, expected) => {
  expect(pointOnPicture(tap, FRAME, picture)).toEqual(expected);
});

test('a ring is at the same place and of the same share on a thumbnail as on the photo', () => {
  const ring = { photoId: 'sample', x: 0.25, y: 0.5 };
  const [large] = ringCircles(ring, { width: 1600, height: 1000 });
  const [small] = ringCircles(ring, { width: 320, height: 200 });

  expect([large, small]).toMatchObject([
    { cx: 400, cy: 500, r: expect.closeTo(140) },
    { cx: 80, cy: 100, r: expect.closeTo(28) },
  ]);
});
