import { startClock } from '../src/work/clock';
import { writeNote } from '../src/work/notes';
import { addTask } from '../src/work/tasks';
import { local, testRecord } from './testRecord';

let t;
beforeAll(async () => {
  t = await testRecord();
  const clientId = await t.addClient();
  const sittingId = await t.addSitting(clientId, ['2027-01-11 09:00', '2027-01-11 10:00']);
  await t.run(writeNote, {
    sittingId,
    id: 'n',
    start: local('2027-01-11 09:10'),
    text: 'Draft',
    isPrivate: false,
  });
  await t.run(startClock, { clientId, taskName: 'Calls' });
  await t.run(addTask, { clientId: await t.addClient('30', 'Elm Care'), name: 'Rounds' });
});

test.each([
  ['UPDATE sittings SET end = NULL', 'oneRunningSitting'],
  ['UPDATE segments SET end = NULL', 'oneOpenSegment'],
  ['UPDATE sittings SET end = start - 1000', 'CHECK'],
  ['UPDATE segments SET end = start - 1000', 'CHECK'],
  ['UPDATE notes SET end = start - 1000', 'CHECK'],
  ['UPDATE segments SET start = start + 1', 'CHECK'],
  [`UPDATE rates SET "from" = 'soon'`, 'CHECK'],
  ["UPDATE rates SET clientId = 'gone' WHERE hourly = '20'", 'FOREIGN KEY'],
  ["UPDATE tasks SET clientId = 'gone'", 'FOREIGN KEY'],
  ["UPDATE sittings SET clientId = 'gone'", 'FOREIGN KEY'],
  ["UPDATE segments SET sittingId = 'gone'", 'FOREIGN KEY'],
  ["UPDATE notes SET segmentId = 'gone'", 'FOREIGN KEY'],
  ['UPDATE notes SET segmentId = (SELECT id FROM segments WHERE end IS NULL)', 'FOREIGN KEY'],
  ["UPDATE slices SET sittingId = 'gone'", 'FOREIGN KEY'],
  [`INSERT INTO payRules (clientId, "from") VALUES ('gone', '2027-01-01')`, 'FOREIGN KEY'],
  ['DELETE FROM tasks', 'FOREIGN KEY'],
  [
    "INSERT INTO segments SELECT 's', sittingId, tasks.id, start, end FROM notes, tasks WHERE name = 'Rounds'",
    'another client',
  ],
])('the schema itself forbids %s', async (statement, cause) => {
  await expect(t.driver.execute(statement, [])).rejects.toMatchObject({
    message: expect.stringContaining(cause),
  });
});
