import { readOutcome } from '../src/editing/readOutcome';
import { setPayTerms } from '../src/work/payRules';
import { addTask, readTasks } from '../src/work/tasks';
import { at, editRecord } from './editRecord';

const span = (start, end) => ({ start: at(start), end: end && at(end) });
const DAY = [
  ['09:00', '11:00'],
  ['11:00', '12:00', 'Calls'],
  ['13:00', '17:00'],
];

describe('adding time', () => {
  test('an overlap is refused by name, and touching is fine', async () => {
    const t = await editRecord();
    await t.clocked(['09:00', '11:00']);
    const problem = 'That overlaps the sitting for Harbor Legal on Jan 12, 9:00 AM – 11:00 AM.';
    expect(await t.read(readOutcome, t.newTime('10:30', '12:00'), t.phone)).toEqual({ problem });
    await expect(t.add('10:30', '12:00')).rejects.toThrow(problem);
    expect(await (await t.add('11:00', '12:00')).read()).toMatchObject({ byHand: true });
  });

  test('sittings that touch to the minute touch to the second', async () => {
    const t = await editRecord();
    await t.clocked(['09:00', '11:00:20']);
    await t.clocked(['11:00:25', '11:00:40']);
    const running = await t.clocked(['12:00:30', null]);
    const added = await t.add('11:00', '12:00');
    expect(await added.strip()).toEqual(['11:00:40-12:00 Drafting']);
    await added.edit('delete');
    await running.edit('times', span('11:00', null));
    expect(await running.strip()).toEqual(['11:00:40- Drafting']);
  });

  test('an overnight shift with a break added later is one sitting of 2 h and 6 h', async () => {
    const t = await editRecord();
    const shift = await t.add('2027-01-11 22:00', '06:30');
    await shift.edit('addBreak', span('02:00', '02:30'));
    const { days, figures } = await t.timesheet(t.clientId, '2027-01-12');
    expect(days.map(day => day.figures.worked.minutes)).toEqual([120, 360]);
    expect(new Set(days.flatMap(day => day.sittings.map(({ id }) => id))).size).toBe(1);
    expect(figures.cents).toBe(16000);
  });

  test.each([
    ['19:00', '20:01', 'has not come yet'],
    ['10:00', '10:00', 'after the start'],
    ['10:00', '09:00', 'after the start'],
    ['2027-01-05 08:59', '09:00', 'at most 7 days'],
    ['1969-01-05 09:00', '1969-01-05 10:00', '1970 or later'],
  ])('%s to %s is refused, and leaves no task behind', async (start, end, message) => {
    const t = await editRecord();
    const before = await t.dump();
    await expect(t.add(start, end)).rejects.toThrow(message);
    expect(await t.dump()).toEqual(before);
  });

  test.each([
    [
      'overtime',
      'employee',
      { weeklySeconds: 8 * 3600, dailySeconds: null, multiplier: '1.5' },
      null,
      350,
    ],
    ['an increment', 'self-employed', null, 6, 400],
  ])(
    'the pay shown before saving follows %s',
    async (_, kind, overtime, incrementMinutes, cents) => {
      const t = await editRecord();
      const payRules = [{ from: '2027-01-01', overtime, incrementMinutes }];
      await t.run(setPayTerms, { id: t.clientId, kind, weekStartsOn: 1, payRules });
      await t.add('2027-01-11 09:00', '2027-01-11 17:00');
      const proposal = t.newTime('09:00', '09:07', 'New task');
      expect((await t.read(readOutcome, proposal, t.phone)).totals).toMatchObject({ cents });
      await t.fix(proposal);
      expect((await t.timesheet(t.clientId, '2027-01-12')).days[1].figures.cents).toBe(cents);
    },
  );
});

