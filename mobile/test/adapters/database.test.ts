import '../native/phone';
import { Refusal } from '@wagelight/core/refusal';
import { openRecord } from '@wagelight/record/open';
import { addClient } from '@wagelight/record/work/clients';
import { sql } from 'kysely';
import fs from 'node:fs';
import { openDatabase } from '../../src/adapters/database';
import { sandbox } from '../native/files';
import { connections, NitroSQLite } from '../native/sqlite';

const FILE = `${sandbox}/Library/Application Support/wagelight.sqlite`;
const AT = { now: Date.UTC(2027, 0, 12, 14), zone: 'America/New_York', hourStyle: '12-hour' };

let driver;
const launch = async () => openRecord((driver = await openDatabase()));
const add = (record, name) => record.run(addClient, { name, hourly: '30' }, AT);
const names = async record =>
  (await record.read(db => db.selectFrom('clients').select('name').execute())).map(row => row.name);

afterEach(() => driver.close());

test('what is saved is there after a relaunch', async () => {
  const record = await launch();
  await add(record, 'Łódź 法律 😀');
  await record.close();
  expect(await names(await launch())).toEqual(['Łódź 法律 😀']);
});

test('a failed commit is reported, keeps nothing, and does not block the next write', async () => {
  const record = await launch();
  await driver.execute(
    'CREATE TABLE late (id REFERENCES clients DEFERRABLE INITIALLY DEFERRED)',
    [],
  );
  const failsAtCommit = async (tx, input, at) => {
    await addClient(tx, input, at);
    await sql`INSERT INTO late VALUES ('nobody')`.execute(tx);
  };

  await expect(record.run(failsAtCommit, { name: 'Lost', hourly: '1' }, AT)).rejects.toThrow(
    'FOREIGN KEY',
  );
  await add(record, 'Kept');
  expect(await names(await launch())).toEqual(['Kept']);
});

test('a refusal keeps its class and field through a transaction', async () => {
  const refusal = await add(await launch(), '').catch(error => error);
  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal.field).toBe('name');
});

test('commands sent together all land', async () => {
  const record = await launch();
  await Promise.all(['A', 'B', 'C'].map(name => add(record, name)));
  expect((await names(record)).sort()).toEqual(['A', 'B', 'C']);
});

test('closing waits for a running statement, and can be repeated', async () => {
  driver = await openDatabase();
  const rows = driver.execute('SELECT ? AS stamp', [AT.now]);
  await Promise.all([driver.close(), driver.close()]);
  expect(await rows).toEqual([{ stamp: AT.now }]);
  expect(connections.size).toBe(0);
});

test('opening while the last connection is still closing works', async () => {
  const earlier = await openDatabase();
  const [, record] = await Promise.all([earlier.close(), launch()]);
  await add(record, 'Harbor Legal');
  expect(await names(record)).toEqual(['Harbor Legal']);
});

test('a replaced connection can neither write through the new one nor close it', async () => {
  const earlier = await openDatabase();
  const record = await launch();
  await expect(earlier.execute('SELECT 1', [])).rejects.toThrow('closed');
  await earlier.close();
  expect(await names(record)).toEqual([]);
});

test('a native connection left by a reload is replaced', async () => {
  NitroSQLite.open('wagelight.sqlite');
  expect(await names(await launch())).toEqual([]);
});

test('a damaged file is refused each time, and left as it is', async () => {
  const damaged = 'not a database '.repeat(100);
  fs.writeFileSync(FILE, damaged);
  await expect(launch()).rejects.toThrow('not a database');
  await expect(launch()).rejects.toThrow('not a database');
  expect(fs.readFileSync(FILE, 'utf8')).toBe(damaged);
});

test('SELECT DISTINCT works on an engine without toSorted', async () => {
  delete Array.prototype.toSorted;
  require('../../src/adapters/polyfills');
  const record = await launch();
  await Promise.all(['A', 'B'].map(name => add(record, name)));
  expect(
    await record.read(db => db.selectFrom('rates').select('hourly').distinct().execute()),
  ).toHaveLength(1);
});
