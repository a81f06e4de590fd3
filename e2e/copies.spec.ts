import type { Page } from '@playwright/test';
import { DateTime } from 'luxon';
import { client, iso, sitting } from './records';
import { button, fill, openTab, option, tap, toggle, words } from './steps';
import { expectAccessible } from './support/accessible';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

const COPY_ON = { iCloudCopy: 'true' };
const KEY = 'not-a-real-key-1234';

/** An hour a day, back from Jan 11. */
const daily = (name: string, count: number, hour = 10) =>
  Array.from({ length: count }, (_, back) => {
    const day = DateTime.fromISO('2027-01-11').minus({ days: back }).toISODate();
    return sitting(name, [`${day} ${hour}:00`, `${day} ${hour + 1}:00`]);
  });
const recordOf = (count: number) => ({
  clients: [client()],
  sittings: daily('Harbor Legal', count),
});

const sittingsOn = async (phone: Phone) => (await phone.rows('SELECT id FROM sittings')).length;
const copiedSittings = (phone: Phone) => async () =>
  Object.values(await phone.iCloudFiles()).map(json => JSON.parse(json).tables.sittings.count);
const answer = (page: Page, name: string) =>
  page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();

async function exportCsv(page: Page, phone: Phone) {
  await openTab(page, 'Timesheet');
  await option(page, 'CSV').click();
  return phone.download(() => tap(page, /^Export/));
}

async function restoreChosen(page: Page) {
  await tap(page, 'Restore this copy');
  await answer(page, 'Restore');
}

test('acceptance 12: in airplane mode the clock and export work, and the iCloud banner appears', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: recordOf(1) });
  await tap(page, 'Turn on iCloud copy');
  await expect.poll(copiedSittings(phone)).toEqual([1]);
  await phone.set({ airplaneMode: true });

  await openTab(page, 'Timer');
  await tap(page, /^Start/);
  await expect(button(page, /^Stop/).first()).toBeVisible();
  await phone.advance(36);
  await tap(page, 'Stop');
  await expect.poll(copiedSittings(phone)).toEqual([1, 2]);
  const file = await exportCsv(page, phone);
  expect(file.text).toMatch(/2027-01-12.*0\.01/);

  await openTab(page, 'Today');
  await phone.advance(5);
  await expect(words(page, 'iCloud copy not uploaded yet')).toBeVisible();
  await expect(button(page, 'Don’t show again')).toBeHidden();
  await expectAccessible(page);

  await phone.set({ airplaneMode: false });
  await phone.advance(5);
  await expect(words(page, 'iCloud copy not uploaded yet')).toBeHidden();
  await expect.poll(copiedSittings(phone)).toEqual([2]);
});

test('the copy is off until turned on, and only that banner can be dismissed', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: recordOf(1), iCloud: 'off' });
  await tap(page, 'Don’t show again');
  await phone.setTime('2027-01-12 10:00');
  await phone.relaunch();
  await expect(words(page, 'iCloud copy is off')).toBeHidden();
  expect(await phone.iCloudFiles()).toEqual({});

  await tap(page, 'Settings');
  await toggle(page, /^iCloud Drive copy/).click();
  await expect(words(page, /iCloud Drive is off or signed out/)).toBeVisible();
  await expectAccessible(page);
  await phone.set({ iCloud: 'full' });
  await tap(page, 'Try again');
  await tap(page, 'Back');
  await expect(words(page, /not enough iCloud storage/)).toBeVisible();

  await phone.set({ iCloud: 'on' });
  await phone.advance(5);
  await expect(words(page, 'iCloud copy is not working')).toBeHidden();
  await tap(page, 'Settings');
  await expect(words(page, 'Last uploaded copy: 10:00 AM')).toBeVisible();
});

test('a change is copied on going to the background, and after a kill', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: recordOf(1), flags: COPY_ON });
  await tap(page, /^Start/);
  await expect(button(page, /^Stop/)).toBeVisible();
  expect(await copiedSittings(phone)()).toEqual([1]);
  await phone.setTime('2027-01-12 09:00:30');
  await expect.poll(copiedSittings(phone)).toEqual([2]);

  await tap(page, /^Stop/);
  await tap(page, /^Start/);
  await expect.poll(() => sittingsOn(phone)).toBe(3);
  await phone.relaunch({ at: '2027-01-12 09:05' });
  await expect.poll(copiedSittings(phone)).toEqual([3]);
});

