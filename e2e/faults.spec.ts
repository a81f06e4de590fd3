import type { Page } from '@playwright/test';
import { client, iso, sitting } from './records';
import { button, elapsed, field, fill, openTab, option, tap, toggle, words } from './steps';
import { expectAccessible } from './support/accessible';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

// An unhandled rejection is a page error, which fails any test.

const COPY_ON = { iCloudCopy: 'true' };
const KEY = 'sample-key-0123456789';
const RUNNING = {
  clients: [client()],
  sittings: [sitting('Harbor Legal', ['2027-01-12 08:00', null])],
  threshold: { monthlyAmount: '100', alertAt80: true },
};

/** The clock counts on from one hour, and a switch of task is saved. */
async function expectClockToWork(page: Page, phone: Phone) {
  await openTab(page, 'Timer');
  await phone.advance(120);
  await expect(elapsed(page)).toHaveText('1:02:00');
  await tap(page, 'New task');
  await fill(page, { 'Task name': 'Research' });
  await tap(page, 'Save and switch');
  await expect(option(page, 'Research')).toBeChecked();
  expect(await phone.rows('SELECT end - start AS length FROM segments ORDER BY start')).toEqual([
    { length: 3_720_000 },
    { length: null },
  ]);
}

async function expectMessage(page: Page, text: string) {
  await expect(words(page, text)).toBeVisible();
  await tap(page, 'Dismiss message');
}

const latestCopy = (phone: Phone) => async () =>
  Object.values(await phone.iCloudFiles()).at(-1) ?? '';

test('with every service failing from launch the clock works, and each then catches up', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    scenario: RUNNING,
    flags: COPY_ON,
    notificationPermission: 'allowed',
    failing: [
      'lockScreen',
      'notifications',
      'iCloud',
      'safetyCopies',
      'keychain',
      'files',
      'pdf',
      'share',
    ],
  });
  await expect(words(page, 'iCloud copy is not working')).toBeVisible();
  await expectClockToWork(page, phone);
  await phone.setTime('2027-01-12 09:10');
  await expect(elapsed(page)).toHaveText('1:10:00');
  await tap(page, 'Settings');
  await expect(words(page, 'Alerts could not be set')).toBeVisible();
  await expect(words(page, 'iCloud copy is not working')).toBeVisible();
  await expectAccessible(page);
  expect(await phone.state()).toMatchObject({ activity: null, pending: [] });
  expect(await phone.iCloudFiles()).toEqual({});

  await phone.set({ failing: [] });
  await phone.setTime('2027-01-12 09:20');
  await expect(words(page, /could not be set|is not working/)).toHaveCount(0);
  expect(await phone.lockScreen()).toMatchObject({ seconds: 80 * 60 });
  expect((await phone.notifications()).pending.map(({ id }) => id)).toContain(
    'threshold-80-2027-01',
  );
  await expect.poll(latestCopy(phone)).toContain('Research');
});

test('a stop is saved though the Lock Screen and alerts fail, and both are cleared later', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: RUNNING, notificationPermission: 'allowed' });
  await openTab(page, 'Timer');
  await phone.set({ failing: ['lockScreen', 'notifications'] });
  await tap(page, 'Stop');
  await expect(button(page, /^Start/)).toBeVisible();
  expect(await phone.rows('SELECT seconds FROM slices')).toEqual([{ seconds: 3600 }]);
  expect(await phone.lockScreen()).not.toBeNull();
  expect((await phone.notifications()).pending).not.toEqual([]);

  await phone.set({ failing: [] });
  await phone.setTime('2027-01-12 09:05');
  expect(await phone.state()).toMatchObject({ activity: null, pending: [] });
});

test('an export says which step failed, and works at the next try', async ({ page, openApp }) => {
  const phone = await openApp({ scenario: RUNNING });
  await openTab(page, 'Timesheet');
  for (const [fault, format, message, contents] of [
    ['pdf', 'PDF', 'The file could not be made', '%PDF'],
    ['files', 'CSV', 'The file could not be made', 'Drafting'],
    ['share', 'Text', 'The file could not be shared', 'Drafting'],
  ] as const) {
    await option(page, format).click();
    await phone.set({ failing: [fault] });
    await tap(page, /^Export/);
    await expectMessage(page, message);
    await phone.set({ failing: [] });
    expect((await phone.download(() => tap(page, /^Export/))).text).toContain(contents);
  }
  await expectClockToWork(page, phone);
});

