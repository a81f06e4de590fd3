import fc from 'fast-check';
import { amountField, percentField, rateField } from '../src/money/typed';

const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR');

test.each([
  ['rate', rateField, 999, ['#', '$#', '$# / hr', '# dollars an hour', ' # per hour ']],
  ['percentage', percentField, 100, ['#', '#%', '# %', '%#', '# percent']],
])('a %s reads back however a locale writes it', (_, field, most, patterns) => {
  fc.assert(
    fc.property(
      fc.nat(most * 100),
      locale,
      fc.constantFrom(...patterns),
      (hundredths, tag, pattern) => {
        const number = hundredths / 100;
        expect(field.parse(pattern.replace('#', number.toLocaleString(tag)))).toBe(String(number));
      },
    ),
    { numRuns: 500 },
  );
});

test('whole dollars read back whole, or are refused where a lone point could mean cents', () => {
  fc.assert(
    fc.property(fc.oneof(fc.nat(9999), fc.nat(10_000_000)), locale, (dollars, tag) => {
      const { data, error } = amountField.safeParse(dollars.toLocaleString(tag));
      const hasLonePoint = tag === 'de-DE' && dollars >= 1000 && dollars < 1_000_000;
      if (hasLonePoint) expect(error.issues[0].message).toContain('thousands or decimals');
      else expect(data).toBe(String(dollars));
    }),
    { numRuns: 1000 },
  );
});

test('a stray letter or sign among the digits is refused, never skipped', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(amountField, rateField, percentField),
      fc.nat(9),
      fc.stringMatching(/^[a-zA-Z+*/:_$%-]$/),
      fc.nat(9),
      (field, before, stray, after) => {
        expect(field.safeParse(`${before}${stray}${after}`).success).toBe(false);
      },
    ),
    { numRuns: 1000 },
  );
});
