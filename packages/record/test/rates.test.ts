import { ALL_TIME, monthRange } from '@wagelight/core/time/calendar';
import { withEntry } from '@wagelight/core/work/client';
import { startClock } from '../src/work/clock';
import { readMonthChanges, removeRate, setRate } from '../src/work/rates';
import { readClient } from '../src/work/readClients';
import { testRecord } from './testRecord';

async function withClient() {
  const t = await testRecord({ now: '2027-02-10 09:00' });
  const clientId = await t.addClient();
  const gross = async month => (await t.timesheet(clientId, monthRange(month))).figures.cents;
  const preview = async rate => {
    const client = await t.read(readClient, clientId);
    const proposed = { ...client, rates: withEntry(client.rates, rate) };
    return t.read(readMonthChanges, proposed, rate.from, t.phone.now);
  };
  return { ...t, clientId, gross, preview };
}

test('a backdated raise shows the months it would change, then changes them', async () => {
  const t = await withClient();
  for (const day of ['2026-12-15', '2027-01-08', '2027-01-12'])
    await t.addSitting(t.clientId, [`${day} 09:00`, `${day} 13:00`]);
  const raise = { from: '2027-01-11', hourly: '22' };

  expect(await t.preview(raise)).toEqual([{ month: '2027-01', before: 16000, after: 16800 }]);
  expect(await t.gross('2027-01')).toBe(16000);
  await t.run(setRate, { clientId: t.clientId, ...raise });
  expect([await t.gross('2026-12'), await t.gross('2027-01')]).toEqual([8000, 16800]);
});

test('the months shown count the running clock, and stop at the next dated rate', async () => {
  const t = await withClient();
  await t.addSitting(t.clientId, ['2027-01-12 09:00', '2027-01-12 10:00']);
  await t.run(startClock, { clientId: t.clientId, taskName: 'Calls' });
  t.setTime('2027-02-10 09:30');
  const raise = { from: '2027-01-01', hourly: '30' };
  const january = { month: '2027-01', before: 2000, after: 3000 };

  expect(await t.preview(raise)).toEqual([
    january,
    { month: '2027-02', before: 1000, after: 1500 },
  ]);
  await t.run(setRate, { clientId: t.clientId, from: '2027-02-01', hourly: '25' });
  expect(await t.preview(raise)).toEqual([january]);
});

test('a night shift is paid throughout at the rate of the day it began', async () => {
  const t = await withClient();
  await t.addSitting(t.clientId, ['2027-01-31 22:00', '2027-02-01 02:00']);
  await t.run(setRate, { clientId: t.clientId, from: '2027-02-01', hourly: '50' });
  expect([await t.gross('2027-01'), await t.gross('2027-02')]).toEqual([4000, 4000]);
});

test('any rate can be corrected, and any but the first removed', async () => {
  const { run, read, clientId } = await withClient();
  const rates = async () => (await read(readClient, clientId)).rates.map(rate => rate.hourly);
  await run(setRate, { clientId, from: '2027-01-11', hourly: '22' });
  await run(setRate, { clientId, from: '2027-01-11', hourly: '$23,50' });
  await run(setRate, { clientId, from: ALL_TIME.from, hourly: '21' });
  expect(await rates()).toEqual(['21', '23.5']);

  await expect(run(removeRate, { clientId, from: ALL_TIME.from })).rejects.toThrow('not removed');
  await run(removeRate, { clientId, from: '2027-01-11' });
  expect(await rates()).toEqual(['21']);
});

test.each([
  [{ from: '2027-02-30' }, 'Choose a date'],
  [{ from: '1850-01-01' }, 'Choose a date from 1970'],
  [{ hourly: '-5' }, 'negative'],
  [{ clientId: 'gone' }, 'has been deleted'],
])('a rate with %j is refused in plain words', async (fault, words) => {
  const { run, clientId } = await withClient();
  await expect(
    run(setRate, { clientId, from: '2027-01-11', hourly: '22', ...fault }),
  ).rejects.toThrow(words);
});
