import { buildWageReport } from '@wagelight/core/paychecks/wageReport';
import { Refusal } from '@wagelight/core/refusal';
import { ALL_TIME } from '@wagelight/core/time/calendar';
import fc from 'fast-check';
import { readFasting } from '../src/fasting/readFasting';
import { readMeasures } from '../src/measures/readMeasures';
import { readMonth } from '../src/month/readMonth';
import { readMonthPay } from '../src/paychecks/readMonthPay';
import { readPaycheckList } from '../src/paychecks/readPaycheckList';
import { readWageSource } from '../src/paychecks/readWageSource';
import { readSchedule } from '../src/schedule/readSchedule';
import { readToday } from '../src/today/readToday';
import { readTrial } from '../src/trial/readTrial';
import { readClients } from '../src/work/readClients';
import { requireSitting } from '../src/work/readSitting';
import { writeSitting } from '../src/work/writeSitting';
import { fullRecord, jsonOf, restore } from './testCopies';
import { testRecord } from './testRecord';

/** The checksum as docs/snapshot-format.md gives it, worked out without SQLite. */
function figureOf(value) {
  if (value === null) return -1;
  if (typeof value !== 'string') return Math.trunc(Number(value) || 0) % 999_983;
  const digits = BigInt(/^\s*\d*/.exec(value.replace(/[.-]/g, ''))[0]);
  const letters = [...value];
  return Number(digits % 999_983n) + letters.length + letters.indexOf('.') + 1;
}

/** Edits a snapshot and puts its sums right, so that only the other checks can refuse it. */
function forged(edit) {
  const file = JSON.parse(good);
  edit(file.tables);
  for (const table of Object.values(file.tables)) {
    const terms = table.rows.flatMap(row =>
      table.columns.map((name, at) => (/^id$|Id$/.test(name) ? 0 : (at + 1) * figureOf(row[at]))),
    );
    table.count = table.rows.length;
    table.checksum = terms.reduce((sum, term) => sum + term, table.count);
  }
  return JSON.stringify(file);
}

const get = (table, row, column) => table.rows[row][table.columns.indexOf(column)];
const set = (table, row, column, value) => (table.rows[row][table.columns.indexOf(column)] = value);
const withValue = (table, column, value) => () => forged(all => set(all[table], 0, column, value));

let good, app, before;
beforeAll(async () => (good = await jsonOf(await fullRecord())));

async function freshTarget() {
  app = await testRecord({ now: '2027-01-19 15:00' });
  await app.addSitting(await app.addClient(), ['2027-01-11 09:00', '2027-01-11 10:00']);
  before = await app.dump();
}
beforeEach(freshTarget);

test('the documented checksum is the one in the file', () => {
  expect(JSON.parse(forged(() => {}))).toEqual(JSON.parse(good));
});

test.each([
  ['is empty', () => ' \n'],
  ['is empty', () => forged(all => Object.values(all).forEach(table => (table.rows = [])))],
  ['cut off', () => good.slice(0, -1)],
  ['not a Wagelight copy', () => '{"clients": []}'],
  ['not a Wagelight copy', () => 'Date,Task,Hours'],
  ['newer version', () => '{"format": "wagelight-record", "version": 999}'],
  ['part of it is missing', () => forged(all => delete all.notes)],
  ['does not belong', () => forged(all => (all.coachSettings = all.profile))],
  ['changed since it was saved', () => good.replace('"27.5"', '"2.75"')],
  ['changed since it was saved', () => good.replace('"2027-01-08"', '"2027-01-09"')],
  ['an entry is not valid', withValue('clients', 'weekStartsOn', 9)],
  ['an entry is not valid', () => forged(all => all.tasks.rows.push(all.tasks.rows[0]))],
  [
    'an entry is not valid',
    () => forged(all => set(all.tasks, 0, 'clientId', get(all.clients, 1, 'id'))),
  ],
  ...['', 'NaN', '1e5', '-1', '1.2.3', '1,000', '1.', ' 1'].map(text => [
    'not a number',
    withValue('rates', 'hourly', text),
  ]),
  ['not a number', withValue('sittings', 'ownRate', 'Infinity')],
  ['out of range', withValue('clients', 'createdAt', 9e15)],
  ['belongs to something', withValue('notes', 'segmentId', 'gone')],
  ['wrong day', withValue('notes', 'day', '2027-03-01')],
  ['has no rate', () => forged(all => all.rates.rows.pop())],
  ['overlap', withValue('sittings', 'end', Date.parse('2027-01-12T04:00Z'))],
  ['do not fit together', withValue('segments', 'end', Date.parse('2027-01-04T18:00Z'))],
  ['do not fit together', () => forged(all => all.segments.rows.splice(2, 1))],
])('case %#, “%s”, is refused with the record untouched', async (cause, damage) => {
  await expect(restore(app, damage())).rejects.toThrow(cause);
  expect(await app.dump()).toEqual(before);
});

