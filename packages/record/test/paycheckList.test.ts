import { againstClock } from '@wagelight/core/paychecks/againstClock';
import { hasTwinPaycheck, savePaycheck } from '../src/paychecks/paychecks';
import { readPaycheckList } from '../src/paychecks/readPaycheckList';
import { testRecord } from './testRecord';

const WEEK = {
  periodStart: '2026-12-28',
  periodEnd: '2027-01-03',
  payDate: '2027-01-08',
  net: '0',
};

test('a paycheck is set against its own client’s days, with other pay for the same period', async () => {
  const t = await testRecord();
  const clientId = await t.addClient();
  await t.addSitting(clientId, ['2026-12-27 22:00', '2026-12-28 03:00']);
  await t.addSitting(clientId, ['2027-01-03 22:00', '2027-01-04 06:00']);
  await t.addSitting(await t.addClient('50', 'Other'), ['2026-12-30 09:00', '2026-12-30 10:00']);
  const compared = async () => {
    const { months, clock } = await t.read(readPaycheckList, 6, '2027-01-12');
    return months[0].paychecks.map(againstClock(clock, t.phone.now));
  };

  await t.run(savePaycheck, { ...WEEK, clientId, gross: '90' });
  expect(await compared()).toEqual([
    { seconds: 5 * 3600, estimate: 10000, otherPay: 0, difference: -1000 },
  ]);
  await t.run(savePaycheck, { ...WEEK, clientId, gross: '10' });
  expect((await compared()).map(({ difference }) => difference)).toEqual([0, 0]);
});

test('the list gives whole months, latest first, however far apart', async () => {
  const t = await testRecord();
  const clientId = await t.addClient();
  const list = count => t.read(readPaycheckList, count, '2027-01-12');
  expect(await list(2)).toMatchObject({ months: [], hasEarlier: false });

  for (const payDate of ['2025-03-01', '2027-01-08', '2025-03-31', '2020-01-01'])
    await t.run(savePaycheck, { ...WEEK, clientId, payDate, gross: '10' });
  expect(await list(2)).toMatchObject({
    months: [
      { month: '2027-01', gross: 1000 },
      { month: '2025-03', gross: 2000 },
    ],
    hasEarlier: true,
  });
  expect((await list(3)).hasEarlier).toBe(false);
});

test('a stub entered twice is noticed, but not one that is being edited', async () => {
  const t = await testRecord();
  const entry = { ...WEEK, clientId: await t.addClient(), gross: '90' };
  const id = await t.run(savePaycheck, entry);
  expect(await t.read(hasTwinPaycheck, { ...entry, id: 'new', gross: '$90.00' })).toBe(true);
  expect(await t.read(hasTwinPaycheck, { ...entry, id })).toBe(false);
});
