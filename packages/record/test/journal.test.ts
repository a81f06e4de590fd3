import { entryCaption } from '@wagelight/core/fasting/words';
import { deleteFast, startFast } from '../src/fasting/fasts';
import { addEntry, deleteEntry, editEntry, saveDraft } from '../src/fasting/journal';
import { hasDraft, readDraft, readJournal } from '../src/fasting/readJournal';
import { testRecord } from './testRecord';

test('entries are stamped, keep their time when edited, and outlive their fast', async () => {
  const t = await testRecord({ now: '2027-01-12 01:00' });
  const shown = async () =>
    (await t.read(readJournal, 10)).map(entry => [entry.text, entryCaption(entry, t.phone)]);
  const first = await t.run(addEntry, { text: ' Before\r\n', mood: null });
  t.setTime('2027-01-12 02:00');
  const fast = await t.run(startFast, 16);
  t.setTime('2027-01-12 12:40');
  const id = await t.run(addEntry, { text: 'Hungry', mood: 2 });
  t.setTime('2027-01-12 23:00');
  await t.run(editEntry, { id, text: "It passed'); -- 🙏", mood: 4 });
  expect(await shown()).toEqual([
    ["It passed'); -- 🙏", '12:40 PM · hour 11 · Good'],
    ['Before', '1:00 AM'],
  ]);

  await t.run(deleteFast, fast.id);
  await t.run(deleteEntry, first);
  expect(await shown()).toEqual([["It passed'); -- 🙏", '12:40 PM · Good']]);
  await expect(t.run(editEntry, { id: first, text: 'Gone', mood: null })).rejects.toThrow(
    'deleted',
  );
});

test.each([
  [{ text: ' \n', mood: 3 }, 'Write a few words'],
  [{ text: 'x'.repeat(10_001), mood: null }, 'at most 10,000 characters'],
  [{ text: 'Fine', mood: 6 }, 'mood from 1 to 5'],
])('a refused entry leaves the draft (%#)', async (entry, message) => {
  const t = await testRecord();
  await t.run(saveDraft, { text: 'Half a ', mood: 3 });
  await expect(t.run(addEntry, entry)).rejects.toThrow(message);
  expect(await t.read(readDraft)).toEqual({ text: 'Half a ', mood: 3 });
});

test.each([
  ['saved', addEntry, 'Whole'],
  ['emptied', saveDraft, ' '],
])('the draft goes once it is %s', async (_, command, text) => {
  const t = await testRecord();
  await t.run(saveDraft, { text: 'Half', mood: null });
  expect(await t.read(hasDraft)).toBe(true);
  await t.run(command, { text, mood: null });
  expect(await t.read(hasDraft)).toBe(false);
});

test('pages give each entry once, newest first, even when stamps are equal', async () => {
  const t = await testRecord();
  const texts = Array.from({ length: 23 }, (_, index) => `Entry ${index}`);
  for (const [index, text] of texts.entries()) {
    if (index % 7 === 0) t.phone.now += 1000;
    await t.run(addEntry, { text, mood: null });
  }
  const read = [];
  for (let page = 0; page < 6; page++) read.push(...(await t.read(readJournal, 5, read.at(-1))));
  expect(read.map(({ text }) => text)).toEqual(texts.reverse());
});
