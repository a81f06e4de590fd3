import { setOnBreak, stopClock, switchTask } from '../src/work/clock';
import { deleteSitting } from '../src/work/writeSitting';
import { monthRecord } from './monthRecord';
import { local } from './testRecord';

const times = async app => (await app.alerts()).map(({ at }) => at);
const today = (...clockTimes) => clockTimes.map(time => local(`2027-01-12 ${time}`));

test('alerts are set ahead, move with a break, fire once and end with the clock', async () => {
  const app = await monthRecord();
  await app.watch('100');
  expect(await times(app)).toEqual([]);
  await app.start();
  expect(await times(app)).toEqual(today('13:00', '13:45'));

  app.setTime('2027-01-12 10:00');
  await app.run(setOnBreak, true);
  expect(await times(app)).toEqual([]);
  app.setTime('2027-01-12 10:30');
  await app.run(setOnBreak, false);
  expect(await times(app)).toEqual(today('13:30', '14:15'));

  app.setTime('2027-01-12 13:40');
  await app.run(stopClock, null);
  expect(await times(app)).toEqual([]);
  await app.start();
  expect(await times(app)).toEqual(today('14:15'));

  app.setTime('2027-01-12 14:20');
  await app.run(switchTask, 'Calls');
  expect(await times(app)).toEqual([]);
});

test('an edit that takes gross back under 80% sets that alert again', async () => {
  const app = await monthRecord();
  await app.watch('100');
  const mistake = await app.work(['2027-01-04 09:00', '2027-01-04 19:00']);
  await app.start();
  expect(await times(app)).toEqual([]);
  await app.run(deleteSitting, mistake);
  expect(await times(app)).toEqual(today('13:00', '13:45'));
});

describe('an alert whose moment is jumped over comes at once, and only once', () => {
  test.each([
    ['12:30', 'You are past 80%'],
    ['12:40', '9 minutes left'],
    ['13:40', 'No time left this month'],
  ])('when time is added by hand at %s: %s', async (time, title) => {
    const app = await monthRecord();
    await app.watch('100');
    await app.start();
    await app.alerts();
    app.setTime(`2027-01-12 ${time}`);
    await app.work(['2027-01-04 09:00', '2027-01-04 10:10']);
    const [owed] = await app.alerts();
    expect(owed).toMatchObject({ title, at: local(`2027-01-12 ${time}:05`) });

    app.setTime(`2027-01-12 ${time}:06`);
    expect((await app.alerts()).map(({ id }) => id)).not.toContain(owed.id);
  });

  test('when the clock starts after time added by hand has passed 80%', async () => {
    const app = await monthRecord();
    await app.watch('100');
    await app.work(['2027-01-04 09:00', '2027-01-04 13:10']);
    await app.start();
    expect(await times(app)).toEqual(today('09:00:05', '09:35'));
    app.setTime('2027-01-12 09:10');
    await app.run(stopClock, null);
    await app.alerts();
    await app.start();
    expect(await times(app)).toEqual(today('09:35'));
  });
});

test('the switch turns both off', async () => {
  const app = await monthRecord();
  await app.watch('100', { alertAt80: false });
  await app.start();
  expect(await times(app)).toEqual([]);
});

test.each([
  ['ten minutes left', '103.34', null, '9 minutes left'],
  ['exactly the amount', '100', null, 'No time left this month'],
  [
    'an increment that goes over at once',
    '109',
    { incrementMinutes: 30 },
    'No time left this month',
  ],
])('starting with %s warns at once', async (_, amount, rule, title) => {
  const app = await monthRecord({ rule });
  await app.watch(amount);
  await app.work(['2027-01-04 09:00', '2027-01-04 14:00']);
  await app.start();
  app.setTime('2027-01-12 09:00:01');
  expect(await app.alerts()).toMatchObject([{ title, at: local('2027-01-12 09:00:05') }]);
});

test('a switch of task that opens a new increment warns at once', async () => {
  const app = await monthRecord({ rule: { incrementMinutes: 30 } });
  await app.watch('15');
  await app.start();
  app.setTime('2027-01-12 09:02');
  await app.run(switchTask, 'Calls');
  expect(await times(app)).toEqual(today('09:02:05', '09:02:05'));
});

test('a clock that runs into the new year meets that year’s amount, in its own zone', async () => {
  const app = await monthRecord({ now: '2026-12-31 22:00', hourly: '20' });
  await app.watch('', { preset: 'trial-work' });
  await app.start();
  const expected = [
    { id: 'threshold-80-2027-01', at: local('2027-01-03 02:48') },
    { id: 'threshold-warning-2027-01', at: local('2027-01-03 15:15') },
  ];
  expect(await app.alerts()).toMatchObject(expected);
  app.setTime(app.phone.now, 'Asia/Tokyo');
  expect(await app.alerts()).toMatchObject(expected);
});

test('alerts name the amount and its label only when allowed', async () => {
  const app = await monthRecord();
  await app.watch('1270', { label: 'Trial Work Period' });
  await app.start();
  const words = async details => (await app.alerts(details)).map(({ title, body }) => title + body);
  expect((await words(false)).join()).not.toMatch(/\$|270|trial/i);
  expect(await words(true)).toEqual(
    Array(2).fill(expect.stringContaining('$1,270 (Trial Work Period)')),
  );
});
