// Waits for its orders on standard input, then writes to the record until it is killed. It says
// "now" at the statement that its cue names, and either runs on or holds still just after it.
import { readFileSync, writeSync } from 'node:fs';
import { openNodeDatabase } from '../../../../dev/node/sqliteDriver';
import { openRecord } from '../../src/open';
import { pause } from './pause';
import { doStep } from './workload';

const LONGEST_HOLD = 60_000;

const say = word => writeSync(1, `${word}\n`);

async function main() {
  const { path, seed, firstStep, spills, cue } = JSON.parse(readFileSync(0, 'utf8'));
  const file = openNodeDatabase(path);
  // With so small a cache, pages reach the file before the commit, as those of a long restore do.
  if (spills) await file.execute('PRAGMA cache_size = 1', []);
  let countdown = cue.count;
  let isInTransaction = false;
  const driver = {
    ...file,
    async execute(sql, params) {
      const isCue = isInTransaction && (!cue.onCommit || sql === 'COMMIT') && --countdown === 0;
      if (isCue && !cue.holds) say('now');
      const rows = await file.execute(sql, params);
      if (sql === 'BEGIN IMMEDIATE' || sql === 'COMMIT') {
        isInTransaction = sql !== 'COMMIT';
        say(isInTransaction ? 'begun' : 'committed');
      }
      if (isCue && cue.holds) {
        say('now');
        pause(LONGEST_HOLD);
      }
      return rows;
    },
  };
  const record = await openRecord(driver);
  for (let step = firstStep; ; step++) {
    await doStep({ record, driver }, seed, step);
    say('acknowledged');
  }
}

main();
