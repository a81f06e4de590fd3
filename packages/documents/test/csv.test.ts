import { startClock } from '@wagelight/record/work/clock';
import { readRunningSitting } from '@wagelight/record/work/readSitting';
import fc from 'fast-check';
import { local } from '../../record/test/testRecord';
import { readCsv } from './readBack';
import { OVERTIME, testSheet } from './testSheet';

const pick = (rows, ...columns) => rows.map(row => columns.map(column => row[column]));

async function withText({ name, task, note }) {
  const sheet = await testSheet({ name });
  const id = await sheet.work(['2027-01-11 09:00', '2027-01-11 10:00', task]);
  await sheet.addNotes(id, ['2027-01-11 09:15', '2027-01-11 09:45', note]);
  return sheet.exported('csv');
}

test('is UTF-8 with a byte-order mark and CRLF, and a note is a row of its own', async () => {
  const file = await withText({ name: 'Şahin & Muñoz', note: 'Première' });

  expect([...Buffer.from(file.content).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(file.content.match(/\r?\n/g)).toEqual(['\r\n', '\r\n', '\r\n']);
  expect(
    pick(readCsv(file), 'Date', 'Client', 'Hours', 'Rate', 'Amount', 'Note', 'Note hours'),
  ).toEqual([
    ['2027-01-11', 'Şahin & Muñoz', '1.00', '20.00', '20.00', '', ''],
    ['2027-01-11', 'Şahin & Muñoz', '', '', '', 'Première', '0.50'],
  ]);
});

test('a note with separators is one cell, read back unchanged', async () => {
  const text = fc.string({ unit: fc.constantFrom(...',;"\'\n\t\\ aé契🎉') });
  await fc.assert(
    fc.asyncProperty(text, async typed => {
      const note = `Note ${typed}`;
      expect(pick(readCsv(await withText({ note })), 'Note')).toEqual([[''], [note]]);
    }),
    { numRuns: 25, examples: [['one, "two"\nthree']] },
  );
});

test.each(['- filed motion', '=2+2', '+1 555', '@SUM(A1)', '＝2+2', '=1,"2"'])(
  '%s opens as text in every text cell, and numbers are untouched',
  async text => {
    const [task, note] = readCsv(await withText({ name: text, task: text, note: text }));
    expect(note).toMatchObject({ Client: `'${text}`, Task: `'${text}`, Note: `'${text}` });
    expect(task).toMatchObject({ Task: `'${text}`, Hours: '1.00', Amount: '20.00' });
  },
);

test.each(['\t=1', ' =1', '\n=1'])('white space does not hide the formula in %j', async note => {
  expect(readCsv(await withText({ note }))[1].Note).toBe(`'${note}`);
});

test('with rates off there is no rate or money column, and rows are in order of day', async () => {
  const sheet = await testSheet();
  await sheet.setRules({ overtime: OVERTIME });
  await sheet.work(['2027-01-13 09:00', '2027-01-13 10:00']);
  await sheet.work(['2027-01-11 22:00', '2027-01-12 01:30']);

  const file = await sheet.exported('csv', { withRates: false });
  expect(file.content).not.toMatch(/rate|amount|\$|20\.00/i);
  expect(pick(readCsv(file), 'Date', 'Hours')).toEqual([
    ['2027-01-11', '2.00'],
    ['2027-01-12', '1.50'],
    ['2027-01-13', '1.00'],
  ]);
});

test('every stretch of a task is shown, so a switch is seen to lose no time', async () => {
  const sheet = await testSheet();
  sheet.phone.hourStyle = '24-hour';
  await sheet.work(
    ['2027-01-11 13:00', '2027-01-11 14:00', 'A'],
    ['2027-01-11 14:00', '2027-01-11 14:30', 'B'],
    ['2027-01-11 14:30', '2027-01-11 15:00', 'A'],
  );
  expect(
    pick(readCsv(await sheet.exported('csv')), 'Task', 'Start', 'Stop', 'Times worked', 'Hours'),
  ).toEqual([
    ['A', '13:00', '15:00', '13:00 – 14:00; 14:30 – 15:00', '1.50'],
    ['B', '14:00', '14:30', '14:00 – 14:30', '0.50'],
  ]);
});

test('marks a running sitting, an open note and a note that ends on the next day', async () => {
  const sheet = await testSheet();
  sheet.setTime('2027-01-11 23:30');
  await sheet.run(startClock, { clientId: sheet.clientId, taskName: 'Drafting' });
  sheet.setTime('2027-01-12 00:30');
  await sheet.addNotes(
    (await sheet.read(readRunningSitting)).id,
    ['2027-01-11 23:45', '2027-01-12 00:15', 'Late'],
    ['2027-01-12 00:20', null, 'Later'],
  );
  expect(
    pick(readCsv(await sheet.exported('csv')), 'Stop', 'Hours', 'Note hours', 'Remarks'),
  ).toEqual([
    ['12:00 AM', '0.50', '', ''],
    ['2027-01-12 12:15 AM', '', '0.50', ''],
    ['12:30 AM', '0.50', '', 'running'],
    ['', '', 'open', 'running'],
  ]);
});

test('an empty period is the header alone', async () => {
  const file = await (await testSheet()).exported('csv');
  expect(file.content).toMatch(/^\ufeffDate,.*\r\n$/);
});

test('each column sums to the sheet’s total', async () => {
  const stretch = fc.record({
    gap: fc.constantFrom(0, 0, 61, 30_000),
    seconds: fc.integer({ min: 1, max: 40_000 }),
    task: fc.constantFrom('A', 'B', 'C'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(stretch, { minLength: 1, maxLength: 12 }),
      fc.constantFrom('10', '15.375', '33.33', '2500'),
      fc.constantFrom(
        {},
        { overtime: { ...OVERTIME, dailySeconds: 8 * 3600 } },
        { incrementMinutes: 10 },
      ),
      async (stretches, hourly, rule) => {
        const sheet = await testSheet({ hourly });
        await sheet.setRules(rule);
        let end = local('2026-10-30 20:00');
        const spans = stretches.map(({ gap, seconds, task }) => {
          end += (gap + seconds) * 1000;
          return [end - seconds * 1000, end, task];
        });
        await sheet.addNotes(await sheet.work(...spans), [
          '2026-10-31 09:00',
          '2026-10-31 10:00',
          'Never summed',
        ]);

        const period = { from: '2026-10-26', until: '2026-11-23' };
        const { figures } = await sheet.tree({ period });
        const rows = readCsv(await sheet.exported('csv', { period }));
        const sum = column => rows.reduce((total, row) => total + Math.round(row[column] * 100), 0);
        expect(sum('Hours')).toBe(
          Math.round(stretches.reduce((total, { seconds }) => total + seconds, 0) / 36),
        );
        expect(sum('Amount')).toBe(figures.cents);
        if (rule.incrementMinutes) expect(sum('Billed hours')).toBe(figures.billed.hundredths);
        if (rule.overtime) {
          expect(sum('Overtime hours')).toBe(figures.overtime.hundredths);
          expect(sum('Regular hours') + sum('Overtime hours')).toBe(sum('Hours'));
        }
      },
    ),
    { numRuns: 60 },
  );
});
