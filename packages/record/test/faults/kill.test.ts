import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { openNodeDatabase } from '../../../../dev/node/sqliteDriver';
import { seededDice } from '../../../../dev/samples/dice';
import { testRecord } from '../testRecord';
import { doStep } from './workload';
import { startWriters } from './writers';

jest.mock('@wagelight/core/id', () => jest.requireActual('./countedIds'));

const RECORDS = 5;
const KILLS_PER_RECORD = 40;

let folder;
let writers;
beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), 'wagelight-kill-'));
  writers = await startWriters(folder);
});
afterAll(async () => {
  await writers?.stop();
  rmSync(folder, { recursive: true });
});

/** Cut at midnight by luxon, and not by the code under test. */
function slicesOf({ zone, start, end, ...owners }) {
  if (start >= end) return [];
  const time = DateTime.fromMillis(start, { zone });
  const cut = Math.min(end, time.startOf('day').plus({ days: 1 }).toMillis());
  return [
    { ...owners, day: time.toISODate(), start, seconds: (cut - start) / 1000 },
    ...slicesOf({ ...owners, zone, start: cut, end }),
  ];
}

/** Opens the file as the app would, checks it, and gives its rows. */
async function reopen(path) {
  const t = await testRecord({ driver: openNodeDatabase(path) });
  const rows = sql => t.driver.execute(sql, []);
  expect(await rows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await rows('PRAGMA foreign_key_check')).toEqual([]);
  const segments = await rows(`
    SELECT clientId, sittingId, taskId, zone, segments.start, segments.end
    FROM segments JOIN sittings ON sittings.id = sittingId
    WHERE segments.end NOT NULL ORDER BY segments.start`);
  expect(
    await rows(
      'SELECT clientId, sittingId, taskId, day, start, seconds FROM slices ORDER BY start',
    ),
  ).toEqual(segments.flatMap(slicesOf));
  const dump = await t.dump();
  await t.record.close();
  return dump;
}

test('killed 200 times, a record keeps every acknowledged action and at most one more', async () => {
  const dice = seededDice(fc.readConfigureGlobal().seed);
  const kills = { inTransaction: 0, withFileHalfWritten: 0, savedButUnacknowledged: 0 };

  for (let number = 0; number < RECORDS; number++) {
    const path = join(folder, `${number}.sqlite`);
    const seed = dice.between(1, 10_000);
    // It does the same steps, and is never killed.
    const twin = await testRecord();
    let step = 0;

    for (let kill = 0; kill < KILLS_PER_RECORD; kill++) {
      // A new file's first kill comes while its tables are being made.
      const onCommit = kill > 0 && dice.oneIn(3);
      const cue = { onCommit, count: dice.between(1, onCommit ? 6 : 40), holds: dice.oneIn(3) };
      const said = await writers.writeAndKill(
        { path, seed, firstStep: step, spills: dice.oneIn(2), cue },
        dice.between(0, 2000) / 1000,
      );
      const asKilled = readFileSync(path);
      const found = await reopen(path);
      if (said.at(-1) === 'begun') kills.inTransaction++;
      if (!readFileSync(path).equals(asKilled) && kill > 0) kills.withFileHalfWritten++;

      for (const word of said) if (word === 'acknowledged') await doStep(twin, seed, step++);
      const hasMore = JSON.stringify(found) !== JSON.stringify(await twin.dump());
      if (hasMore && said.at(-1) !== 'acknowledged') {
        kills.savedButUnacknowledged++;
        await doStep(twin, seed, step++);
      }
      expect(found).toEqual(await twin.dump());
    }
    expect(step).toBeGreaterThan(KILLS_PER_RECORD / 2);
  }

  expect(kills.inTransaction).toBeGreaterThan(100);
  expect(kills.withFileHalfWritten).toBeGreaterThan(5);
  expect(kills.savedButUnacknowledged).toBeGreaterThan(5);
}, 300_000);
