import { expect, it } from 'vitest';
import { shrinkTo } from '../../src';

it.each([
  [3000, 4000, { height: 1600 }],
  [4000, 3000, { width: 1600 }],
  [1601, 1601, { width: 1600 }],
  [1600, 1200, null],
  [800, 600, null],
])('shrinks %s×%s to %j', (width, height, expected) => expect(shrinkTo({ width, height })).toEqual(expected));
