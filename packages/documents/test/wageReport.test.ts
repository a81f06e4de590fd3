import { ESTIMATE_FOOTER } from '@wagelight/core/money/format';
import { ALL_TIME, daysOf, monthRange } from '@wagelight/core/time/calendar';
import { setPayTerms } from '@wagelight/record/work/payRules';
import { exportWageReport } from '../src/wageReport/export';
import { keptPaper } from '../src/wageReport/keep';
import { readPdf, squeezed } from './readBack';
import { testWages } from './testWages';

const linesOf = (kept, title) =>
  keptPaper(kept.copy)
    .tables.filter(table => table.title === title)
    .flatMap(({ rows }) => rows.map(({ label, cells }) => [label, ...cells].join('|')));

test('the PDF names the worker and gives each month three ways', async () => {
  const t = await testWages();
  const file = exportWageReport(await t.keep('2027-01', '2027-02'));
  expect(file.name).toBe('Wage-report_2027-01_to_2027-02.pdf');

  const text = (await readPdf(file)).map(page => page.text).join('');
  for (const words of [
    'Test Worker',
    'January 2027 4.00 $80.00 $0.00 $400.00',
    'February 2027 0.00 $0.00 $700.00 $300.00',
    'Total 4.00 $80.00 $700.00 $700.00',
    'Jan 25 4.00 $20.00 $80.00',
    '8 of 14 $400.00',
    '$700.00 $640.00',
    ESTIMATE_FOOTER,
  ])
    expect(text).toContain(squeezed(words));
});

test('a report says when its paycheck totals leave out days that were worked', async () => {
  const t = await testWages();
  const notices = async () => keptPaper((await t.keep('2027-01')).copy).notices.join();
  expect(await notices()).not.toContain('some of the days');
  await t.addSitting(t.clientId, ['2027-01-23 09:00', '2027-01-23 10:00']);
  expect(await notices()).toContain('No paycheck was logged for some of the days worked');
});

test('a report for one client holds nothing of another', async () => {
  const t = await testWages();
  const other = await t.addClient('30', 'A/B #1?');
  await t.addSitting(other, ['2027-01-26 09:00', '2027-01-26 10:00']);
  const file = exportWageReport(await t.keep('2027-01', '2027-01', other));
  expect(file.name).toBe('Wage-report_A-B-1_2027-01.pdf');
  expect(file.content).toContain('$30.00');
  expect(file.content).not.toMatch(/Elm Care|\$80|\$400/);
});

test('overtime shows its hours and rate, and a month of 31 days stays on one page', async () => {
  const t = await testWages();
  const overtime = { weeklySeconds: 168 * 3600, dailySeconds: 8 * 3600, multiplier: '1.5' };
  const payRules = [{ from: ALL_TIME.from, overtime, incrementMinutes: null }];
  await t.run(setPayTerms, { id: t.clientId, kind: 'employee', weekStartsOn: 1, payRules });
  for (const day of daysOf(monthRange('2026-12')))
    await t.addSitting(t.clientId, [`${day} 08:00`, `${day} 18:00`]);

  const kept = await t.keep('2026-12');
  expect(linesOf(kept, 'Wages by day worked').slice(-3)).toEqual([
    'Dec 31|10.00|2.00|$20.00|$220.00',
    'Total|310.00|62.00||$6,820.00',
    'Hours include overtime, paid at $30.00.',
  ]);
  const pages = await readPdf(exportWageReport(kept));
  expect(pages.at(-1).text).toMatch(/ElmCare\(employer\).*Dec110\.00.*Dec3110\.00.*determination/);
});

test('an empty month says so, and a span that is backward or too long is refused', async () => {
  const t = await testWages();
  expect(exportWageReport(await t.keep('2026-05')).content).toContain('No time was recorded and');
  expect(linesOf(await t.keep('2017-03', '2027-02'), 'Totals by month')).toHaveLength(121);
  await expect(t.keep('2017-02', '2027-02')).rejects.toThrow('1 to 120 months');
  await expect(t.keep('2027-02', '2027-01')).rejects.toThrow('1 to 120 months');
  await expect(t.keep('soon')).rejects.toThrow('Choose a month');
});

test('a client’s name stays text', async () => {
  const t = await testWages('<img src=x> & "Co"');
  const { content } = exportWageReport(await t.keep('2027-01'));
  expect(content).toContain('&#60;img src=x&#62;');
  expect(content).not.toContain('<img');
});
