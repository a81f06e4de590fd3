import fc from 'fast-check';
import { DateTime } from 'luxon';
import { enteredInstant } from '../src/time/entered';
import { HOUR, MINUTE } from '../src/time/instant';
import { instantsAt, startOfDay, wallTimeOf } from '../src/time/zone';
import { cutIntoDays } from '../src/work/slices';
import { CLOCK_CHANGES } from './clockChanges';

function luxonWall(instant, zone) {
  const time = DateTime.fromMillis(instant, { zone });
  return { day: time.toISODate(), hour: time.hour, minute: time.minute };
}

describe.each(CLOCK_CHANGES)('%s around %s', (zone, changeDay) => {
  const middle = Date.parse(changeDay);
  const quarterHours = hours =>
    Array.from({ length: hours * 8 }, (_, index) => middle - hours * HOUR + index * 15 * MINUTE);
  const shown = quarterHours(64).map(instant => ({ instant, wall: luxonWall(instant, zone) }));
  const walls = quarterHours(48).map(instant => luxonWall(instant, 'utc'));

  test('each instant shows what luxon shows', () => {
    expect(shown.map(({ instant }) => ({ instant, wall: wallTimeOf(instant, zone) }))).toEqual(
      shown,
    );
  });

  test('each wall time gives every instant that showed it', () => {
    for (const { day, hour, minute } of walls) {
      const times = shown.filter(
        ({ wall }) => wall.day === day && wall.hour === hour && wall.minute === minute,
      );
      expect(instantsAt({ day, hour, minute }, zone)).toEqual(times.map(time => time.instant));
    }
  });

  test('a day starts at the first instant that the calendar reaches it', () => {
    for (const day of new Set(walls.map(wall => wall.day)))
      expect(startOfDay(day, zone)).toBe(shown.find(({ wall }) => wall.day >= day).instant);
  });

  test('work is cut into pieces that touch, each inside its own day', () => {
    fc.assert(
      fc.property(
        fc.nat(3 * 86_400),
        fc.integer({ min: 1, max: 3 * 86_400 }),
        (offset, seconds) => {
          const start = middle - 48 * HOUR + offset * 1000;
          const end = start + seconds * 1000;
          const slices = cutIntoDays({ zone, start }, 'task', start, end);
          expect([...slices.map(slice => slice.start), end]).toEqual([
            start,
            ...slices.map(slice => slice.end),
          ]);
          expect(new Set(slices.map(slice => slice.day)).size).toBe(slices.length);
          for (const slice of slices) {
            expect(luxonWall(slice.start, zone).day).toBe(slice.day);
            expect(luxonWall(slice.end - 1, zone).day).toBe(slice.day);
          }
        },
      ),
      { numRuns: 30 },
    );
  });
});

describe('a picked time', () => {
  const entered = (day, hour, minute, previous) =>
    new Date(
      enteredInstant(
        { day, hour, minute },
        { zone: 'America/New_York', hourStyle: '12-hour', previous: Date.parse(previous) },
      ),
    ).toISOString();

  test('that the clocks skipped is refused', () => {
    expect(() => entered('2027-03-14', 2, 30, '2027-03-14T12:00Z')).toThrow(
      'The clocks skipped 2:30 AM on Mar 14, 2027',
    );
  });

  test('that came twice is the one nearer the stamp it replaces', () => {
    expect(entered('2026-11-01', 1, 30, '2026-11-01T04:00Z')).toBe('2026-11-01T05:30:00.000Z');
    expect(entered('2026-11-01', 1, 30, '2026-11-01T09:00Z')).toBe('2026-11-01T06:30:00.000Z');
  });

  test('that was not touched keeps its seconds', () => {
    expect(entered('2027-01-12', 9, 0, '2027-01-12T14:00:41Z')).toBe('2027-01-12T14:00:41.000Z');
  });
});
