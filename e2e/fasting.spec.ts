import type { Page } from '@playwright/test';
import { longJournal } from '../dev/samples/longJournal';
import readings from '../packages/content/src/readings/readings.json';
import { client, iso, sitting } from './records';
import { button, field, fill, openTab, option, tap, toggle, words } from './steps';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/test';

const CAUTION = 'Long fasts are not safe for everyone';
const cautionSeen = { fastCautionSeen: 'true' };

const ring = (page: Page, name: string) => page.getByRole('timer', { name, exact: true });
const caution = (page: Page) => page.getByRole('alertdialog', { name: CAUTION });

test('acceptance 10: a 16-hour fast reads completed 16 hours on, with no money', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    scenario: {
      clients: [client()],
      sittings: [sitting('Harbor Legal', ['2027-01-12 08:00', null])],
    },
  });
  await openTab(page, 'Fast');
  await expect(words(page, CAUTION)).toBeVisible();
  await expect(words(page, readings[12].text)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'I understand');
  await toggle(page, 'Notify me at my goal').click();
  await expect(button(page, 'Goal: 16 hours')).toBeVisible();
  await tap(page, 'Start fast');
  await expect(ring(page, 'Fasting: 0 minutes of 16 hours')).toBeVisible();
  expect((await phone.notifications()).pending).toContainEqual(
    expect.objectContaining({ id: 'fast-goal', at: Date.parse(iso('2027-01-13 01:00')) }),
  );

  await openTab(page, 'Today');
  await expect(
    words(page, 'you are in Drafting; next is the fast ending tomorrow at 1:00 AM.'),
  ).toBeVisible();

  await phone.relaunch({ at: '2027-01-13 01:00', notification: 'fast-goal' });
  await expect(ring(page, 'Completed: 16 hours of 16 hours')).toContainText('Completed16:00:00');
  await expect(words(page, readings[13].text)).toBeVisible();
  await expect(words(page, /\$|estimate/i)).toHaveCount(0);
  await expectAccessible(page);
});

test('the caution comes before a first fast and every goal over 24 hours', async ({
  page,
  openApp,
}) => {
  const phone = await openApp();
  await openTab(page, 'Fast');
  await tap(page, 'Start fast');
  await expect(caution(page)).toContainText('Check with a doctor first');
  await tap(page, 'Start 16-hour fast');

  await tap(page, 'Edit fast');
  await fill(page, { 'Goal in hours': '36' });
  await tap(page, 'Save');
  await expect(caution(page)).toBeVisible();
  await tap(page, 'Cancel');
  expect(await phone.rows('SELECT goalHours FROM fasts')).toEqual([{ goalHours: 16 }]);
  await tap(page, 'Save');
  await tap(page, 'Set 36-hour goal');

  await phone.advance(7200);
  await tap(page, 'End fast');
  await expect(ring(page, 'Ended early: 2 hours of 36 hours')).toBeVisible();
  await tap(page, 'Undo');
  await expect(ring(page, 'Fasting: 2 hours of 36 hours')).toBeVisible();
  await tap(page, 'End fast');

  await tap(page, 'Goal: 36 hours');
  await fill(page, { 'Goal in hours': '169' });
  await tap(page, 'Set goal');
  await expect(words(page, 'Enter whole hours from 1 to 168.')).toBeVisible();
  await expectAccessible(page);
  await option(page, '24 hours').click();
  await tap(page, 'One hour more');
  await tap(page, 'Start fast');
  await expect(button(page, 'Start 25-hour fast')).toBeVisible();
  await tap(page, 'Cancel');
  expect(await phone.rows('SELECT id FROM fasts')).toHaveLength(1);

  await phone.relaunch({ link: 'wagelight://fast' });
  await tap(page, 'Health caution');
  await expect(page.getByRole('dialog', { name: CAUTION })).toBeVisible();
  await expectAccessible(page);
});

