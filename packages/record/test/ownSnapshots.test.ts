// Restore checks a copy more strictly than the tables do, so a command could store what it refuses.
import { Refusal } from '@wagelight/core/refusal';
import { dayOf } from '@wagelight/core/time/zone';
import { keepReport } from '@wagelight/documents/wageReport/keep';
import fc from 'fast-check';
import { correct } from '../src/editing/correct';
import { undoChange } from '../src/editing/undo';
import { correctFast, endFast, startFast } from '../src/fasting/fasts';
import { addEntry, saveDraft } from '../src/fasting/journal';
import { markDone } from '../src/measures/completions';
import { setSchedule, switchReminder } from '../src/measures/reminders';
import { writeOwnWords } from '../src/measures/rules';
import { saveOutgoing } from '../src/month/outgoings';
import { setThreshold } from '../src/month/writeThreshold';
import { savePaycheck } from '../src/paychecks/paychecks';
import { readWageSource } from '../src/paychecks/readWageSource';
import { logReport } from '../src/paychecks/reports';
import { setRuling } from '../src/trial/writeTrial';
import { addClient, deleteClient } from '../src/work/clients';
import { setOnBreak, startClock, switchTask } from '../src/work/clock';
import { writeNote } from '../src/work/notes';
import { setWorkerName } from '../src/work/profile';
import { setRate } from '../src/work/rates';
import { jsonOf, restore } from './testCopies';
import { testRecord } from './testRecord';

const HOUR = 3600;
const YEAR = 365 * 24 * HOUR;
const ruleId = 'estimated-tax';
const oneOf = fc.constantFrom;

const edit =
  (kind, more = () => ({})) =>
  s => [correct, { ...s, ...more(s), kind }];
const report = async (tx, s, at) => {
  const source = await readWageSource(tx, {
    firstMonth: s.month,
    lastMonth: s.month,
    clientId: null,
  });
  const details = { reportedOn: s.day, method: 'mail', recipient: s.text, receipt: s.text };
  await logReport(tx, { ...details, kept: keepReport(source, at) }, at);
};

/** Each gives a command and its input. */
const ACTIONS = {
  addClient: s => [addClient, { name: s.text, hourly: s.hourly }],
  deleteClient: s => [deleteClient, s.pick < 10 ? s.clientId : ''],
  setRate: s => [setRate, { ...s, from: s.day }],
  name: s => [setWorkerName, s.text],
  start: s => [startClock, { ...s, stopOther: true }],
  switch: s => [switchTask, s.text],
  pause: s => [setOnBreak, s.yes],
  note: s => [writeNote, { ...s, start: s.now }],
  stop: () => [correct, { kind: 'stop', chosen: null }],
  stopAt: ({ start, end }) => [correct, { kind: 'stop', chosen: { start, end } }],
  add: edit('add'),
  times: edit('times'),
  addBreak: edit('addBreak', s => ({ start: s.partStart + 1000, end: s.partStart + 2000 })),
  split: edit('split', s => ({ start: s.partStart + 1000 })),
  removeTask: edit('removeTask'),
  client: edit('client'),
  rate: edit('rate'),
  editNote: edit('note', ({ id, text, start, end }) => ({
    note: { id, text, start, end, isPrivate: false },
  })),
  undo: s => s.change && [undoChange, s.change],
  startFast: s => [startFast, 1 + s.pick],
  endFast: s => s.fast && [endFast, s.fast.id],
  correctFast: s =>
    s.fast && [correctFast, { ...s.fast, start: s.start, end: s.yes ? s.end : null }],
  journal: s => [s.yes ? addEntry : saveDraft, { text: s.text, mood: null }],
  words: s => [writeOwnWords, { ruleId, words: s.text }],
  remind: s => [switchReminder, { ruleId, isOn: s.yes }],
  schedule: () => [
    setSchedule,
    { ruleId, schedule: { repeat: 'dates', dates: ['12-31'], hour: 0, minute: 0 } },
  ],
  done: () => [markDone, ruleId],
  threshold: s => [setThreshold, { ...s, preset: null, meaning: s.text, alertAt80: s.yes }],
  outgoing: s => [saveOutgoing, { ...s, kind: s.yes ? 'cost' : 'deduction', value: s.hourly }],
  paycheck: ({ clientId, day, amount }) => [
    savePaycheck,
    { clientId, payDate: day, periodStart: day, periodEnd: day, gross: amount, net: amount },
  ],
  report: s => [report, s],
  ruling: s => [setRuling, { month: s.month, counts: s.yes, note: s.text }],
};

