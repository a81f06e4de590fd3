import { startClock } from '@wagelight/record/work/clock';
import { setWorkerName } from '@wagelight/record/work/profile';
import { readRunningSitting } from '@wagelight/record/work/readSitting';
import { readWords, squeezed } from './readBack';
import { OVERTIME, testSheet } from './testSheet';

describe.each(['txt', 'docx', 'pdf'])('the %s timesheet', format => {
  /** Plain text names each figure where it stands. The others have columns. */
  const figures = cells =>
    format === 'txt'
      ? Object.entries(cells)
          .map(cell => cell.join(' '))
          .join(' · ')
      : Object.values(cells).join(' ');

  async function expectInOrder(sheet, options, ...phrases) {
    const words = await readWords(await sheet.exported(format, options));
    let rest = words;
    for (const phrase of phrases.map(squeezed)) {
      expect(rest).toContain(phrase);
      rest = rest.slice(rest.indexOf(phrase) + phrase.length);
    }
    return words;
  }

  async function monday() {
    const sheet = await testSheet({ name: 'Şahin & Muñoz', hourly: '10' });
    await sheet.run(setWorkerName, 'Test Worker');
    const id = await sheet.work(
      ['2027-01-11 09:00', '2027-01-11 09:20', 'Drafting'],
      ['2027-01-11 09:20', '2027-01-11 09:40', 'Calls'],
      ['2027-01-11 09:55', '2027-01-11 10:15', 'Research'],
    );
    await sheet.addNotes(
      id,
      ['2027-01-11 09:05', '2027-01-11 09:20', 'First draft'],
      ['2027-01-11 09:25', '2027-01-11 09:30', 'Secret', true],
    );
    return sheet;
  }

  test('reads day, sitting, task and note, with rows that add up to the total', async () => {
    const words = await expectInOrder(
      await monday(),
      {},
      'Jan 11 – 17, 2027',
      'Test Worker',
      'Şahin & Muñoz',
      'Monday, Jan 11, 2027',
      '9:00 AM – 10:15 AM · 1.00 hours · 15m break',
      'Drafting 9:00 AM – 9:20 AM',
      figures({ Hours: '0.33', Rate: '$10.00', Amount: '$3.33' }),
      'Note · 9:05 AM – 9:20 AM · 0.25 hours',
      'First draft',
      'Calls 9:20 AM – 9:40 AM',
      figures({ Hours: '0.34', Rate: '$10.00', Amount: '$3.34' }),
      'Research 9:55 AM – 10:15 AM',
      figures({ Hours: '0.33', Rate: '$10.00', Amount: '$3.33' }),
      'Summary by task',
      'Total',
      figures({ Hours: '1.00', Amount: '$10.00' }),
    );
    expect(words).not.toContain('Secret');
    expect(words.includes('signature')).toBe(format !== 'txt');
    // Word has it at the foot of every page, where mammoth does not look.
    if (format !== 'docx') expect(words).toContain(squeezed('not advice or a determination.'));
  });

  test('says nothing of money with rates off', async () => {
    const words = await expectInOrder(await monday(), { withRates: false }, 'Total hours', '1.00');
    expect(words).not.toMatch(/\$|rate|amount|estimate/i);
  });

  test('shows regular and overtime hours', async () => {
    const sheet = await testSheet();
    await sheet.setRules({ overtime: OVERTIME });
    for (const day of [11, 12, 13, 14])
      await sheet.work([`2027-01-${day} 06:00`, `2027-01-${day} 18:00`]);
    await expectInOrder(
      sheet,
      {},
      'overtime at $30.00',
      figures({
        Regular: '4.00',
        Overtime: '8.00',
        Hours: '12.00',
        Rate: '$20.00',
        Amount: '$320.00',
      }),
      'Summary by task',
      'overtime at $30.00',
      figures({ Regular: '40.00', Overtime: '8.00', Hours: '48.00', Amount: '$1,040.00' }),
    );
  });

  test('shows worked and billed hours', async () => {
    const sheet = await testSheet({ hourly: '100' });
    await sheet.setRules({ incrementMinutes: 6 });
    await sheet.work(['2027-01-11 09:00', '2027-01-11 09:07']);
    await expectInOrder(sheet, {}, figures({ Worked: '0.12', Billed: '0.20', Amount: '$20.00' }));
  });

  test('over any range, explains clock changes, zones, a running clock and an open note', async () => {
    const sheet = await testSheet();
    await sheet.work(['2026-10-31 19:00', '2026-11-01 07:00']);
    sheet.setTime('2027-01-12 09:00', 'America/Los_Angeles');
    await sheet.run(startClock, { clientId: sheet.clientId, taskName: 'Calls' });
    sheet.setTime('2027-01-12 09:30');
    await sheet.addNotes((await sheet.read(readRunningSitting)).id, [
      '2027-01-12 09:10',
      null,
      'On hold',
    ]);
    await expectInOrder(
      sheet,
      { period: { from: '2026-10-31', until: '2027-01-13' } },
      'Oct 31, 2026 – Jan 12, 2027',
      'The clock was still running.',
      '12:00 AM – 7:00 AM · New York time · 8.00 hours · clocks went back 1h',
      '9:00 AM – 9:30 AM · Los Angeles time · 0.50 hours · running',
      'Note · 9:10 AM – open',
    );
  });

  test('says so when the period is empty', async () => {
    await expectInOrder(await testSheet(), {}, 'Harbor Legal', '$0.00', 'No time was recorded');
  });

  test('keeps markup in names and notes as text', async () => {
    const [worker, name, task, note] = [
      '<b>W</b> &amp;',
      '"><img src=x>',
      '</w:t><!-- ]]>',
      '<script>1</script> {x}',
    ];
    const sheet = await testSheet({ name });
    await sheet.run(setWorkerName, worker);
    const id = await sheet.work(['2027-01-11 09:00', '2027-01-11 10:00', task]);
    await sheet.addNotes(id, ['2027-01-11 09:00', '2027-01-11 09:30', note]);
    await expectInOrder(sheet, {}, worker, name, task, note, 'Summary by task', task);
  });
});
