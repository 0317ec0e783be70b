import { describe, expect, it } from 'vitest';
import {
  DEFAULT_SETTINGS,
  actionChoices,
  actionEntrySchema,
  changesToRead,
  checkAction,
  checkAsNote,
  dialAddress,
  followUpOf,
  hasFailedRepair,
  positionsFor,
  questionBefore,
  recordEvent,
  responsibleFor,
  seenOf,
  togglePhrase,
  withCorrection,
} from '../../src';
import { NOW, VEHICLE, raise } from '../support/receipts';
import { newId } from '../support/samples';

const person = (role, depotIds = []) => ({ id: newId(), name: `Sample ${role}`, role, depotIds });
const [fitter, manager, inspector] = ['maintenance', 'manager', 'inspector'].map((role) => person(role));
const vehicleOf = (layoutCode, fields = {}) => ({
  ...VEHICLE,
  layoutCode,
  positions: positionsFor(layoutCode, () => 800),
  tyres: [],
  ...fields,
});
const van = vehicleOf('2-2', { id: newId(), registration: 'VN11VAN' });
const lorry = vehicleOf('2-4', { tyres: [{ positionCode: 'A1-LO', treadMm: [1.9, 2.4, 2.2], readAt: NOW }] });
const findVehicle = (id) => [lorry, van].find((vehicle) => vehicle.id === id);

const contextOf = (defect = raise({ positionCode: 'A1-LO' }), user = fitter, defects = []) => ({
  user,
  defect,
  defects,
  people: [fitter, manager],
  settings: DEFAULT_SETTINGS,
  findVehicle,
});
const check = (entry, context = contextOf()) => checkAction(actionEntrySchema.parse(entry), context);
const record = (defect, fields, author = fitter) =>
  recordEvent(
    defect,
    { id: newId(), at: NOW, photoIds: [], ...seenOf(defect), ...fields },
    { ...contextOf(defect), author, receivedAt: NOW, findUser: () => fitter },
  )[0];

describe('a repair', () => {
  it.each([
    [{ phrases: ['replaced'], note: ' with a remould ' }, 'replaced', 'Tyre replaced. with a remould'],
    [{ phrases: ['inflated', 'replaced'] }, 'replaced', 'Inflated to target. Tyre replaced'],
    [{ phrases: ['valveReplaced'] }, 'repaired', 'Valve replaced'],
    [{ phrases: ['noFault'] }, 'no_fault', 'No fault found'],
    [{ note: 'tyre  REPLACED.' }, 'replaced', 'tyre  REPLACED.'],
    [{ phrases: ['inflated'], note: 'Tyre replaced' }, 'replaced', 'Inflated to target. Tyre replaced'],
    [{ note: 'Regrooved', tread: '5' }, 'repaired', 'Regrooved'],
    [{ note: 'No tyre replaced, only the cap' }, undefined, 'No tyre replaced, only the cap'],
  ])('of %j is %s', (entry, outcome, note) => {
    const { fields } = check({ action: 'resolve', ...entry });
    expect([fields.repair?.outcome, fields.note]).toEqual([outcome, note]);
  });

  it('reads figures as people type them, in the unit that they were typed in', () => {
    const typed = {
      tread: ' 14,5',
      pressure: '116',
      pressureUnit: 'psi',
      removedTread: '8',
      dateCode: '٢٣/٢٦',
    };
    expect(check({ action: 'resolve', phrases: ['replaced'], ...typed }).fields.repair).toEqual({
      outcome: 'replaced',
      treadMm: 14.5,
      pressureKpa: 799.792,
      removedTreadMm: 8,
      dateCode: '2326',
    });
  });

  it.each([
    ['tread', '1.5', /below the 1\.6 mm limit\. These figures still fail/],
    ['pressure', '639', /below the 800 kPa target\. These figures still fail/],
    ['pressure', '110', /If you meant 110 psi, enter 758/],
    ['pressure', '8,5', /If you meant 8\.5 bar, enter 850/],
    ['removedTread', '1.55', /one decimal place/],
    ['dateCode', '5426', /week and year/],
  ])('is stopped by a %s of %s', (field, text, error) => {
    expect(check({ action: 'resolve', phrases: ['replaced'], [field]: text })).toEqual({
      errors: { [field]: expect.stringMatching(error) },
    });
  });

  it.each([
    [{ phrases: ['inflated'], tread: '12' }, 'You entered 12.0 mm for a tyre that last read 1.9 mm.'],
    [{ phrases: ['replaced'], removedTread: '12' }, 'You entered 12.0 mm for a tyre that last read 1.9 mm.'],
    [{ phrases: ['inflated'], tread: '3.9' }, undefined],
    [{ phrases: ['replaced'], tread: '12' }, undefined],
  ])('of %j first asks: %s', (entry, detail) => {
    expect(questionBefore(check({ action: 'resolve', ...entry }).fields, contextOf())?.detail).toBe(detail);
  });

  it('cannot be both a repair and "No fault found"', () => {
    expect(togglePhrase(['replaced', 'inflated'], 'noFault')).toEqual(['noFault']);
    expect(togglePhrase(['noFault'], 'inflated')).toEqual(['inflated']);
  });

  it.each([
    ['repaired', true],
    ['no_fault', false],
  ])('that was %s and then reopened has failed before: %s', (outcome, hasFailed) => {
    const steps = [
      { action: 'acknowledge' },
      { action: 'resolve', repair: { outcome } },
      { action: 'reopen' },
    ];
    expect(hasFailedRepair(steps.reduce((defect, step) => record(defect, step), raise()))).toBe(hasFailed);
  });
});