test('new phone: all 200 sittings are offered and return, and the restore can be undone', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    scenario: recordOf(200),
    flags: COPY_ON,
    keychain: { openai: KEY },
  });
  await expect.poll(copiedSittings(phone)).toEqual([200]);
  expect(await phone.keychain()).toEqual({ openai: KEY });
  await phone.reinstall();
  expect(await phone.keychain()).toEqual({});

  await phone.set({ iCloud: 'downloading' });
  await tap(page, /^Used Wagelight before/);
  await expect(option(page, /Downloading/)).toBeChecked();
  await expect(button(page, 'Restore this copy')).toBeDisabled();
  await phone.set({ iCloud: 'on' });
  await expect(option(page, /200 sittings/)).toBeChecked();
  await tap(page, 'Back');

  await tap(page, 'Settings');
  await toggle(page, /^iCloud Drive copy/).click();
  await tap(page, /^Clients/);
  await tap(page, 'Add a client');
  await fill(page, { 'Client name': 'Elm Care', 'Hourly rate': '20' });
  await tap(page, /^Save/);
  await tap(page, 'Back');
  await phone.advance(61);
  await expect.poll(copiedSittings(phone)).toEqual([200, 0]);

  await tap(page, /^Restore from iCloud/);
  await expect(option(page, /200 sittings and 1 client/)).toBeChecked();
  await expectAccessible(page);
  await restoreChosen(page);
  await expect(words(page, 'Your record is back')).toBeVisible();
  await expectAccessible(page);
  expect(await sittingsOn(phone)).toBe(200);

  await tap(page, 'Undo restore');
  await expect(words(page, 'Restore undone.')).toBeVisible();
  expect(await phone.rows('SELECT name FROM clients')).toEqual([{ name: 'Elm Care' }]);
  await restoreChosen(page);
  await tap(page, 'Done');
  await expect(words(page, /Harbor Legal/).first()).toBeVisible();
});

test('bad copy: each is refused by its cause, and the record is untouched', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: recordOf(3), flags: COPY_ON });
  await expect.poll(copiedSittings(phone)).toEqual([3]);
  const [json] = Object.values(await phone.iCloudFiles());
  await phone.putICloudFile('Empty.json', '');
  await phone.putICloudFile('Cut.json', json.slice(0, 400));
  await phone.putICloudFile('Newer.json', json.replace(/"version":\d+/, '"version":999'));
  await phone.putICloudFile('Edited.json', json.replace('"20"', '"29"'));

  await tap(page, 'Settings');
  await tap(page, /^Restore from iCloud/);
  for (const cause of [/is empty/, /cut off/, /newer version/])
    await expect(words(page, cause)).toBeVisible();
  await restoreChosen(page);
  await expect(words(page, /changed since it was saved/)).toBeVisible();
  await expectAccessible(page);
  expect(await phone.rows('SELECT DISTINCT hourly FROM rates')).toEqual([{ hourly: '20' }]);
  expect([await sittingsOn(phone), await phone.safetyCopies()]).toEqual([3, {}]);
});

