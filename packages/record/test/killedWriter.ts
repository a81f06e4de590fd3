// Starts the clock in the record at argv[2], then dies in the middle of a later command.
import { openNodeDatabase } from '../../../dev/node/sqliteDriver';
import { deleteClient } from '../src/work/clients';
import { startClock } from '../src/work/clock';
import { testRecord } from './testRecord';

async function main() {
  const t = await testRecord({
    now: '2027-01-12 23:50',
    driver: openNodeDatabase(process.argv[2]),
  });
  const clientId = await t.addClient();
  await t.run(startClock, { clientId, taskName: 'Drafting' });
  // With so small a cache, the unfinished command's pages reach the file.
  await t.driver.execute('PRAGMA cache_size = 1', []);
  await t.run(async tx => {
    await deleteClient(tx, clientId);
    process.kill(process.pid, 'SIGKILL');
  });
}

main();
