import { monthRange } from '@wagelight/core/time/calendar';
import { isClockSetBack } from '@wagelight/core/work/clock';
import { grossOf, priceWork, secondsOf } from '@wagelight/core/work/pricing';
import { workedSeconds } from '@wagelight/core/work/sitting';
import { setOnBreak, startClock, stopClock, switchTask } from '../src/work/clock';
import { readRunningSitting } from '../src/work/readSitting';
import { readWorkTotals } from '../src/work/readWork';
import { local, testRecord } from './testRecord';

async function running(now, zone) {
  const t = await testRecord({ now, zone });
  const clientId = await t.addClient();
  await t.run(startClock, { clientId, taskName: 'Drafting' });
  const month = async name => {
    const priced = priceWork(await t.read(readWorkTotals, monthRange(name)), t.phone.now);
    return { hours: secondsOf(priced) / 3600, cents: grossOf(priced).cents() };
  };
  const hoursByDay = async day =>
    (await t.timesheet(clientId, day)).days.map(each => [
      each.day,
      each.figures.worked.seconds / 3600,
    ]);
  return { ...t, clientId, month, hoursByDay };
}

describe('days, weeks and months', () => {
  test('a night on which the clocks go back has 13 hours, split between two months', async () => {
    const t = await running('2026-10-31 19:00');
    t.setTime('2026-11-01 07:00');
    await t.run(stopClock, null);
    expect(await t.month('2026-10')).toEqual({ hours: 5, cents: 10000 });
    expect(await t.month('2026-11')).toEqual({ hours: 8, cents: 16000 });
  });

  test('a night on which the clocks go forward has 11 hours', async () => {
    const t = await running('2027-03-13 19:00');
    t.setTime('2027-03-14 07:00');
    await t.run(stopClock, null);
    expect(await t.hoursByDay('2027-03-13')).toEqual([
      ['2027-03-13', 5],
      ['2027-03-14', 6],
    ]);
  });

  test('a clock running past midnight shows on both days, and as running on the second', async () => {
    const t = await running('2027-01-12 23:30');
    t.setTime('2027-01-13 00:30');
    const sheet = await t.timesheet(t.clientId, '2027-01-12');
    expect(sheet.days.map(day => [day.figures.worked.minutes, day.sittings[0].isRunning])).toEqual([
      [30, false],
      [30, true],
    ]);
    expect(sheet.figures.cents).toBe(2000);
  });

  test('Sunday night falls in two weeks', async () => {
    const t = await running('2027-01-10 22:00');
    t.setTime('2027-01-11 06:00');
    await t.run(stopClock, null);
    expect(await t.hoursByDay('2027-01-10')).toEqual([['2027-01-10', 2]]);
    expect(await t.hoursByDay('2027-01-11')).toEqual([['2027-01-11', 6]]);
  });

  test('a sitting keeps its length and zone when the phone travels', async () => {
    const t = await running('2027-01-12 09:00');
    t.setTime('2027-01-12 12:00', 'America/Los_Angeles');
    const sitting = await t.run(stopClock, null);
    expect(sitting.zone).toBe('America/New_York');
    expect(await t.month('2027-01')).toEqual({ hours: 6, cents: 12000 });
  });

  test('a zone that this phone does not know falls back on its stored offset', async () => {
    const t = await running('2027-01-12 23:00', 'Asia/Kolkata');
    await t.driver.execute("UPDATE sittings SET zone = 'Asia/Nowhere'", []);
    t.setTime('2027-01-13 02:00');
    await t.run(stopClock, null);
    expect(await t.hoursByDay('2027-01-12')).toEqual([
      ['2027-01-12', 1],
      ['2027-01-13', 2],
    ]);
    expect(await t.driver.execute('SELECT zone FROM sittings', [])).toEqual([
      { zone: 'Asia/Nowhere' },
    ]);
  });
});

