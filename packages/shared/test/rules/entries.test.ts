import { describe, expect, it } from 'vitest';
import { defectFieldsSchema, eventFieldsSchema, inspectionInputSchema, timeInputSchema } from '../../src';
import { SKIPPED, defectInput, inspectionInput, newId } from '../support/samples';

const errorsOf = (schema, value) =>
  Object.fromEntries(
    schema.safeParse(value).error?.issues.map(({ path, message }) => [path.join('.'), message]) ?? [],
  );

describe('the defect form', () => {
  const errors = (fields) => errorsOf(defectFieldsSchema, defectInput(newId(), fields));

  it('asks for a vehicle, a category and a severity, and nothing else', () => {
    expect(errorsOf(defectFieldsSchema, {})).toEqual({
      vehicleId: 'Choose a vehicle',
      category: 'Choose a category',
      severity: 'Choose a severity',
    });
  });

  it('counts the description in code points, after trimming', () => {
    expect(errors({ description: ` ${'🛞'.repeat(500)}\n` })).toEqual({});
    expect(errors({ description: 'x'.repeat(501) })).toEqual({ description: 'Use at most 500 characters' });
  });

  it('takes four photos', () => {
    expect(errors({ photoIds: [1, 2, 3, 4].map(newId) })).toEqual({});
    expect(errors({ photoIds: [1, 2, 3, 4, 5].map(newId) })).toEqual({ photoIds: 'At most 4 are allowed' });
  });
});

describe('an action', () => {
  const REPAIR = 'Describe the repair in at least 5 characters';

  it.each([
    ['resolve', undefined, REPAIR],
    ['resolve', '     ', REPAIR],
    ['resolve', 'Done', REPAIR],
    ['resolve', ' Done ', REPAIR],
    ['resolve', '🛞🛞🛞', REPAIR],
    ['resolve', 'Fixed', undefined],
    ['reject', ' ', 'Give a reason'],
    ['reject', '7K3', undefined],
    ['note', '', 'Write a note or add a photo'],
    ['acknowledge', undefined, undefined],
    ['reopen', null, undefined],
  ])('%s with the note %j: %s', (action, note, error) => {
    expect(errorsOf(eventFieldsSchema, { action, note }).note).toBe(error);
  });

  it('may be a note that is only a photo', () => {
    expect(errorsOf(eventFieldsSchema, { action: 'note', photoIds: [newId()] })).toEqual({});
  });
});

it('lets a reading go without tread only when it is not accessible', () => {
  const errors = (fields) => errorsOf(inspectionInputSchema, inspectionInput(newId(), [fields]));
  expect(errors(SKIPPED)).toEqual({});
  expect(errors({ treadMm: null })).toEqual({
    'readings.0.treadMm': 'Enter the tread, or mark the tyre as not accessible',
  });
});

describe('a time', () => {
  it.each([
    '2027-06-30T23:30Z',
    '2027-06-30T23:30:00Z',
    '2027-07-01T00:30:00+01:00',
    '2027-06-30T23:30:00.000400Z',
  ])('%s is kept in UTC', (time) => expect(timeInputSchema.parse(time)).toBe('2027-06-30T23:30:00.000Z'));

  it.each(['2027-06-30', '2027-06-30T23:30:00', '2027-02-30T10:00:00Z', 'now', 5])(
    '%s is refused',
    (time) => {
      expect(errorsOf(timeInputSchema, time)['']).toMatch(/^Must be an ISO 8601 time/);
    },
  );
});