describe('a correction', () => {
  const entry = { action: 'amend', note: 'Checked' };

  it('sends only what differs, and needs a change and a reason', () => {
    const changes = { severity: 'medium', category: 'valve', positionCode: null };
    expect(check({ ...entry, changes }).fields.changes).toEqual({ category: 'valve', positionCode: null });
    expect(Object.keys(check({ action: 'amend' }).errors)).toEqual(['changes', 'note']);
  });

  it('keeps only a rise from someone who may change nothing else', () => {
    const as = (changes) => check({ ...entry, changes }, contextOf(raise(), inspector));
    expect(as({ severity: 'high', category: 'valve' }).fields.changes).toEqual({ severity: 'high' });
    expect(as({ severity: 'low' }).fields).toBeUndefined();
  });

  it.each([
    ['A1-LO', {}],
    ['A2-LI', { positionCode: null }],
  ])('moves %s to a van, dropping a tyre that it lacks', (positionCode, dropped) => {
    const moved = withCorrection({}, { vehicleId: van.id }, contextOf(raise({ positionCode })));
    expect(moved).toEqual({ vehicleId: van.id, ...dropped });
  });
});

it('does not reject as a duplicate of a defect that has since closed', () => {
  const [defect, twin] = [raise(), raise()];
  const reject = (others) => check({ action: 'reject', choice: twin.id }, contextOf(defect, manager, others));
  expect(reject([twin]).fields).toMatchObject({
    duplicateOf: twin.id,
    note: `Duplicate of ${twin.reference}`,
  });
  expect(reject([{ ...twin, status: 'resolved' }])).toEqual({ errors: { choice: 'Choose one of these' } });
});

it('offers a job to the user first, then to the depot’s fitters, and to nobody only if someone has it', () => {
  const [south, north] = [person('maintenance', ['south']), person('maintenance', ['north'])];
  const offered = (fields) =>
    actionChoices('assign', {
      ...contextOf({ ...raise(), depotId: 'north', ...fields }),
      people: [south, north, manager, fitter],
    }).options.map(({ value }) => value);

  expect(offered({})).toEqual([fitter.id, north.id, south.id]);
  expect(offered({ assigneeId: south.id }).at(-1)).toBe('none');
});

it('turns all of an entry into a note, figures included', () => {
  const photoIds = [newId()];
  const entry = { action: 'resolve', phrases: ['replaced'], tread: '14', note: 'From stock', photoIds };
  expect(checkAsNote(actionEntrySchema.parse(entry), findVehicle).fields).toMatchObject({
    action: 'note',
    note: 'Tyre replaced. Tread now (mm): 14. From stock',
    photoIds,
  });
});

it('asks a form’s author to read only what others changed about the fault', () => {
  const before = raise();
  const rise = (severity) => ({ action: 'amend', note: severity, changes: { severity } });
  const own = record(record(before, { action: 'note', note: 'In bay 4' }, manager), rise('high'));
  const { events } = record(own, rise('critical'), manager);
  const notes = (form) => changesToRead(events, form, fitter.id).map(({ note }) => note);

  expect(notes({ action: 'resolve', ...seenOf(before) })).toEqual(['critical']);
  expect(notes({ action: 'resolve', revision: 0 })).toEqual(['critical']);
  expect(notes({ action: 'note', ...seenOf(before) })).toEqual([]);
});

describe('saving again after a lost reply', () => {
  const defect = record(raise(), { action: 'acknowledge' });
  /** Saves each entry in turn, and gives what the last one had to add. */
  function followUp(...entries) {
    const [first, ...later] = entries.map((entry) => check(entry, contextOf(defect)).fields);
    let [now, added] = [record(defect, first), null];
    for (const sent of later) {
      added = followUpOf(now.events.slice(2), sent, 'In words');
      if (added) now = record(now, added);
    }
    return added;
  }
  const repair = { action: 'resolve', phrases: ['replaced'], tread: '14' };

  it('adds nothing for the same entry, and a note for a corrected repair', () => {
    expect(followUp(repair, repair)).toBeNull();
    expect(followUp(repair, { ...repair, tread: '' })).toEqual({
      action: 'note',
      note: 'In words',
      photoIds: [],
    });
  });

  it('notes a correction once, and follows a change of mind back to the first entry', () => {
    const [corrected, wait] = [{ ...repair, tread: '15' }, (choice) => ({ action: 'wait', choice })];
    expect(followUp(repair, corrected, corrected)).toBeNull();
    expect(followUp(wait('parts'), wait('vehicle'), wait('parts')).waitingFor).toBe('parts');
  });

  it('undoes the part of a correction that was taken back', () => {
    const amend = (changes) => ({ action: 'amend', note: 'Checked', changes });
    expect(followUp(amend({ severity: 'low' }), amend({ category: 'valve' })).changes).toEqual({
      severity: 'medium',
      category: 'valve',
    });
  });
});

it('finds who covers a depot, and how to dial them', () => {
  const [north, south] = [person('maintenance', ['north']), person('maintenance', ['south'])];
  expect(responsibleFor([north, south, fitter, manager], 'maintenance', 'north')).toEqual([north, fitter]);
  expect(responsibleFor([north, south, manager], 'maintenance', 'east')).toEqual([north, south]);
  expect(dialAddress('+44 (0)7700 900-123')).toBe('tel:+447700900123');
  expect(dialAddress('(01632) 960 001')).toBe('tel:01632960001');
});
