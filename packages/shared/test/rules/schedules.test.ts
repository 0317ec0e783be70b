import { expect, it } from 'vitest';
import { cancelSchedule, isDueThisWeek, openSchedule, scheduleState, settleSchedules } from '../../src';
import { newId } from '../support/samples';

const INSPECTION = newId();
const march = (day: number): string => `2027-03-${String(day).padStart(2, '0')}`;
const due = (day: number, repeatDays = null) =>
  openSchedule(
    { id: newId(), vehicleId: newId(), dueDate: march(day), assigneeId: newId(), repeatDays },
    'AB12CDE',
  );
const settle = (schedules, day: number) => settleSchedules(schedules, INSPECTION, march(day));

it.each([
  [2, 'open'],
  [3, 'done'],
  [10, 'done'],
  [17, 'done'],
  [18, 'missed'],
])('leaves a schedule due on the 10th and inspected on day %s %s', (day, state) => {
  const schedule = due(10);
  const { closed, repeats } = settle([schedule], day);
  expect([scheduleState(closed[0] ?? schedule, march(day)), repeats]).toEqual([state, []]);
});

it('completes each open schedule in the window, and touches none that is closed', () => {
  const cancelled = cancelSchedule(due(10, 7), 'manager', march(1));
  expect(settle([due(9), cancelled, due(12)], 10)).toMatchObject({
    closed: Array(2).fill({ status: 'done', inspectionId: INSPECTION, closedOn: march(10) }),
    repeats: [],
  });
});

it('repeats from the due date, still open, under an id that is always the same', () => {
  const schedule = due(10, 3);
  const { repeats } = settle([schedule], 15);
  expect(repeats).toEqual([{ ...schedule, id: repeats[0].id, dueDate: march(13) }]);
  expect(repeats[0].id).not.toBe(schedule.id);
  expect(settle([schedule], 9).repeats).toEqual(repeats);
});

it.each([
  [9, 7, 15],
  [14, 7, 15],
  [15, 7, 22],
  [9, 1, 10],
  [9, 30, 31],
])(
  'carries on a series missed on the 1st: inspected on day %s and every %s days, it is next due on day %s',
  (day, repeatDays, next) => {
    expect(settle([due(1, repeatDays)], day)).toMatchObject({
      closed: [{ status: 'cancelled', cancelReason: 'missed', inspectionId: null }],
      repeats: [{ status: 'open', dueDate: march(next) }],
    });
  },
);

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
