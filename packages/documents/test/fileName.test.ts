import fc from 'fast-check';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileName } from '../src/fileName';
import { testSheet } from './testSheet';

test.each([
  ['A/B #1?', 'Timesheet_A-B-1'],
  ['Şahin & Muñoz', 'Timesheet_Şahin-Muñoz'],
  ['../.O’Neil 100%', 'Timesheet_ONeil-100'],
  ['👩‍⚖️🎉', 'Timesheet'],
  ['株'.repeat(60), `Timesheet_${'株'.repeat(60)}`],
])('the file for %s is named safely', async (name, start) => {
  const file = await (await testSheet({ name })).exported('pdf');
  expect(file.name).toBe(`${start}_2027-01-11_to_2027-01-17.pdf`);
});

test('a single day is named once', async () => {
  const period = { from: '2027-01-11', until: '2027-01-12' };
  const file = await (await testSheet()).exported('csv', { period });
  expect(file.name).toBe('Timesheet_Harbor-Legal_2027-01-11.csv');
});

test('any name gives a file that can be written, and found again by its URL', () => {
  const folder = mkdtempSync(join(tmpdir(), 'names-'));
  try {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }), about => {
        const name = fileName({ kind: 'Timesheet', about, period: '2027-01', extension: 'docx' });
        expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(255);
        writeFileSync(join(folder, name), about);
        expect(readFileSync(new URL(`file://${folder}/${name}`), 'utf8')).toBe(about);
      }),
      { examples: [['한'.repeat(60)], ['𠮷'.repeat(60)], ['a/b\\c:*?"<>|#%']] },
    );
  } finally {
    rmSync(folder, { recursive: true });
  }
});
