import type { Page } from '@playwright/test';
import { client, iso, sitting } from './records';
import { button, field, fill, openTab, option, tap, toggle, words } from './steps';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/test';

const KEY = 'sample-key-0123456789';
const ANSWER = /^Have a glass of water and rest for a few minutes/;

const record = {
  clients: [client()],
  sittings: [sitting('Harbor Legal', ['2027-01-12 08:00', null])],
  fasts: [{ goalHours: 16, start: iso('2027-01-11 20:00') }],
  journal: [{ text: 'Slept badly', mood: 2, at: iso('2027-01-12 07:00') }],
};

const ready = {
  keychain: { anthropic: KEY },
  scenario: { ...record, coach: { provider: 'anthropic', consent: {} } },
};

async function openCoach(page: Page) {
  await openTab(page, 'Fast');
  await tap(page, 'Coach');
}

async function ask(page: Page, question: string) {
  await fill(page, { 'Your question': question });
  await tap(page, 'Send');
}

test('acceptance 11: with no key the coach sends nothing, and leads to Settings', async ({
  page,
  openApp,
}) => {
  const phone = await openApp();
  await openCoach(page);
  await expect(words(page, 'Add your key in Settings')).toBeVisible();
  await expect(field(page, 'Your question')).toHaveCount(0);
  await expectAccessible(page);
  await tap(page, 'Open Settings');
  await expect(button(page, /^Provider and key/)).toBeVisible();
  expect(await phone.coachRequests()).toEqual([]);
});

test('from a key to an answer: what was shown is what goes, and the key stays put', async ({
  page,
  openApp,
}) => {
  const logged: string[] = [];
  page.on('console', message => logged.push(message.text()));
  const phone = await openApp({ scenario: record });
  await openCoach(page);
  await tap(page, 'Open Settings');
  await tap(page, /^Provider and key/);
  await expect(field(page, 'API key')).toHaveAttribute('type', 'password');
  await option(page, 'OpenAI').click();
  await fill(page, { 'API key': ` ${KEY} ` });
  await phone.set({ failing: ['keychain'] });
  await tap(page, 'Save key');
  await expect(words(page, /Keychain could not be opened/)).toBeVisible();
  await expectAccessible(page);
  await phone.set({ failing: [] });
  await tap(page, 'Save key');
  await expect(button(page, 'Provider and key, OpenAI, key saved')).toBeVisible();
  await tap(page, 'Back');

  await expect(words(page, 'What goes to OpenAI')).toBeVisible();
  await expect(words(page, /OpenAI’s usage charges/)).toBeVisible();
  await expect(words(page, /^I have been fasting for 13 hours/)).toBeVisible();
  await phone.setTime('2027-01-12 11:00');
  const shown = words(page, /^I have been fasting for 15 hours/);
  await expect(shown).not.toContainText('Slept badly');
  await toggle(page, /^Last three journal entries/).click();
  await expect(shown).toContainText('Slept badly');
  const promised = (await shown.textContent())!.replace('…', 'Is tea fine?');
  await expectAccessible(page);
  expect(await phone.coachRequests()).toEqual([]);

  await tap(page, 'I agree');
  await ask(page, 'Is tea fine?');
  await expect(words(page, ANSWER)).toBeVisible();
  await expectAccessible(page);
  expect(await phone.coachRequests()).toMatchObject([
    { provider: 'openai', messages: [{ role: 'system' }, { role: 'user', text: promised }] },
  ]);
  expect(await phone.keychain()).toEqual({ openai: KEY });
  const elsewhere = [
    await phone.databaseBytes(),
    JSON.stringify(await phone.flags()),
    await page.content(),
    ...logged,
  ];
  expect(elsewhere.filter(place => place.includes(KEY))).toHaveLength(0);

  await phone.relaunch();
  await openCoach(page);
  await expect(words(page, ANSWER)).toBeVisible();
  await tap(page, 'Clear chat');
  await tap(page, 'Clear');
  await expect(words(page, 'Ask about your fast')).toBeVisible();
  expect((await phone.databaseBytes()).includes('Is tea fine?')).toBe(false);
});

