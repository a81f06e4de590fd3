import { monthRange } from '@wagelight/core/time/calendar';
import { grossOf, priceWork } from '@wagelight/core/work/pricing';
import { breakStart } from '@wagelight/core/work/sitting';
import { readClients } from '@wagelight/record/work/readClients';
import { readRunningSitting } from '@wagelight/record/work/readSitting';
import { readWorkTotals } from '@wagelight/record/work/readWork';
import { testRecord } from '../../packages/record/test/testRecord';
import { longRecord } from '../samples/longRecord';
import partTime from '../samples/part-time.json';
import { loadScenario } from '../scenario/load';

const span = (day, from, until) => ({
  start: `2026-11-${day}T${from}:00Z`,
  end: `2026-11-${day}T${until}:00Z`,
});

const scenario = () => ({
  zone: 'America/New_York',
  now: '2026-11-10 17:00:00.750-0500',
  workerName: 'A. Worker',
  clients: [
    {
      name: 'Harbor Legal',
      kind: 'self-employed',
      incrementMinutes: 6,
      archived: true,
      rates: [
        { from: '2026-11-03', hourly: 30 },
        { from: '2026-01-01', hourly: '26' },
      ],
    },
    {
      name: 'Elm Care',
      kind: 'employee',
      weekStartsOn: 'sunday',
      overtime: { dailyHours: '1' },
      rates: [{ from: '2026-01-01', hourly: '20' }],
    },
  ],
  sittings: [
    {
      client: 'Harbor Legal',
      zone: 'America/Chicago',
      segments: [{ task: 'Drafting', ...span('02', '15:00', '16:55') }],
      notes: [
        { text: 'First draft', ...span('02', '15:10', '16:00') },
        { text: 'Mine', ...span('02', '16:10', '16:20'), private: true },
      ],
    },
    {
      client: 'Elm Care',
      ownRate: '40',
      onBreak: true,
      segments: [
        { task: 'Rounds', ...span('10', '18:00', '19:00') },
        { task: 'Rounds', ...span('10', '20:00', '21:00') },
      ],
    },
  ],
});

test('every key of a scenario reaches the record', async () => {
  const t = await testRecord();
  expect(await loadScenario(t.record, scenario())).toEqual({
    zone: 'America/New_York',
    now: Date.parse('2026-11-10T22:00:00Z'),
  });

  const [elm, harbor] = await t.read(readClients);
  expect(elm).toMatchObject({ kind: 'employee', weekStartsOn: 7, archived: false });
  expect(harbor).toMatchObject({
    archived: true,
    rates: [{ hourly: '26' }, { from: '2026-11-03', hourly: '30' }],
  });
  expect(await t.timesheet(harbor.id, '2026-11-02')).toMatchObject({
    workerName: 'A. Worker',
    figures: { cents: 5200 },
    days: [
      { sittings: [{ zone: 'America/Chicago', tasks: [{ notes: [{ text: 'First draft' }] }] }] },
    ],
  });
  expect((await t.timesheet(elm.id, '2026-11-10')).figures.cents).toBe(10000);
  expect(breakStart(await t.read(readRunningSitting))).toBe(Date.parse('2026-11-10T21:00:00Z'));
});

test.each([
  ['scenario: Unrecognized key: "sitings"', json => (json.sitings = [])],
  ['zone: Name a zone', json => (json.zone = 'America/Nowhere')],
  ['now: Write a time with its offset', json => (json.now = '2026-11-10T17:00:00')],
  ['clients: Invalid input: expected array', json => delete json.clients],
  ['clients[1].overtime: Unrecognized key: "hours"', json => (json.clients[1].overtime.hours = 40)],
  [
    'clients[0].rates[1].hourly: This cannot be negative',
    json => (json.clients[0].rates[1].hourly = -1),
  ],
  ['clients[0].rates: Two rates begin', json => (json.clients[0].rates[1].from = '2026-11-03')],
  ['clients[0]: A client has overtime or', json => (json.clients[0].overtime = {})],
  ['clients[1]: You already have', json => (json.clients[1].name = 'harbor legal')],
  ['sittings[1]: No client is named "Elm"', json => (json.sittings[1].client = 'Elm')],
  [
    'sittings[0].segments[0].end: The end is before',
    json => (json.sittings[0].segments[0].end = '2026-11-01T00:00:00Z'),
  ],
  ['sittings[1]: A sitting’s tasks must follow', json => (json.sittings[1].segments[0].end = null)],
  [
    'sittings[2]: That overlaps the sitting for Harbor Legal',
    json => json.sittings.push(json.sittings[0]),
  ],
])('refuses with “%s”, and enters nothing', async (message, spoil) => {
  const t = await testRecord();
  const empty = await t.dump();
  const json = scenario();
  spoil(json);
  await expect(loadScenario(t.record, json)).rejects.toThrow(message);
  expect(await t.dump()).toEqual(empty);
});

test('the part-time sample has the clock running, after months of $1,000 to $1,300', async () => {
  const t = await testRecord();
  const { now } = await loadScenario(t.record, partTime);
  expect(await t.read(readRunningSitting)).not.toBeNull();
  for (const month of ['2026-10', '2026-11', '2026-12']) {
    const cents = grossOf(priceWork(await t.read(readWorkTotals, monthRange(month)), now)).cents();
    expect(Math.abs(cents - 115_000)).toBeLessThanOrEqual(15_000);
  }
});

test('a long record loads, has about 2,100 segments a year, and follows its seed', async () => {
  const t = await testRecord();
  const year = longRecord(1);
  await loadScenario(t.record, year);
  expect(Math.abs((await t.dump()).segments.length - 2100)).toBeLessThan(100);
  expect(longRecord(2).sittings.slice(-year.sittings.length)).toEqual(year.sittings);
  expect(longRecord(1, { seed: 2 }).sittings).not.toEqual(year.sittings);
});
