import { addClient, deleteClient } from '../src/work/clients';
import { setOnBreak, startClock, stopClock, switchTask } from '../src/work/clock';
import { writeNote } from '../src/work/notes';
import { setPayTerms } from '../src/work/payRules';
import { setRate } from '../src/work/rates';
import { readRunningSitting } from '../src/work/readSitting';
import { testRecord } from './testRecord';
import { watchedDriver } from './watchedDriver';

async function running() {
  const t = await testRecord({ driver: watchedDriver() });
  const clientId = await t.addClient();
  const otherId = await t.addClient('30', 'Elm Care');
  await t.run(startClock, { clientId, taskName: 'Drafting' });
  const { id: sittingId, start } = await t.read(readRunningSitting);
  const note = { sittingId, id: 'n', start, text: 'Draft', isPrivate: false };
  await t.run(writeNote, note);
  t.setTime('2027-01-12 10:00');
  return { ...t, clientId, otherId, note };
}

const payRules = [{ from: '2027-01-01', overtime: null, incrementMinutes: 6 }];

test.each(
  [
    [addClient, () => ({ name: 'Northside Library', hourly: '18' })],
    [deleteClient, t => t.clientId],
    [setRate, t => ({ clientId: t.clientId, from: '2027-01-01', hourly: '22' })],
    [setPayTerms, t => ({ id: t.clientId, kind: 'self-employed', weekStartsOn: 7, payRules })],
    [startClock, t => ({ clientId: t.otherId, taskName: 'Rounds', stopOther: true })],
    [switchTask, () => 'Calls'],
    [setOnBreak, () => true],
    [writeNote, t => ({ ...t.note, text: 'Second draft' })],
    [stopClock, () => null],
  ].map(([command, input]) => [command.name, command, input]),
)(
  '%s changes nothing if any statement fails, its commit included, and then works',
  async (_, command, input) => {
    const t = await running();
    const before = await t.dump();
    const changed = jest.fn();
    t.record.onChange(changed);

    let failed;
    for (let failing = 0; failed !== 'COMMIT'; failing++) {
      let seen = 0;
      t.driver.watch = sql => {
        if (seen++ !== failing) return;
        failed = sql;
        throw new Error('disk I/O error');
      };
      await expect(t.run(command, input(t))).rejects.toThrow('disk I/O error');
      expect(await t.dump()).toEqual(before);
    }
    expect(changed).not.toHaveBeenCalled();

    await t.run(command, input(t));
    expect(changed).toHaveBeenCalledTimes(1);
    expect(await t.dump()).not.toEqual(before);
  },
);

test('a full disk is reported as such, and the same action works once there is room', async () => {
  const t = await running();
  const before = await t.dump();
  const writeLongNotes = async (tx, _, at) => {
    for (const id of 'abcdefgh') await writeNote(tx, { ...t.note, id, text: 'x'.repeat(2000) }, at);
  };
  await t.driver.execute('PRAGMA max_page_count = 1', []);
  await expect(t.run(writeLongNotes)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(await t.dump()).toEqual(before);

  await t.driver.execute('PRAGMA max_page_count = 10000', []);
  await t.run(writeLongNotes);
  expect((await t.read(readRunningSitting)).notes).toHaveLength(9);
});

test('commands and queries that are sent together take turns', async () => {
  const t = await running();
  const [before, , between, , after] = await Promise.all([
    t.read(readRunningSitting),
    t.run(switchTask, 'Calls'),
    t.read(readRunningSitting),
    t.run(stopClock, null),
    t.read(readRunningSitting),
  ]);
  expect([before.segments.length, between.segments.length, after]).toEqual([1, 2, null]);
});
