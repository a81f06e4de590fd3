import { savedAtOf } from '@wagelight/core/copies/names';
import { createCopyKeeper } from '../src/snapshot/copyKeeper';
import { readSnapshot } from '../src/snapshot/format';
import { listCopies, suggestedCopy } from '../src/snapshot/listCopies';
import { deleteClient } from '../src/work/clients';
import { startClock, stopClock } from '../src/work/clock';
import { addSittings, jsonOf, memoryFolder, restore } from './testCopies';
import { local, testRecord } from './testRecord';

const DAY = 86_400;

/** An install with the copy turned on. Given the same app and flags, it is a relaunch. */
async function launch(iCloud, { app = undefined, flags = {} } = {}) {
  app ??= await testRecord();
  const remembered = (name, initial) => ({
    get: () => flags[name] ?? initial,
    set: async value => void (flags[name] = value),
  });
  const phone = { app, flags, status: null, nextStart: local('2020-01-01 09:00') };
  const keeper = createCopyKeeper({
    record: app.record,
    store: iCloud,
    clock: { now: () => app.phone.now, zone: () => app.phone.zone },
    isOn: () => flags.isOn ?? true,
    changedAt: remembered('changedAt', null),
    written: remembered('written', []),
    onStatus: status => (phone.status = status),
  });
  const kill = app.record.onChange(keeper.noteChange);
  await keeper.check();

  return Object.assign(phone, {
    keeper,
    kill,
    wait(seconds) {
      app.phone.now += seconds * 1000;
      return keeper.tick();
    },
    /** Adds a client with this many sittings. */
    async work(count) {
      const clientId = await app.addClient('20', `Client ${phone.nextStart}`);
      await addSittings(app, clientId, count, phone.nextStart);
      phone.nextStart += (count + 1) * 7_200_000;
      return clientId;
    },
    async workDaily(days) {
      for (let day = 0; day < days; day++) {
        await phone.work(1);
        await phone.wait(DAY);
      }
    },
  });
}

let iCloud, phone;
beforeEach(async () => {
  iCloud = memoryFolder();
  phone = await launch(iCloud);
});

describe('when the copy is written', () => {
  test('60 seconds after a change, however many follow it', async () => {
    await phone.work(1);
    await phone.wait(59);
    await phone.work(1);
    expect(iCloud.sittings()).toEqual([]);
    await phone.wait(1);
    expect(iCloud.sittings()).toEqual([2]);
    expect(phone.status).toEqual({ state: 'uploaded', uploadedAt: phone.app.phone.now });
  });

  test('as soon as the clock stops, also one that was running at launch', async () => {
    await phone.app.run(startClock, { clientId: await phone.work(0), taskName: 'Drafting' });
    await phone.wait(10);
    expect(iCloud.sittings()).toEqual([]);
    phone.kill();

    const relaunched = await launch(iCloud, phone);
    await relaunched.wait(1);
    await phone.app.run(stopClock, null);
    await relaunched.wait(0);
    expect([...iCloud.files.values()]).toEqual([await jsonOf(phone.app)]);
  });

  test('never while off, for an empty record, or twice for the same record', async () => {
    await phone.keeper.save();
    phone.flags.isOn = false;
    await phone.work(1);
    await phone.keeper.save();
    expect(await iCloud.list()).toEqual([]);

    phone.flags.isOn = true;
    await phone.keeper.save();
    const names = await iCloud.list();
    await phone.wait(DAY);
    await phone.keeper.save();
    expect([names.length, await iCloud.list()]).toEqual([1, names]);
  });

  test('after a kill within the 60 seconds', async () => {
    await phone.workDaily(1);
    await phone.work(4);
    phone.kill();
    await (await launch(iCloud, phone)).wait(60);
    expect(iCloud.sittings()).toEqual([5]);
  });

  test('again, for a change made during the write', async () => {
    await phone.work(1);
    const { write } = iCloud;
    jest.spyOn(iCloud, 'write').mockImplementationOnce(async (name, json) => {
      await phone.work(1);
      await write(name, json);
    });
    await phone.wait(60);
    expect(iCloud.sittings()).toEqual([1]);
    await phone.wait(60);
    expect(iCloud.sittings()).toEqual([2]);
  });

  test('though the clock has been set back', async () => {
    await phone.work(1);
    await phone.wait(-400 * DAY);
    expect(iCloud.sittings()).toEqual([1]);
  });

  test.each([
    ['isDiskFull', true, 'not-saved'],
    ['isSignedIn', false, 'unavailable'],
  ])('a minute after failing because %s was %s', async (condition, value, state) => {
    await phone.workDaily(1);
    iCloud[condition] = value;
    await phone.work(1);
    await phone.wait(60);
    await phone.keeper.check();
    expect([phone.status.state, iCloud.sittings()]).toEqual([state, [1]]);

    iCloud[condition] = !value;
    await phone.wait(60);
    expect([phone.status.state, iCloud.sittings()]).toEqual(['uploaded', [2]]);
  });

  test('when the latest copy has been deleted or damaged', async () => {
    await phone.workDaily(1);
    iCloud.files.clear();
    await phone.keeper.check();
    const [name] = await iCloud.list();
    iCloud.files.set(name, iCloud.files.get(name).slice(0, 300));
    await phone.keeper.save();
    expect(iCloud.sittings()).toEqual([1]);
  });
});

