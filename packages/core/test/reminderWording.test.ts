import fc from 'fast-check';
import { firstClause } from '../src/measures/clause';
import { keywordChoices, keywordOf } from '../src/measures/keyword';

test.each([
  ['Stay under $1,270.00, or it counts', 'Stay under $1,270.00', '$1,270.00'],
  ['Stay under $1,270. It counts', 'Stay under $1,270', '$1,270'],
  ['Stay under 1.2k. It counts', 'Stay under 1.2k', 'Stay'],
  ['Send my wages in, before the 6th comes.', 'Send my wages in', 'wages'],
  ['wages,then stubs', 'wages', 'wages'],
  ['Send wages.Then rest', 'Send wages', 'wages'],
  ['Wages', 'Wages', 'Wages'],
  ['  Wages.  ', 'Wages', 'Wages'],
  ['Do it', 'Do it', 'Do'],
  ['don’t forget to mail the stubs', 'don’t forget to mail the stubs', 'stubs'],
  ['Remember, mail the stubs', 'Remember', 'stubs'],
  ['Call Dr. Ortiz by 9 a.m. on Feb. 3; then rest', 'Call Dr. Ortiz by 9 a.m. on Feb. 3', 'Ortiz'],
  ['Tell the U.S. office at ssa.gov. Today', 'Tell the U.S. office at ssa.gov', 'ssa.gov'],
  ['Form No. 821 is due. Say no. Then go', 'Form No. 821 is due', 'Form'],
  ['Self-employed hours - keep under 80', 'Self-employed hours', 'Self-employed'],
  ['Breaks of 5–20 minutes—all paid', 'Breaks of 5–20 minutes', 'minutes'],
  ['Stubs--all of them', 'Stubs', 'Stubs'],
  ['1. Send wages\n2. Keep stubs', '1. Send wages', 'wages'],
  ['...wages, again', '...wages', 'wages'],
  ['💰 Send wages 👩🏽‍💻, then relax', '💰 Send wages 👩🏽‍💻', 'wages'],
  ['👨‍👩‍👧 🇺🇸, 💵', '👨‍👩‍👧 🇺🇸', '👨‍👩‍👧'],
  [
    'Envía tus salarios a la Sra. Núñez, antes del día 6',
    'Envía tus salarios a la Sra. Núñez',
    'salarios',
  ],
  ['¿Ya mandé la nómina? Hazlo hoy', '¿Ya mandé la nómina?', 'nómina'],
  ['No pases de 1.270,50 al mes; cuenta', 'No pases de 1.270,50 al mes', '1.270,50'],
  ['报告工资，六号之前', '报告工资', '报告工资'],
  ['?!', '?!', '?!'],
])('%j shortens to %j, then to %j', (wording, clause, keyword) => {
  expect(firstClause(wording)).toBe(clause);
  expect(keywordOf(wording, [])).toBe(keyword);
});

test('a preferred keyword is used as the wording spells it, if the wording has it', () => {
  expect(keywordOf('Telephone about WAGES', ['stubs', null, 'wages'])).toBe('WAGES');
  expect(keywordChoices('Wages, wages and more stubs')).toEqual(['Wages', 'stubs']);
});

test('any wording shortens to a part of itself, never to nothing or to half a character', () => {
  const piece = fc.oneof(
    fc.constantFrom(' ', ' ', ', ', ',', '.', '. ', ';', '—', '-', ' - ', '\n', '?', '¿', '…', '"'),
    fc.constantFrom('wages', 'the', 'día', 'di\u0301a', '$1,270.00', '6', 'Dr.', 'a.m.', 'don’t'),
    fc.constantFrom('👩🏽‍💻', '🇲🇽', '1️⃣', '❤️', '工资', 'رواتب'),
  );
  const wordings = fc.oneof(
    fc.array(piece, { maxLength: 12 }).map(pieces => pieces.join('')),
    fc.string({ unit: 'grapheme' }),
  );
  const characters = text =>
    `\0${[...new Intl.Segmenter().segment(text)].map(({ segment }) => segment).join('\0')}\0`;

  fc.assert(
    fc.property(wordings, wording => {
      fc.pre(wording.trim() !== '');
      const clause = firstClause(wording);
      const keyword = keywordOf(wording, []);
      expect(clause).not.toBe('');
      expect(characters(wording.trim()).startsWith(characters(clause))).toBe(true);
      expect(keyword).toMatch(/^\S+$/);
      expect(characters(wording)).toContain(characters(keyword));
      expect(keywordChoices(wording)).toContain(keyword);
    }),
    { numRuns: 1000 },
  );
});

test('an amount is never cut', () => {
  fc.assert(
    fc.property(fc.nat(999_999_999), fc.constantFrom(',', '.', ';', ' —'), (cents, mark) => {
      const amount = (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
      const wording = `Stay under ${amount}${mark} or it counts`;
      expect(firstClause(wording)).toBe(`Stay under ${amount}`);
      expect(keywordOf(wording, [])).toBe(amount);
    }),
  );
});
