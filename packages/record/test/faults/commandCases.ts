import { keepReport } from '../../../documents/src/wageReport/keep';
import * as questions from '../../src/coach/questions';
import * as setup from '../../src/coach/setup';
import { correct } from '../../src/editing/correct';
import { undoChange } from '../../src/editing/undo';
import * as fasts from '../../src/fasting/fasts';
import * as journal from '../../src/fasting/journal';
import { markDone, undoCompletion } from '../../src/measures/completions';
import * as reminders from '../../src/measures/reminders';
import * as rules from '../../src/measures/rules';
import { removeOutgoing, saveOutgoing } from '../../src/month/outgoings';
import * as threshold from '../../src/month/writeThreshold';
import { deletePaycheck, savePaycheck } from '../../src/paychecks/paychecks';
import { readWageSource } from '../../src/paychecks/readWageSource';
import * as reports from '../../src/paychecks/reports';
import { eraseRecord } from '../../src/snapshot/erase';
import { parseCopy } from '../../src/snapshot/format';
import { restoreSnapshot } from '../../src/snapshot/restore';
import { withSafetyCopy } from '../../src/snapshot/safetyCopies';
import * as trial from '../../src/trial/writeTrial';
import { addClientAndStart } from '../../src/work/addClientAndStart';
import * as clients from '../../src/work/clients';
import * as clock from '../../src/work/clock';
import { editClient } from '../../src/work/editClient';
import { writeNote } from '../../src/work/notes';
import { setPayTerms } from '../../src/work/payRules';
import { setWorkerName } from '../../src/work/profile';
import { setRateHistory } from '../../src/work/rateHistory';
import { readClient } from '../../src/work/readClients';
import * as tasks from '../../src/work/tasks';
import { jsonOf, memoryFolder } from '../testCopies';

const HOUR = 3_600_000;
const from = '2027-01';
const ruleId = 'report-work';
const client = { name: 'Northside Library', hourly: '18' };
const writing = { text: 'A steady morning', mood: 4 };
const sent = { reportedOn: '2027-01-18', method: 'mail', recipient: 'Field office', receipt: '' };
const period = { payDate: '2027-01-15', periodStart: '2027-01-03', periodEnd: '2027-01-09' };
const amount = { preset: null, amount: '900', label: 'Mine', meaning: '', alertAt80: false };
const payRules = [{ from: '2027-01-01', overtime: null, incrementMinutes: 15 }];
const schedule = { repeat: 'dates', dates: ['03-01'], hour: 8, minute: 0 };
const sending = { questionId: 'asked', fromQueue: false };

const correction = (kind, more = () => ({})) => [
  correct,
  t => ({ kind, sittingId: t.sitting.id, ...more(t.sitting.start, t) }),
  kind,
];
const reply = outcome => [
  questions.finishAttempt,
  async t => ({ attempt: await t.run(questions.beginAttempt, sending), outcome }),
  outcome.kind,
];
async function doneEarly(t) {
  await t.run(reminders.setSchedule, { ruleId, schedule: { ...schedule, dates: ['01-20'] } });
  await t.run(markDone, ruleId);
  return ruleId;
}
const named = ([command, input = () => undefined, variant]) => ({
  name: variant ? `${command.name} (${variant})` : command.name,
  command,
  input,
});