describe('changes of time', () => {
  test.each([
    [
      'times',
      span('08:00', '18:00'),
      '08:00-11:00 Drafting, 11:00-12:00 Calls, 12:00-13:00 break, 13:00-18:00 Drafting',
    ],
    ['times', span('11:30', '12:30'), '11:30-12:00 Calls'],
    [
      'part',
      { partStart: at('11:00'), ...span('10:00', '12:30') },
      '09:00-10:00 Drafting, 10:00-12:30 Calls, 12:30-13:00 break, 13:00-17:00 Drafting',
    ],
    [
      'addBreak',
      span('10:30', '12:15'),
      '09:00-10:30 Drafting, 10:30-13:00 break, 13:00-17:00 Drafting',
    ],
    [
      'removeBreak',
      { partStart: at('12:00') },
      '09:00-11:00 Drafting, 11:00-13:00 Calls, 13:00-17:00 Drafting',
    ],
    ['removeTask', { partStart: at('13:00') }, '09:00-11:00 Drafting, 11:00-12:00 Calls'],
  ])('%s %#: is marked, and keeps every note as written', async (kind, details, strip) => {
    const day = await (await editRecord()).clocked(...DAY);
    for (const time of ['09:10', '11:10', '16:00']) await day.note(time, time);
    await day.edit(kind, details);
    expect((await day.strip()).join(', ')).toBe(strip);
    const { byHand, notes } = await day.read();
    expect(byHand).toBe(true);
    expect(notes.map(note => note.start)).toEqual(['09:10', '11:10', '16:00'].map(at));
  });

  test.each([
    ['times', span('12:10', '12:50'), 'no time worked'],
    [
      'part',
      { partStart: at('12:00'), ...span('10:00', '13:00') },
      'task before this began at 11:00 AM',
    ],
    [
      'part',
      { partStart: at('11:00'), ...span('11:00', '14:00') },
      'break after this ended at 1:00 PM',
    ],
    ['part', { partStart: at('11:01'), ...span('11:00', '12:00') }, 'has changed'],
    ['split', { partStart: at('09:00'), start: at('11:00'), taskName: 'Filing' }, 'between'],
    ['addBreak', span('09:00', '09:30'), 'began at 9:00 AM'],
    ['addBreak', span('16:30', '17:00'), 'ended at 5:00 PM'],
  ])('%s %#: is refused with a reason', async (kind, details, message) => {
    const day = await (await editRecord()).clocked(...DAY);
    await expect(day.edit(kind, details)).rejects.toThrow(message);
  });

  test('a split takes along the notes written after it', async () => {
    const t = await editRecord();
    const running = await t.clocked(['09:00', null]);
    await running.note('Early', '09:30');
    await running.note('Late', '10:30');
    await running.edit('split', { partStart: at('09:00'), start: at('10:00'), taskName: 'Calls' });
    expect(await running.strip()).toEqual(['09:00-10:00 Drafting', '10:00- Calls']);
    const { tasks } = (await t.timesheet(t.clientId, '2027-01-12')).days[0].sittings[0];
    expect(tasks.map(task => task.notes[0].text)).toEqual(['Early', 'Late']);
  });

  test('moving to another day keeps the tasks, breaks and notes in place', async () => {
    const day = await (await editRecord()).clocked(...DAY);
    await day.note('Clerk', '11:10', '11:20');
    const strip = await day.strip();
    await day.edit('times', span('2027-01-08 09:00', '2027-01-08 17:00'));
    expect(await day.strip()).toEqual(strip);
    expect(await day.read()).toMatchObject({
      byHand: true,
      notes: [span('2027-01-08 11:10', '2027-01-08 11:20')],
    });
  });

  test('a start that reads the same as the end is refused', async () => {
    const day = await (await editRecord()).clocked(['09:00', '10:00:40']);
    await expect(day.edit('times', span('10:00', '10:00:40'))).rejects.toThrow('after the start');
  });

  test.each([
    ['the sitting', day => day.edit('times', span('09:00', '17:00'))],
    ['its task', day => day.edit('part', { partStart: at('09:00'), ...span('09:00', '17:00') })],
  ])('a late Stop, corrected on %s, leaves no note running past the end', async (_, correctEnd) => {
    const t = await editRecord();
    const day = await t.clocked(['09:00', '20:00']);
    await day.note('Before', '10:00', '11:00');
    await day.note('Left open', '16:00', '20:00');
    await day.note('After', '19:00', '20:00');
    await correctEnd(day);
    expect((await day.read()).notes).toMatchObject([
      span('10:00', '11:00'),
      span('16:00', '17:00'),
      span('19:00', '20:00'),
    ]);
  });

  test('stopping earlier also ends a note that was itself stopped late', async () => {
    const t = await editRecord();
    const day = await t.clocked(['09:00', null]);
    await day.note('Stopped late', '16:00', '19:59');
    await t.fix({ kind: 'stop', chosen: { end: at('17:00') } });
    expect((await day.read()).notes).toMatchObject([span('16:00', '17:00')]);
  });

  test('a move never carries a note into the future', async () => {
    const day = await (await editRecord()).clocked(...DAY);
    await day.note('Late', '16:00', '16:30');
    await day.edit('times', span('18:00', '19:00'));
    expect((await day.read()).notes).toMatchObject([span('20:00', '20:00')]);
  });

  test('a break up to a switch leaves no sliver of seconds', async () => {
    const t = await editRecord();
    const day = await t.clocked(['09:00', '11:00:40'], ['11:00:40', '12:00', 'Calls']);
    await day.edit('addBreak', span('10:30', '11:00'));
    expect((await day.strip()).slice(1)).toEqual(['10:30-11:00:40 break', '11:00:40-12:00 Calls']);
  });

  test('a clock forgotten for longer than the limit can be shortened but not lengthened', async () => {
    const long = await (await editRecord()).clocked(['2027-01-01 09:00', '17:00']);
    await expect(long.edit('times', span('2027-01-01 09:00', '18:00'))).rejects.toThrow('7 days');
    await long.edit('times', span('2027-01-01 09:00', '16:00'));
    expect((await long.read()).end).toBe(at('16:00'));
  });
});

