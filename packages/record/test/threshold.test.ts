import { readThreshold } from '../src/month/readThreshold';
import { removeThreshold, setPresetAmount } from '../src/month/writeThreshold';
import { setOnBreak } from '../src/work/clock';
import { setRate } from '../src/work/rates';
import { monthRecord, OVERTIME } from './monthRecord';
import { local } from './testRecord';

const TRIAL = { preset: 'trial-work' };
const standing = async (app, month) => (await app.figures(month)).progress.standing;
const amounts = (app, ...months) =>
  Promise.all(months.map(async month => (await app.read(readThreshold, month))?.amount ?? null));

describe('where a month stands', () => {
  test.each([
    ['1000', { state: 'projected', on: '2026-11-20', time: null }],
    ['1025', { state: 'projected', on: '2026-11-21', time: { hour: 12, minute: 0 } }],
    ['1500', { state: 'projected', on: '2026-11-30', time: null }],
    ['1500.01', { state: 'not-on-pace' }],
  ])('$500 by day 10 of 30, against $%s', async (amount, expected) => {
    const app = await monthRecord({ now: '2026-11-10 00:01' });
    await app.work(['2026-11-02 08:00', '2026-11-03 09:00']);
    await app.watch(amount);
    expect(await standing(app, '2026-11')).toEqual(expected);
    expect(await standing(app, '2026-10')).toEqual({ state: 'under' });
    expect(await standing(app, '2026-12')).toEqual({ state: 'not-on-pace' });
  });

  test('a raise leaves last month under', async () => {
    const app = await monthRecord({ hourly: '26' });
    await app.watch('', TRIAL);
    await app.work(['2026-11-03 00:00', '2026-11-04 22:00']);
    await app.run(setRate, { clientId: app.clientId, from: '2026-12-01', hourly: '28' });
    expect((await app.figures('2026-11')).progress).toEqual({
      gross: 119600,
      amount: 121000,
      gap: 1400,
      standing: { state: 'under' },
    });
  });

  test('exactly the amount is reached, and a cent more is over', async () => {
    const app = await monthRecord();
    await app.watch('', TRIAL);
    await app.work(['2027-01-04 00:00', '2027-01-06 15:30']);
    const at = local('2027-01-06 15:30');
    expect(await standing(app, '2027-01')).toMatchObject({ state: 'reached', at });
    await app.work(['2027-01-07 09:00', '2027-01-07 09:00:01']);
    expect(await standing(app, '2027-01')).toMatchObject({ state: 'over', at });
  });

  test('December is held against its own year’s amount', async () => {
    const app = await monthRecord();
    await app.watch('', TRIAL);
    await app.work(['2026-12-01 00:00', '2026-12-03 14:00']);
    expect((await app.figures('2026-12')).progress).toMatchObject({
      gross: 124000,
      amount: 121000,
      standing: { state: 'over', at: local('2026-12-03 12:30') },
    });
  });
});

