import { describe, expect, it } from 'vitest';
import { eventNotice, groundsVehicle, isUnresolved } from '../../src';
import {
  DRIVER,
  FITTER,
  INSPECTOR,
  MANAGER,
  MONDAY,
  NIGHT_FITTER,
  TUESDAY,
  VAN,
  act,
  assess,
  found,
  raise,
  record,
} from '../support/receipts';
import { newId, tread } from '../support/samples';

const wednesday = (time: string): string => `2027-03-10T${time}:00.000Z`;
const BULGE = { tags: ['bulge'] };
const WRONG_CLOCK = '1980-01-06T00:00:00.000Z';

const taken = (defect) => act(defect, 'acknowledge', { at: MONDAY });
const reported = (fault, category, severity) => taken(raise({ fault, category, severity, description: '' }));
const amended = (defect, changes, options = {}) =>
  act(defect, 'amend', { by: MANAGER, at: TUESDAY, changes, ...options });
const applied = ({ events }, count: number): boolean[] => events.slice(-count).map((event) => event.applied);

const cut = reported('cut', 'damage', 'critical');
const valve = reported('leakingValve', 'valve', 'medium');
const worn = taken(found(tread(1.2), MONDAY));

it('does not dismiss an earlier finding when a restore has lost the event that its author saw', () => {
  const foundAgain = found(tread(1.1), TUESDAY, worn);
  expect(act(foundAgain, 'reject').status).toBe('rejected');
  expect(act(foundAgain, 'reject', { seenEventId: newId() }).status).toBe('acknowledged');
});

it('does not dismiss an earlier finding that a restore has put ahead of the event that its author saw', () => {
  const note = { id: newId() };
  const seen = act(worn, 'note', note);
  const restored = act(found(tread(1.1), TUESDAY, worn), 'note', note);
  expect(act(restored, 'reject', { seen }).status).toBe('acknowledged');
  expect(act(restored, 'resolve', { seen, repair: { outcome: 'no_fault' } }).status).toBe('acknowledged');
  expect(act(restored, 'resolve', { seen, repair: { outcome: 'replaced' } }).status).toBe('resolved');
  expect(act(restored, 'reject').status).toBe('rejected');
});

it('does not lower a defect over another rise, which a restore has put in the place of the one that was seen', () => {
  const note = { id: newId() };
  const risenAt = (at) => act(amended(valve, { severity: 'critical' }, { by: INSPECTOR, at }), 'note', note);
  const lowered = (defect) => amended(defect, { severity: 'low' }, { seen: risenAt(MONDAY) }).severity;
  expect([lowered(risenAt(MONDAY)), lowered(risenAt(TUESDAY))]).toEqual(['low', 'critical']);
});

it.each(['medium', 'high'])(
  'keeps a rise that a restore puts ahead of the lowering from %s that it undid',
  (severity) => {
    const reported = raise({ severity });
    const lowering = { id: newId(), at: TUESDAY, seen: reported };
    const seen = amended(reported, { severity: 'low' }, lowering);
    const risen = amended(reported, { severity: 'medium' }, { by: DRIVER, seen });
    expect(amended(risen, { severity: 'low' }, lowering).severity).toBe(severity);
  },
);

it('does not lower a defect from a stale screen, after its author merged a critical cut into it elsewhere', () => {
  const low = raise({ severity: 'low' });
  const [, merged] = record(cut, 'reject', { duplicateOf: low.id, defects: [low], at: MONDAY });
  expect(amended(merged, { severity: 'medium' }, { seen: low }).severity).toBe('critical');
});