test('a Keychain that fails sends nothing, and loses neither key nor question', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    scenario: { ...RUNNING, coach: { provider: 'anthropic', consent: {} } },
    keychain: { anthropic: KEY },
  });
  await openTab(page, 'Fast');
  await tap(page, 'Coach');
  await fill(page, { 'Your question': 'Is tea fine?' });
  await phone.set({ failing: ['keychain'] });
  await tap(page, 'Send');
  await expectMessage(page, 'Keychain could not be opened');
  await tap(page, 'Back');
  await expectClockToWork(page, phone);
  expect(await phone.state()).toMatchObject({ coachRequests: [], keychain: { anthropic: KEY } });

  await phone.set({ failing: [] });
  await openTab(page, 'Fast');
  await tap(page, 'Coach');
  await tap(page, /^(Try again|Retry|Send again)/);
  await expect(words(page, /^Have a glass of water/)).toBeVisible();
  expect(JSON.stringify(await phone.coachRequests())).toContain('Is tea fine?');
});

test('a full disk is named, the typed note is kept, and it is saved once there is room', async ({
  page,
  openApp,
}) => {
  // Two of these do not fit in one page of the file.
  const text = '工资'.repeat(900);
  const notes = [{ text, start: iso('2027-01-12 08:10'), end: iso('2027-01-12 08:20') }];
  const phone = await openApp({
    scenario: { ...RUNNING, sittings: [{ ...RUNNING.sittings[0], notes }] },
  });
  await phone.rows('PRAGMA max_page_count = 1');
  await openTab(page, 'Timer');
  await tap(page, 'Add note');
  await fill(page, { 'Note text': text });
  await expect(words(page, 'your phone’s storage is full').first()).toBeVisible();
  await tap(page, 'Dismiss message');
  await tap(page, 'Stop note');
  expect(await phone.rows('SELECT text FROM notes')).toHaveLength(1);
  await expect(field(page, 'Note text')).toHaveValue(text);

  await phone.rows('PRAGMA max_page_count = 10000');
  await tap(page, 'Stop note');
  await expect(field(page, 'Note text')).toBeHidden();
  expect(await phone.rows('SELECT text FROM notes')).toEqual([{ text }, { text }]);
  await expectClockToWork(page, phone);
});

test('settings that cannot be read keep nothing shut, and come back by themselves', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    scenario: RUNNING,
    flags: { ...COPY_ON, lockScreenDetails: 'true' },
  });
  await expect.poll(latestCopy(phone)).toContain('Drafting');
  await phone.set({ failing: ['flags'] });
  const before = [await phone.flags(), await phone.iCloudFiles()];

  await phone.relaunch();
  await expectMessage(page, 'Your settings could not be read, so no iCloud copy');
  await expect(words(page, 'iCloud copy is off')).toBeVisible();
  expect(await phone.lockScreen()).toMatchObject({ details: null });
  await expectClockToWork(page, phone);
  await tap(page, 'Settings');
  await toggle(page, '24-hour time').click();
  await expectMessage(page, 'That choice was not saved');
  await expect(toggle(page, '24-hour time')).not.toBeChecked();
  expect([await phone.flags(), await phone.iCloudFiles()]).toEqual(before);

  await phone.set({ failing: [] });
  await expect(toggle(page, /^Lock Screen details/)).toBeChecked();
  await phone.lock();
  await expect.poll(latestCopy(phone)).toContain('Research');
});

test('damaged settings are reset with one warning, and cost no iCloud copy', async ({
  page,
  openApp,
}) => {
  const earlier = { 'Wagelight 2027-01-12 13.00.00 UTC mym2rxiacrqq-4.json': '{}' };
  const phone = await openApp({
    scenario: RUNNING,
    iCloudFiles: earlier,
    flags: {
      ...COPY_ON,
      iCloudWritten: '"Wagelight 2027-01-12 13.',
      appearance: 'dar',
      lockScreenDetails: '',
      timesheetFormat: '{"an":"object"}',
    },
  });
  await expectMessage(page, 'A setting was damaged');
  expect(await phone.lockScreen()).toMatchObject({ details: null });
  await openTab(page, 'Timesheet');
  await expect(option(page, 'PDF')).toBeChecked();
  await expectClockToWork(page, phone);

  await phone.relaunch({ at: '2027-01-12 09:10' });
  await expect(elapsed(page)).toHaveText('1:10:00');
  expect(await words(page, 'A setting was damaged').count()).toBe(0);
  await expect.poll(latestCopy(phone)).toContain('Research');
  expect(await phone.iCloudFiles()).toMatchObject(earlier);
});
