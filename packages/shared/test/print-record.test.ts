import { expect, test } from 'vitest';
import { DEFAULT_SETTINGS, defectRecordHtml, withRepairs } from '../src';
import { TUESDAY, VEHICLE, act, found, raise as raiseAny, repair } from './support/receipts';
import { newId } from './support/samples';

const raise = (fields = {}) =>
  raiseAny({ positionCode: 'A2-LI', category: 'damage', severity: 'critical', ...fields });
const print = (defect, photos = [], more = {}) =>
  defectRecordHtml({ defect, organisationName: 'Sample Haulage', photoUrls: new Map(photos), ...more });
const [FIRST, SECOND] = [newId(), newId()];

test('the record names the defect and its tyre, and warns while it grounds the vehicle', () => {
  const defect = raise();
  const html = print(defect);
  expect(html).toContain(`Defect ${defect.reference} on AB12CDE`);
  expect(html).toContain('A2-LI · Axle 2, left inner');
  expect(html).toContain('by Sample Inspector');
  expect(html).toContain('Do not drive');
  expect(html).not.toMatch(/Location|Photos|null|undefined|false/);
});

test('the history keeps the repair, its photo and an action that came too late', () => {
  const acknowledged = act(raise({ photoIds: [FIRST] }), 'acknowledge');
  const resolved = act(acknowledged, 'resolve', { note: 'Tyre replaced', photoIds: [SECOND] });
  const html = print(act(resolved, 'reject', { note: 'Seen before' }), [
    [FIRST, 'blob:report'],
    [SECOND, 'blob:repair'],
  ]);
  expect(html).toMatch(/Resolved<\/b>.*Tyre replaced.*Photo 2/);
  expect(html).toMatch(/Rejected<\/b>.*Arrived too late.*Seen before/);
  expect(html).toContain('<img src="blob:repair" alt="Photo 2"');
  expect(html).not.toContain('Do not drive');
});

test('photos that have not arrived are counted, not drawn', () => {
  const html = print({ ...raise({ photoIds: [FIRST, SECOND] }), pendingPhotoIds: [FIRST, SECOND] });
  expect(html).toContain('2 photos still to arrive');
  expect(html).not.toContain('<img');
});

test('descriptions and notes stay text', () => {
  const html = print(act(raise({ description: 'Tread <i>1 mm</i>' }), 'note', { note: '</td> & more' }));
  expect(html).toContain('Tread &lt;i&gt;1 mm&lt;/i&gt;');
  expect(html).toContain('&lt;/td&gt; &amp; more');
});

test('a replacement shows its figures, the tyre’s new state, the holder and the last odometer', () => {
  const figures = { outcome: 'replaced', removedTreadMm: 8, treadMm: 14, pressureKpa: 800, dateCode: '2326' };
  const defect = {
    ...repair(raise({ positionCode: 'A1-LO' }), { repair: figures }),
    fleetNumber: 'T-7',
    depotName: 'North',
  };
  const vehicle = withRepairs(
    { ...VEHICLE, odometerKm: 154754, odometerAt: TUESDAY },
    [defect],
    DEFAULT_SETTINGS,
  );
  const html = print(defect, [], { vehicle, pressureUnit: 'psi' });
  for (const fact of [
    'T-7',
    'North',
    'Axle 1, left<',
    '154,754 km on 9 Mar 2027',
    'Taken off at 8.0 mm',
    'Tread now 14.0 mm',
    'Pressure now 116 psi',
    'Date code 2326',
  ])
    expect(html).toContain(fact);
  expect(html).toMatch(/Tyre now<\/th>\n.*>OK</);
  expect(html).toMatch(/Assigned to<\/th>\n.*>Sample Fitter</);
});

test('it leads with the worst cause, and warns when another defect grounds the vehicle', () => {
  const bulge = found(
    { tags: ['bulge'] },
    TUESDAY,
    raise({ positionCode: 'A1-LO', severity: 'low', description: 'Scuff' }),
  );
  expect(print(bulge)).toContain('Bulge. Scuff');
  expect(print(repair(raise()), [], { unresolved: [bulge] })).toContain('Do not drive');
});