describe.each([
  ['a phone', () => ({})],
  // It sends no `seenEventId`, and counts its own unsent reopens.
  ['a phone of the first release', (revision: number) => ({ revision, seenEventId: undefined })],
])('work queued on %s', (_, stamp) => {
  /** Actions taken from 10:00 on the copy `seen` reach the server, which by then has `current`. */
  function arrive(seen, current, actions: string[], fields = {}) {
    let revision = seen.revision;
    return actions.reduce((defect, action, minute) => {
      const next = act(defect, action, {
        seen,
        at: wednesday(`10:0${minute}`),
        ...stamp(revision),
        ...fields,
      });
      if (action === 'reopen') revision += 1;
      return next;
    }, current);
  }
  const THERE_AND_BACK = ['resolve', 'reopen', 'acknowledge', 'resolve'];

  it.each(['09:30', '10:30'])('does not close a cut repaired at 10:00 over a bulge found at %s', (time) => {
    const after = arrive(cut, found(BULGE, wednesday(time), cut), ['resolve']);
    expect([groundsVehicle(after), after.revision]).toEqual([true, 1]);
    expect(eventNotice(after, after.events.at(-1).id)).toBe(
      `“Resolved” did not apply to ${cut.reference} on AB12CDE. Meanwhile, from Sample Inspector: Found in an inspection. Bulge. It is still unresolved, acknowledged by Sample Fitter.`,
    );
  });

  it('does not close a flat inflated at 10:00 that reads 300 kPa at 10:30', () => {
    const flat = reported('flat', 'pressure', 'critical');
    const soft = taken(found({ pressureKpa: 0 }, MONDAY));
    for (const seen of [flat, soft])
      expect(arrive(seen, found({ pressureKpa: 300 }, wednesday('10:30'), seen), ['resolve'])).toMatchObject({
        status: 'acknowledged',
        revision: 0,
      });
  });

  it('closes a worn tyre replaced at 10:00 that was found worn again at 08:00', () => {
    const after = arrive(worn, found(tread(1.1), wednesday('08:00'), worn), ['resolve']);
    expect([after.status, eventNotice(after, after.events.at(-1).id)]).toEqual(['resolved', null]);
  });

  it('does not close by resolve, reopen, resolve a defect that rose to critical, until it is done again', () => {
    const after = arrive(valve, amended(valve, { severity: 'critical' }, { by: DRIVER }), THERE_AND_BACK);
    expect([groundsVehicle(after), applied(after, 4)]).toEqual([true, [false, false, false, false]]);
    expect(arrive(after, after, ['resolve'], { at: wednesday('11:00') }).status).toBe('resolved');
  });

  it('applies all of resolve, reopen, resolve when nothing else happened', () => {
    const after = arrive(valve, act(valve, 'note', { by: DRIVER }), THERE_AND_BACK);
    expect([after.status, applied(after, 4)]).toEqual(['resolved', [true, true, true, true]]);
  });

  it('does not reopen a colleague’s repair, and says who made it', () => {
    const after = arrive(valve, act(valve, 'resolve', { by: NIGHT_FITTER, at: wednesday('09:00') }), [
      'resolve',
      'reopen',
    ]);
    expect([after.resolvedBy, applied(after, 2)]).toEqual([NIGHT_FITTER.id, [false, false]]);
    expect(eventNotice(after, after.events.at(-1).id)).toBe(
      `“Reopened” did not apply to ${valve.reference} on AB12CDE. It was resolved by Night Fitter.`,
    );
  });

  it.each([{ positionCode: 'A2-RO' }, { vehicleId: VAN.id }, { category: 'wheel' }])(
    'does not close a defect that was since corrected to %j',
    (changes) => {
      expect(arrive(cut, amended(cut, changes, { at: wednesday('10:30') }), ['resolve']).status).toBe(
        'acknowledged',
      );
    },
  );

  it('does not close a defect that a colleague reopened after the repair, though it was open already', () => {
    const resolved = act(cut, 'resolve', { at: MONDAY });
    const seen = taken(act(resolved, 'reopen', { at: TUESDAY }));
    const statusIfReopenedAt = (time) =>
      arrive(seen, act(seen, 'reopen', { by: NIGHT_FITTER, seen: resolved, at: wednesday(time) }), [
        'resolve',
      ]).status;
    expect(['09:30', '10:30'].map(statusIfReopenedAt)).toEqual(['resolved', 'acknowledged']);
  });

  it('closes a defect that its reporter tried too late to lower', () => {
    const late = amended(cut, { severity: 'low' }, { by: INSPECTOR, at: wednesday('10:30') });
    expect([late.severity, arrive(cut, late, ['resolve']).status]).toEqual(['critical', 'resolved']);
  });

  it.each([MONDAY, WRONG_CLOCK])('reopens a repair though its clock says %s', (at) => {
    const theirs = act(cut, 'resolve', { by: NIGHT_FITTER });
    expect(arrive(theirs, theirs, ['reopen'], { at }).status).toBe('open');
    expect(arrive(cut, arrive(cut, cut, ['resolve']), ['reopen'], { at }).status).toBe('open');
  });

  it('acknowledges a defect that a colleague reopened first', () => {
    const resolved = act(cut, 'resolve', { at: MONDAY });
    const open = arrive(resolved, act(resolved, 'reopen', { by: NIGHT_FITTER }), ['reopen']);
    expect(arrive(open, open, ['acknowledge']).status).toBe('acknowledged');
  });

  it('does not reject over a colleague’s rise, where its own reading would have raised it too', () => {
    const seen = raise();
    const defects = [amended(seen, { severity: 'critical' }, { by: DRIVER })];
    const [{ defect }] = assess([tread(1.2)], { author: MANAGER, defects }).findings;
    const after = act(defect, 'reject', { seen, ...stamp(1) });
    expect([after.status, act(after, 'reject', stamp(1)).status]).toEqual(['open', 'rejected']);
  });

  it('does not take a repair with a wrong clock to be later than a reading', () => {
    expect(arrive(worn, found(tread(1.1), TUESDAY, worn), ['resolve'], { at: WRONG_CLOCK }).status).toBe(
      'acknowledged',
    );
    expect(arrive(worn, worn, ['resolve'], { at: WRONG_CLOCK }).status).toBe('resolved');
  });
});