test('each failure has its words and its way on, and the question is never lost', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ ...ready, coachReply: 'rate-limited' });
  await openCoach(page);
  await ask(page, 'Is tea fine?');
  await expect(words(page, /Wait 20 seconds/)).toBeVisible();
  await expectAccessible(page);
  await phone.set({ coachReply: 'timeout' });
  await tap(page, 'Try again');
  await expect(words(page, 'No answer in time')).toBeVisible();

  await phone.relaunch();
  await openCoach(page);
  await phone.set({ coachReply: 'key-rejected' });
  await tap(page, 'Try again');
  await expect(words(page, 'Key rejected')).toBeVisible();
  await expect(button(page, 'Try again')).toHaveCount(0);
  await tap(page, 'Open Settings');
  await tap(page, /^Provider and key/);
  await fill(page, { 'API key': 'another-sample-key' });
  await tap(page, 'Save key');
  await expect(field(page, 'API key')).toHaveCount(0);
  await tap(page, 'Back');

  await phone.set({ coachReply: 'unknown-model' });
  await tap(page, 'Try again');
  await expect(words(page, 'Model not found')).toBeVisible();
  await phone.set({ coachReply: 'no-credit' });
  await tap(page, 'Ask sample-small-model');
  await expect(words(page, 'Out of credit')).toBeVisible();
  await expect(button(page, 'Try again')).toHaveCount(0);
  expect((await phone.coachRequests()).at(-1)?.model).toBe('sample-small-model');

  await tap(page, 'Edit question');
  await expect(field(page, 'Your question')).toHaveValue('Is tea fine?');
  await phone.set({ coachReply: 'cut-short' });
  await tap(page, 'Send');
  await expect(words(page, 'This answer was cut short.')).toBeVisible();
  await tap(page, 'Remove');
  await tap(page, 'Remove question');
  await expect(words(page, 'Is tea fine?')).toHaveCount(1);
});

test('offline, a question goes later only if queued, and only while consent stands', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ ...ready, airplaneMode: true });
  const comeBack = async (airplaneMode: boolean) => {
    await phone.lock();
    await phone.set({ airplaneMode });
    await phone.unlock();
  };
  await openCoach(page);
  await ask(page, 'Is tea fine?');
  await expect(words(page, 'No connection')).toBeVisible();
  await comeBack(false);
  expect(await phone.coachRequests()).toEqual([]);

  await tap(page, 'Queue it');
  await comeBack(true);
  await expect(button(page, 'Do not send')).toBeVisible();
  await tap(page, 'Back');
  await comeBack(false);
  await expect(words(page, 'The coach has answered your queued question.')).toBeVisible();
  await tap(page, 'Coach');
  await expect(words(page, ANSWER)).toBeVisible();

  await phone.set({ airplaneMode: true });
  await ask(page, 'And coffee?');
  await tap(page, 'Queue it');
  await tap(page, 'What is shared');
  await tap(page, 'Withdraw consent');
  await tap(page, 'Withdraw');
  await expect(words(page, 'Consent withdrawn.')).toBeVisible();
  await expect(button(page, 'I agree')).toBeVisible();
  await comeBack(false);
  await tap(page, 'I agree');
  await expect(words(page, 'Not answered')).toBeVisible();
  expect(await phone.coachRequests()).toHaveLength(1);
});

test('another provider needs its own consent, and no old key is left behind', async ({
  page,
  openApp,
}) => {
  const phone = await openApp(ready);
  await tap(page, 'Settings');
  await tap(page, /^Provider and key/);
  await option(page, 'OpenAI').click();
  await fill(page, { 'API key': 'another-sample-key' });
  await tap(page, 'Save key');
  await tap(page, 'Model, gpt-6-luna');
  await fill(page, { 'Model name': 'sample-model' });
  await tap(page, 'Save');
  await expect(button(page, 'Model, sample-model')).toBeVisible();
  await expectAccessible(page);
  expect(await phone.keychain()).toEqual({ openai: 'another-sample-key' });
  await tap(page, 'Back');

  await openCoach(page);
  await expect(words(page, 'What goes to OpenAI')).toBeVisible();
  await tap(page, 'Not now');
  await tap(page, 'Settings');
  await tap(page, 'Remove key');
  await tap(page, 'Remove');
  await expect(words(page, 'None. The coach is off.')).toBeVisible();
  expect(await phone.keychain()).toEqual({});
  expect(await phone.coachRequests()).toEqual([]);
});
