import { archiveClient, deleteClient, renameClient } from '../src/work/clients';
import { startClock } from '../src/work/clock';
import { writeNote } from '../src/work/notes';
import { readClient, readClients } from '../src/work/readClients';
import { addTask, archiveTask, deleteTask, readTasks, renameTask } from '../src/work/tasks';
import { local, testRecord } from './testRecord';

const HOUR = ['2027-01-11 09:00', '2027-01-11 10:00'];

describe('clients', () => {
  test('a name is taken whatever its case, spacing, accents’ encoding or apostrophe', async () => {
    const t = await testRecord();
    const id = await t.addClient('20', "Mill's Café");
    await expect(t.addClient('20', ' MILL’S  cafe\u0301')).rejects.toThrow(
      "a client named Mill's Café",
    );
    const other = await t.addClient('30', 'elm care');
    await expect(t.run(renameClient, { id, name: 'Elm Care' })).rejects.toThrow('already have');
    await t.run(renameClient, { id: other, name: 'Elm Care' });
    expect((await t.read(readClients)).map(client => client.name)).toEqual([
      'Elm Care',
      "Mill's Café",
    ]);
    expect(await t.read(readClient, id)).toEqual((await t.read(readClients))[1]);
  });

  test('deleting one removes all of its records and none of another’s', async () => {
    const t = await testRecord();
    await t.addSitting(await t.addClient('30', 'Elm Care'), [
      '2027-01-10 09:00',
      '2027-01-10 10:00',
    ]);
    const before = await t.dump();
    const clientId = await t.addClient();
    const sittingId = await t.addSitting(clientId, HOUR);
    await t.run(writeNote, {
      sittingId,
      id: 'n',
      start: local(HOUR[0]),
      text: 'Draft',
      isPrivate: false,
    });
    await t.run(startClock, { clientId, taskName: 'Calls' });

    await t.run(deleteClient, clientId);
    expect(await t.dump()).toEqual(before);
    expect(await t.read(readClient, clientId)).toBeNull();
    await expect(t.run(startClock, { clientId, taskName: 'Calls' })).rejects.toThrow(
      'has been deleted',
    );
  });
});

describe('tasks', () => {
  test('a known name gives the same task, back from the archive', async () => {
    const t = await testRecord();
    const clientId = await t.addClient();
    const id = await t.run(addTask, { clientId, name: 'Drafting' });
    await t.run(archiveTask, { id, archived: true });
    expect(await t.run(addTask, { clientId, name: ' drafting ' })).toBe(id);
    expect(await t.read(readTasks, clientId)).toEqual([
      { id, clientId, name: 'Drafting', archived: false },
    ]);
  });

  test('one with recorded time can be renamed but not deleted', async () => {
    const t = await testRecord();
    const clientId = await t.addClient();
    await t.addSitting(clientId, HOUR);
    const [{ id }] = await t.read(readTasks, clientId);
    const unused = await t.run(addTask, { clientId, name: 'Calls' });

    await expect(t.run(deleteTask, id)).rejects.toThrow('can only be archived');
    await expect(t.run(renameTask, { id, clientId, name: 'calls' })).rejects.toThrow(
      'a task named Calls',
    );
    await t.run(deleteTask, unused);
    await t.run(renameTask, { id, clientId, name: 'Calls' });
    expect((await t.timesheet(clientId, '2027-01-11')).days[0].sittings[0].tasks[0].name).toBe(
      'Calls',
    );
  });
});

test('the client and task on the clock cannot be archived', async () => {
  const t = await testRecord();
  const clientId = await t.addClient();
  await t.run(startClock, { clientId, taskName: 'Calls' });
  const [{ id }] = await t.read(readTasks, clientId);
  await expect(t.run(archiveClient, { id: clientId, archived: true })).rejects.toThrow(
    'Stop the clock',
  );
  await expect(t.run(archiveTask, { id, archived: true })).rejects.toThrow(
    'The clock is on this task',
  );
});
