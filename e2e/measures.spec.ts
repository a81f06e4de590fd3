import type { Page } from '@playwright/test';
import { iso } from './records';
import { button, field, fill, openTab, option, tap, toggle, words } from './steps';
import { expectAccessible } from './support/accessible';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

const OWN_WORDS = 'Send my wages in, before the 6th comes.';
const WAGES_FIELD = 'In your words, Report wages by the 6th';
const WAGES_DONE = 'I did this: Report last month’s wages';

const withWageReminder = (more = {}) => ({
  notificationPermission: 'allowed' as const,
  scenario: {
    clients: [],
    rules: [
      { id: 'report-wages', words: OWN_WORDS, remindSince: iso('2027-01-05 09:00'), ...more },
    ],
  },
});

const preview = (page: Page) => page.getByTestId('reminder-wording');
const pending = async (phone: Phone) => (await phone.notifications()).pending;
const comingTimes = async (phone: Phone, count: number) =>
  (await pending(phone)).slice(0, count).map(({ at }) => new Date(at).toISOString());

test('acceptance 9: two unprompted completions leave only a keyword', async ({ openApp, page }) => {
  const phone = await openApp();
  await openTab(page, 'Measures');
  await option(page, 'SSI').click();
  await expect(words(page, /Reporting Wages for SSI\sSource read Jan 7, 2027/)).toBeVisible();
  await field(page, WAGES_FIELD).pressSequentially(OWN_WORDS);
  await expectAccessible(page);
  expect(await phone.notifications()).toMatchObject({ permission: 'not-asked', pending: [] });

  await tap(page, /reminder settings for Report wages/);
  await toggle(page, /^Remind me/).click();
  await expect(preview(page)).toHaveText(OWN_WORDS);
  await tap(page, WAGES_DONE);
  await expect(preview(page)).toHaveText('Send my wages in');
  await tap(page, WAGES_DONE);
  await expect(preview(page)).toHaveText('wages');
  await expectAccessible(page);

  await phone.lock();
  await phone.setTime('2027-02-03 09:00');
  expect((await phone.notifications()).delivered).toMatchObject([
    { title: 'Reminder', body: 'wages' },
  ]);
});

test('Today names a reminder, a tap opens its rule, and a prompted completion leaves it whole', async ({
  openApp,
  page,
}) => {
  const phone = await openApp(withWageReminder());
  await expect(words(page, 'next is reporting your wages on Feb 3 at 9:00 AM.')).toBeVisible();

  await phone.relaunch({
    at: '2027-02-03 09:05',
    notification: 'reminder-report-wages-2027-02-03',
  });
  await tap(page, WAGES_DONE);
  await expect(words(page, /^After a reminder was due$/)).toBeVisible();
  expect((await pending(phone))[0]).toMatchObject({
    body: OWN_WORDS,
    at: Date.parse(iso('2027-03-03 09:00')),
  });

  await phone.setTime('2027-03-01 10:00');
  await tap(page, WAGES_DONE);
  await expect(preview(page)).toHaveText('Send my wages in');
  await expect(words(page, /^Done on your own/)).toBeVisible();
  await tap(page, 'Undo');
  await expect(preview(page)).toHaveText(OWN_WORDS);
  await tap(page, 'Undo Feb 3, 2027');
  await tap(page, 'Undo it');
  await tap(page, 'Back');
  await expect(words(page, 'Not marked done for Feb 3')).toBeVisible();
});

test('someone who is always early skips each reminder, and it fades', async ({ openApp, page }) => {
  const phone = await openApp({ ...withWageReminder(), now: '2027-02-01 10:00' });
  await openTab(page, 'Measures');
  await option(page, 'SSI').click();
  await tap(page, WAGES_DONE);
  await expect(words(page, 'Last done Feb 1, 2027')).toBeVisible();
  expect(await comingTimes(phone, 1)).toEqual([iso('2027-02-03 09:00')]);
  await tap(page, /^Skip the Feb 3 reminder/);
  await expect(button(page, /^Mar 3 · “Send my wages in”/)).toBeVisible();
  await expect.poll(() => comingTimes(phone, 1)).toEqual([iso('2027-03-03 09:00')]);

  await phone.setTime('2027-03-01 10:00');
  expect((await phone.notifications()).delivered).toEqual([]);
  await tap(page, WAGES_DONE);
  await expect(button(page, /^Mar 3 · “wages”/)).toBeVisible();
  await expectAccessible(page);
});

