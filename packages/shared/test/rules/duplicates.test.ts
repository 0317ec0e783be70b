import { describe, expect, it } from 'vitest';
import { defectSummary, eventNotice, eventTitle, groundsVehicle, possibleOriginals } from '../../src';
import { DEPUTY, MONDAY, VAN, act, found, raise, record, repair } from '../support/receipts';
import { newId, tread } from '../support/samples';

const report = (fault, category, severity, fields = {}) =>
  raise({ fault, category, severity, description: '', ...fields });
const cut = (fields = {}) => report('cut', 'damage', 'critical', fields);
const valve = (fields = {}) => report('leakingValve', 'valve', 'low', fields);
const merge = (duplicate, original, options = {}) =>
  record(duplicate, 'reject', { duplicateOf: original.id, defects: [original], ...options });

describe('rejecting a duplicate', () => {
  it('makes a low valve defect critical, with the cut’s words, photos and rings', () => {
    const photoIds = [newId()];
    const rings = [{ photoId: photoIds[0], x: 0.2, y: 0.8 }];
    const [rejected, original] = merge(cut({ description: 'To the cords', photoIds, rings }), valve());
    expect(rejected).toMatchObject({ status: 'rejected', duplicateOf: original.id });
    expect(original).toMatchObject({ status: 'open', severity: 'critical', revision: 1, rings });
    expect(original.events[1]).toMatchObject({ action: 'merged', note: 'Cut. To the cords', photoIds });
    expect(defectSummary(original)).toBe('Cut. To the cords. Leaking valve');
    expect([rejected, original].map(({ events }) => eventTitle(events[1]))).toEqual([
      `Rejected as a duplicate of ${original.reference}`,
      `Took in duplicate ${rejected.reference}`,
    ]);
  });

  it('says which tyre the duplicate was on, if it was another', () => {
    expect(defectSummary(merge(cut({ positionCode: 'A2-RO' }), valve())[1])).toBe(
      'Cut (A2-RO). Leaking valve',
    );
  });

  it('keeps measured figures, and the original’s lead over a vaguer twin', () => {
    const worn = found(tread(1.2), MONDAY);
    expect(defectSummary(merge(report('wornTread', 'tread', 'medium'), worn)[1])).toMatch(/^Tread 1\.2/);
    expect(defectSummary(merge(report(null, 'damage', 'critical'), cut())[1])).toMatch(/^Cut/);
  });

  it('leaves one open when two managers each reject one of two twins', () => {
    const [first, second] = [1, 2].map(() => report('bulge', 'damage', 'critical'));
    const [rejected, original] = merge(first, second);
    for (const seen of [second, original]) {
      const [kept, ...others] = merge(original, rejected, { by: DEPUTY, seen });
      expect([groundsVehicle(kept), others]).toEqual([true, []]);
      expect(eventNotice(kept, kept.events.at(-1).id)).toMatch(/that it repeats has closed.*still open/);
    }
  });

  it('does not apply unless it names another unresolved defect of that vehicle', () => {
    const duplicate = cut();
    const unfit = [duplicate, repair(cut()), { ...cut(), vehicleId: VAN.id }];
    for (const original of unfit) expect(merge(duplicate, original)).toMatchObject([{ status: 'open' }]);
    expect(act(duplicate, 'reject', { duplicateOf: newId() }).status).toBe('open');
    const [elsewhere, sameTyre] = [cut({ positionCode: 'A1-RO' }), valve()];
    expect(possibleOriginals(duplicate, [...unfit, elsewhere, sameTyre])).toEqual([sameTyre, elsewhere]);
  });

  it('carries the fault along a chain', () => {
    const [, middle] = merge(cut(), valve());
    const [, last] = merge(middle, report('wornTread', 'tread', 'low'));
    expect([last.severity, defectSummary(last)]).toEqual(['critical', 'Cut. Leaking valve. Worn tread']);
  });

  it('stops a repair of the original that was made without knowing of it', () => {
    const seen = act(cut(), 'acknowledge');
    expect(act(merge(valve(), seen)[1], 'resolve', { seen }).status).toBe('acknowledged');
  });

  it('does not apply over a finding that its author has not seen', () => {
    const seen = found(tread(1.2), MONDAY);
    expect(merge(found(tread(1.1), MONDAY, seen), valve(), { seen })).toMatchObject([{ status: 'open' }]);
  });

  describe('from a phone of the first release', () => {
    const original = valve({ id: '029b6624-0000-4000-8000-000000000000' });
    const reject = (note, defects) => record(cut(), 'reject', { seenEventId: undefined, note, defects });

    it.each(['Duplicate of 0AD-PC9', 'same as oadpc9'])('is understood from the reason "%s"', (note) => {
      expect(reject(note, [original])).toMatchObject([
        { duplicateOf: original.id },
        { severity: 'critical' },
      ]);
      expect(reject(note, [repair(original)])).toMatchObject([{ status: 'open' }]);
    });

    it('does not apply when the defect that it names has yet to arrive', () => {
      expect(reject('Duplicate of 0AD-PC9', [])).toMatchObject([{ status: 'open' }]);
      expect(reject('Raised in error', [original])).toMatchObject([{ status: 'rejected' }]);
    });
  });
});
