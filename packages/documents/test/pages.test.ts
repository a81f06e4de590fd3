import { readPdf, squeezed } from './readBack';
import { testSheet } from './testSheet';

async function pagesWith(notes) {
  const sheet = await testSheet();
  const id = await sheet.work(['2027-01-11 10:00', '2027-01-11 13:00']);
  const minute = index =>
    `2027-01-11 ${10 + Math.floor(index / 60)}:${String(index % 60).padStart(2, '0')}`;
  await sheet.addNotes(id, ...notes.map((text, index) => [minute(index), minute(index + 1), text]));
  return readPdf(await sheet.exported('pdf'));
}

const timesWhole = (pages, text) =>
  pages.reduce((times, page) => times + page.text.split(squeezed(text)).length - 1, 0);

test('120 numbered notes are each printed once, whole on one US Letter page', async () => {
  const notes = Array.from(
    { length: 120 },
    (_, index) =>
      `Begin ${index}.\n${'Checked the record. '.repeat((index * 7) % 30)}\nEnd ${index}.`,
  );
  const pages = await pagesWith(notes);

  expect(pages.length).toBeGreaterThan(5);
  for (const page of pages) expect(page.size).toEqual([612, 792]);
  expect(notes.filter(note => timesWhole(pages, note) !== 1)).toEqual([]);
  expect(pages.at(-1).text).toMatch(/Total3\.00\$60\.00.*signature/);
});

test('the longest notes wrap and stay whole, even with nowhere to break', async () => {
  const notes = ['W'.repeat(2000), 'word '.repeat(400).trim(), 'x'.repeat(2000)];
  const pages = await pagesWith(notes);
  expect(notes.map(note => timesWhole(pages, note))).toEqual([1, 1, 1]);
});

test('a note taller than a page starts on the first and loses no line', async () => {
  const lines = Array.from({ length: 300 }, (_, index) => `[${index}]`);
  const pages = await pagesWith([lines.join('\n')]);

  expect(pages[0].text).toContain('[0]');
  expect(lines.filter(line => timesWhole(pages, line) !== 1)).toEqual([]);
});
