import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { sql } from 'kysely';
import { stopClock, switchTask } from '../../src/work/clock';
import { readRunningSitting } from '../../src/work/readSitting';
import { busyRecord } from './busyRecord';

function failStatements(t, ...failing) {
  t.driver.watch = statement => {
    if (failing.includes(statement)) throw new Error(`${statement} failed`);
  };
}

describe('after a ROLLBACK that fails', () => {
  async function withUnsavedStop() {
    const t = await busyRecord();
    const running = await t.read(readRunningSitting);
    failStatements(t, 'COMMIT', 'ROLLBACK');
    await expect(t.run(stopClock, null)).rejects.toThrow('COMMIT failed');
    return { ...t, running };
  }

  test('a query never sees the unsaved rows', async () => {
    const t = await withUnsavedStop();
    await expect(t.read(readRunningSitting)).rejects.toThrow('ROLLBACK failed');
    failStatements(t);
    expect(await t.read(readRunningSitting)).toEqual(t.running);
  });

  test('a later command works, and saves none of them', async () => {
    const t = await withUnsavedStop();
    failStatements(t, 'ROLLBACK');
    await expect(t.run(switchTask, 'Filing')).rejects.toThrow('ROLLBACK failed');
    failStatements(t);
    await t.run(switchTask, 'Filing');
    expect((await t.read(readRunningSitting)).segments).toHaveLength(t.running.segments.length + 1);
  });
});

test('a BEGIN that takes effect but reports a failure does not block later commands', async () => {
  const t = await busyRecord();
  const { execute } = t.driver;
  jest.spyOn(t.driver, 'execute').mockImplementationOnce(async (...statement) => {
    await execute(...statement);
    throw new Error('No answer');
  });
  await expect(t.run(stopClock, null)).rejects.toThrow('No answer');
  await t.run(stopClock, null);
  expect(await t.read(readRunningSitting)).toBeNull();
});

test.each([
  ['sent alongside', (overfill, erase) => Promise.all([overfill(), erase()])],
  ['sent after the error was caught', (overfill, erase) => overfill().catch(erase)],
])('once SQLite has rolled back by itself, a statement %s is not saved', async (_, send) => {
  const t = await busyRecord();
  await t.rows('CREATE TABLE ballast (weight TEXT)');
  await t.rows('PRAGMA max_page_count = 1');
  const before = await t.dump();
  const command = tx =>
    send(
      () => sql`INSERT INTO ballast VALUES (${'x'.repeat(100_000)})`.execute(tx),
      () => sql`DELETE FROM paychecks`.execute(tx),
    );
  await expect(t.run(command)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(await t.dump()).toEqual(before);
});

test('a listener that throws is reported, and stops neither the command nor the next listener', () => {
  const script = join(__dirname, 'throwingListener.ts');
  expect(JSON.parse(execFileSync(process.execPath, ['--require', 'tsx/cjs', script]))).toEqual({
    saved: 2,
    heard: 2,
    reported: ['Broken listener', 'Broken listener'],
  });
});
