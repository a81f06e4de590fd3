import { execFileSync } from 'node:child_process';
import { Phone } from './support/phone';
import { expect, test as base } from './support/test';

/** A phone whose app never starts, so that only the test calls the stand-ins. */
const test = base.extend<{ phone: Phone }>({
  async phone({ page }, use) {
    await page.addInitScript(() => {
      window.beforeLaunch = () => new Promise(() => window.phone.setClock(0, true));
    });
    await page.goto('/');
    await page.waitForFunction(() => 'phone' in window);
    await use(new Phone(page));
  },
});

test('iCloud saves at once, and uploads and downloads when it can', async ({ phone, page }) => {
  const write = () =>
    page.evaluate(() => window.phone.services.iCloud.write('a.json', 'é'.repeat(5e6)));
  const status = () =>
    page.evaluate(async () => (await window.phone.services.iCloud.uploadStatus('a.json')).state);
  const read = (limit = 1e7) =>
    page.evaluate(
      async most => (await window.phone.services.iCloud.read('a.json', most)).state,
      limit,
    );

  expect(await read()).toBe('none');
  await phone.set({ airplaneMode: true });
  await write();
  expect([await status(), await read(), await read(1e7 - 1)]).toEqual([
    'waiting',
    'found',
    'too-large',
  ]);
  await phone.set({ airplaneMode: false, iCloud: 'full' });
  expect(await status()).toBe('failed');
  await phone.set({ iCloud: 'downloading' });
  expect([await status(), await read()]).toEqual(['uploaded', 'downloading']);
  await phone.set({ iCloud: 'off' });
  expect(await read()).toBe('unavailable');
  await expect(write()).rejects.toThrow('off');
  await phone.set({ iCloud: 'on', failing: ['iCloud'] });
  await expect(write()).rejects.toThrow('Simulated failure');
});

test('the soonest 64 future notifications wait, and arrive only when allowed', async ({
  phone,
  page,
}) => {
  const plan = (seconds: number[]) =>
    page.evaluate(
      planned => window.phone.services.notifications.replacePending(planned),
      seconds.map(n => ({ id: `n${n}`, at: n * 1000, title: '', body: '', link: `link ${n}` })),
    );

  await plan(Array.from({ length: 75 }, (_, index) => 70 - index));
  await phone.advance(1);
  await page.evaluate(() => window.phone.services.notifications.requestPermission());
  await phone.advance(1);
  const { pending, delivered } = await phone.notifications();
  expect(delivered.map(({ id }) => id)).toEqual(['n2']);
  expect([pending[0].id, pending.at(-1)?.id]).toEqual(['n3', 'n64']);

  await phone.tapNotification('n2');
  expect(await page.evaluate(() => new Promise(window.phone.services.notifications.onTap))).toBe(
    'link 2',
  );
});

test('a Live Activity counts by itself and ends after eight hours', async ({ phone, page }) => {
  const start = () =>
    page.evaluate(() =>
      window.phone.services.lockScreen.start({ countsFrom: 0, heldSeconds: null, details: null }),
    );

  await start();
  await phone.advance(8 * 3600 - 1);
  await start();
  expect(await phone.lockScreen()).toMatchObject({ seconds: 28_799 });
  await phone.advance(1);
  expect(await phone.lockScreen()).toBeNull();

  await phone.set({ liveActivities: false });
  await start();
  expect(await phone.lockScreen()).toBeNull();
});

test('the clock moves while the app is in the background', async ({ phone, page }) => {
  const heard = await page.evaluateHandle(() => {
    const { device } = window.phone.services;
    const log: string[] = [];
    device.onPresenceChange(presence => log.push(`${presence} at ${device.now()}`));
    return log;
  });
  await phone.setTime('1970-01-01T00:00:05Z');
  expect(await heard.jsonValue()).toEqual(['background at 0', 'foreground at 5000']);
});

test('a PDF downloads on Letter, with its scripts not run', async ({ phone, page }) => {
  const file = await phone.download(() =>
    page.evaluate(async () => {
      const { pdf, shareSheet } = window.phone.services;
      const path = await pdf.print('Café.pdf', 'Café<script>document.write("ran")</script>');
      await shareSheet.share(path, 'application/pdf');
    }),
  );
  expect(file.name).toBe('Café.pdf');
  expect(String(execFileSync('pdftotext', [file.path, '-'])).trim()).toBe('Café');
  expect(String(execFileSync('pdfinfo', [file.path]))).toContain('612 x 792');

  await phone.set({ cancelsShare: true });
  expect(
    await page.evaluate(() =>
      window.phone.services.shareSheet.share('Café.pdf', 'application/pdf'),
    ),
  ).toBe('cancelled');
});
