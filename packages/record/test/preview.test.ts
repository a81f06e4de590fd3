import { dayRange } from '@wagelight/core/time/calendar';
import { previewedAt } from '@wagelight/core/work/preview';
import { buildTimesheet } from '@wagelight/core/work/timesheet';
import { readTimesheetSource } from '../src/work/readTimesheet';
import { editRecord } from './editRecord';

test.each([
  ['a stopped week', '2027-01-11', '2027-01-17', '19:00', 1],
  ['a week before the running clock', '2027-01-04', '2027-01-10', null, 1],
  ['a running week', '2027-01-11', '2027-01-17', null, 120],
  ['a running year', '2027-01-01', '2027-12-31', null, 2],
])('%s is shown whole, and built only as often as needed', async (_, first, last, end, builds) => {
  const t = await editRecord();
  await t.clocked(['2027-01-08 09:00', '2027-01-08 17:00']);
  await t.clocked(['09:00', '10:00'], ['10:30', end]);
  const source = await t.read(readTimesheetSource, t.clientId, dayRange(first, last));
  const build = now => buildTimesheet(source, now, { withRates: true });

  const ticks = Array.from({ length: 120 }, (_tick, second) =>
    previewedAt(source.work, t.phone.now + second * 1000),
  );
  expect(new Set(ticks).size).toBe(builds);
  expect(build(ticks[0])).toEqual(build(t.phone.now));
});