test('regret: a deleted client’s 40 sittings come back, with iCloud off', async ({
  page,
  openApp,
}) => {
  const notes = [{ text: 'Draft', start: iso('2027-01-11 10:10'), end: iso('2027-01-11 10:20') }];
  const [latest, ...earlier] = daily('Harbor Legal', 40);
  const period = { periodStart: '2026-12-20', periodEnd: '2027-01-02' };
  const phone = await openApp({
    iCloud: 'off',
    failing: ['safetyCopies'],
    scenario: {
      clients: [client(), client('Elm Care')],
      sittings: [{ ...latest, notes }, ...earlier, ...daily('Elm Care', 2, 14)],
      paychecks: [
        { client: 'Harbor Legal', payDate: '2027-01-08', gross: '280', net: '250', ...period },
      ],
      reports: [
        { firstMonth: '2026-12', reportedOn: '2027-01-05', method: 'mail', recipient: 'SSA' },
      ],
    },
  });
  await tap(page, 'Settings');
  await tap(page, /^Clients/);
  await tap(page, /^Harbor Legal/);
  await tap(page, 'Delete client');
  await expect(words(page, /40 sittings \(40 hours\), 1 note and 1 paycheck/)).toBeVisible();
  await expect(words(page, /logged keep their copies/)).toBeVisible();
  await expect(words(page, /last 3 are kept, for 30 days at most/)).toBeVisible();
  await expect(button(page, 'Archive instead')).toBeVisible();
  await answer(page, 'Delete');
  await expect(words(page, /safety copy could not be saved/)).toBeVisible();
  expect(await sittingsOn(phone)).toBe(42);

  await phone.set({ failing: [] });
  await tap(page, 'Delete client');
  await answer(page, 'Delete');
  await expect(words(page, /Harbor Legal was deleted/)).toBeVisible();
  expect(await sittingsOn(phone)).toBe(2);
  await phone.relaunch({ at: '2027-01-12 09:02' });

  await tap(page, 'Settings');
  await tap(page, /^Restore from iCloud/);
  await expect(option(page, /Before a client was deleted.*42 sittings/s)).toBeChecked();
  await restoreChosen(page);
  await tap(page, 'Done');
  expect(await sittingsOn(phone)).toBe(42);

  await phone.setTime('2027-02-12 09:00');
  await expect.poll(() => phone.safetyCopies()).toEqual({});
});

test('Delete all data leaves nothing on the phone, and asks separately about iCloud', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    scenario: { ...recordOf(3), clients: [client(), client('Elm Care')] },
    flags: { ...COPY_ON, appearance: '"dark"' },
    keychain: { anthropic: KEY, openai: KEY },
    notificationPermission: 'allowed',
  });
  await tap(page, /^Start/);
  await exportCsv(page, phone);
  await tap(page, 'Settings');
  await tap(page, /^Clients/);
  await tap(page, /^Elm Care/);
  await tap(page, 'Delete client');
  await answer(page, 'Delete');
  await expect(words(page, /Elm Care was deleted/)).toBeVisible();
  await tap(page, 'Back');

  const stored = [await phone.flags(), await phone.iCloudFiles(), await phone.safetyCopies()];
  expect(JSON.stringify(stored) + (await phone.databaseBytes())).not.toContain(KEY);
  expect(String(await phone.databaseBytes())).toContain('Harbor Legal');
  expect(await phone.lockScreen()).not.toBeNull();

  await tap(page, 'Delete all data');
  await answer(page, 'Delete all data');
  await answer(page, 'Cancel');
  expect(await sittingsOn(phone)).toBe(4);

  await tap(page, 'Delete all data');
  await answer(page, 'Delete all data');
  await answer(page, 'Delete from this phone only');
  await expect(button(page, /^Used Wagelight before/)).toBeVisible();
  await phone.setTime('2027-01-12 09:05');
  expect(String(await phone.databaseBytes())).not.toMatch(/Harbor|Elm Care|Drafting/);
  const { flags, keychain, pending, delivered, activity } = await phone.state();
  expect([flags, keychain, pending, delivered, activity]).toEqual([{}, {}, [], [], null]);
  expect([await phone.safetyCopies(), await phone.exportedFiles()]).toEqual([{}, []]);
  expect((await copiedSittings(phone)()).at(-1)).toBe(4);

  await phone.set({ failing: ['keychain'] });
  await tap(page, 'Settings');
  await tap(page, 'Delete all data');
  await answer(page, 'Delete all data');
  await expect(words(page, /may not have reached iCloud/)).toBeVisible();
  await answer(page, 'Delete iCloud copies too');
  await expect(words(page, /deleted, but not the coach key/)).toBeVisible();
  expect(await phone.iCloudFiles()).toEqual({});
});

test('About has the privacy promise, the not-advice statement and licenses', async ({
  page,
  openApp,
}) => {
  await openApp();
  await tap(page, 'Settings');
  await tap(page, /^About Wagelight/);
  await expect(words(page, 'Your record lives on your phone')).toBeVisible();
  await expect(words(page, /not legal, medical, tax or benefits advice/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, /^Licenses/);
  await expect(button(page, /^King James text/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, /^Inter font/);
  await expect(words(page, /The Inter Project Authors/)).toBeVisible();
  await expectAccessible(page);
});
