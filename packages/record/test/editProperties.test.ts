import { partsOf } from '@wagelight/core/editing/parts';
import { isWellFormed } from '@wagelight/core/work/sitting';
import fc from 'fast-check';
import { correct } from '../src/editing/correct';
import { undoChange } from '../src/editing/undo';
import { setOnBreak, startClock, switchTask } from '../src/work/clock';
import { readSitting } from '../src/work/readSitting';
import { play, TICKS } from './editModel';
import { local, testRecord } from './testRecord';

const TICK = 15 * 60_000;
/** Play begins at tick 100, hours before a month's end and a clock change. */
const ORIGIN = local('2026-10-30 19:00');
const instantOf = tick => ORIGIN + tick * TICK;
const tickOf = instant => (instant === null ? TICKS : (instant - ORIGIN) / TICK);

const ON_CLOCK = ['switch', 'pause', 'stop', 'stopAt', 'stopAndStart'];
const EDITS = 'times addBreak split removeTask removeBreak part client rate note removeNote delete';
const KINDS = ['start', 'add', 'undo', ...ON_CLOCK, ...EDITS.split(' ')];

const anyStep = fc.record({
  kind: fc.constantFrom(...KINDS, 'start', 'undo', 'undo', 'part', 'addBreak', 'note'),
  wait: fc.integer({ min: 1, max: 4 }),
  pick: fc.nat(60),
  client: fc.nat(1),
  task: fc.constantFrom('Drafting', 'Calls', 'Filing'),
  offset: fc.oneof(fc.integer({ min: -2, max: 3 }), fc.integer({ min: -20, max: 12 })),
  length: fc.oneof(fc.integer({ min: 0, max: 2 }), fc.integer({ min: -1, max: 12 })),
});

async function readAll(t) {
  const ids = await t.driver.execute('SELECT id FROM sittings ORDER BY start', []);
  return Promise.all(ids.map(({ id }) => t.read(readSitting, id)));
}

/** Aims a step at a sitting, and at one of its parts. Null if there is nothing to aim at. */
function aim(step, sittings, clientIds, now) {
  const { kind, pick } = step;
  const runningAt = sittings.findIndex(sitting => sitting.end === null);
  const within = from => ({ ...step, now, from, until: from + step.length });
  if (kind === 'start') return runningAt < 0 ? { index: -1, ...within(now) } : null;
  if (kind === 'add') return { index: -1, ...within(now - pick) };

  const index = ON_CLOCK.includes(kind) ? runningAt : pick % sittings.length;
  const sitting = sittings[index];
  if (!sitting || (kind === 'removeNote' && sitting.notes.length === 0)) return null;
  const parts = partsOf(sitting);
  const fitting = parts.filter(
    ({ taskId }) => kind === 'part' || (taskId === null) === (kind === 'removeBreak'),
  );
  const part = fitting[Math.floor(pick / 3) % fitting.length];
  if (!part) return null;
  const [previous, next] = [-1, 1].map(side => parts[parts.indexOf(part) + side]);
  return {
    ...within(Math.max(1, tickOf(part.start) + step.offset)),
    index,
    sitting,
    client: kind === 'stopAndStart' ? 1 - clientIds.indexOf(sitting.clientId) : step.client,
    text: kind === 'removeNote' ? sitting.notes[0].text : `Note ${now}`,
    part: {
      from: tickOf(part.start),
      until: tickOf(part.end),
      earliest: previous ? tickOf(previous.start) : 0,
      latest: next ? tickOf(next.end) : TICKS,
    },
  };
}

function commandFor({ kind, sitting, part, from, until, text, task: taskName }, clientId) {
  const [start, end] = [instantOf(from), instantOf(until)];
  if (kind === 'start') return [startClock, { clientId, taskName }];
  if (kind === 'switch') return [switchTask, taskName];
  if (kind === 'pause') return [setOnBreak, true];
  if (kind === 'stop') return [correct, { kind, chosen: null }];
  if (kind === 'stopAt') return [correct, { kind: 'stop', chosen: { end } }];

  const partStart = part && instantOf(part.from);
  const isOnTask = sitting?.segments.some(segment => segment.start === partStart);
  const namesTask =
    ['add', 'stopAndStart', 'split'].includes(kind) || (kind === 'part' && isOnTask);
  const note = { id: text, text, start: partStart, end: partStart, isPrivate: false };
  const details = { clientId, partStart, start, end, note, noteId: text, hourly: String(from) };
  return [correct, { kind, sittingId: sitting?.id, ...details, ...(namesTask && { taskName }) }];
}

async function expectToMatch(t, model, clientIds) {
  const rows = sql => t.driver.execute(sql, []);
  const names = new Map((await rows('SELECT * FROM tasks')).map(task => [task.id, task.name]));
  const sittings = await readAll(t);
  const seen = sittings.map(({ clientId, end, notes, segments }) => {
    const cells = Array(TICKS).fill(null);
    for (const each of segments)
      cells.fill(names.get(each.taskId), tickOf(each.start), tickOf(each.end));
    const texts = notes.map(note => note.text).sort();
    return [clientIds.indexOf(clientId), end === null, texts, cells.join()];
  });
  expect(seen).toEqual(
    model.map(each => [each.client, each.running, each.notes, each.cells.join()]),
  );
  expect(sittings.every(isWellFormed)).toBe(true);
  expect(await rows('PRAGMA foreign_key_check')).toEqual([]);
  expect(await rows('SELECT total(seconds) AS seconds FROM slices')).toEqual(
    await rows('SELECT total("end" - start) / 1000 AS seconds FROM segments'),
  );
}

test('any run of starts, switches, breaks, edits and undos agrees with a model', async () => {
  const accepted = new Set();
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 20, maxLength: 60 }),
    async steps => {
      const t = await testRecord();
      const clientIds = [await t.addClient('20', 'Harbor Legal'), await t.addClient('26', 'Elm')];
      let now = 100;
      let model = [];
      let history = [];

      for (const step of steps) {
        now += step.wait;
        t.setTime(instantOf(now));
        const dump = await t.dump();
        if (step.kind === 'undo') {
          const undone = history.pop();
          if (!undone) continue;
          await t.run(undoChange, undone.change);
          expect(await t.dump()).toEqual(undone.dump);
          model = undone.model;
        } else {
          const move = aim(step, await readAll(t), clientIds, now);
          if (!move) continue;
          const expected = play(model, move.index, move);
          const [command, input] = commandFor(move, clientIds[move.client]);
          if (!expected) {
            await expect(t.run(command, input)).rejects.toMatchObject({ name: 'Refusal' });
            expect(await t.dump()).toEqual(dump);
            continue;
          }
          const change = await t.run(command, input);
          if (command !== correct) history = [];
          else if (change) history.push({ change, dump, model });
          model = expected;
        }
        accepted.add(step.kind);
        await expectToMatch(t, model, clientIds);
      }
      await t.record.close();
    },
  );
  await fc.assert(property, { numRuns: 40 });
  expect([...accepted].sort()).toEqual([...KINDS].sort());
});
