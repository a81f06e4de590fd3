import { client, sitting } from './records';
import { fill, openTab, tap, words } from './steps';
import { expect, test } from './support/test';

/** $700 of $1,000 earned at $100 an hour, and the clock running since `start`. */
const nearTheAmount = (start: string) => ({
  clients: [client('Harbor Legal', '100')],
  sittings: [
    sitting('Harbor Legal', ['2027-01-04 09:00', '2027-01-04 16:00']),
    sitting('Harbor Legal', [start, null]),
  ],
  threshold: { label: 'My limit', monthlyAmount: '1000', alertAt80: true },
});

test('an alert that is on, on a phone never asked, is raised in Settings and then survives an edit', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    scenario: nearTheAmount('2027-01-12 10:00'),
    now: '2027-01-12 10:30',
  });
  await tap(page, 'Settings');
  await tap(page, 'Allow notifications');
  await tap(page, 'Back');
  await expect.poll(async () => (await phone.notifications()).pending).not.toEqual([]);

  await phone.relaunch({ at: '2027-01-12 12:40', link: 'wagelight://timer' });
  await tap(page, 'I started earlier');
  await fill(page, { 'Start time': '09:50' });
  await tap(page, 'Save');
  await expect(words(page, /^10m left/)).toBeVisible();
  await phone.setTime('2027-01-12 12:41');
  const { delivered } = await phone.notifications();
  expect(delivered.map(({ title }) => title).sort()).toEqual(['9 minutes left', 'You are at 80%']);
});

test('after a flight east at the month’s end, the Timer watches the month being paid into', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    scenario: nearTheAmount('2027-01-31 20:30'),
    now: '2027-01-31 23:00',
  });
  await phone.setZone('America/Puerto_Rico');
  await expect(words(page, 'Monday, February 1')).toBeVisible();
  await openTab(page, 'Timer');
  await expect(words(page, '$950.00 of $1,000')).toBeVisible();
});

test('a tapped reminder asks before it leaves typed text, and closes a stray dialog', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: { clients: [client()] } });
  await tap(page, 'Settings');
  await tap(page, /^Clients/);
  await tap(page, 'Add a client');
  await fill(page, { 'Client name': 'Elm Care', 'Hourly rate': '20' });
  await phone.openLink('wagelight://rule/report-work');
  await tap(page, 'Keep editing');
  await tap(page, 'Save');

  await tap(page, /^Elm Care/);
  await tap(page, 'Delete client');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await phone.openLink('wagelight://rule/report-work');
  await expect(page.getByTestId('reminder-wording')).toContainText('Tell Social Security about');
  await expect(page.getByRole('alertdialog')).toBeHidden();
});
