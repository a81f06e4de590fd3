import { undoWarning } from '@wagelight/core/editing/undoWarning';
import { isCurrent, undoChange } from '../src/editing/undo';
import { eraseRecord } from '../src/snapshot/erase';
import { parseSnapshot, readSnapshot } from '../src/snapshot/format';
import { restoreSnapshot } from '../src/snapshot/restore';
import { archiveClient, deleteClient } from '../src/work/clients';
import { setOnBreak, startClock, switchTask } from '../src/work/clock';
import { writeNote } from '../src/work/notes';
import { addTask, archiveTask, deleteTask, readTasks } from '../src/work/tasks';
import { at, editRecord } from './editRecord';

const STOP = { kind: 'stop', chosen: null };

test('undoing Stop runs the clock on, with its note open again', async () => {
  const t = await editRecord();
  const { sittingId } = await t.clocked(['19:00', null]);
  await t.run(writeNote, {
    sittingId,
    id: 'n',
    start: at('19:30'),
    text: 'Open',
    isPrivate: false,
  });
  const before = await t.dump();
  const change = await t.fix(STOP);
  await t.run(undoChange, change);
  expect(await t.dump()).toEqual(before);
});

test('undoing "Stop and start" takes back both, and archives a revived task again', async () => {
  const t = await editRecord();
  await t.clocked(['19:00', null]);
  const clientId = await t.addClient('30', 'Elm Care');
  await t.run(archiveTask, {
    id: await t.run(addTask, { clientId, name: 'Visits' }),
    archived: true,
  });
  const before = await t.dump();
  await t.run(undoChange, await t.fix({ kind: 'stopAndStart', clientId, taskName: 'Visits' }));
  expect(await t.dump()).toEqual(before);
});

test.each([
  ['stop', false, 'will count as work'],
  ['stopAndStart', false, 'will go to that client instead'],
  ['stopAndStart', true, 'will not count as work'],
])('a late undo of %s (on a break: %s) says that the time since %s', async (kind, paused, fate) => {
  const t = await editRecord();
  await t.clocked(['19:00', null]);
  await t.run(setOnBreak, paused);
  const clientId = await t.addClient('30', 'Elm Care');
  const { sittings } = await t.fix({ kind, chosen: null, clientId, taskName: 'Visits' });
  expect(undoWarning(sittings, at('20:00'), at('20:05'))).toBeNull();
  expect(undoWarning(sittings, at('20:00'), at('20:10'))).toContain(
    `10 minutes since then ${fate}`,
  );
});

test('a new task stays if other time has been put on it', async () => {
  const t = await editRecord();
  const change = await t.fix(t.newTime('09:00', '10:00', 'Filing'));
  const other = await t.add('11:00', '12:00', 'Filing');
  await t.run(undoChange, change);
  expect(await other.strip()).toEqual(['11:00-12:00 Filing']);
});

test.each([
  ['a restore', restoreSnapshot],
  ['Delete all data', eraseRecord],
])('a deletion cannot be undone across %s', async (_, replace) => {
  const t = await editRecord();
  const change = await (await t.add('09:00', '10:00')).edit('delete');
  const snapshot = parseSnapshot((await t.read(readSnapshot, t.phone.now)).json);
  expect(await t.read(isCurrent, change)).toBe(true);
  await t.run(replace, { snapshot });
  expect(await t.read(isCurrent, change)).toBe(false);
  await expect(t.run(undoChange, change)).rejects.toThrow('your record has been replaced');
  expect((await t.dump()).sittings).toEqual([]);
});

const firstTask = async t => (await t.read(readTasks, t.clientId))[0];

test.each([
  ['the sitting has changed', 'times', false, t => t.run(switchTask, 'Calls')],
  [
    'the clock has been started again',
    'stop',
    false,
    t => t.run(startClock, { clientId: t.clientId, taskName: 'Calls' }),
  ],
  ['its client has been deleted', 'delete', false, t => t.run(deleteClient, t.clientId)],
  [
    'it would overlap the sitting for Harbor Legal on Jan 12, 7:30 PM',
    'delete',
    true,
    t => t.add('19:30', '19:45'),
  ],
  [
    'one of its tasks has been deleted',
    'delete',
    true,
    async t => t.run(deleteTask, (await firstTask(t)).id),
  ],
  [
    'Harbor Legal has been archived',
    'stop',
    true,
    t => t.run(archiveClient, { id: t.clientId, archived: true }),
  ],
  [
    'Drafting has been archived',
    'stop',
    true,
    async t => t.run(archiveTask, { ...(await firstTask(t)), archived: true }),
  ],
])('undo is refused, and touches nothing, when %s', async (reason, kind, isOffered, meanwhile) => {
  const t = await editRecord();
  const running = await t.clocked(['19:00', null]);
  const change = await running.edit(kind, { start: at('18:00'), end: null, chosen: null });
  t.setTime('2027-01-12 20:05');
  await meanwhile(t);
  const before = await t.dump();
  expect(await t.read(isCurrent, change)).toBe(isOffered);
  await expect(t.run(undoChange, change)).rejects.toThrow(`cannot be undone, because ${reason}`);
  expect(await t.dump()).toEqual(before);
});
