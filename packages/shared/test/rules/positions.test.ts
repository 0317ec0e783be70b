import { expect, it } from 'vitest';
import {
  LAYOUT_CODES,
  axlesOf,
  inWalkOrder,
  layoutName,
  positionName,
  positionsFor,
  vehicleInputSchema,
} from '../../src';
import { newId, vehicleInput } from '../support/samples';

it('offers nine layouts, each of which makes a valid vehicle', () => {
  expect(LAYOUT_CODES.join(' ')).toBe('2-2 2-4 4-4 2-2-2 2-2-4 2-4-2 2-4-4 4-4-4 2-2-4-4');
  for (const layoutCode of LAYOUT_CODES)
    expect(vehicleInputSchema.safeParse(vehicleInput(newId(), { layoutCode })).error).toBeUndefined();
});

it('names layouts and positions', () => {
  expect(['2-4', '2-4-4'].map(layoutName)).toEqual(['2-axle 6-tyre', '3-axle 10-tyre']);
  expect(positionName('A2-LI')).toBe('Axle 2, left inner');
  expect(['A1-LO', 'A1-RO', 'A2-LO'].map((code) => positionName(code, '2-4'))).toEqual([
    'Axle 1, left',
    'Axle 1, right',
    'Axle 2, left outer',
  ]);
});

it('gives single tyres the outer places, and twins the inner ones too', () => {
  expect(axlesOf('2-4')).toEqual([
    ['A1-LO', 'A1-RO'],
    ['A2-LO', 'A2-LI', 'A2-RI', 'A2-RO'],
  ]);
});

it('gives each position the target of its axle', () => {
  expect(positionsFor('2-4', (axle) => 700 + axle).map(({ targetKpa }) => targetKpa)).toEqual([
    701, 701, 702, 702, 702, 702,
  ]);
});

it('walks down the left side and back up the right', () => {
  const walk = inWalkOrder(positionsFor('2-4-4', () => 800)).map(({ code }) => code);
  expect(walk.join(' ')).toBe('A1-LO A2-LO A2-LI A3-LO A3-LI A3-RO A3-RI A2-RO A2-RI A1-RO');
});

it('refuses positions that are not exactly those of the layout', () => {
  const [first, second, ...rest] = positionsFor('2-4', () => 800);
  for (const positions of [
    [second, ...rest],
    [first, first, ...rest],
    [{ ...first, axle: 2 }, second, ...rest],
  ])
    expect(vehicleInputSchema.safeParse(vehicleInput(newId(), { positions })).error.issues).toMatchObject([
      { path: ['positions'] },
    ]);
});