describe('switching and breaks', () => {
  test('a switch ends one task at the instant the next begins', async () => {
    const t = await running('2027-01-12 09:00');
    t.setTime('2027-01-12 09:20:07');
    await t.run(switchTask, 'Calls');
    const { segments } = await t.read(readRunningSitting);
    expect(segments.map(({ start, end }) => [start, end])).toEqual([
      [local('2027-01-12 09:00'), t.phone.now],
      [t.phone.now, null],
    ]);
  });

  test('a break is unpaid, and a stop during one ends the sitting where it began', async () => {
    const t = await running('2027-01-12 09:00');
    for (const [time, onBreak] of [
      ['10:00', true],
      ['10:30', false],
      ['11:30', true],
    ]) {
      t.setTime(`2027-01-12 ${time}`);
      await t.run(setOnBreak, onBreak);
    }
    t.setTime('2027-01-12 15:00');
    expect((await t.run(stopClock, null)).end).toBe(local('2027-01-12 11:30'));
    expect(await t.month('2027-01')).toEqual({ hours: 2, cents: 4000 });
  });

  test('a second tap, a second later, changes nothing', async () => {
    const t = await running('2027-01-12 09:00');
    const taps = [
      [startClock, { clientId: t.clientId, taskName: 'Drafting' }],
      [switchTask, 'Calls'],
      [setOnBreak, true],
      [setOnBreak, false],
      [stopClock, null],
    ];
    for (const [command, input] of taps) {
      t.phone.now += 60_000;
      await t.run(command, input);
      const once = await t.dump();
      t.phone.now += 1000;
      await Promise.all([t.run(command, input), t.run(command, input)]);
      expect(await t.dump()).toEqual(once);
    }
  });

  test('another client starts only once the user agrees, at the instant the first stops', async () => {
    const t = await running('2027-01-12 09:00');
    const start = { clientId: await t.addClient('30', 'Elm Care'), taskName: 'Rounds' };
    t.setTime('2027-01-12 10:00');
    await expect(t.run(startClock, start)).rejects.toThrow('Stop it first');
    await t.run(startClock, { ...start, stopOther: true });
    t.setTime('2027-01-12 11:00');
    expect(await t.month('2027-01')).toEqual({ hours: 2, cents: 5000 });
  });

  test('a start and stop in the same second leaves no sitting', async () => {
    const t = await running('2027-01-12 09:00');
    expect(await t.run(stopClock, null)).toBeNull();
    expect((await t.dump()).sittings).toEqual([]);
  });
});

describe('stopping at a chosen time', () => {
  test('drops the work after it and marks the sitting', async () => {
    const t = await running('2027-01-08 13:00');
    t.setTime('2027-01-11 08:55');
    await t.run(switchTask, 'Calls');
    t.setTime('2027-01-11 09:00');
    const sitting = await t.run(stopClock, { end: local('2027-01-08 17:00') });
    expect(sitting).toMatchObject({ byHand: true, segments: [{ end: local('2027-01-08 17:00') }] });
    expect(await t.month('2027-01')).toEqual({ hours: 4, cents: 8000 });
  });

  test.each([
    ['08:00', 'after the start'],
    ['09:00', 'after the start'],
    ['10:01', 'has not come yet'],
  ])('refuses %s', async (time, message) => {
    const t = await running('2027-01-12 09:00');
    t.setTime('2027-01-12 10:00');
    await expect(t.run(stopClock, { end: local(`2027-01-12 ${time}`) })).rejects.toThrow(message);
    expect(await t.read(readRunningSitting)).not.toBeNull();
  });
});

describe('a phone whose clock is set back', () => {
  test('shows nothing negative and takes no stamp', async () => {
    const t = await running('2027-01-12 10:00');
    t.setTime('2027-01-12 09:30');
    const sitting = await t.read(readRunningSitting);
    expect([isClockSetBack(sitting, t.phone.now), workedSeconds(sitting, t.phone.now)]).toEqual([
      true,
      0,
    ]);
    expect(await t.month('2027-01')).toEqual({ hours: 0, cents: 0 });
    for (const [command, input] of [
      [stopClock, null],
      [switchTask, 'Calls'],
      [setOnBreak, true],
    ]) {
      await expect(t.run(command, input)).rejects.toThrow('real times');
    }
  });

  test.each([
    ['08:30', '09:30'],
    ['10:00', '11:00'],
  ])('takes the real times %s to %s', async (start, end) => {
    const t = await running('2027-01-12 10:00');
    t.setTime('2027-01-12 09:30');
    await t.run(stopClock, {
      start: local(`2027-01-12 ${start}`),
      end: local(`2027-01-12 ${end}`),
    });
    expect(await t.month('2027-01')).toEqual({ hours: 1, cents: 2000 });
  });

  test('refuses real times in a mistyped year', async () => {
    const t = await running('2027-01-12 10:00');
    t.setTime('2027-01-12 09:30');
    const times = { start: local('2026-01-12 08:30'), end: local('2026-01-12 09:30') };
    await expect(t.run(stopClock, times)).rejects.toThrow('within a week');
  });

  test('cannot start inside a recorded sitting, and is told which', async () => {
    const t = await running('2027-01-12 09:00');
    t.setTime('2027-01-12 11:00');
    await t.run(stopClock, null);
    t.setTime('2027-01-12 10:30');
    await expect(t.run(startClock, { clientId: t.clientId, taskName: 'Calls' })).rejects.toThrow(
      'That overlaps the sitting for Harbor Legal on Jan 12, 9:00 AM – 11:00 AM.',
    );
  });
});