const ODD_VALUES = [
  null,
  true,
  [],
  {},
  0,
  -1000,
  0.5,
  4e12,
  9e15,
  1e300,
  '',
  'x',
  '0',
  'NaN',
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '2027-01',
  'Mars/Olympus',
];

function damage([kind, a, b, c, d]) {
  const pick = (list, index) => list[index % list.length];
  const at = a % good.length;
  const inRow = edit =>
    forged(all => {
      const { rows, columns } = pick(
        Object.values(all).filter(table => table.count > 0),
        a,
      );
      edit(pick(rows, b), c % columns.length, rows);
    });
  return pick(
    [
      () => good.slice(0, at),
      () => good.slice(0, at) + pick('0179x",]', b) + good.slice(at + 1),
      () => good.slice(0, at) + good.slice(at + 1 + (b % 80)),
      () => inRow((row, column) => (row[column] = pick(ODD_VALUES, d))),
      () => inRow((row, column) => (row[column] = pick(ODD_VALUES, b + d))),
      () => inRow((row, column, rows) => (row[column] = pick(rows, d)[column])),
      () => inRow((row, column) => (row[column] += ((d % 400) - 200) * 3_600_000)),
      () => inRow((row, _, rows) => rows.splice(rows.indexOf(row), 1)),
      () => inRow((row, _, rows) => rows.push([`${row[0]}2`, ...row.slice(1)])),
    ],
    kind,
  )();
}

async function expectUsable() {
  const { phone, read } = app;
  const january = { firstMonth: '2027-01', lastMonth: '2027-01', clientId: null };
  const shown = [
    await read(readToday, '2027-01-19'),
    await read(readMonth, '2027-01'),
    await read(readMonthPay, '2027-01', '2027-01-19'),
    await read(readPaycheckList, 12, '2027-01-19'),
    buildWageReport(await read(readWageSource, january), phone.now),
    await read(readTrial, '2027-01'),
    await read(readFasting),
    await read(readMeasures),
    await read(readSchedule, { ...phone, withDetails: true, fired: [] }),
  ];
  for (const { id } of await read(readClients)) shown.push(await app.timesheet(id, ALL_TIME));
  expect(JSON.stringify(shown, (_, value) => (Number.isNaN(value) ? '#NaN' : value))).not.toContain(
    '#NaN',
  );

  // The app's own command takes every sitting as it stands.
  for (const { id } of await app.driver.execute('SELECT id FROM sittings', []))
    await app.run(writeSitting, await read(requireSitting, id));
}

test('1,000 damaged snapshots are each refused untouched, or give a usable record', async () => {
  const dice = fc.noBias(fc.array(fc.nat(1_000_000), { minLength: 5, maxLength: 5 }));
  let refused = 0;
  for (const json of fc.sample(dice, 1000).map(damage)) {
    const error = await restore(app, json).catch(thrown => thrown);
    if (error) {
      refused++;
      expect(error).toBeInstanceOf(Refusal);
      expect(await app.dump()).toEqual(before);
    } else {
      await expectUsable();
      await freshTarget();
    }
  }
  expect(refused).toBeGreaterThan(600);
  expect(refused).toBeLessThan(950);
}, 600_000);
