import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  DEFAULT_SETTINGS,
  callsForAlert,
  derivedId,
  faultOf,
  gradeReading,
  isUnresolved,
  severityRank,
  timesSeen,
} from '../../src';
import {
  MONDAY,
  NOW,
  RECEIPT,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
  act,
  assess,
  raise,
  repair,
} from '../support/receipts';
import { newId, reading, tread } from '../support/samples';

const BULGE = { tags: ['bulge'] };
function findingOf(fields, context = {}) {
  const [finding] = assess([fields], context).findings;
  const before = context.defects?.find(({ id }) => id === finding.defect.id);
  return { ...finding, alerts: callsForAlert(finding.defect, before) };
}
const outline = ({ outcome, defect, alerts }): string =>
  `${outcome} ${defect.status} ${defect.severity} ${defect.category} ×${timesSeen(defect)}${alerts ? ' alert' : ''}`;

describe('a failed reading', () => {
  it.each([
    [{ treadMm: [1.2, 2, 2.1] }, 'high tread', 'Tread 1.2/2.0/2.1 mm, below the 1.6 mm limit.'],
    [{ pressureKpa: 0 }, 'high pressure', 'Pressure 0 kPa, 100% below the 800 kPa target.'],
    [{ tags: ['irregular wear', 'cut'] }, 'critical damage', 'Cut.'],
    [
      { ...tread(1), pressureKpa: 600 },
      'high tread',
      'Tread 1.0/1.0/1.0 mm, below the 1.6 mm limit. Pressure 600 kPa, 25% below the 800 kPa target.',
    ],
    [
      { ...tread(1.2), pressureKpa: 600, ...BULGE },
      'critical damage',
      'Bulge. Tread 1.2/1.2/1.2 mm, below the 1.6 mm limit. Pressure 600 kPa, 25% below the 800 kPa target.',
    ],
  ])('%j raises one %s defect', (fields, kind, description) => {
    const { findings } = assess([fields]);
    expect(findings.map(outline)).toEqual([`raised open ${kind} ×1`]);
    expect(findings[0].defect.description).toBe(description);
  });

  it('raises it in the inspector’s name at the finish, with the reading’s photos and a derived id', () => {
    const photoIds = [newId()];
    const { inspection, findings } = assess([{}, { ...BULGE, photoIds }], { lat: 51.5, lng: -0.1 });
    const id = derivedId(inspection.id, 'A2-LO');
    expect(findings[0].defect).toMatchObject({
      id,
      automatic: true,
      raisedBy: RECEIPT.author.id,
      raisedAt: TUESDAY,
      photoIds,
      lat: 51.5,
    });
    expect(inspection.readings.map(({ defectId }) => defectId)).toEqual([null, id]);
  });

  it('flags the defect’s time too when the clock was wrong', () => {
    const finishedAt = '1980-01-06T00:00:00.000Z';
    expect(findingOf(BULGE, { finishedAt }).defect.events).toMatchObject([
      { at: NOW, originalAt: finishedAt },
    ]);
  });

  it('changes nothing when assessed again, whether it raised or linked, even after the repair', () => {
    for (const defects of [[], [raise()]]) {
      const id = newId();
      const resolved = repair(findingOf(tread(1.2), { id, defects }).defect, { at: MONDAY });
      expect(findingOf(tread(1.2), { id, defects: [resolved] })).toMatchObject({
        defect: resolved,
        alerts: false,
      });
    }
  });
});

it('raises nothing for an advisory reading, but can fill in a form from it', () => {
  expect(assess([tread(2)]).findings).toEqual([]);
  expect(faultOf(gradeReading(reading(tread(2)), DEFAULT_SETTINGS))).toMatchObject({
    category: 'tread',
    severity: 'medium',
  });
  expect(faultOf(gradeReading(reading(), DEFAULT_SETTINGS))).toBeNull();
});

