import { eraseRecord, shrinkFile } from '../../src/snapshot/erase';
import { addSittings, jsonOf, restore } from '../testCopies';
import { local, testRecord } from '../testRecord';
import { busyRecord } from './busyRecord';
import { ROW_CASES } from './commandCases';

/** Most changes fit in a page that the file already has. This makes each row need a new one. */
async function makeEveryRowGrowTheFile(t) {
  const tables = await t.rows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  await t.rows('CREATE TABLE ballast (weight TEXT)');
  for (const { name } of tables) {
    for (const change of ['INSERT', 'UPDATE', 'DELETE']) {
      await t.rows(`CREATE TEMP TRIGGER "${change} ${name}" AFTER ${change} ON "${name}"
        BEGIN INSERT INTO ballast VALUES (hex(zeroblob(2100))); END`);
    }
  }
}

/** Fills the disk, then frees one page at a time until `act` works. Gives how often it failed. */
async function failuresUntilThereIsRoom(t, act) {
  const [{ max_page_count: pages }] = await t.rows('PRAGMA max_page_count = 1');
  const before = await t.dump();
  for (let failures = 0; ; failures++) {
    await t.rows(`PRAGMA max_page_count = ${pages + failures}`);
    const [{ status, reason }] = await Promise.allSettled([act()]);
    if (status === 'fulfilled') return failures;
    expect(String(reason)).toContain('disk is full');
    expect(await t.dump()).toEqual(before);
  }
}

test.each(ROW_CASES)(
  '$name changes nothing wherever the disk fills, and works once there is room',
  async ({ command, input: inputFor }) => {
    const t = await busyRecord();
    await makeEveryRowGrowTheFile(t);
    const input = await inputFor(t);
    const before = await t.dump();
    expect(await failuresUntilThereIsRoom(t, () => t.run(command, input))).toBeGreaterThan(0);
    expect({ ...(await t.dump()), ballast: before.ballast }).not.toEqual(before);
    expect(await t.rows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  },
);

test('a restore that fills the disk blames the disk, keeps the record, and then works', async () => {
  const longer = await busyRecord();
  await addSittings(longer, longer.elm, 100, local('2026-06-01 09:00'));
  const json = await jsonOf(longer);

  const t = await busyRecord();
  expect(await failuresUntilThereIsRoom(t, () => restore(t, json))).toBeGreaterThan(5);
  expect(await jsonOf(t)).toBe(json);
});

test('Delete all data needs no new page', async () => {
  const t = await busyRecord();
  expect(await failuresUntilThereIsRoom(t, () => t.run(eraseRecord))).toBe(0);
  await t.read(shrinkFile);
  expect(await t.dump()).toMatchObject(await (await testRecord()).dump());
});
