/** Compliance as a plain count over the calendar, which uses none of the product's rules. */
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';

export const MONTHS = ['2026-10', '2026-11', '2026-12', '2027-01'];
/** Days are counted from 1 October, so this is 19 January. */
export const TODAY = 110;

export const dateOf = (day: number) => new Date(Date.UTC(2026, 9, 1 + day)).toISOString().slice(0, 10);
export const noon = (day: number) => `${dateOf(day)}T12:00:00.000Z`;

/** What happens to one vehicle. Its schedule is made on day 0, and any cancelling comes last on its day. */
export const story = fc.record({
  start: fc.integer({ min: 0, max: 60 }),
  repeatDays: fc.option(fc.oneof(fc.constantFrom(1, 2, 7, 14), fc.integer({ min: 1, max: 45 }))),
  visits: fc
    .array(
      fc.record({
        day: fc.integer({ min: 0, max: TODAY }),
        isMeasured: fc.constantFrom(true, true, true, false),
      }),
      { maxLength: 25, size: 'max' },
    )
    .map((visits) => sortBy(visits, ['day'])),
  cancelledOn: fc.option(fc.integer({ min: 1, max: TODAY }), { freq: 2 }),
});

function calendarOf({ start, repeatDays, visits, cancelledOn }) {
  const dates = repeatDays ? range(start, TODAY + 100, repeatDays) : [start];
  const done = new Set();
  let open = dates;
  for (const { day, isMeasured } of visits) {
    if (!isMeasured || day > (cancelledOn ?? TODAY)) continue;
    const latest = open.findLast((date) => date <= day);
    const next = open.find((date) => date > day);
    const beforeNext = dates[dates.indexOf(next) - 1] ?? -Infinity;
    let met = day - latest <= 7 ? latest : undefined;
    if (met === undefined && next - day <= 7 && next - day < day - beforeNext) met = next;
    done.add(met);
    open = open.filter((date) => date > day && date !== met);
  }
  const due = dates.filter(
    (date) => (cancelledOn ? date < cancelledOn : date <= TODAY || date === open[0]) || done.has(date),
  );
  return due.map((day) => ({ day, isDone: done.has(day) }));
}

export function expectedIn(ym: string, stories) {
  const dates = stories.flatMap(calendarOf).filter(({ day }) => dateOf(day).startsWith(ym));
  const count = (some) => ({ scheduled: some.length, completed: some.filter(({ isDone }) => isDone).length });
  return {
    ...count(dates),
    dueSoFar: ym === MONTHS.at(-1) ? count(dates.filter(({ day }) => day <= TODAY)) : null,
  };
}
