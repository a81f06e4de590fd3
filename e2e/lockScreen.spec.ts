import { client, iso, sitting } from './records';
import { button, elapsed, openTab, tap, toggle } from './steps';
import { expect, test } from './support/test';

test('acceptance 4: the Lock Screen shows the elapsed time, less breaks', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: { clients: [client()] } });
  await tap(page, 'Start');
  await expect(button(page, 'Stop')).toBeVisible();
  await phone.lock();
  await phone.setTime('2027-01-12 10:00');
  expect(await phone.lockScreen()).toMatchObject({ seconds: 3600, details: null });

  await phone.unlock();
  await phone.openLink('wagelight://timer');
  await tap(page, 'Break');
  await phone.advance(1800);
  expect(await phone.lockScreen()).toMatchObject({ seconds: 3600, heldSeconds: 3600 });
  await tap(page, 'Resume');
  await phone.advance(60);
  expect(await phone.lockScreen()).toMatchObject({ seconds: 3660, heldSeconds: null });

  await tap(page, 'Settings');
  await toggle(page, /^Lock Screen details/).click();
  await expect
    .poll(() => phone.lockScreen())
    .toMatchObject({ details: { title: 'Harbor Legal', subtitle: 'General · $20.00 an hour' } });
  await tap(page, 'Back');
  await tap(page, 'Stop');
  await expect.poll(() => phone.lockScreen()).toBeNull();
});

test('a shift longer than eight hours gets a new display, counting from its start', async ({
  page,
  openApp,
}) => {
  const scenario = {
    clients: [client()],
    sittings: [sitting('Harbor Legal', ['2027-01-12 19:00', null])],
  };
  const phone = await openApp({ scenario, now: '2027-01-12 19:00' });
  await phone.lock();
  await phone.setTime('2027-01-13 04:00');
  expect(await phone.lockScreen()).toBeNull();

  await phone.unlock();
  await expect(elapsed(page)).toHaveText('9:00:00');
  await expect
    .poll(() => phone.lockScreen())
    .toMatchObject({ countsFrom: Date.parse(iso('2027-01-12 19:00')) });
});

test('with Live Activities off the clock runs on, and the display follows once they are on', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: { clients: [client()] }, liveActivities: false });
  await openTab(page, 'Timer');
  await tap(page, 'Start');
  await phone.advance(90);
  await expect(elapsed(page)).toHaveText('0:01:30');
  expect(await phone.lockScreen()).toBeNull();

  await phone.set({ liveActivities: true });
  await phone.relaunch({ link: 'wagelight://timer' });
  await expect(button(page, 'Break')).toBeVisible();
  await expect.poll(() => phone.lockScreen()).toMatchObject({ seconds: 90 });
});
