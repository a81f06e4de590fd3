// A process of its own, because Jest fails a test on any unhandled rejection.
import { testRecord } from '../testRecord';

async function main() {
  const seen = { saved: 0, heard: 0, reported: [] };
  process.on('unhandledRejection', error => seen.reported.push(error.message));
  process.once('beforeExit', () => process.stdout.write(JSON.stringify(seen)));

  const t = await testRecord();
  t.record.onChange(() => {
    throw new Error('Broken listener');
  });
  t.record.onChange(() => seen.heard++);
  await t.addClient('20', 'Harbor Legal');
  await t.addClient('30', 'Elm Care');
  seen.saved = (await t.dump()).clients.length;
}

main();
