import { paidTotals, partIn } from '@wagelight/core/paychecks/split';
import { addDays, monthOf, monthRange, monthsThrough } from '@wagelight/core/time/calendar';
import fc from 'fast-check';
import { deletePaycheck, savePaycheck } from '../src/paychecks/paychecks';
import { readPaychecksCounted, readPaychecksTouching } from '../src/paychecks/readPaychecks';
import { testRecord } from './testRecord';

const STUB = {
  payDate: '2027-02-12',
  gross: '700',
  net: '640',
  periodStart: '2027-01-24',
  periodEnd: '2027-02-06',
};

const readPaidTotals = async (db, month) =>
  paidTotals(await readPaychecksCounted(db, monthRange(month)), monthRange(month));

async function withClient() {
  const phone = await testRecord({ now: '2027-02-15 09:00' });
  const clientId = await phone.addClient();
  const pay = changes => phone.run(savePaycheck, { ...STUB, clientId, ...changes });
  return { ...phone, clientId, pay };
}

test('a period across two months is split by calendar days, and paid in one', async () => {
  const { pay, read } = await withClient();
  await pay();
  expect(await read(readPaidTotals, '2027-01')).toEqual({ paid: 0, byPeriod: 40000 });
  expect(await read(readPaidTotals, '2027-02')).toEqual({ paid: 70000, byPeriod: 30000 });
});

test('the monthly parts of any paycheck add up to it', () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.nat(1500), fc.nat(365), (gross, offset, length) => {
      const periodStart = addDays('2024-01-01', offset);
      const periodEnd = addDays(periodStart, length);
      const parts = monthsThrough(monthOf(periodStart), monthOf(periodEnd)).map(month =>
        partIn({ gross, periodStart, periodEnd }, monthRange(month)),
      );
      expect(parts.reduce((sum, part) => sum + part)).toBe(gross);
      expect(Math.min(...parts)).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('the longest period is found from its first and last day, and no further', async () => {
  const { pay, read } = await withClient();
  await pay({ periodStart: '2025-12-31', periodEnd: '2026-12-31' });
  const found = [];
  for (const month of ['2025-11', '2025-12', '2026-12', '2027-01'])
    found.push((await read(readPaychecksTouching, monthRange(month))).length);
  expect(found).toEqual([0, 1, 1, 0]);
});

test('a month’s paychecks are found without walking the table', async () => {
  const { driver, read } = await withClient();
  const execute = jest.spyOn(driver, 'execute');
  await read(readPaidTotals, '2027-01');
  await read(readPaychecksTouching, monthRange('2027-01'));
  for (const [statement, values] of [...execute.mock.calls]) {
    const plan = await driver.execute(`EXPLAIN QUERY PLAN ${statement}`, values);
    expect(plan.map(step => step.detail).join()).not.toContain('SCAN');
  }
  expect.assertions(2);
});

test('a paycheck is edited and deleted, with amounts as people type them', async () => {
  const { pay, read, run } = await withClient();
  const id = await pay();
  await pay({ id, gross: '$1,270.50', net: '30,50' });
  expect(await read(readPaychecksTouching, monthRange('2027-02'))).toMatchObject([
    { id, gross: 127050, net: 3050 },
  ]);
  await run(deletePaycheck, id);
  expect(await read(readPaidTotals, '2027-02')).toEqual({ paid: 0, byPeriod: 0 });
});

test.each([
  [{ net: '700.01' }, 'net', /more than gross/],
  [{ gross: '' }, 'gross', /Enter an amount/],
  [{ gross: '1.270' }, 'gross', /thousands or decimals/],
  [{ periodEnd: '2027-01-23' }, 'periodEnd', /ends before it starts/],
  [{ periodStart: '2026-02-05' }, 'periodEnd', /at most a year/],
  [{ periodStart: '' }, 'periodStart', /Choose a date/],
  [{ clientId: 'gone' }, undefined, /deleted/],
])('%j is refused', async (changes, field, message) => {
  const { pay, dump } = await withClient();
  await expect(pay(changes)).rejects.toMatchObject({
    field,
    message: expect.stringMatching(message),
  });
  expect((await dump()).paychecks).toEqual([]);
});
