import { startClock, stopClock, switchTask } from '../src/work/clock';
import { readRunningSitting } from '../src/work/readSitting';
import { testRecord } from './testRecord';

test('commands and queries that are sent together take turns', async () => {
  const t = await testRecord();
  await t.run(startClock, { clientId: await t.addClient(), taskName: 'Drafting' });
  t.setTime('2027-01-12 10:00');
  const [before, , between, , after] = await Promise.all([
    t.read(readRunningSitting),
    t.run(switchTask, 'Calls'),
    t.read(readRunningSitting),
    t.run(stopClock, null),
    t.read(readRunningSitting),
  ]);
  expect([before.segments.length, between.segments.length, after]).toEqual([1, 2, null]);
});
