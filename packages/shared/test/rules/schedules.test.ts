import { describe, expect, it } from 'vitest';
import {
  alreadyCovers,
  cancelSchedule,
  isDueThisWeek,
  openSchedule,
  planSchedules,
  plannedVehicles,
  scheduleState,
  schedulesSettledBy,
} from '../../src';
import { newId } from '../support/samples';

const INSPECTION = newId();
const march = (day: number): string => `2027-03-${String(day).padStart(2, '0')}`;
const due = (day: number, repeatDays = null) =>
  openSchedule(
    { id: newId(), vehicleId: newId(), dueDate: march(day), assigneeId: newId(), repeatDays },
    'AB12CDE',
  );
const settle = (schedules, day: number, worstStatus = 'ok') =>
  schedulesSettledBy(schedules, { id: INSPECTION, worstStatus }, march(day));

/** "8 done, 15 open": the schedule's dates after inspections that arrive in this order. */
function after(first, days: number[]): string {
  const held = new Map([[first.id, first]]);
  for (const day of days) for (const each of settle([...held.values()], day)) held.set(each.id, each);
  return [...held.values()]
    .map((each) => `${Number(each.dueDate.slice(8))} ${scheduleState(each, march(1))}`)
    .join(', ');
}

it.each([
  [2, 'open'],
  [3, 'done'],
  [10, 'done'],
  [17, 'done'],
  [18, 'missed'],
])('leaves a schedule due on the 10th and inspected on day %s %s', (day, state) => {
  expect(after(due(10), [day])).toBe(`10 ${state}`);
});

it('completes each open schedule in the window, and touches none that is cancelled', () => {
  const cancelled = cancelSchedule(due(10, 7), 'manager', march(1));
  expect(settle([due(9), cancelled, due(12)], 10)).toMatchObject(
    Array(2).fill({ status: 'done', inspectionId: INSPECTION, closedOn: march(10) }),
  );
});

it('closes nothing for an inspection with nothing measured', () => {
  expect(settle([due(1), due(10), due(10, 7)], 10, null)).toEqual([]);
});

describe('a series', () => {
  it.each([
    [7, 8, [8, 8], '8 done, 15 open'],
    [7, 8, [8, 14], '8 done, 15 done, 22 open'],
    [7, 8, [13], '8 done, 15 open'],
    [1, 5, [8], '5 missed, 6 missed, 7 missed, 8 done, 9 open'],
    [1, 5, [5, 5], '5 done, 6 open'],
    [7, 8, [8, 11], '8 done, 15 open'],
    [7, 8, [2, 3], '8 done, 15 open'],
    [7, 1, [9], '1 missed, 8 done, 15 open'],
    [14, 1, [1, 8], '1 done, 15 open'],
    [14, 1, [9], '1 missed, 15 done, 29 open'],
    [30, 1, [9], '1 missed, 31 open'],
  ])('every %s days from day %s, inspected on %j, has %s', (repeatDays, start, days, dates) => {
    expect(after(due(start, repeatDays), days)).toBe(dates);
  });

  it.each([
    [1, 5, [7, 5], '5 done, 6 missed, 7 done, 8 open'],
    [7, 1, [15, 7], '1 done, 8 missed, 15 done, 22 open'],
    [null, 1, [12, 3], '1 done'],
  ])(
    'every %s days from day %s credits an inspection that arrives late: %j',
    (repeatDays, start, days, dates) => {
      expect(after(due(start, repeatDays), days)).toBe(dates);
    },
  );

  it('opens its next date under an id that is always the same', () => {
    const schedule = due(10, 7);
    const next = settle([schedule], 15).at(-1);
    expect(next).toEqual({ ...schedule, id: next.id, dueDate: march(17) });
    expect(next.id).not.toBe(schedule.id);
    expect(settle([schedule], 9).at(-1)).toEqual(next);
  });

  it('keeps years of missed dates in a few records', () => {
    const settled = settle([{ ...due(1, 1), dueDate: '2000-01-01' }], 10);
    expect(settled).toHaveLength(65);
    expect(settled.slice(0, 2)).toMatchObject([
      { dueDate: '2000-01-01', missedUntil: '2027-01-06', cancelReason: 'missed' },
      { dueDate: '2027-01-07', missedUntil: null, cancelReason: 'missed' },
    ]);
  });
});

describe('scheduling again', () => {
  it.each([
    [null, 15, null, true],
    [null, 15, 7, true],
    [null, 16, null, false],
    [7, 29, null, true],
    [7, 8, 7, true],
    [7, 8, null, false],
    [7, 16, 7, false],
  ])(
    'with the 15th open and a repeat of %s, day %s with a repeat of %s is covered: %s',
    (repeat, day, repeatDays, isCovered) => {
      expect(alreadyCovers(due(15, repeat), { dueDate: march(day), repeatDays })).toBe(isCovered);
    },
  );

  it('adds only the new vehicle, whichever weekday the others repeat on, unless a second series is asked for', () => {
    const [sameDay, otherDay] = [due(8, 7), due(9, 7)];
    const plan = planSchedules(
      [sameDay.vehicleId, otherDay.vehicleId, 'new'],
      { dueDate: march(15), repeatDays: 7 },
      [sameDay, otherDay],
    );
    expect(plannedVehicles(plan, false)).toEqual({
      vehicleIds: ['new'],
      leftOut: '2 vehicles are already scheduled. Only 1 will be added.',
    });
    expect(plannedVehicles(plan, true).vehicleIds).toEqual(['new', otherDay.vehicleId]);
  });
});

it('is overdue from the day after, and due this week from today to Sunday', () => {
  const wednesday = march(10);
  expect([9, 10].map((day) => scheduleState(due(day), wednesday))).toEqual(['overdue', 'open']);
  expect([9, 10, 14, 15].map((day) => isDueThisWeek(due(day), wednesday))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  const cancelled = cancelSchedule(due(10), 'manager', wednesday);
  expect([scheduleState(cancelled, march(20)), isDueThisWeek(cancelled, wednesday)]).toEqual([
    'cancelled',
    false,
  ]);
});
