import { longRecord } from '../dev/samples/longRecord';
import { openTab, option, tap, words } from './steps';
import { expect, test } from './support/test';

/** Text that is in each of these, and nowhere else in the app. */
const HEAVY = {
  docx: 'wordprocessingml.document.main+xml',
  axios: 'ERR_FR_TOO_MANY_REDIRECTS',
  readings: 'In the beginning God created',
};

test('docx and the readings load when first needed, and axios not before the coach', async ({
  page,
  openApp,
}) => {
  const scripts: Promise<string>[] = [];
  page.on('response', response => {
    if (response.request().resourceType() === 'script') scripts.push(response.text());
  });
  const loaded = async () => {
    const code = (await Promise.all(scripts)).join();
    return Object.entries(HEAVY).flatMap(([name, text]) => (code.includes(text) ? name : []));
  };

  const phone = await openApp({ scenario: longRecord(0.05) });
  await expect(words(page, /You hold/)).toBeVisible();
  expect(await loaded()).toEqual([]);

  await openTab(page, 'Fast');
  await expect(words(page, /King James Version/)).toBeVisible();
  expect(await loaded()).toEqual(['readings']);

  await openTab(page, 'Timesheet');
  await option(page, 'Word').click();
  expect(await loaded()).toEqual(['readings']);
  await phone.download(() => tap(page, /^Export/));
  expect(await loaded()).toEqual(['docx', 'readings']);
});
