import { parse } from 'csv-parse/sync';
import mammoth from 'mammoth';
import { runReport } from './runReport';

const sunday = { start: '2026-11-01T15:00:00Z', end: '2026-11-01T17:00:00Z' };
const scenario = (notes = []) => ({
  zone: 'America/New_York',
  now: '2026-11-10T22:00:00Z',
  clients: [
    { name: 'Elm Care', weekStartsOn: 'sunday', rates: [{ from: '2026-01-01', hourly: '26' }] },
  ],
  sittings: [{ client: 'Elm Care', segments: [{ task: 'Rounds', ...sunday }], notes }],
});
const WEEK = ['timesheet', 'Elm Care', '2026-11-04'];

test('the client’s own week comes whole through a pipe, however long', () => {
  const notes = Array.from({ length: 200 }, (_, index) => ({
    text: `${index} `.padEnd(2000, 'x'),
    ...sunday,
  }));
  const { status, bytes } = runReport(scenario(notes), ...WEEK, '--format', 'csv');
  const [work, ...noteRows] = parse(bytes, { bom: true, columns: true });
  expect([status, work.Date, work.Amount]).toEqual([0, '2026-11-01', '52.00']);
  expect(noteRows.map(row => row.Note)).toEqual(notes.map(note => note.text));
});

test('Word comes out as bytes', async () => {
  const { bytes } = runReport(scenario(), ...WEEK, '--format', 'docx');
  expect((await mammoth.extractRawText({ buffer: bytes })).value).toContain('$52.00');
});

test('a file with a byte-order mark is read, and --no-rates leaves money out', () => {
  const { output } = runReport(
    `\ufeff${JSON.stringify(scenario())}`,
    ...WEEK,
    '--format',
    'html',
    '--no-rates',
  );
  expect(output).toMatch(/<html.*Rounds/s);
  expect(output).not.toContain('$');
});

test.each([
  ['is not JSON', '{"zone":\n}', WEEK],
  ['Unrecognized key: "client"', { ...scenario(), client: [] }, WEEK],
  ['No client is named "Oak"', scenario(), ['timesheet', 'Oak', '2026-11-04']],
  ['"2026-11-31" is not a date', scenario(), ['timesheet', 'Elm Care', '2026-11-31']],
  ['"xls" is not one of', scenario(), [...WEEK, '--format', 'xls']],
  ['Usage:', scenario(), ['invoice']],
])('fails with one line: %s', (words, json, args) => {
  const { status, output, errors } = runReport(json, ...args);
  expect([status, output]).toEqual([1, '']);
  expect(errors.split('\n')).toEqual([expect.stringContaining(words), '']);
});