const anyStep = fc.record({
  action: fc.noBias(
    oneOf(...Object.keys(ACTIONS), 'start', 'stop', 'note', 'startFast', 'endFast'),
  ),
  wait: oneOf(0, 0, 0, 1, 60, HOUR, 5 * HOUR, 30 * HOUR, -1, -2 * HOUR, -50 * HOUR),
  zone: oneOf('America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu'),
  ago: oneOf(0, 1, HOUR, 9 * HOUR, 400 * HOUR, 100 * YEAR, 1000 * YEAR, -300 * YEAR),
  length: oneOf(0, 1, HOUR, 8 * HOUR),
  pick: fc.nat(60),
  yes: fc.boolean(),
  hourly: oneOf('0', '.0001', '$26.1234', '9,999.9999', '10000', '007.50', '30,5'),
  amount: oneOf('0', '.01', '1,270.00', '10000000'),
  text: fc.oneof(
    fc.string({ unit: 'binary' }),
    oneOf('null', '[1]', '{"a":1}', '-1e5', '9'.repeat(40), '"\\u0000\\', 'a\0b', '\ufeffa\u2028b'),
    oneOf('👩🏽‍🦽', 'half \ud83d', "O'Neil; --", 'שלום\r\n\tعالم'),
  ),
});

/** The step, aimed at rows that the record has, under every name that a command might read. */
async function aimed(app, step, index) {
  const any = async table => {
    const rows = await app.driver.execute(`SELECT * FROM ${table} ORDER BY id DESC`, []);
    return rows[step.yes ? 0 : step.pick % rows.length];
  };
  const [client, segment, fast] = [await any('clients'), await any('segments'), await any('fasts')];
  const { now, zone } = app.phone;
  const start = now - step.ago * 1000;
  const day = dayOf(now, zone);
  return {
    ...step,
    ...{ now, start, end: start + step.length * 1000, day, month: day.slice(0, 7) },
    ...{ from: day.slice(0, 7), label: step.text, taskName: step.text, isPrivate: step.yes },
    ...{ id: `id-${index}`, clientId: client?.id ?? (await app.addClient()), fast },
    ...{ sittingId: segment?.sittingId ?? '', partStart: segment?.start },
  };
}

async function expectToComeBack(app) {
  const newPhone = await testRecord();
  await restore(newPhone, await jsonOf(app));
  expect(await newPhone.dump()).toEqual(await app.dump());
}

test.each(['0026', '1926', '2326'])('a sitting stored in the year %s comes back', async year => {
  const app = await testRecord({ now: `${year}-01-12 09:00` });
  await app.run(startClock, { clientId: await app.addClient(), taskName: 'Drafting' });
  const [{ id, start }] = await app.driver.execute('SELECT * FROM sittings', []);
  await app.run(writeNote, { sittingId: id, id, start, text: 'Memo', isPrivate: false });
  await expectToComeBack(app);
});

test('whatever the commands accept comes back from its own snapshot', async () => {
  const accepted = new Set();
  const property = fc.asyncProperty(
    oneOf('2001-01-01 00:00', '2026-10-31 23:00', '2027-03-13 23:00', '2037-12-31 23:00'),
    fc.array(anyStep, { minLength: 60, maxLength: 120 }),
    async (firstTime, steps) => {
      const app = await testRecord({ now: firstTime });
      let change;
      for (const [index, step] of steps.entries()) {
        app.setTime(app.phone.now + step.wait * 1000, step.zone);
        const call = ACTIONS[step.action]({ ...(await aimed(app, step, index)), change });
        if (!call) continue;
        try {
          const output = await app.run(...call);
          if (call[0] === correct) change = output;
          accepted.add(step.action);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      }
      await app.run(setWorkerName, 'Never empty');
      await expectToComeBack(app);
    },
  );
  await fc.assert(property, { numRuns: 30, endOnFailure: true });
  expect([...accepted].sort()).toEqual(Object.keys(ACTIONS).sort());
}, 600_000);
