import { ALL_TIME, monthRange } from '@wagelight/core/time/calendar';
import { grossOf, priceWork } from '@wagelight/core/work/pricing';
import { startClock } from '../src/work/clock';
import { readMonthChanges, setRate } from '../src/work/rates';
import { readWork, readWorkTotals } from '../src/work/readWork';
import { testRecord } from './testRecord';

describe.each([readWork, readWorkTotals])('%p', query => {
  let t, clientId;
  const march = () => t.read(query, monthRange('2027-03'));
  const centsInMarch = async () => grossOf(priceWork(await march(), t.phone.now)).cents();

  beforeEach(async () => {
    t = await testRecord({ now: '2027-01-20 09:00' });
    clientId = await t.addClient('10');
    const raises = { '2027-01-01': '20', '2027-02-01': '30', '2027-03-15': '40' };
    for (const [from, hourly] of Object.entries(raises))
      await t.run(setRate, { clientId, from, hourly });
  });

  test('leaves out the rates that ended before the month', async () => {
    await t.addSitting(clientId, ['2027-03-02 09:00', '2027-03-02 10:00']);
    await t.addSitting(clientId, ['2027-03-16 09:00', '2027-03-16 10:00']);
    expect((await march()).clients[0].rates.map(rate => rate.hourly)).toEqual(['30', '40']);
    expect(await centsInMarch()).toBe(7000);
  });

  test('keeps the rate of a sitting that was resumed weeks after it began', async () => {
    await t.addSitting(
      clientId,
      ['2027-01-20 09:00', '2027-01-20 10:00'],
      ['2027-03-10 09:00', '2027-03-10 10:00'],
    );
    expect(await centsInMarch()).toBe(2000);
  });

  test('keeps the rate of a clock that has run for weeks', async () => {
    await t.run(startClock, { clientId, taskName: 'Drafting' });
    t.setTime('2027-03-01 02:00');
    expect(await centsInMarch()).toBe(4000);
  });

  test('a change proposed for one of its clients prices earlier months at their own rates', async () => {
    await t.addSitting(clientId, ['2027-01-05 09:00', '2027-01-05 09:45']);
    const [client] = (await march()).clients;
    const payRules = [{ from: ALL_TIME.from, overtime: null, incrementMinutes: 30 }];
    expect(
      await t.read(readMonthChanges, { ...client, payRules }, ALL_TIME.from, t.phone.now),
    ).toEqual([{ month: '2027-01', before: 1500, after: 2000 }]);
  });
});
