import { newId } from '@wagelight/core/id';
import { setOnBreak, startClock, stopClock, switchTask } from '../src/work/clock';
import { writeNote } from '../src/work/notes';
import { readRunningSitting, readSitting } from '../src/work/readSitting';
import { local, testRecord } from './testRecord';

async function drafting() {
  const t = await testRecord({ now: '2027-01-12 22:00' });
  const clientId = await t.addClient();
  await t.run(startClock, { clientId, taskName: 'Drafting' });
  const { id: sittingId } = await t.read(readRunningSitting);
  const at = (time, command, input) => {
    t.setTime(`2027-01-${time}`);
    return t.run(command, input);
  };
  const sheet = () => t.timesheet(clientId, '2027-01-12');
  return {
    at,
    sheet,
    async open(time, text, isPrivate = false) {
      const note = { sittingId, id: newId(), start: local(`2027-01-${time}`), text, isPrivate };
      await at(time, writeNote, note);
      return note;
    },
    saved: async () => (await t.read(readSitting, sittingId)).notes,
    printed: async () =>
      (await sheet()).days.flatMap(({ day, sittings }) =>
        sittings[0].tasks.flatMap(task =>
          task.notes.map(note => [day, task.name, note.text, note.hours?.minutes ?? 'open']),
        ),
      ),
  };
}

test('a note is saved as it is typed, and keeps the end it was first given', async () => {
  const t = await drafting();
  const note = await t.open('12 22:10', 'Fir');
  await t.at('12 22:11', writeNote, { ...note, text: 'First' });
  expect(await t.printed()).toEqual([['2027-01-12', 'Drafting', 'First', 'open']]);
  await t.at('12 22:40', writeNote, { ...note, text: 'First', stop: true });
  await t.at('12 23:00', writeNote, { ...note, text: 'First draft', stop: true });
  expect(await t.printed()).toEqual([['2027-01-12', 'Drafting', 'First draft', 30]]);
  expect((await t.sheet()).figures.worked.minutes).toBe(60);
});

test('a note stays under the task and day where it began, and Stop ends it', async () => {
  const t = await drafting();
  await t.open('12 23:30', 'Late');
  await t.at('12 23:45', switchTask, 'Calls');
  await t.at('13 00:30', stopClock, null);
  expect(await t.printed()).toEqual([['2027-01-12', 'Drafting', 'Late', 60]]);
});

test('a note written on a break goes under the task before it, even on a day with no work', async () => {
  const t = await drafting();
  await t.at('12 23:00', setOnBreak, true);
  await t.open('13 00:10', 'Idea');
  await t.at('13 00:25', stopClock, null);
  expect(await t.printed()).toEqual([['2027-01-13', 'Drafting', 'Idea', 15]]);
  expect((await t.sheet()).figures.cents).toBe(2000);
});

test('stopping at an earlier time keeps the notes of the work it drops', async () => {
  const t = await drafting();
  await t.at('12 23:00', switchTask, 'Calls');
  await t.open('12 23:10', 'Clerk');
  await t.at('12 23:20', stopClock, { end: local('2027-01-12 22:30') });
  expect(await t.printed()).toEqual([['2027-01-12', 'Drafting', 'Clerk', 10]]);
});

test('a private note is kept but not printed, and an emptied one is dropped', async () => {
  const t = await drafting();
  const note = await t.open('12 22:10', 'Doctor on Friday', true);
  expect([await t.printed(), await t.saved()]).toMatchObject([[], [{ text: 'Doctor on Friday' }]]);
  await t.at('12 22:11', writeNote, { ...note, text: ' \n' });
  expect(await t.saved()).toEqual([]);
});

test('text is stored as typed, less what cannot be stored, and too much of it loses nothing', async () => {
  const t = await drafting();
  const note = await t.open('12 22:10', "'); DROP TABLE notes;\r\n会議\u0000 🙂\ud83d");
  await expect(t.at('12 22:11', writeNote, { ...note, text: 'x'.repeat(2001) })).rejects.toThrow(
    'at most 2,000 characters',
  );
  expect(await t.saved()).toMatchObject([{ text: "'); DROP TABLE notes;\n会議 🙂" }]);
});
