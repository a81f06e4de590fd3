import fc from 'fast-check';
import { formatAmount, formatCents, formatPlainCents } from '../src/money/format';
import { Money } from '../src/money/money';

test.each([
  ['0.005', 1],
  ['0.004999999', 0],
  ['1.005', 101],
  ['-0.005', -1],
  ['-0.004', 0],
])('$%s rounds half away from zero, to %i cents', (dollars, cents) => {
  expect(Money.of(dollars).cents()).toBe(cents);
});

test('3,600 single seconds add up to exactly an hour’s pay', () => {
  expect(Money.sum(Array(3600).fill(Money.earned('7.255', 1))).cents()).toBe(726);
});

test('secondsUntil gives the first second at which the cents meet the target', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999_999 }),
      fc.nat(500_000),
      fc.integer({ min: 1, max: 200_000 }),
      (rate, worked, missing) => {
        const hourly = String(rate / 1000);
        const earned = Money.earned('26.37', worked);
        const target = earned.cents() + missing;
        const after = seconds => earned.plus(Money.earned(hourly, seconds)).cents();
        const seconds = earned.secondsUntil(target, hourly);
        expect(after(seconds)).toBeGreaterThanOrEqual(target);
        expect(after(seconds - 1)).toBeLessThan(target);
      },
    ),
  );
});

test('money is written with its sign, its groups and every decimal of a rate', () => {
  expect([5, 127000, -1250, 123456789].map(formatCents)).toEqual([
    '$0.05',
    '$1,270.00',
    '−$12.50',
    '$1,234,567.89',
  ]);
  expect(formatPlainCents(-5)).toBe('-0.05');
  expect(formatAmount('1015.3755')).toBe('$1,015.3755');
});
