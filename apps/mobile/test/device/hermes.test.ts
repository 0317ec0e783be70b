/** The shared libraries, run without the parts of Node that the phone's engine lacks. */
import { derivedId, indexVehicles, t } from '@fleet-tyres/shared';

test('these tests run without what the phone lacks', () => {
  expect([globalThis.crypto, Intl.PluralRules, Array.prototype.toSorted]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('an id is derived as the server derives it, with no crypto', () => {
  expect(derivedId('a')).toBe('a67054b5-30e8-5f04-b8df-c1608368943c');
});

test('English plurals are right, with no plural rules', () => {
  expect([1, 2].map((count) => t('photosToArrive', { count }))).toEqual([
    '1 photo still to arrive',
    '2 photos still to arrive',
  ]);
});

test('a near miss finds its vehicle', () => {
  const vehicles = ['AB12CDE', 'XY99ZZZ'].map((registration) => ({ registration, fleetNumber: null }));
  expect(indexVehicles(vehicles).similar('ab12 cdf')).toEqual([vehicles[0]]);
});
