import { client, iso, sitting } from './records';
import { button, field, fill, openTab, option, tap, toggle, words } from './steps';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/test';

const shift = (day, from, until) =>
  sitting('Harbor Legal', [`2027-01-${day} ${from}`, `2027-01-${day} ${until}`]);
const record = (sittings, hourly = '20') => ({
  now: iso('2027-01-15 09:00'),
  clients: [client('Harbor Legal', hourly)],
  sittings,
});

async function openClient(page) {
  await tap(page, 'Settings');
  await tap(page, /^Clients/);
  await tap(page, /^Harbor Legal/);
}

test('a backdated raise shows the month it changes before saving, and can be removed', async ({
  page,
  openApp,
}) => {
  await openApp({
    scenario: record([shift('08', '09:00', '13:00'), shift('12', '09:00', '13:00')]),
  });
  await openClient(page);
  await expectAccessible(page);
  await tap(page, /^Edit name and rate/);
  await fill(page, { 'Hourly rate': '22' });
  await expect(option(page, 'Today')).toBeChecked();
  await expect(words(page, 'Nothing that you have recorded so far.')).toBeVisible();
  await option(page, 'Another date').click();
  await fill(page, { 'First day at the new rate': '2027-01-11' });
  await expect(words(page, '$160.00 to $168.00')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Save');

  await tap(page, 'Rate history, 2 rates');
  await tap(page, '$22.00 an hour, From Jan 11, 2027');
  await toggle(page, /^Remove this rate/).click();
  await expect(words(page, '$168.00 to $160.00')).toBeVisible();
  await tap(page, 'Remove rate');
  await expect(button(page, /an hour/)).toHaveText(['$20.00 an hourFrom the start']);
});

test('clients and tasks are added, renamed, archived and deleted', async ({ page, openApp }) => {
  await openApp({ scenario: record([shift('12', '09:00', '13:00')]) });
  await openClient(page);
  await tap(page, 'Drafting');
  await expect(words(page, 'can be archived, but not deleted')).toBeVisible();
  await fill(page, { 'Task name': 'Briefs' });
  await tap(page, 'Save');
  await tap(page, 'New task');
  await fill(page, { 'Task name': 'Typo' });
  await field(page, 'Task name').press('Enter');
  await tap(page, 'Typo');
  await tap(page, 'Delete task');
  await tap(page, 'Delete');
  await tap(page, /^Archive,/);
  await expect(button(page, 'Typo')).toHaveCount(0);
  await tap(page, 'Back');

  await tap(page, 'Add a client');
  await fill(page, { 'Client name': ' harbor  legal ', 'Hourly rate': '30,50' });
  await tap(page, 'Save');
  await expect(
    words(page, 'You already have an archived client named Harbor Legal.'),
  ).toBeVisible();
  await fill(page, { 'Client name': 'Elm Care' });
  await tap(page, 'Save');
  await expect(button(page, 'Elm Care, $30.50 an hour')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Back');

  await openTab(page, 'Timesheet');
  await tap(page, /choose a client/);
  await option(page, 'Harbor Legal, Archived').click();
  await expect(words(page, 'Briefs')).toBeVisible();
});

test('a 48-hour week offers overtime, which makes $960 into $1,040', async ({ page, openApp }) => {
  const phone = await openApp({
    scenario: record(['11', '12', '13', '14'].map(day => shift(day, '07:00', '19:00'))),
  });
  await tap(page, 'Set up overtime');
  await expect(words(page, '$960.00 to $1,040.00')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(words(page, '$1,040.00 estimate')).toBeVisible();
  await expect(button(page, 'Set up overtime')).toHaveCount(0);
  await openTab(page, 'Timesheet');
  await expect(words(page, '8:00 of it is overtime')).toBeVisible();

  await openTab(page, 'Timer');
  await tap(page, 'Start');
  await expect(button(page, 'Stop')).toBeVisible();
  await phone.advance(60);
  await expect(words(page, 'Includes overtime at $30.00 an hour')).toBeVisible();

  await openClient(page);
  await tap(page, /^Pay rules/);
  await option(page, 'From a date').click();
  await fill(page, { 'First day': '2027-01-18' });
  await expect(words(page, '$1,040.50 to $960.33')).toBeVisible();
  await tap(page, 'Save');
  await expect(words(page, 'overtime after 40 hours from Jan 18, 2027')).toBeVisible();
});

test('seven minutes at $100 bill as 0.2 hours with a six-minute increment', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: record([shift('12', '09:00', '09:07')], '100') });
  await openClient(page);
  await tap(page, /^Pay rules/);
  await option(page, 'Customer').click();
  await option(page, '6 minutes').click();
  await option(page, 'Sunday').click();
  await tap(page, 'Save');
  await expect(words(page, 'Customer · billed in 6-minute steps')).toBeVisible();

  await phone.relaunch();
  await openTab(page, 'Timesheet');
  await expect(words(page, 'Jan 10 – 16, 2027')).toBeVisible();
  await expect(words(page, '0.20 (0:12)')).toBeVisible();
  await expect(button(page, /^Export/)).toHaveText('Export 0:07 · $20.00');
});
