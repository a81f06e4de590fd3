import { addDays } from '@wagelight/core/time/calendar';
import { client, sitting } from './records';
import { button, field, fill, openTab, option, tap, words } from './steps';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/test';

const ELM = 'Elm Care';
const FOOTER = 'Estimate from your timesheet — not advice or a determination.';

/** For the two weeks that ended six days before. */
const paycheck = (payDate: string, gross: string) => ({
  client: ELM,
  payDate,
  gross,
  net: gross,
  periodStart: addDays(payDate, -19),
  periodEnd: addDays(payDate, -6),
});
const line = (page, name: string | RegExp) => page.getByRole('group', { name }).first();

const DECEMBER = {
  workerName: 'Test Worker',
  clients: [client(ELM), client('Harbor Legal', '30')],
  sittings: [
    sitting(ELM, ['2026-12-21 09:00', '2026-12-21 16:00']),
    sitting('Harbor Legal', ['2026-12-22 09:00', '2026-12-22 10:00']),
    sitting(ELM, ['2027-01-04 09:00', '2027-01-04 14:00']),
  ],
  paychecks: [paycheck('2027-01-08', '140')],
};

test('a paycheck is prefilled, refused, saved, compared, edited and deleted', async ({
  page,
  openApp,
}) => {
  await openApp({ scenario: DECEMBER, now: '2027-01-22 12:00' });
  await openTab(page, 'Month');
  await tap(page, /^Paychecks/);
  await expect(button(page, /\$140\.00 gross.*7 hours.*Matches your timesheet/)).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'Log a paycheck');
  await tap(page, 'Save');
  await expect(words(page, 'Choose who paid you.')).toBeVisible();
  await option(page, ELM).click();
  await expect(field(page, 'Pay date')).toHaveValue('2027-01-22');
  await expect(field(page, 'Period start')).toHaveValue('2027-01-03');
  await expect(field(page, 'Period end')).toHaveValue('2027-01-16');

  await fill(page, { 'Gross pay': '$90', 'Net pay': '95', 'Period start': '2027-01-17' });
  await tap(page, 'Save');
  await expect(words(page, /Net pay cannot be more than gross/)).toBeVisible();
  await expect(words(page, /ends before it starts/)).toBeVisible();
  await fill(page, { 'Gross pay': '96,50', 'Period start': '2027-01-03' });
  await expect(words(page, /cannot be more|ends before/)).toHaveCount(0);
  await expect(words(page, '$3.50 less than your timesheet')).toBeVisible();
  await expect(words(page, FOOTER)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(words(page, 'In all: $236.50 gross, $235.00 net')).toBeVisible();

  await tap(page, /\$96\.50 gross/);
  await fill(page, { 'Gross pay': '140', 'Pay date': '2027-01-08' });
  await tap(page, 'Save');
  await tap(page, 'Keep both');
  await tap(page, /\$40\.00 more than your timesheet/);
  await tap(page, 'Delete paycheck');
  await tap(page, 'Delete');
  await expect(words(page, 'In all: $140.00 gross, $140.00 net')).toBeVisible();
});

test('a fresh install is led from no paychecks to a client and on to the form', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openTab(page, 'Month');
  await tap(page, /^Paychecks/);
  await expect(words(page, 'No paychecks yet')).toBeVisible();
  await tap(page, 'Log a paycheck');
  await tap(page, 'Add a client');
  await fill(page, { 'Client name': ELM, 'Hourly rate': '20' });
  await field(page, 'Hourly rate').press('Enter');
  await expect(option(page, ELM)).toBeChecked();
  await expect(field(page, 'Pay date')).toHaveValue('2027-01-12');
});

test('the wage report follows its months and client, and is sent only when asked', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: DECEMBER, cancelsShare: true });
  await openTab(page, 'Month');
  await tap(page, /^Wage report/);
  await expect(line(page, /^By day worked, \$100\.00/)).toBeVisible();
  await option(page, 'Several months').click();
  await tap(page, 'Previous first month');
  await expect(line(page, /^By day worked, \$270\.00/)).toBeVisible();
  await option(page, ELM).click();
  await expect(line(page, /^By day worked, \$240\.00/)).toBeVisible();
  await expect(words(page, FOOTER)).toBeVisible();
  await expectAccessible(page);
  expect(await phone.exportedFiles()).toEqual([]);

  await tap(page, 'Share PDF');
  await expect(button(page, 'Save to Files')).toBeEnabled({ timeout: 60_000 });
  await expect(button(page, 'I reported this')).toBeHidden();
  await phone.set({ cancelsShare: false });
  const file = await phone.download(() => tap(page, 'Save to Files'));
  expect(file.name).toBe('Wage-report_Elm-Care_2026-12_to_2027-01.pdf');
  expect(file.text).toMatch(/^%PDF/);
});

