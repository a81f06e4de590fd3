import { readOutgoings, removeOutgoing, saveOutgoing } from '../src/month/outgoings';
import { monthRecord } from './monthRecord';

const deduction = (value, from = '2026-01', id = undefined) => ({
  kind: 'deduction',
  id,
  from,
  label: 'Tax',
  value,
});
const cost = (...args) => ({ ...deduction(...args), kind: 'cost', label: 'Rent' });

test('changing deductions and costs leaves earlier months as they were', async () => {
  const app = await monthRecord({ hourly: '100' });
  await app.work(['2026-12-01 08:00', '2026-12-01 18:00']);
  await app.work(['2027-01-04 08:00', '2027-01-04 18:00']);
  await app.run(saveOutgoing, deduction('20%', '2026-01', 'tax'));
  await app.run(saveOutgoing, cost('$300', '2026-01', 'rent'));
  await app.run(removeOutgoing, deduction('', '2027-01', 'tax'));
  await app.run(saveOutgoing, cost('1,200.50', '2027-01', 'rent'));

  expect(await app.figures('2026-12')).toMatchObject({
    gross: 100000,
    takeHome: 80000,
    remaining: 50000,
  });
  expect(await app.figures('2027-01')).toMatchObject({ takeHome: 100000, remaining: -20050 });
  expect(await app.figures('2025-12')).toMatchObject({ remaining: 0 });
});

test('take-home comes from the exact gross', async () => {
  const app = await monthRecord({ hourly: '20' });
  await app.work(['2027-01-04 08:00', '2027-01-04 08:20']);
  await app.run(saveOutgoing, deduction('50'));
  // Half of the printed $6.67 would round to $3.34.
  expect(await app.figures('2027-01')).toMatchObject({ gross: 667, takeHome: 333 });
});

test('deductions may total 100% and no more, in any month that a change touches', async () => {
  const app = await monthRecord();
  await app.run(saveOutgoing, deduction('60', '2027-03'));
  const before = await app.dump();
  await expect(app.run(saveOutgoing, deduction('50', '2027-01'))).rejects.toThrow(
    '110% in March 2027',
  );
  await expect(app.run(saveOutgoing, deduction('40.0001', '2027-05'))).rejects.toThrow(
    '100.0001% in May 2027',
  );
  expect(await app.dump()).toEqual(before);
  await app.run(saveOutgoing, deduction('40', '2027-01'));
  expect(await app.read(readOutgoings, 'deduction', '2027-03')).toHaveLength(2);
});

test('deductions over 100%, as a restored copy may hold, take no more than the gross', async () => {
  const app = await monthRecord({ hourly: '100' });
  await app.work(['2027-01-04 08:00', '2027-01-04 18:00']);
  await app.run(saveOutgoing, cost('300'));
  await app.driver.execute(
    `INSERT INTO deductions VALUES ('a', '2027-01', 'Tax', '60'), ('b', '2027-01', 'Dues', '50')`,
    [],
  );
  expect(await app.figures('2027-01')).toMatchObject({ takeHome: 0, remaining: -30000 });
});

test('an edit holds only until the next dated change', async () => {
  const app = await monthRecord();
  await app.run(saveOutgoing, cost('300', '2026-01', 'rent'));
  await app.run(saveOutgoing, cost('400', '2027-01', 'rent'));
  await app.run(saveOutgoing, cost('350', '2026-06', 'rent'));
  for (const [month, value] of [
    ['2026-05', '300'],
    ['2026-12', '350'],
    ['2027-01', '400'],
  ])
    expect(await app.read(readOutgoings, 'cost', month)).toEqual([
      { id: 'rent', label: 'Rent', value },
    ]);
});

test('one that is added and removed leaves no words behind', async () => {
  const app = await monthRecord();
  const before = await app.dump();
  await app.run(saveOutgoing, cost('300', '2027-01', 'rent'));
  await app.run(removeOutgoing, cost('', '2027-01', 'rent'));
  expect(await app.dump()).toEqual(before);
});

test('the clients’ rows and the chart add up to the gross', async () => {
  const app = await monthRecord({ hourly: '10', now: '2027-01-05 09:00' });
  await app.work(['2027-01-02 08:00', '2027-01-02 08:20']);
  await app.addSitting(await app.addClient('10', 'A'), ['2027-01-04 09:00', '2027-01-04 09:20']);
  await app.addSitting(await app.addClient('10', 'B'), ['2027-01-04 10:00', '2027-01-04 10:20']);
  expect(await app.figures('2027-01')).toMatchObject({
    gross: 1000,
    byClient: [{ gross: 333 }, { gross: 334 }, { gross: 333 }],
    climb: [0, 333, 333, 1000, 1000],
  });
});
