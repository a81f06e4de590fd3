import { ALL_TIME } from '@wagelight/core/time/calendar';
import { setOnBreak, startClock, stopClock } from '../src/work/clock';
import { setPayTerms } from '../src/work/payRules';
import { testRecord } from './testRecord';

async function paidBy(hourly, rule) {
  const t = await testRecord();
  const id = await t.addClient(hourly);
  const payRules = rule
    ? [{ from: ALL_TIME.from, overtime: null, incrementMinutes: null, ...rule }]
    : [];
  await t.run(setPayTerms, { id, kind: null, weekStartsOn: 1, payRules });
  return { ...t, id, sheet: withRates => t.timesheet(id, '2027-01-12', withRates) };
}

test('three thirds of $10 print as 3.33, 3.34 and 3.33', async () => {
  const t = await paidBy('10');
  await t.addSitting(
    t.id,
    ['2027-01-11 09:00', '2027-01-11 09:20', 'Calls'],
    ['2027-01-11 09:20', '2027-01-11 09:40', 'Filing'],
    ['2027-01-11 09:40', '2027-01-11 10:00', 'Research'],
  );
  const { days, figures } = await t.sheet();
  const rows = days[0].sittings[0].tasks.map(task => task.figures);
  expect(rows.map(row => row.cents)).toEqual([333, 334, 333]);
  expect(rows.map(row => row.worked.hundredths)).toEqual([33, 34, 33]);
  expect(figures.cents).toBe(1000);
});

test('pay comes from the seconds, not from the rounded hours', async () => {
  const t = await paidBy('100');
  await t.addSitting(t.id, ['2027-01-11 09:00', '2027-01-11 09:50']);
  expect((await t.sheet()).figures).toMatchObject({ worked: { hundredths: 83 }, cents: 8333 });
});

test('48 hours with overtime pay $1,040, and with rates off the tree holds no money', async () => {
  const t = await paidBy('20', {
    overtime: { weeklySeconds: 144_000, dailySeconds: null, multiplier: '1.5' },
  });
  for (const day of [11, 12, 13, 14])
    await t.addSitting(t.id, [`2027-01-${day} 07:00`, `2027-01-${day} 19:00`]);
  expect((await t.sheet()).figures).toMatchObject({
    overtime: { hundredths: 800 },
    cents: 104_000,
  });
  expect(JSON.stringify(await t.sheet(false))).not.toMatch(/"(cents|rate|overtimeRate)":[^n]/);
});

test('an increment rounds 7 minutes up to 0.2 hours, once the sitting has stopped', async () => {
  const t = await paidBy('100', { incrementMinutes: 6 });
  await t.run(startClock, { clientId: t.id, taskName: 'Calls' });
  t.setTime('2027-01-12 09:07');
  expect((await t.sheet()).figures.cents).toBe(1167);
  await t.run(stopClock, null);
  expect((await t.sheet()).figures).toMatchObject({
    worked: { minutes: 7 },
    billed: { hundredths: 20 },
    cents: 2000,
  });
});

test('only the latest day of a running sitting is marked, when a break spans midnight', async () => {
  const t = await paidBy('20');
  const marks = async time => {
    t.setTime(time);
    return (await t.sheet()).days.map(day => day.sittings[0].isRunning);
  };
  await t.run(startClock, { clientId: t.id, taskName: 'Rounds' });
  expect(await marks('2027-01-12 23:45')).toEqual([true]);
  await t.run(setOnBreak, true);
  expect(await marks('2027-01-13 00:15')).toEqual([true]);
  await t.run(setOnBreak, false);
  expect(await marks('2027-01-13 00:15')).toEqual([true]);
  expect(await marks('2027-01-13 01:00')).toEqual([false, true]);
  expect(await marks('2027-01-14 00:00')).toEqual([false, true]);
});
