import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/test';

const scenario = {
  clients: [{ name: 'Harbor Legal', rates: [{ from: '2026-01-01', hourly: '30' }] }],
};
const CLIENTS = 'SELECT name FROM clients';
const RELAUNCH = { timeout: 40_000 };

test('opens empty, on a frozen clock', async ({ openApp }) => {
  const phone = await openApp({ now: '2027-03-14 12:00', zone: 'America/Chicago' });
  expect(await phone.rows(CLIENTS)).toEqual([]);
  expect(await phone.statements()).toContain('PRAGMA foreign_keys = ON');
  await phone.advance(90);
  expect(await phone.now()).toBe(Date.parse('2027-03-14T17:01:30Z'));
});

test('a relaunch keeps everything, and a reinstall only iCloud and the Keychain', async ({
  openApp,
}) => {
  const phone = await openApp({
    scenario,
    flags: { seen: 'true' },
    iCloudFiles: { 'a #1.json': '{}' },
    airplaneMode: true,
  });
  await phone.relaunch({ at: '2027-01-13 08:00' });
  expect(await phone.rows(CLIENTS)).toEqual([{ name: 'Harbor Legal' }]);
  expect((await phone.databaseBytes()).includes('Harbor Legal')).toBe(true);
  expect(await phone.state()).toMatchObject({ flags: { seen: 'true' }, airplaneMode: true });
  expect(await phone.now()).toBe(Date.parse('2027-01-13T13:00:00Z'));

  await phone.reinstall();
  expect(await phone.rows(CLIENTS)).toEqual([]);
  expect(await phone.flags()).not.toHaveProperty('seen');
  expect(await phone.iCloudFiles()).toMatchObject({ 'a #1.json': '{}' });
});

test('a second tab is told so, and takes over when the first closes', async ({
  openApp,
  page,
  context,
}) => {
  await openApp({ scenario });
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();

  await page.close();
  await expect(second.getByText('open in another tab')).toBeHidden();
  expect(await second.evaluate(sql => window.phone.inspectDatabase(sql, []), CLIENTS)).toHaveLength(
    1,
  );
});

test('errors and missing icons are caught', async ({ openApp, page, problems }) => {
  await openApp();
  await page.evaluate(() => {
    console.error('Logged');
    console.warn('Tried to use the icon');
    reportError(new Error('Thrown'));
  });
  await expect.poll(() => problems.length).toBe(3);
  expect(problems.splice(0).join()).toMatch(/Logged.*icon.*Thrown/);
});

test('the server prints only for the preview itself', async ({ request }) => {
  expect((await request.post('/print', { data: 'Hi' })).status()).toBe(403);
  expect((await request.post('/print', { data: 'Hi', headers: { origin: 'null' } })).status()).toBe(
    403,
  );
});

test.describe('a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  // A call into the frame never returns if a relaunch replaces it, so this reads the screen.
  const onPhone = (page: Page, text: string) => page.frameLocator('iframe').getByText(text);
  const chooseFile = (page: Page, json: unknown) =>
    page.getByLabel('Scenario file').setInputFiles({
      name: 'scenario.json',
      mimeType: 'application/json',
      buffer: Buffer.from(JSON.stringify(json)),
    });

  test('loads a scenario, refuses a bad one, moves the clock and resets', async ({ page }) => {
    await page.goto('/');
    const good = { ...scenario, zone: 'Asia/Tokyo', now: '2026-11-10T00:00:00Z' };
    await chooseFile(page, good);
    await expect(page.getByLabel('Time zone')).toHaveValue('Asia/Tokyo');
    await expect(onPhone(page, 'Harbor Legal')).toBeVisible(RELAUNCH);

    await chooseFile(page, { ...good, invoices: [] });
    await expect(page.getByRole('alert')).toContainText(/Nothing was changed.*invoices/s);
    expect(
      await page.evaluate(sql => frames[0].phone.inspectDatabase(sql, []), CLIENTS),
    ).toHaveLength(1);

    await page.getByRole('button', { name: '+1 day' }).click();
    await expect(page.getByLabel('Date and time')).toHaveValue(/^2026-11-11T09:0/);
    await page.getByLabel('Lock the phone').check();
    await page.getByRole('button', { name: 'Unlock' }).click();
    await expect(page.getByLabel('Lock the phone')).not.toBeChecked();

    await page.getByRole('button', { name: 'Reset everything' }).click();
    await expect(onPhone(page, 'See your pay add up')).toBeVisible(RELAUNCH);
    await expect(onPhone(page, 'Harbor Legal')).toBeHidden();
  });
});

test('the first screen is accessible', async ({ openApp, page }) => {
  await openApp();
  await expectAccessible(page);
});