test('an upload counts as waiting after five seconds, and until it has gone', async () => {
  const stateAfter = async seconds => (await phone.wait(seconds), phone.status.state);
  await phone.workDaily(1);
  iCloud.isOnline = false;
  await phone.work(1);
  expect([await stateAfter(60), await stateAfter(4)]).toEqual(['just-saved', 'just-saved']);
  expect(await stateAfter(1)).toBe('waiting');
  await phone.work(1);
  expect(await stateAfter(60)).toBe('waiting');
  iCloud.isOnline = true;
  expect(await stateAfter(5)).toBe('uploaded');
});

describe('a copy never destroys a better one', () => {
  test('seven daily and three monthly copies are kept', async () => {
    await phone.workDaily(130);
    const days = (await iCloud.list()).map(name => new Date(savedAtOf(name)).toJSON().slice(5, 10));
    expect(days.join(' ')).toBe('02-28 03-31 04-30 05-16 05-17 05-18 05-19 05-20 05-21 05-22');
  });

  test('a new phone is offered the old one’s 200 sittings, and never removes them', async () => {
    await phone.work(200);
    await phone.wait(60);

    const fresh = await launch(iCloud, { app: await testRecord({ now: '2027-01-12 15:00' }) });
    await fresh.work(0);
    await fresh.wait(61);
    const places = { iCloud, safetyCopies: memoryFolder() };
    const { copies } = await listCopies(places, await fresh.app.read(readSnapshot, 0));
    expect(copies.map(copy => copy.counts.sittings)).toEqual([0, 200]);
    expect(suggestedCopy(copies)).toBe(copies[1]);

    await fresh.workDaily(130);
    expect(iCloud.sittings()).toContain(200);
  });

  test('a record that has shrunk leaves its fuller copy, even of the same day', async () => {
    await phone.work(2);
    const regretted = await phone.work(40);
    await phone.wait(60);
    await phone.app.run(deleteClient, regretted);
    await phone.wait(120);
    expect(iCloud.sittings()).toEqual([42, 2]);
    await phone.workDaily(10);
    expect(iCloud.sittings()).toContain(42);
  });

  test('the last copy before a restore stays, though the restored record is larger', async () => {
    const other = await launch(memoryFolder());
    await other.work(30);
    await phone.work(3);
    await phone.wait(60);
    await phone.keeper.whileReplacing(async () => restore(phone.app, await jsonOf(other.app)));
    await phone.wait(60);
    expect(iCloud.sittings()).toEqual([3, 30]);
  });

  test('after an older copy is restored, the latest copy is of the restored record', async () => {
    await phone.workDaily(2);
    await phone.keeper.whileReplacing(() => restore(phone.app, [...iCloud.files.values()][0]));
    await phone.wait(60);
    expect(iCloud.sittings()).toEqual([1, 2, 1]);
  });

  test('copies that have not been uploaded displace none that have', async () => {
    await phone.workDaily(3);
    const uploaded = await iCloud.list();
    iCloud.isOnline = false;
    await phone.workDaily(12);
    expect(await iCloud.list()).toEqual(expect.arrayContaining(uploaded));
    expect(phone.status).toEqual({ state: 'waiting', uploadedAt: savedAtOf(uploaded[2]) });

    iCloud.isOnline = true;
    await phone.wait(5);
    expect([phone.status.state, iCloud.files.size]).toEqual(['uploaded', 7]);
  });

  test('a phone set up from an old device backup cannot touch later copies', async () => {
    await phone.workDaily(2);
    const backup = { app: await testRecord(), flags: { ...phone.flags } };
    await restore(backup.app, await jsonOf(phone.app));
    await phone.workDaily(3);
    const later = (await iCloud.list()).slice(2);

    const twin = await launch(iCloud, backup);
    twin.nextStart = phone.nextStart;
    await twin.workDaily(20);
    expect(await iCloud.list()).toEqual(expect.arrayContaining(later));
  });

  test.each([-3000, 3000])('a clock that is %i days out removes nothing', async days => {
    await phone.workDaily(3);
    await phone.work(1);
    await phone.wait(days * DAY);
    await phone.work(1);
    await phone.wait((1 - days) * DAY);
    expect(iCloud.sittings()).toEqual([1, 2, 3, 4, 5]);
  });
});