describe('the dated history', () => {
  test('a change or removal holds until the next one, and never reaches back', async () => {
    const app = await monthRecord();
    await app.watch('$1,000', { from: '2026-09' });
    await app.watch(' 1,270.00 ', { from: '2027-01' });
    await app.watch('900,50', { from: '2026-10' });
    await app.run(removeThreshold, '2026-12');
    expect(await amounts(app, '2026-08', '2026-09', '2026-11', '2026-12', '2027-06')).toEqual([
      null,
      '1000',
      '900.5',
      null,
      '1270',
    ]);
  });

  test('one that is set and removed leaves nothing behind', async () => {
    const app = await monthRecord();
    const before = await app.dump();
    await app.watch('1000', { from: '2026-11' });
    await app.run(removeThreshold, '2027-01');
    await app.run(removeThreshold, '2026-11');
    expect(await app.dump()).toEqual(before);
  });

  test('a year with no figure borrows the last one until the user gives it', async () => {
    const app = await monthRecord();
    await app.watch('', TRIAL);
    const read = month => app.read(readThreshold, month);
    expect(await read('2028-03')).toMatchObject({ amount: '1270', borrowedFrom: 2027 });
    expect(await read('2018-03')).toMatchObject({ amount: '880', borrowedFrom: 2019 });

    await app.run(setPresetAmount, { ...TRIAL, year: 2028, amount: '$1,320' });
    await app.run(setPresetAmount, { ...TRIAL, year: 2027, amount: '1' });
    expect(await read('2027-12')).toMatchObject({ amount: '1270', borrowedFrom: null });
    expect(await read('2028-01')).toMatchObject({ amount: '1320', borrowedFrom: null });
    expect(await read('2029-01')).toMatchObject({ amount: '1320', borrowedFrom: 2028 });
  });

  test.each([
    ['0.00', {}, 'above $0'],
    ['1.270', {}, 'thousands or decimals'],
    ['1000', { label: ' ' }, 'Enter a name'],
    ['1000', { meaning: 'x'.repeat(301) }, 'at most 300'],
    ['1000', { from: '2027-13' }, 'Choose a month'],
  ])('refuses %s with %j', async (amount, more, message) => {
    await expect((await monthRecord()).watch(amount, more)).rejects.toThrow(message);
  });

  test.each([
    ['2027-13', '10'],
    ['2027-01', '1e3'],
    ['2027-01', '1.2.3'],
    ['2027-01', '1.234'],
    ['2027-01', '0'],
    ['2027-01', null],
  ])('the table cannot hold %s, %s', async (...values) => {
    const { driver } = await monthRecord();
    await expect(
      (async () =>
        driver.execute("INSERT INTO thresholds VALUES (?, 'A', NULL, ?, '', 0)", values))(),
    ).rejects.toMatchObject({ message: expect.stringContaining('CHECK') });
  });
});

describe('hours left', () => {
  test('are a round number when the money is', async () => {
    const app = await monthRecord({ hourly: '10' });
    await app.watch('500');
    expect(await app.left()).toMatchObject({ seconds: 50 * 3600, reachesAt: null });
  });

  test('count last month’s part of the week toward overtime', async () => {
    const app = await monthRecord({ now: '2027-01-01 09:00', rule: OVERTIME });
    await app.work(['2026-12-28 00:00', '2026-12-29 14:00']);
    await app.watch('100');
    await app.start();
    // Two hours at $20, then two at $30.
    expect(await app.left()).toMatchObject({
      seconds: 4 * 3600,
      reachesAt: local('2027-01-01 13:00'),
    });
  });

  test('hold still on a break, and give a time only while working', async () => {
    const app = await monthRecord();
    await app.watch('100');
    await app.start();
    app.setTime('2027-01-12 10:00');
    await app.run(setOnBreak, true);
    app.setTime('2027-01-12 11:00');
    expect(await app.left()).toMatchObject({ seconds: 4 * 3600, reachesAt: null });
  });

  test('for another client count the running sitting as it would be billed', async () => {
    const app = await monthRecord({ hourly: '100', rule: { incrementMinutes: 30 } });
    const other = await app.addClient('10', 'Elm Care');
    await app.watch('80');
    await app.start();
    app.setTime('2027-01-12 09:01');
    expect(await app.left(other)).toMatchObject({ hourly: '10', seconds: 3 * 3600 });
    expect(await app.left()).toMatchObject({ seconds: 29 * 60, isOverIfStopped: false });
    app.setTime('2027-01-12 09:30:01');
    expect(await app.left()).toMatchObject({ seconds: 0, isOverIfStopped: true });
  });

  test('hold still while the clock is off, less the increment that a midnight may cost', async () => {
    const app = await monthRecord({ rule: { incrementMinutes: 15 } });
    await app.watch('500');
    for (const time of ['09:00:59', '09:07:59', '16:44:59']) {
      app.setTime(`2027-01-12 ${time}`);
      expect((await app.left()).seconds).toBe(24.75 * 3600);
    }
  });

  test.each([{ hourly: '0' }, { now: '2027-01-31 20:00' }])('outlast the month: %j', async when => {
    const app = await monthRecord(when);
    await app.watch('100');
    expect((await app.left()).seconds).toBeNull();
  });
});