describe('a second finding that its author has not seen', () => {
  const again = found(tread(1.1), TUESDAY, worn);

  it.each([
    ['reject', {}],
    ['resolve', { repair: { outcome: 'no_fault' } }],
    ['amend', { changes: { severity: 'low' } }],
    ['amend', { changes: { positionCode: 'A1-RO' } }],
  ])('stops %s %j, which applies once it is seen', (action, fields) => {
    expect(act(again, action, { seen: worn, ...fields })).toMatchObject({
      status: 'acknowledged',
      severity: 'high',
      positionCode: 'A1-LO',
    });
    expect(applied(act(again, action, fields), 1)).toEqual([true]);
  });

  it('stops a lowering, even as a rise that changed nothing', () => {
    const risen = amended(valve, { severity: 'critical' });
    const twice = amended(risen, { severity: 'critical' }, { by: DRIVER, seen: valve });
    expect(amended(twice, { severity: 'low' }, { seen: risen }).severity).toBe('critical');
  });
});

describe('the author’s own events', () => {
  it('are known if they came first, but not if they were made later on another device', () => {
    const resolveAfterRiseAt = (time) =>
      act(amended(valve, { severity: 'critical' }, { by: FITTER, at: wednesday(time) }), 'resolve', {
        seen: valve,
        at: wednesday('10:00'),
      });
    expect(['09:55', '10:30'].map((time) => resolveAfterRiseAt(time).status)).toEqual([
      'resolved',
      'acknowledged',
    ]);
  });

  it('do not let a repair of another tyre close it, when their move did not apply', () => {
    const unmoved = amended(
      found(tread(1.1), TUESDAY, worn),
      { positionCode: 'A1-RO' },
      { by: FITTER, seen: worn },
    );
    expect(isUnresolved(act(unmoved, 'resolve', { seen: worn }))).toBe(true);
  });
});

it('lets a fitter who has seen a reading resolve it, though their clock is behind', () => {
  expect(act(found(tread(1.1), wednesday('10:04'), worn), 'resolve', { at: wednesday('10:00') }).status).toBe(
    'resolved',
  );
});

it('leaves open a defect that became critical after it was acknowledged offline', () => {
  const seen = raise();
  expect(act(amended(seen, { severity: 'critical' }), 'acknowledge', { seen }).status).toBe('open');
});

it('does not close a second time over a bulge that arrived while the tyre was thought replaced', () => {
  const replaced = act(cut, 'resolve', { repair: { outcome: 'replaced' } });
  const reopened = act(found(BULGE, TUESDAY, replaced), 'reopen', { seen: cut });
  const retaken = act(reopened, 'acknowledge', { by: NIGHT_FITTER });
  expect(act(retaken, 'resolve', { seen: cut }).status).toBe('acknowledged');
});

describe('after a restore, a repair that is sent back', () => {
  const lost = { seenEventId: newId(), at: wednesday('10:00') };

  it.each([0, 1])('applies at revision %i, though what its author saw was lost', (revision) => {
    expect(act(cut, 'resolve', { ...lost, revision }).status).toBe('resolved');
    expect(act(found(BULGE, wednesday('10:30'), cut), 'resolve', { ...lost, revision }).status).toBe(
      'acknowledged',
    );
  });

  it('does not close over a later reading, though its acknowledge came back behind that', () => {
    const flat = found({ pressureKpa: 0 }, MONDAY);
    const rebuilt = taken(found({ pressureKpa: 300 }, wednesday('12:00'), flat));
    expect(act(rebuilt, 'resolve', { at: wednesday('10:00') }).status).toBe('acknowledged');
  });
});