/** Each has an input that changes `busyRecord`. Making the input may first prepare the record. */
export const ROW_CASES = [
  [clients.addClient, () => client],
  [addClientAndStart, t => t.run(clock.stopClock, null).then(() => client)],
  [editClient, t => ({ ...client, id: t.elm, applies: 'date', from: '2027-01-15' })],
  [clients.archiveClient, t => ({ id: t.elm, archived: true })],
  [clients.deleteClient, t => t.elm],
  [
    setRateHistory,
    async t => {
      const { id, rates } = await t.read(readClient, t.harbor);
      return { id, rates: [{ ...rates[0], hourly: '29' }] };
    },
  ],
  [setPayTerms, t => ({ id: t.harbor, kind: 'self-employed', weekStartsOn: 7, payRules })],
  [setWorkerName, () => 'Other Worker'],
  [tasks.addTask, t => ({ clientId: t.harbor, name: 'Filing' })],
  [tasks.renameTask, t => ({ ...t.task, name: 'Filing' })],
  [tasks.archiveTask, t => ({ id: t.task.id, archived: true })],
  [tasks.deleteTask, t => t.run(tasks.addTask, { clientId: t.harbor, name: 'Filing' })],
  [clock.startClock, t => ({ clientId: t.elm, taskName: 'Rounds', stopOther: true })],
  [clock.switchTask, () => 'Filing'],
  [clock.setOnBreak, () => true],
  [clock.stopClock, () => null],
  [writeNote, t => ({ ...t.note, text: 'Second draft' })],
  correction('times', start => ({ start: start - HOUR, end: start + 4 * HOUR })),
  correction('split', start => ({ partStart: start, start: start + HOUR, taskName: 'Filing' })),
  correction('client', (_, t) => ({ clientId: t.elm })),
  correction('delete'),
  correction('add', (start, t) => ({
    clientId: t.elm,
    taskName: 'Rounds',
    start: start - HOUR,
    end: start,
  })),
  [correct, () => ({ kind: 'stop', chosen: null }), 'stop'],
  [correct, t => ({ kind: 'stopAndStart', clientId: t.elm, taskName: 'Rounds' }), 'stopAndStart'],
  [undoChange, t => t.run(correct, { kind: 'stopAndStart', clientId: t.elm, taskName: 'Rounds' })],

  [saveOutgoing, () => ({ kind: 'deduction', from, label: 'State tax', value: '4' })],
  [removeOutgoing, async t => ({ ...(await t.first('monthlyCosts')), kind: 'cost', from })],
  [threshold.setThreshold, () => ({ ...amount, from })],
  [threshold.removeThreshold, () => from],
  [threshold.setPresetAmount, () => ({ preset: 'sga', year: 2041, amount: '2600' })],
  [trial.setFirstMonth, () => ({ firstMonth: '2026-06' })],
  [trial.stopCounting],
  [trial.addRuling, () => ({ month: '2026-12', counts: true, note: '' })],
  [trial.setRuling, () => ({ month: '2026-11', counts: false, note: '' })],
  [trial.removeRuling, () => '2026-11'],
  [trial.leaveTrialAmount, () => ({ from: '2026-12', preset: 'sga' })],

  [savePaycheck, t => ({ ...period, clientId: t.elm, gross: '400', net: '360' })],
  [deletePaycheck, t => t.firstId('paychecks')],
  [
    reports.logReport,
    async t => {
      const scope = { firstMonth: from, lastMonth: from, clientId: null };
      return { ...sent, kept: keepReport(await t.read(readWageSource, scope), t.phone) };
    },
  ],
  [reports.editReportDetails, async t => ({ ...sent, id: await t.firstId('reports') })],
  [reports.deleteReport, t => t.firstId('reports')],

  [rules.writeOwnWords, () => ({ ruleId, words: 'I tell them when I work.' })],
  [rules.chooseKeyword, () => ({ ruleId, keyword: 'pay' })],
  [
    rules.acceptNewSentence,
    t => t.rows("UPDATE rules SET knownSentence = 'Old.'").then(() => ruleId),
  ],
  [reminders.switchReminder, () => ({ ruleId, isOn: false })],
  [reminders.setSchedule, () => ({ ruleId, schedule })],
  [reminders.startOver, () => ruleId],
  [reminders.skipReminder, doneEarly],
  [
    reminders.cancelSkip,
    async t => t.run(reminders.skipReminder, await doneEarly(t)).then(() => ruleId),
  ],
  [markDone, () => ruleId],
  [undoCompletion, t => t.firstId('completions')],

  [fasts.startFast, t => t.run(fasts.endFast, t.fast.id).then(() => 12)],
  [fasts.endFast, t => t.fast.id],
  [fasts.correctFast, t => ({ ...t.fast, goalHours: 20 })],
  [fasts.deleteFast, t => t.firstId('fasts')],
  [fasts.setGoalAlert, () => false],
  [journal.saveDraft, () => writing],
  [journal.addEntry, () => writing],
  [journal.editEntry, async t => ({ ...writing, id: await t.firstId('journalEntries') })],
  [journal.deleteEntry, t => t.firstId('journalEntries')],

  [setup.chooseProvider, () => 'openai'],
  [setup.chooseModel, () => 'another-model'],
  [setup.giveConsent, () => ({ provider: 'anthropic', includeJournal: true, includeChat: true })],
  [setup.changeTicks, () => ({ includeChat: true })],
  [setup.withdrawConsent],
  [questions.addQuestion, () => ({ id: 'next', text: 'Is tea fine?' })],
  [questions.beginAttempt, () => sending],
  reply({ kind: 'answer', text: 'Rest.', cutShort: false }),
  reply({ kind: 'failure', failure: 'offline' }),
  [questions.setQueued, () => ({ questionId: 'asked', isQueued: true })],
  [questions.removeQuestion, () => 'asked'],
  [questions.clearChat],
].map(named);

/** These read or remake every table. */
export const WHOLE_RECORD_CASES = [
  named([eraseRecord]),
  named([
    restoreSnapshot,
    async t => {
      const snapshot = parseCopy(await jsonOf(t));
      await t.run(clients.deleteClient, t.elm);
      return { snapshot };
    },
  ]),
  {
    name: 'withSafetyCopy',
    command: withSafetyCopy(memoryFolder(), 'deletion', clients.deleteClient),
    input: t => t.elm,
  },
];
