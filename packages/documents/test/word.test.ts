import JSZip from 'jszip';
import { readWord } from './readBack';
import { testSheet } from './testSheet';

async function withNote(text, options) {
  const sheet = await testSheet();
  const id = await sheet.work(['2027-01-11 09:00', '2027-01-11 10:00']);
  await sheet.addNotes(id, ['2027-01-11 09:00', '2027-01-11 09:30', text]);
  return sheet.exported('docx', options);
}

async function part(file, path) {
  return (await JSZip.loadAsync(file.content, { base64: true })).file(path).async('string');
}

test('is US Letter, with the estimate footer only when there is money', async () => {
  const file = await withNote('Draft');
  expect(await part(file, 'word/document.xml')).toContain('<w:pgSz w:w="12240" w:h="15840"');
  expect(await part(file, 'word/footer1.xml')).toContain('Estimate from your timesheet');
  expect(
    await part(await withNote('Draft', { withRates: false }), 'word/footer1.xml'),
  ).not.toContain('Estimate');
});

test('keeps every script, tab and line of a note', async () => {
  const lines = ['مراجعة مع Harbor Legal (12).', 'Call שלום עולם, 2', '契約書\t👩‍⚖️'];
  expect(await readWord(await withNote(lines.join('\n')))).toContain(lines.join('\n\n'));
});

test.each([
  ['שלום Harbor Legal עולם!', true, ['שלום ', ' עולם!']],
  ['Call שלום עולם, today', false, ['שלום עולם']],
])('tells Word which way each stretch of %s reads', async (text, startsAtRight, stretches) => {
  const xml = await part(await withNote(text), 'word/document.xml');
  expect(xml.includes('<w:bidi/>')).toBe(startsAtRight);
  expect(Array.from(xml.matchAll(/<w:rtl\/>.*?<w:t [^>]*>([^<]*)/g), match => match[1])).toEqual(
    stretches,
  );
});

test.each([
  ['2,000 characters of English', 'word '.repeat(400), true],
  ['2,000 characters of Japanese', '契'.repeat(2000), false],
  ['many lines', 'a\n'.repeat(500), false],
])('forbids a page break only in a note that surely fits a page: %s', async (_, text, isWhole) => {
  const rows = (await part(await withNote(text), 'word/document.xml')).split('<w:tr>');
  expect(rows.find(row => row.includes('NoteText')).includes('<w:cantSplit/>')).toBe(isWhole);
});
