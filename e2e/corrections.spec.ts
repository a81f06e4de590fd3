import type { Page } from '@playwright/test';
import { client, iso, sitting } from './records';
import { button, earned, elapsed, field, fill, openTab, option, tap, toggle, words } from './steps';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/test';

const HARBOR = 'Harbor Legal';
const record = (...sittings: object[]) => ({
  clients: [client(), client('Elm Care', '30')],
  sittings,
});
const pay = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const strip = (page: Page) => page.getByRole('img', { name: /hour|minute/ });
const heading = (page: Page, name: string) => page.getByRole('heading', { name });

async function save(page: Page, label = 'Save') {
  await tap(page, label);
  await expect(page.getByRole('dialog')).toBeHidden();
  await tap(page, 'Dismiss message');
}

test('Friday’s forgotten Stop is fixed on Monday with two taps and a time', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    scenario: {
      ...record(sitting(HARBOR, ['2027-01-08 13:00', null])),
      threshold: { preset: 'trial-work' },
    },
    now: '2027-01-08 14:00',
    notificationPermission: 'allowed',
  });
  await expect
    .poll(async () =>
      (await phone.notifications()).pending.find(({ id }) => id === 'still-working'),
    )
    .toMatchObject({ title: 'Still working?', at: Date.parse(iso('2027-01-09 01:00')) });
  await phone.relaunch({ at: '2027-01-11 09:00' });
  await expect(heading(page, 'Still working?')).toBeVisible();
  await expect(elapsed(page)).toHaveText('68:00:00');
  await expectAccessible(page);
  await openTab(page, 'Timer');
  await expect(words(page, /You crossed it/)).toBeVisible();

  await tap(page, 'No, I finished');
  await expect(field(page, 'End date')).toHaveValue('2027-01-08');
  await fill(page, { 'End time': '17:00' });
  await expect(pay(page, 'Worked 4 hours, pay $80.00')).toBeVisible();
  await expectAccessible(page);
  await save(page, 'Stop the clock');

  await expect(heading(page, 'Still working?')).toBeHidden();
  await expect(button(page, /\$80.00 of \$1,270/)).toBeVisible();
  await expect(words(page, /You crossed it/)).toBeHidden();
  expect(await phone.rows('SELECT day, seconds FROM slices')).toEqual([
    { day: '2027-01-08', seconds: 4 * 3600 },
  ]);
  expect((await phone.notifications()).pending).toEqual([]);
});

test('the question cannot be missed, and a yes quiets it for hours', async ({ page, openApp }) => {
  const phone = await openApp({ scenario: record(sitting(HARBOR, ['2027-01-11 20:00', null])) });
  await tap(page, 'Stop');
  await expect(words(page, 'Stopping now saves 13 hours of work.')).toBeVisible();
  await tap(page, 'Cancel');
  await openTab(page, 'Timesheet');
  await tap(page, 'Check');
  await tap(page, 'Yes, I am');
  await expect(heading(page, 'Still working?')).toBeHidden();

  await phone.relaunch({ at: '2027-01-12 11:00' });
  await expect(elapsed(page)).toHaveText('15:00:00');
  await expect(heading(page, 'Still working?')).toBeHidden();
  await phone.setTime('2027-01-12 12:00');
  await expect(heading(page, 'Still working?')).toBeVisible();
  await tap(page, 'Stop');
  await tap(page, 'Yes, stop now');
  await tap(page, 'Start');

  await openTab(page, 'Timer');
  await phone.setTime('2027-01-12 14:00');
  await tap(page, 'Break');
  await expect(button(page, 'Resume')).toBeVisible();
  await phone.relaunch({ at: '2027-01-13 09:00' });
  await expect(heading(page, 'Still on a break?')).toBeVisible();
  await tap(page, 'No, I finished');
  await expect(words(page, 'Stopped. 2 hours saved.')).toBeVisible();
});

test('an overnight shift is added, then given a break', async ({ page, openApp }) => {
  await openApp({ scenario: record() });
  await openTab(page, 'Timesheet');
  await tap(page, 'Add time');
  await option(page, HARBOR).click();
  await fill(page, { 'Start time': '22:00', 'End time': '06:30' });
  await expect(pay(page, 'Worked 8 hours 30 minutes, pay $170.00')).toBeVisible();
  await expectAccessible(page);
  await save(page);
  await expect(button(page, 'Undo added time')).toBeVisible();

  await tap(page, /^10:00 PM/);
  await tap(page, 'Add a break');
  await fill(page, { 'Start time': '02:00', 'End time': '02:30' });
  await expectAccessible(page);
  await save(page);
  await expect(pay(page, 'Worked 8 hours, breaks 30 minutes, pay $160.00')).toBeVisible();
  await expect(words(page, 'Changed by hand')).toBeVisible();
  await expectAccessible(page);
});

