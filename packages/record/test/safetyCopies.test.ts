import { describeHoldings } from '@wagelight/core/copies/clientHoldings';
import { describeContents } from '@wagelight/core/copies/contents';
import { newCopyName } from '@wagelight/core/copies/names';
import { parseCopy, readSnapshot } from '../src/snapshot/format';
import { listCopies, readCopy, suggestedCopy } from '../src/snapshot/listCopies';
import { readClientHoldings } from '../src/snapshot/readClientHoldings';
import { restoreSnapshot } from '../src/snapshot/restore';
import { pruneSafetyCopies, withSafetyCopy } from '../src/snapshot/safetyCopies';
import { writeCopy } from '../src/snapshot/writeCopy';
import { deleteClient } from '../src/work/clients';
import { addSittings, fullRecord, jsonOf, memoryFolder, restore } from './testCopies';
import { local, testRecord } from './testRecord';

let app, clientId, safetyCopies, iCloud, deleteSafely;
const list = async () =>
  (await listCopies({ safetyCopies, iCloud }, await app.read(readSnapshot, 0))).copies;

beforeEach(async () => {
  [app, safetyCopies, iCloud] = [await testRecord(), memoryFolder(), memoryFolder()];
  clientId = await app.addClient();
  await addSittings(app, clientId, 40, local('2027-01-04 09:00'));
  deleteSafely = id => app.run(withSafetyCopy(safetyCopies, 'deletion', deleteClient), id);
});

test('what goes with a client counts its running clock, and no one else’s time', async () => {
  const other = await app.addClient('30', 'Elm Care');
  const loss = async id => describeHoldings(await app.read(readClientHoldings, id, app.phone.now));
  expect(await loss(other)).toBeNull();
  await app.addSitting(other, ['2027-01-11 08:00', '2027-01-11 09:00']);
  await app.addSitting(clientId, ['2027-01-12 08:30', null]);
  expect(await loss(clientId)).toBe('41 sittings (40 hours 30 minutes)');
});

test('only the logged reports that name a client are said to outlive it', async () => {
  const full = await fullRecord();
  await full.addClient('20', 'Unreported');
  const reports = [];
  for (const { id } of await full.driver.execute('SELECT id FROM clients ORDER BY name', []))
    reports.push((await full.read(readClientHoldings, id, full.phone.now)).reports);
  expect(reports).toEqual([1, 1, 0]);
});

test('a deleted client’s 40 sittings come back from the suggested copy', async () => {
  const before = await app.dump();
  await deleteSafely(clientId);
  const copy = suggestedCopy(await list());
  expect(describeContents(copy.counts)).toBe('40 sittings and 1 client');
  await restore(app, await readCopy({ safetyCopies, iCloud }, copy));
  expect(await app.dump()).toEqual(before);
});

test('nothing is deleted if the safety copy cannot be saved', async () => {
  const before = await app.dump();
  safetyCopies.isDiskFull = true;
  await expect(deleteSafely(clientId)).rejects.toThrow('A safety copy could not be saved');
  expect(await app.dump()).toEqual(before);
});

test('neither a refused restore nor an empty record uses up a safety copy', async () => {
  const command = withSafetyCopy(safetyCopies, 'restore', restoreSnapshot);
  const snapshot = parseCopy(await jsonOf(app));
  await (await testRecord()).run(command, { snapshot });
  snapshot.tables.segments.batches.pop();
  await expect(app.run(command, { snapshot })).rejects.toThrow('damaged');
  expect(await safetyCopies.list()).toEqual([]);
});

test('the last three are kept, whatever the clock said, for 30 days at most', async () => {
  const numbersAt = async time => {
    await pruneSafetyCopies(safetyCopies, local(time));
    return (await safetyCopies.list()).map(name => parseInt(name));
  };
  for (const day of ['12', '13', '14', '05']) {
    app.setTime(`2027-01-${day} 09:00`);
    await deleteSafely(await app.addClient('20', 'Short-lived'));
  }
  expect(await numbersAt('2027-01-14 09:00')).toEqual([2, 3, 4]);
  expect(await numbersAt('2027-02-12 08:59')).toEqual([2, 3]);
  expect(await numbersAt('2027-02-12 09:00')).toEqual([3]);
});

test('trying several copies pushes out neither the record nor a deleted client', async () => {
  const other = await testRecord();
  await other.addClient();
  const snapshot = parseCopy(await jsonOf(other));
  await addSittings(app, await app.addClient('30', 'Elm Care'), 2, local('2027-01-11 09:00'));
  await deleteSafely(clientId);
  for (let tries = 0; tries < 5; tries++) {
    app.phone.now += 60_000;
    await app.run(withSafetyCopy(safetyCopies, 'restore', restoreSnapshot), { snapshot });
    await pruneSafetyCopies(safetyCopies, app.phone.now);
  }
  expect(safetyCopies.sittings()).toEqual([42, 2, 0]);
});

test('the list names each file’s trouble, and waits for a later copy that is downloading', async () => {
  const json = await jsonOf(app);
  const add = (day, text) => {
    const name = newCopyName(local(`2027-01-${day} 09:00`), 1);
    iCloud.files.set(name, text);
    return name;
  };
  add(16, ' '.repeat(100_000_001));
  add(15, '');
  add(14, json.slice(0, 500));
  iCloud.placeholders.add(add(13, json));
  iCloud.files.set('Renamed.json', json).set('Shopping.txt', 'Milk');

  const copies = await list();
  expect(copies.map(copy => copy.problem ?? copy.state)).toEqual([
    'This file is larger than 100 MB, the most that a copy can be.',
    'This copy is empty.',
    'This copy is cut off or garbled.',
    'downloading',
    'ready',
  ]);
  expect(suggestedCopy(copies)).toBe(copies[3]);
});

test('a file too large to restore does not count as saved', async () => {
  await expect(writeCopy(iCloud, 'a.json', ' '.repeat(100_000_001))).rejects.toThrow('too large');
  expect(await iCloud.list()).toEqual([]);
});