describe('an earlier defect', () => {
  const id = newId();
  const monday = findingOf(tread(1.2), { finishedAt: MONDAY }).defect;

  it.each([
    ['found the day before', monday, tread(1.1), TUESDAY, 'linked open high tread ×2'],
    ['acknowledged', act(monday, 'acknowledge'), tread(1.1), TUESDAY, 'linked acknowledged high tread ×2'],
    [
      'of another category',
      raise({ category: 'valve', severity: 'low' }),
      BULGE,
      TUESDAY,
      'raised open critical damage ×1 alert',
    ],
    [
      'on another tyre',
      raise({ positionCode: 'A1-RO' }),
      tread(1.2),
      TUESDAY,
      'raised open high tread ×1 alert',
    ],
    ['on no tyre', raise({ positionCode: null }), tread(1.2), TUESDAY, 'raised open high tread ×1 alert'],
    ['less serious', raise({ severity: 'medium' }), tread(1.2), TUESDAY, 'linked open high tread ×2 alert'],
    ['more serious', raise({ severity: 'critical' }), tread(1.2), TUESDAY, 'linked open critical tread ×2'],
    ['resolved before the reading', repair(monday), tread(1.1), THURSDAY, 'raised open high tread ×1 alert'],
    [
      'resolved at the same instant',
      repair(monday),
      tread(1.1),
      WEDNESDAY,
      'raised open high tread ×1 alert',
    ],
    ['resolved after the reading', repair(monday), tread(1.1), TUESDAY, 'linked resolved high tread ×2'],
    [
      'a scuff resolved after the reading',
      repair(raise({ category: 'damage', severity: 'low' })),
      BULGE,
      TUESDAY,
      'raised open critical damage ×1 alert',
    ],
    ['rejected', act(monday, 'reject'), tread(1.1), TUESDAY, 'raised open high tread ×1 alert'],
    [
      'from this inspection',
      raise({ inspectionId: id, category: 'other' }),
      BULGE,
      TUESDAY,
      'linked open critical other ×1 alert',
    ],
    [
      'from this inspection and resolved',
      repair(raise({ inspectionId: id, severity: 'high' })),
      tread(1),
      THURSDAY,
      'linked resolved high tread ×1',
    ],
    [
      'from this inspection, resolved but less serious',
      repair(raise({ inspectionId: id })),
      tread(1),
      THURSDAY,
      'raised open high tread ×1 alert',
    ],
  ])('%s', (_, earlier, fields, finishedAt, expected) => {
    expect(outline(findingOf(fields, { id, finishedAt, defects: [earlier] }))).toBe(expected);
  });

  it('gains the causes and photos, and no new revision when it is only found again', () => {
    const photoIds = [newId()];
    const risen = findingOf({ ...tread(1.2), photoIds }, { defects: [raise()] }).defect;
    expect(risen).toMatchObject({ revision: 1, description: 'Worn tread', photoIds: [] });
    expect(risen.events[1]).toMatchObject({
      action: 'seen_again',
      at: TUESDAY,
      photoIds,
      note: expect.stringContaining('1.2'),
    });
    expect(findingOf(tread(1.1), { defects: [risen] }).defect.revision).toBe(1);
  });

  it('always leaves a failed reading on a defect that is serious enough, and open unless repaired since', () => {
    const earlier = fc.record({
      category: fc.constantFrom('tread', 'damage', 'valve'),
      severity: fc.constantFrom('low', 'high', 'critical'),
      inspectionId: fc.constantFrom(null, id),
      close: fc.constantFrom(
        (defect) => defect,
        (defect) => act(defect, 'reject'),
        (defect) => repair(defect, { at: MONDAY }),
        (defect) => repair(defect, { at: THURSDAY }),
      ),
    });
    const failure = fc.constantFrom([tread(1), 'high'], [BULGE, 'critical']);
    const property = fc.property(fc.array(earlier, { maxLength: 4 }), failure, (specs, [fields, least]) => {
      const defects = specs.map(({ close, ...each }) => close(raise(each)));
      const { defect } = findingOf(fields, { id, defects });
      expect(severityRank(defect.severity)).toBeGreaterThanOrEqual(severityRank(least));
      if (!isUnresolved(defect))
        expect(defect.resolvedAt > TUESDAY || (defect.resolvedAt && defect.inspectionId === id)).toBe(true);
      expect(findingOf(fields, { id, defects: [...defects].reverse() }).defect).toEqual(defect);
    });
    fc.assert(property, { seed: 2027, numRuns: 500 });
  });
});

it('takes a removed tyre’s tread from its lowest value, unless one is given', () => {
  const treadMm = [4, 3.2, 5];
  const { readings } = assess([
    { treadMm, removed: true },
    { treadMm, removed: true, removedTreadMm: 0 },
    { treadMm, removedTreadMm: 4 },
  ]).inspection;
  expect(readings.map(({ removedTreadMm }) => removedTreadMm)).toEqual([3.2, 0, null]);
});