describe('other changes', () => {
  test('task, client, rate and notes do not mark the time as changed by hand', async () => {
    const t = await editRecord();
    const clientId = await t.addClient('30', 'Elm Care');
    await t.run(addTask, { clientId, name: 'drafting' });
    const day = await t.clocked(...DAY);
    await day.note('Shown', '09:30');
    await day.note('Hidden', '09:40', '09:50', true);
    await day.edit('part', {
      partStart: at('11:00'),
      ...span('11:00', '12:00'),
      taskName: 'Filing',
    });
    await day.edit('client', { clientId });
    expect((await t.read(readTasks, clientId)).map(task => task.name)).toEqual([
      'drafting',
      'Filing',
    ]);
    expect((await t.timesheet(clientId, '2027-01-12')).figures.cents).toBe(21000);

    await day.edit('rate', { hourly: ' $45 ' });
    const sheet = await t.timesheet(clientId, '2027-01-12');
    expect(sheet.figures.cents).toBe(31500);
    expect(sheet.days[0].sittings[0].tasks[0].notes.map(note => note.text)).toEqual(['Shown']);
    expect(await day.read()).toMatchObject({ byHand: false, notes: [{}, {}] });
  });

  test('saving untouched times changes nothing', async () => {
    const day = await (await editRecord()).clocked(['09:00:12', '09:00:48']);
    expect(await day.edit('times', span('09:00:12', '09:00:48'))).toBeNull();
  });

  test('a note begins during its sitting, but one left outside can be reworded', async () => {
    const day = await (await editRecord()).clocked(...DAY);
    await expect(day.note('Stray', '08:00')).rejects.toThrow('during this sitting');
    await day.note('Late', '16:00');
    await day.edit('times', span('09:00', '10:00'));
    await day.edit('note', { note: { ...(await day.read()).notes[0], text: 'Later' } });
    expect((await day.read()).notes).toMatchObject([{ text: 'Later', start: at('16:00') }]);
  });
});