test('a shared report is logged, and its copy outlasts an edit that Month points out', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: DECEMBER });
  await openTab(page, 'Month');
  await tap(page, 'Previous month');
  await expect(words(page, 'None logged for December')).toBeVisible();
  await tap(page, /^Wage report/);
  await phone.download(() => tap(page, 'Share PDF'));
  await tap(page, 'I reported this');
  await option(page, 'By mail').click();
  await fill(page, { 'Reported to': 'Field office' });
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(button(page, 'Share PDF')).toBeVisible();
  await expect(button(page, 'I reported this')).toBeHidden();
  await tap(page, 'Back');
  await expect(button(page, /December reported on Jan 12, 2027/)).toBeVisible();
  await expect(words(page, 'Changed since you reported')).toBeHidden();

  await tap(page, /^Paychecks/);
  await tap(page, /\$140\.00 gross/);
  await fill(page, { 'Gross pay': '280' });
  await tap(page, 'Save');
  await expect(button(page, /\$280\.00 gross/)).toBeVisible();
  await tap(page, 'Back');
  await expect(words(page, 'By pay period: $120.00 then, $240.00 now.')).toBeVisible();

  await tap(page, 'See what you reported');
  await expect(line(page, /^By pay period, \$120\.00/)).toBeVisible();
  await tap(page, 'Edit details');
  await fill(page, { 'Receipt number': 'A-17' });
  await tap(page, 'Save');
  await expect(line(page, 'Receipt number, A-17')).toBeVisible();
  await expectAccessible(page);
  const again = await phone.download(() => tap(page, 'Share PDF'));
  expect(again.name).toBe('Wage-report_2026-12.pdf');
});

test('a report is logged without sharing, and a damaged copy says so', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: DECEMBER });
  await openTab(page, 'Month');
  await tap(page, /^I reported/);
  await expect(words(page, 'No reports logged yet')).toBeVisible();
  await tap(page, 'Log a report');
  await option(page, 'By phone').click();
  await fill(page, { 'Reported to': 'Field office', 'Date reported': '2027-01-13' });
  await tap(page, 'Save');
  await expect(words(page, /has not come yet/)).toBeVisible();
  await fill(page, { 'Date reported': '2027-01-05' });
  await tap(page, 'Save');
  const row = button(page, 'December 2026, By phone to Field office on Jan 5, 2027');
  await expect(row).toBeVisible();
  await expectAccessible(page);

  await phone.rows('UPDATE reports SET copy = substr(copy, 1, 200)');
  await row.click();
  await expect(words(page, /copy of this report is damaged/)).toBeVisible();
  await expect(button(page, 'Share PDF')).toBeHidden();
  await tap(page, 'Delete report');
  await tap(page, 'Delete');
  await expect(words(page, 'No reports logged yet')).toBeVisible();
});

test('pay over any threshold shows under a calm bar, and follows the clock', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    scenario: {
      clients: [client(ELM)],
      sittings: [sitting(ELM, ['2027-01-12 08:00', null])],
      threshold: { label: 'My limit', monthlyAmount: '100', meaning: '' },
      paychecks: [paycheck('2026-12-18', '50'), paycheck('2027-01-01', '140')],
    },
  });
  await expect(line(page, 'Over by: $40.00, by pay date')).toBeVisible();
  await openTab(page, 'Timer');
  await expect(words(page, 'Over $100 by pay date')).toBeVisible();
  await expect(words(page, /extra paycheck/)).toBeHidden();
  await phone.advance(4 * 3600 + 60);
  await expect(words(page, 'Over $100 by day worked and by pay date')).toBeVisible();
  await openTab(page, 'Month');
  await expect(line(page, /^By pay date, \$140\.00, Over \$100/)).toBeVisible();
});

test('a bonus and work not yet paid go over together, and every tab says so', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    now: '2027-01-18 09:00',
    scenario: {
      clients: [client(ELM, '100')],
      sittings: [
        sitting(ELM, ['2027-01-04 08:00', '2027-01-04 12:00']),
        sitting(ELM, ['2027-01-18 08:00', null]),
      ],
      threshold: { preset: 'trial-work' },
      paychecks: [{ ...paycheck('2027-01-15', '1000'), periodStart: '2027-01-03' }],
    },
  });
  await expect(line(page, 'To go: $170.00, with your paychecks')).toBeVisible();
  await openTab(page, 'Timer');
  await expect(words(page, 'Only $170.00 is left with your paychecks.')).toBeVisible();
  await phone.advance(2 * 3600);
  for (const tab of ['Timer', 'Month']) {
    await openTab(page, tab);
    await expect(words(page, 'Over $1,270 with your paychecks')).toBeVisible();
  }
  await openTab(page, 'Today');
  await expect(line(page, 'Over by: $30.00, with your paychecks')).toBeVisible();
});

test('with a preset, a three-paycheck month is announced the month before', async ({
  page,
  openApp,
}) => {
  await openApp({
    now: '2026-12-20 09:00',
    scenario: {
      clients: [client(ELM)],
      threshold: { preset: 'trial-work' },
      paychecks: [paycheck('2026-12-04', '560'), paycheck('2026-12-18', '560')],
    },
  });
  for (const tab of ['Timer', 'Month']) {
    await openTab(page, tab);
    await expect(words(page, 'January may have an extra paycheck')).toBeVisible();
    await expect(words(page, /Jan 1, Jan 15, Jan 29/)).toBeVisible();
  }
  await expect(line(page, /^By pay date, \$1,120\.00/)).toBeVisible();
  await expect(line(page, /^By pay period, \$480\.00/)).toBeVisible();
  await expectAccessible(page);
});
