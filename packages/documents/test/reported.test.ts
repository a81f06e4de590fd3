import { changeSinceReport } from '@wagelight/core/paychecks/monthPay';
import { readMonthPay } from '@wagelight/record/paychecks/readMonthPay';
import { readReport } from '@wagelight/record/paychecks/readReports';
import { deleteReport, editReportDetails, logReport } from '@wagelight/record/paychecks/reports';
import { parseSnapshot, readSnapshot } from '@wagelight/record/snapshot/format';
import { restoreSnapshot } from '@wagelight/record/snapshot/restore';
import { renameClient } from '@wagelight/record/work/clients';
import { deleteSitting } from '@wagelight/record/work/writeSitting';
import { exportWageReport } from '../src/wageReport/export';
import firstFormat from './keptReport.format1.json';
import { testWages } from './testWages';

const DETAILS = {
  reportedOn: '2027-03-02',
  method: 'mail',
  recipient: 'Field office',
  receipt: '',
};

async function reportedJanuary() {
  const t = await testWages();
  const log = (kept, details) => t.run(logReport, { ...DETAILS, ...details, kept });
  const pay = (month = '2027-01') => t.read(readMonthPay, month, '2027-03-03');
  const kept = await t.keep('2027-01');
  await log(kept);
  const change = async month => changeSinceReport(await pay(month), t.phone.now);
  return { ...t, kept, log, change, monthPay: pay };
}

test('the copy outlives edits, new details, the client and a restore', async () => {
  const t = await reportedJanuary();
  await t.run(deleteSitting, t.sittingId);
  await t.run(editReportDetails, { ...DETAILS, id: t.kept.id, receipt: ' A-17 ', copy: '' });
  await t.driver.execute('DELETE FROM clients', []);
  const { json } = await t.read(readSnapshot, t.phone.now);
  await t.run(deleteReport, t.kept.id);
  await t.run(restoreSnapshot, { snapshot: parseSnapshot(json) });

  const report = await t.read(readReport, t.kept.id);
  expect(report.receipt).toBe('A-17');
  expect(exportWageReport(report)).toEqual(exportWageReport(t.kept));
  expect((await t.change()).totals).toEqual([
    { way: 'worked', reported: 8000, present: 0 },
    { way: 'byPeriod', reported: 40000, present: 0 },
  ]);
});

test('a month has not changed by a new name, or by work in another month', async () => {
  const t = await reportedJanuary();
  await t.run(renameClient, { id: t.clientId, name: 'Oak Care' });
  await t.addSitting(t.clientId, ['2027-02-01 09:00', '2027-02-01 10:00']);
  expect(await t.change()).toBeNull();
  expect(await t.change('2027-02')).toBeNull();
});

test('a moved day is a change though the totals hold, until it is put back', async () => {
  const t = await reportedJanuary();
  await t.run(deleteSitting, t.sittingId);
  const moved = await t.addSitting(t.clientId, ['2027-01-26 09:00', '2027-01-26 13:00']);
  expect((await t.change()).totals).toEqual([]);
  await t.run(deleteSitting, moved);
  await t.addSitting(t.clientId, ['2027-01-25 09:00', '2027-01-25 13:00']);
  expect(await t.change()).toBeNull();
});

test('each client is held to the latest report that covered it', async () => {
  const t = await reportedJanuary();
  await t.pay({ id: t.paycheckId, gross: '714' });
  expect((await t.change()).totals).toEqual([{ way: 'byPeriod', reported: 40000, present: 40800 }]);
  await t.log(await t.keep('2027-01', '2027-01', t.clientId));
  expect(await t.change()).toBeNull();

  await t.addSitting(await t.addClient('30', 'New'), ['2027-01-04 09:00', '2027-01-04 10:00']);
  expect((await t.change()).report.id).toBe(t.kept.id);
});

test('logging does the reporting rule’s action, and a refusal leaves nothing behind', async () => {
  const t = await reportedJanuary();
  const before = await t.dump();
  expect(Object.values(before).flat()).toContainEqual(
    expect.stringMatching(/report-wages.*2027-03-02/),
  );
  for (const [details, message] of [
    [{ reportedOn: '2027-03-04' }, 'has not come yet'],
    [{ reportedOn: '2026-12-31' }, 'before January 2027 began'],
    [{ method: '' }, 'how you reported'],
    [{ recipient: ' ' }, 'who you reported to'],
  ])
    await expect(t.log(await t.keep('2027-01'), details)).rejects.toThrow(message);
  expect(await t.dump()).toEqual(before);
});

test('the rule’s action follows a corrected date, and goes with a day’s last report', async () => {
  const t = await reportedJanuary();
  const daysDone = async () =>
    (
      await t.driver.execute(
        "SELECT day FROM completions WHERE ruleId = 'report-wages' ORDER BY day",
        [],
      )
    ).map(({ day }) => day);
  const second = await t.keep('2027-02');
  await t.log(second);
  await t.run(editReportDetails, { ...DETAILS, id: second.id, reportedOn: '2027-03-01' });
  expect(await daysDone()).toEqual(['2027-03-01', '2027-03-02']);
  await t.run(deleteReport, t.kept.id);
  expect(await daysDone()).toEqual(['2027-03-01']);
});

test('logging reports turns the benefit extras on without a preset', async () => {
  const t = await reportedJanuary();
  expect((await t.monthPay('2027-03')).isOnBenefits).toBe(true);
  await t.run(deleteReport, t.kept.id);
  expect(await t.monthPay()).toMatchObject({ isOnBenefits: false, reports: [] });
});

describe('the stored form', () => {
  const print = copy =>
    exportWageReport({ firstMonth: '2027-01', lastMonth: '2027-01', clientName: null, copy })
      .content;
  const stored = JSON.stringify(firstFormat);
  const eachText = change =>
    JSON.stringify(firstFormat, (key, value) =>
      typeof value === 'string' && key !== 'kind' ? change(value) : value,
    );

  test('of a month’s rows stays as first released', async () => {
    const { kept, clientId } = await reportedJanuary();
    expect(kept.months[0].lines).toBe(
      `${clientId} 2027-01-25 20 - 14400 0 14400\n${clientId} 2027-02-12 2027-01-24 2027-02-06 70000 64000`,
    );
  });

  test('of a first-format copy prints every one of its words', () => {
    const page = print(stored);
    expect.hasAssertions();
    eachText(text => expect(page).toContain(text));
  });

  test('cannot hold markup', () => {
    const page = print(eachText(() => '"></title><b id="live">'));
    expect(page).toContain('&#60;b id=');
    expect(page).not.toContain('<b id');
  });

  test.each([
    ['empty', ''],
    ['cut off', stored.slice(0, -40)],
    ['HTML', '<h1>Wage report</h1>'],
    ['of an unknown kind of row', stored.replace('"item"', '"script"')],
    ['short of a cell', stored.replace('"$20.00",', '')],
  ])('is refused when %s', (_, copy) => {
    expect(() => print(copy)).toThrow('damaged');
  });
});
