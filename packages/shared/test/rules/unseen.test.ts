import { describe, expect, it } from 'vitest';
import { eventNotice, groundsVehicle, isUnresolved } from '../../src';
import {
  DRIVER,
  FITTER,
  MANAGER,
  MONDAY,
  NIGHT_FITTER,
  TUESDAY,
  VAN,
  act,
  found,
  raise,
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
    expect(arrive(after, after, ['resolve']).status).toBe('resolved');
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

it('goes by the revision and the time when a restore has lost the event that was seen', () => {
  const lost = { seenEventId: newId(), at: wednesday('10:00') };
  expect(act(cut, 'resolve', lost).status).toBe('resolved');
  expect(act(found(BULGE, wednesday('10:30'), cut), 'resolve', { ...lost, revision: 1 }).status).toBe(
    'acknowledged',
  );
});