test('an overlap is refused by name, and touching to the minute saves', async ({
  page,
  openApp,
}) => {
  await openApp({
    scenario: record(sitting(HARBOR, ['2027-01-12 09:00', '2027-01-12 11:00:20'])),
    now: '2027-01-12 15:00',
  });
  await tap(page, 'Add time');
  await fill(page, { 'Start time': '10:30', 'End time': '12:00' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(
    'That overlaps the sitting for Harbor Legal on Jan 12, 9:00 AM – 11:00 AM.',
  );
  await fill(page, { 'Start time': '11:00' });
  await save(page);
  await expect(button(page, 'Harbor Legal, 1 hour, 11:00 AM – 12:00 PM, edit')).toBeVisible();
});

test('clock changes and travel: skipped, doubled and winter times', async ({ page, openApp }) => {
  const phone = await openApp({
    scenario: record(sitting(HARBOR, ['2027-03-01 15:00', '2027-03-01 16:00'])),
    now: '2027-04-02 18:00',
  });
  await tap(page, 'Add time');
  await fill(page, { 'Start date': '2027-03-14', 'Start time': '02:30' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('The clocks skipped 2:30 AM on Mar 14, 2027');
  await fill(page, { 'Start date': '2026-11-01', 'Start time': '01:30', 'End time': '03:00' });
  await expect(option(page, 'The second 1:30 AM')).toBeChecked();
  await option(page, 'The first 1:30 AM').click();
  await expect(pay(page, 'Worked 2 hours 30 minutes, pay $50.00')).toBeVisible();
  await save(page);

  await phone.setZone('America/Los_Angeles');
  await openTab(page, 'Timesheet');
  for (let week = 0; week < 4; week++) await tap(page, 'Previous week');
  await tap(page, /^3:00 PM/);
  await tap(page, 'Change start or end');
  await expect(words(page, 'In New York time.')).toHaveCount(2);
  await fill(page, { 'End time': '17:00' });
  await save(page);
  expect(await phone.rows('SELECT start, "end" FROM sittings ORDER BY start')).toEqual([
    { start: Date.parse('2026-11-01T05:30Z'), end: Date.parse('2026-11-01T08:00Z') },
    { start: Date.parse('2027-03-01T20:00Z'), end: Date.parse('2027-03-01T22:00Z') },
  ]);
});

test('every kind of edit is made, and then undone in turn', async ({ page, openApp }) => {
  test.slow();
  const phone = await openApp({
    scenario: record(
      sitting(
        HARBOR,
        ['2027-01-12 09:00', '2027-01-12 12:00'],
        ['2027-01-12 13:00', '2027-01-12 14:00', 'Calls'],
      ),
    ),
    now: '2027-01-12 15:00',
  });
  const dump = () =>
    Promise.all(
      ['sittings', 'segments', 'notes', 'tasks'].map(table => phone.rows(`SELECT * FROM ${table}`)),
    );
  const before = await dump();
  await tap(page, /^Harbor Legal, .*, 9:00 AM/);

  await tap(page, /^Drafting, /);
  await expectAccessible(page);
  await tap(page, 'Split in two');
  await fill(page, { 'Switch time': '11:00' });
  await option(page, 'New task').click();
  await fill(page, { 'Task name': 'Filing' });
  await save(page, 'Split');
  await tap(page, /^Filing, /);
  await fill(page, { 'Start time': '10:00' });
  await save(page);
  await tap(page, /^Break, /);
  await save(page, 'Remove break, count it as work');
  await tap(page, /^Calls, /);
  await option(page, 'Drafting').click();
  await save(page);
  await expect(strip(page)).toHaveAccessibleName(
    'Drafting 1 hour, then Filing 3 hours, then Drafting 1 hour',
  );

  await tap(page, 'Add a note');
  await fill(page, { 'Note text': 'Felt unwell' });
  await toggle(page, /^Private/).click();
  await expectAccessible(page);
  await save(page);
  await tap(page, /change client$/);
  await option(page, 'Elm Care').click();
  await expect(pay(page, 'Worked 5 hours, pay $150.00')).toBeVisible();
  await tap(page, /change rate$/);
  await fill(page, { 'Hourly rate': '$45' });
  await save(page);
  await expect(pay(page, 'Worked 5 hours, pay $225.00')).toBeVisible();
  await tap(page, /^Felt unwell.*Private$/);
  await save(page, 'Delete note');
  await save(page, 'Delete sitting');
  await expect(heading(page, 'This sitting is gone')).toBeVisible();

  const changes =
    'deletion,note deletion,change of rate,change of client,note change,last change,break removal,last change,split';
  for (const name of changes.split(',')) await save(page, `Undo ${name}`);
  await expect(button(page, /^Undo/)).toBeHidden();
  expect(await dump()).toEqual(before);
});

test('a running clock is started earlier, and each kind of Stop is undone', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: record(sitting(HARBOR, ['2027-01-12 08:30', null])) });
  await openTab(page, 'Timer');
  await tap(page, 'I started earlier');
  await tap(page, '30 minutes earlier');
  await expectAccessible(page);
  await save(page);
  await expect(earned(page)).toHaveText('$20.00');

  await tap(page, 'Stop');
  await save(page, 'Undo');
  await expect(elapsed(page)).toHaveText('1:00:00');

  await tap(page, /choose a client$/);
  await option(page, 'Elm Care').click();
  await tap(page, 'Start');
  await tap(page, 'Stop and start');
  await tap(page, 'Undo');
  await expect(earned(page)).toHaveText('$20.00');

  await tap(page, 'Stop');
  await expect(button(page, 'Start')).toBeVisible();
  await phone.setTime('2027-01-12 09:30');
  await tap(page, 'Undo stop');
  await expect(words(page, /the 30 minutes since then will count as work/)).toBeVisible();
  await tap(page, 'Yes, undo it');
  await expect(elapsed(page)).toHaveText('1:30:00');
  expect(await phone.rows('SELECT "end" FROM sittings')).toEqual([{ end: null }]);
});
