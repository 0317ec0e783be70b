import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { applyEvent, defectRecordHtml, raiseDefect } from '../src';

const at = '2027-03-10T12:00:00.000Z';
const by = (name) => ({ author: { id: randomUUID(), name }, receivedAt: at });
const raise = (fields = {}) =>
  raiseDefect(
    {
      id: randomUUID(),
      positionCode: 'A2-LI',
      category: 'damage',
      severity: 'critical',
      photoIds: [],
      raisedAt: at,
      ...fields,
    },
    { id: randomUUID(), orgId: randomUUID(), registration: 'AB12CDE' },
    by('Sample Inspector'),
  );
const act = (defect, action, fields = {}) =>
  applyEvent(
    defect,
    { id: randomUUID(), action, at, revision: 0, photoIds: [], ...fields },
    by('Sample Fitter'),
  );
const print = (defect, photos = []) =>
  defectRecordHtml({ defect, organisationName: 'Sample Haulage', photoUrls: new Map(photos) });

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
  const acknowledged = act(raise({ photoIds: ['report'] }), 'acknowledge');
  const resolved = act(acknowledged, 'resolve', { note: 'Tyre replaced', photoIds: ['repair'] });
  const html = print(act(resolved, 'reject', { note: 'Seen before' }), [
    ['report', 'blob:report'],
    ['repair', 'blob:repair'],
  ]);
  expect(html).toMatch(/Resolved<\/b>.*Tyre replaced.*Photo 2/);
  expect(html).toMatch(/Rejected<\/b>.*Arrived too late.*Seen before/);
  expect(html).toContain('<img src="blob:repair" alt="Photo 2"');
  expect(html).not.toContain('Do not drive');
});

test('photos that have not arrived are counted, not drawn', () => {
  const html = print({ ...raise({ photoIds: ['a', 'b'] }), pendingPhotoIds: ['a', 'b'] });
  expect(html).toContain('2 photos still to arrive');
  expect(html).not.toContain('<img');
});

test('descriptions and notes stay text', () => {
  const html = print(act(raise({ description: 'Tread <i>1 mm</i>' }), 'note', { note: '</td> & more' }));
  expect(html).toContain('Tread &lt;i&gt;1 mm&lt;/i&gt;');
  expect(html).toContain('&lt;/td&gt; &amp; more');
});
