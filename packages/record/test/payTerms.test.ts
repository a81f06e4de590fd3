import { checked } from '@wagelight/core/text';
import { monthRange } from '@wagelight/core/time/calendar';
import { runningExtras } from '@wagelight/core/today/totals';
import { rateHistorySchema } from '@wagelight/core/work/clientEdit';
import { isOvertimeLikely, payTermsSchema, typedTerms } from '@wagelight/core/work/payTerms';
import { editClient } from '../src/work/editClient';
import { setPayTerms } from '../src/work/payRules';
import { setRateHistory } from '../src/work/rateHistory';
import { readClient } from '../src/work/readClients';
import { readClock } from '../src/work/readClock';
import { readWorkTotals } from '../src/work/readWork';
import { testRecord } from './testRecord';

/** 48 hours at $20 in each of the weeks of January 4 and 11. */
async function longWeeks() {
  const t = await testRecord({ now: '2027-01-15 09:00' });
  const id = await t.addClient();
  for (const day of ['04', '05', '06', '07', '11', '12', '13', '14'])
    await t.addSitting(id, [`2027-01-${day} 07:00`, `2027-01-${day} 19:00`]);
  const client = () => t.read(readClient, id);
  return {
    ...t,
    id,
    client,
    async saveTerms(typed) {
      const before = await client();
      await t.run(
        setPayTerms,
        checked(payTermsSchema(before), { ...typedTerms(before, '2027-01-15'), ...typed }),
      );
    },
    dollars: () =>
      Promise.all(
        ['2027-01-04', '2027-01-11'].map(
          async day => (await t.timesheet(id, day)).figures.cents / 100,
        ),
      ),
  };
}

const OVERTIME = { kind: 'employee', hasOvertime: true };

describe('the pay rules form', () => {
  test('applies a first rule to all work, and a change from this week on', async () => {
    const t = await longWeeks();
    await t.saveTerms(OVERTIME);
    expect(await t.dollars()).toEqual([1040, 1040]);
    await t.saveTerms({ multiplier: '2x' });
    expect(await t.dollars()).toEqual([1040, 1120]);
    await t.saveTerms({ kind: 'self-employed' });
    expect(await t.dollars()).toEqual([1040, 960]);
  });

  test('moves the day on which the present rule began', async () => {
    const t = await longWeeks();
    await t.saveTerms(OVERTIME);
    await t.saveTerms({ presentApplies: 'from-date', presentFrom: '2027-01-11' });
    expect(await t.dollars()).toEqual([960, 1040]);
    await t.saveTerms({});
    expect(await t.dollars()).toEqual([960, 1040]);
    await t.saveTerms({ presentFrom: '2027-02-01' });
    expect(await t.dollars()).toEqual([960, 960]);
    await t.saveTerms({ presentApplies: 'always' });
    expect(await t.dollars()).toEqual([1040, 1040]);
  });

  test('saved untouched, changes nothing', async () => {
    const t = await longWeeks();
    await t.saveTerms({ ...OVERTIME, weeklyHours: '37,5 hours', dailyHours: '7.33' });
    const before = await t.dump();
    await t.saveTerms({});
    expect(await t.dump()).toEqual(before);
  });

  test.each([
    ['weeklyHours', '0'],
    ['weeklyHours', '169'],
    ['dailyHours', 'eight'],
    ['multiplier', '.5'],
    ['multiplier', '150%'],
  ])('refuses %s of %s, unless overtime is off', async (field, typed) => {
    const t = await longWeeks();
    await expect(t.saveTerms({ ...OVERTIME, [field]: typed })).rejects.toMatchObject({ field });
    await t.saveTerms({ kind: 'employee', [field]: typed });
    expect(await t.client()).toMatchObject({ kind: 'employee', payRules: [] });
  });
});

test.each([
  [true, {}],
  [true, { kind: 'employee' }],
  [false, { kind: 'self-employed' }],
  [false, OVERTIME],
])('overtime is offered (%s) to a client with %j', async (isOffered, typed) => {
  const t = await longWeeks();
  await t.saveTerms(typed);
  expect(
    isOvertimeLikely(
      await t.client(),
      await t.read(readWorkTotals, monthRange('2027-01')),
      t.phone.now,
    ),
  ).toBe(isOffered);
});

test.each([
  [{}, { overtimeRate: null, centsIfStopped: null }],
  [OVERTIME, { overtimeRate: '30', centsIfStopped: null }],
  [
    { ...OVERTIME, weeklyHours: '50' },
    { overtimeRate: null, centsIfStopped: null },
  ],
  [
    { kind: 'self-employed', incrementMinutes: 6 },
    { overtimeRate: null, centsIfStopped: 400 },
  ],
])('with %j, seven minutes on the clock are explained as %j', async (typed, extras) => {
  const t = await longWeeks();
  await t.saveTerms(typed);
  await t.addSitting(t.id, ['2027-01-15 08:53', null]);
  const { running } = await t.read(readClock, t.id);
  expect(runningExtras(running.work, t.phone.now)).toEqual(extras);
});

describe('a new rate', () => {
  test.each([
    ['today', [960, 960]],
    ['date', [960, 1056]],
    ['mistake', [1056, 1056]],
  ])('from "%s" gives %j', async (applies, dollars) => {
    const t = await longWeeks();
    await t.run(editClient, {
      id: t.id,
      name: 'Harbor Legal',
      hourly: '$22',
      applies,
      from: '2027-01-11',
    });
    expect(await t.dollars()).toEqual(dollars);
  });

  test('backdated past an earlier change, holds until today, and leaves a coming raise', async () => {
    const t = await longWeeks();
    const change = (hourly, from) =>
      t.run(editClient, { id: t.id, name: 'Harbor Legal', hourly, applies: 'date', from });
    await change('30', '2027-02-01');
    await change('22', '2027-01-11');
    await change('25', '2027-01-04');
    expect(await t.dollars()).toEqual([1200, 1200]);
    expect((await t.client()).rates.map(rate => rate.hourly)).toEqual(['20', '25', '30']);
  });

  test('can be moved to another day, but not onto another rate’s', async () => {
    const t = await longWeeks();
    const save = async (was, rate) =>
      t.run(setRateHistory, {
        id: t.id,
        rates: checked(rateHistorySchema(await t.client(), was), rate),
      });
    const raise = { from: '2027-01-04', hourly: '22' };
    await save(null, raise);
    await expect(save(null, raise)).rejects.toThrow('Another rate starts on that day');
    await save(raise, { ...raise, from: '2027-01-11' });
    expect(await t.dollars()).toEqual([960, 1056]);
  });
});
