import { client, sitting } from './records';
import { button, earned, elapsed, field, fill, openTab, option, tap, words } from './steps';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/test';

const RUNNING = {
  clients: [client()],
  sittings: [
    sitting(
      'Harbor Legal',
      ['2027-01-12 08:00', '2027-01-12 08:30', 'Calls'],
      ['2027-01-12 08:30', null],
    ),
  ],
};

test('acceptance 1: a fresh install has nothing recorded, and empty lists', async ({
  page,
  openApp,
}) => {
  await openApp();
  await expect(words(page, 'Nothing recorded yet — start a clock.')).toBeVisible();
  await expectAccessible(page);
  for (const tab of ['Timer', 'Timesheet']) {
    await openTab(page, tab);
    await expect(words(page, 'No clients yet')).toBeVisible();
  }
  await tap(page, 'Settings');
  await tap(page, /^Clients/);
  await expect(words(page, 'No clients yet')).toBeVisible();
});

test('acceptance 2: 120 seconds at $30 earns $1.00, one form after a fresh install', async ({
  page,
  openApp,
}) => {
  const phone = await openApp();
  await tap(page, 'Start a clock');
  await fill(page, { 'Client name': 'Harbor Legal', 'Hourly rate': '$30' });
  await tap(page, 'Save and start');
  await expect(button(page, 'Stop')).toBeVisible();

  const before = await phone.statements();
  await phone.advance(120);
  await expect(elapsed(page)).toHaveText('0:02:00');
  await expect(earned(page)).toHaveText('$1.00');
  expect(await phone.statements(), 'a tick runs no SQL').toEqual(before);
  await expectAccessible(page);
});

test('acceptance 3: a switch ends A where B starts, and the total is unchanged', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: RUNNING, now: '2027-01-12 09:00:07' });
  await openTab(page, 'Timer');
  await expect(elapsed(page)).toHaveText('1:00:07');
  await option(page, 'Calls').click();
  await expect(option(page, 'Calls')).toBeChecked();
  await expect(elapsed(page)).toHaveText('1:00:07');

  const [, a, b] = await phone.rows('SELECT start, "end" FROM segments ORDER BY start');
  expect([a.end, b.start, b.end]).toEqual([await phone.now(), await phone.now(), null]);
});

test('the clock and a half-typed note survive a kill across midnight', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: { clients: [client()] }, now: '2027-01-12 23:50' });
  await tap(page, 'Start');
  await openTab(page, 'Timer');
  await tap(page, 'Add note');
  await phone.advance(120);
  await field(page, 'Note text').pressSequentially('Motion to comp');
  await expect
    .poll(() => phone.rows('SELECT text FROM notes'))
    .toEqual([{ text: 'Motion to comp' }]);

  await phone.relaunch({ at: '2027-01-13 00:10' });
  await expect(elapsed(page)).toHaveText('0:20:00');
  await expect(earned(page)).toHaveText('$6.67');
  await openTab(page, 'Timer');
  await tap(page, 'Motion to comp, Note open since 11:50 PM');
  await tap(page, 'Stop note');
  await openTab(page, 'Timesheet');
  await expect(words(page, '11:50 PM – Jan 13, 12:10 AM · 0:20')).toBeVisible();
});

test('a break holds the clock, and double taps do no harm', async ({ page, openApp }) => {
  const phone = await openApp({ scenario: { clients: [client()] } });
  await openTab(page, 'Timer');
  await button(page, 'Start').dblclick({ delay: 80 });
  await phone.advance(1800);
  await button(page, 'Break').dblclick({ delay: 80 });
  await phone.advance(600);
  await openTab(page, 'Today');
  await expect(
    words(page, 'You hold 30m for Harbor Legal this week; you are on a break from General.'),
  ).toBeVisible();

  await button(page, 'Resume').dblclick({ delay: 80 });
  await phone.advance(1800);
  await expect(earned(page)).toHaveText('$20.00');
  await button(page, 'Stop').dblclick({ delay: 80 });
  await expect(button(page, 'Start')).toBeEnabled();
  expect(await phone.rows('SELECT ("end" - start) / 60000 AS minutes FROM segments')).toEqual([
    { minutes: 30 },
    { minutes: 30 },
  ]);
});

test('starting another client asks to stop the first', async ({ page, openApp }) => {
  const phone = await openApp({
    scenario: { ...RUNNING, clients: [client(), client('Elm Care', '30')] },
  });
  await openTab(page, 'Timer');
  await tap(page, /choose a client/);
  await option(page, 'Elm Care').click();
  await tap(page, 'New task');
  await fill(page, { 'Task name': 'Rounds' });
  await tap(page, 'Save');
  await tap(page, 'Start');
  await expect(words(page, 'Stop Harbor Legal first?')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Cancel');
  await expect(words(page, 'The clock is still running for Harbor Legal.')).toBeVisible();

  await tap(page, 'Start');
  await tap(page, 'Stop and start');
  await expect(button(page, 'Stop')).toBeVisible();
  await phone.advance(3600);
  await openTab(page, 'Today');
  await expect(words(page, 'You hold 1h for Elm Care this week; you are in Rounds.')).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'This week: 2 hours, $50.00 estimate' }),
  ).toBeVisible();
});

test('with the phone set back, nothing is negative and Stop asks for the real times', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: { clients: [client()] }, now: '2027-01-12 10:00' });
  await tap(page, 'Start');
  await expect(button(page, 'Stop')).toBeVisible();
  await phone.setTime('2027-01-12 09:30');
  await expect(elapsed(page)).toHaveText('0:00:00');
  await tap(page, 'Stop');
  await expect(words(page, 'What were the real times?')).toBeVisible();
  await fill(page, { 'Start time': '08:30', 'End time': '09:30' });
  await tap(page, 'Stop the clock');
  await expect(
    words(page, 'You hold 1h for Harbor Legal this week; you are off the clock.'),
  ).toBeVisible();
});

test('a write that fails says so and loses nothing', async ({ page, openApp }) => {
  const phone = await openApp({ scenario: RUNNING });
  await openTab(page, 'Timer');
  await phone.set({ failing: ['databaseWrites'] });
  await tap(page, 'Stop');
  await expect(page.getByRole('alert')).toContainText('That was not saved');
  await expect(elapsed(page)).toHaveText('1:00:00');
  await tap(page, 'Dismiss message');

  await tap(page, 'New task');
  await fill(page, { 'Task name': 'Research' });
  await tap(page, 'Save and switch');
  await expect(page.getByRole('alert')).toContainText('That was not saved');
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await phone.set({ failing: [] });
  await tap(page, 'Save and switch');
  await expect(option(page, 'Research')).toBeChecked();
});

test('a record that will not open is explained, and is whole afterwards', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: RUNNING, failing: ['databaseOpen'] });
  await expect(words(page, 'Your record could not be opened')).toBeVisible();
  await phone.set({ failing: [] });
  await tap(page, 'Try again');
  await expect(elapsed(page)).toHaveText('1:00:00');
});
