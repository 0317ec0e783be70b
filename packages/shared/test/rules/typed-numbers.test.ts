import { describe, expect, it } from 'vitest';
import {
  formatPressure,
  fromKpa,
  readOdometer,
  readPressure,
  readTread,
  suspectedUnit,
  toKpa,
} from '../../src';

describe('tread', () => {
  it.each([
    ['1,9', 1.9],
    ['1.9', 1.9],
    ['١٫٢', 1.2],
    ['۱٫۹', 1.9],
    ['１０．５', 10.5],
    [' 12 ', 12],
    [',5', 0.5],
    ['5.', 5],
    ['1.50', 1.5],
    ['0', 0],
    ['30', 30],
    ['', null],
    ['  ', null],
  ])('reads "%s" as %s', (text, value) => expect(readTread(text)).toEqual({ value }));

  it.each([
    ['1.55', 'Tread takes one decimal place'],
    ['30.1', 'Tread must be 0 to 30 mm'],
    ['-1', 'Tread must be 0 to 30 mm'],
    ...['1,2,3', '1 2', '1e1', '0x10', '.', 'Infinity', '4mm'].map((text) => [
      text,
      'Enter a number, such as 4.5',
    ]),
  ])('refuses "%s": %s', (text, error) => expect(readTread(text)).toEqual({ value: null, error }));

  it('accepts every tenth from 0 to 30', () => {
    for (let tenths = 0; tenths <= 300; tenths += 1)
      expect(readTread((tenths / 10).toFixed(1))).toEqual({ value: tenths / 10 });
  });
});

describe('pressure', () => {
  it.each([
    ['', 'kPa', null],
    ['0', 'kPa', 0],
    ['812,5', 'kPa', 812.5],
    ['1,200', 'kPa', 1200],
    ['1 050', 'kPa', 1050],
    ['1', 'psi', 6.895],
    ['91,9', 'psi', 633.628],
    ['174', 'psi', 1199.688],
  ])('reads "%s" %s as %s kPa', (text, unit, value) => expect(readPressure(text, unit)).toEqual({ value }));

  it.each([
    ['1201', 'kPa'],
    ['174.1', 'psi'],
    ['-5', 'kPa'],
  ])('refuses %s %s', (text, unit) => {
    expect(readPressure(text, unit).error).toBe('Pressure must be 0 to 1,200 kPa (174 psi)');
  });

  it('shows every tenth of a psi as it was typed', () => {
    for (let tenths = 0; tenths <= 1740; tenths += 1)
      expect(fromKpa(toKpa(tenths / 10, 'psi'), 'psi')).toBe(tenths / 10);
    expect([formatPressure(792.897, 'psi'), formatPressure(792.897, 'kPa')]).toEqual([
      '115 psi',
      '792.9 kPa',
    ]);
  });

  it.each([
    [110, 'kPa', 'psi'],
    [8.5, 'kPa', 'bar'],
    [8.5, 'psi', 'bar'],
    [800, 'psi', 'kPa'],
    [0, 'kPa', null],
    [300, 'kPa', null],
    [600, 'kPa', null],
    [110, 'psi', null],
  ])('suspects %s typed as %s against 800 kPa of being %s', (typed, unit, suspected) => {
    expect(suspectedUnit(typed, unit, 800)).toBe(suspected);
  });
});

describe('odometer', () => {
  it.each([
    ['123456', 123456],
    ['123,456', 123456],
    ['1.234.567', 1234567],
    ['1 234 567', 1234567],
    ['', null],
  ])('reads "%s" as %s', (text, value) => expect(readOdometer(text)).toEqual({ value }));

  it.each([
    ['12,5', 'Enter a whole number'],
    ['1,234.567', 'Enter a number, such as 4.5'],
    ['10000000', 'The odometer must be 0 to 9,999,999 km'],
  ])('refuses "%s": %s', (text, error) => expect(readOdometer(text).error).toBe(error));
});
