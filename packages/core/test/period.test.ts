import fc from 'fast-check';
import { addDays } from '../src/time/calendar';
import { periodRange, periodSchema, stepPeriod } from '../src/work/period';

test.each([
  ['week', 1, '2027-01-11', '2027-01-18'],
  ['week', 7, '2027-01-10', '2027-01-17'],
  ['two weeks', 1, '2027-01-11', '2027-01-25'],
  ['month', 1, '2027-01-01', '2027-02-01'],
  ['range', 1, '2027-01-12', '2027-01-16'],
])('a %s, with weeks from day %d, covers %s up to %s', (unit, weekStartsOn, from, until) => {
  expect(
    periodRange(periodSchema.parse({ unit, day: '2027-01-12', last: '2027-01-15' }), weekStartsOn),
  ).toEqual({ from, until });
});

test.each([
  ['2027-01-11', 'before the first'],
  ['2040-01-01', 'at most ten years'],
])('a range that ends on %s is refused', (last, message) => {
  expect(
    periodSchema.safeParse({ unit: 'range', day: '2027-01-12', last }).error.issues[0].message,
  ).toContain(message);
});

test('stepping skips no day and repeats none', () => {
  const period = fc.record({
    unit: fc.constantFrom('week', 'two weeks', 'month', 'range'),
    day: fc.nat(1500).map(days => addDays('2026-01-01', days)),
    days: fc.integer({ min: 1, max: 90 }),
  });
  fc.assert(
    fc.property(period, fc.integer({ min: 1, max: 7 }), (each, weekStartsOn) => {
      const [before, after] = [-1, 1].map(direction =>
        periodRange(stepPeriod(each, direction), weekStartsOn),
      );
      expect(periodRange(each, weekStartsOn)).toEqual({ from: before.until, until: after.from });
    }),
  );
});
