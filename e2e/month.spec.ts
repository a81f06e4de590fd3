import { client, iso, sitting } from './records';
import { button, field, fill, openTab, option, tap, toggle, words } from './steps';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/test';

const FOOTER = 'Estimate from your timesheet — not advice or a determination.';

const figure = (page, name) => page.getByRole('group', { name: new RegExp(`^${name}:`) });
const worked = (hourly, ...spans) => ({
  clients: [client('Harbor Legal', hourly)],
  sittings: spans.map(span => sitting('Harbor Legal', span)),
});

async function addDeduction(page, name, percent) {
  await tap(page, 'Add a deduction');
  await fill(page, { Name: name, 'Percent of gross': percent });
  await tap(page, 'Save');
}

test('acceptance 6: $500 of $1,000 by day 10 of 30 is projected for day 20', async ({
  page,
  openApp,
}) => {
  await openApp({
    now: '2026-11-10 17:00',
    scenario: worked('50', ['2026-11-02 08:00', '2026-11-02 18:00']),
  });
  await openTab(page, 'Timer');
  await tap(page, /^Set a threshold/);
  await fill(page, {
    Label: 'My limit',
    'Monthly amount': '1.000',
    'What reaching it means': 'Call my caseworker',
  });
  await tap(page, 'Save');
  await expect(words(page, /could mark thousands or decimals/)).toBeVisible();
  await expectAccessible(page);
  await fill(page, { 'Monthly amount': '$1,000' });
  await tap(page, 'Save');

  await expect(button(page, /^My limit, \$500.00 of \$1,000/)).toBeVisible();
  await expect(words(page, 'At this pace you reach it by the end of Nov 20.')).toBeVisible();
  await expect(words(page, '10h left at $50 an hour')).toBeVisible();
  await expect(words(page, 'Call my caseworker')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await openTab(page, 'Today');
  await expect(figure(page, 'To go')).toContainText('$500.0010h at $50');
});

test('acceptance 7: $1,000 less 20% and $300 leaves $800, then $500', async ({ page, openApp }) => {
  await openApp({ scenario: worked('100', ['2027-01-04 08:00', '2027-01-04 18:00']) });
  await openTab(page, 'Month');
  await tap(page, /^Deductions/);
  await addDeduction(page, 'Tax', '20%');
  await expect(button(page, 'Tax, 20%')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Back');
  await tap(page, /^Monthly costs/);
  await tap(page, 'Add a cost');
  await fill(page, { Name: 'Rent', 'Amount each month': '$300' });
  await tap(page, 'Save');
  await tap(page, 'Back');

  await expect(figure(page, 'Gross')).toContainText(/estimate.*\$1,000\.00/);
  await expect(figure(page, 'Take-home')).toContainText('$800.00estimate');
  await expect(figure(page, 'Remaining')).toContainText('$500.00estimate');
  await expect(words(page, FOOTER)).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 8: deductions of 60% and 50% are refused', async ({ page, openApp }) => {
  const phone = await openApp();
  await openTab(page, 'Month');
  await tap(page, /^Deductions/);
  await addDeduction(page, 'Tax', '60');
  await addDeduction(page, 'Savings', '50');
  await expect(words(page, /at most 100%. This would make 110% in January 2027/)).toBeVisible();
  await expect(field(page, 'Percent of gross')).toHaveValue('50');
  await expectAccessible(page);
  expect(await phone.rows('SELECT percent FROM deductions')).toEqual([{ percent: '60' }]);
});

test('changes made this month leave last month as it was', async ({ page, openApp }) => {
  await openApp({
    scenario: {
      ...worked('124', ['2026-12-01 08:00', '2026-12-01 18:00']),
      threshold: { preset: 'trial-work' },
      deductions: [{ label: 'Tax', percent: '10' }],
      costs: [{ label: 'Rent', amount: '300' }],
    },
  });
  await openTab(page, 'Month');
  await tap(page, /^Threshold, \$1,270/);
  await tap(page, 'Remove threshold');
  await expect(words(page, /gone from January 2027 on/)).toBeVisible();
  await tap(page, 'Remove');
  await tap(page, /^Deductions/);
  await tap(page, /^Tax/);
  await tap(page, 'Remove deduction');
  await tap(page, 'Remove');
  await tap(page, 'Back');
  await tap(page, /^Monthly costs/);
  await tap(page, /^Rent/);
  await fill(page, { 'Amount each month': '350,50' });
  await tap(page, 'Save');
  await tap(page, 'Back');
  await expect(words(page, '−$350.50')).toHaveCSS('color', 'rgb(185, 28, 28)');

  await tap(page, 'Previous month');
  await expect(figure(page, 'Remaining')).toContainText('$816.00');
  await expect(words(page, 'Over by $30.00. You crossed it Dec 1, 5:45 PM.')).toBeVisible();
  await tap(page, /^Threshold, \$1,210/);
  await expect(words(page, /Applies in December 2026 only/)).toBeVisible();
});

test('the Timer and the alerts follow the clock up to the amount and over it', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: worked('10') });
  await openTab(page, 'Timer');
  await tap(page, /^Set a threshold/);
  await fill(page, { Label: 'My limit', 'Monthly amount': '50' });
  expect((await phone.notifications()).permission).toBe('not-asked');
  await toggle(page, /^Remind me at 80%/).click();
  await tap(page, 'Save');
  await tap(page, /^Start/);
  await expect(words(page, '5h left. Working on reaches it at 1:59 PM.')).toBeVisible();

  await phone.lock();
  await phone.setTime('2027-01-12 13:50');
  // To the cent, $10 an hour gets there a second early.
  expect((await phone.notifications()).delivered).toMatchObject([
    { title: 'You are at 80%', at: Date.parse(iso('2027-01-12 12:59:59')) },
    { title: '15 minutes left', at: Date.parse(iso('2027-01-12 13:44:59')) },
  ]);
  await phone.unlock();
  await expect(words(page, /^10m left/)).toBeVisible();

  const { length } = await phone.statements();
  await phone.advance(600);
  await expect(words(page, 'Reached, not over. You met it at 1:59 PM.')).toBeVisible();
  await phone.advance(360);
  await expect(words(page, 'Over by $1.00. You crossed it at 1:59 PM.')).toBeVisible();
  expect(await phone.statements()).toHaveLength(length);
  await openTab(page, 'Today');
  await expect(figure(page, 'Over by')).toContainText('$1.00');
});

test('a first preset can cover earlier work, and asks for a new year’s amount', async ({
  page,
  openApp,
}) => {
  await openApp({
    now: '2028-01-12 09:00',
    scenario: worked('130', ['2027-11-01 08:00', '2027-11-01 18:00']),
  });
  await openTab(page, 'Month');
  await tap(page, /^Threshold/);
  await option(page, /^Trial Work Period/).click();
  await expect(field(page, 'Label')).toHaveValue('Trial Work Period');
  await tap(page, 'Start from November 2027');
  await expect(words(page, /91 FR 67380, read Jan 7, 2027/)).toBeVisible();
  await tap(page, 'Save');

  await expect(words(page, /no amount for 2028, so it is using 2027’s \$1,270/)).toBeVisible();
  await tap(page, 'Enter the 2028 amount');
  await fill(page, { 'Monthly amount for 2028': '1,320' });
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(button(page, 'Threshold, $1,320, Trial Work Period')).toBeVisible();
  await expect(words(page, /no amount for 2028/)).toHaveCount(0);

  await tap(page, /choose another month/);
  await tap(page, 'Previous year');
  await expectAccessible(page);
  await option(page, 'November 2027').click();
  await expect(words(page, /^Over by \$30.00/)).toBeVisible();
});
