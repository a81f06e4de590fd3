import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { monthsThrough } from '@wagelight/core/time/calendar';
import { client, sitting } from './records';
import { button, fill, openTab, option, tap, words } from './steps';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/test';
import { YEAR } from './yearRecord';

const group = (page: Page, name: string | RegExp) => page.getByRole('group', { name });
const row = (page: Page, name: string) => page.getByRole('button', { name });
const pdfText = ({ path }: { path: string }) =>
  execFileSync('pdftotext', [path, '-'], { encoding: 'utf8' });

test('a year is read, overruled and reported, and the report outlasts an edit', async ({
  page,
  openApp,
}) => {
  test.slow();
  const phone = await openApp({ scenario: YEAR });
  await openTab(page, 'Month');

  await test.step('read the ledger', async () => {
    await tap(page, 'Trial months, Keep count of your nine');
    await expectAccessible(page);
    await tap(page, 'Choose a first month');
    await tap(page, 'Next first month');
    await expectAccessible(page);
    await tap(page, 'Save');
    await expect(group(page, /^Trial months/)).toHaveAccessibleName(
      'Trial months: 4 of 9 may count, and 2 more months to check. March 2026. June 2026. October 2026. December 2026',
    );
    for (const name of [
      'June 2026. May count. Earned $1,260.00, more than $1,210.',
      'July 2026. Check. Earned $930.00, not more than $1,210. Paychecks dated in it come to $1,260.00.',
      'September 2026. Check. Earned $1,200.00, not more than $1,210. Your timesheet for its days comes to $1,260.00.',
      'November 2026. May not count. Earned $1,200.00',
      'December 2026. May count. Earned $1,320.00',
    ])
      await expect(row(page, name)).toBeVisible();
    await expectAccessible(page);
    await tap(page, 'Customer: Harbor Legal');
    await expect(group(page, 'Self-employed hours in January')).toBeVisible();
    await tap(page, 'Dismiss message');
  });

  await test.step('overrule March', async () => {
    await tap(page, /^March 2026/);
    await expect(group(page, 'From paychecks, $930.00')).toBeVisible();
    await expect(group(page, 'From your timesheet, $300.00')).toBeVisible();
    await expect(words(page, /after business costs/)).toBeVisible();
    await expectAccessible(page);
    await tap(page, /^Overrule this month/);
    await expect(option(page, 'Leave it out')).toBeChecked();
    await fill(page, { Note: 'Letter of Nov 3' });
    await tap(page, 'Save');
    await tap(page, 'Back');
    await expect(button(page, 'March 2026. Left out by you. Letter of Nov 3')).toBeVisible();
    await tap(page, 'Back');
    await expect(row(page, 'Trial months, 3 of 9')).toBeVisible();
  });

  const sent = await test.step('open June from the year, and report it', async () => {
    await tap(page, /^The year/);
    await tap(page, 'Previous year');
    await expect(group(page, 'Gross: $13,155.00')).toBeVisible();
    await expect(group(page, 'Hours: 547 hours')).toBeVisible();
    await expectAccessible(page);
    await tap(page, 'June 2026, $1,305.00, 57 hours, Over $1,210');
    await tap(page, /^Wage report/);
    const text = pdfText(await phone.download(() => tap(page, 'Share PDF')));
    await tap(page, 'I reported this');
    await option(page, 'By mail').click();
    await fill(page, { 'Reported to': 'Field office', 'Receipt number': 'A-17' });
    await tap(page, 'Save');
    await tap(page, 'Dismiss message');
    await tap(page, 'Back');
    await expect(button(page, /June reported on Jan 12, 2027/)).toBeVisible();
    return text;
  });
  expect(sent).toContain('$1,305.00');

  await test.step('take two hours off a June sitting', async () => {
    await openTab(page, 'Timesheet');
    await tap(page, /choose a client/);
    await option(page, /^Harbor Legal/).click();
    await tap(page, /choose another/);
    await page.getByRole('dialog').locator('input').fill('2026-06-08');
    await tap(page, 'Show');
    await tap(page, /^9:00 AM/);
    await tap(page, 'Change start or end');
    await fill(page, { 'End time': '13:00' });
    await tap(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await test.step('the ledger follows, and the kept copy does not', async () => {
    await phone.relaunch({ at: '2027-01-20 10:00' });
    await openTab(page, 'Month');
    await tap(page, /^Trial months, 2 of 9/);
    await row(page, 'June 2026. Check. Earned $1,200.00').click();
    await tap(page, /^Open the month/);
    await expect(words(page, 'By day worked: $1,305.00 then, $1,245.00 now.')).toBeVisible();
    await tap(page, 'See what you reported');
    await expect(group(page, 'Receipt number, A-17')).toBeVisible();
    expect(pdfText(await phone.download(() => tap(page, 'Share PDF')))).toBe(sent);
  });
});

test('without a preset there is the year, and no word of trial months', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    scenario: {
      clients: [client('Harbor Legal', '20', { kind: 'self-employed' })],
      sittings: [sitting('Harbor Legal', ['2027-01-12 08:00', null])],
    },
  });
  await openTab(page, 'Month');
  await expect(button(page, /^The year/)).toBeVisible();
  await expect(words(page, /trial|80h/i)).toHaveCount(0);
  await tap(page, /^The year/);
  await phone.advance(3600);
  await expect(button(page, 'January 2027, $40.00, 2 hours')).toBeVisible();
  await tap(page, '2027, choose another year');
  await option(page, '2024').click();
  await expect(words(page, /No work is recorded in 2024/)).toBeVisible();
  await tap(page, /^May 2024/);
  await expect(button(page, 'May 2024, choose another month')).toBeInViewport();
});

