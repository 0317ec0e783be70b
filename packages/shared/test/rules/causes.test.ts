import { describe, expect, it } from 'vitest';
import {
  DEFAULT_SETTINGS,
  defectHeadline,
  defectSummary,
  gradeReading,
  timesSeen,
  unreportedCauses,
} from '../../src';
import { MONDAY, NOW, THURSDAY, TUESDAY, act, assess, found, raise, repair } from '../support/receipts';
import { newId, reading, tread } from '../support/samples';

const BULGE = { tags: ['bulge'] };
const CUT = { fault: 'cut', category: 'damage', severity: 'critical', description: '' };
const VALVE_CAP = { category: 'valve', severity: 'medium', description: 'Missing valve cap.' };
const ONE_MM = 'Tread 1.0/1.0/1.0 mm, below the 1.6 mm limit';

/** A report made from a tyre's step, once its inspection has arrived with this reading. */
function submitted(report, fields, prepare = (defect) => defect) {
  const id = newId();
  return assess([fields], {
    id,
    finishedAt: THURSDAY,
    defects: [prepare(raise({ ...report, inspectionId: id }))],
  }).findings[0].defect;
}

describe('a defect’s words', () => {
  it.each([
    [{ ...CUT, description: 'near the valve' }, 'Cut', 'Cut. near the valve'],
    [{ ...CUT, fault: 'cordShowing' }, 'Cord showing', 'Cord showing'],
    [{ ...CUT, fault: null }, 'Damage', 'Damage'],
    [
      { fault: 'other', description: 'Approx. 5 cm split. Near the rim.' },
      'Approx. 5 cm split',
      'Approx. 5 cm split. Near the rim',
    ],
  ])('for the report %j lead with "%s"', (fields, headline, summary) => {
    expect([defectHeadline(raise(fields)), defectSummary(raise(fields))]).toEqual([headline, summary]);
  });

  it('lead with a bulge that joins a valve cap or a scuff', () => {
    expect(submitted(VALVE_CAP, BULGE)).toMatchObject({ severity: 'critical', revision: 1 });
    for (const severity of ['low', 'critical'])
      expect(defectSummary(submitted({ ...VALVE_CAP, severity }, BULGE))).toBe('Bulge. Missing valve cap');
    expect(
      defectSummary(
        found(BULGE, TUESDAY, raise({ category: 'damage', severity: 'low', description: 'Scuff' })),
      ),
    ).toBe('Bulge. Scuff');
  });

  it('lead with the report only where that is the worse', () => {
    expect(defectSummary(submitted(CUT, tread(1)))).toBe(`Cut. ${ONE_MM}`);
    const risen = act(submitted(VALVE_CAP, tread(1)), 'amend', { changes: { severity: 'critical' } });
    expect(defectHeadline(risen)).toBe(ONE_MM);
  });

  it('give each fault once, with its latest figures in either order of arrival', () => {
    expect(defectSummary(found(tread(1), TUESDAY, found(tread(1.2), MONDAY)))).toBe(ONE_MM);
    expect(defectSummary(found(tread(1.2), MONDAY, found(tread(1), TUESDAY)))).toBe(ONE_MM);
    expect(submitted({ ...CUT, fault: null, description: 'Bulge.' }, BULGE)).toMatchObject({ revision: 0 });
  });
});

it('makes one defect "×2" of a bulge and 1.0 mm on Monday, and only 1.0 mm on Tuesday', () => {
  const monday = found({ ...BULGE, ...tread(1) }, MONDAY);
  const tuesday = found(tread(1), TUESDAY, monday);
  expect([tuesday.id, timesSeen(tuesday), tuesday.revision, defectSummary(tuesday)]).toEqual([
    monday.id,
    2,
    0,
    `Bulge. ${ONE_MM}`,
  ]);
});

describe('Tuesday’s reading, arriving after a cut was resolved on Wednesday', () => {
  it.each([
    ['that cut', { tags: ['cut'] }, {}, 'resolved'],
    ['a bulge', BULGE, {}, 'open'],
    ['that cut and 1.0 mm', { tags: ['cut'], ...tread(1) }, { repair: { outcome: 'repaired' } }, 'open'],
    ['a bulge on the tyre that was replaced', BULGE, { repair: { outcome: 'replaced' } }, 'resolved'],
    [
      'the cut that the fitter could not find',
      { tags: ['cut'] },
      { repair: { outcome: 'no_fault' } },
      'open',
    ],
    [
      'that cut, when the fitter’s clock was wrong',
      { tags: ['cut'] },
      { at: '1980-01-06T00:00:00.000Z' },
      'open',
    ],
  ])('of %s', (_, fields, resolve, status) => {
    expect(found(fields, TUESDAY, repair(raise(CUT), resolve)).status).toBe(status);
  });

  it('goes by when the tyre was read, however late its draft is finished', () => {
    const statusIfReadAt = (readAt) => submitted(CUT, { tags: ['cut'], readAt }, repair).status;
    expect([TUESDAY, THURSDAY].map(statusIfReadAt)).toEqual(['resolved', 'open']);
  });
});

it('raises a new defect of a reading taken after a repair arrived, though the fitter’s clock ran fast', () => {
  const resolved = repair(found(tread(1), MONDAY), { at: '2027-03-12T12:04:00.000Z' });
  expect([resolved.resolvedAt, found(tread(1), '2027-03-12T12:02:00.000Z', resolved).status]).toEqual([
    NOW,
    'open',
  ]);
});

it('raises a new defect where the earlier one was moved to another tyre', () => {
  const moved = act(found(tread(1), MONDAY), 'amend', { changes: { positionCode: 'A1-RO' } });
  expect(found(tread(1), TUESDAY, moved)).toMatchObject({ positionCode: 'A1-LO', events: { length: 1 } });
});

it('counts a failure as reported only by a report that names it, at its severity', () => {
  const grade = gradeReading(
    reading({ tags: ['bulge', 'missing valve cap'], ...tread(1) }),
    DEFAULT_SETTINGS,
  );
  const unreported = (...reports) => unreportedCauses(grade, reports).map(({ kind }) => kind);
  expect(unreported(VALVE_CAP, CUT, { category: 'tread', severity: 'medium' })).toEqual(['bulge', 'tread']);
  expect(unreported({ ...CUT, fault: 'bulge' })).toEqual(['tread']);
  expect(unreported({ ...CUT, fault: null, description: `Bulge. ${ONE_MM}.` })).toEqual([]);
});
