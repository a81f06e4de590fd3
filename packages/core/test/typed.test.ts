import fc from 'fast-check';
import { amountField, percentField, rateField } from '../src/money/typed';

const FIELDS = { amount: amountField, rate: rateField, percent: percentField };

test.each([
  ['amount', '30', '30'],
  ['amount', '$30', '30'],
  ['amount', ' 30.5 ', '30.5'],
  ['amount', '.5', '0.5'],
  ['amount', '1,270', '1270'],
  ['amount', '1,270.00', '1270'],
  ['amount', '30,50', '30.5'],
  ['amount', '30.', '30'],
  ['amount', '0', '0'],
  ['amount', '$ 1,234,567.89', '1234567.89'],
  ['amount', '1.270,50', '1270.5'],
  ['amount', '1\u202f270,50', '1270.5'],
  ['amount', '\u202a$1,270\u202c', '1270'],
  ['amount', '＄１，２７０', '1270'],
  ['amount', '1270 USD', '1270'],
  ['rate', '$26/hr', '26'],
  ['rate', '26 dollars an hour', '26'],
  ['rate', '15.375', '15.375'],
  ['rate', '1,270', '1270'],
  ['rate', '30,50', '30.5'],
  ['percent', '20%', '20'],
  ['percent', '7,65 %', '7.65'],
  ['percent', '6,125', '6.125'],
  ['percent', '100', '100'],
])('the %s %j is %s', (kind, typed, value) => {
  expect(FIELDS[kind].parse(typed)).toBe(value);
});

test.each([
  ['amount', '1.270', 'could mark thousands or decimals. Enter 1270 or 1.27.'],
  ['amount', '1,2700', 'Check the comma'],
  ['amount', '1270,000', 'Check the comma'],
  ['amount', '', 'Enter an amount'],
  ['amount', '$', 'Enter an amount'],
  ['amount', '1,27,0', 'Enter an amount'],
  ['amount', '30 50', 'Enter an amount'],
  ['amount', '1e3', 'Enter an amount'],
  ['amount', '30²', 'Enter an amount'],
  ['amount', '€30', 'Enter an amount'],
  ['amount', '-30', 'negative'],
  ['amount', '$−30', 'negative'],
  ['amount', '(30)', 'negative'],
  ['amount', '20%', 'That is a percentage'],
  ['amount', '0.125', 'at most 2 decimal places'],
  ['amount', '10000000.01', 'at most $10,000,000'],
  ['rate', '15,375', 'at most $10,000 an hour'],
  ['percent', '$20', 'That is a dollar amount'],
  ['percent', '100.01', 'at most 100%'],
])('the %s %j is refused: %s', (kind, typed, cause) => {
  expect(FIELDS[kind].safeParse(typed).error.issues[0].message).toContain(cause);
});

test('a pasted page is refused as too long', () => {
  expect(amountField.safeParse('1, '.repeat(100_000)).error.issues[0].message).toContain(
    'too long',
  );
});

test('an amount reads back however a locale writes it', () => {
  fc.assert(
    fc.property(
      fc.nat(1e9),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR'),
      fc.boolean(),
      fc.constantFrom('#', '$#', ' $ # ', '# $', '# dollars'),
      (cents, locale, useGrouping, pattern) => {
        const number = (cents / 100).toLocaleString(locale, {
          useGrouping,
          minimumFractionDigits: 2,
        });
        expect(amountField.parse(pattern.replace('#', number))).toBe(String(cents / 100));
      },
    ),
    { numRuns: 500 },
  );
});

test('any text gives a message, or a plain number made of the digits typed', () => {
  const significant = text => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  const keys = fc.constantFrom(...'0012345789,,..$% -e²\u00a0');
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(FIELDS)),
      fc.oneof(fc.string({ unit: keys, maxLength: 9 }), fc.string({ unit: 'binary-ascii' })),
      (kind, typed) => {
        const { data, error } = FIELDS[kind].safeParse(typed);
        if (error) {
          expect(error.issues[0].message).toMatch(/(Enter|Use) .*\.$/);
          return;
        }
        expect(data).toMatch(/^(0|[1-9]\d*)(\.\d{0,3}[1-9])?$/);
        expect(significant(data)).toBe(significant(typed));
        expect(FIELDS[kind].parse(data)).toBe(data);
      },
    ),
    { numRuns: 5000 },
  );
});
