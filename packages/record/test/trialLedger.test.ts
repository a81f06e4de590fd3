import { addMonths, monthsThrough } from '@wagelight/core/time/calendar';
import { glanceAt } from '@wagelight/core/trial/glance';
import { ninthOf } from '@wagelight/core/trial/window';
import fc from 'fast-check';
import { readThreshold } from '../src/month/readThreshold';
import { readTrial } from '../src/trial/readTrial';
import {
  addRuling,
  leaveTrialAmount,
  removeRuling,
  setFirstMonth,
  setRuling,
  stopCounting,
} from '../src/trial/writeTrial';
import { pay, trialRecord, work } from './trialRecord';

const overIn = (months, more = {}) =>
  trialRecord({
    paychecks: months.map(month => pay('Elm', '1300', `${month}-01`, `${month}-28`)),
    ...more,
  });

describe('the 60 months', () => {
  const eight = monthsThrough('2026-05', '2026-12');

  test('hold a month 59 before the ninth', async () => {
    const t = await overIn(['2022-01', ...eight]);
    expect(await t.ledger()).toMatchObject({ ninth: '2026-12', used: ['2022-01', ...eight] });
  });

  test('leave out a month 60 before', async () => {
    const t = await overIn(['2021-12', ...eight]);
    expect(await t.ledger()).toMatchObject({ ninth: null, used: eight });
  });

  test.each([
    ['2024-12', '2024-12'],
    ['2025-01', null],
  ])('that begin in January 2020 end before 2025: %s', async (last, ninth) => {
    const t = await overIn([...monthsThrough('2020-01', '2020-08'), last]);
    expect((await t.ledger()).ninth).toBe(ninth);
  });

  test('move on with the calendar until there are nine', async () => {
    const t = await overIn(['2022-07']);
    expect((await t.ledger()).used).toEqual(['2022-07']);
    t.setTime('2027-07-01 00:00');
    expect((await t.ledger()).used).toEqual([]);
  });

  test('never start a new count after nine', async () => {
    const nine = monthsThrough('2019-01', '2019-09');
    const { ninth, used, entries } = await (await overIn([...nine, '2019-10', '2027-05'])).ledger();
    expect({ ninth, used }).toEqual({ ninth: '2019-09', used: nine });
    expect(entries).toHaveLength(9);
  });

  test('agree with counting by hand', () => {
    const anyMonths = fc.uniqueArray(fc.nat(150), { minLength: 9, maxLength: 25 });
    fc.assert(
      fc.property(anyMonths, numbers => {
        numbers.sort((a, b) => a - b);
        const ninth = numbers.find((number, index) => number - numbers[index - 8] < 60);
        const toMonth = number => addMonths('2015-01', number);
        expect(ninthOf(numbers.map(toMonth))).toBe(ninth === undefined ? null : toMonth(ninth));
      }),
    );
  });

  test('say when a month in doubt would be the ninth', async () => {
    const t = await trialRecord({
      sittings: eight.flatMap(month => work('Elm', `${month}-10`, 70)),
      paychecks: [pay('Elm', '1400', '2027-01-18', '2027-02-14')],
    });
    expect(await t.ledger()).toMatchObject({ ninth: null, toCheck: 1, isNineInDoubt: true });
  });
});

