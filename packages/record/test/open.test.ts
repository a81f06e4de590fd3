import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { workedSeconds } from '@wagelight/core/work/sitting';
import { openNodeDatabase } from '../../../dev/node/sqliteDriver';
import { MIGRATIONS } from '../src/migrations/all';
import { openRecord } from '../src/open';
import { readRunningSitting } from '../src/work/readSitting';
import { testRecord } from './testRecord';

let folder, path;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'wagelight-'));
  path = join(folder, 'record.sqlite');
});
afterEach(() => rmSync(folder, { recursive: true }));

async function saveRecord() {
  const t = await testRecord({ driver: openNodeDatabase(path) });
  await t.addClient();
  await t.record.close();
  return readFileSync(path);
}

async function execute(...statements) {
  const driver = openNodeDatabase(path);
  for (const statement of statements) await driver.execute(statement, []);
  await driver.close();
}

const RECIPES = 'CREATE TABLE recipes (name)';

test.each([
  ['a text file', () => writeFileSync(path, 'Dear diary. '.repeat(100)), /not a database/],
  [
    'a cut-off record',
    async () => writeFileSync(path, (await saveRecord()).subarray(0, 20_000)),
    /malformed/,
  ],
  [
    'a record with a ruined schema',
    async () => writeFileSync(path, (await saveRecord()).fill(0xff, 100, 4096)),
    /malformed/,
  ],
  ['another app’s database', () => execute(RECIPES), /not a Wagelight record/],
  [
    'another app’s database with our version',
    () => execute(RECIPES, `PRAGMA user_version = ${MIGRATIONS.length}`),
    /not a Wagelight record/,
  ],
  [
    'a newer record',
    () => saveRecord().then(() => execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)),
    /newer version/,
  ],
])('%s is refused and left byte for byte', async (_, make, cause) => {
  await make();
  const before = readFileSync(path);
  await expect(openRecord(openNodeDatabase(path))).rejects.toMatchObject({
    message: expect.stringMatching(cause),
  });
  expect(readFileSync(path).equals(before)).toBe(true);
});

test('opening a record that is up to date writes nothing', async () => {
  const before = await saveRecord();
  await (await openRecord(openNodeDatabase(path))).close();
  expect(readFileSync(path).equals(before)).toBe(true);
});

test('after a kill the clock is still running, and the unfinished command never happened', async () => {
  const writer = spawnSync(process.execPath, [
    '--require',
    'tsx/cjs',
    join(__dirname, 'killedWriter.ts'),
    path,
  ]);
  expect([writer.signal, existsSync(`${path}-journal`)]).toEqual(['SIGKILL', true]);

  const t = await testRecord({ now: '2027-01-13 00:10', driver: openNodeDatabase(path) });
  const sitting = await t.read(readRunningSitting);
  expect(workedSeconds(sitting, t.phone.now)).toBe(1200);
  expect((await t.timesheet(sitting.clientId, '2027-01-12')).figures.cents).toBe(667);
  expect(await t.driver.execute('PRAGMA integrity_check', [])).toEqual([{ integrity_check: 'ok' }]);
  await t.record.close();
});
