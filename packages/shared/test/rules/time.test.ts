import { describe, expect, it } from 'vitest';
import {
  addDays,
  addMonths,
  believableTime,
  dayAtOffset,
  dayInZone,
  endOfWeek,
  formatAge,
  formatDate,
  formatTime,
  lastDayOf,
  monthSpan,
  nextReportOn,
  showTimesIn,
  timeZoneSchema,
  utcOffsetMinutes,
} from '../../src';
import { MONDAY, NOW, TUESDAY, assess } from '../support/receipts';

describe('a phone’s time', () => {
  it.each(['2027-03-12T12:05:00.000Z', '2026-03-12T12:00:00.000Z'])('%s is believed', (at) => {
    expect(believableTime(at, NOW)).toEqual({ at, original: null });
  });

  it.each(['2027-03-12T12:05:00.001Z', '2026-03-12T11:59:59.999Z', '1980-01-06T00:00:00.000Z'])(
    '%s becomes the time of receipt, and is kept',
    (original) => expect(believableTime(original, NOW)).toEqual({ at: NOW, original }),
  );

  it('never gives an inspection or an age a negative length', () => {
    for (const startedAt of [TUESDAY, '1980-01-06T00:00:00.000Z'])
      expect(assess([{}], { startedAt, finishedAt: MONDAY }).inspection).toMatchObject({
        startedAt: MONDAY,
        finishedAt: MONDAY,
        originalStartedAt: startedAt,
      });
    expect(formatAge(NOW, Date.parse(MONDAY))).toBe('just now');
  });
});

describe('plain dates', () => {
  it('count across clock changes, leap days and years', () => {
    expect([addDays('2027-03-27', 2), addDays('2028-02-28', 1), addDays('2027-01-01', -1)]).toEqual([
      '2027-03-29',
      '2028-02-29',
      '2026-12-31',
    ]);
    expect([addMonths('2027-01', -1), addMonths('2027-12', 1)]).toEqual(['2026-12', '2028-01']);
    expect(['2027-02', '2028-02', '2027-12'].map(lastDayOf)).toEqual([
      '2027-02-28',
      '2028-02-29',
      '2027-12-31',
    ]);
  });

  it('end the week on Sunday', () => {
    expect(['2027-03-08', '2027-03-14', '2027-03-15'].map(endOfWeek)).toEqual([
      '2027-03-14',
      '2027-03-14',
      '2027-03-21',
    ]);
  });
});

describe('zones', () => {
  it.each([
    ['Europe/London', '2027-06-30T23:30Z', 60, '2027-07-01'],
    ['Europe/London', '2027-01-31T23:30Z', 0, '2027-01-31'],
    ['America/St_Johns', '2027-02-01T03:29Z', -210, '2027-01-31'],
    ['Asia/Kathmandu', '2027-01-31T18:15Z', 345, '2027-02-01'],
    ['Pacific/Kiritimati', '2027-01-31T10:00Z', 840, '2027-02-01'],
  ])('in %s, %s is at %s minutes, on %s', (zone, time, offset, day) => {
    const ms = Date.parse(time);
    expect([utcOffsetMinutes(zone, ms), dayInZone(ms, zone), dayAtOffset(ms, offset)]).toEqual([
      offset,
      day,
      day,
    ]);
  });

  it.each([
    ['Europe/London', '2027-03', '2027-03-01T00:00', '2027-03-31T23:00'],
    ['Europe/London', '2027-10', '2027-09-30T23:00', '2027-11-01T00:00'],
    // The first of these months had no midnight at its start, and the second had two.
    ['America/Asuncion', '2023-10', '2023-10-01T04:00', '2023-11-01T03:00'],
    ['America/Havana', '2020-11', '2020-11-01T04:00', '2020-12-01T05:00'],
  ])('in %s, %s runs from %s to %s UTC', (zone, ym, from, to) => {
    expect(monthSpan(ym, zone)).toEqual({ from: `${from}:00.000Z`, to: `${to}:00.000Z` });
  });

  it('starts each month at the first instant of its first day, in every zone', () => {
    for (const zone of Intl.supportedValuesOf('timeZone'))
      for (const ym of ['2026-11', '2027-03', '2027-04', '2028-10']) {
        const start = Date.parse(monthSpan(ym, zone).from);
        expect([zone, dayInZone(start - 1, zone), dayInZone(start, zone)]).toEqual([
          zone,
          lastDayOf(addMonths(ym, -1)),
          `${ym}-01`,
        ]);
      }
  });
});

it('a time zone typed in any case is stored under its proper name', () => {
  expect(timeZoneSchema.parse(' europe/london ')).toBe('Europe/London');
  expect(timeZoneSchema.parse('Asia/Kolkata')).toBe('Asia/Kolkata');
});

it('shows a time in the chosen zone, and a plain date as it is', () => {
  showTimesIn('America/New_York');
  const time = '2027-07-01T02:30:00Z';
  const shown = [
    formatTime(time),
    formatDate(time),
    formatDate('2027-07-01'),
    formatTime(time, 'Asia/Kolkata'),
  ];
  showTimesIn(null);
  expect(shown).toEqual(['30 Jun 2027, 22:30', '30 Jun 2027', '1 Jul 2027', '1 Jul 2027, 08:00']);
});

it.each([
  ['daily', '2027-03-10', '2027-03-11'],
  ['weekly', '2027-03-08', '2027-03-15'],
  ['weekly', '2027-03-07', '2027-03-10'],
  ['monthly', '2027-03-01', '2027-04-01'],
  ['monthly', null, '2027-03-10'],
  ['monthly', '2028-03-10', '2027-03-10'],
])('on 10 March, a %s report last sent on %s next goes on %s', (frequency, lastRunOn, next) => {
  expect(nextReportOn(frequency, lastRunOn, '2027-03-10')).toBe(next);
});
