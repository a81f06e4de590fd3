import sample from '../dev/samples/part-time.json';
import { field, openTab, tap, words } from './steps';
import { expect, test } from './support/test';

test('a keystroke leaves hidden tabs until a pause, and the notifications alone', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: sample, notificationPermission: 'allowed' });
  for (const tab of ['Timesheet', 'Month', 'Timer']) await openTab(page, tab);
  await tap(page, 'Add note');
  const monthReads = async () =>
    (await phone.statements()).filter(sql => sql.includes('from "deductions"')).length;
  const readsBefore = await monthReads();
  const pending = await page.evaluateHandle(() => window.phone.state.getState().pending);

  const text = 'Checked the citations';
  await field(page, 'Note text').pressSequentially(text, { delay: 100 });
  await expect.poll(monthReads).toBeGreaterThan(readsBefore);
  // A busy machine can make a pause of its own.
  expect((await monthReads()) - readsBefore).toBeLessThan(text.length / 2);
  expect(await pending.evaluate(list => list.length)).toBeGreaterThan(0);
  expect(await pending.evaluate(list => list === window.phone.state.getState().pending)).toBe(true);

  await field(page, 'Note text').pressSequentially(' twice');
  await tap(page, 'Stop note');
  await openTab(page, 'Timesheet');
  await expect(words(page, `${text} twice`)).toBeVisible();
});
