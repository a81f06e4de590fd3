import { seededDice } from '../../../../dev/samples/dice';
import { correct } from '../../src/editing/correct';
import { addEntry } from '../../src/fasting/journal';
import { markDone } from '../../src/measures/completions';
import { savePaycheck } from '../../src/paychecks/paychecks';
import { eraseRecord } from '../../src/snapshot/erase';
import { parseCopy, readSnapshot } from '../../src/snapshot/format';
import { restoreSnapshot } from '../../src/snapshot/restore';
import { addClient, deleteClient } from '../../src/work/clients';
import { setOnBreak, startClock, stopClock, switchTask } from '../../src/work/clock';
import { writeNote } from '../../src/work/notes';
import { countIdsFrom } from './countedIds';

const MINUTE = 60_000;
/** Soon before the clocks go forward. Steps are far enough apart that many sittings pass midnight. */
const FIRST_STEP = Date.UTC(2027, 2, 10);
const STEP = 173 * MINUTE;
const PERIOD = { payDate: '2027-03-05', periodStart: '2027-02-14', periodEnd: '2027-02-27' };

/** Runs one command, which follows from the seed, the step's number and the record alone. */
export async function doStep({ record, driver }, seed, step) {
  const dice = seededDice(seed * 100_003 + step);
  const zone = dice.pick(['America/New_York', 'America/Los_Angeles']);
  const at = { now: FIRST_STEP + step * STEP, zone, hourStyle: '12-hour' };
  const run = (command, input) => record.run(command, input, at);
  countIdsFrom(step);

  const clients = await driver.execute('SELECT id FROM clients ORDER BY id', []);
  if (clients.length < 3) return run(addClient, { name: `Client ${step}`, hourly: '20' });
  const clientId = dice.pick(clients).id;
  if (dice.oneIn(100)) return run(eraseRecord);
  if (dice.oneIn(40)) return run(deleteClient, clientId);
  if (dice.oneIn(20)) {
    const { json } = await record.read(readSnapshot, at.now);
    return run(restoreSnapshot, { snapshot: parseCopy(json) });
  }

  const sittings = await driver.execute('SELECT id, start, end FROM sittings ORDER BY id', []);
  const running = sittings.find(({ end }) => end === null);
  const past = dice.pick(sittings.filter(({ end }) => end !== null));
  const taskName = dice.pick(['Drafting', 'Calls', 'Filing', 'Rounds']);
  const text = `Step ${step}. `.repeat(dice.between(1, 150));
  const start = () => run(startClock, { clientId, taskName, stopOther: true });
  if (!running) return start();

  const note = { sittingId: running.id, id: `note${step}`, start: at.now, text, isPrivate: false };
  const everyday = [
    start,
    () => run(switchTask, taskName),
    () => run(setOnBreak, dice.oneIn(2)),
    () => run(writeNote, note),
    () => run(stopClock, null),
    () => run(savePaycheck, { ...PERIOD, clientId, gross: `${100 + step}`, net: '90' }),
    () => run(addEntry, { text, mood: 3 }),
    () => run(markDone, 'report-work'),
  ];
  if (!past || !dice.oneIn(5)) return dice.pick(everyday)();
  const correction = dice.pick([
    { kind: 'times', start: past.start + MINUTE, end: past.end - MINUTE },
    { kind: 'client', clientId },
    { kind: 'delete' },
  ]);
  return run(correct, { ...correction, sittingId: past.id });
}
