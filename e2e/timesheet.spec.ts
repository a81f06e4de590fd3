import { execFileSync } from 'node:child_process';
import { parse } from 'csv-parse/sync';
import mammoth from 'mammoth';
import { client, iso, sitting } from './records';
import { button, fill, openTab, option, tap, toggle, words } from './steps';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/test';

const NAME = 'Şahin & Muñoz A/B #1?';
const WEEK = {
  now: iso('2027-01-13 09:00'),
  clients: [client(NAME)],
  sittings: [
    sitting(NAME, ['2026-12-30 09:00', '2026-12-30 10:00']),
    {
      ...sitting(NAME, ['2027-01-11 09:00', '2027-01-11 11:00']),
      notes: [
        { text: 'Motion to compel', start: iso('2027-01-11 09:10'), end: iso('2027-01-11 10:40') },
      ],
    },
    sitting(NAME, ['2027-01-12 13:00', '2027-01-12 14:30', 'Calls']),
  ],
};

test('acceptance 5: with rates off, the CSV has no money and is grouped by day', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: WEEK });
  await openTab(page, 'Timesheet');
  await expect(button(page, /^Export/)).toHaveText('Export 3:30 · $70.00');
  await expectAccessible(page);
  await toggle(page, 'Show rates').click();
  await expect(words(page, '$')).toHaveCount(0);
  await option(page, 'CSV').click();

  const file = await phone.download(() => tap(page, /^Export/));
  const rows = parse(file.bytes, { bom: true, columns: true });
  expect(Object.keys(rows[0]).join()).not.toMatch(/rate|amount/i);
  expect(file.text).not.toMatch(/\$|20\.00|40\.00/);
  expect(rows.map(row => [row.Date, row.Task, row.Hours, row['Note hours']])).toEqual([
    ['2027-01-11', 'Drafting', '2.00', ''],
    ['2027-01-11', 'Drafting', '', '1.50'],
    ['2027-01-12', 'Calls', '1.50', ''],
  ]);
});

test('PDF, Word and text carry the worker’s name, and times as Settings has them', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ scenario: WEEK });
  await tap(page, 'Settings');
  await tap(page, /^Your name/);
  await fill(page, { 'Full name': 'Sample Worker' });
  await tap(page, 'Save');
  await toggle(page, '24-hour time').click();
  await tap(page, 'Back');
  await openTab(page, 'Timesheet');

  const readers = {
    PDF: ({ path }) => execFileSync('pdftotext', ['-layout', path, '-']).toString(),
    Word: async ({ path }) => (await mammoth.extractRawText({ path })).value,
    Text: ({ text }) => text,
  };
  for (const [format, read] of Object.entries(readers)) {
    await option(page, format).click();
    await expect(option(page, format)).toBeChecked();
    const text = await read(await phone.download(() => tap(page, /^Export/)));
    for (const expected of ['Sample Worker', NAME, 'Motion to compel', '14:30', '$70.00'])
      expect(text.replace(/\s+/g, ' '), format).toContain(expected);
  }
});

test('weeks step across the new year, and a timesheet can cover other periods', async ({
  page,
  openApp,
}) => {
  await openApp({ scenario: WEEK });
  await openTab(page, 'Timesheet');
  const choose = async (length, days) => {
    await tap(page, /choose another/);
    await option(page, length).click();
    await fill(page, days);
    await tap(page, 'Show');
  };

  await choose('Week', { 'Any day in the week': '2026-12-21' });
  for (const title of ['Dec 28, 2026 – Jan 3, 2027', 'Jan 4 – 10, 2027']) {
    await tap(page, 'Next week');
    await expect(words(page, title)).toBeVisible();
  }
  await expect(button(page, /^Export/)).toBeDisabled();

  await choose('Month', { 'Any day in the month': '2026-12-05' });
  await expect(button(page, /^Export/)).toHaveText('Export 1:00 · $20.00');
  await choose('Any dates', { 'First day': '2026-12-30', 'Last day': '2026-12-01' });
  await expect(words(page, 'The last day is before the first.')).toBeVisible();
  await fill(page, { 'Last day': '2027-01-11' });
  await tap(page, 'Show');
  await expect(button(page, /^Export/)).toHaveText('Export 3:00 · $60.00');
});
