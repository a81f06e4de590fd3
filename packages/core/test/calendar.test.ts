import fc from 'fast-check';
import { DateTime } from 'luxon';
import {
  addDays,
  addMonths,
  daysOf,
  MONDAY,
  monthOf,
  monthRange,
  weekdayOf,
  weekOf,
} from '../src/time/calendar';
import { formatDuration, formatElapsed, formatRange, formatTimeOfDay } from '../src/time/format';

test('the weeks after 2026-12-21 cross into the new year, and are titled with both years', () => {
  const next = week => weekOf(week.until, MONDAY);
  const last = next(weekOf('2026-12-21', MONDAY));
  expect([last.from, next(last).from]).toEqual(['2026-12-28', '2027-01-04']);
  expect(formatRange(last)).toBe('Dec 28, 2026 – Jan 3, 2027');
  expect(formatRange(next(last))).toBe('Jan 4 – 10, 2027');
});

test('days, weeks and months agree with luxon', () => {
  fc.assert(
    fc.property(
      fc.nat(47_000),
      fc.integer({ min: -400, max: 400 }),
      fc.integer({ min: 1, max: 7 }),
      (days, step, startsOn) => {
        const date = DateTime.utc(1970).plus({ days });
        const day = date.toISODate();
        expect(weekdayOf(day)).toBe(date.weekday);
        expect(addDays(day, step)).toBe(date.plus({ days: step }).toISODate());
        expect(addMonths(monthOf(day), step)).toBe(date.plus({ months: step }).toFormat('yyyy-MM'));
        expect(daysOf(monthRange(monthOf(day)))).toHaveLength(date.daysInMonth);

        const week = daysOf(weekOf(day, startsOn));
        expect([week.length, DateTime.fromISO(week[0]).weekday]).toEqual([7, startsOn]);
        expect(week).toContain(day);
      },
    ),
  );
});

test.each([
  [0, '12:05 AM', '00:05'],
  [12, '12:05 PM', '12:05'],
  [23, '11:05 PM', '23:05'],
])('five past hour %i is %s or %s', (hour, ...written) => {
  expect(['12-hour', '24-hour'].map(style => formatTimeOfDay({ hour, minute: 5 }, style))).toEqual(
    written,
  );
});

test.each([
  [0, '0:00:00', '0m'],
  [3599, '0:59:59', '1h'],
  [90_061, '25:01:01', '25h 1m'],
])('%i seconds is %s or %s', (seconds, ...written) => {
  expect([formatElapsed(seconds), formatDuration(seconds)]).toEqual(written);
});