test('a faded reminder sends nothing, and a missed date offers it back', async ({
  openApp,
  page,
}) => {
  const done = ['06', '07', '08'].map(day => iso(`2027-01-${day} 10:00`));
  const phone = await openApp(withWageReminder({ done }));
  await expect(words(page, 'next is reporting your wages on Feb 3')).toBeVisible();
  expect(await pending(phone)).toEqual([]);

  await phone.setTime('2027-02-04 10:00');
  await openTab(page, 'Measures');
  await tap(page, /^Bring reminders back/);
  await expect(button(page, /^Bring reminders back/)).toBeHidden();
  expect((await pending(phone))[0].body).toBe(OWN_WORDS);
});

test('a schedule follows short months, a clock change and a new zone', async ({
  openApp,
  page,
}) => {
  const phone = await openApp(withWageReminder());
  const save = async (reads: string) => {
    await tap(page, 'Save');
    await expect(button(page, `When, ${reads}`)).toBeVisible();
  };
  await phone.openLink('wagelight://rule/report-wages');
  await tap(page, 'When, The 3rd of each month at 9:00 AM');
  await fill(page, { 'Day of the month': '32', Time: '18:30' });
  await tap(page, 'Save');
  await expect(words(page, 'Enter a day from 1 to 31.')).toBeVisible();
  await fill(page, { 'Day of the month': '31' });
  await save('The last day of each month at 6:30 PM');
  expect(await comingTimes(phone, 3)).toEqual(
    ['01-31', '02-28', '03-31'].map(date => iso(`2027-${date} 18:30`)),
  );

  await tap(page, /^When/);
  await option(page, 'Fixed dates').click();
  await tap(page, 'Add a date');
  await fill(page, { 'Date 1': '2027-07-04', 'Date 2': '2027-04-10' });
  await expectAccessible(page);
  await save('Every Apr 10, Jul 4 at 6:30 PM');

  await tap(page, /^When/);
  await option(page, 'Weekly').click();
  await option(page, 'Friday').click();
  await save('Every Friday at 6:30 PM');
  await phone.setZone('America/Los_Angeles');
  await expect.poll(() => comingTimes(phone, 1)).toEqual([iso('2027-01-15 21:30')]);
});

test('the keyword can be changed, a reminder started over, and a denial is shown', async ({
  openApp,
  page,
}) => {
  const done = [iso('2027-01-06 10:00'), iso('2027-01-07 10:00')];
  const { scenario } = withWageReminder({ done, remindSince: undefined });
  const phone = await openApp({ scenario, allowsNotifications: false });
  await phone.openLink('wagelight://rule/report-wages');
  await toggle(page, /^Remind me/).click();
  await expect(words(page, 'Notifications are off')).toBeVisible();

  await tap(page, 'Keyword, wages');
  await expectAccessible(page);
  await option(page, '6th').click();
  await expect(preview(page)).toHaveText('6th');
  await tap(page, /^Start over,/);
  await tap(page, 'Start over');
  await expect(preview(page)).toHaveText(OWN_WORDS);
});

test('words stay with their rule through links, a refusal and a relaunch', async ({
  openApp,
  page,
}) => {
  const phone = await openApp();
  const onCard = field(page, 'In your words, Report your work');
  const onPage = field(page, 'In your words');
  await openTab(page, 'Measures');
  await onCard.fill('Tell them');
  await phone.openLink('wagelight://rule/report-work');
  await expect(onPage).toHaveValue('Tell them');
  await onPage.fill('Tell them <b>all</b> 💬');

  await phone.openLink('wagelight://rule/sga');
  await expect(words(page, '$1,770.00 a month in 2027')).toBeVisible();
  await expect(onPage).toHaveValue('');
  await onPage.fill('Stay under it');
  await phone.statements();
  await onPage.fill('x'.repeat(1001));
  await expect(words(page, 'Use at most 1,000 characters.').first()).toBeVisible();

  await phone.openLink('wagelight://rule/no-such-rule');
  await expect(words(page, 'That rule is not here')).toBeVisible();
  await tap(page, 'See all rules');
  await expect(onCard).toHaveValue('Tell them <b>all</b> 💬');

  await phone.relaunch();
  expect(await phone.rows('SELECT id, words FROM rules ORDER BY id')).toEqual([
    { id: 'report-work', words: 'Tell them <b>all</b> 💬' },
    { id: 'sga', words: 'Stay under it' },
  ]);
});
