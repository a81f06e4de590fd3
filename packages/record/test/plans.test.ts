import { monthRange } from '@wagelight/core/time/calendar';
import { setOnBreak, startClock, stopClock, switchTask } from '../src/work/clock';
import { writeNote } from '../src/work/notes';
import { setPayTerms } from '../src/work/payRules';
import { readRunningSitting } from '../src/work/readSitting';
import { readWork, readWorkTotals } from '../src/work/readWork';
import { isTaskInUse } from '../src/work/tasks';
import { deleteSitting } from '../src/work/writeSitting';
import { testRecord } from './testRecord';
import { watchedDriver } from './watchedDriver';

const GROWING = /^(SCAN|SEARCH) (sittings|segments|notes|slices)\b/;
/** One row, one sitting's rows, a range of days, or the index that holds only the running sitting. */
const BOUNDED = /\((id|rowid|sittingId)=\?|\(day>\? AND day<\?\)|INDEX oneRunningSitting/;

test('no everyday statement reads a growing table beyond the rows it needs', async () => {
  const t = await testRecord({ driver: watchedDriver() });
  const clientId = await t.addClient();
  const statements = new Map();
  t.driver.watch = (sql, params) => statements.set(sql, params);

  const january = monthRange('2027-01');
  await t.run(startClock, { clientId, taskName: 'Drafting' });
  const { id: sittingId, start, segments } = await t.read(readRunningSitting);
  const payRules = [{ from: january.from, overtime: null, incrementMinutes: 6 }];
  for (const [command, input] of [
    [writeNote, { sittingId, id: 'n', start, text: 'Draft', isPrivate: false }],
    [switchTask, 'Calls'],
    [setPayTerms, { id: clientId, kind: null, weekStartsOn: 1, payRules }],
    [setOnBreak, true],
    [stopClock, null],
    [deleteSitting, sittingId],
  ]) {
    t.phone.now += 60_000;
    await t.run(command, input);
    await t.timesheet(clientId, '2027-01-12');
    await t.read(readWork, january);
    await t.read(readWorkTotals, january);
    await t.read(isTaskInUse, segments[0].taskId);
  }
  t.driver.watch = null;

  const reads = [];
  for (const [sql, params] of statements) {
    const plan = (await t.driver.execute(`EXPLAIN QUERY PLAN ${sql}`, params)).map(
      row => row.detail,
    );
    const stopsAtFirst = / limit /.test(sql) && !plan.some(step => /^SCAN|TEMP B-TREE/.test(step));
    if (!stopsAtFirst)
      reads.push(...plan.filter(step => GROWING.test(step)).map(step => ({ sql, step })));
  }
  expect(reads.length).toBeGreaterThan(10);
  expect(reads.filter(({ step }) => !BOUNDED.test(step))).toEqual([]);
});