test('a late tap, a forgotten fast and a clock set back are put right', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ now: '2027-01-12 21:30', flags: cautionSeen });
  await openTab(page, 'Fast');
  await tap(page, 'Start fast');
  await expect(button(page, 'End fast')).toBeVisible();
  await phone.setTime('2027-01-12 22:00');
  await tap(page, 'Edit fast');
  await fill(page, { 'Start time': '19:00' });
  await tap(page, 'Save');
  await expect(ring(page, 'Fasting: 3 hours of 16 hours')).toBeVisible();
  await expect(words(page, 'Goal at Jan 13, 11:00 AM')).toBeVisible();

  await phone.setTime('2027-01-13 14:00');
  await tap(page, 'Past fasts');
  await tap(page, /^Jan 12, 7:00 PM, Completed/);
  await fill(page, { 'End time': '15:00' });
  await tap(page, 'Save');
  await expect(words(page, 'That time has not come yet.')).toBeVisible();
  await expectAccessible(page);
  await fill(page, { 'End time': '09:00' });
  await tap(page, 'Save');
  await expect(words(page, 'Ended early · 14 hours of 16 hours')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Back');

  await tap(page, 'Start fast');
  await expect(button(page, 'End fast')).toBeVisible();
  await phone.setTime('2027-01-13 13:00');
  await expect(ring(page, 'Fasting: 0 minutes of 16 hours')).toContainText('0:00:00');
  await tap(page, 'End fast');
  await expect(words(page, /clock has been set back/)).toBeVisible();
  await fill(page, { 'Start time': '08:00' });
  await tap(page, 'Save');
  await expect(
    words(page, /clashes with your fast from Jan 12, 7:00 PM to Jan 13, 9:00 AM/),
  ).toBeVisible();
  await fill(page, { 'Start time': '12:00' });
  await tap(page, 'Save');
  await expect(ring(page, 'Ended early: 1 hour of 16 hours')).toBeVisible();

  await tap(page, 'Edit fast');
  await tap(page, 'Delete fast');
  await tap(page, 'Delete');
  await expect(ring(page, 'Ended early: 14 hours of 16 hours')).toBeVisible();
});

test('a draft outlives a kill, and becomes an entry to edit and delete', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ flags: cautionSeen });
  await openTab(page, 'Fast');
  await tap(page, 'Add entry');
  await field(page, 'Entry text').pressSequentially('Hungry at <noon>');
  await option(page, 'Good').click();
  await expectAccessible(page);
  await expect.poll(() => phone.rows('SELECT mood FROM journalDraft')).toEqual([{ mood: 4 }]);

  await phone.relaunch({ at: '2027-01-12 12:40', link: 'wagelight://fast' });
  await tap(page, 'Finish draft');
  await expect(field(page, 'Entry text')).toHaveValue('Hungry at <noon>');
  await phone.set({ failing: ['databaseWrites'] });
  await tap(page, 'Save entry');
  await expect(words(page, /That was not saved/).first()).toBeVisible();
  await phone.set({ failing: [] });
  await tap(page, 'Save entry');
  await expect(button(page, 'Add entry')).toBeVisible();

  await tap(page, 'All entries');
  await tap(page, 'Hungry at <noon>, 12:40 PM · Good, edit');
  await fill(page, { 'Entry text': 'It passed' });
  await option(page, 'Good').click();
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await tap(page, 'Save entry');
  await expect(button(page, 'It passed, 12:40 PM, edit')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'It passed, 12:40 PM, edit');
  await tap(page, 'Delete entry');
  await tap(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'No entries yet' })).toBeVisible();
});

test('a long journal and chat scroll page by page, drawing only the rows nearby', async ({
  page,
  openApp,
}) => {
  await openApp({
    flags: cautionSeen,
    keychain: { anthropic: 'sample-key' },
    scenario: { clients: [], ...longJournal(300, Date.parse(iso('2027-01-12 09:00'))) },
  });
  await openTab(page, 'Fast');
  for (const [way, rows, oldest] of [
    ['All entries', /^Entry \d+/, /^Entry 1\./],
    ['Coach', /^Question \d+/, 'Question 1?'],
  ] as const) {
    await tap(page, way);
    await expect(button(page, 'Back')).toBeVisible();
    await expect(async () => {
      await words(page, rows)
        .last()
        .evaluate(row => row.scrollIntoView());
      expect(await words(page, oldest).count()).toBe(1);
    }).toPass({ intervals: [50], timeout: 60_000 });
    expect(await words(page, rows).count()).toBeLessThan(100);
    // A virtualized list loses its place in space that belongs to no row.
    const spaceBetweenRows = await words(page, oldest).evaluate(text => {
      const cell = text.closest('[tabindex="0"]:not([role]) > * > *')!;
      const [before, own] = [cell.previousElementSibling, cell] as HTMLElement[];
      return own.offsetTop - before.offsetTop - before.offsetHeight;
    });
    expect(spaceBetweenRows).toBe(0);
    await tap(page, 'Back');
  }
});
