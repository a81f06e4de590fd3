import { extraPaycheckIn } from '../src/paychecks/extraPaycheck';
import { nextPayDates } from '../src/paychecks/nextPaycheck';
import { addDays, monthsThrough } from '../src/time/calendar';

const TODAY = '2027-01-19';

/** From "start end payDate". */
function stub(text) {
  const [periodStart, periodEnd, payDate] = text.split(' ');
  return { periodStart, periodEnd, payDate };
}

/** Paychecks every `step` days, latest first, each paid six days after its period. */
const every = (step, last, length) =>
  Array.from({ length }, (_, back) => {
    const payDate = addDays(last, -step * back);
    return { payDate, periodStart: addDays(payDate, -5 - step), periodEnd: addDays(payDate, -6) };
  });

const extraMonths = (recent, today = TODAY) =>
  monthsThrough('2027-01', '2027-12').filter(month => extraPaycheckIn(recent, month, today));

describe('the dates offered for a new paycheck', () => {
  test.each([
    ['two weeks', '2026-12-20 2027-01-02 2027-01-08', '2027-01-03 2027-01-16 2027-01-22'],
    ['Monday to Friday', '2027-01-04 2027-01-08 2027-01-08', '2027-01-11 2027-01-15 2027-01-15'],
    ['four weeks', '2027-02-07 2027-03-06 2027-03-12', '2027-03-07 2027-04-03 2027-04-09'],
    ['a first half', '2027-02-01 2027-02-15 2027-02-20', '2027-02-16 2027-02-28 2027-03-05'],
    ['a second half', '2027-02-16 2027-02-28 2027-02-28', '2027-03-01 2027-03-15 2027-03-15'],
    ['a month', '2027-01-01 2027-01-31 2027-01-31', '2027-02-01 2027-02-28 2027-02-28'],
    [
      'the 21st to the 20th',
      '2027-03-21 2027-04-20 2027-04-25',
      '2027-04-21 2027-05-20 2027-05-25',
    ],
  ])('follow %s', (_, last, next) => {
    expect(nextPayDates([stub(last)], TODAY)).toEqual(stub(next));
  });

  test('pass over a bonus', () => {
    const recent = [stub('2027-01-18 2027-01-18 2027-01-18'), ...every(14, '2027-01-15', 2)];
    expect(nextPayDates(recent, TODAY)).toEqual(stub('2027-01-10 2027-01-23 2027-01-29'));
  });

  test('end today for a first one', () => {
    expect(nextPayDates([], TODAY)).toEqual(stub('2027-01-06 2027-01-19 2027-01-19'));
  });
});

describe('an extra paycheck', () => {
  const THREE_FRIDAYS = ['2027-01', '2027-07', '2027-12'];

  test('is the third of two-weekly pay, or the fifth of weekly pay', () => {
    expect(extraMonths(every(14, '2027-01-15', 2))).toEqual(THREE_FRIDAYS);
    expect(extraMonths(every(7, '2027-01-15', 9))).toEqual([
      '2027-01',
      '2027-04',
      '2027-07',
      '2027-10',
      '2027-12',
    ]);
    expect(extraPaycheckIn(every(14, '2026-12-18', 3), '2027-01', '2026-12-20').payDates).toEqual([
      '2027-01-01',
      '2027-01-15',
      '2027-01-29',
    ]);
  });

  test('is still seen past a bonus', () => {
    const [last, ...earlier] = every(14, '2027-01-15', 3);
    const bonus = day => stub(`${day} ${day} ${day}`);
    expect(extraMonths([bonus('2027-01-18'), last, ...earlier])).toEqual(THREE_FRIDAYS);
    expect(extraMonths([last, bonus('2027-01-08'), ...earlier])).toEqual(THREE_FRIDAYS);
  });

  test('moves with a payday that came early for a holiday, while later ones keep their weekday', () => {
    const recent = every(14, '2027-01-01', 4);
    recent[0].payDate = '2026-12-31';
    expect(extraMonths(recent)).toEqual(['2027-07', '2027-12']);
    expect(extraPaycheckIn(recent, '2027-07', TODAY).payDates[0]).toBe('2027-07-02');
  });

  test('is not guessed from one paycheck, lapsed pay or twice-monthly pay', () => {
    expect(extraMonths(every(14, '2027-01-15', 1))).toEqual([]);
    expect(extraMonths(every(14, '2026-10-09', 5))).toEqual([]);
    const halves = ['2027-01-16 2027-01-31 2027-01-29', '2027-01-01 2027-01-15 2027-01-15'];
    expect(extraMonths(halves.map(stub), '2027-02-01')).toEqual([]);
  });
});