test('a second past 80 hours makes the ninth month, and the SGA amount is offered', async ({
  page,
  openApp,
}) => {
  const days = ['04', '05', '06', '07', '08', '09', '10'].map(day => `2027-01-${day}`);
  const rulings = monthsThrough('2026-01', '2026-07').map(month => ({ month, counts: true }));
  const phone = await openApp({
    now: '2027-01-12 11:00',
    scenario: {
      clients: [client('Harbor Legal', '10', { kind: 'self-employed' })],
      sittings: [
        ...days.map(day => sitting('Harbor Legal', [`${day} 08:00`, `${day} 19:00`])),
        sitting('Harbor Legal', ['2027-01-12 08:00', null]),
      ],
      threshold: { preset: 'trial-work' },
      trial: { firstMonth: '2027-01', rulings },
    },
  });
  await openTab(page, 'Month');
  await tap(page, /^Trial months, 7 of 9/);
  await tap(page, /^Add a month/);
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(row(page, 'December 2025. Added by you')).toBeVisible();
  await tap(page, 'Back');
  await expect(group(page, /Exactly 80 hours/)).toBeVisible();
  await expect(row(page, 'Trial months, 8 of 9')).toBeVisible();

  await phone.advance(1);
  await expect(words(page, 'Your trial may be over')).toBeVisible();
  await tap(page, /^The year/);
  await tap(page, /^January 2027/);
  await expect(words(page, 'Your trial may be over')).toBeInViewport();
  await tap(page, 'What follows');
  await expectAccessible(page);
  await tap(page, 'Grace period');
  await expect(page.getByRole('heading', { name: 'Grace period' })).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Watch the SGA amount');
  await tap(page, 'Use the usual amount');
  await tap(page, 'Dismiss message');
  await tap(page, 'Back');
  await expect(row(page, 'Threshold, $1,270')).toBeVisible();
  await tap(page, 'Next month');
  await expect(row(page, 'Threshold, $1,770')).toBeVisible();
});

test('the count is not read while another tab is in use, and is fresh on return', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    scenario: {
      clients: [client('Elm Care', '1300', { kind: 'employee' })],
      trial: { firstMonth: '2026-01' },
    },
  });
  const reads = async () => (await phone.statements()).filter(sql => sql.includes('trialRulings'));
  await openTab(page, 'Month');
  await expect(row(page, 'Trial months, 0 of 9')).toBeVisible();
  const { length } = await reads();
  expect(length).toBeGreaterThan(0);

  await openTab(page, 'Timer');
  await tap(page, /^Start/);
  await phone.advance(3600);
  await tap(page, /^Stop/);
  await expect(button(page, /^Start/)).toBeVisible();
  expect(await reads()).toHaveLength(length);
  await openTab(page, 'Month');
  await expect(row(page, 'Trial months, 1 of 9')).toBeVisible();
});

test('a year with no published amount asks for one, which can be corrected', async ({
  page,
  openApp,
}) => {
  await openApp({
    scenario: {
      clients: [client('Elm Care', '86', { kind: 'employee' })],
      sittings: [sitting('Elm Care', ['2018-05-01 08:00', '2018-05-01 18:00'])],
      trial: { firstMonth: '2018-01' },
    },
  });
  await openTab(page, 'Month');
  await tap(page, /^Trial months/);
  await expect(row(page, 'May 2018. Check.')).toContainText('The amount for 2018 is not known');
  await tap(page, 'Enter the 2018 amount');
  await fill(page, { 'Monthly amount for 2018': '$870' });
  await tap(page, 'Save');
  await row(page, 'May 2018. May not count.').click();
  await tap(page, /^Correct the 2018 amount/);
  await fill(page, { 'Monthly amount for 2018': '$850' });
  await tap(page, 'Save');
  await tap(page, 'Back');
  await expect(row(page, 'May 2018. May count.')).toContainText('more than $850');
});