describe('the user’s word', () => {
  test('overrules a month, which moves the ninth, and can be taken back', async () => {
    const t = await overIn([...monthsThrough('2025-01', '2025-09'), '2027-02']);
    await t.run(setRuling, { month: '2025-03', counts: false, note: ' Letter  of May 3 ' });
    expect((await t.ledger()).ninth).toBe('2027-02');
    expect((await t.entry('2025-03')).ruling.note).toBe('Letter of May 3');
    await t.run(removeRuling, '2025-03');
    expect((await t.ledger()).ninth).toBe('2025-09');
  });

  test('adds months from before the first month, where work is not counted', async () => {
    const t = await overIn(['2026-02', '2026-03'], { trial: { firstMonth: '2026-03' } });
    await t.run(addRuling, { month: '2024-11', counts: true, note: '' });
    expect((await t.ledger()).used).toEqual(['2024-11', '2026-03']);
  });

  test('on nine later months does not hide an earlier one', async () => {
    const rulings = monthsThrough('2026-01', '2026-09').map(month => ({ month, counts: true }));
    const t = await overIn(['2025-06'], { trial: { firstMonth: '2020-01', rulings } });
    expect((await t.ledger()).ninth).toBe('2026-08');
    expect(await t.entry('2026-09')).toBeDefined();
  });

  test.each([
    [{ month: '2027-07' }, 'has not begun'],
    [{ month: '2026-13' }, 'Choose a month'],
    [{ month: '2026-01' }, 'already answered'],
    [{ note: 'x'.repeat(121) }, 'at most 120'],
  ])('is refused for %j', async (input, cause) => {
    const rulings = [{ month: '2026-01', counts: false, note: 'Letter' }];
    const t = await trialRecord({ trial: { firstMonth: '2026-01', rulings } });
    await expect(
      t.run(addRuling, { month: '2027-06', counts: true, note: '', ...input }),
    ).rejects.toThrow(cause);
    expect((await t.source()).rulings).toEqual(rulings);
  });

  test('outlasts stopping the count', async () => {
    const t = await trialRecord({});
    await t.run(setRuling, { month: '2026-01', counts: true, note: '' });
    await t.run(stopCounting, null);
    expect(await t.source()).toBeNull();
    await t.run(setFirstMonth, { firstMonth: '2027-09' });
    expect((await t.ledger()).used).toEqual(['2026-01']);
  });
});

test('the first month offered is the first with work or pay', async () => {
  const t = await overIn(['2025-04'], { trial: null, sittings: work('Elm', '2026-01-05', 1) });
  expect((await t.read(readTrial, '2027-06')).firstRecorded).toBe('2025-04');
});

test.each([
  [{ trial: null }, false],
  [{ trial: null, threshold: { monthlyAmount: '1270' } }, false],
  [{ trial: null, threshold: { preset: 'sga', from: '2027-06' } }, true],
  [{ threshold: { monthlyAmount: '1100' } }, true],
])('with %j, Month shows trial months: %s', async (scenario, isShown) => {
  const t = await trialRecord(scenario);
  const trial = await t.read(readTrial, '2027-06');
  expect(glanceAt(trial, '2027-01', '2027-06', t.phone.now) !== null).toBe(isShown);
});

test.each([
  ['2027-06', [], '2026-09'],
  ['2026-08', [], null],
  ['2027-06', [{ from: '2026-01', monthlyAmount: '1100' }], '2026-09'],
  ['2027-06', [{ from: '2027-01', preset: 'trial-work' }], '2026-09'],
  ['2027-06', [{ from: '2027-01', monthlyAmount: '1600' }], null],
  ['2027-06', [{ from: '2026-01', preset: 'sga' }], null],
])(
  'on %s, after %j, Month announces the ninth month: %s',
  async (month, thresholdChanges, ninth) => {
    const t = await overIn(monthsThrough('2026-01', '2026-09'), { thresholdChanges });
    const trial = await t.read(readTrial, '2027-06');
    expect(glanceAt(trial, month, '2027-06', t.phone.now).newNinth).toBe(ninth);
  },
);

test('the SGA amount takes over after the ninth month, through to this one', async () => {
  const t = await trialRecord({
    threshold: { preset: 'trial-work', alertAt80: true },
    thresholdChanges: [
      { from: '2027-01', preset: 'trial-work' },
      { from: '2027-04', monthlyAmount: '1000' },
    ],
  });
  await t.run(leaveTrialAmount, { from: '2026-10', preset: 'sga' });
  const thresholds = [];
  for (const month of ['2026-09', '2026-10', '2027-01', '2027-05', '2027-06'])
    thresholds.push(await t.read(readThreshold, month));
  expect(thresholds.map(({ amount }) => amount)).toEqual(['1210', '1690', '1770', '1000', '1770']);
  expect(thresholds[1].alertAt80).toBe(true);
});
